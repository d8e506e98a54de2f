revoke update (customer, planned_date, updated_at, revision) on meters from meter_map_user;

-- planned_date stays as a copy of the job's, for the indexes and running totals. job_since is the revision at which
-- the meter last took or lost a job.
alter table meters
  add job_revision int,
  add job_since int not null default 0,
  add withdrawn boolean not null default false;

-- A change of type rewrites the table once, which is far quicker than an update. The new revision makes phones fetch
-- their jobs again.
alter table meters
  alter job_revision type int using case when customer is not null then 1 end,
  alter revision type int using revision + 1,
  alter customer type uuid using case when customer is not null then job_of_serial(serial) end;
alter table meters rename customer to job_id;

create index on meters (status, serial text_pattern_ops) where withdrawn;
