import { dayIn, shiftDay } from '#rules';
import { copyMeter } from '#testing/bulk.js';
import { CUSTOMER, reread } from '#testing/rollout.js';
import { countTaps } from './count-taps.js';
import { expect, test } from './fixtures.js';

/** Opens the supervisor's app on a clock that stands still, so that midnight cannot fall within a test. */
async function openToday({ rollout, open }, path) {
  const now = Date.now();
  const app = await open(rollout.supervisor, path, { prepare: (page) => page.clock.setFixedTime(now) });
  return { app, day: (offset) => shiftDay(dayIn(now, 'Africa/Lagos'), offset) };
}

test('tomorrow’s 34 jobs move to another day in 6 taps', async ({ backend, rollout, open }) => {
  const { app, day } = await openToday({ rollout, open }, '/stock');
  const plannedOn = async (date) => (await rollout.supervisor.get(`/meters?plannedOn=${date}`)).items.length;
  await rollout.meterIn('assigned', { customer: { plannedDate: day(0) } });
  const { serial } = await rollout.meterIn('assigned', { customer: { plannedDate: day(1) } });
  await copyMeter(backend, serial, Array(33).fill(CUSTOMER));

  const taps = await countTaps(app);
  await app.tap('Filter by day');
  await app.choice('Tomorrow').click();
  await app.tap('Select the day’s jobs');
  await app.tap('Set date');
  await expect(app.dialog()).toContainText('Set the date of 34 jobs');
  await app.dialog().getByRole('radio').nth(2).click();
  await app.tap(/^Plan for /);
  await expect(app.toast()).toContainText('34 jobs planned for');
  expect(await taps()).toBe(6);
  await expect(app.text('Nothing is planned for that day')).toBeVisible();
  expect(await Promise.all([0, 1, 2].map(day).map(plannedOn))).toEqual([1, 0, 34]);
});

test('the picker has a search and a date, and suggests only those who work that day', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('allocated');
  const { app, day } = await openToday({ rollout, open }, '/stock');
  await rollout.supervisor.patch(`/users/${rollout.colleague.uid}`, { offUntil: day(1) });
  await app.select(meter.serial);
  await app.tap('Assign');
  await expect(app.dialog()).toContainText('Off that day: Jide Joiner.');
  await expect(app.choice(/Jide Joiner/)).toBeHidden();
  await app.fill({ 'Search by name': 'JÍDE' });
  await expect(app.choice(/Jide Joiner/)).toContainText('Off until');
  await expect(app.choice(/Ife Fitter/)).toBeHidden();
  await app.tap('Clear search');

  await app.choice('Tomorrow').click();
  await expect(app.choice(/Jide Joiner/)).toBeHidden();
  await app.choice('Tomorrow').locator('+ *').click();
  await app.choice(/Jide Joiner/).click();
  await app.tap('Assign to Jide Joiner');
  await expect(app.toast()).toContainText('1 meter assigned to Jide Joiner.');
  expect(await reread(rollout.colleague, meter)).toMatchObject({ status: 'assigned', plannedDate: day(2) });
});

test('one meter is assigned for any day, once its date is whole', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('allocated');
  const app = await open(rollout.supervisor, `/meters/${meter.serial}`);
  await app.field('Installer').selectOption({ label: 'Ife Fitter (0 open jobs)' });
  await app.tap('Another day');
  await app.fill({ Date: '0020-02-03' });
  await expect(app.button('Assign')).toBeDisabled();
  await app.fill({ Date: '2031-02-03' });
  await app.tap('Assign');
  await expect(app.button('Reassign')).toBeVisible();
  await expect(app.field('Planned date')).toHaveValue('2031-02-03');
});
