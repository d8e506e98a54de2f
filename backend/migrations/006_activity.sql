-- Finds the other events of the request that assigned a meter.
create index on status_events (installer_id, at, id) where to_status = 'assigned';
