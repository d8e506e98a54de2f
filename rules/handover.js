import { metresBetween } from './evidence.js';
import { byPlan } from './stops.js';

export const HANDOVER = {
  // One more job in hand counts as much as being this much further away.
  metresPerJob: 2000,
  unknownDistanceM: 10_000,
  // Each of them has to meet the van.
  mostTakers: 8,
};
const JOBS_SAMPLED = 50;

/** The first day on which any of these jobs is to be done. Whoever is back by then can take them all. */
export function firstDayOf(jobs, today) {
  const days = jobs.map(({ plannedDate }) => (plannedDate > today ? plannedDate : today));
  return days.reduce((first, day) => (day < first ? day : first), days[0] ?? today);
}

/** What stays with someone who is `shortfall` jobs behind: all but the last that they would have come to. */
export function jobsToKeep(jobs, shortfall) {
  const lastFirst = jobs.filter(({ status }) => status === 'assigned').sort((a, b) => byPlan(b, a));
  const beyondReach = new Set(lastFirst.slice(0, shortfall));
  return jobs.filter((job) => !beyondReach.has(job));
}

const distanceOf = ({ place }, { customer }) => (place ? metresBetween(place, customer) : HANDOVER.unknownDistanceM);
const costOf = (load, metres) => load * HANDOVER.metresPerJob + metres;

function shortlist(jobs, colleagues) {
  const stride = Math.ceil(jobs.length / JOBS_SAMPLED);
  const sample = jobs.filter((job, index) => index % stride === 0);
  return colleagues
    .map((one) => ({ ...one, cost: costOf(one.load, Math.min(...sample.map((job) => distanceOf(one, job)))) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, HANDOVER.mostTakers);
}

/**
 * Shares `jobs` among `colleagues`, who are `{uid, load, place}`, and gives each serial's taker. Turn by turn, the
 * colleague for whom it costs least takes their nearest job. With no colleagues, no job has a taker.
 */
export function proposeSplit(jobs, colleagues) {
  const split = new Map();
  const takers = shortlist(jobs, colleagues).map((taker) => ({
    ...taker,
    nearestLast: jobs
      .map((job) => ({ serial: job.serial, metres: distanceOf(taker, job) }))
      .sort((a, b) => b.metres - a.metres),
  }));

  function nextCost({ load, nearestLast }) {
    while (split.has(nearestLast.at(-1).serial)) nearestLast.pop();
    return costOf(load, nearestLast.at(-1).metres);
  }

  while (takers.length && split.size < jobs.length) {
    const costs = takers.map(nextCost);
    const taker = takers[costs.indexOf(Math.min(...costs))];
    split.set(taker.nearestLast.pop().serial, taker.uid);
    taker.load += 1;
  }
  return split;
}
