import { backoffMs } from '@/services/backoff';
import { afterVerdict, createRounds, isVerdict, UNTRIED } from './attempts';
import { afterConflict } from './carry-on';
import { deliver } from './deliver';
import { afterSending, sendable, withChangedAction } from './ledger';

const LOCK = 'sending';

/** Sends the ledger's actions, each meter's in order. Tabs take turns. */
export function createActions({ http, vault, photos, device, timing, change, onAnswered }) {
  const notBefore = new Map();
  const rounds = createRounds(() => vault.exclusively(LOCK, sendAll), timing);

  /** Throws a failure that is no verdict. */
  async function sendOne(action, ledger) {
    const { reply, failure } = await deliver({ http, photos, device }, action, ledger).then(
      (reply) => ({ reply }),
      (failure) => ({ failure }),
    );
    if (failure && (rounds.stopped || !isVerdict(failure))) throw failure;
    rounds.gotThrough();
    if (failure && failure.status !== 409) {
      notBefore.set(action.id, Date.now() + backoffMs(action.attempts, timing.resendFirstMs, timing.resendMostMs));
      return change((now) => withChangedAction(now, action.id, afterVerdict(action, failure)));
    }
    await change((now) =>
      reply ? afterSending(now, action, reply) : afterConflict(now, action, failure.details, device.newId),
    );
    onAnswered(action);
  }

  async function sendAll() {
    // Actions with no verdict wait only within this round, since a new one may mean that the signal is back.
    const missedUntil = new Map();
    while (!rounds.stopped) {
      const ledger = await change((now) => now);
      const candidates = sendable(ledger);
      const waitOf = ({ id }) => (missedUntil.get(id) ?? notBefore.get(id) ?? 0) - Date.now();
      const action = candidates.find((one) => !missedUntil.has(one.id) && waitOf(one) <= 0);
      if (!action) return candidates.length && rounds.againIn(Math.min(...candidates.map(waitOf)));
      try {
        await sendOne(action, ledger);
      } catch (failure) {
        const waitMs = rounds.waitAfter(failure);
        const othersMayPass = candidates.length > 1 && [0, 503].includes(failure.status) && (await http.isReachable());
        if (!othersMayPass) return rounds.againIn(waitMs);
        missedUntil.set(action.id, Date.now() + waitMs);
      }
    }
  }

  return {
    send: rounds.poke,
    stop: rounds.stop,
    /** Waits until no tab is sending an action. */
    quiet: () => vault.exclusively(LOCK, async () => {}),
    async retry(id) {
      notBefore.delete(id);
      await change((ledger) => withChangedAction(ledger, id, UNTRIED));
      rounds.poke();
    },
  };
}
