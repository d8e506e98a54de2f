-- An installer's visits on one day, and their next jobs, however long their history or their list.
create index on status_events (installer_id, work_day, captured_at)
  where to_status in ('installed', 'failed') and correction is null;
create index on meters (installer_id, planned_date, serial) where status = 'assigned';

-- Not the company's rows: in a small one, those would give a colleague's figures away.
create policy own on work_tallies to meter_installer
  using (map_org_id = (select actor_org()) and installer_id = (select actor_uid()));

-- The few flagged records among a busy installer's.
create index on installations (installer_id, work_day) where flags <> '{}';
