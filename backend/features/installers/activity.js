import sql from 'sql-template-tag';
import * as z from 'zod';
import { changesBetween } from '#rules';
import { NEWEST, toPage } from '#platform/http/paging.js';
import { StatusEvent } from '#platform/http/records.js';
import { openDetails } from '../jobs/rows.js';
import { EVENT_COLUMNS, toStatusEvent } from '../meters/rows.js';
import { personOf } from '../users/profiles.js';
import { readTogether } from './together.js';

const SERIALS_NAMED = 3;

/** One request: its last event, with how many of the installer's meters it moved and the first few of those. */
export const ActivityRow = StatusEvent.extend({ count: z.number(), serials: z.array(z.string()) });

// The events of one request share an actor, a moment and a kind. A request that moves several of an installer's
// meters either assigns them, or leaves them with nobody.
const sameRequest = (uid) => sql`
  from (
    select * from status_events where e.to_status = 'assigned' and to_status = 'assigned'
      and installer_id = e.installer_id and at = e.at and ${uid} in (installer_id, previous_installer_id)
    union all
    select * from status_events where e.installer_id is null and installer_id is null and previous_installer_id = ${uid} and at = e.at
  ) other
  where other.by_uid = e.by_uid and other.correction is not distinct from e.correction`;

function page({ uid, orgId }, cursor, limit) {
  // A request is paged by its last event, so it comes once however its ids interleave with another's.
  // `offset 0` keeps this one index probe for each event, and not a join over the whole history.
  const lastEvents = (whose) => sql`
    select * from status_events e
    where ${whose} and map_org_id = ${orgId} and id < ${cursor} and not exists (select ${sameRequest(uid)} and other.id > e.id offset 0)
    order by id desc limit ${limit}`;
  return sql`
    select ${EVENT_COLUMNS}, request.* from (
      (${lastEvents(sql`installer_id = ${uid}`)})
      union all
      (${lastEvents(sql`previous_installer_id = ${uid} and previous_installer_id <> installer_id`)})
      union all
      (${lastEvents(sql`previous_installer_id = ${uid} and installer_id is null`)})
      order by id desc limit ${limit}
    ) e, lateral (
      select count(*)::int as meter_count, (array_agg(serial order by serial))[:${SERIALS_NAMED}] as serials,
        bool_or(from_status = 'allocated') as took_stock
      ${sameRequest(uid)}
    ) request
    order by id desc`;
}

const toActivityRow = (cipher, row) => ({
  ...toStatusEvent(cipher, row),
  // A request that mixes stock with other jobs reads as an assignment, whichever meter came last.
  ...(row.took_stock && { from: 'allocated' }),
  count: row.meter_count || 1,
  serials: row.serials ?? [row.serial],
});

/** The edits of jobs while the installer held them. Each request reads as an event that changed no status. */
const editsPage = ({ uid, orgId }, cursor, limit) => sql`
  select request.*, r.serial, r.meter_version as version, r.meter_status as from_status, r.meter_status as to_status,
    'edit' as correction, r.job_id, r.by_uid, r.installer_id, r.installer_id as previous_installer_id, r.at,
    r.at as captured_at, ${personOf('r.by_uid')} as actor, ${personOf('r.installer_id')} as installer,
    r.details, r.planned_date, was.details as details_before, was.planned_date as date_before
  from (
    select activity_id as id, count(*)::int as meter_count, (array_agg(serial order by serial))[:${SERIALS_NAMED}] as serials
    from job_revisions where installer_id = ${uid} and map_org_id = ${orgId} and activity_id < ${cursor}
    group by 1 order by 1 desc limit ${limit}
  ) request
  join job_revisions r on r.installer_id = ${uid} and r.activity_id = request.id and r.serial = request.serials[1]
  join job_revisions was on was.job_id = r.job_id and was.revision = r.revision - 1`;

function toEditRow(cipher, row) {
  const before = openDetails(cipher, { details: row.details_before, planned_date: row.date_before });
  const changes = row.meter_count === 1 ? changesBetween(before, openDetails(cipher, row)) : null;
  return { ...toActivityRow(cipher, row), customer: null, changes };
}

/** `rows` is one more than the page holds. */
export const activitySelects = (installer, cursor, rows) => ({
  events: page(installer, cursor, rows),
  edits: editsPage(installer, cursor, rows),
});

export const toActivity = (cipher, { events, edits }, limit) =>
  toPage(
    [...events, ...edits].sort((a, b) => b.id - a.id),
    limit,
    ({ id }) => id,
    (row) => (row.correction === 'edit' ? toEditRow : toActivityRow)(cipher, row),
  );

/** What happened to an installer's meters and jobs, newest arrival first, including the moves that took one away. */
export async function activityOf({ db, cipher }, account, installer, { cursor = NEWEST, limit }) {
  return toActivity(cipher, await readTogether(db.as(account), activitySelects(installer, cursor, limit + 1)), limit);
}
