import sql from 'sql-template-tag';
import { revisionAt, revisionsOf } from '../jobs/revisions.js';
import { shownDetails } from '../jobs/rows.js';

/** For a client that does not say what it saw: what there was at the time, as far as it had reached the phone. */
async function likeliest(reader, revisions, row, capturedAt) {
  const atCapture = revisions.findLast(({ at }) => at <= capturedAt) ?? revisions[0];
  if (row.delivered_at || row.status === 'assigned') return atCapture;
  const [last] = await reader.query(
    sql`select job_revision from status_events where serial = ${row.serial} and version = ${row.version}`,
  );
  return revisions[Math.min(atCapture.revision, last?.job_revision ?? Infinity) - 1];
}

/** The `{ revision, customer }` of a meter's job that its installer was working from. */
export async function jobAsSeen({ db, cipher }, account, { row, meter, seenRevision, capturedAt }) {
  if (row.job_revision === 1 || seenRevision >= row.revision)
    return { revision: row.job_revision, customer: meter.customer };
  const reader = db.as(account);
  const revisions = await revisionsOf(cipher, reader, [row.job_id]);
  // A job that has just been taken away shows none, and the write then finds that out.
  if (!revisions.length) return { revision: row.job_revision, customer: meter.customer };
  const seen =
    seenRevision == null
      ? await likeliest(reader, revisions, row, capturedAt)
      : (revisionAt(revisions, row, seenRevision) ?? revisions[0]);
  return { revision: seen.revision, customer: shownDetails(seen.values).customer };
}
