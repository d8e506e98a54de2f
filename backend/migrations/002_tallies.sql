-- Running totals, kept by triggers, so that no screen counts meters or events. The all-zero id stands for "the whole
-- company" as an installer, and for "none yet" as a company. Every upsert is sorted, and the tables are always
-- written in the order they appear here: otherwise two changes could deadlock.

create function nobody() returns uuid language sql immutable
return '00000000-0000-0000-0000-000000000000'::uuid;

-- A company's count is the sum of its slots. A connection keeps to one slot, so that changes seldom queue on a row.
create table meter_counts (
  installer_id uuid,
  map_org_id uuid,
  status text,
  slot int,
  count int not null,
  primary key (installer_id, map_org_id, status, slot)
) with (fillfactor = 70);

-- Assigned and started jobs. A job with no planned date is kept under 'infinity'.
create table open_job_counts (
  map_org_id uuid,
  installer_id uuid,
  planned_date date,
  delivered boolean,
  count int not null,
  primary key (map_org_id, installer_id, planned_date, delivered)
) with (fillfactor = 70);

create table work_tallies (
  map_org_id uuid,
  installer_id uuid,
  measure text,
  day date,
  detail text,
  count int not null,
  primary key (map_org_id, installer_id, measure, day, detail)
) with (fillfactor = 70);

create function count_meters() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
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
  where whose.id is not null
  group by 1, 2, 3, 4 having sum(step) <> 0 order by 1, 2, 3, 4
  on conflict (installer_id, map_org_id, status, slot) do update set count = c.count + excluded.count;

  insert into open_job_counts as c
  select map_org_id, installer_id, coalesce(planned_date, 'infinity'), delivered_at is not null, sum(step)
  from (select *, 1 as step from unnest(added) union all select *, -1 from unnest(removed)) m
  where status in ('assigned', 'in_progress')
  group by 1, 2, 3, 4 having sum(step) <> 0 order by 1, 2, 3, 4
  on conflict (map_org_id, installer_id, planned_date, delivered) do update set count = c.count + excluded.count;
  return null;
end $$;

create function tally_work() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not exists (select from after where to_status in ('installed', 'failed', 'verified', 'rejected')) then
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
        ('first_review', e.to_status, e.to_status in ('verified', 'rejected') and e.first_attempt)
      ) tally (measure, detail, applies)
    where e.to_status in ('installed', 'failed', 'verified', 'rejected') and tally.applies
    group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
    on conflict (map_org_id, installer_id, measure, day, detail) do update set count = t.count + excluded.count
    returning t.*
  )
  -- A worked day is one on which an installer fitted a meter. It is new when this statement made its whole count.
  insert into work_tallies as t
  select n.map_org_id, whose.id, 'worked', n.day, '', count(*)
  from tallied n
    join (select installer_id, work_day, count(*) from after where to_status = 'installed' group by 1, 2) e
      on (e.installer_id, e.work_day, e.count) = (n.installer_id, n.day, n.count),
    lateral (values (n.installer_id), (nobody())) whose (id)
  where n.measure = 'installed'
  group by 1, 2, 4 order by 1, 2, 4
  on conflict (map_org_id, installer_id, measure, day, detail) do update set count = t.count + excluded.count;
  return null;
end $$;

create trigger count_new after insert on meters referencing new table as after
for each statement execute function count_meters();

create trigger count_changed after update on meters referencing old table as before new table as after
for each statement execute function count_meters();

create trigger tally after insert on status_events referencing new table as after
for each statement execute function tally_work();
