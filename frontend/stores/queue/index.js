import { createStore } from 'zustand/vanilla';
import { Refusal } from '@rules';
import { createActions } from './actions';
import { withResent } from './carry-on';
import { asSeen, withDraft, withDraftOpened, withFormSettled } from './drafts';
import { afterSync, EMPTY_LEDGER, photosIn, withAction, withoutChain, withoutExpired } from './ledger';
import { createOriginals } from './originals';
import { createPhotos } from './photos';
import { withDismissed, withFittedReported, withUploadGivenUp } from './records';

const RECORD = 'queue';

/** The PendingAction queue: each action is on disk before it is acknowledged, and is sent once, in order. */
export async function openQueue({ http, vault, device, timing, onAnswered }) {
  const readLedger = async () => (await vault.read(RECORD)) ?? EMPTY_LEDGER;
  const store = createStore(() => EMPTY_LEDGER);
  const photos = createPhotos({ vault, device });

  /** Another tab may have written, so every change starts from the disk. */
  const change = (transform) =>
    vault.exclusively(RECORD, async () => {
      const before = await readLedger();
      const after = transform(before);
      if (after !== before) {
        await vault.write(RECORD, after);
        vault.tellOthers();
      }
      // Reading the disk gives new objects, which would redraw every job just as one is being sent.
      if (JSON.stringify(after) !== JSON.stringify(store.getState())) store.setState(after);
      const kept = new Set(photosIn(after));
      for (const path of photosIn(before)) if (!kept.has(path)) await photos.remove(path);
      return after;
    });

  const parts = { http, vault, photos, device, timing, change };
  const actions = createActions({
    ...parts,
    onAnswered(action) {
      onAnswered(action);
      resumeOriginals();
    },
  });
  const originals = createOriginals({ ...parts, afterActions: actions.quiet });
  const reread = () => Promise.all([change((ledger) => ledger), originals.rereadProgress()]);

  function resumeOriginals() {
    if (store.getState().finished.some(({ upload }) => upload)) originals.send();
  }

  /** Resolves once the actions have had their turn. Originals go on behind. */
  function drain() {
    const sent = actions.send();
    resumeOriginals();
    return sent;
  }

  await reread();
  // Every tab waits for its turn, so that the originals go on when the one that sends them is closed.
  const stopHearing = vault.hearOthers(() => reread().then(resumeOriginals));

  return {
    store,
    progress: originals.progress,
    drain,
    sendOriginals: originals.send,
    readPhoto: vault.readPhoto,

    /** `job` is the meter as the installer saw it. An install takes its photos from its draft. */
    async add(kind, job, payload) {
      const { serial, jobId, customer: { name, accountNo } = {} } = job;
      const action = { id: device.newId(), kind, serial, jobId, customer: { name, accountNo } };
      const stamped = { ...payload, seenRevision: job.revision, capturedAt: new Date().toISOString() };
      await change((ledger) => {
        const taken = kind === 'install' ? (ledger.drafts[serial]?.photos ?? []) : [];
        if (kind === 'install' && !taken.length) throw Refusal.ofField('photos', 'Take at least one photo.');
        return withAction(ledger, { ...action, payload: stamped, photos: taken }, job);
      });
      drain();
    },
    async resend(id, job) {
      await change((ledger) => withResent(ledger, id, job, device.newId));
      drain();
    },

    retry: actions.retry,
    retryOriginals: originals.retry,
    discard: (action) => change((ledger) => withoutChain(ledger, action, 'discarded')),
    giveUpOriginals: (id) => change((ledger) => withUploadGivenUp(ledger, id)),
    dismiss: (id) => change((ledger) => withDismissed(ledger, id)),
    synced: (askedAt) => change((ledger) => afterSync(ledger, askedAt)),
    expire: () => change(withoutExpired),

    notePlace: (place) => change((ledger) => ({ ...ledger, place })),
    placeReported: ({ location }) =>
      change((ledger) => (ledger.place?.location.at === location.at ? { ...ledger, place: undefined } : ledger)),
    settleForm: (form, { isFitted }) => change((ledger) => withFormSettled(ledger, form, isFitted)),
    fittedReported: (id) => change((ledger) => withFittedReported(ledger, id)),

    openDraft: (job) => change((ledger) => withDraftOpened(ledger, job)),
    acceptDetails: (job) => change((ledger) => withDraft(ledger, job.serial, () => ({ seen: asSeen(job) }))),
    saveDraft: (serial, fields) => change((ledger) => withDraft(ledger, serial, () => ({ fields }))),
    async addPhoto(serial, bytes) {
      const path = await photos.keep(bytes);
      await change((ledger) => withDraft(ledger, serial, (draft) => ({ photos: [...draft.photos, path] })));
    },
    removePhoto: (serial, path) =>
      change((ledger) =>
        withDraft(ledger, serial, (draft) => ({ photos: draft.photos.filter((other) => other !== path) })),
      ),

    stop() {
      actions.stop();
      originals.stop();
      stopHearing();
    },
  };
}
