import { ACTION_STATUS, OPEN_STATUSES, STEPS } from '@rules';
import { UNTRIED } from './attempts';
import { eventsSince, isForJob, isOtherJob, withDraftCleared } from './drafts';
import { afterSending, withAction, withChangedAction, withoutChain } from './ledger';

const ENDS_A_VISIT = ['install', 'fail'];

/** A job that was given back is assigned, and must be started before its visit can end. */
const startFor = ({ serial, jobId, customer, payload: { seenRevision } }, id) => ({
  id,
  kind: 'start',
  serial,
  jobId,
  customer,
  payload: { seenRevision, capturedAt: new Date().toISOString() },
  photos: [],
});

/**
 * An action met a 409. With it comes the `meter` if its installer still holds the same job, and the chain then goes
 * on from there. A correction never does: it would overwrite one that its author has not seen.
 */
export function afterConflict(ledger, action, { meter, overtakenBy }, newId) {
  const { id, kind } = action;
  if (!ledger.actions.some((other) => other.id === id)) return ledger;
  const dropped = (by = overtakenBy) => withoutChain(ledger, action, 'dropped', by ?? 'other');
  if (!meter || isOtherJob(action, meter) || kind === 'amend') return dropped();

  if (STEPS[kind].from.includes(meter.status)) return withChangedAction(ledger, id, { expectedVersion: meter.version });
  if (!ENDS_A_VISIT.includes(kind)) return afterSending(ledger, action, { meter }, 'needless');
  if (meter.status !== 'assigned') return dropped(meter.status === ACTION_STATUS.fail ? 'fail' : 'install');
  const start = { ...startFor(action, newId()), ...UNTRIED, expectedVersion: meter.version };
  const behindStart = (other) => (other.id === id ? [start, { ...other, expectedVersion: null }] : other);
  return { ...ledger, actions: ledger.actions.flatMap(behindStart) };
}

/** A visit is recorded once. Only an install still matters after a failure report, since its meter is on the wall. */
const isSuperseded = ({ kind, seenVersion, payload }, job) =>
  eventsSince(job, { version: seenVersion, at: Date.parse(payload.capturedAt) }).some(({ to }) =>
    [ACTION_STATUS[kind], ACTION_STATUS.install].includes(to),
  );

/** Whether a dropped record's job has come back. `job` is its meter as the installer sees it now, if they hold it. */
export const canResend = ({ outcome, kind, jobId, seenVersion, payload, photos }, job) =>
  outcome === 'dropped' &&
  (kind === 'fail' || (kind === 'install' && photos.length > 0)) &&
  OPEN_STATUSES.includes(job?.status) &&
  !isSuperseded({ kind, seenVersion, payload }, job) &&
  isForJob(job, { jobId, at: Date.parse(payload.capturedAt) });

/** Puts a dropped record back in the queue, as it was captured. */
export function withResent(ledger, id, job, newId) {
  const record = ledger.finished.find((done) => done.id === id);
  if (!record || !canResend(record, job)) return ledger;
  const { kind, serial, customer, payload, photos } = record;
  const action = { id, kind, serial, jobId: job.jobId, customer, payload, photos };
  const chain = job.status === 'assigned' ? [startFor(action, newId()), action] : [action];
  const without = { ...ledger, finished: ledger.finished.filter((done) => done !== record) };
  return chain.reduce((next, one) => withAction(next, one, job), withDraftCleared(without, job));
}
