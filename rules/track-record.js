import { THRESHOLDS } from './limits.js';
import { FAILURE_REASONS } from './vocabulary.js';

const total = (tallies) => tallies.reduce((sum, { count }) => sum + count, 0);

function medianOf(histogram) {
  const size = total(histogram);
  const ascending = histogram.map(({ detail, count }) => [Number(detail), count]).sort((a, b) => a[0] - b[0]);
  const valueAt = (position) => {
    let seen = 0;
    return ascending.find(([, count]) => (seen += count) > position)[0];
  };
  return (valueAt(Math.floor((size - 1) / 2)) + valueAt(Math.floor(size / 2))) / 2;
}

export const perDay = (days, tallies) =>
  days.map((day) => ({ day, count: tallies.find(({ detail }) => detail === day)?.count ?? 0 }));

/**
 * Turns a period's tallies, `{ measure, detail, count }`, into a track record. A rate or median from too
 * little data is null.
 */
export function trackRecord(days, tallies) {
  const of = (name) => tallies.filter(({ measure }) => measure === name);
  const reviewed = total(of('first_review'));
  const firstTimePasses = total(of('first_review').filter(({ detail }) => detail === 'verified'));
  const timedVisits = total(of('minutes'));
  return {
    installs: total(of('installed')),
    verified: total(of('verified')),
    rejected: total(of('rejected')),
    failures: total(of('failed')),
    reviewed,
    firstTimePasses,
    passRate: reviewed >= THRESHOLDS.leastSample ? firstTimePasses / reviewed : null,
    timedVisits,
    medianMinutes: timedVisits >= THRESHOLDS.leastSample ? medianOf(of('minutes')) : null,
    workedDays: total(of('worked')),
    installsPerDay: perDay(days, of('installed')),
    failureReasons: of('failed')
      .map(({ detail, count }) => ({ reason: detail, side: FAILURE_REASONS[detail].side, count }))
      .sort((a, b) => b.count - a.count || a.reason.localeCompare(b.reason)),
  };
}
