import { OPEN_STATUSES, ROLES } from '#rules';
import { defineRoutine, literal } from './define.js';

const CONCERNED = 'table (serial text, map_org_id uuid, holder uuid, author uuid)';

// The note shows on the meter and on whichever meter its job has now. A new revision takes it to their holders' phones.
const TOUCH_METERS = `
  return query
  with touched as (
    update meters m set revision = m.revision + 1
    where m.serial = any (array[note.serial, (select j.serial from jobs j where j.id = note.job_id)]) and m.map_org_id = note.map_org_id
    returning m.serial, m.installer_id
  )
  select coalesce(t.serial, note.serial)::text collate "default", note.map_org_id, t.installer_id, note.installer_id
  from (select) one left join touched t on note.id is not null where note.id is not null;`;

/** Notes that the caller's install arrived after its job was taken from them. Gives the meters concerned, if that is new. */
export const noteRefusedRecord = defineRoutine({
  name: 'note_refused_record',
  takes: { wanted: 'text', seen_version: 'int', captured: 'timestamptz', arrived: 'timestamptz' },
  returns: CONCERNED,
  roles: ['installer'],
  body: `
    declare
      note refused_records;
    begin
      insert into refused_records as r (serial, version, installer_id, map_org_id, job_id, captured_at, arrived_at)
      select e.serial, e.version, e.previous_installer_id, e.map_org_id, held.job_id, captured, arrived
      from status_events e join status_events held on held.serial = e.serial and held.version = e.version - 1
      where e.serial = wanted and e.version > seen_version and e.previous_installer_id = actor_uid()
        and (e.by_uid <> actor_uid() or e.to_status = 'failed') and e.from_status = any (${literal(OPEN_STATUSES)})
      order by e.version limit 1
      on conflict do nothing returning r.* into note;
      ${TOUCH_METERS}
    end`,
});

/** Clears such a note. Its installer may, once their install has landed. Gives the meters concerned, if it was cleared. */
export const checkRefusedRecord = defineRoutine({
  name: 'check_refused_record',
  takes: { wanted: 'uuid', moment: 'timestamptz' },
  returns: CONCERNED,
  roles: ROLES,
  body: `
    declare
      note refused_records;
    begin
      update refused_records r set checked_at = moment
      where r.id = wanted and (current_setting('role') = 'meter_staff' or r.map_org_id = actor_org())
        and (current_setting('role') <> 'meter_installer' or r.installer_id = actor_uid() and exists (
          select from meters m
          where m.serial = r.serial and m.job_id = r.job_id and m.installer_id = r.installer_id and m.status = 'installed'
        ))
      returning r.* into note;
      ${TOUCH_METERS}
    end`,
});
