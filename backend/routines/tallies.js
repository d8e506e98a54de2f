import { OPEN_STATUSES, VERDICTS, VISIT_OUTCOMES } from '#rules';
import { defineTrigger, literal } from './define.js';

// Every upsert is sorted, and the tables are always written in the same order: otherwise two changes could deadlock.

const IS_WORK = `to_status = any (${literal([...VISIT_OUTCOMES, ...VERDICTS])}) and correction is null`;
const STARTED = `sum(case status when 'in_progress' then step else 0 end)`;

export const countMeters = defineTrigger(
  'count_meters',
  `
declare
  added meters[] := array(select a::meters from after a);
  removed meters[];
begin
  if tg_op = 'UPDATE' then
    removed := array(select b::meters from before b);
  else
    insert into serial_search select left(serial, -3), string_agg(serial, ' ') from after group by 1 order by 1;
  end if;

  insert into meter_counts as c
  select whose.id, coalesce(map_org_id, nobody()), status, whose.slot, sum(step)
  from (select *, 1 as step from unnest(added) union all select *, -1 from unnest(removed)) m,
    lateral (values (installer_id, 0), (nobody(), pg_backend_pid() % 11)) whose (id, slot)
  where whose.id is not null and not withdrawn
  group by 1, 2, 3, 4 having sum(step) <> 0 order by 1, 2, 3, 4
  on conflict (installer_id, map_org_id, status, slot) do update set count = c.count + excluded.count;

  insert into open_job_counts as c
  select map_org_id, installer_id, coalesce(planned_date, 'infinity'), delivered_at is not null, sum(step), ${STARTED}
  from (select *, 1 as step from unnest(added) union all select *, -1 from unnest(removed)) m
  where status = any (${literal(OPEN_STATUSES)})
  group by 1, 2, 3, 4 having sum(step) <> 0 or ${STARTED} <> 0 order by 1, 2, 3, 4
  on conflict (map_org_id, installer_id, planned_date, delivered)
    do update set count = c.count + excluded.count, started = c.started + excluded.started;
  return null;
end `,
);

export const tallyWork = defineTrigger(
  'tally_work',
  `
begin
  if not exists (select from after where ${IS_WORK}) then
    return null;
  end if;

  with tallied as (
    insert into work_tallies as t
    select e.map_org_id, whose.id, tally.measure, e.work_day, tally.detail, count(*)
    from after e,
      lateral (values (e.installer_id), (nobody())) whose (id),
      lateral (values
        (e.to_status, coalesce(e.failure_reason, ''), true),
        ('minutes', e.minutes_on_site::text, e.to_status = 'installed' and e.minutes_on_site is not null),
        ('first_review', e.to_status, e.to_status = any (${literal(VERDICTS)}) and e.first_attempt)
      ) tally (measure, detail, applies)
    where ${IS_WORK} and tally.applies
    group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
    on conflict (map_org_id, installer_id, measure, day, detail) do update set count = t.count + excluded.count
    returning t.*
  )
  -- A worked day is one on which an installer fitted a meter. It is new when this statement made its whole count.
  insert into work_tallies as t
  select n.map_org_id, whose.id, 'worked', n.day, '', count(*)
  from tallied n
    join (select installer_id, work_day, count(*) from after where to_status = 'installed' and correction is null group by 1, 2) e
      on (e.installer_id, e.work_day, e.count) = (n.installer_id, n.day, n.count),
    lateral (values (n.installer_id), (nobody())) whose (id)
  where n.measure = 'installed'
  group by 1, 2, 4 order by 1, 2, 4
  on conflict (map_org_id, installer_id, measure, day, detail) do update set count = t.count + excluded.count;
  return null;
end `,
);
