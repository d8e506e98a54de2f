import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import {
  changesBetween,
  DETAIL_PARTS,
  mayEditCustomer,
  mergeDetails,
  NO_DETAILS,
  noticesForEdits,
  Refusal,
  timeIn,
} from '#rules';
import { asEdits, asNotices, saveJobs } from '#routines';
import { writeOnce } from '#platform/writes.js';
import { jobsUpdated, meterUpdated } from '../meters/events.js';
import { NOT_YOURS } from '../meters/judge.js';
import { METER_COLUMNS, toMeter } from '../meters/rows.js';
import { deliverNotices } from '../notifications/deliver.js';
import { revisionAt, revisionsOf } from './revisions.js';
import { accountHash, JOBS, sealDetails, shownDetails, toJob } from './rows.js';

/** A request's details. It replaces the planned date and note, and keeps a phone, area or mark that it leaves out. */
function detailsFrom({ expectedRevision, lat = null, lng = null, plannedDate = null, note, ...given }, base) {
  const { phone = base.phone, area = base.area } = given;
  const { approximate = base.approximate && lat === base.lat && lng === base.lng } = given;
  return {
    ...given,
    lat,
    lng,
    plannedDate,
    approximate: approximate && lat !== null,
    note: note || null,
    phone: phone || null,
    area: area || null,
  };
}

function clashRefusal(parts, revisions, mine, { timeZone }) {
  const clashes = parts.map((part) => {
    const { label, fields } = DETAIL_PARTS[part];
    const { byUid, byName, at } = revisions.findLast(({ changes }) => fields.some((field) => field in changes));
    const pick = (values) => Object.fromEntries(fields.map((field) => [field, values[field]]));
    return { part, label, theirs: pick(revisions.at(-1).values), yours: pick(mine), byUid, byName, at };
  });
  const [{ byName, at }] = clashes;
  const labels = clashes.map(({ label }) => label.toLowerCase()).join(', ');
  return new Refusal(
    'edits_clash',
    `${byName ?? 'A colleague'} changed the ${labels} at ${timeIn(at, timeZone)}. Nothing was saved.`,
    { clashes },
  );
}

/** The details after an edit that was made from `base`, and whether they are new. */
function merge(account, input, base, revisions) {
  const current = revisions.at(-1)?.values ?? NO_DETAILS;
  const mine = detailsFrom(input, base);
  const { merged, clashes } = mergeDetails(base, mine, current);
  if (clashes.length) throw clashRefusal(clashes, revisions, mine, account);
  return { details: merged, isNew: Object.keys(changesBetween(current, merged)).length > 0 };
}

export const meterAfterEdit = ({ meter, jobId, details }, at) => ({
  ...meter,
  ...shownDetails(details),
  jobId,
  deliveredAt: null,
  updatedAt: at,
  revision: meter.revision + 1,
});

/**
 * Writes a revision for each of `edits`: `{ jobId, revision, details }`, with `meter` as it was read where the job has
 * one. Gives those `meters` as they now are, and `afterwards`, which tells their holders unless it `isQuiet`.
 */
export async function writeRevisions(platform, tx, edits, { at = platform.now(), isQuiet } = {}) {
  const { cipher } = platform;
  const meters = edits.filter(({ meter }) => meter).map((edit) => meterAfterEdit(edit, at));
  const rows = edits.map(({ jobId, revision, details, meter }) => ({
    job_id: jobId,
    revision,
    serial: meter?.serial,
    meter_revision: meter?.revision,
    details: sealDetails(cipher, details),
    planned_date: details.plannedDate,
    account_hash: accountHash(cipher, details.accountNo),
  }));
  const notices = noticesForEdits(isQuiet ? [] : meters);
  const recipients = await tx.query(
    sql`select * from ${saveJobs.call({ edits: asEdits(rows), moment: at, notices: asNotices(notices) })}`,
  );
  return { meters, afterwards: () => deliverNotices(platform, notices, recipients, at) };
}

export const JOB_MOVED = 'This meter’s job has been moved or released since you loaded it.';

export const lockedDetails = ({ withdrawn, status }) =>
  new Refusal(
    'not_allowed',
    `The customer’s details are locked while the meter is ${withdrawn ? 'withdrawn' : status}.`,
  );

/** What an editor who saw the meter at `expectedRevision` started from. */
function baseOf(row, revisions, expectedRevision = row.revision) {
  if (expectedRevision >= row.job_since) return revisionAt(revisions, row, expectedRevision)?.values ?? NO_DETAILS;
  throw new Refusal('version_changed', `${JOB_MOVED} Nothing was saved.`);
}

/** Leaves `version` alone: a corrected typo must not discard an install that waits on a phone. */
export const saveCustomer = (platform, account, serial, input) =>
  writeOnce(platform, account, async (tx) => {
    const { cipher } = platform;
    const [row] = await tx.query(sql`select ${METER_COLUMNS} from meters m where serial = ${serial}`);
    if (!row) throw new Refusal('not_allowed', NOT_YOURS);
    const meter = toMeter(cipher, row);
    if (!mayEditCustomer(account, meter)) throw lockedDetails(meter);
    const revisions = row.job_id ? (await revisionsOf(cipher, tx, [row.job_id])).slice(0, row.job_revision) : [];
    const { details, isNew } = merge(account, input, baseOf(row, revisions, input.expectedRevision), revisions);
    if (row.installer_id && details.lat === null)
      throw Refusal.ofField('lat', 'An assigned meter needs a pin. Place one on the map.');
    if (!isNew) return { result: meter, events: [meterUpdated(meter)] };
    const edit = { jobId: row.job_id ?? randomUUID(), revision: revisions.length + 1, details, meter };
    const { meters, afterwards } = await writeRevisions(platform, tx, [edit]);
    return { result: meters[0], events: meters.map(meterUpdated), afterwards };
  });

async function jobWithoutMeter(cipher, tx, id) {
  // Locked apart: a read that waited for the lock would not see the revision that was written meanwhile.
  await tx.query(sql`select from jobs where id = ${id} for no key update`);
  const [row] = await tx.query(sql`${JOBS} where j.id = ${id}`);
  if (!row) throw new Refusal('not_found', 'That job was not found.');
  if (row.serial) throw new Refusal('version_changed', `This job now has meter ${row.serial}. Change it there.`);
  return toJob(cipher, row);
}

/** Edits a job that has no meter. Its `expectedRevision` is the job's own. */
export const saveWaitingJob = (platform, account, id, input) =>
  writeOnce(platform, account, async (tx) => {
    const job = await jobWithoutMeter(platform.cipher, tx, id);
    const revisions = await revisionsOf(platform.cipher, tx, [id]);
    const base = revisions[input.expectedRevision - 1] ?? revisions.at(-1);
    const { details, isNew } = merge(account, input, base.values, revisions);
    if (!isNew) return { result: job };
    const revision = job.revision + 1;
    await writeRevisions(platform, tx, [{ jobId: id, revision, details }]);
    return { result: { ...job, ...shownDetails(details), revision }, events: [jobsUpdated(job.mapOrgId)] };
  });

export const setCancelled = (platform, account, id, cancelled) =>
  writeOnce(platform, account, async (tx) => {
    const job = await jobWithoutMeter(platform.cipher, tx, id);
    if (cancelled === Boolean(job.cancelledAt)) return { result: job };
    const [cancelledAt, by] = cancelled ? [platform.now(), account.uid] : [null, null];
    await tx.query(sql`update jobs set cancelled_at = ${cancelledAt}, cancelled_by = ${by} where id = ${id}`);
    return { result: { ...job, cancelledAt }, events: [jobsUpdated(job.mapOrgId)] };
  });
