import { expect, test } from 'vitest';
import { edit, install, move, newPhoto, reread } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const installNew = async (values, photos) =>
  install(world.installer, await world.meterIn('in_progress'), values, photos);
const valuesOf = ({ reading, sealNo, accountNo }) => ({ reading, sealNo, accountNo });
const amend = ({ meter, ...record }, changes, headers) =>
  world.installer.post(
    `/meters/${meter.serial}/amendments`,
    { expectedVersion: meter.version, ...valuesOf(record), ...changes },
    headers,
  );
const stored = async ({ meter }) => (await reread(world.staff, meter)).installations.at(-1);

test('the reviewer sees the first values and the latest, and History has each change', async () => {
  const record = await installNew({ reading: 125 });
  const once = await amend(record, { reading: '12,5' });
  const twice = await amend({ ...record, meter: once }, { reading: 12.5, sealNo: 'S-2' });

  const story = await reread(world.staff, twice);
  expect(story).toMatchObject({ ...twice, status: 'installed', version: record.meter.version + 2 });
  expect(story.installations).toMatchObject([
    { id: record.id, reading: 12.5, sealNo: 'S-2', original: valuesOf(record), capturedAt: record.capturedAt },
  ]);
  expect(story.history.slice(-2).map(({ correction, changes }) => [correction, changes])).toEqual([
    ['amend', { reading: { from: 125, to: 12.5 } }],
    ['amend', { sealNo: { from: record.sealNo, to: 'S-2' } }],
  ]);
});

test.each(['verified', 'rejected'])('values that changed under the reviewer cannot be %s', async (verdict) => {
  const { staff } = world;
  const record = await installNew();
  const listener = await staff.listen();
  const amended = await amend(record, { reading: 13 });
  expect(await drain(listener)).toMatchObject([{ type: 'meter.updated', version: amended.version }]);

  const review = (meter) => move(staff, meter, verdict, { reason: 'Blurred.' });
  expect(await refusalOf(review(record.meter))).toMatchObject({
    status: 409,
    message: expect.stringContaining('Ife Fitter corrected'),
  });
  const reviewed = await review(amended);
  expect(await refusalOf(amend({ ...record, meter: amended }, { reading: 14 }))).toMatchObject({ status: 409 });
  expect(await refusalOf(amend({ ...record, meter: reviewed }, { reading: 14 }))).toMatchObject({ status: 403 });
  expect(await stored(record)).toMatchObject({ reading: 13, reviewStatus: verdict });
});

test('of an amendment and a review at once, one lands', async () => {
  const record = await installNew();
  expect(await statusesOf([amend(record, { reading: 13 }), move(world.staff, record.meter, 'verified')])).toEqual([
    200, 409,
  ]);
  const { reading, reviewStatus } = await stored(record);
  expect(reading).toBe(reviewStatus === 'verified' ? record.reading : 13);
});

test('an amendment lands once however often it is sent, and is no second install', async () => {
  const { supervisor, installer } = world;
  const record = await installNew();
  const figures = async () => [
    (await supervisor.get(`/installers/${installer.uid}`)).record,
    await supervisor.get('/dashboard'),
  ];
  const before = await figures();
  const send = () => amend(record, { reading: 13 }, { 'idempotency-key': record.id });
  const [first, copy] = await Promise.all([send(), send()]);
  expect([copy, await figures()]).toEqual([first, before]);
  await move(world.staff, first, 'verified');
  expect(await send()).toEqual(first);
});

test('the flags follow the new values, and those about place, photo and details stay', async () => {
  const photo = await newPhoto();
  await installNew({ sealNo: 'S-TAKEN' }, [photo]);
  const meter = await world.meterIn('in_progress');
  await edit(world.supervisor, meter, { address: '9 New Road' });
  const record = await install(
    world.installer,
    meter,
    { accountNo: 'TYPO', accuracyM: 80, seenRevision: meter.revision },
    [photo],
  );
  expect(record.flags).toEqual(['low_accuracy', 'account_mismatch', 'details_changed', 'photo_reused']);
  await amend(record, { accountNo: meter.customer.accountNo, sealNo: 'S-TAKEN' });
  expect((await stored(record)).flags).toEqual(['low_accuracy', 'details_changed', 'seal_reused', 'photo_reused']);
  expect((await installNew({ sealNo: record.sealNo })).flags).toEqual([]);
});

test('an earlier, rejected attempt is left as it was', async () => {
  const { supervisor, installer } = world;
  const again = await move(supervisor, await world.meterIn('rejected'), 'assigned', { installerId: installer.uid });
  await amend(await install(installer, await move(installer, again, 'in_progress')), { reading: 13 });
  expect((await reread(supervisor, again)).installations.map(({ reading }) => reading)).toEqual([12.5, 13]);
});

test('a phone that asks keeps a record until it is reviewed', async () => {
  const { colleague, staff } = world;
  const meter = await world.meterIn('installed', { installer: colleague });
  const sync = (body) => colleague.post('/jobs/sync', { held: [], withUnreviewed: true, ...body });
  expect((await sync({ withUnreviewed: undefined })).changed).toEqual([]);
  expect((await sync()).changed).toMatchObject([{ installations: [{ reviewStatus: 'pending' }] }]);
  await move(staff, meter, 'verified');
  expect((await sync({ held: [[meter.serial, meter.revision]] })).gone).toEqual([meter.serial]);
});
