import { asSeen, correct, move } from '#testing/rollout.js';
import { expect, goOffline, statusOf, test } from './fixtures.js';

const AT_PALM = { customer: { address: '71 Palm Street' } };
const fail = async ({ installer, meterIn }, reason) =>
  move(installer, await meterIn('in_progress', AT_PALM), 'failed', { reason });
const serialsIn = (meters) => meters.map(({ serial }) => new RegExp(serial));
const badge = (app) => app.page.getByRole('tab', { name: 'Notifications' });

test('a failure interrupts a supervisor with who, what and where; successes do not', async ({ rollout, open }) => {
  const app = await open(rollout.supervisor, '/profile');
  await rollout.meterIn('verified');
  await expect(badge(app)).toHaveAccessibleName('Notifications, 3 unread');
  expect(await app.toast().count()).toBe(0);
  const { serial } = await fail(rollout, 'meter_faulty');
  await app.tap(new RegExp(`Ife Fitter: meter faulty, 71 Palm Street ${serial} · Change meter`));
  await expect(app.button('Change meter')).toBeVisible();
});

test('a remedy is taken from the list, and leaves it once anybody has acted', async ({ rollout, open }) => {
  const spare = await rollout.spareMeter();
  const failures = [];
  for (const reason of ['meter_faulty', 'customer_absent', 'address_not_found'])
    failures.push(await fail(rollout, reason));
  const [faulty, absent, unfound] = failures;
  const app = await open(rollout.supervisor, '/notifications');

  await expect(app.button(`Correct the address: ${unfound.serial}`)).toBeVisible();
  await correct(rollout.staff, 'withdraw', unfound);
  await expect(app.button(/^Correct the address/)).toBeHidden();

  await app.tap(`Assign again: ${absent.serial}`);
  await app.choice(/Jide Joiner/).click();
  await app.tap(/to Jide Joiner$/);
  await expect(app.dialog()).toBeHidden();
  await expect(app.button(/^Assign again/)).toBeHidden();
  expect(await statusOf(rollout, absent.serial)).toBe('assigned');

  await app.tap(`Change meter: ${faulty.serial}`);
  await app.choice(new RegExp(spare.serial)).click();
  await app.tap(/^Go on with/);
  await app
    .dialog()
    .getByRole('button', { name: /^Change meter/ })
    .click();
  await expect(app.toast()).toContainText(`${faulty.serial} is withdrawn.`);
  await expect(app.button(/^Change meter/)).toBeHidden();
  expect(await statusOf(rollout, spare.serial)).toBe('assigned');
});

test('a run longer than a page is one line, which counts, grows, opens out and is marked read', async ({
  rollout,
  backend,
  open,
}) => {
  const { staff } = rollout;
  await fail(rollout, 'no_supply');
  await backend.sql(
    `insert into notifications (to_uid, type, meter_serial, meter_count, text, at)
     select $1, 'installed', 'OLD' || n, 1, format('Meter OLD%s was installed.', n), now() from generate_series(101, 220) n`,
    [staff.uid],
  );
  const app = await open(staff, '/notifications');
  await expect(app.button(/^Unread: 120 installed · 120 unread/)).toBeVisible();
  await expect(app.button(/^Unread: Ife Fitter: no supply/)).toBeInViewport();

  await app.tap(/120 installed/);
  await expect(app.button(/^Unread: Meter OLD220 was installed/)).toBeVisible();
  const { serial } = await rollout.meterIn('installed', AT_PALM);
  await app.tap(new RegExp(`^Unread: Ife Fitter: meter installed, 71 Palm Street · ${serial}`));
  await app.tap('Back');
  await app.tap(/121 installed · 120 unread/);
  await expect(app.item('notification')).toHaveCount(1);

  await app.tap('Mark all read');
  await expect(app.button(/^Unread/)).toHaveCount(0);
  await expect(badge(app)).toHaveAccessibleName('Notifications');
});

test('an installer opens exactly the jobs of a notification, and sees which have gone', async ({ rollout, open }) => {
  const { supervisor, installer, meterIn } = rollout;
  await meterIn('assigned');
  const meters = [await meterIn('allocated', AT_PALM), await meterIn('allocated'), await meterIn('allocated')];
  await supervisor.post('/assignments', { installerId: installer.uid, meters: asSeen(meters) });
  const app = await open(installer, '/notifications');
  await app.tap(/3 meters assigned to you, 71 Palm Street and 2 more/);
  await expect(app.item(/^job-/)).toHaveText(serialsIn(meters));

  await correct(supervisor, 'unassign', { ...meters[0], version: meters[0].version + 1 });
  await expect(app.item(`gone-${meters[0].serial}`)).toContainText('No longer yours');
  await expect(app.text(/Palm Street/)).toHaveCount(0);
  await app.page.reload();
  await expect(app.item(/^job-/)).toHaveText(serialsIn(meters.slice(1)));
});

test('the office opens exactly the meters of a notification, and can select them all', async ({ rollout, open }) => {
  const { staff, supervisor, company } = rollout;
  await rollout.spareMeter();
  const { items } = await staff.post('/allocations', { serials: await rollout.register(2), mapOrgId: company.id });
  const app = await open(supervisor, '/notifications');
  await app.tap(/2 meters allocated/);
  await expect(app.item(/^meter-/)).toHaveText(serialsIn(items));
  await app.select(items[0].serial);
  await app.tap('Select all');
  await expect(app.text('2 selected')).toBeVisible();

  await correct(supervisor, 'withdraw', items);
  const desk = await open(staff, '/notifications');
  await desk.tap(/Musa Foreman: 2 meters withdrawn/);
  await expect(desk.item(/^meter-/)).toHaveText(serialsIn(items));
});

test('a saved list shows no address of a job that has since been taken away', async ({ rollout, open }) => {
  const [lost] = [await rollout.meterIn('assigned', AT_PALM), await rollout.meterIn('assigned')];
  const app = await open(rollout.installer, '/notifications');
  await expect(app.text(/Palm Street/)).toBeVisible();
  await app.tab('Jobs');
  await expect(app.item(`job-${lost.serial}`)).toBeVisible();
  await correct(rollout.supervisor, 'unassign', lost);
  await expect(app.item(`job-${lost.serial}`)).toBeHidden();
  await goOffline(app);
  await app.tab('Notifications');
  await expect(app.text(`Meter ${lost.serial} was assigned to you.`)).toBeVisible();
  await expect(app.text(/assigned to you, 14 Lantern Close/)).toBeVisible();
});
