import sql, { empty } from 'sql-template-tag';
import {
  dayIn,
  everyStatus,
  inGroupsOf,
  isOff,
  momentAt,
  shiftDay,
  THRESHOLDS,
  USUAL_HOURS,
  VISIT_OUTCOMES,
} from '#rules';
import { openDetails } from '../jobs/rows.js';
import { nameIn, personOf, PROFILE_COLUMNS, profileTables, toProfile } from '../users/profiles.js';
import { countLeftOn } from './left-today.js';

const OWN = sql`map_org_id = u.org_id and installer_id = u.uid`;

const CURRENT = sql`(select *, false as former from users where role = 'installer')`;

// Where the reader can still see the person, the name and status are today's.
const FORMER = sql`(
  select uid, f.org_id, coalesce(now.role, 'installer') as role, coalesce(now.status, 'active') as status,
    coalesce(now.person, f.person) as person, false as notify_enabled, left_at as invited_at, null as invite_mail,
    null::date as off_until, true as former
  from former_members f left join users now using (uid) where was_installer)`;

const PACE_DAYS = 14;
const ROWS_PER_QUERY = 70;

// Only running totals and single index probes, so that a row costs the same however much its installer holds.
// The place's job is worked out apart, since under a policy a condition with coalesce cannot use an index.
const selectWhere = (people, condition, { now, today, dawn }) => sql`
  select ${PROFILE_COLUMNS}, u.former, o.working_hours, p.last_contact_at, p.unsent, p.unsent_reported_at, p.visited_at,
    jobs.*, visits.*, in_hand.started_at as latest_started_at,
    exists (select from connected_phones c where c.uid = u.uid) as online,
    (select json_object_agg(status, count) from meter_counts where ${OWN}) as counts,
    (select min(started_at) from meters where ${OWN} and status = 'in_progress') as longest_started_at,
    (select max(at) from status_events where ${OWN} and to_status = 'assigned') as last_assigned_at,
    (select count(*) from refused_records where ${OWN} and checked_at is null) as refused,
    (select details from job_revisions where job_id = place.job_id order by revision desc limit 1) as details,
    (select json_agg(json_build_object('kind', kind, 'level', level, 'until', until, 'at', at,
        'by', encode(${personOf('h.by_uid')}, 'hex')) order by kind)
      from handled_reasons h where ${OWN} and until > ${now}) as handled
  from ${profileTables(people)} left join lateral (
    select started_at, job_id from meters where ${OWN} and status = 'in_progress' order by started_at desc limit 1
  ) in_hand on true, lateral (
    select coalesce(in_hand.job_id, case when p.visited_at >= ${dawn} then p.visited_job_id end) as job_id offset 0
  ) place, lateral (
    select ${countLeftOn(today)} as left_today, ${countLeftOn(sql`u.off_until`)} as left_while_off,
      sum(count) filter (where planned_date < ${today}) as overdue,
      sum(count - started) filter (where planned_date = 'infinity') as undated,
      sum(count) filter (where not delivered) as undelivered
    from open_job_counts where ${OWN} and count > 0
  ) jobs, lateral (
    select sum(count) filter (where day = ${today} and measure = 'installed') as done_today,
      sum(count) filter (where day = ${today} and measure = 'failed') as failed_today,
      sum(count) filter (where day < ${today}) as earlier_visits,
      count(distinct day) filter (where day < ${today}) as earlier_days
    from work_tallies
    where ${OWN} and measure = any (${VISIT_OUTCOMES}) and day between ${shiftDay(today, -PACE_DAYS)} and ${today}
  ) visits
  where ${condition}`;

/** A job's area, or else what follows the street in its address. */
function placeOf({ area, address }) {
  const parts = address?.split(/\s*[,\n]\s*/).filter((part) => /\p{L}{3}/u.test(part)) ?? [];
  return area || parts.slice(1).find((part) => !/\d/.test(part)) || parts[0] || null;
}

function toWorkload(cipher, row, today) {
  const [doneToday, failedToday, leftToday] = [row.done_today ?? 0, row.failed_today ?? 0, row.left_today ?? 0];
  return {
    doneToday,
    failedToday,
    leftToday,
    plannedToday: doneToday + failedToday + leftToday,
    undated: row.undated ?? 0,
    leftWhileOff: isOff({ offUntil: row.off_until }, today) ? (row.left_while_off ?? 0) : 0,
    overdue: row.overdue ?? 0,
    undelivered: row.undelivered ?? 0,
    refused: row.refused,
    longestStartedAt: row.longest_started_at,
    latestStartedAt: row.latest_started_at,
    lastVisitAt: row.visited_at,
    lastAssignedAt: row.last_assigned_at,
    place: placeOf(openDetails(cipher, row)),
    usualVisits: row.earlier_days >= THRESHOLDS.leastSample ? row.earlier_visits / row.earlier_days : null,
  };
}

const toMark = (cipher, { by, until, at, ...mark }) => ({
  ...mark,
  until: new Date(until).toISOString(),
  at: new Date(at).toISOString(),
  byName: nameIn(cipher, by && Buffer.from(by, 'hex')),
});

const toInstaller = (cipher, row, today) => ({
  former: row.former,
  workingHours: row.working_hours ?? USUAL_HOURS,
  counts: everyStatus(row.counts),
  presence: {
    online: row.online && !row.former,
    lastContactAt: row.last_contact_at,
    unsent: row.unsent ?? 0,
    unsentReportedAt: row.unsent_reported_at,
  },
  workload: toWorkload(cipher, row, today),
  handled: (row.handled ?? []).map((mark) => toMark(cipher, mark)),
  // Last, because V8 is several times slower to add fields to a copy.
  ...toProfile(cipher, row),
});

async function select(platform, account, people, condition) {
  const now = platform.now();
  const today = dayIn(now, account.timeZone);
  const dawn = new Date(momentAt(today, '00:00', account.timeZone));
  const rows = await platform.db.as(account).query(selectWhere(people, condition, { now, today, dawn }));
  return rows.map((row) => toInstaller(platform.cipher, row, today));
}

/** A long page is read in parts at once, so that the database works on the rest while the server opens the first. */
export async function listInstallers(platform, account, { mapOrgId, uids, cursor, limit }) {
  const scope = mapOrgId ? sql`u.org_id = ${mapOrgId} and` : empty;
  const named = uids ? sql`u.uid = any (${uids}::uuid[]) and` : empty;
  const page = sql`${scope} ${named} u.uid > ${cursor} order by u.uid limit ${limit}`;
  if (uids?.length <= ROWS_PER_QUERY) return select(platform, account, CURRENT, page);
  const people = await platform.db.as(account).query(sql`select uid from ${CURRENT} u where ${page}`);
  const parts = inGroupsOf(ROWS_PER_QUERY, people).map((part) =>
    select(
      platform,
      account,
      CURRENT,
      sql`${scope} u.uid = any (${part.map(({ uid }) => uid)}::uuid[]) order by u.uid`,
    ),
  );
  return (await Promise.all(parts)).flat();
}

/** An installer at one company: `mapOrgId`, or else where they work now, or else where they last did. */
export async function findInstaller(platform, account, uid, mapOrgId) {
  const condition = sql`u.uid = ${uid} and u.org_id = coalesce(${mapOrgId}, u.org_id) order by u.invited_at desc`;
  const among = async (people) => (await select(platform, account, people, condition))[0];
  return (await among(CURRENT)) ?? among(FORMER);
}
