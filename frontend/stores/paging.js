import { LIMITS } from '@rules';

const PAGE = 50;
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

/** A loader for a list that grows as it is scrolled. A refetch covers as many rows as were shown. */
export const scrolledPages =
  (path, params = {}) =>
  async ({ http, previous, more }) => {
    if (!more) return fetchPages(http, path, params, Math.ceil(Math.max(1, previous?.items.length ?? 0) / PAGE) * PAGE);
    const next = await fetchPages(http, path, { ...params, cursor: previous.nextCursor }, PAGE);
    return { ...next, items: [...previous.items, ...next.items] };
  };

export const allPages =
  (path, params = {}) =>
  ({ http }) =>
    fetchPages(http, path, params);
