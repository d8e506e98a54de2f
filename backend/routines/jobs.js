import { FITTED_STATUSES } from '#rules';
import { columnsOf, defineRoutine, inShape, literal } from './define.js';
import { RECIPIENTS } from './notices.js';

// `revision` is the new one. `meter_revision` is the meter's as it was judged, where the job has a meter.
const EDIT = {
  job_id: 'uuid',
  revision: 'int',
  serial: 'text collate "C"',
  meter_revision: 'int',
  details: 'bytea',
  planned_date: 'date',
  account_hash: 'bytea',
};
const EDITS = `jsonb_to_recordset(edits) as e (${columnsOf(EDIT)})`;

const asBytea = (bytes) => `\\x${bytes.toString('hex')}`;

/** The `edits` argument of `saveJobs`. */
export const asEdits = (edits) =>
  JSON.stringify(
    edits.map((edit) =>
      inShape(EDIT, { ...edit, details: asBytea(edit.details), account_hash: asBytea(edit.account_hash) }),
    ),
  );

/** The one place a job gets a revision. It raises serialization_failure when a job or its meter has moved on. */
export const saveJobs = defineRoutine({
  name: 'save_jobs',
  takes: { edits: 'jsonb', moment: 'timestamptz', notices: 'jsonb' },
  returns: RECIPIENTS,
  roles: ['map_user'],
  body: `
    declare
      serials text[] := array(select e.serial from ${EDITS} where e.serial is not null);
      holders uuid[];
      saved int;
      request bigint := nextval('status_events_id_seq');
    begin
      perform from meters m where m.serial = any (serials) and m.map_org_id = actor_org() order by m.serial for no key update;
      with changed as (
        update meters m set job_id = e.job_id, job_revision = e.revision, planned_date = e.planned_date,
          delivered_at = null, updated_at = moment, revision = m.revision + 1
        from ${EDITS}
        where m.serial = any (serials) and m.serial = e.serial and m.revision = e.meter_revision and m.map_org_id = actor_org()
          and not m.withdrawn and m.status <> all (${literal(FITTED_STATUSES)})
          and case when m.job_id is null then e.revision = 1 else m.job_id = e.job_id end
        returning m.installer_id
      )
      select count(*), array_agg(installer_id) into saved, holders from changed;
      if saved <> cardinality(serials) then raise serialization_failure; end if;

      insert into jobs as j (id, map_org_id, serial, revision, account_hash, created_at)
      select e.job_id, actor_org(), e.serial, e.revision, e.account_hash, moment from ${EDITS} order by 1
      on conflict on constraint jobs_pkey do update set revision = excluded.revision, account_hash = excluded.account_hash
      where j.map_org_id = actor_org() and j.revision = excluded.revision - 1 and j.serial is not distinct from excluded.serial;
      get diagnostics saved = row_count;
      if saved <> jsonb_array_length(edits) then raise serialization_failure; end if;

      insert into job_revisions (job_id, revision, map_org_id, details, planned_date, serial, meter_revision, by_uid, at,
        installer_id, meter_status, meter_version, activity_id)
      select e.job_id, e.revision, actor_org(), e.details, e.planned_date, e.serial, m.revision, actor_uid(), moment,
        m.installer_id, m.status, m.version, request
      from ${EDITS} left join lateral (select * from meters where serial = e.serial offset 0) m on true;
      return query select * from record_notices(notices, moment, false, serials, array[actor_org()], holders);
    end`,
});

/** The first few other jobs on an account. Of another company's it tells only that there is one. */
export const jobsOnAccount = defineRoutine({
  name: 'jobs_on_account',
  takes: { account: 'bytea', own_job: 'uuid' },
  returns: 'table (is_ours boolean, serial text)',
  roles: ['map_user'],
  settings: 'stable',
  body: `
    begin
      return query select j.map_org_id = actor_org(), case when j.map_org_id = actor_org() then j.serial::text collate "default" end
      from jobs j where j.account_hash = account and j.id is distinct from own_job and j.cancelled_at is null limit 10;
    end`,
});
