import { install, move } from '#testing/rollout.js';
import { DESK } from './app-driver.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

const job = (app, { serial }) => app.item(`job-${serial}`);
const scrollOf = (app) => app.item('list').evaluate((list) => list.firstElementChild.scrollTop);
const scrollTo = (app, top) => app.item('list').evaluate((list, y) => (list.firstElementChild.scrollTop = y), top);

async function metersIn({ meterIn }, status, count) {
  const meters = [];
  while (meters.length < count) meters.push(await meterIn(status));
  return meters;
}

test('a list that emptied while it was covered shows the next row', async ({ rollout, open }) => {
  const { installer, staff, meterIn } = rollout;
  const only = await meterIn('in_progress');
  const app = await open(installer);
  await job(app, only).click();
  const { meter } = await install(installer, only);
  await move(staff, meter, 'verified');
  await expect(app.text('Verified').first()).toBeVisible();
  await app.tap('Back');
  await expect(app.text('No meters assigned yet.')).toBeVisible();
  await expect(job(app, await meterIn('assigned'))).toBeInViewport();
});

test('a filter whose only row left while it was covered shows the next row', async ({ rollout, open }) => {
  const { installer, meterIn } = rollout;
  const only = await meterIn('assigned');
  const app = await open(installer);
  await app.choice('Assigned').click();
  await job(app, only).click();
  await move(installer, only, 'in_progress');
  await expect(app.button('Complete installation')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('No jobs with this status')).toBeVisible();
  await expect(job(app, await meterIn('assigned'))).toBeInViewport();
});

for (const [place, offset] of [
  ['the first row in view', 10],
  ['further down', -200],
]) {
  test(`Jobs keeps its place after a job is finished that was ${place}`, async ({ rollout, open }) => {
    const { installer } = rollout;
    const meters = await metersIn(rollout, 'assigned', 24);
    const app = await open(installer);
    await expect(job(app, meters[0])).toBeVisible();
    await scrollTo(app, 900);
    await expect(job(app, meters[9])).toBeVisible();
    const [row, list] = [await job(app, meters[9]).boundingBox(), await app.item('list').boundingBox()];
    await scrollTo(app, (await scrollOf(app)) + row.y - list.y + offset);
    await job(app, meters[9]).click({ position: { x: 100, y: 60 } });
    await move(installer, meters[9], 'in_progress');
    await app.submitInstallation(meters[9].serial);
    await expect.poll(() => statusOf(rollout, meters[9].serial)).toBe('installed');
    await app.tap('Back');
    await expect(job(app, meters[9])).not.toBeInViewport();
    await expect(job(app, meters[10])).toBeInViewport();
  });
}

test('at the top of a list, a new first row comes into view', async ({ rollout, open }) => {
  await metersIn(rollout, 'assigned', 14);
  const app = await open(rollout.installer, '/notifications');
  await expect(app.button(/^Unread/).first()).toBeVisible();
  const { serial } = await rollout.meterIn('assigned');
  await expect(app.button(new RegExp(`^Unread.*${serial}`))).toBeInViewport({ ratio: 1 });
  expect(await scrollOf(app)).toBe(0);
});

test('Activity counts every meter of a request', async ({ rollout, open }) => {
  const { supervisor, installer } = rollout;
  const meters = await metersIn(rollout, 'allocated', 120);
  await supervisor.post('/assignments', {
    installerId: installer.uid,
    meters: meters.map(({ serial, version }) => ({ serial, expectedVersion: version })),
  });
  const words = `${meters[0].serial}, ${meters[1].serial}, ${meters[2].serial} and 117 more`;
  const app = await open(supervisor, `/installers/${installer.uid}`);
  await expect(app.region('Activity')).toContainText(words);
  await app.page.goto(`${app.page.url()}/activity`);
  await expect(app.text(words)).toBeVisible();
  await expect(app.page.getByLabel('Loading')).toBeHidden();
});

test('“Mark all read” is offered when only older pages are unread', async ({ rollout, backend, open }) => {
  const { installer } = rollout;
  await backend.sql(
    `insert into notifications (to_uid, type, meter_count, text, read, at)
     select $1, 'assigned', 2, '2 meters were assigned to you.', n > 2, now() from generate_series(1, 150) n`,
    [installer.uid],
  );
  const app = await open(installer, '/notifications');
  await expect(async () => {
    await app.tap('Mark all read');
    expect(await installer.get('/notifications/unread')).toMatchObject({ count: 0 });
  }).toPass();
  await expect(app.button('Mark all read')).toBeHidden();
});

test('a period chosen offline leaves the profile up, under the period that it shows', async ({ rollout, open }) => {
  await rollout.meterIn('verified');
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  await expect(app.choice('14 days')).toBeChecked();
  await goOffline(app);
  await app.choice('30 days').click();
  await expect(app.region('Track record')).toContainText('The last 30 days could not be loaded');
  await expect(app.choice('14 days')).toBeChecked();
  await expect(app.button('Export 14 days as .xlsx')).toBeVisible();
  await goOnline(app);
  await expect(app.choice('30 days')).toBeChecked();
  await expect(app.button('Export 30 days as .xlsx')).toBeVisible();
  await expect(app.region('Track record')).not.toContainText('could not be loaded');
});

test('at a desk, a reload keeps the chosen installer, and a search keeps the totals', async ({ rollout, open }) => {
  const app = await open(rollout.supervisor, '/installers', { viewport: DESK });
  await app.item('list').getByText('Jide Joiner').click();
  await expect(app.text('Jide Joiner')).toHaveCount(2);
  await app.page.reload();
  await expect(app.text('Jide Joiner')).toHaveCount(2);
  await app.fill({ 'Search installers': 'jide' });
  await expect(app.text('Ife Fitter')).toBeHidden();
  await expect(app.choice('Everyone: 2')).toBeVisible();
});

test('a two-character search that starts no serial asks for a third', async ({ rollout, open }) => {
  const serials = await rollout.register(12);
  const app = await open(rollout.staff, '/meters');
  await app.field('Search by serial').pressSequentially('12');
  await expect(app.text('Type at least 3 characters')).toBeVisible();
  await app.page.keyboard.press('Home');
  await app.page.keyboard.type('400000000');
  await expect(app.field('Search by serial')).toHaveValue('40000000012');
  await app.fill({ 'Search by serial': '012' });
  await expect(app.text(serials[11])).toBeVisible();
});

test('the chart’s axis has round steps', async ({ rollout, open }) => {
  await metersIn(rollout, 'installed', 11);
  const app = await open(rollout.staff, '/dashboard');
  const labels = app.page.getByRole('img', { name: /^Installs per day/ }).locator('text[text-anchor=end]');
  await expect(labels).toHaveText(['0', '5', '10', '15']);
});
