import { SECOND } from '@rules';

function createBudget(burst, perSecond) {
  let left = burst;
  let countedAt = Date.now();
  return {
    spend: (cost) => (left -= cost),
    waitFor(cost) {
      left = Math.min(burst, left + (Math.max(0, Date.now() - countedAt) * perSecond) / SECOND);
      countedAt = Date.now();
      return ((Math.min(cost, burst) - left) * SECOND) / perSecond;
    },
  };
}

/**
 * Runs `run(items)` for whatever `due()` gives: at once while there is budget, and then at a steady rate.
 * Unlike a debounce, a constant stream of pokes cannot starve it.
 */
export function createThrottle({ burst, perSecond, due, run }) {
  const forItems = createBudget(burst, perSecond);
  // One item that is always due spends only half, so that others can join its round without delaying it.
  const forRounds = createBudget(burst / 2, perSecond / 2);
  let timer = null;

  function round() {
    timer = null;
    const items = due();
    if (!items.length) return;
    const waitMs = Math.max(forItems.waitFor(items.length), forRounds.waitFor(1));
    if (waitMs > 0) return poke(waitMs);
    forItems.spend(items.length);
    forRounds.spend(1);
    run(items);
  }

  function poke(waitMs = 0) {
    timer ??= setTimeout(round, waitMs);
  }

  return { poke, stop: () => clearTimeout(timer) };
}
