import sql, { join, raw } from 'sql-template-tag';

// JSON carries bytes and moments as text, so these are known by their columns' names.
const SEALED = new Set(['details', 'details_before', 'actor', 'installer', 'remark']);
const MOMENT = /^at$|_at$|At$/;

function revived(row) {
  for (const [column, value] of Object.entries(row)) {
    if (value === null) continue;
    if (SEALED.has(column)) row[column] = Buffer.from(value.slice(2), 'hex');
    else if (MOMENT.test(column)) row[column] = new Date(value).toISOString();
  }
  return row;
}

/** Runs named selects in one round trip and one snapshot, and gives each one's rows under its name. */
export async function readTogether({ query }, selects) {
  const columns = Object.entries(selects).map(
    ([name, select]) => sql`array_to_json(array(select to_json(part) from (${select}) part)) as "${raw(name)}"`,
  );
  const [parts] = await query(sql`select ${join(columns)}`);
  return Object.fromEntries(Object.entries(parts).map(([name, rows]) => [name, rows.map(revived)]));
}

/** For a limit. As a parameter, it would have the whole statement planned again for every request. */
export const constant = (count) => raw(String(Number(count)));
