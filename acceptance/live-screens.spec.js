import { CUSTOMER, install, move } from '#testing/rollout.js';
import { DESK } from './app-driver.js';
import { expect, test } from './fixtures.js';

test('Jobs, the map and Job detail with its history are live', async ({ rollout, open }) => {
  const { installer, supervisor, colleague, meterIn } = rollout;
  const app = await open(installer, '/jobs');
  await expect(app.text('No meters assigned yet.')).toBeVisible();
  const [kept, lost] = [await meterIn('assigned'), await meterIn('assigned', { customer: { lat: 6.61 } })];
  await expect(app.item(/^job-/)).toHaveCount(2);

  await app.tab('Map');
  await expect(app.button(`${lost.serial}, Assigned`)).toBeVisible();
  await move(supervisor, lost, 'assigned', { installerId: colleague.uid });
  await expect(app.button(`${lost.serial}, Assigned`)).toBeHidden();

  await app.tap(`${kept.serial}, Assigned`);
  await supervisor.put(`/meters/${kept.serial}/customer`, { ...CUSTOMER, note: 'Mind the dog.' });
  await expect(app.region('Customer')).toContainText('Mind the dog.');
  await move(installer, await move(installer, kept, 'in_progress'), 'failed', { reason: 'no_supply' });
  await expect(app.region('History')).toContainText('No supply');
  await app.tap('Back');
  await app.tab('Jobs');
  await expect(app.item(/^job-/)).toHaveText([/Failed/]);
});

test('rows enter and leave filtered Stock, and a changed row is highlighted', async ({ rollout, open }) => {
  const first = await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, '/stock?status=assigned');
  await expect(app.item(/^meter-/)).toHaveCount(1);
  await expect(app.item('changed-row')).toHaveCount(0);
  const highlighted = app.page.getByTestId('changed-row').waitFor({ state: 'attached' });
  const second = await rollout.meterIn('assigned');
  await highlighted;
  await move(rollout.installer, first, 'in_progress');
  await expect(app.item(/^meter-/)).toHaveText([new RegExp(second.serial)]);
  await expect(app.page.getByTestId('changed-row')).toHaveCount(0);
});

test('Installers, the picker and the company map are live', async ({ rollout, open }) => {
  const stock = await rollout.meterIn('allocated', { customer: { lat: 6.7 } });
  const app = await open(rollout.supervisor, '/installers');
  await expect(app.item('installer-Ife Fitter')).toContainText('0open');
  const meter = await rollout.meterIn('in_progress');
  await expect(app.item('installer-Ife Fitter')).toContainText('1open');

  await app.tab('Map');
  await expect(app.button(`${meter.serial}, In progress`)).toBeVisible();
  await move(rollout.installer, meter, 'failed', { reason: 'no_space' });
  await expect(app.button(`${meter.serial}, Failed`)).toBeVisible();

  await app.tab('Stock');
  await app.select(stock.serial);
  await app.tap('Assign');
  await expect(app.choice(/Jide Joiner/)).toContainText('0 open jobs');
  await rollout.meterIn('assigned', { installer: rollout.colleague });
  await rollout.colleague.listen();
  await expect(app.choice(/Jide Joiner/)).toContainText(/1 open job.*Online now/);
});

test('Dashboard with its chart and pending list, Meters and Companies are live', async ({ rollout, open }) => {
  const started = await rollout.meterIn('in_progress');
  const app = await open(rollout.staff, '/dashboard', { viewport: DESK });
  const chart = app.page.getByRole('img', { name: /Installs per day/ });
  await expect(chart).toHaveAccessibleName(/0, 0$/);
  const { meter } = await install(rollout.installer, started);
  await expect(chart).toHaveAccessibleName(/0, 1$/);
  await expect(app.region('Pending verification · 1')).toContainText(meter.serial);

  await app.tap('Installed: 1');
  await expect(app.item(`meter-${meter.serial}`)).toContainText('Ife Fitter');
  await move(rollout.staff, meter, 'verified');
  await expect(app.text('No meters match')).toBeVisible();

  await app.tab('Companies');
  await expect(app.item(`company-${rollout.company.name}`)).toContainText('1 verified');
  await rollout.meterIn('verified');
  await expect(app.item(`company-${rollout.company.name}`)).toContainText('2 verified');
});

test('Notifications and the unread badge are live, and silent when switched off', async ({ rollout, open }) => {
  const app = await open(rollout.installer, '/profile');
  const tab = app.page.getByRole('tab', { name: 'Notifications' });
  await app.page.getByRole('switch').click();
  await expect(app.page.getByRole('switch')).not.toBeChecked();
  await rollout.meterIn('assigned');
  await expect(tab).toHaveAccessibleName('Notifications, 1 unread');
  expect(await app.toast().count()).toBe(0);

  await tab.click();
  await rollout.meterIn('assigned');
  await expect(app.button(/^Unread/)).toHaveCount(2);
  await app.tap('Mark all read');
  await expect(app.button(/^Unread/)).toHaveCount(0);
  await expect(tab).toHaveAccessibleName('Notifications');
});

test('with the socket blocked, the app says that it checks every 15 s, and does', async ({ rollout, open }) => {
  let blocked = true;
  const prepare = (page) =>
    page.routeWebSocket(/events/, (socket) => (blocked ? socket.close() : socket.connectToServer()));
  const app = await open(rollout.staff, '/dashboard', { prepare, expectLive: false });
  await expect(app.connection()).toHaveText('Checking every 15 s');
  await expect(app.button('Registered: 0')).toBeVisible();
  for (const count of [1, 2]) {
    await rollout.register(1);
    await expect(app.button(`Registered: ${count}`)).toBeVisible({ timeout: 40_000 });
  }
  blocked = false;
  await expect(app.connection()).toHaveText('Live', { timeout: 40_000 });
});
