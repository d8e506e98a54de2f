import { SECOND, THRESHOLDS } from '@rules';
import { backoffMs } from '@/services/backoff';

// No answer, signed out, or told to wait: none of them says anything about the work itself.
const NO_VERDICT = [0, 401, 429, 503];
const BEYOND_RETRY = [400, 403, 404, 413, 422];

export const isVerdict = ({ status }) => !NO_VERDICT.includes(status);

export const UNTRIED = { attempts: 0, lastError: null, failed: false, refused: false };

/** What a verdict does to a piece of work. A failure with no status is the phone's own, such as an unreadable photo. */
export function afterVerdict(work, { status, message }, refused = BEYOND_RETRY.includes(status)) {
  const attempts = work.attempts + (status ? 1 : 0);
  return { attempts, lastError: message, refused, failed: refused || !status || attempts >= THRESHOLDS.sendAttempts };
}

/** Runs `round` whenever poked, never two at once, and again when it has asked to be. */
export function createRounds(round, timing) {
  let timer;
  let running = null;
  let poked = false;
  let misses = 0;

  const rounds = {
    stopped: false,
    poke() {
      poked = true;
      running ??= (async () => {
        while (poked) {
          poked = false;
          // If the disk fails, the work is still on it, and sending it again is harmless.
          await round().catch(() => rounds.againIn(timing.pollMs));
        }
        running = null;
      })();
      return running;
    },
    againIn(ms) {
      clearTimeout(timer);
      if (!rounds.stopped) timer = setTimeout(rounds.poke, ms);
    },
    /** The wait after a failure that was no verdict. It grows until something gets through. */
    waitAfter: ({ retryAfter }) =>
      retryAfter ? retryAfter * SECOND : backoffMs(misses++, timing.reconnectFirstMs, timing.pollMs),
    gotThrough: () => (misses = 0),
    stop() {
      rounds.stopped = true;
      clearTimeout(timer);
    },
  };
  return rounds;
}
