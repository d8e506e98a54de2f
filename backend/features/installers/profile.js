import sql from 'sql-template-tag';
import { dayIn, daysEnding, Refusal, shiftDay, trackRecord } from '#rules';
import { NEWEST, FIRST_ID as WHOLE_COMPANY } from '#platform/http/paging.js';
import { METER_COLUMNS, toMeter } from '../meters/rows.js';
import { activitySelects, toActivity } from './activity.js';
import { MOST_STOPS, stillToStart, toDay, visitsOn } from './day.js';
import { talliesOf, workOf } from './record.js';
import { findInstaller } from './roster.js';
import { constant, readTogether } from './together.js';

// Longer lists are opened in full from the profile.
const PREVIEW = 5;
const ACTIVITY_PAGE = 20;
const MOST_FLAGGED = 50;

const periodParts = (installer, days) => ({
  tallies: talliesOf(installer, days),
  companyTallies: talliesOf({ ...installer, uid: WHOLE_COMPANY }, days),
  flagged: sql`select id, serial, flags, captured_at as "capturedAt", review_status as "reviewStatus", count(*) over () as total
    from installations where ${workOf(installer)} and work_day >= ${days[0]} and flags <> '{}'
    order by review_status <> 'pending', captured_at desc limit ${constant(MOST_FLAGGED)}`,
});

const presentParts = (installer, today) => ({
  visits: visitsOn(installer, today),
  started: sql`select ${METER_COLUMNS} from meters m
    where ${workOf(installer)} and status = 'in_progress' order by started_at limit ${constant(MOST_STOPS)}`,
  toStart: stillToStart(installer, today),
  tomorrow: sql`select coalesce(sum(count), 0) as count
    from open_job_counts where ${workOf(installer)} and planned_date = ${shiftDay(today, 1)}`,
  refused: sql`select id, serial, captured_at as "capturedAt", arrived_at as "arrivedAt"
    from refused_records where ${workOf(installer)} and checked_at is null order by arrived_at`,
  pending: sql`select serial from installations where ${workOf(installer)} and review_status = 'pending' order by synced_at limit 1`,
  awaited: sql`select coalesce(sum(cardinality(awaited_photos)), 0) as count
    from installations where ${workOf(installer)} and awaited_photos <> '{}'`,
});

export const periodEndingToday = ({ now }, account, length) => daysEnding(dayIn(now(), account.timeZone), length);

export async function requireInstaller(platform, account, uid, mapOrgId) {
  const installer = await findInstaller(platform, account, uid, mapOrgId);
  if (!installer) throw new Refusal('not_found', 'That installer was not found.');
  return installer;
}

export async function installerProfile(platform, account, uid, { days: length, mapOrgId }) {
  const { db, cipher } = platform;
  const installer = await requireInstaller(platform, account, uid, mapOrgId);
  const days = periodEndingToday(platform, account, length);
  // Three statements of about equal cost, side by side.
  const reads = [
    presentParts(installer, days.at(-1)),
    periodParts(installer, days),
    activitySelects(installer, NEWEST, constant(ACTIVITY_PAGE + 1)),
  ].map((selects) => readTogether(db.as(account), selects));
  const parts = Object.assign(...(await Promise.all(reads)));
  const activity = toActivity(cipher, parts, ACTIVITY_PAGE);
  return {
    ...installer,
    day: toDay(cipher, [...parts.visits, ...parts.started, ...parts.toStart]),
    plannedTomorrow: parts.tomorrow[0].count,
    started: parts.started.slice(0, PREVIEW).map((row) => toMeter(cipher, row)),
    refusedRecords: parts.refused,
    nextPendingSerial: parts.pending[0]?.serial ?? null,
    photosOnPhone: parts.awaited[0].count,
    days: length,
    record: trackRecord(days, parts.tallies),
    companyRecord: trackRecord(days, parts.companyTallies),
    flagged: parts.flagged,
    flaggedTotal: parts.flagged[0]?.total ?? 0,
    activity: activity.items,
    activityCursor: activity.nextCursor,
  };
}

export async function ownRecord(platform, account, { days: length }) {
  const days = periodEndingToday(platform, account, length);
  return { days: length, record: trackRecord(days, await platform.db.as(account).query(talliesOf(account, days))) };
}
