import sql, { empty } from 'sql-template-tag';
import { dayIn, everyStatus } from '#rules';
import { PROFILE_COLUMNS, profileTables, toProfile } from '../users/profiles.js';

const OWN = sql`map_org_id = u.org_id and installer_id = u.uid`;

const CURRENT = sql`(select *, false as former from users where role = 'installer')`;

// Where the reader can still see the person, the name and status are today's.
const FORMER = sql`(
  select uid, f.org_id, coalesce(now.role, 'installer') as role, coalesce(now.status, 'active') as status,
    coalesce(now.person, f.person) as person, false as notify_enabled, left_at as invited_at, null as invite_mail, true as former
  from former_members f left join users now using (uid) where was_installer)`;

const selectWhere = (people, condition, today) => sql`
  select ${PROFILE_COLUMNS}, u.former, p.last_contact_at, p.unsent, p.unsent_reported_at, jobs.*,
    exists (select from connected_phones c where c.uid = u.uid) as online,
    (select json_object_agg(status, count) from meter_counts where ${OWN}) as counts,
    (select count from work_tallies where ${OWN} and measure = 'installed' and day = ${today}) as done_today,
    (select min(started_at) from meters where ${OWN} and status = 'in_progress') as longest_started_at,
    (select count(*) from refused_records where ${OWN} and checked_at is null) as refused
  from ${profileTables(people)}, lateral (
    select sum(count) filter (where planned_date < ${today}) as overdue, sum(count) filter (where planned_date = ${today}) as due_today,
      sum(count) filter (where not delivered) as undelivered
    from open_job_counts where ${OWN}
  ) jobs
  where ${condition}`;

const toInstaller = (cipher, row) => ({
  ...toProfile(cipher, row),
  former: row.former,
  counts: everyStatus(row.counts),
  presence: {
    online: row.online && !row.former,
    lastContactAt: row.last_contact_at,
    unsent: row.unsent ?? 0,
    unsentReportedAt: row.unsent_reported_at,
  },
  workload: {
    doneToday: row.done_today ?? 0,
    plannedToday: (row.done_today ?? 0) + (row.due_today ?? 0),
    overdue: row.overdue ?? 0,
    undelivered: row.undelivered ?? 0,
    refused: row.refused,
    longestStartedAt: row.longest_started_at,
  },
});

async function select({ db, cipher, now }, account, people, condition) {
  const rows = await db.as(account).query(selectWhere(people, condition, dayIn(now(), account.timeZone)));
  return rows.map((row) => toInstaller(cipher, row));
}

export function listInstallers(platform, account, { mapOrgId, uids, cursor, limit }) {
  const scope = mapOrgId ? sql`u.org_id = ${mapOrgId} and` : empty;
  const named = uids ? sql`u.uid = any (${uids}::uuid[]) and` : empty;
  return select(platform, account, CURRENT, sql`${scope} ${named} u.uid > ${cursor} order by u.uid limit ${limit}`);
}

/** An installer at one company: `mapOrgId`, or else where they work now, or else where they last did. */
export async function findInstaller(platform, account, uid, mapOrgId) {
  const condition = sql`u.uid = ${uid} and u.org_id = coalesce(${mapOrgId}, u.org_id) order by u.invited_at desc`;
  const among = async (people) => (await select(platform, account, people, condition))[0];
  return (await among(CURRENT)) ?? among(FORMER);
}
