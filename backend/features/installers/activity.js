import * as z from 'zod';
import { NEWEST, toPage } from '#platform/http/paging.js';
import { StatusEvent } from '#platform/http/records.js';
import { EVENT_COLUMNS, toStatusEvent } from '../meters/rows.js';

const SERIALS_NAMED = 3;

/** One request: its last event, with how many of the installer's meters it moved and the first few of those. */
export const ActivityRow = StatusEvent.extend({ count: z.number(), serials: z.array(z.string()) });

// Only an assignment moves several of an installer's meters at once. Its events share an actor and a moment.
const SAME_REQUEST = `
  from status_events other
  where e.to_status = 'assigned' and other.to_status = 'assigned'
    and other.installer_id = e.installer_id and other.at = e.at and other.by_uid = e.by_uid
    and $1 in (other.installer_id, other.previous_installer_id)`;

// A request is paged by its last event, so it comes once however its ids interleave with another's.
// `offset 0` keeps this one index probe for each event, and not a join over the whole history.
const lastEvents = (whose) => `
  select * from status_events e
  where ${whose} and map_org_id = $4 and id < $2 and not exists (select ${SAME_REQUEST} and other.id > e.id offset 0)
  order by id desc limit $3`;

const PAGE = `
  select ${EVENT_COLUMNS}, request.* from (
    (${lastEvents('installer_id = $1')})
    union all
    (${lastEvents('previous_installer_id = $1 and previous_installer_id <> installer_id')})
    order by id desc limit $3
  ) e, lateral (
    select count(*)::int as meter_count, (array_agg(serial order by serial))[:${SERIALS_NAMED}] as serials,
      bool_or(from_status = 'allocated') as took_stock
    ${SAME_REQUEST}
  ) request
  order by id desc`;

const toActivityRow = (cipher, row) => ({
  ...toStatusEvent(cipher, row),
  // A request that mixes stock with other jobs reads as an assignment, whichever meter came last.
  ...(row.took_stock && { from: 'allocated' }),
  count: row.meter_count || 1,
  serials: row.serials ?? [row.serial],
});

/** What happened to an installer's meters, newest arrival first, including the moves that took one away. */
export async function activityOf({ db, cipher }, account, { uid, orgId }, { cursor = NEWEST, limit }) {
  const rows = await db.as(account).query(PAGE, [uid, cursor, limit + 1, orgId]);
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => toActivityRow(cipher, row),
  );
}
