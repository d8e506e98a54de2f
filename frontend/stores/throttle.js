import { SECOND } from '@rules';

/**
 * Runs `run(items)` for whatever `due()` gives: at once while there is budget, and then at a steady rate.
 * Unlike a debounce, a constant stream of pokes cannot starve it.
 */
export function createThrottle({ burst, perSecond, due, run }) {
  let budget = burst;
  let countedAt = Date.now();
  let timer = null;

  function round() {
    timer = null;
    budget = Math.min(burst, budget + (Math.max(0, Date.now() - countedAt) * perSecond) / SECOND);
    countedAt = Date.now();
    const items = due();
    if (!items.length) return;
    const lacking = Math.min(items.length, burst) - budget;
    if (lacking > 0) return poke((lacking * SECOND) / perSecond);
    budget -= items.length;
    run(items);
  }

  function poke(waitMs = 0) {
    timer ??= setTimeout(round, waitMs);
  }

  return { poke, stop: () => clearTimeout(timer) };
}
