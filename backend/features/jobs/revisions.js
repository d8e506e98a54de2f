import sql from 'sql-template-tag';
import { changesBetween, NO_DETAILS } from '#rules';
import { nameIn, personOf } from '../users/profiles.js';
import { openDetails } from './rows.js';

/** The revisions of some jobs, oldest first. Each has its `values`, and the `changes` that it made. */
export async function revisionsOf(cipher, reader, jobIds) {
  const rows = await reader.query(sql`
    select r.*, ${personOf('r.by_uid')} as author from job_revisions r where job_id = any (${jobIds}) order by job_id, revision`);
  let previous;
  return rows.map((row) => {
    const values = openDetails(cipher, row);
    const changes = changesBetween(row.revision > 1 ? previous : NO_DETAILS, values);
    previous = values;
    const { job_id: jobId, revision, serial, meter_revision: meterRevision, by_uid: byUid, at } = row;
    return { jobId, revision, serial, meterRevision, byUid, byName: nameIn(cipher, row.author), at, values, changes };
  });
}

/** The last of a job's `revisions` that its meter showed at `revision`. Those made elsewhere show once the job came. */
export const revisionAt = (revisions, { serial, job_since: jobSince }, revision) =>
  revisions.findLast((one) => (one.serial === serial ? one.meterRevision : jobSince) <= revision);
