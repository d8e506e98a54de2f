import { OPEN_STATUSES } from '@rules';

const EVERYONE = '00000000-0000-0000-0000-000000000000';

function totalled(entries) {
  const totals = {};
  for (const [key, count = 1] of entries) totals[key.join(' ')] = (totals[key.join(' ')] ?? 0) + count;
  return Object.fromEntries(Object.entries(totals).filter(([, count]) => count));
}

/** The `[measure, detail]` pairs that one event counts towards. */
function measuresOf({ to_status: to, correction, failure_reason: reason, minutes_on_site: minutes, first_attempt }) {
  if (correction) return [];
  if (to === 'failed') return [[to, reason]];
  if (to === 'installed') return [[to, ''], ...(minutes === null ? [] : [['minutes', minutes]])];
  if (to === 'verified' || to === 'rejected') return [[to, ''], ...(first_attempt ? [['first_review', to]] : [])];
  return [];
}

function recountWork(events) {
  const dayOf = (event) => [event.map_org_id, event.installer_id, event.work_day].join();
  const fitted = events.filter((event) => event.to_status === 'installed' && !event.correction);
  const workedDays = [...new Map(fitted.map((event) => [dayOf(event), event])).values()];
  const counted = [
    ...events.flatMap((event) => measuresOf(event).map((measure) => [event, measure])),
    ...workedDays.map((event) => [event, ['worked', '']]),
  ];
  return counted.flatMap(([event, measure]) =>
    [event.installer_id, EVERYONE].map((whose) => [[event.map_org_id, whose, event.work_day, ...measure]]),
  );
}

/** The running totals as they are `kept`, and as they are `recounted` from meters and events at the same moment. */
export async function runningTotals(backend) {
  const tables = ['meters', 'status_events', 'meter_counts', 'open_job_counts', 'work_tallies'];
  const [rows] = await backend.sql(
    `select ${tables.map((table) => `(select coalesce(json_agg(t), '[]') from ${table} t) as ${table}`)}`,
  );
  const meters = rows.meters.filter(({ withdrawn }) => !withdrawn);
  const kept = (table, columns) => totalled(rows[table].map((row) => [columns.map((name) => row[name]), row.count]));
  return {
    kept: {
      meters: kept('meter_counts', ['map_org_id', 'installer_id', 'status']),
      openJobs: kept('open_job_counts', ['map_org_id', 'installer_id', 'planned_date', 'delivered']),
      work: kept('work_tallies', ['map_org_id', 'installer_id', 'day', 'measure', 'detail']),
    },
    recounted: {
      meters: totalled(
        meters.flatMap((meter) =>
          [meter.installer_id, EVERYONE]
            .filter(Boolean)
            .map((whose) => [[meter.map_org_id ?? EVERYONE, whose, meter.status]]),
        ),
      ),
      openJobs: totalled(
        meters
          .filter(({ status }) => OPEN_STATUSES.includes(status))
          .map((job) => [
            [job.map_org_id, job.installer_id, job.planned_date ?? 'infinity', job.delivered_at !== null],
          ]),
      ),
      work: totalled(recountWork(rows.status_events)),
    },
  };
}
