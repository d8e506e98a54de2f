import sql from 'sql-template-tag';
import { dayIn, daysEnding, METER_FAULTS, Refusal, trackRecord, VERDICTS, VISIT_OUTCOMES } from '#rules';
import { FIRST_ID as WHOLE_COMPANY } from '#platform/http/paging.js';
import { METER_COLUMNS, toMeter } from '../meters/rows.js';
import { activityOf } from './activity.js';
import { findInstaller } from './roster.js';

// Longer lists are opened in full from the profile.
const PREVIEW = 5;
const ACTIVITY_PAGE = 20;
const MOST_FLAGGED = 50;

const MEASURES = [...VISIT_OUTCOMES, ...VERDICTS, 'first_review', 'minutes', 'worked'];

/** SQL for the rows of one installer's work at one company. */
export const workOf = ({ uid, orgId }) => sql`installer_id = ${uid} and map_org_id = ${orgId}`;

const partsOf = (installer, days) => [
  sql`select installer_id, measure, case when measure = 'installed' then day::text else detail end as detail, sum(count) as count
    from work_tallies where map_org_id = ${installer.orgId} and installer_id = any (${[installer.uid, WHOLE_COMPANY]})
      and measure = any (${MEASURES}) and day between ${days[0]} and ${days.at(-1)}
    group by 1, 2, 3`,
  sql`select ${METER_COLUMNS} from meters m where ${workOf(installer)} and status = 'in_progress' order by started_at limit ${PREVIEW}`,
  sql`select id, serial, captured_at as "capturedAt", arrived_at as "arrivedAt"
    from refused_records where ${workOf(installer)} and checked_at is null order by arrived_at`,
  sql`select id, serial, flags, captured_at as "capturedAt", review_status as "reviewStatus", count(*) over () as total
    from installations where ${workOf(installer)} and work_day >= ${days[0]} and flags <> '{}'
    order by review_status <> 'pending', captured_at desc limit ${MOST_FLAGGED}`,
  sql`select serial from installations where ${workOf(installer)} and review_status = 'pending' order by synced_at limit 1`,
  sql`select serial, reason from meters m, lateral (
      select failure_reason as reason from status_events e where e.serial = m.serial and e.version = m.version offset 0
    ) failure where ${workOf(installer)} and status = 'failed' and reason = any (${METER_FAULTS}) order by serial limit ${PREVIEW}`,
  sql`select coalesce(sum(cardinality(awaited_photos)), 0) as count
    from installations where ${workOf(installer)} and awaited_photos <> '{}'`,
];

export const periodEndingToday = ({ now }, account, length) => daysEnding(dayIn(now(), account.timeZone), length);

export async function requireInstaller(platform, account, uid, mapOrgId) {
  const installer = await findInstaller(platform, account, uid, mapOrgId);
  if (!installer) throw new Refusal('not_found', 'That installer was not found.');
  return installer;
}

export async function installerProfile(platform, account, uid, { days: length, mapOrgId }) {
  const { query } = platform.db.as(account);
  const installer = await requireInstaller(platform, account, uid, mapOrgId);
  const days = periodEndingToday(platform, account, length);
  const [tallies, started, refused, flagged, [nextPending], meterFaults, [awaited], activity] = await Promise.all([
    ...partsOf(installer, days).map((part) => query(part)),
    activityOf(platform, account, installer, { limit: ACTIVITY_PAGE }),
  ]);
  const recordOf = (id) =>
    trackRecord(
      days,
      tallies.filter((tally) => tally.installer_id === id),
    );
  return {
    ...installer,
    started: started.map((row) => toMeter(platform.cipher, row)),
    refusedRecords: refused,
    meterFaults,
    nextPendingSerial: nextPending?.serial ?? null,
    photosOnPhone: awaited.count,
    days: length,
    record: recordOf(uid),
    companyRecord: recordOf(WHOLE_COMPANY),
    flagged,
    flaggedTotal: flagged[0]?.total ?? 0,
    activity: activity.items,
    activityCursor: activity.nextCursor,
  };
}
