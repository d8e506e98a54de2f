import { inGroupsOf, LIMITS } from '@rules';

// Keeps a URL of serials or uids under the 8 KB that proxies commonly allow.
const NAMES_PER_REQUEST = 200;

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

/** Those of a list's rows that have these names. `naming` turns a comma list of them into the route's filter. */
export async function fetchNamed(http, { path, params, naming }, names) {
  const groups = inGroupsOf(NAMES_PER_REQUEST, [...names]);
  const pages = await Promise.all(
    groups.map((group) => fetchPages(http, path, { ...params, ...naming(group.join()) })),
  );
  return pages.flatMap(({ items }) => items);
}
