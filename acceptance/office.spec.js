import { DAY, dayIn, shiftDay } from '#rules';
import { copyMeter } from '#testing/bulk.js';
import { CUSTOMER, install, move } from '#testing/rollout.js';
import { expect, signInByMail, test } from './fixtures.js';

test('a serial that starts with 0 keeps its zero everywhere', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('installed');
  expect(serial).toMatch(/^0\d+$/);
  const views = [
    [rollout.staff, '/meters'],
    [rollout.staff, '/dashboard'],
    [rollout.supervisor, `/installers/${rollout.installer.uid}`],
    [rollout.installer, `/meters/${serial}`],
    [rollout.installer, '/notifications'],
  ];
  for (const [user, path] of views)
    await expect((await open(user, path)).text(new RegExp(`\\b${serial}\\b`)).first()).toBeVisible();
});

test('an install at 23:30 UTC, with the utility in Africa/Lagos, counts on the next day for every viewer', async ({
  rollout,
  open,
}) => {
  const capturedAt = `${shiftDay(dayIn(Date.now(), 'Africa/Lagos'), -2)}T23:30:00Z`;
  const started = await move(rollout.installer, await rollout.olderJob(), 'in_progress');
  const { meterSerial: serial } = await install(rollout.installer, started, { capturedAt });
  const views = [
    [rollout.staff, '/dashboard', 'America/Los_Angeles'],
    [rollout.supervisor, `/installers/${rollout.installer.uid}`, 'Pacific/Auckland'],
  ];
  for (const [user, path, timezoneId] of views) {
    const app = await open(user, path, { timezoneId });
    await expect(app.page.getByRole('img', { name: /Installs per day/ })).toHaveAccessibleName(/0, 1, 0$/);
    await app.tap('Installed: 1');
    await app.item(`meter-${serial}`).getByRole('button').click();
    await expect(app.region('Installation record')).toContainText('Yesterday, 00:30');
  }
});

test('markup, quotes and line breaks in a name stay text in the roster and on the map', async ({ rollout, open }) => {
  const displayName = `<img src=x onerror="document.title='run'">\n'O"Neil'`;
  const installer = await rollout.join(displayName, 'installer', rollout.company.id);
  await rollout.meterIn('installed', { installer });
  const app = await open(rollout.supervisor, `/installers/${installer.uid}`);
  await app.button(/last known position/).hover();
  await expect(app.page.getByRole('tooltip')).toContainText(displayName);
  await expect(app.region('Who')).toContainText(displayName);
  await expect(app.page.locator('img[src=x]')).toHaveCount(0);
});

test('a map of 10,000 open jobs draws a few marks, and zooms to single pins', async ({ rollout, backend, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const customers = Array.from({ length: 10_000 }, (_, index) => ({
    ...CUSTOMER,
    lat: 6 + (index % 100) / 300,
    lng: 3 + Math.floor(index / 100) / 300,
  }));
  await copyMeter(backend, serial, customers);
  const app = await open(rollout.supervisor, '/map');
  const middle = (name) =>
    app.page.locator('.mark').evaluateAll((marks, pattern) => {
      const distance = (mark) =>
        Math.hypot(mark.getBoundingClientRect().x - innerWidth / 2, mark.getBoundingClientRect().y - innerHeight / 2);
      const [nearest] = marks.filter((mark) => mark.ariaLabel.match(pattern)).sort((a, b) => distance(a) - distance(b));
      nearest?.click();
      return Boolean(nearest);
    }, name);
  await expect(app.button(/\d jobs$/).first()).toBeVisible({ timeout: 60_000 });
  expect(await app.page.locator('.mark').count()).toBeLessThan(200);
  await expect.poll(async () => (await middle('^BULK')) || !(await middle(' jobs$'))).toBe(true);
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(/^BULK/);
});

test('staff change a role and disable an account, and the open app follows at once', async ({
  rollout,
  backend,
  open,
}) => {
  const person = await open(rollout.colleague, '/jobs');
  const staff = await open(rollout.staff, '/users');
  await staff.fill({ 'Search users': 'jide' });
  await staff.item(`user-${rollout.colleague.email}`).click();
  await staff.tap('Change role to supervisor');
  await staff.tap('Change role');
  await expect(person.page.getByRole('tab', { name: 'Stock' })).toBeVisible();

  await staff.item(`user-${rollout.colleague.email}`).click();
  await staff.tap('Disable account');
  await staff.tap('Disable');
  await expect(person.text('Account not activated')).toBeVisible();
  await person.page.reload();
  await signInByMail(person, backend, rollout.colleague.email);
  await expect(person.text('Account not activated')).toBeVisible();
});

test('an expired invite shows in the roster, and can be sent again', async ({ rollout, backend, open }) => {
  backend.setClock(Date.now() - 8 * DAY);
  await rollout.supervisor.post('/users', { displayName: 'Late Comer', email: 'late@people.example' });
  backend.setClock(Date.now());
  const app = await open(rollout.supervisor, '/installers');
  await expect(app.item('installer-Late Comer')).toContainText('Invite expired');
  await app.tap('Resend invite');
  await expect(app.item('installer-Late Comer')).toContainText('Invite pending');
  expect(backend.mailbox.filter(({ to }) => to === 'late@people.example')).toHaveLength(2);
});

test('an inactive company’s people are signed out', async ({ rollout, open }) => {
  const supervisor = await open(rollout.supervisor, '/stock');
  const staff = await open(rollout.staff, `/companies/${rollout.company.id}`);
  await staff.tap('Make inactive');
  await staff.dialog().getByRole('button', { name: 'Make inactive' }).click();
  await expect(supervisor.text('Account not activated')).toBeVisible();
});
