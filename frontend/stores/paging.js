import { LIMITS } from '@rules';

const PAGE = 50;
const SLACK = 20;
// Keeps a URL under the 8 KB that proxies commonly allow.
export const SERIALS_PER_REQUEST = 250;

export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Fetches pages until there are `count` items, or no more. */
export async function fetchPages(http, path, params, count = Infinity) {
  const items = [];
  let cursor = params.cursor;
  do {
    const page = await http.get(path, { ...params, cursor, limit: Math.min(LIMITS.pageSize, count - items.length) });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < count);
  return { items, nextCursor: cursor };
}

/**
 * A loader for a list that grows as it is scrolled; a row's `cursorField` is its cursor. A refetch ends, within
 * SLACK, at the same row as before and not at the same count: FlashList keeps the scroll position through a
 * large change only when the number of rows changes.
 */
export const scrolledPages =
  (path, cursorField, params = {}) =>
  async ({ http, previous, more }) => {
    const wanted = (previous?.wanted ?? PAGE) + (more ? PAGE : 0);
    if (more) {
      const next = await fetchPages(http, path, { ...params, cursor: previous.nextCursor }, PAGE);
      return { ...next, wanted, items: [...previous.items, ...next.items] };
    }
    const page = await fetchPages(http, path, params, wanted + SLACK);
    if (!page.nextCursor) return { ...page, wanted };
    const known = new Set(previous?.items.map((item) => item[cursorField]));
    const sameEnd = page.items.findLastIndex((item) => known.has(item[cursorField])) + 1;
    const items = page.items.slice(0, Math.abs(sameEnd - wanted) < SLACK ? sameEnd : wanted);
    return { items, wanted, nextCursor: items.at(-1)[cursorField] };
  };

export const allPages =
  (path, params = {}) =>
  ({ http }) =>
    fetchPages(http, path, params);
