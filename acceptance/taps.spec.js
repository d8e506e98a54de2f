import { install, move } from '#testing/rollout.js';
import { expect, statusOf, test } from './fixtures.js';

async function centreOf(locator) {
  await expect(locator).toBeEnabled();
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Taps the button at `spot` the moment that the page shows all of `words`. */
const tapOnSight = (page, spot, words) =>
  page.evaluate(
    ([[x, y], wanted]) =>
      new Promise((resolve) => {
        const look = () => {
          const target = document.elementFromPoint(x, y)?.closest('button');
          if (!target || !wanted.every((word) => document.body.innerText.includes(word)))
            return requestAnimationFrame(look);
          target.click();
          resolve();
        };
        look();
      }),
    [spot, words],
  );

test('a second tap on Verify does not verify the next record', async ({ rollout, open }) => {
  const [first, second] = [await rollout.meterIn('installed'), await rollout.meterIn('installed')];
  const app = await open(rollout.staff, `/installers/${rollout.installer.uid}`);
  await app.tap('Review 2 pending records');
  const spot = await centreOf(app.button('Verify'));
  await Promise.all([
    tapOnSight(app.page, spot, [second.serial, 'INSTALLATION RECORD']),
    app.page.mouse.click(...spot),
  ]);
  await expect(app.button('Verify')).toBeEnabled();
  expect([await statusOf(rollout, first.serial), await statusOf(rollout, second.serial)]).toEqual([
    'verified',
    'installed',
  ]);

  const [title, toast] = await Promise.all(
    [app.page.getByRole('heading', { level: 1 }), app.toast()].map((one) => one.boundingBox()),
  );
  expect(toast.y).toBeGreaterThan(title.y + title.height);
});

test('a second tap on Start does not open the form', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, `/meters/${serial}`);
  const spot = await centreOf(app.button('Start'));
  await Promise.all([tapOnSight(app.page, spot, ['Complete installation']), app.page.mouse.click(...spot)]);
  await expect(app.button('Complete installation')).toBeEnabled();
});

test('a second tap does not reach the twin that slides into a button’s place', async ({ rollout, open }) => {
  const { supervisor, installer, colleague } = rollout;
  for (const meter of [await rollout.meterIn('in_progress'), await rollout.meterIn('in_progress')]) {
    await move(supervisor, meter, 'assigned', { installerId: colleague.uid });
    await expect(install(installer, meter)).rejects.toThrow();
  }
  const app = await open(supervisor, `/installers/${installer.uid}`);
  const buttons = app.button('Mark as checked');
  await expect(buttons.nth(1)).toBeEnabled();
  await buttons.evaluateAll(([first, second]) => {
    const look = () => (first.isConnected ? requestAnimationFrame(look) : second.click());
    look();
  });
  await buttons.first().click();
  await expect(buttons).toHaveCount(1);
  await expect(buttons).toBeEnabled();
  expect((await supervisor.get(`/installers/${installer.uid}`)).refusedRecords).toHaveLength(1);
});

test('verifying a flagged record asks first', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('installed', { record: { accuracyM: 90 } });
  const app = await open(rollout.staff, `/meters/${serial}`);
  await app.tap('Verify');
  await expect(app.dialog()).toContainText('Low accuracy');
  expect(await statusOf(rollout, serial)).toBe('installed');
  await app.tap('Verify anyway');
  await expect.poll(() => statusOf(rollout, serial)).toBe('verified');
});

test('changing a role asks first', async ({ rollout, open }) => {
  const { staff, colleague } = rollout;
  const app = await open(staff, '/users');
  await app.item(`user-${colleague.email}`).click();
  await app.tap('Change role to supervisor');
  await expect(app.button('Change role')).toBeEnabled();
  expect((await colleague.get('/me')).role).toBe('installer');
  await app.tap('Change role');
  await expect(app.item(`user-${colleague.email}`)).toContainText('Supervisor');
});

test('a question is withdrawn when a colleague changes the account, and typed text is not dropped unasked', async ({
  rollout,
  open,
}) => {
  const { staff, colleague, rival } = rollout;
  const app = await open(staff, '/users');
  await app.item(`user-${colleague.email}`).click();
  await app.tap('Change role to supervisor');
  await staff.patch(`/users/${colleague.uid}`, { orgId: rival.id });
  await expect(app.dialog()).toContainText('A colleague has just changed this account.');
  await app.tap('Correct details');
  await app.fill({ Name: 'Jide J' });
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Jide J');
});

test('a review goes on when a colleague decides the open record', async ({ rollout, open }) => {
  const [first, second] = [await rollout.meterIn('installed'), await rollout.meterIn('installed')];
  const app = await open(rollout.staff, `/installers/${rollout.installer.uid}`);
  await app.tap('Review 2 pending records');
  await expect(app.button('Verify')).toBeVisible();
  await move(rollout.staff, first, 'verified');
  await app.tap('Next record');
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(second.serial);
});
