import { CUSTOMER, install, move } from '#testing/rollout.js';
import { expect, test } from './fixtures.js';

const WARNING = 'This job has been reassigned. Do not fit the meter.';

test('an installer whose open job is reassigned is told at once', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('in_progress');
  const onDetail = await open(rollout.installer, `/meters/${meter.serial}`);
  const onForm = await open(rollout.installer, `/meters/${meter.serial}/install`);
  await onForm.fill({ 'Seal number': 'S-77' });
  await move(rollout.supervisor, meter, 'assigned', { installerId: rollout.colleague.uid });
  for (const app of [onDetail, onForm]) await expect(app.text(WARNING)).toBeVisible();
  await expect(onDetail.button('Complete installation')).toBeHidden();
  await expect(onForm.field('Seal number')).toHaveValue('S-77');
});

test('a reviewer sees that a colleague has just verified the record', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('installed');
  const app = await open(rollout.staff, `/meters/${meter.serial}`);
  await expect(app.button('Verify')).toBeVisible();
  await move(await rollout.join('Second Reviewer', 'staff', rollout.staff.orgId), meter, 'verified');
  await expect(app.text(/^Second Reviewer verified this record at \d\d:\d\d\.$/)).toBeVisible();
  await expect(app.button(/^(Verify|Reject)$/)).toHaveCount(0);
});

test('a selection says which meters can no longer be assigned, and assigns the rest', async ({ rollout, open }) => {
  const [fitted, taken, free] = [
    await rollout.meterIn('in_progress'),
    await rollout.meterIn('allocated'),
    await rollout.meterIn('allocated'),
  ];
  const app = await open(rollout.supervisor, '/stock');
  for (const { serial } of [fitted, taken, free]) await app.select(serial);
  await install(rollout.installer, fitted);
  await move(rollout.supervisor, taken, 'assigned', { installerId: rollout.installer.uid });
  await expect(app.text('2 meters can no longer be assigned')).toBeVisible();
  await expect(app.text(`${fitted.serial} is now installed. ${taken.serial} has gone to Ife Fitter.`)).toBeVisible();

  await app.tap('Assign');
  await app.choice(/Jide Joiner/).click();
  await app.tap('Assign to Jide Joiner');
  await expect
    .poll(async () => (await rollout.colleague.get('/meters')).items)
    .toMatchObject([{ serial: free.serial }]);
});

test('the picker leaves out a meter whose job a colleague releases', async ({ rollout, open }) => {
  // An install gives its installer a place, from which the picker measures to each job.
  await rollout.meterIn('installed');
  const [kept, { serial, version }] = [await rollout.meterIn('allocated'), await rollout.meterIn('allocated')];
  const app = await open(rollout.supervisor, '/stock');
  for (const one of [kept.serial, serial]) await app.select(one);
  await app.tap('Assign');
  await app.choice(/Ife Fitter/).click();
  const meters = [{ serial, expectedVersion: version }];
  await rollout.supervisor.post('/corrections', { kind: 'release', reason: 'Wrong meter', meters });
  await expect(app.dialog()).toContainText(`1 meter changed meanwhile, and is left out: ${serial}.`);
  await app.tap('Assign to Ife Fitter');
  await expect(app.toast()).toContainText('1 meter assigned to Ife Fitter.');
});

test('a colleague’s edit fills the other fields, and leaves what is being typed', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  await app.fill({ 'Note for the installer': 'Ring twice' });
  await rollout.supervisor.put(`/meters/${serial}/customer`, { ...CUSTOMER, name: 'Chidinma Obiora', note: 'Theirs' });
  await expect(app.field('Customer name')).toHaveValue('Chidinma Obiora');
  await expect(app.field('Note for the installer')).toHaveValue('Ring twice');
  await expect(app.field('Note for the installer')).toBeFocused();

  await app.tap('Back');
  await expect(app.dialog()).toContainText('Leave without saving?');
});

test('a scrolled list stays put when rows above it leave', async ({ rollout, open }) => {
  const serials = await rollout.register(130);
  const app = await open(rollout.staff, '/meters?status=registered');
  const row = app.item(`meter-${serials[70]}`);
  await app.item(`meter-${serials[2]}`).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 150 });
  }).toPass({ intervals: [0] });
  await row.scrollIntoViewIfNeeded();
  await app.select(serials[70]);
  await expect(app.text('1 selected')).toBeVisible();
  const { y } = await row.boundingBox();

  await rollout.staff.post('/allocations', {
    serials: [...serials.slice(0, 10), serials[71]],
    mapOrgId: rollout.company.id,
  });
  await expect(app.item(`meter-${serials[71]}`)).toHaveCount(0);
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - y)).toBeLessThan(2);
  await expect(row.getByRole('checkbox')).toBeChecked();
});

test('a row does not move under a finger', async ({ rollout, open }) => {
  const [first, second] = await rollout.register(3);
  const app = await open(rollout.staff, '/meters?status=registered');
  await app.item(`meter-${second}`).getByRole('button').hover();
  const refetched = app.page.waitForResponse(
    async (response) => response.url().includes('/meters?') && !(await response.text()).includes(first),
  );
  await app.page.mouse.down();
  await rollout.staff.post('/allocations', { serials: [first], mapOrgId: rollout.company.id });
  await refetched;
  await app.page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await app.page.mouse.up();
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(second);
  await app.tap('Back');
  await expect(app.item(`meter-${first}`)).toBeHidden();
});

test('a list that shrinks before its rows are measured raises no error', async ({ rollout, open }) => {
  const serials = await rollout.register(8);
  // The browser build measures a row on a zero timer, which a busy device runs late.
  const runTimersLate = () => {
    const onTime = window.setTimeout;
    window.setTimeout = (work, ms, ...rest) => onTime(work, ms || 1500, ...rest);
  };
  const app = await open(rollout.staff, '/meters', { prepare: (page) => page.addInitScript(runTimersLate) });
  await app.item(`meter-${serials[7]}`).waitFor();
  await app.fill({ 'Search by serial': serials[7] });
  await expect(app.item(/^meter-/)).toHaveCount(1);
  await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
});
