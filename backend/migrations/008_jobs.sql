-- A job is one customer's request for a meter at one premises. It belongs to a company, whichever meter it has.
create table jobs (
  id uuid not null,
  map_org_id uuid not null,
  -- Null while the job waits for a meter.
  serial text collate "C",
  past_serials text[] collate "C" not null default '{}',
  revision int not null,
  -- Null until the server, which has the key, has worked it out.
  account_hash bytea,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  cancelled_by uuid
) with (fillfactor = 90);

create table job_revisions (
  job_id uuid not null,
  revision int not null,
  map_org_id uuid not null,
  details bytea not null,
  planned_date date,
  -- The meter that the job had, and the revision which this edit gave that meter.
  serial text collate "C",
  meter_revision int,
  -- Null where the author is not on record.
  by_uid uuid,
  at timestamptz not null
);

-- Until now a meter has had one customer, so the job's id can follow from the serial wherever that stands.
-- A serial has only letters and digits, so a cast gives its bytes. convert_to would keep this from being inlined.
create function job_of_serial(serial text) returns uuid language sql immutable
  return encode(substr(sha256(serial::bytea), 1, 16), 'hex')::uuid;

insert into jobs (id, map_org_id, serial, revision, created_at)
select job_of_serial(serial), map_org_id, serial, 1, updated_at from meters where customer is not null order by 1;

insert into job_revisions (job_id, revision, map_org_id, details, planned_date, serial, meter_revision, at)
select job_of_serial(serial), 1, map_org_id, customer, planned_date, serial, 0, updated_at
from meters where customer is not null;

alter table jobs add primary key (id);
create index on jobs (account_hash, id);
create index on jobs (map_org_id, created_at, id) where serial is null;
alter table job_revisions add primary key (job_id, revision);
create index on job_revisions (serial);
