import sql from 'sql-template-tag';
import { mayEditCustomer, Refusal, timeIn } from '#rules';
import { writeOnce } from '#platform/writes.js';
import { meterUpdated } from '../meters/events.js';
import { NOT_YOURS, refusalFor } from '../meters/judge.js';
import { METER_COLUMNS, toMeter } from '../meters/rows.js';
import { JOB_MOVED, lockedDetails, meterAfterEdit, writeRevisions } from './edits.js';
import { revisionAt, revisionsOf } from './revisions.js';

/** The `edits` that give jobs a planned date, and all the `meters` as they then are. `rows` holds theirs by serial. */
export function planDate(meters, rows, plannedDate, at) {
  const edits = meters.map(
    (meter) =>
      meter.plannedDate !== plannedDate && {
        meter,
        jobId: meter.jobId,
        revision: rows.get(meter.serial).job_revision + 1,
        details: { ...meter.customer, note: meter.note, plannedDate },
      },
  );
  return {
    edits: edits.filter(Boolean),
    meters: edits.map((edit, index) => (edit ? meterAfterEdit(edit, at) : meters[index])),
  };
}

/** Only a colleague's change of the date itself is a clash. */
function dateClash(row, revisions, expectedRevision, { timeZone }) {
  const its = revisions.filter(({ jobId, revision }) => jobId === row.job_id && revision <= row.job_revision);
  if ((revisionAt(its, row, expectedRevision)?.values.plannedDate ?? null) === row.planned_date) return null;
  const { byName, at } = its.findLast(({ changes }) => changes.plannedDate);
  return new Refusal('edits_clash', `${byName ?? 'A colleague'} changed the planned date at ${timeIn(at, timeZone)}.`);
}

/** Plans all of the `wanted` meters' jobs for one day, or none of them. Like any edit, it leaves `version` alone. */
export const setPlannedDate = (platform, account, { plannedDate, meters: wanted }) =>
  writeOnce(platform, account, async (tx) => {
    const { cipher } = platform;
    const found = await tx.query(sql`
      select ${METER_COLUMNS} from meters m where serial = any (${wanted.map(({ serial }) => serial)}) order by serial`);
    const rows = new Map(found.map((row) => [row.serial, row]));
    const meters = new Map(found.map((row) => [row.serial, toMeter(cipher, row)]));
    const mayClash = ({ serial, expectedRevision }) =>
      rows.get(serial)?.revision > expectedRevision && rows.get(serial).planned_date !== plannedDate;
    const changedJobs = wanted.filter(mayClash).map(({ serial }) => rows.get(serial).job_id);
    const revisions = changedJobs.length ? await revisionsOf(cipher, tx, changedJobs) : [];

    function objectionTo(seen) {
      const [row, meter] = [rows.get(seen.serial), meters.get(seen.serial)];
      if (!row) return new Refusal('not_allowed', NOT_YOURS);
      if (!mayEditCustomer(account, meter)) return lockedDetails(meter);
      if (seen.expectedRevision < row.job_since) return new Refusal('version_changed', JOB_MOVED);
      if (!row.job_id) return new Refusal('not_allowed', 'That meter has no job.');
      return mayClash(seen) && dateClash(row, revisions, seen.expectedRevision, account);
    }
    const faults = wanted.map((seen) => ({ ...seen, refusal: objectionTo(seen) })).filter(({ refusal }) => refusal);
    if (faults.length) throw refusalFor(faults, wanted.length);

    const at = platform.now();
    const planned = planDate([...meters.values()], rows, plannedDate, at);
    const { meters: changed, afterwards } = await writeRevisions(platform, tx, planned.edits, { at });
    return { result: { items: planned.meters, nextCursor: null }, events: changed.map(meterUpdated), afterwards };
  });
