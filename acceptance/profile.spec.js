import fs from 'node:fs';
import { createRequire } from 'node:module';
import { readSheet } from 'read-excel-file/node';
import { dayIn, HOUR, shiftDay } from '#rules';
import { copyMeter } from '#testing/bulk.js';
import { CUSTOMER, move } from '#testing/rollout.js';
import { DESK } from './app-driver.js';
import { expect, goOffline, test } from './fixtures.js';

const NARROW = { width: 360, height: 740 };
const daysFromToday = (days) => shiftDay(dayIn(Date.now(), 'Africa/Lagos'), days);

/** Ife has been on one job for three hours, after some finished work. Jide has not been heard from. */
async function aBadMorning({ installer, colleague, meterIn, olderJob, join, company }) {
  for (const status of ['verified', 'verified', 'rejected', 'failed']) await meterIn(status);
  const flagged = await meterIn('installed', { record: { accuracyM: 90 } });
  const location = {
    lat: CUSTOMER.lat,
    lng: CUSTOMER.lng,
    accuracyM: 12,
    at: new Date(Date.now() - 3.2 * HOUR).toISOString(),
  };
  const stuck = await move(installer, await olderJob(), 'in_progress', { location });
  for (const days of [-1, -1, 0])
    await meterIn('assigned', { installer: colleague, customer: { plannedDate: daysFromToday(days) } });
  return { stuck, flagged, spare: await join('Abel Available', 'installer', company.id) };
}

async function seriousViolations({ page }) {
  await page.evaluate(fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8'));
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Enlarges all text, as a phone's setting does, and gives any that is then cut off at the side. */
const cutOffWithLargeText = ({ page }) =>
  page.evaluate(() => {
    const isWords = (element) =>
      element.checkVisibility() && !element.closest('[aria-hidden=true], [role=radiogroup], [role=tablist], .pin-map');
    const texts = [...document.querySelectorAll('[dir=auto]')].filter(isWords);
    const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
    texts.forEach((element, index) => (element.style.fontSize = `${sizes[index] * 1.6}px`));
    return texts
      .filter((element) => element.getBoundingClientRect().right > innerWidth - 8)
      .map((element) => element.textContent);
  });

test('a supervisor’s morning: find who is stuck, move an absent installer’s jobs, and watch both profiles change', async ({
  rollout,
  open,
}) => {
  const { stuck, spare } = await aBadMorning(rollout);
  const always = { days: [1, 2, 3, 4, 5, 6, 7], from: '00:00', to: '24:00' };
  await rollout.supervisor.put(`/organisations/${rollout.company.id}/working-hours`, always);
  const app = await open(rollout.supervisor, '/installers', { viewport: DESK });
  await expect(app.item(/^installer-/)).toHaveText([
    /Ife Fitter.*On one job for 3 h/,
    /Jide Joiner.*No contact yet\+1/,
    /Abel Available/,
  ]);
  await app.item('installer-Ife Fitter').getByRole('button').click();
  await expect(app.region('Needs action')).toContainText(`Stuck on ${stuck.serial}`);
  await app.tap(`Reassign ${stuck.serial}`);
  await expect(app.dialog()).toContainText('Ife Fitter has started 1 job.');
  await app.tap('Close');

  const receiving = await open(rollout.supervisor, `/installers/${spare.uid}`);
  await expect(receiving.button('Assigned: 0')).toBeVisible();
  await app.item('installer-Jide Joiner').getByRole('button').click();
  await expect(app.region('Needs action')).toContainText('3 not on the phone yet');
  await app.tap('Off until…');
  await app.tap('Mark as off');
  await app.tap(/Leave out Ife Fitter/);
  await app.tap('Hand over 3 jobs');

  await expect(app.button('Assigned: 0')).toBeVisible();
  await expect(app.region('Activity')).toContainText('Reassigned to Abel Available');
  await expect(receiving.button('Assigned: 3')).toBeVisible();
  await expect(receiving.region('Needs action')).toContainText('3 not on the phone yet');
  await open(spare, '/jobs');
  await expect(receiving.region('Who')).toContainText('Online now');
  await expect(receiving.region('Needs action')).not.toContainText('not on the phone yet');

  await receiving.tap(/^2 overdue/);
  await expect(receiving.item(/^meter-/)).toHaveText([/overdue/, /overdue/]);
});

test('the figures, flags and export of a profile', async ({ rollout, open }) => {
  const { flagged } = await aBadMorning(rollout);
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  await expect(app.page.getByRole('group', { name: 'First-time pass rate' })).toContainText(/2 of 3 reviewed.*67%/);
  await expect(app.page.getByRole('group', { name: 'Customer’s side' })).toContainText('Customer absent');
  await expect(app.region('Activity')).toContainText(/Captured .* · arrived/);

  await app.choice('7 days').click();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export 7 days as .xlsx')]);
  expect((await readSheet(await download.path())).at(-1)[0]).toBe(flagged.serial);

  await app.tap('Verified: 2');
  await expect(app.item(/^meter-/)).toHaveText([/Verified/, /Verified/]);
  await app.tap('Back');
  await app.region('Evidence flags').getByRole('button').click();
  await expect(app.region('Installation record')).toContainText('Low accuracy');
});

test('staff reach a profile through Companies, cannot reassign, and review one record after another', async ({
  rollout,
  open,
}) => {
  const [first, second] = [await rollout.meterIn('installed'), await rollout.meterIn('installed')];
  await rollout.meterIn('failed');
  const app = await open(rollout.staff, '/companies');
  await app.item(`company-${rollout.company.name}`).click();
  await app.item('installer-Ife Fitter').getByRole('button').click();
  await expect(app.region('Needs action')).toContainText('1 job to rework');
  await expect(app.button(/^(Reassign|Assign again)/)).toHaveCount(0);

  await app.tap('Review 2 pending records');
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(first.serial);
  await app.tap('Verify');
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(second.serial);
  await app.tap('Reject');
  await app.fill({ Reason: 'The seal is open.' });
  await app.tap('Reject installation');
  await expect(app.button('Rejected: 1')).toBeVisible();
  await expect(app.button('Verified: 1')).toBeVisible();
});

test('a profile is accessible, on a narrow phone with large text and at a desk', async ({ rollout, open }) => {
  await aBadMorning(rollout);
  for (const [path, viewport, last] of [
    [`/installers/${rollout.installer.uid}`, NARROW, 'Started'],
    ['/installers', NARROW, 'Abel Available'],
    ['/installers', DESK, 'Abel Available'],
    [`/installers?installer=${rollout.installer.uid}`, DESK, 'Started'],
  ]) {
    const app = await open(rollout.supervisor, path, { viewport, reducedMotion: 'reduce' });
    await expect(app.text(last).first()).toBeAttached();
    if (last === 'Started') await expect(app.button(/last known position/)).toBeAttached();
    expect(await seriousViolations(app)).toEqual([]);
    expect(await cutOffWithLargeText(app)).toEqual([]);
  }
});

test('a new installer’s profile says that there is nothing yet, and shows no 0%', async ({ rollout, open }) => {
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`, {
    viewport: NARROW,
    reducedMotion: 'reduce',
  });
  for (const words of [
    'No contact yet',
    'No jobs',
    'Nothing planned today',
    'No location yet',
    'No work in the last 14 days',
    'No activity yet',
  ])
    await expect(app.text(words)).toBeVisible();
  expect(await seriousViolations(app)).toEqual([]);
  await rollout.meterIn('rejected');
  await expect(app.page.getByRole('group', { name: 'First-time pass rate' })).toContainText('Too little data');
  await expect(app.text(/0%/)).toHaveCount(0);
});

test('a profile with 5,000 meters can be read, searched and handed over', async ({ rollout, backend, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  await copyMeter(backend, serial, Array(4999).fill(CUSTOMER));
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`, { viewport: NARROW });
  await expect(app.button('5,000 jobs')).toBeAttached();
  await app.tap('Assigned: 5,000');
  await app.fill({ 'Search by serial': 'bulk-14999' });
  await expect(app.item(/^meter-/)).toHaveText([/BULK14999/]);
  await app.tap('Back');
  await app.tap('Hand over');
  await app.tap('Hand over 5,000 jobs');
  await expect(app.button('Assigned: 0')).toBeVisible({ timeout: 120_000 });
});

test('offline, a profile shows the last data and its age', async ({ rollout, open }) => {
  await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  await expect(app.button('Assigned: 1')).toBeVisible();
  await goOffline(app);
  await expect(app.text(/^Showing saved data from (just now|\d+ min ago)\.$/)).toBeVisible();
  await expect(app.button('Assigned: 1')).toBeVisible();
});
