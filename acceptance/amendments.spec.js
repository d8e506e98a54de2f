import { correct, CUSTOMER, edit, installForm, move } from '#testing/rollout.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

const ELSEWHERE = { address: '3 Harbour Road, Apapa', lat: 6.45, lng: 3.36 };

const storyOf = ({ staff }, serial) => staff.get(`/meters/${serial}`);
const recordOf = async (rollout, serial) => (await storyOf(rollout, serial)).installations.at(-1);

async function amend(app, values) {
  await app.tap('Correct the record');
  await app.fill(values);
  await app.tap('Save correction');
}

test('a record is corrected with no signal, while it still waits and after it was sent', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await expect(app.button('Complete installation')).toBeVisible();
  await goOffline(app);
  await app.submitInstallation(serial);
  await amend(app, { 'Initial reading': '' });
  await expect(app.dialog().getByRole('alert')).toContainText('Enter the reading');
  await app.fill({ 'Initial reading': '21,5' });
  await app.tap('Save correction');
  await expect(app.region('Installation record')).toContainText('21.5');
  await app.tap(/^2 pending/);
  await expect(app.text(`Correction · ${serial}`)).toBeVisible();
  await app.tap('Back');
  await goOnline(app);
  await expect(app.text('Record corrected')).toBeVisible();

  await goOffline(app);
  await app.tap('Back');
  await app.tab('Map');
  await expect(app.text('No jobs to show')).toBeVisible();
  await app.tab('Jobs');
  await app.text('Finished').click();
  await expect(app.text('Installed, waiting for review · 1')).toBeVisible();
  await app.item(`job-${serial}`).click();
  await amend(app, { 'Seal number': 'S-2' });
  await goOnline(app);
  await expect
    .poll(() => recordOf(rollout, serial))
    .toMatchObject({ reading: 21.5, sealNo: 'S-2', original: { reading: 12.5 } });
});

test('correcting the seal leaves a reading with three decimals as it is', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('installed', { record: { reading: 12.345 } });
  await amend(await open(rollout.installer, `/meters/${serial}`), { 'Seal number': 'S-2' });
  await expect.poll(() => recordOf(rollout, serial)).toMatchObject({ reading: 12.345, sealNo: 'S-2' });
});

test('a correction that a review overtakes is said to be too late, whether queued or being typed', async ({
  rollout,
  open,
}) => {
  const meter = await rollout.meterIn('installed');
  const typing = await open(rollout.installer, `/meters/${meter.serial}`);
  await typing.tap('Correct the record');
  const app = await open(rollout.installer, `/meters/${meter.serial}`);
  await expect(app.button('Correct the record')).toBeVisible();
  await goOffline(app);
  await amend(app, { 'Initial reading': '99' });
  await move(rollout.staff, meter, 'verified');
  await expect(typing.dialog()).toContainText('no longer waiting for review');
  await expect(typing.button('Save correction')).toBeDisabled();

  await goOnline(app);
  await app.tap(/^1 record not saved/);
  await expect(app.text(/^This record was \w+ before your correction arrived/)).toBeVisible();
  await expect(app.text(/reassigned/)).toBeHidden();
});

test('a start is undone with no signal, and asks only when a form would be cleared', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await app.tap('Complete installation');
  await app.tap('Back');
  await goOffline(app);
  await app.tap('Undo start');
  await app.tap('Back');
  await expect(app.text('Assigned · 1')).toBeVisible();

  await app.item(`job-${serial}`).click();
  await app.tap('Start');
  await app.fillInstallation(serial);
  await app.tap('Back');
  await app.tap('Undo start');
  await app.tap('Clear and undo');
  await app.tap('Start');
  await app.tap('Complete installation');
  await expect(app.field('Seal number')).toHaveValue('');
  await app.tap(/^4 pending/);
  await expect(app.text(`Undo start · ${serial}`)).toHaveCount(2);
  await expect(app.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await goOnline(app);
  await expect
    .poll(async () => (await storyOf(rollout, serial)).history.slice(3).map(({ correction, to }) => correction ?? to))
    .toEqual(['undo_start', 'in_progress', 'undo_start', 'in_progress']);
});

for (const approximate of [false, true]) {
  test(`the form points out what will be flagged at an ${approximate ? 'approximate' : 'exact'} pin, and lets it go`, async ({
    rollout,
    open,
  }) => {
    const { serial } = await rollout.meterIn('in_progress', { customer: { ...ELSEWHERE, approximate } });
    const app = await open(rollout.installer, `/meters/${serial}`);
    await app.fillInstallation(serial);
    await app.fill({ 'Customer account number': 'AC-1' });
    await expect(app.text('GPS fix ±8 m')).toBeVisible();
    await expect(app.text(new RegExp(`on file is ${CUSTOMER.accountNo}`))).toBeInViewport();
    await expect(app.text(/You are 17 km from the address/)).toBeVisible({ visible: !approximate });
    await app.tap('Submit installation');
    await expect
      .poll(() => recordOf(rollout, serial))
      .toMatchObject({ flags: [...(approximate ? [] : ['far_from_address']), 'account_mismatch'] });
  });
}

test('an account number that was cut short is pointed out before it goes', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await app.fillInstallation(serial);
  await app.fill({ 'Customer account number': CUSTOMER.accountNo.slice(0, -1) });
  await app.tap('Submit installation');
  await expect(app.page.getByRole('alert')).toContainText('Not submitted yet');
  await expect(app.text(/on file is/)).toBeVisible();
  await app.tap('Submit installation');
  await expect.poll(() => statusOf(rollout, serial)).toBe('installed');
});

test('the serial of another job is said to be that customer’s', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const other = await rollout.meterIn('assigned', { customer: { name: 'Bola Neighbour', ...ELSEWHERE } });
  const app = await open(rollout.installer, `/meters/${serial}/install`);
  await app.fill({ 'Serial on the meter': other.serial.replace('04', '04 ') });
  await app.tap('Submit installation');
  await expect(app.page.getByRole('alert').first()).toHaveText(
    `This is the meter for Bola Neighbour, ${ELSEWHERE.address}. This job needs ${serial}.`,
  );
  await expect(app.text('Enter the seal number.')).toBeVisible();
});

for (const [choice, address, flags] of [
  ['has not taken', CUSTOMER.address, ['details_changed']],
  ['has taken', ELSEWHERE.address, ['far_from_address']],
]) {
  test(`an install is judged by what was seen when its installer ${choice} the new details`, async ({
    rollout,
    open,
  }) => {
    const meter = await rollout.meterIn('in_progress');
    const app = await open(rollout.installer, `/meters/${meter.serial}`);
    await app.fillInstallation(meter.serial);
    await edit(rollout.supervisor, meter, ELSEWHERE);
    const notice = app.button('Changed since you began: address and pin');
    await expect(notice).toBeInViewport();
    await app.page.reload();
    await expect(notice).toBeInViewport();
    if (choice === 'has taken') {
      await notice.click();
      await expect(app.dialog()).toContainText(ELSEWHERE.address);
      await app.tap('Use these');
      await expect(notice).toBeHidden();
    }
    await app.tap('Submit installation');
    await expect.poll(() => recordOf(rollout, meter.serial)).toMatchObject({ customer: { address }, flags });
  });
}

test('the notification of an edit opens the job, which says what to check', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('assigned');
  await edit(rollout.supervisor, meter, { accountNo: 'AC-2', note: 'Side gate.' });
  const app = await open(rollout.installer, '/notifications');
  await app.tap(/new details \(account number, note\)/);
  await expect(app.text('Check the account number, note.')).toBeVisible();
});

test('the notification of a recall of several meters names them', async ({ rollout, open }) => {
  const recalled = [await rollout.meterIn('allocated'), await rollout.meterIn('allocated')];
  const kept = await rollout.meterIn('allocated');
  await correct(rollout.staff, 'recall', recalled);
  const app = await open(rollout.supervisor, '/notifications');
  await app.tap(/2 meters recalled/);
  for (const { serial } of recalled) await expect(app.item(`gone-${serial}`)).toContainText('Left your company');
  await expect(app.text(kept.serial)).toBeHidden();
});

for (const replacement of ['allocated', 'assigned']) {
  test(`a job that takes an ${replacement} meter says so, and leads to it`, async ({ rollout, open }) => {
    const meter = await rollout.meterIn('in_progress');
    const { serial } = await rollout.meterIn(replacement, { customer: { name: 'Bola Neighbour' } });
    const app = await open(rollout.installer, `/meters/${meter.serial}`);
    await app.fillInstallation(meter.serial);
    await correct(rollout.supervisor, 'change_meter', [meter], { replacement: serial });
    await expect(app.text('This job has been given another meter. Do not fit this one.')).toBeVisible();
    await app.tap('Submit installation');
    await app.tap(`Open ${serial}`);
    await expect(app.text(`Fit ${serial} here, not ${meter.serial}.`)).toBeVisible();
    await expect(app.text(`${meter.serial} may already be on a wall`)).toBeVisible();
    expect(await recordOf(rollout, meter.serial)).toBeUndefined();
  });
}

test('a job shows its failure on an earlier meter', async ({ rollout, open }) => {
  const faulty = await move(rollout.installer, await rollout.meterIn('in_progress'), 'failed', {
    reason: 'meter_faulty',
  });
  const { serial } = await rollout.meterIn('allocated');
  await correct(rollout.supervisor, 'change_meter', [faulty], { replacement: serial });
  const app = await open(rollout.installer, '/notifications');
  await app.tap(/meter changed from/);
  await expect(app.region('Customer')).toContainText(new RegExp(`Failed .*, with meter ${faulty.serial}Meter faulty`));
});

test('the new holder is told that the meter may already be on a wall', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('in_progress');
  await move(rollout.supervisor, meter, 'assigned', { installerId: rollout.colleague.uid });
  const app = await open(rollout.colleague, `/meters/${meter.serial}`);
  await expect(app.button('Start')).toBeVisible();
  await rollout.installer.call('POST', '/installations', await installForm(meter));
  await expect(app.text(`${meter.serial} may already be on a wall`)).toBeVisible();
});
