import { overseersOf, watchersOf } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';

export function meterUpdated(meter) {
  const { serial, status, version, installerId } = meter;
  return { to: watchersOf(meter), frame: { type: 'meter.updated', serial, status, version, installerId } };
}

/** A company's jobs that have no meter have changed. */
export const jobsUpdated = (mapOrgId) => ({ to: overseersOf(mapOrgId), frame: { type: 'jobs.updated' } });

/** The live events for meters that were committed from `before` to `after`. */
export function eventsFor(changes) {
  const events = [];
  const once = new Map();
  for (const { before, after } of changes) {
    const updated = meterUpdated(after);
    const former = watchersOf(before).filter((name) => !updated.to.includes(name));
    events.push(updated);
    if (former.length) events.push({ to: former, frame: { type: 'meter.removed', serial: after.serial } });
    if (before.installerId && before.installerId !== after.installerId)
      once.set(before.installerId, installerUpdated(before.installerId, before.mapOrgId));
    if (before.jobId !== after.jobId) once.set(before.mapOrgId, jobsUpdated(before.mapOrgId));
  }
  return [...events, ...once.values()];
}

/** The live events for a refused record that was noted or cleared, from its routine's rows. */
export const noteEvents = (rows) =>
  rows.flatMap(({ serial, map_org_id: mapOrgId, holder, author }) => [
    { to: watchersOf({ mapOrgId, installerId: holder }), frame: { type: 'meter.noted', serial } },
    installerUpdated(author, mapOrgId),
  ]);
