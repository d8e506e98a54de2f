import { ACTION_STATUS, AMENDABLE, THRESHOLDS } from '@rules';
import { UNTRIED } from './attempts';
import { holdsWork, unfinishedForms, withDraftCleared } from './drafts';
import { awaitsAnswer, finish, isPartlyUnsent, isUnreadDrop } from './records';

// What the queue keeps on disk, as one record, and each change to it. Every function gives a new ledger.
//   actions:  PendingActions in order:
//             { id, kind, serial, jobId, customer, payload, photos, expectedVersion, attempts, lastError, failed, refused }
//   finished: work that has left the queue: see records.js
//   drafts:   half-filled install forms: see drafts.js
//   place:    a GPS fix that came just after its action, until it is reported: { serial, location }
export const EMPTY_LEDGER = { actions: [], finished: [], drafts: {} };

const CARRY_VALUES = ['install', 'amend'];

/** A record's payload with the values of the last correction in `chain`. */
export function asCorrected({ kind, payload }, chain) {
  const correction = CARRY_VALUES.includes(kind) && chain.findLast((action) => action.kind === 'amend');
  if (!correction) return payload;
  return { ...payload, ...Object.fromEntries(Object.keys(AMENDABLE).map((name) => [name, correction.payload[name]])) };
}

/** A record that the server refused is corrected in place, since nothing behind it would ever be sent. */
function withRefusedMended(ledger, refused, correction) {
  const actions = ledger.actions.filter((other) => other === refused || other.serial !== refused.serial);
  return withChangedAction({ ...ledger, actions }, refused.id, {
    ...UNTRIED,
    payload: asCorrected(refused, [correction]),
  });
}

/**
 * The first action on a meter carries the version the installer saw. A later one takes the version from its
 * predecessor's reply, which may have come since the installer saw it waiting in `job`.
 */
export function withAction(ledger, action, job) {
  const { serial, kind } = action;
  const first = ledger.actions.find((other) => other.serial === serial);
  if (kind === 'amend' && first?.refused && CARRY_VALUES.includes(first.kind))
    return withRefusedMended(ledger, first, action);
  const predecessor = ledger.actions.findLast((other) => other.serial === serial);
  // A double tap, or the same tap in a second tab, whether the first still waits or has just been sent.
  const sentSince = (done) => done.serial === serial && done.awaitsSync && done.version > job.version;
  const latest = predecessor ?? ledger.finished.findLast(sentSince);
  if (!CARRY_VALUES.includes(kind) && latest?.kind === kind) return ledger;
  const answered = ledger.finished.find(({ id }) => id === job.pending?.at(-1).id);
  const expectedVersion = predecessor ? null : (answered?.version ?? job.version);
  const { [serial]: submitted, ...otherDrafts } = ledger.drafts;
  const next = {
    ...ledger,
    actions: [...ledger.actions, { ...action, expectedVersion, ...UNTRIED }],
    drafts: kind === 'install' ? otherDrafts : ledger.drafts,
  };
  // A form belongs to one visit, and this one has ended without it.
  return ['undo_start', 'fail'].includes(kind) ? withDraftCleared(next, job) : next;
}

export const withChangedAction = (ledger, id, change) => ({
  ...ledger,
  actions: ledger.actions.map((action) => (action.id === id ? { ...action, ...change } : action)),
});

export function afterSending(ledger, action, { meter: { status, version }, upload }, outcome = 'sent') {
  const actions = ledger.actions.filter(({ id }) => id !== action.id);
  const next = {
    ...ledger,
    actions,
    finished: [...ledger.finished, finish(action, outcome, { status, version, upload, awaitsSync: true })],
  };
  return withChangedAction(next, actions.find(({ serial }) => serial === action.serial)?.id, {
    expectedVersion: version,
  });
}

/** Ends an action and those behind it on the same meter, leaving one record with all their photos. */
export function withoutChain(ledger, action, outcome, overtakenBy) {
  const position = ledger.actions.findIndex(({ id }) => id === action.id);
  if (position < 0) return ledger;
  const chain = ledger.actions.slice(position).filter(({ serial }) => serial === action.serial);
  const main = chain.find(({ kind }) => kind === 'install') ?? chain.at(-1);
  const record = finish(
    { ...main, payload: asCorrected(main, chain), photos: chain.flatMap(({ photos }) => photos) },
    outcome,
    { dismissed: outcome !== 'dropped', overtakenBy, seenVersion: action.expectedVersion },
  );
  return {
    ...ledger,
    actions: ledger.actions.filter((other) => !chain.includes(other)),
    finished: [...ledger.finished, record],
  };
}

/** Jobs fetched after a reply show its outcome themselves, so the reply need no longer be laid over them. */
export function afterSync(ledger, askedAt) {
  const isCovered = ({ awaitsSync, at }) => awaitsSync && at < askedAt;
  if (!ledger.finished.some(isCovered)) return ledger;
  return {
    ...ledger,
    finished: ledger.finished.map((done) => (isCovered(done) ? { ...done, awaitsSync: false } : done)),
  };
}

/** Unsent work never expires, nor does a form until it is answered for. A message stays, though its photos go. */
export function withoutExpired(ledger) {
  const isRecent = ({ at }) => Date.now() - at < THRESHOLDS.keptPhotosMs;
  const staysWhole = (done) => isRecent(done) || isPartlyUnsent(done) || awaitsAnswer(done);
  return {
    ...ledger,
    finished: ledger.finished.flatMap((done) =>
      staysWhole(done) ? done : isUnreadDrop(done) ? { ...done, photos: [] } : [],
    ),
    drafts: Object.fromEntries(
      Object.entries(ledger.drafts).filter(([, draft]) => holdsWork(draft) || isRecent(draft)),
    ),
  };
}

/** How many things in the Outbox the server does not wholly have. */
export const countUnsent = (ledger) =>
  ledger.actions.length + ledger.finished.filter(isPartlyUnsent).length + unfinishedForms(ledger).length;

export const photosIn = ({ actions, finished, drafts }) =>
  [...actions, ...finished, ...Object.values(drafts)].flatMap(({ photos }) => photos);

/** The first action of each meter, unless it has failed: a failure holds back only its own meter. */
export const sendable = ({ actions }) =>
  actions.filter((action) => !action.failed && actions.find(({ serial }) => serial === action.serial) === action);

/** A job as its installer sees it: the server's state, with their own work laid over it. */
export function withOwnWork(job, ledger) {
  const sent = ledger.finished.findLast(({ serial, awaitsSync }) => awaitsSync && serial === job.serial);
  const pending = ledger.actions.filter(({ serial }) => serial === job.serial);
  const confirmed = sent?.version > job.version ? { ...job, status: sent.status, version: sent.version } : job;
  return pending.length ? { ...confirmed, status: ACTION_STATUS[pending.at(-1).kind], pending } : confirmed;
}

/** The values of a job's unreviewed record as its installer last gave them, sent or not. */
export function ownRecord(job, ledger) {
  const unsynced = [...ledger.finished.filter(({ awaitsSync }) => awaitsSync), ...ledger.actions];
  const latest = unsynced.findLast(({ serial, kind }) => serial === job.serial && CARRY_VALUES.includes(kind));
  return latest?.payload ?? job.installations.at(-1);
}
