import sql from 'sql-template-tag';
import { INSTALLATION_COLUMNS, toInstallation } from '../installations/rows.js';
import { revisionsOf } from '../jobs/revisions.js';
import { EVENT_COLUMNS, NAMED_METER_COLUMNS, toNamedMeter, toStatusEvent } from './rows.js';

function groupBy(rows, key) {
  const groups = new Map();
  for (const row of rows) groups.set(row[key], [...(groups.get(row[key]) ?? []), row]);
  return (value) => groups.get(value) ?? [];
}

export const eventsOn = (reader, serials) =>
  reader.query(sql`select ${EVENT_COLUMNS} from status_events e where serial = any (${serials}) order by version`);

export const installationsOn = (reader, serials) =>
  reader.query(
    sql`select ${INSTALLATION_COLUMNS} from installations i where serial = any (${serials}) order by version`,
  );

export const refusedRecordsOn = (reader, serials, jobIds) =>
  reader.query(sql`
    select id, serial, job_id, captured_at as "capturedAt", arrived_at as "arrivedAt" from refused_records
    where (serial = any (${serials}) or job_id = any (${jobIds})) and checked_at is null order by arrived_at`);

/** The revisions whose author is on record, in the order they were made. */
export const asEdits = (revisions) => revisions.filter(({ byUid }) => byUid).sort((a, b) => a.at.localeCompare(b.at));

/** The visible meters among `serials`, each with as much of its story as the reader may see. */
export async function meterDetails({ db, cipher }, account, serials) {
  const reader = db.as(account);
  const meters = await reader.query(sql`
    select ${NAMED_METER_COLUMNS}, batch_origin(m.serial) as origin,
      coalesce((select past_serials from jobs j where j.id = m.job_id), '{}') as past_serials,
      array(select distinct job_id from job_revisions r where r.serial = m.serial)::text[] as edited_jobs
    from meters m where serial = any (${serials}) order by serial`);
  if (!meters.length) return [];
  const [events, installations, refused] = await Promise.all([
    eventsOn(reader, [...new Set(meters.flatMap((meter) => [meter.serial, ...meter.past_serials]))]),
    installationsOn(reader, serials),
    refusedRecordsOn(
      reader,
      serials,
      meters.map((meter) => meter.job_id),
    ),
  ]);
  const [eventsOf, eventsOfJob, installationsOf] = [
    groupBy(events, 'serial'),
    groupBy(events, 'job_id'),
    groupBy(installations, 'serial'),
  ];
  const jobsOf = (meter) =>
    [...new Set([...eventsOf(meter.serial).map((event) => event.job_id), ...meter.edited_jobs, meter.job_id])].filter(
      Boolean,
    );
  const revisionsOfJob = groupBy(await revisionsOf(cipher, reader, meters.flatMap(jobsOf)), 'jobId');

  return meters.map((meter) => {
    const { serial, job_id: jobId } = meter;
    const { manufacturer, reference } = cipher.open('batch', meter.origin) ?? {};
    // An installer may hold one of its earlier jobs too. That would stay on the phone here after they had lost it.
    const isTold = (id) => account.role !== 'installer' || !id || id === jobId;
    // What was committed after the meter was read is left for the next read.
    const asRead = (rows) => rows.filter((row) => row.version <= meter.version && isTold(row.job_id));
    const isPart = (edit) => (edit.jobId === jobId ? edit.revision <= meter.job_revision : edit.serial === serial);
    const jobs = jobsOf(meter)
      .filter(isTold)
      .map(revisionsOfJob)
      .filter(({ length }) => length);
    return {
      manufacturer,
      ...toNamedMeter(cipher, meter),
      batchReference: reference,
      history: asRead(eventsOf(serial)).map((row) => toStatusEvent(cipher, row)),
      installations: asRead(installationsOf(serial)).map((row) => toInstallation(cipher, row)),
      edits: asEdits(jobs.flat().filter(isPart)),
      jobs: jobs.map((revisions) => ({
        id: revisions[0].jobId,
        ...(revisions.findLast(isPart) ?? revisions.at(-1)).values,
      })),
      jobHistory: (jobId ? eventsOfJob(jobId) : [])
        .filter((row) => row.serial !== serial)
        .sort((a, b) => a.id - b.id)
        .map((row) => toStatusEvent(cipher, row)),
      refusedRecords: refused.filter((note) => note.serial === serial || note.job_id === jobId),
    };
  });
}
