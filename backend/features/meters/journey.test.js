import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRollout } from '#testing/rollout.js';
import { startStandIn } from '#testing/stand-in.js';

let backend, rollout;
beforeAll(async () => {
  backend = await startStandIn();
  rollout = await startRollout(backend);
});
afterAll(() => backend.close());

test('a meter goes from batch to verified, and every view agrees', async () => {
  const { staff, supervisor, installer, meterIn } = rollout;
  const watching = await supervisor.listen();
  const { serial } = await meterIn('verified');

  const detail = await installer.get(`/meters/${serial}`);
  const steps = ['allocated', 'assigned', 'in_progress', 'installed', 'verified'];
  expect(detail.history.map(({ to }) => to)).toEqual(steps);
  expect(detail.installations).toMatchObject([{ reviewStatus: 'verified', reviewedBy: staff.uid, flags: [] }]);
  expect((await staff.get('/meters?search=0001')).items).toMatchObject([{ serial, installerName: 'Ife Fitter' }]);
  expect((await staff.get('/dashboard')).installsPerDay.at(-1).count).toBe(1);
  expect(await supervisor.get(`/installers/${installer.uid}`)).toMatchObject({
    counts: { verified: 1 },
    record: { installs: 1, reviewed: 1, firstTimePasses: 1, workedDays: 1 },
  });
  expect((await supervisor.get('/notifications')).items.map(({ type }) => type)).toEqual([
    'verified',
    'installed',
    'allocated',
  ]);
  await expect.poll(() => [...new Set(watching.ofType('meter.updated').map(({ status }) => status))]).toEqual(steps);
});
