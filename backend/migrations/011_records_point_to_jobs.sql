alter table installations add job_id uuid, add job_revision int not null default 1;
alter table installations
  alter job_id type uuid using job_of_serial(serial),
  alter job_id set not null,
  alter job_revision drop default;

alter table refused_records add job_id uuid;
update refused_records set job_id = job_of_serial(serial);
create index on refused_records (job_id) where checked_at is null;

revoke update (checked_at) on refused_records from meter_staff, meter_map_user;

drop function job_of_serial;

alter table jobs enable row level security;
alter table job_revisions enable row level security;
grant select on jobs, job_revisions to meter_staff, meter_map_user, meter_installer;
grant update (cancelled_at, cancelled_by) on jobs to meter_map_user;

create policy staff on jobs to meter_staff using (true);
create policy staff on job_revisions to meter_staff using (true);
create policy company on jobs to meter_map_user using (map_org_id = (select actor_org()));
create policy company on job_revisions to meter_map_user using (map_org_id = (select actor_org()));
alter table jobs add check (cancelled_at is null or serial is null);

-- An installer reads the story of the jobs they hold, and none that their meters had before.
create policy holder on jobs to meter_installer using (exists (select from meters m where m.serial = jobs.serial));
create policy holder on job_revisions to meter_installer
  using (exists (select from jobs j where j.id = job_revisions.job_id));
alter policy holder on installations using (exists (select from jobs j where j.id = installations.job_id));
alter policy holder on status_events using (
  case when job_id is null
    then exists (select from meters m where m.serial = status_events.serial and m.map_org_id = status_events.map_org_id)
    else exists (select from jobs j where j.id = status_events.job_id) end
);
create policy holder on refused_records to meter_installer using (
  exists (select from jobs j where j.id = refused_records.job_id)
  or exists (select from meters m where m.serial = refused_records.serial and m.map_org_id = refused_records.map_org_id)
);

analyze jobs, job_revisions, meters, status_events, installations;
