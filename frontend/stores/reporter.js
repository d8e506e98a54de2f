import { isUnreportedFitting } from './queue/records';

/**
 * Tells supervisors, through the server, what is waiting on this phone, which jobs it has stored, where it was, and
 * which meters were already fitted when their jobs were taken away.
 */
export function createReporter({ http, queue, timing }) {
  const reported = new Set();
  let stored = [];
  let lastUnsent = null;
  let timer = null;
  let turn = Promise.resolve();

  async function report() {
    const { actions, finished, place } = queue.store.getState();
    const unsent = actions.length;
    const fresh = stored.filter((pair) => !reported.has(String(pair)));
    const fittings = finished.filter(isUnreportedFitting);
    if (unsent === lastUnsent && !fresh.length && !place && !fittings.length) return;
    const fitted = fittings.map(({ serial, seenVersion, fitted: { at } }) => ({ serial, seenVersion, at }));
    try {
      await http.post('/jobs/report', { unsent, stored: fresh, place, fitted });
      for (const { id } of fittings) await queue.fittedReported(id);
      if (place) await queue.placeReported(place);
      lastUnsent = unsent;
      for (const pair of fresh) reported.add(String(pair));
    } catch (failure) {
      lastUnsent = null;
      // With no signal there is no hurry: a reconnect reports at once.
      if (failure.status !== 401) soon(failure.status ? timing.reloadAfterFailureMs : timing.pollMs);
    }
  }

  // Not at once: an action that is sent straight away is no news.
  function soon(ms = timing.reportMs) {
    timer ??= setTimeout(() => {
      timer = null;
      turn = turn.then(report);
    }, ms);
  }

  const stopWatching = queue.store.subscribe(() => soon());
  // The connection may have come up, and asked for a check-in, before the role was known.
  soon();

  return {
    jobsStored(jobs) {
      stored = jobs.filter(({ deliveredAt }) => !deliveredAt).map(({ serial, revision }) => [serial, revision]);
      if (stored.length) turn = turn.then(report);
    },
    /** Reports even when nothing has changed, since a report is also contact. */
    checkIn() {
      lastUnsent = null;
      clearTimeout(timer);
      timer = null;
      soon();
    },
    reportNow: () => (turn = turn.then(report)),
    stop() {
      stopWatching();
      clearTimeout(timer);
    },
  };
}
