// The ledger's `finished` records: work that has left the queue, kept with its photos for 7 days.
//   outcome: `sent`, `needless` (done on another device), `dropped`, `discarded`, or `stranded` (a form whose job went)
//   overtakenBy: on a dropped one, the step that got there first
//   seenVersion: on one that was not sent, the meter's version that the work began from
//   upload: on a sent one whose originals are still to go: { installationId, sizes, awaited, attempts, failed, … }
//   fitted: on a stranded one whose meter is on the wall: { at, isReported }

export const finish = ({ id, kind, serial, jobId, customer, payload, photos }, outcome, more) => ({
  id,
  kind,
  serial,
  jobId,
  customer,
  payload,
  photos,
  outcome,
  at: Date.now(),
  ...more,
});

export const withRecord = (ledger, id, change) => ({
  ...ledger,
  finished: ledger.finished.map((done) => (done.id === id ? { ...done, ...change(done) } : done)),
});

export const withDismissed = (ledger, id) => withRecord(ledger, id, () => ({ dismissed: true }));

export const withUploadChanged = (ledger, id, change) =>
  withRecord(ledger, id, ({ upload }) => upload && { upload: { ...upload, ...change } });

/** The 7 days start with the last original. */
export const withOriginalSent = (ledger, id, position) =>
  withRecord(ledger, id, ({ upload }) => {
    const awaited = upload?.awaited.filter((other) => other !== position);
    return awaited?.length ? { upload: { ...upload, awaited, attempts: 0 } } : { upload: undefined, at: Date.now() };
  });

export const withUploadGivenUp = (ledger, id) =>
  withRecord(ledger, id, ({ upload }) => upload && { upload: undefined, lacksOriginals: true, at: Date.now() });

export const withFittedReported = (ledger, id) =>
  withRecord(ledger, id, ({ fitted }) => ({ fitted: { ...fitted, isReported: true }, at: Date.now() }));

export const isUnreadDrop = ({ outcome, dismissed }) => outcome === 'dropped' && !dismissed;
export const awaitsAnswer = ({ outcome, fitted }) => outcome === 'stranded' && !fitted;
export const isUnreportedFitting = ({ fitted }) => Boolean(fitted) && !fitted.isReported;
export const isPartlyUnsent = (done) => Boolean(done.upload) || isUnreportedFitting(done);

/** How far the originals of `records` have got: the `photos` still to go, and the `percent` of all bytes that is sent. */
export function uploadProgress(records, underWay) {
  const originals = records.flatMap(({ photos, upload }) =>
    (upload?.sizes ?? []).map((size, index) => {
      const isAwaited = upload.awaited.includes(index + 1);
      const begun = photos[index] === underWay.path ? underWay.offset : 0;
      return { size, isAwaited, sent: isAwaited ? begun : size };
    }),
  );
  const sum = (part) => originals.reduce((total, original) => total + original[part], 0);
  return { photos: sum('isAwaited'), percent: Math.floor((100 * sum('sent')) / (sum('size') || 1)) };
}
