import { STATUSES } from '#rules';
import { NAME_COLUMNS } from './rows.js';

// With more stems than this to visit, matches are so common that reading on from the cursor soon fills a page.
const MOST_STEMS = 10_000;
const EVERYWHERE = '{["",~)}';
// The bounds are worked out apart, since under a policy a condition that calls a function cannot use an index.
// A range's bound loses its collation, and in the database's own ~ may sort before the digits.
const STRETCHES = `
  select greatest($2 collate "C", lower(stretch)) as low, upper(stretch) collate "C" as high, position
  from unnest($4::serial_multirange) with ordinality s (stretch, position)
  where upper(stretch) collate "C" > $2 order by position`;
// These operators compare as the plain ones do, but belong to the status indexes.
const IN_STRETCH = 'serial ~>~ low and serial ~<~ high';
const FIRST_PAGE = 'order by serial using ~<~ limit $3';

/** A search as a LIKE `pattern`, and the `stretches` of the serial order in which to try it. */
async function narrow(db, search, isShortList) {
  if (!/^[A-Z0-9]+$/.test(search)) return { stretches: '{}' };
  // The trigram index needs three characters, so fewer match the start of a serial.
  if (search.length < 3) return { stretches: `{[${search},${search}~)}` };
  const pattern = `%${search}%`;
  if (isShortList) return { pattern };
  const [found] = await db.service.query('select stretches_matching($1, $2) as stretches', [pattern, MOST_STEMS]);
  return { pattern, ...found };
}

/** Meter rows in serial order, so that a change never moves a row. The policies scope them to the account. */
export async function selectMeters(
  db,
  account,
  { status = STATUSES, search, cursor = '', limit, installerId, mapOrgId, plannedBefore, undelivered, serials },
  columns = `m.*, ${NAME_COLUMNS}`,
) {
  const isShortList = account.role === 'installer' || installerId || serials;
  const { pattern, stretches } = search ? await narrow(db, search, isShortList) : {};
  const values = [[...new Set(status)], cursor, limit, stretches ?? EVERYWHERE];
  const conditions = [
    [installerId, (value) => `installer_id = ${value}`],
    [mapOrgId, (value) => `map_org_id = ${value}`],
    [plannedBefore, (value) => `planned_date < ${value}`],
    [serials, (value) => `serial = any (${value})`],
    [pattern, (value) => `serial like ${value}`],
  ].flatMap(([value, condition]) => (value ? condition(`$${values.push(value)}`) : []));
  if (undelivered) conditions.push('delivered_at is null');
  const where = [IN_STRETCH, ...conditions].join(' and ');

  // One short index scan per status, merged, costs the same on the last page as on the first.
  const found = serials
    ? `select * from meters where status = any ($1) and ${where}`
    : `select page.* from unnest($1::text[]) wanted,
         lateral (select * from meters where status = wanted and ${where} ${FIRST_PAGE}) page`;
  return db.as(account).query(
    `select ${columns} from (
       select found.* from (${STRETCHES}) stretches, lateral (${found} ${FIRST_PAGE}) found
       order by position, serial limit $3
     ) m order by serial`,
    values,
    // Only the date itself tells whether few meters or most are planned before it.
    { planAnew: Boolean(plannedBefore) },
  );
}
