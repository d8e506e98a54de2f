import sql from 'sql-template-tag';
import {
  captureTime,
  changeInWords,
  listInWords,
  objectionTo,
  objectionToReplacement,
  OPEN_STATUSES,
  Refusal,
  REWORK_STATUSES,
  stepTo,
  timeIn,
} from '#rules';
import { checkRefusedRecord, heldSince, lastStepWhileHeld, noteRefusedRecord } from '#routines';
import { noteEvents } from './events.js';
import { EVENT_COLUMNS, toStatusEvent } from './rows.js';

export const NOT_YOURS = 'That is not one of your meters.';

/** One refusal for a whole request: the first fault, with every serial that shares it. */
export function refusalFor(faults, requested) {
  const { code, message, details } = faults[0].refusal;
  const serials = [...new Set(faults.filter(({ refusal }) => refusal.code === code).map(({ serial }) => serial))];
  const atFault = requested > 1 ? ` Nothing was changed. At fault: ${listInWords(serials, 5)}.` : '';
  return new Refusal(code, message + atFault, { ...details, serials });
}

export const lastHeld = async (reader, serial) =>
  (await reader.query(sql`select ${heldSince.call({ wanted: serial })} as since`))[0].since;

/** The step that took a meter from an installer, or changed it under them. Being assigned it again is neither. */
export async function overtakingStep(reader, serial) {
  const [last] = await reader.query(sql`select * from ${lastStepWhileHeld.call({ wanted: serial })}`);
  const step = last && (last.correction ?? stepTo(last.to));
  return !step || (step === 'assign' && last.isKept) ? null : step;
}

/** Tells supervisors that a meter may be on a wall, if it was taken from this installer after `seenVersion`. */
export async function noteFitted({ db, live }, account, { serial, seenVersion, capturedAt, since }, at) {
  const captured = captureTime(capturedAt, since, at).at;
  const note = noteRefusedRecord.call({ wanted: serial, seen_version: seenVersion, captured, arrived: at });
  live.publish(noteEvents(await db.as(account).query(sql`select * from ${note}`)));
}

/** An install that has landed after all answers the notes that its refusal left. */
export async function clearNotes({ db, live }, account, ids, at) {
  for (const id of ids) {
    const cleared = checkRefusedRecord.call({ wanted: id, moment: at });
    live.publish(noteEvents(await db.as(account).query(sql`select * from ${cleared}`)));
  }
}

/** An exchange can keep a meter's holder and change its job. A restored server may be behind the version seen. */
async function hasSameJob(reader, { serial, version, jobId }, seenVersion) {
  const [seen] = await reader.query(
    sql`select job_id from status_events where serial = ${serial} and version = ${Math.min(seenVersion, version)}`,
  );
  return seen?.job_id === jobId;
}

/**
 * An installer who still holds the same job gets the meter, to carry on from. One who has lost it learns only by
 * which step. Supervisors learn of an install that cannot follow.
 */
async function refuseInstaller(platform, account, { serial, expectedVersion, meter }, { installCapturedAt }, at) {
  const reader = platform.db.as(account);
  const since = await lastHeld(reader, serial);
  if (!since) return new Refusal('not_allowed', NOT_YOURS);
  const isKept = meter && (await hasSameJob(reader, meter, expectedVersion));
  if (installCapturedAt && !(isKept && OPEN_STATUSES.includes(meter.status)))
    await noteFitted(
      platform,
      account,
      { serial, seenVersion: expectedVersion, capturedAt: installCapturedAt, since },
      at,
    );
  const overtakenBy = await overtakingStep(reader, serial);
  return new Refusal('version_changed', undefined, { overtakenBy, ...(isKept && { meter }) });
}

/** Tells a supervisor or reviewer who got there first, and with what. */
async function refuseOvertaken({ db, cipher }, account, serial, requested) {
  const [row] = await db
    .as(account)
    .query(sql`select ${EVENT_COLUMNS} from status_events e where serial = ${serial} order by version desc limit 1`);
  const news = row && changeInWords(toStatusEvent(cipher, row), serial, timeIn(row.at, account.timeZone));
  return new Refusal('version_changed', news && (requested > 1 ? news : `${news} Your change was not made.`));
}

function targetFault({ step, replacementJobId }, [meter, replacement], { assignable, allocatable }) {
  if (step === 'assign' && !assignable)
    return Refusal.ofField('installerId', 'Choose an active installer of your company.');
  if (step === 'allocate' && !allocatable) return Refusal.ofField('mapOrgId', 'Choose an active provider company.');
  if (step !== 'change_meter') return null;
  // A spare keeps its version when it is given a customer.
  if (replacementJobId !== undefined && replacementJobId !== replacement.jobId)
    return new Refusal('version_changed', `${replacement.serial} has been given a job meanwhile. Nothing was changed.`);
  if (REWORK_STATUSES.includes(meter.status) && !assignable)
    return new Refusal('not_allowed', 'Its installer can no longer take this job. Assign it to another first.');
  return objectionToReplacement(meter, replacement);
}

/** Throws unless the whole command may go ahead. Visibility comes first, then versions, then the rules. */
export async function judge(platform, account, command, { meters, rows, at }) {
  const missing = () =>
    account.role === 'staff'
      ? new Refusal('not_found', 'That serial is not registered.')
      : new Refusal('not_allowed', NOT_YOURS);
  const isStale = (meter, expected) => expected !== undefined && meter.version !== expected;
  const checks = [
    (meter) => !meter && missing(),
    (meter, { expectedVersion }) => isStale(meter, expectedVersion) && new Refusal('version_changed'),
    (meter) => objectionTo(account, meter, command),
  ];

  for (const check of checks) {
    const faults = command.meters
      .map((wanted) => ({ ...wanted, refusal: check(meters.get(wanted.serial), wanted) }))
      .filter(({ refusal }) => refusal);
    if (!faults.length) continue;
    if (account.role === 'installer' && check !== checks.at(-1))
      throw await refuseInstaller(
        platform,
        account,
        { ...faults[0], meter: meters.get(faults[0].serial) },
        command,
        at,
      );
    if (faults[0].refusal.code === 'version_changed')
      faults[0].refusal = await refuseOvertaken(platform, account, faults[0].serial, command.meters.length);
    throw refusalFor(faults, command.meters.length);
  }
  const named = command.meters.slice(0, 2).map(({ serial }) => meters.get(serial));
  const fault = targetFault(command, named, rows.get(named[0].serial));
  if (fault) throw fault;
}
