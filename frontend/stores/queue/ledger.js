import { ACTION_STATUS, NO_DETAILS, THRESHOLDS } from '@rules';

// What the queue keeps on disk, as one record, and each change to it. Every function gives a new ledger.
//   actions:  PendingActions in order: { id, kind, serial, payload, photos, expectedVersion, attempts, lastError, failed }
//   finished: actions that were sent, dropped or discarded, kept with their photos for 7 days. A dropped one has
//             `overtakenBy`, the step that got there first.
//   drafts:   half-filled install forms, by serial: { fields, photos, seen }. `seen` is the job that it was filled in for.
//   place:    a GPS fix that came just after its action, until it is reported: { serial, location }
export const EMPTY_LEDGER = { actions: [], finished: [], drafts: {} };

const CARRY_VALUES = ['install', 'amend'];

const finish = ({ id, kind, serial, payload, photos }, outcome, more) => ({
  id,
  kind,
  serial,
  payload,
  photos,
  outcome,
  at: Date.now(),
  ...more,
});

/** Removes a form that will not be submitted. Its photos are kept like those of discarded work. */
function withDraftDiscarded(ledger, serial) {
  const { [serial]: draft, ...drafts } = ledger.drafts;
  const photos = draft?.photos ?? [];
  const kept = photos.length ? [finish({ id: photos[0], kind: 'install', serial, photos }, 'discarded')] : [];
  return { ...ledger, drafts, finished: [...ledger.finished, ...kept] };
}

/**
 * The first action on a meter carries the version the installer saw. A later one takes the version from its
 * predecessor's reply, which may have come since the installer saw it waiting (`seenPendingId`).
 */
export function withAction(ledger, { seenVersion, seenPendingId, ...action }) {
  const { serial, kind } = action;
  const predecessor = ledger.actions.findLast((other) => other.serial === serial);
  // A double tap, or the same tap in a second tab, whether the first still waits or has just been sent.
  const sentSince = (done) => done.serial === serial && done.awaitsSync && done.version > seenVersion;
  const latest = predecessor ?? ledger.finished.findLast(sentSince);
  if (!CARRY_VALUES.includes(kind) && latest?.kind === kind) return ledger;
  const answered = ledger.finished.find(({ id }) => id === seenPendingId);
  const expectedVersion = predecessor ? null : (answered?.version ?? seenVersion);
  const { [serial]: submitted, ...otherDrafts } = ledger.drafts;
  const next = {
    ...ledger,
    actions: [...ledger.actions, { ...action, expectedVersion, attempts: 0, lastError: null, failed: false }],
    drafts: kind === 'install' ? otherDrafts : ledger.drafts,
  };
  // A form belongs to one visit, and this one did not happen.
  return kind === 'undo_start' ? withDraftDiscarded(next, serial) : next;
}

export const withChangedAction = (ledger, id, change) => ({
  ...ledger,
  actions: ledger.actions.map((action) => (action.id === id ? { ...action, ...change } : action)),
});

export function afterSending(ledger, action, { status, version }) {
  const actions = ledger.actions.filter(({ id }) => id !== action.id);
  const next = {
    ...ledger,
    actions,
    finished: [...ledger.finished, finish(action, 'sent', { status, version, awaitsSync: true })],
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
  const record = finish(
    {
      ...(chain.find(({ kind }) => kind === 'install') ?? chain.at(-1)),
      photos: chain.flatMap(({ photos }) => photos),
    },
    outcome,
    { dismissed: outcome !== 'dropped', overtakenBy },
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

export const withDismissed = (ledger, id) => ({
  ...ledger,
  finished: ledger.finished.map((done) => (done.id === id ? { ...done, dismissed: true } : done)),
});

export function withDraft(ledger, serial, change) {
  const draft = { fields: {}, photos: [], ...ledger.drafts[serial] };
  return { ...ledger, drafts: { ...ledger.drafts, [serial]: { ...draft, ...change(draft), at: Date.now() } } };
}

export const asSeen = ({ jobId, revision, customer, note, plannedDate }) => ({
  jobId,
  revision,
  details: { ...NO_DETAILS, ...customer, note, plannedDate },
});

/** A meter can change jobs. What the first release stored names no job. */
export const isOtherJob = (one, other) => Boolean(one?.jobId && other?.jobId && one.jobId !== other.jobId);

export const draftOf = (job, { drafts }) =>
  isOtherJob(drafts[job.serial]?.seen, job) ? undefined : drafts[job.serial];

export const holdsWork = (draft) =>
  Boolean(draft) && (draft.photos.length > 0 || Object.values(draft.fields).some(Boolean));

/** Notes what a form is being filled in for. One that is blank, or was for the meter's earlier job, makes way. */
export function withDraftOpened(ledger, job) {
  const own = holdsWork(draftOf(job, ledger)) ? ledger : withDraftDiscarded(ledger, job.serial);
  return withDraft(own, job.serial, ({ seen = asSeen(job) }) => ({ seen }));
}

export const isUnreadDrop = ({ outcome, dismissed }) => outcome === 'dropped' && !dismissed;

/** Unsent work never expires. A message stays until it is dismissed, though its photos go. */
export function withoutExpired(ledger, isHeld) {
  const isRecent = ({ at }) => Date.now() - at < THRESHOLDS.keptPhotosMs;
  return {
    ...ledger,
    finished: ledger.finished.flatMap((done) =>
      isRecent(done) ? done : isUnreadDrop(done) ? { ...done, photos: [] } : [],
    ),
    drafts: Object.fromEntries(
      Object.entries(ledger.drafts).filter(([serial, draft]) => isHeld(serial) || isRecent(draft)),
    ),
  };
}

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
