import sql, { join } from 'sql-template-tag';
import { STATUSES } from '#rules';
import { NAMED_METER_COLUMNS } from './rows.js';

// With more stems than this to visit, matches are so common that reading on from the cursor soon fills a page.
const MOST_STEMS = 10_000;
const EVERYWHERE = '{["",~)}';

// The bounds are worked out apart, since under a policy a condition that calls a function cannot use an index.
// A range's bound loses its collation, and in the database's own ~ may sort before the digits.
const stretchesAfter = (cursor, stretches) => sql`
  select greatest(${cursor} collate "C", lower(stretch)) as low, upper(stretch) collate "C" as high, position
  from unnest(${stretches}::serial_multirange) with ordinality s (stretch, position)
  where upper(stretch) collate "C" > ${cursor} order by position`;

// These operators compare as the plain ones do, but belong to the status indexes.
const IN_STRETCH = sql`serial ~>~ low and serial ~<~ high`;

/** A search as a LIKE `pattern`, and the `stretches` of the serial order in which to try it. */
async function narrow(db, search, isShortList) {
  if (!/^[A-Z0-9]+$/.test(search)) return { stretches: '{}' };
  // The trigram index needs three characters, so fewer match the start of a serial.
  if (search.length < 3) return { stretches: `{[${search},${search}~)}` };
  const pattern = `%${search}%`;
  if (isShortList) return { pattern };
  const [found] = await db.service.query(sql`select stretches_matching(${pattern}, ${MOST_STEMS}) as stretches`);
  return { pattern, ...found };
}

const conditionsOf = (
  { installerId, mapOrgId, plannedBefore, plannedOn, undelivered, serials, withdrawn, spare, withJob },
  pattern,
) =>
  [
    IN_STRETCH,
    installerId && sql`installer_id = ${installerId}`,
    mapOrgId && sql`map_org_id = ${mapOrgId}`,
    plannedBefore && sql`planned_date < ${plannedBefore}`,
    plannedOn && sql`planned_date = ${plannedOn}`,
    serials && sql`serial = any (${serials})`,
    pattern && sql`serial like ${pattern}`,
    undelivered && sql`delivered_at is null`,
    spare && sql`job_id is null`,
    withJob && sql`job_id is not null`,
    // A withdrawn meter is in no list but its own, unless it is asked for by name alone.
    withdrawn ? sql`withdrawn` : (withdrawn === false || !serials) && sql`not withdrawn`,
  ].filter(Boolean);

/** Meter rows in serial order, so that a change never moves a row. The policies scope them to the account. */
export async function selectMeters(db, account, filter, columns = NAMED_METER_COLUMNS) {
  const { status = STATUSES, search, cursor = '', limit, installerId, serials } = filter;
  const isShortList = account.role === 'installer' || installerId || serials;
  const { pattern, stretches } = search ? await narrow(db, search, isShortList) : {};
  const statuses = [...new Set(status)];
  const where = join(conditionsOf(filter, pattern), ' and ');
  const firstPage = sql`order by serial using ~<~ limit ${limit}`;
  // One short index scan per status, merged, costs the same on the last page as on the first.
  const found = serials
    ? sql`select * from meters where status = any (${statuses}) and ${where}`
    : sql`select page.* from unnest(${statuses}::text[]) wanted,
        lateral (select * from meters where status = wanted and ${where} ${firstPage}) page`;
  return db.as(account).query(
    sql`select ${columns} from (
      select found.* from (${stretchesAfter(cursor, stretches ?? EVERYWHERE)}) stretches, lateral (${found} ${firstPage}) found
      order by position, serial limit ${limit}
    ) m order by serial`,
    // Only the date itself tells whether few meters or most are planned on or before it.
    { planAnew: Boolean(filter.plannedBefore ?? filter.plannedOn) },
  );
}
