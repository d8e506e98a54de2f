-- Null until a supervisor sets them.
alter table organisations add working_hours jsonb;
grant update (working_hours) on organisations to meter_staff, meter_map_user;

-- The last day off.
alter table users add off_until date;

-- How many of `count` are in progress.
alter table open_job_counts add started int not null default 0;
update open_job_counts c set started = m.count
from (
  select map_org_id, installer_id, coalesce(planned_date, 'infinity') as planned_date,
    delivered_at is not null as delivered, count(*)
  from meters where status = 'in_progress' group by 1, 2, 3, 4
) m
where (c.map_org_id, c.installer_id, c.planned_date, c.delivered) = (m.map_org_id, m.installer_id, m.planned_date, m.delivered);

-- The newest install or failed visit, by capture time.
alter table phones add visited_at timestamptz, add visited_job_id uuid;
update phones p set (visited_at, visited_job_id) = (
  select captured_at, job_id from (
    select * from status_events where installer_id = p.uid order by id desc limit 1000
  ) recent
  where map_org_id = p.org_id and to_status in ('installed', 'failed') and correction is null
  order by captured_at desc limit 1
);

-- A reason for attention that a supervisor has in hand. `level` is how bad it was then.
create table handled_reasons (
  map_org_id uuid,
  installer_id uuid references users on delete cascade,
  kind text,
  level int not null,
  until timestamptz not null,
  by_uid uuid not null,
  at timestamptz not null,
  primary key (map_org_id, installer_id, kind)
);
alter table handled_reasons enable row level security;
create policy staff on handled_reasons to meter_staff using (true);
create policy company on handled_reasons to meter_map_user using (map_org_id = (select actor_org()));
grant select on handled_reasons to meter_staff, meter_map_user, meter_installer;
grant insert, update, delete on handled_reasons to meter_map_user;
