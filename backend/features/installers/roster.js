import { dayIn, everyStatus } from '#rules';
import { PROFILE_COLUMNS, PROFILE_TABLES, toProfile } from '../users/profiles.js';

const OWN = 'map_org_id = u.org_id and installer_id = u.uid';

const selectWhere = (condition) => `
  select ${PROFILE_COLUMNS}, p.last_contact_at, p.unsent, p.unsent_reported_at, jobs.*,
    exists (select from connected_phones c where c.uid = u.uid) as online,
    (select json_object_agg(status, count) from meter_counts where ${OWN}) as counts,
    (select count from work_tallies where ${OWN} and measure = 'installed' and day = $1) as done_today,
    (select min(started_at) from meters where installer_id = u.uid and status = 'in_progress') as longest_started_at,
    (select count(*) from refused_records where installer_id = u.uid and checked_at is null) as refused
  from ${PROFILE_TABLES}, lateral (
    select sum(count) filter (where planned_date < $1) as overdue, sum(count) filter (where planned_date = $1) as due_today,
      sum(count) filter (where not delivered) as undelivered
    from open_job_counts where ${OWN}
  ) jobs
  where u.role = 'installer' and ${condition}`;

const toInstaller = (cipher, row) => ({
  ...toProfile(cipher, row),
  counts: everyStatus(row.counts),
  presence: {
    online: row.online,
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

async function select({ db, cipher, now }, account, condition, values) {
  const rows = await db.as(account).query(selectWhere(condition), [dayIn(now(), account.timeZone), ...values]);
  return rows.map((row) => toInstaller(cipher, row));
}

export function listInstallers(platform, account, { mapOrgId, cursor, limit }) {
  const [scope, values] = mapOrgId ? ['u.org_id = $4 and', [mapOrgId]] : ['', []];
  return select(platform, account, `${scope} u.uid > $2 order by u.uid limit $3`, [cursor, limit, ...values]);
}

export const findInstaller = async (platform, account, uid) =>
  (await select(platform, account, 'u.uid = $2', [uid]))[0];
