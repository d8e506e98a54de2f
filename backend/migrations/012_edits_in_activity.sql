-- Who held the meter when its job was edited, and where it stood. activity_id is shared by the edits of one request,
-- and comes from the events' sequence, so that an installer's activity pages through both.
alter table job_revisions add installer_id uuid, add meter_status text, add meter_version int, add activity_id bigint;
create index on job_revisions (installer_id, activity_id, serial) where installer_id is not null;
