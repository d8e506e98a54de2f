import { move, reread } from '#testing/rollout.js';
import { expect, statusOf, test } from './fixtures.js';

const failedFor = async (rollout, reason) =>
  move(rollout.installer, await rollout.meterIn('in_progress'), 'failed', { reason });
const rowOf = (app, { serial }) => app.item(`rework-${serial}`);

test('a failure arrives live with who, where and why, and staff only read it', async ({ rollout, open }) => {
  const app = await open(rollout.supervisor, '/rework');
  const staff = await open(rollout.staff, `/rework?orgId=${rollout.company.id}`);
  await expect(app.text('No rework')).toBeVisible();
  await rollout.meterIn('failed', { supervisor: rollout.rivalSupervisor, installer: rollout.rivalInstaller });
  const meter = await failedFor(rollout, 'customer_absent');
  for (const reader of [app, staff])
    await expect(rowOf(reader, meter)).toContainText(/Customer absent.*14 Lantern Close.*Ife Fitter/);
  await expect(staff.item(/^rework-/)).toHaveCount(1);
  await expect(staff.button(/Assign again/)).toHaveCount(0);

  await app.tap(`Assign again, ${meter.serial}`);
  await app.tap('Another day');
  await app.fill({ Date: '2031-02-03' });
  await app.choice(/Ife Fitter/).click();
  await app.tap('Assign to Ife Fitter');
  for (const reader of [app, staff]) await expect(reader.text('No rework')).toBeVisible();
  expect(await reread(rollout.installer, meter)).toMatchObject({ status: 'assigned', plannedDate: '2031-02-03' });
});

test('a faulty meter is changed from its row', async ({ rollout, open }) => {
  const meter = await failedFor(rollout, 'meter_faulty');
  const spare = await rollout.spareMeter();
  const app = await open(rollout.supervisor, '/rework');
  await app.tap(`Change meter, ${meter.serial}`);
  await app.choice(new RegExp(spare.serial)).click();
  await app.tap(`Go on with ${spare.serial}`);
  await app.tap('Change meter');
  await expect(app.toast()).toContainText(`${meter.serial} is withdrawn.`);
  await expect(app.text('No rework')).toBeVisible();
  expect(await reread(rollout.installer, spare)).toMatchObject({ status: 'assigned', jobId: meter.jobId });
});

test('an address that was not found is corrected first', async ({ rollout, open }) => {
  const meter = await failedFor(rollout, 'address_not_found');
  const app = await open(rollout.supervisor, '/rework');
  await app.tap(`Correct the address, ${meter.serial}`);
  await app.fill({ Latitude: '6.61' });
  await app.tap('Save details');
  await expect(app.button('Assign again')).toBeVisible();
  await app.tap('Back');
  await expect(rowOf(app, meter)).toContainText('The address or pin has been changed since.');
  await expect(app.button(/Correct the address/)).toBeHidden();
});

test('many are assigned again at once, without those that need more or were mended', async ({ rollout, open }) => {
  const meters = [await rollout.meterIn('failed'), await rollout.meterIn('rejected')];
  const [faulty, mended] = [await failedFor(rollout, 'meter_faulty'), await rollout.meterIn('failed')];
  const app = await open(rollout.supervisor, '/rework');
  await expect(rowOf(app, meters[1])).toContainText('The seal is not in the photo.');
  await app.select(meters[0].serial);
  await app.tap('Select all');
  await app.tap('Leave them out');
  await move(rollout.supervisor, mended, 'assigned', { installerId: rollout.installer.uid });
  await expect(app.text('1 meter can no longer be assigned again')).toBeVisible();
  await app.tap('Assign again');
  await app.choice(/Jide Joiner/).click();
  await app.tap('Assign to Jide Joiner');
  await expect(app.toast()).toContainText('2 meters assigned to Jide Joiner.');
  expect((await rollout.colleague.get('/meters')).items).toMatchObject(meters.map(({ serial }) => ({ serial })));
  expect(await statusOf(rollout, faulty.serial)).toBe('failed');
});

test('a profile’s count opens exactly that rework, and a colleague who mends first is not overruled', async ({
  rollout,
  open,
}) => {
  const { supervisor, installer, colleague } = rollout;
  const meter = await rollout.meterIn('failed', { installer: colleague });
  await rollout.meterIn('assigned', { installer: colleague });
  await rollout.meterIn('failed');
  const app = await open(supervisor, `/installers/${colleague.uid}`);
  await app.tap(/1 job to rework/);
  await expect(app.item(/^rework-/)).toHaveText([new RegExp(meter.serial)]);
  await app.tap(`Assign again, ${meter.serial}`);
  await expect(app.choice(/open job/).first()).toContainText(/Jide Joiner.*Made the last visit/);
  await move(supervisor, meter, 'assigned', { installerId: installer.uid });
  await expect(app.dialog()).toContainText('Nothing is left to assign');
});
