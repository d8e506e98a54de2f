import sharp from 'sharp';
import { CUSTOMER, move, reread } from '#testing/rollout.js';
import { drive, rememberSignIn } from './app-driver.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

const SMALL = { viewport: { width: 360, height: 640 } };

const assignTo = async ({ staff, supervisor }, { uid }, meter) =>
  move(supervisor, await reread(staff, meter), 'assigned', { installerId: uid });
const recordOf = async ({ staff }, meter) => (await reread(staff, meter)).installations[0];

async function openJob({ rollout, open }, status = 'in_progress') {
  const meter = await rollout.meterIn(status);
  const app = await open(rollout.installer, '/jobs', SMALL);
  await app.item(`job-${meter.serial}`).click();
  return { app, meter, serial: meter.serial };
}

async function signOut(app) {
  await app.tab('Profile');
  await app.tap('Sign out');
}

test('the status goes first, and the originals show as unsent until another tab has sent them', async ({
  rollout,
  backend,
  open,
}) => {
  const { app, meter, serial } = await openJob({ rollout, open });
  const served = async () => sharp(await rollout.staff.get((await recordOf(rollout, meter)).photoUrls[0])).metadata();
  backend.switchboard.fail(/originals/, { code: 'unavailable', times: Infinity });
  await app.submitInstallation(serial);
  await expect(app.text('1 photo to send · 0%')).toBeVisible();
  expect(await statusOf(rollout, serial)).toBe('installed');
  const preview = await served();
  expect(preview.size).toBeLessThanOrEqual(5000);

  await app.tap('Back');
  await signOut(app);
  await expect(app.dialog()).toContainText('1 item on this phone has not been sent');
  await app.page.reload();
  await app.tap(/^1 photo to send/);
  await expect(app.item(`install-${serial}`)).toContainText('1 photo to send · 0%');

  const second = drive(await app.page.context().newPage());
  await rememberSignIn(second.page, rollout.installer);
  await second.page.goto(`${backend.url}/app/jobs`);
  await expect(second.text(/photo to send/)).toBeVisible();
  await app.page.close();
  backend.switchboard.clear();
  await expect(second.text(/photo to send/)).toBeHidden();
  expect((await served()).width).toBeGreaterThan(preview.width);
});

test('a queued record is read and corrected in the Outbox, and lands though a second device started its job', async ({
  rollout,
  open,
}) => {
  const { app, meter, serial } = await openJob({ rollout, open }, 'assigned');
  await goOffline(app);
  await app.tap('Start');
  await app.submitInstallation(serial);
  await move(rollout.installer, meter, 'in_progress');
  await app.tap(/^2 pending/);
  await expect(app.item(`install-${serial}`)).toContainText(`SEAL-${serial}`);
  await app.tap('Correct the record');
  await app.fill({ 'Initial reading': '21,5' });
  await app.tap('Save correction');
  await expect(app.item(`install-${serial}`)).toContainText('21.5');

  await goOnline(app);
  await expect(app.text('Nothing is waiting to be sent')).toBeVisible();
  await expect(app.text(/not saved/i)).toBeHidden();
  expect(await reread(rollout.staff, meter)).toMatchObject({ installations: [{ reading: 21.5 }], refusedRecords: [] });
});

test('a dropped record stays readable, and one tap sends it when its job returns', async ({ rollout, open }) => {
  const { app, meter, serial } = await openJob({ rollout, open });
  await goOffline(app);
  await app.submitInstallation(serial);
  await app.tap('Back');
  await assignTo(rollout, rollout.colleague, meter);
  await goOnline(app);
  await app.tap('See the record');
  for (const words of ['Not saved', CUSTOMER.name, '12.5', `SEAL-${serial}`])
    await expect(app.item(`install-${serial}`)).toContainText(words);
  await expect(app.button('Send it now')).toBeHidden();

  await assignTo(rollout, rollout.installer, meter);
  await expect(app.button('Send it now')).toBeVisible();
  await app.tap('Back');
  await app.item(`job-${serial}`).click();
  await app.tap('Send it now');
  await expect
    .poll(() => reread(rollout.staff, meter))
    .toMatchObject({ status: 'installed', installations: [{ reading: 12.5 }], refusedRecords: [] });
  await expect(app.text(/not saved|on a wall/)).toHaveCount(0);
});

test('a dropped record’s message leads to it past other work, and says when its job is back', async ({
  rollout,
  open,
}) => {
  const next = await rollout.meterIn('in_progress');
  const { app, meter, serial } = await openJob({ rollout, open });
  await app.tap('Back');
  await app.item(`job-${next.serial}`).click();
  await app.fillInstallation(next.serial);
  await app.tap('Back');
  await app.tap('Back');
  await goOffline(app);
  await app.item(`job-${serial}`).click();
  await app.submitInstallation(serial);
  await app.tap('Back');
  await assignTo(rollout, rollout.colleague, meter);
  await goOnline(app);
  await app.tap('See the record');
  await expect(app.text(`SEAL-${serial}`)).toBeInViewport({ ratio: 1 });

  await app.tap('Back');
  await assignTo(rollout, rollout.installer, meter);
  await expect(app.text(/yours again, so you can still send it/)).toBeInViewport({ ratio: 1 });
});

test('a form ends with a failure report, and sign-out does not warn of it', async ({ rollout, open }) => {
  const { app, meter, serial } = await openJob({ rollout, open });
  await app.fillInstallation(serial);
  await app.tap('Back');
  await app.tap('Report failure');
  await expect(app.dialog()).toContainText('This clears the installation form');
  await app.field('Reason').selectOption({ index: 1 });
  await app.tap('Send report');
  await expect.poll(() => statusOf(rollout, serial)).toBe('failed');

  await assignTo(rollout, rollout.installer, meter);
  await app.tap('Start');
  await app.tap('Complete installation');
  await expect(app.field('Seal number')).toHaveValue('');
  await expect(app.text('Photos · 0 of 3')).toBeVisible();
  await app.page.goto(app.page.url().replace(/meters.*/, 'outbox'));
  await expect(app.text('Nothing is waiting to be sent')).toBeVisible();
  await app.tap('Back');
  await signOut(app);
  await expect(app.button('Sign in')).toBeVisible();
});

test('the form of a job that was taken away can say that its meter is already fitted', async ({ rollout, open }) => {
  const { app, meter, serial } = await openJob({ rollout, open });
  await app.fillInstallation(serial);
  await app.tap('Back');
  await app.tap('Back');
  await assignTo(rollout, rollout.colleague, meter);
  await app.tap(/^1 form left without a job/);
  await expect(app.item(`install-${serial}`)).toContainText(`SEAL-${serial}`);
  await goOffline(app);
  await app.tap('It is already fitted');
  await app.tap('Tell them');
  await expect(app.region('1 pending')).toContainText(`Already fitted · ${serial}`);

  await goOnline(app);
  await expect(app.item(`install-${serial}`)).toContainText('Reported as already fitted');
  const colleague = await open(rollout.colleague, `/meters/${serial}`);
  await expect(colleague.text(`${serial} may already be on a wall`)).toBeVisible();
});
