import { randomUUID } from 'node:crypto';
import { afterEach, expect } from 'vitest';
import { sharedRollout } from '#testing/shared-rollout.js';
import { phoneOf, withPhoneDisk } from './phone';

/** A rollout for a test file, with `inTheField(statuses)`: a new installer whose phone holds a job in each. */
export function sharedField(settings) {
  const world = sharedRollout(settings);
  withPhoneDisk();
  afterEach(() => world.backend.switchboard.clear());

  world.newInstaller = () => world.join(`Fitter ${randomUUID()}`, 'installer', world.company.id);
  world.stepsOf = async (serial) => (await world.staff.get(`/meters/${serial}`)).history.slice(2).map(({ to }) => to);
  world.inTheField = async (statuses, timing) => {
    const installer = await world.newInstaller();
    const meters = [];
    for (const status of statuses) meters.push(await world.meterIn(status, { installer }));
    const phone = await phoneOf(world.backend, installer, timing);
    const onDisk = () =>
      world.supervisor
        .get(`/installers/${installer.uid}`)
        .then(({ workload, presence }) => !workload.undelivered && Boolean(presence.unsentReportedAt));
    await expect.poll(() => phone.connection() === 'live' && phone.jobs().length === statuses.length).toBe(true);
    await expect.poll(onDisk).toBe(true);
    return { installer, phone, meters, meter: meters[0], serial: meters[0]?.serial };
  };
  return world;
}

export const sentEverything = (phone) => expect.poll(() => [...phone.ledger().actions, ...phone.uploads()]).toEqual([]);
