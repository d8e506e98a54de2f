import { NO_DETAILS } from '@rules';
import { awaitsAnswer, finish, withRecord } from './records';

// The ledger's `drafts`: half-filled install forms, by serial: { fields, photos, seen, at }. `seen` is the job that
// one was filled in for. Those of the first release have none, and are placed in their meter's history by time.

export const asSeen = ({ jobId, version, revision, customer, note, plannedDate }) => ({
  jobId,
  version,
  revision,
  details: { ...NO_DETAILS, ...customer, note, plannedDate },
});

/** A meter can change jobs. What the first release stored names no job. */
export const isOtherJob = (one, other) => Boolean(one?.jobId && other?.jobId && one.jobId !== other.jobId);

export const eventsSince = ({ history = [] }, { version, at }) =>
  history.filter((event) => (version ? event.version > version : Date.parse(event.at) > at));

/** Whether work that was done at the time `at`, for `jobId` if that is known, was for `job`. */
export const isForJob = (job, { jobId, at }) =>
  jobId
    ? !isOtherJob(job, { jobId })
    : !eventsSince(job, { at }).some(({ correction }) => ['change_meter', 'pair'].includes(correction)) &&
      !job.edits?.some((edit) => edit.revision === 1 && Date.parse(edit.at) > at);

/** A form is `open` while its visit lasts, `stranded` once its job has gone, and `discarded` if the visit ended otherwise. */
function standingOf({ seen, at }, job) {
  if (!job || !isForJob(job, { ...seen, at })) return 'stranded';
  return eventsSince(job, { ...seen, at }).some(({ to }) => ['failed', 'installed'].includes(to))
    ? 'discarded'
    : 'open';
}

export function draftOf(job, { drafts }) {
  const draft = drafts[job.serial];
  return draft && standingOf(draft, job) === 'open' ? draft : undefined;
}

export const holdsWork = (draft) =>
  Boolean(draft) && (draft.photos.length > 0 || Object.values(draft.fields).some(Boolean));

function asRecord(serial, { fields, photos, seen, at }, outcome) {
  const work = { id: `${serial} ${at}`, kind: 'install', serial, jobId: seen?.jobId, customer: seen?.details };
  return finish({ ...work, payload: fields, photos }, outcome, { seenVersion: seen?.version, filledAt: at });
}

/** The forms that hold work, in the shape of finished records, with their standing among `jobs` as the outcome. */
function draftsIn({ drafts }, jobs) {
  const jobOf = (serial) => jobs.find((job) => job.serial === serial);
  return Object.entries(drafts)
    .filter(([, draft]) => holdsWork(draft))
    .map(([serial, draft]) => asRecord(serial, draft, jobs ? standingOf(draft, jobOf(serial)) : 'open'));
}

/** The drafts, and those that made way for their meter's next job without having been answered for. */
export const unfinishedForms = (ledger, jobs) => [...ledger.finished.filter(awaitsAnswer), ...draftsIn(ledger, jobs)];

export function withDraft(ledger, serial, change) {
  const draft = { fields: {}, photos: [], ...ledger.drafts[serial] };
  return { ...ledger, drafts: { ...ledger.drafts, [serial]: { ...draft, ...change(draft), at: Date.now() } } };
}

/** Removes a form that will not be submitted. What it holds is kept as a finished record. */
export function withDraftEnded(ledger, serial, outcome = 'discarded') {
  const { [serial]: draft, ...drafts } = ledger.drafts;
  const kept = holdsWork(draft) ? [asRecord(serial, draft, outcome)] : [];
  return { ...ledger, drafts, finished: [...ledger.finished, ...kept] };
}

/** Ends whatever form the meter of `job` has. One that was for its earlier job can still be reported as fitted. */
export function withDraftCleared(ledger, job) {
  const draft = ledger.drafts[job.serial];
  return withDraftEnded(ledger, job.serial, draft && standingOf(draft, job) === 'stranded' ? 'stranded' : 'discarded');
}

/** Notes what a form is being filled in for. One that is blank, or was for an earlier visit, makes way. */
export function withDraftOpened(ledger, job) {
  const own = holdsWork(draftOf(job, ledger)) ? ledger : withDraftCleared(ledger, job);
  return withDraft(own, job.serial, ({ seen = asSeen(job) }) => ({ seen }));
}

/** Answers for an unfinished form: its meter is already fitted, or else the form is not needed. */
export function withFormSettled(ledger, { id, serial }, isFitted) {
  const isDraft = draftsIn(ledger).some((form) => form.id === id);
  const ended = isDraft ? withDraftEnded(ledger, serial, 'stranded') : ledger;
  return withRecord(ended, id, ({ fitted, filledAt }) =>
    fitted
      ? {}
      : isFitted
        ? { fitted: { at: new Date(filledAt).toISOString() } }
        : { outcome: 'discarded', at: Date.now() },
  );
}
