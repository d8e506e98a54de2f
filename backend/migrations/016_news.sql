-- A notification points to what happened, and is put into words when it is read, under its reader's policies.
-- meter_serials is set when it is about several meters. The version and revision are those of the first.
alter table notifications add news text, add meter_serials text[], add meter_version int, add meter_revision int;

-- Until now only their number was kept. A request's events and notifications share its moment.
update notifications n set meter_serials = told.serials
from (
  select n.to_uid, n.id, array_agg(distinct e.serial order by e.serial) as serials
  from notifications n join users u on u.uid = n.to_uid join status_events e on e.at = n.at
  where n.meter_count > 1 and e.to_status in ('allocated', 'assigned') and case n.type
    when 'allocated' then e.to_status = 'allocated' and e.map_org_id = u.org_id
    else e.to_status = 'assigned' and n.to_uid in (e.installer_id, e.previous_installer_id) end
  group by 1, 2
) told
where n.to_uid = told.to_uid and n.id = told.id;
