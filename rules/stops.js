import { minutesOnSite } from './capture.js';
import { MINUTE } from './limits.js';

const NO_DATE = '9999-12-31';
const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** The order in which jobs are worked: the longest overdue first, and those with no date last. */
export const byPlan = (a, b) =>
  compare(a.plannedDate ?? NO_DATE, b.plannedDate ?? NO_DATE) || compare(a.serial, b.serial);

/** A start that was dated on arrival, because its phone's clock was wrong, can lie after its finish. */
function withTimeOnSite(stop) {
  const { startedAt, finishedAt, wrongClock } = stop;
  if (!finishedAt) return { ...stop, minutes: null };
  const minutes = minutesOnSite({ at: startedAt, trusted: !wrongClock }, { at: finishedAt, trusted: true });
  return { ...stop, minutes, startedAt: minutes === null ? null : startedAt };
}

const beganAt = ({ startedAt, finishedAt }) => startedAt ?? finishedAt;

/**
 * A day's stops in order: those begun, by when they were, and then those to come. Each gains its `number`, its
 * `minutes` on site, and `gapMinutes` since the last finish. Visits that overlap have no gap.
 */
export function dayOfStops(stops) {
  const timed = stops.map(withTimeOnSite);
  const begun = timed.filter(beganAt).sort((a, b) => compare(beganAt(a), beganAt(b)));
  const toCome = timed.filter((stop) => !beganAt(stop)).sort(byPlan);
  let freeSince = null;
  return [...begun, ...toCome].map((stop, index) => {
    const gap = Date.parse(stop.startedAt) - Date.parse(freeSince);
    if (stop.finishedAt && !(freeSince > stop.finishedAt)) freeSince = stop.finishedAt;
    return { ...stop, number: index + 1, gapMinutes: gap >= 0 ? Math.round(gap / MINUTE) : null };
  });
}

export const nextStop = (stops) => stops.find(({ status }) => status === 'assigned');

/** The meters that some jobs need, as `{ model, count }`, the commonest first. */
export function countByModel(jobs) {
  const counts = new Map();
  for (const { model } of jobs) counts.set(model, (counts.get(model) ?? 0) + 1);
  return [...counts]
    .map(([model, count]) => ({ model, count }))
    .sort((a, b) => b.count - a.count || compare(a.model, b.model));
}
