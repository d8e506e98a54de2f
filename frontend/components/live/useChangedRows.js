import { useEffect, useState } from 'react';

const HIGHLIGHT_MS = 1800;
const NONE = new Map();

function changedBetween(before, rows, keyOf, stampOf) {
  const earlier = new Map(before.map((row) => [keyOf(row), row]));
  const isNews = (row, was = earlier.get(keyOf(row))) => was !== row && (was && stampOf(was)) !== stampOf(row);
  // New rows after all the old ones, when there are many, are the next page and no news.
  const lastKnown = rows.findLastIndex((row) => earlier.has(keyOf(row)));
  const news = rows.length - lastKnown > 10 ? rows.slice(0, lastKnown + 1) : rows;
  return news.filter((row) => isNews(row)).map((row) => [keyOf(row), stampOf(row)]);
}

/** The keys of rows that have just entered or changed, each with its stamp. A different list highlights nothing. */
export function useChangedRows(listKey, rows, keyOf, stampOf) {
  const [seen, setSeen] = useState({ listKey, rows, changed: NONE });
  const isAsSeen = (row, index) => {
    const was = seen.rows[index];
    return was === row || (keyOf(was) === keyOf(row) && stampOf(was) === stampOf(row));
  };
  if (listKey !== seen.listKey || rows?.length !== seen.rows?.length || rows?.every(isAsSeen) === false) {
    const comparable = rows && seen.rows && listKey === seen.listKey;
    setSeen({
      listKey,
      rows,
      changed: comparable ? new Map(changedBetween(seen.rows, rows, keyOf, stampOf)) : NONE,
    });
  }
  useEffect(() => {
    if (!seen.changed.size) return undefined;
    const timer = setTimeout(() => setSeen((current) => ({ ...current, changed: NONE })), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [seen.changed]);
  return seen.changed;
}
