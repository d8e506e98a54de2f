import { createStore } from 'zustand/vanilla';
import { backoffMs } from '@/services/backoff';
import { askOffset, sendChunk } from '@/services/tus';
import { afterVerdict, createRounds, isVerdict } from './attempts';
import { withOriginalSent, withUploadChanged } from './records';

const PROGRESS = 'upload-progress';
const NO_PROGRESS = { path: null, offset: 0 };

const KB = 1024;
const FIRST_CHUNK = 8 * KB;
// Below this, headers cost more than a quarter of what they carry.
const SMALLEST_CHUNK = 4 * KB;
// Still arrives before its timeout if the link has just fallen to 64 kbit/s.
const LARGEST_CHUNK = 64 * KB;
// With the wait for its reply. An action never has more than one chunk ahead of it, and must land within 2 s.
const CHUNK_MS = 1900;

/** The size of the next chunk, when one of `size` took `tookMs`. */
export const nextChunkSize = (size, tookMs) =>
  Math.round(Math.max(SMALLEST_CHUNK, Math.min(LARGEST_CHUNK, size * Math.min(4, CHUNK_MS / tookMs))));

/**
 * Sends the originals of installs that have landed, a chunk at a time, and only while nothing else needs the link.
 * `progress` holds the photo under way. It is kept apart from the ledger, whose every change redraws the jobs.
 */
export function createOriginals({ http, vault, timing, change, afterActions }) {
  const progress = createStore(() => NO_PROGRESS);
  const notBefore = new Map();
  const rounds = createRounds(() => vault.exclusively('uploading', sendAll), timing);
  // The sizes that the last two chunks call for. The larger counts, as one chunk may have waited for a new connection.
  let sizes;

  async function reached(path, offset) {
    const shown = progress.getState();
    if (shown.path === path && shown.offset === offset) return;
    progress.setState({ path, offset });
    await vault.write(PROGRESS, { path, offset }).then(vault.tellOthers, () => {});
  }

  /** The server says where to go on from, so a cut costs at most one chunk. */
  async function sendOne({ id, photos, upload }) {
    const [position] = upload.awaited;
    const url = `/installations/${upload.installationId}/originals/${position}`;
    const path = photos[position - 1];
    await afterActions();
    let offset = await askOffset(http, url);
    const bytes = await vault.readPhoto(path);
    while (offset < bytes.length) {
      await reached(path, offset);
      await afterActions();
      await http.idle();
      const [began, chunkSize] = [Date.now(), Math.max(...sizes)];
      const isFull = offset + chunkSize <= bytes.length;
      offset = await sendChunk(http, url, bytes, offset, chunkSize);
      if (isFull) sizes = [nextChunkSize(chunkSize, Date.now() - began), sizes[0]];
      rounds.gotThrough();
    }
    await change((ledger) => withOriginalSent(ledger, id, position));
  }

  function onVerdict({ id, upload }, failure) {
    notBefore.set(id, Date.now() + backoffMs(upload.attempts, timing.resendFirstMs, timing.resendMostMs));
    // Bytes that were damaged on the way are refused, and the server then takes them again from the start.
    const verdict = failure.status === 422 ? afterVerdict(upload, failure, false) : afterVerdict(upload, failure);
    return change((ledger) => withUploadChanged(ledger, id, verdict));
  }

  async function sendAll() {
    // The link is measured afresh, since it may have changed since the last round.
    sizes = [FIRST_CHUNK];
    while (!rounds.stopped) {
      const records = (await change((ledger) => ledger)).finished.filter(({ upload }) => upload && !upload.failed);
      const waits = records.map(({ id }) => (notBefore.get(id) ?? 0) - Date.now());
      const record = records[waits.findIndex((wait) => wait <= 0)];
      if (!record) return waits.length && rounds.againIn(Math.min(...waits));
      try {
        await sendOne(record);
      } catch (failure) {
        // 409: a chunk that seemed lost arrived after all.
        if (rounds.stopped || failure.status === 409 || !isVerdict(failure))
          return rounds.againIn(rounds.waitAfter(failure));
        await onVerdict(record, failure);
      }
    }
  }

  return {
    progress,
    send: rounds.poke,
    stop: rounds.stop,
    rereadProgress: async () => progress.setState((await vault.read(PROGRESS).catch(() => null)) ?? NO_PROGRESS),
    async retry(id) {
      notBefore.delete(id);
      await change((ledger) => withUploadChanged(ledger, id, { attempts: 0, failed: false }));
      rounds.poke();
    },
  };
}
