import { createStore } from 'zustand/vanilla';
import { Refusal, SECOND, THRESHOLDS } from '@rules';
import { backoffMs } from '@/services/backoff';
import { deliver } from './deliver';
import {
  afterSending,
  afterSync,
  asSeen,
  EMPTY_LEDGER,
  photosIn,
  sendable,
  withAction,
  withChangedAction,
  withDismissed,
  withDraft,
  withDraftOpened,
  withoutChain,
  withoutExpired,
} from './ledger';

const RECORD = 'queue';
const BEYOND_RETRY = [400, 403, 404, 413, 422];

/** The PendingAction queue: each action is on disk before it is acknowledged, and is sent once, in order. */
export async function openQueue({ http, vault, device, timing, onAnswered }) {
  const readLedger = async () => (await vault.read(RECORD)) ?? EMPTY_LEDGER;
  const store = createStore(() => EMPTY_LEDGER);
  const notBefore = new Map();
  let timer;
  let stopped = false;
  let draining = null;
  let poked = false;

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
      for (const path of photosIn(before)) if (!kept.has(path)) await vault.removePhoto(path);
      return after;
    });
  const reread = () => change((ledger) => ledger);

  /** Gives false when there is no point in trying the other meters either. */
  async function onFailure(action, failure) {
    if (failure.status === 409) {
      await change((ledger) => withoutChain(ledger, action, 'dropped', failure.details.overtakenBy));
      onAnswered(action);
      return true;
    }
    const beyondRetry = BEYOND_RETRY.includes(failure.status);
    // Time offline, signed out or told to wait uses none of the attempts.
    if ([401, 429].includes(failure.status) || (!beyondRetry && !(await http.isReachable()))) {
      retryIn(failure.retryAfter ? failure.retryAfter * SECOND : timing.pollMs);
      return false;
    }
    const attempts = action.attempts + 1;
    const failed = beyondRetry || attempts >= THRESHOLDS.sendAttempts;
    notBefore.set(action.id, Date.now() + backoffMs(action.attempts, timing.resendFirstMs, timing.resendMostMs));
    await change((ledger) => withChangedAction(ledger, action.id, { attempts, failed, lastError: failure.message }));
    return true;
  }

  async function sendAll() {
    while (!stopped) {
      const ledger = await reread();
      const candidates = sendable(ledger);
      const waits = candidates.map(({ id }) => (notBefore.get(id) ?? 0) - Date.now());
      const action = candidates[waits.findIndex((wait) => wait <= 0)];
      if (!action) return waits.length && retryIn(Math.min(...waits));
      let meter;
      try {
        meter = await deliver({ http, vault, device }, action, ledger);
      } catch (failure) {
        if (stopped || !(await onFailure(action, failure))) return;
        continue;
      }
      await change((current) => afterSending(current, action, meter));
      onAnswered(action);
    }
  }

  function retryIn(ms) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(drain, ms);
  }

  function drain() {
    poked = true;
    draining ??= (async () => {
      while (poked) {
        poked = false;
        // If the disk fails, the action is still on it, and sending it again is harmless.
        await vault.exclusively('sending', sendAll).catch(() => retryIn(timing.pollMs));
      }
      draining = null;
    })();
    return draining;
  }

  await reread();
  const stopHearing = vault.hearOthers(reread);

  return {
    store,
    drain,
    readPhoto: vault.readPhoto,

    /** `job` is the meter as the installer saw it. An install takes its photos from its draft. */
    async add(kind, job, payload) {
      const action = {
        id: device.newId(),
        kind,
        serial: job.serial,
        seenVersion: job.version,
        seenPendingId: job.pending?.at(-1).id,
      };
      const stamped = { ...payload, seenRevision: job.revision, capturedAt: new Date().toISOString() };
      await change((ledger) => {
        const photos = kind === 'install' ? (ledger.drafts[job.serial]?.photos ?? []) : [];
        if (kind === 'install' && !photos.length) throw Refusal.ofField('photos', 'Take at least one photo.');
        return withAction(ledger, { ...action, payload: stamped, photos });
      });
      drain();
    },

    async retry(id) {
      notBefore.delete(id);
      await change((ledger) => withChangedAction(ledger, id, { attempts: 0, failed: false }));
      drain();
    },
    discard: (action) => change((ledger) => withoutChain(ledger, action, 'discarded')),
    dismiss: (id) => change((ledger) => withDismissed(ledger, id)),
    synced: (askedAt) => change((ledger) => afterSync(ledger, askedAt)),
    expire: (isHeld) => change((ledger) => withoutExpired(ledger, isHeld)),

    notePlace: (place) => change((ledger) => ({ ...ledger, place })),
    placeReported: ({ location }) =>
      change((ledger) => (ledger.place?.location.at === location.at ? { ...ledger, place: undefined } : ledger)),
    openDraft: (job) => change((ledger) => withDraftOpened(ledger, job)),
    acceptDetails: (job) => change((ledger) => withDraft(ledger, job.serial, () => ({ seen: asSeen(job) }))),
    saveDraft: (serial, fields) => change((ledger) => withDraft(ledger, serial, () => ({ fields }))),
    async addPhoto(serial, bytes) {
      const path = `${device.newId()}.sealed`;
      await vault.writePhoto(path, bytes);
      await change((ledger) => withDraft(ledger, serial, ({ photos }) => ({ photos: [...photos, path] })));
    },
    removePhoto: (serial, path) =>
      change((ledger) =>
        withDraft(ledger, serial, ({ photos }) => ({ photos: photos.filter((other) => other !== path) })),
      ),

    stop() {
      stopped = true;
      clearTimeout(timer);
      stopHearing();
    },
  };
}
