import { STATUSES } from '#rules';
import { NAME_COLUMNS } from './rows.js';

// Up to this many matches are fetched by serial. A commoner search soon fills a page from the status indexes.
const MOST_LISTED_MATCHES = 2000;

async function searchFilter(reader, search) {
  if (!/^[A-Z0-9]+$/.test(search)) return { matches: [] };
  // The trigram index needs three characters, so fewer match the start of a serial.
  if (search.length < 3) return { prefix: search };
  const pattern = `%${search}%`;
  const [{ matches }] = await reader.query('select find_serials($1, $2) as matches', [pattern, MOST_LISTED_MATCHES]);
  return matches ? { matches } : { pattern };
}

/** Meter rows in serial order, so that a change never moves a row. The policies scope them to the reader. */
export async function selectMeters(
  reader,
  { status = STATUSES, search, cursor = '', limit, ...filters },
  columns = `m.*, ${NAME_COLUMNS}`,
) {
  const { installerId, mapOrgId, plannedBefore, undelivered, serials, matches, prefix, pattern } = {
    ...filters,
    ...(search && (await searchFilter(reader, search))),
  };
  const values = [[...new Set(status)], cursor, limit];
  const conditions = [
    [installerId, (value) => `installer_id = ${value}`],
    [mapOrgId, (value) => `map_org_id = ${value}`],
    [plannedBefore, (value) => `planned_date < ${value}`],
    [undelivered, (value) => `(delivered_at is null) = ${value}`],
    [serials, (value) => `serial = any (${value})`],
    [matches, (value) => `serial = any (${value})`],
    [prefix, (value) => `serial >= ${value} and serial < ${value} || '~'`],
    [pattern, (value) => `serial like ${value}`],
  ].flatMap(([value, condition]) => (value ? ` and ${condition(`$${values.push(value)}`)}` : []));
  const where = `serial > $2${conditions.join('')}`;

  // One short index scan per status, merged, costs the same on the last page as on the first.
  const found =
    serials || matches
      ? `select * from meters where status = any ($1) and ${where}`
      : `select page.* from unnest($1::text[]) wanted,
         lateral (select * from meters where status = wanted and ${where} order by serial limit $3) page`;
  return reader.query(`select ${columns} from (${found} order by serial limit $3) m order by serial`, values);
}
