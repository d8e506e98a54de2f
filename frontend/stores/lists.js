import { fetchNamed, fetchPages } from './paging';
import { keepUnchanged } from './unchanged';

// A list is `{ path, params, field }`, where a row's `field` is its name, its order and its cursor. It may be
// `newestFirst`, and `scrolled` if it is loaded a page at a time. A change costs only its own rows where the list has
// `naming` (see fetchNamed), or is `appendOnly`.

const PAGE = 50;
const SLACK = 20;
// Rows can commit out of order, so a few known ones are read again with the new.
const OVERLAP = 5;

const isSame = (a, b) => keepUnchanged(a, b) === a;
const comesBefore = ({ newestFirst }, a, b) => (newestFirst ? Number(a) > Number(b) : a < b);

/** The index at which the named row stands, or would. */
function placeOf(list, items, name) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (comesBefore(list, items[middle][list.field], name)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const holds = (list, { items }, name) => items[placeOf(list, items, name)]?.[list.field] === name;

/** Whether the named row would stand in the part of the list that has been loaded. */
export const reaches = (list, { nextCursor }, name) => !nextCursor || !comesBefore(list, nextCursor, name);

const endingAt = (list, items, count) => ({ items: items.slice(0, count), nextCursor: items[count - 1][list.field] });

async function extended(http, { path, params }, { items, nextCursor }, count) {
  const next = await fetchPages(http, path, { ...params, cursor: nextCursor }, count);
  return { ...next, items: [...items, ...next.items] };
}

/** Rows that are as they were stay the same objects, so that they are not drawn again. */
async function withNamedRows(http, list, previous, changed) {
  const names = [...changed].filter((name) => reaches(list, previous, name));
  const fetched = new Map((await fetchNamed(http, list, names)).map((row) => [row[list.field], row]));
  let { items } = previous;
  for (const name of names) {
    const place = placeOf(list, items, name);
    const was = items[place]?.[list.field] === name ? [items[place]] : [];
    const now = fetched.has(name) ? [fetched.get(name)] : [];
    if (isSame(was, now)) continue;
    if (items === previous.items) items = items.slice();
    items.splice(place, was.length, ...now);
  }
  return { ...previous, items };
}

/** Gives nothing unless the newest rows end in ones that are known, and unchanged. */
async function withNewestRows(http, list, previous, changed) {
  const newest = await fetchPages(http, list.path, { ...list.params }, changed.size + 2 * OVERLAP);
  if (!newest.nextCursor) return newest;
  const older = placeOf(list, previous.items, newest.nextCursor) + 1;
  if (older < OVERLAP || !isSame(newest.items.slice(-OVERLAP), previous.items.slice(older - OVERLAP, older)))
    return null;
  return { ...previous, items: [...newest.items, ...previous.items.slice(older)] };
}

function patched(http, list, previous, changed) {
  if (!previous || !changed || changed.size > Math.max(PAGE, previous.items.length / 4)) return null;
  if (list.naming) return withNamedRows(http, list, previous, changed);
  return list.appendOnly ? withNewestRows(http, list, previous, changed) : null;
}

/**
 * Ends, within SLACK, at the same row as before and not at the same count: FlashList keeps the scroll position
 * through a large change only when the number of rows changes.
 */
async function refetchScrolled(http, list, previous, wanted) {
  const page = await fetchPages(http, list.path, { ...list.params }, wanted + SLACK);
  if (!page.nextCursor) return page;
  const known = new Set(previous?.items.map((item) => item[list.field]));
  const sameEnd = page.items.findLastIndex((item) => known.has(item[list.field])) + 1;
  return endingAt(list, page.items, Math.abs(sameEnd - wanted) < SLACK ? sameEnd : wanted);
}

async function loadScrolled(list, { http, previous, changed, more }, wanted) {
  if (more) return extended(http, list, previous, PAGE);
  const data = await patched(http, list, previous, changed);
  if (!data) return refetchScrolled(http, list, previous, wanted);
  const surplus = data.items.length - wanted;
  if (surplus >= SLACK) return endingAt(list, data.items, wanted);
  return data.nextCursor && -surplus >= SLACK ? extended(http, list, data, -surplus) : data;
}

/** The loader of a list. With `only`, it is just the rows that have those names. */
export const listOf = (list) => async (request) => {
  const { http, previous, changed, more } = request;
  if (list.scrolled) {
    const wanted = (previous?.wanted ?? PAGE) + (more ? PAGE : 0);
    return { ...(await loadScrolled(list, request, wanted)), wanted };
  }
  const data = await patched(http, list, previous, changed);
  if (data) return data;
  if (list.only) return { items: await fetchNamed(http, list, [...list.only].sort()) };
  return fetchPages(http, list.path, { ...list.params });
};
