-- Only a meter that no company has yet makes an event without one.
alter table status_events add job_id uuid, add job_revision int, add correction text, alter map_org_id drop not null;
alter table status_events
  alter job_id type uuid using case when to_status <> 'allocated' then job_of_serial(serial) end,
  alter job_revision type int using case when to_status <> 'allocated' then 1 end;

-- The corrections that left a meter with nobody, for its former holder's activity.
create index on status_events (previous_installer_id, at, id) where installer_id is null and previous_installer_id is not null;
