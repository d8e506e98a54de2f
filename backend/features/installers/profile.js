import { dayIn, daysEnding, Refusal, trackRecord } from '#rules';
import { FIRST_ID as WHOLE_COMPANY } from '#platform/http/paging.js';
import { toMeter } from '../meters/rows.js';
import { activityOf } from './activity.js';
import { findInstaller } from './roster.js';

// Longer lists are opened in full from the profile.
const PREVIEW = 5;
const ACTIVITY_PAGE = 20;
const MOST_FLAGGED = 50;

const TALLIES = `
  select installer_id, measure, case when measure = 'installed' then day::text else detail end as detail, sum(count) as count
  from work_tallies where map_org_id = $1 and installer_id = any ($2) and measure = any ($3) and day between $4 and $5
  group by 1, 2, 3`;
const MEASURES = ['installed', 'failed', 'verified', 'rejected', 'first_review', 'minutes', 'worked'];

const STARTED = `select * from meters where installer_id = $1 and map_org_id = $2 and status = 'in_progress' order by started_at limit ${PREVIEW}`;

const REFUSED = `
  select id, serial, captured_at as "capturedAt", arrived_at as "arrivedAt"
  from refused_records where installer_id = $1 and map_org_id = $2 and checked_at is null order by arrived_at`;

const FLAGGED = `
  select id, serial, flags, captured_at as "capturedAt", review_status as "reviewStatus", count(*) over () as total
  from installations where installer_id = $1 and map_org_id = $2 and work_day >= $3 and flags <> '{}'
  order by review_status <> 'pending', captured_at desc limit ${MOST_FLAGGED}`;

const NEXT_PENDING = `select serial from installations where installer_id = $1 and map_org_id = $2 and review_status = 'pending' order by synced_at limit 1`;

export const periodEndingToday = ({ now }, account, length) => daysEnding(dayIn(now(), account.timeZone), length);

export async function requireInstaller(platform, account, uid, mapOrgId) {
  const installer = await findInstaller(platform, account, uid, mapOrgId);
  if (!installer) throw new Refusal('not_found', 'That installer was not found.');
  return installer;
}

export async function installerProfile(platform, account, uid, { days: length, mapOrgId }) {
  const { query } = platform.db.as(account);
  const installer = await requireInstaller(platform, account, uid, mapOrgId);
  const whose = [uid, installer.orgId];
  const days = periodEndingToday(platform, account, length);
  const [tallies, started, refused, flagged, [nextPending], activity] = await Promise.all([
    query(TALLIES, [installer.orgId, [uid, WHOLE_COMPANY], MEASURES, days[0], days.at(-1)]),
    query(STARTED, whose),
    query(REFUSED, whose),
    query(FLAGGED, [...whose, days[0]]),
    query(NEXT_PENDING, whose),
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
    nextPendingSerial: nextPending?.serial ?? null,
    days: length,
    record: recordOf(uid),
    companyRecord: recordOf(WHOLE_COMPANY),
    flagged,
    flaggedTotal: flagged[0]?.total ?? 0,
    activity: activity.items,
    activityCursor: activity.nextCursor,
  };
}
