import { expect, test } from 'vitest';
import { CUSTOMER, move } from '#testing/rollout.js';
import { sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const pairs = (meters) => meters.map(({ serial, revision }) => [serial, revision]);
const correct = ({ serial }) => world.supervisor.put(`/meters/${serial}/customer`, { ...CUSTOMER, note: 'Blue gate' });

test('sync gives the unfinished jobs that differ from the phone’s, and those that are gone', async () => {
  const { installer, supervisor, colleague, meterIn } = world;
  const sync = (held) => installer.post('/jobs/sync', { held: pairs(held) });
  const jobs = [
    await meterIn('assigned'),
    await meterIn('in_progress'),
    await meterIn('failed'),
    await meterIn('rejected'),
  ];
  await meterIn('verified');
  const first = await sync([]);
  expect(first).toMatchObject({ changed: jobs, gone: [], more: false });
  expect(first.changed[2].history.at(-1).reason).toBe('customer_absent');
  expect(await sync(jobs)).toEqual({ changed: [], gone: [], more: false });

  const corrected = await correct(jobs[0]);
  await move(supervisor, jobs[1], 'assigned', { installerId: colleague.uid });
  expect(await sync(jobs)).toMatchObject({ changed: [corrected], gone: [jobs[1].serial] });
});

test('a job counts as delivered only from its holder, in its current revision', async () => {
  const { supervisor, colleague, company } = world;
  const user = await world.join('Dele Delivered', 'installer', company.id);
  const report = (from, meter) => from.post('/jobs/report', { unsent: 2, stored: pairs([meter]) });
  const profile = () => supervisor.get(`/installers/${user.uid}`);
  const old = await world.meterIn('assigned', { installer: user });
  const current = await correct(old);
  await report(user, old);
  await report(colleague, current);
  expect(await profile()).toMatchObject({
    workload: { undelivered: 1 },
    presence: { unsent: 2, lastContactAt: expect.any(String) },
  });

  await report(user, current);
  expect((await profile()).workload.undelivered).toBe(0);
  await move(supervisor, current, 'assigned', { installerId: colleague.uid });
  expect((await supervisor.get(`/meters/${old.serial}`)).deliveredAt).toBeNull();
});

test('a long list of jobs comes in parts', async () => {
  const { staff, supervisor, company } = world;
  const user = await world.join('Busy Bola', 'installer', company.id);
  const serials = await world.register(101);
  await staff.post('/allocations', { serials, mapOrgId: company.id });
  await Promise.all(serials.map((serial) => correct({ serial })));
  await supervisor.post('/assignments', {
    installerId: user.uid,
    meters: serials.map((serial) => ({ serial, expectedVersion: 2 })),
  });
  const first = await user.post('/jobs/sync', { held: [] });
  const second = await user.post('/jobs/sync', { held: pairs(first.changed) });
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.changed, ...second.changed].map(({ serial }) => serial)).toEqual(serials);
});
