import { expect, test } from 'vitest';
import { copyMeter } from '#testing/bulk.js';
import { correct, CUSTOMER, edit, install, move, reread } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';
import { MOST_STOPS } from './day.js';

const world = sharedRollout();
const [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY] = ['06', '07', '08', '09', '10'].map((day) => `2031-03-${day}`);
const lagos = (day, time) => new Date(`${day}T${time}+01:00`).toISOString();
const itIs = (day, time) => world.backend.setClock(Date.parse(lagos(day, time)));

/** A new installer, on Thursday, with the means to work at given times. */
async function hire(name) {
  itIs(THURSDAY, '17:00');
  const installer = await world.join(name, 'installer', world.company.id);
  const fixAt = (at) => ({ lat: CUSTOMER.lat, lng: CUSTOMER.lng, accuracyM: 5, at });
  return {
    installer,
    job: (plannedDate) => world.meterIn('assigned', { installer, customer: { plannedDate } }),
    start: (meter, at) => move(installer, meter, 'in_progress', { location: fixAt(at) }),
    fail: (meter, at) => move(installer, meter, 'failed', { reason: 'no_supply', location: fixAt(at) }),
    fit: async (meter, capturedAt) => (await install(installer, meter, { capturedAt })).meter,
    profile: () => world.supervisor.get(`/installers/${installer.uid}`),
    on: (day) => world.supervisor.get(`/installers/${installer.uid}/days/${day}`),
  };
}

test('a Friday with a failure, an undone start, an amendment and a job that went to a colleague', async () => {
  const { supervisor, staff, colleague } = world;
  const { installer, job, start, fail, fit, profile } = await hire('Femi Friday');
  const jobs = [];
  for (const day of [FRIDAY, FRIDAY, FRIDAY, FRIDAY, FRIDAY, THURSDAY, SATURDAY, MONDAY]) jobs.push(await job(day));
  const [fitted, failed, undone, taken, current, overdue] = jobs;

  itIs(FRIDAY, '12:00');
  const report = await fail(await start(failed, lagos(FRIDAY, '09:05')), lagos(FRIDAY, '09:15'));
  const record = await fit(await start(fitted, lagos(FRIDAY, '08:00')), lagos(FRIDAY, '08:40'));
  const amendment = { expectedVersion: record.version, reading: 3, sealNo: 'S-1', accountNo: 'A-1' };
  await installer.post(`/meters/${fitted.serial}/amendments`, amendment);
  await move(staff, await reread(staff, fitted), 'verified');
  await correct(installer, 'undo_start', await start(undone, lagos(FRIDAY, '09:30')));
  const corrected = await edit(supervisor, await reread(supervisor, report), { name: 'Someone Else' });
  for (const meter of [corrected, taken]) await move(supervisor, meter, 'assigned', { installerId: colleague.uid });
  await start(current, lagos(FRIDAY, '11:00'));

  const { day, workload, plannedTomorrow } = await profile();
  expect(day).toMatchObject([
    { serial: fitted.serial, status: 'verified', startedAt: lagos(FRIDAY, '08:00'), minutes: 40, gapMinutes: null },
    { serial: failed.serial, status: 'failed', reason: 'no_supply', gapMinutes: 25, customer: { name: CUSTOMER.name } },
    { serial: current.serial, status: 'in_progress', finishedAt: null, gapMinutes: 105 },
    { serial: overdue.serial, status: 'assigned' },
    { serial: undone.serial, status: 'assigned', startedAt: null, number: 5 },
  ]);
  expect(workload).toMatchObject({ doneToday: 1, failedToday: 1, leftToday: 3, plannedToday: day.length });
  expect(plannedTomorrow).toBe(1);
});

test('a weekend’s work that arrives on Monday falls on the days on which it ended', async () => {
  const { job, start, fail, fit, profile, on } = await hire('Wale Weekend');
  const [before, across] = [await job(FRIDAY), await job(FRIDAY)];
  itIs(MONDAY, '07:00');
  await fail(await start(before, lagos(FRIDAY, '23:00')), lagos(FRIDAY, '23:30'));
  await fit(await start(across, lagos(FRIDAY, '23:45')), lagos(SATURDAY, '00:15'));

  expect(await on(FRIDAY)).toMatchObject({ done: 0, failed: 1, stops: [{ serial: before.serial }] });
  expect(await on(SATURDAY)).toMatchObject({
    done: 1,
    stops: [{ serial: across.serial, minutes: 30, arrivedAt: expect.stringContaining(MONDAY) }],
  });
  expect(await on(SUNDAY)).toEqual({ done: 0, failed: 0, stops: [] });
  expect((await profile()).day).toEqual([]);
});

test('a second visit is a stop of its own, and keeps its start through a change of meter', async () => {
  const { supervisor } = world;
  const { installer, job, start, fail, fit, profile } = await hire('Tobi Twice');
  const [meter, spare] = [await job(FRIDAY), await world.spareMeter()];
  itIs(FRIDAY, '09:00');
  const failed = await fail(await start(meter, lagos(FRIDAY, '08:00')), lagos(FRIDAY, '08:10'));
  const again = await move(supervisor, failed, 'assigned', { installerId: installer.uid });
  itIs(FRIDAY, '10:10');
  await correct(supervisor, 'change_meter', await start(again, lagos(FRIDAY, '10:00')), { replacement: spare.serial });
  itIs(FRIDAY, '11:00');
  await fit(await reread(installer, spare), lagos(FRIDAY, '10:50'));
  expect((await profile()).day).toMatchObject([
    { serial: meter.serial, status: 'failed' },
    { serial: spare.serial, status: 'installed', minutes: 50, gapMinutes: 110 },
  ]);
});

test('a day of thousands lists its first stops, and counts them all', async () => {
  const { job, profile } = await hire('Bisi Busy');
  await copyMeter(world.backend, (await job(THURSDAY)).serial, Array(4999).fill(CUSTOMER));
  const { day, workload } = await profile();
  expect([day.length, workload.leftToday]).toEqual([MOST_STOPS, 5000]);
});

test('an installer gets the figures that their supervisor sees of them, and nobody else’s', async () => {
  const { installer, colleague, supervisor, meterIn } = world;
  for (const status of ['verified', 'rejected', 'failed']) await meterIn(status);
  await meterIn('installed', { installer: colleague });
  const { record } = await supervisor.get(`/installers/${installer.uid}?days=7`);
  expect(record).toMatchObject({ installs: 2, failures: 1 });
  expect(await installer.get('/me/record?days=7')).toEqual({ days: 7, record });
  expect(await refusalOf(installer.get(`/installers/${installer.uid}`))).toMatchObject({ status: 403 });
});
