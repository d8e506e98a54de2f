import { expect, test } from 'vitest';
import { correct, install, move, reread } from '#testing/rollout.js';
import { refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const change = (meter, { serial }, more) =>
  correct(world.supervisor, 'change_meter', meter, { replacement: serial, ...more });
const jobOf = ({ jobId, customer, note, plannedDate, installerId, startedAt }) => ({
  jobId,
  customer,
  note,
  plannedDate,
  installerId,
  startedAt,
});
const newestFor = async (user) => (await user.get('/notifications')).items[0];

test.each([
  ['allocated', 'allocated'],
  ['assigned', 'assigned'],
  ['in_progress', 'in_progress'],
  ['failed', 'assigned'],
  ['rejected', 'assigned'],
])('a job that is %s takes a spare meter as %s, and each meter names the other', async (from, status) => {
  const { supervisor } = world;
  const old = await world.meterIn(from, { customer: { note: 'Side gate', plannedDate: '2031-01-01' } });
  const spare = await world.spareMeter();
  const replies = await change(old, spare);
  const stored = [await reread(supervisor, old), await reread(supervisor, spare)];

  expect(replies).toMatchObject([
    { ...jobOf(spare), status: 'allocated' },
    { ...jobOf(old), status, deliveredAt: null },
  ]);
  expect(stored).toMatchObject(replies);
  expect(stored.map(({ history }) => history.at(-1).otherSerial)).toEqual([spare.serial, old.serial]);
  expect(stored.map(({ jobs }) => jobs)).toMatchObject([[{ id: old.jobId }], [{ id: old.jobId }]]);
  expect(await supervisor.get(`/jobs/${old.jobId}`)).toMatchObject({ serial: spare.serial });
});

test('two open jobs exchange meters, and each installer keeps their customer', async () => {
  const { installer, colleague, meterIn } = world;
  const first = await meterIn('in_progress', { customer: { name: 'Ada First' } });
  const second = await meterIn('assigned', { installer: colleague, customer: { name: 'Bola Second' } });
  await change(first, second);

  for (const [holder, was, now] of [
    [installer, first, second],
    [colleague, second, first],
  ]) {
    const job = await reread(holder, now);
    expect(job).toMatchObject({ ...jobOf(was), status: was.status });
    expect(JSON.stringify(job)).not.toContain(now.customer.name);
    expect(await newestFor(holder)).toMatchObject({ type: 'corrected', meterSerial: now.serial });
    expect(await refusalOf(reread(holder, was))).toMatchObject({ status: 404, onceHeld: true });
  }
});

test('an install that was queued before an exchange never lands on the other customer', async () => {
  const { installer, meterIn } = world;
  const [first, second] = [await meterIn('in_progress'), await meterIn('in_progress')];
  await change(first, second);
  expect(await refusalOf(install(installer, first))).toMatchObject({ status: 409 });
  for (const meter of [first, second])
    expect(await reread(installer, meter)).toMatchObject({
      installations: [],
      refusedRecords: [{ serial: first.serial }],
    });
});

test('a rejected record stays with its meter and its job, whose holder still reads why', async () => {
  const { staff, supervisor, installer } = world;
  const rejected = await world.meterIn('rejected');
  const [, meter] = await change(rejected, await world.spareMeter());
  expect((await reread(installer, meter)).jobHistory).toContainEqual(
    expect.objectContaining({ meterSerial: rejected.serial, to: 'rejected', reason: 'The seal is not in the photo.' }),
  );

  const record = await install(installer, await move(installer, meter, 'in_progress'));
  await move(staff, record.meter, 'verified');
  expect((await reread(supervisor, rejected)).installations).toMatchObject([{ reviewStatus: 'rejected' }]);
  expect((await supervisor.get(`/jobs/${rejected.jobId}`)).installations).toMatchObject([
    { meterSerial: rejected.serial, reviewStatus: 'rejected' },
    { meterSerial: meter.serial, reviewStatus: 'verified', flags: [] },
  ]);
});

test('the replacement is a spare or an open job of the same company, as the supervisor saw it', async () => {
  const { staff, meterIn, spareMeter } = world;
  const meter = await meterIn('assigned');
  const unfit = [
    [422, meter],
    [422, await meterIn('failed')],
    [422, await meterIn('rejected')],
    [403, await meterIn('installed')],
    [403, await meterIn('registered')],
    [403, await spareMeter(world.rival.id)],
    [403, (await correct(staff, 'withdraw', await spareMeter()))[0]],
    [403, { serial: 'UNKNOWN1' }],
    [409, await spareMeter(), { replacementVersion: 1 }],
  ];
  for (const [status, replacement, more] of unfit)
    expect(await refusalOf(change(meter, replacement, more)), replacement.status).toMatchObject({ status });
  expect(await reread(staff, meter)).toMatchObject(meter);
});

test('a failed job does not go out again to a disabled installer', async () => {
  const installer = await world.join('Gone Away', 'installer', world.company.id);
  const meter = await world.meterIn('failed', { installer });
  await world.staff.patch(`/users/${installer.uid}`, { status: 'disabled' });
  expect((await refusalOf(change(meter, await world.spareMeter()))).message).toContain('Assign it to another first');
});

test('of two jobs that take one spare at once, one gets it', async () => {
  const spare = await world.spareMeter();
  const meters = [await world.meterIn('assigned'), await world.meterIn('assigned')];
  const both = meters.map((meter) => change(meter, spare, { replacementVersion: spare.version }));
  expect(await statusesOf(both)).toEqual([200, 409]);
});
