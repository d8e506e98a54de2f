import { readConfig } from '#platform/config.js';
import { startDemo } from '../backend/demo/index.js';
import { drive, newDevice } from './app-driver.js';
import { expect, test } from './fixtures.js';

test('the demo is a living rollout, with another one-tap account in each tab', async ({ browser }, { outputDir }) => {
  test.setTimeout(600_000);
  const demo = await startDemo(readConfig({ PORT: '0', LOG_LEVEL: 'error' }), { cacheDir: outputDir });
  const context = await newDevice(browser);
  async function tabAs(role) {
    const app = drive(await context.newPage());
    await app.page.goto(demo.url);
    await app.tap(new RegExp(`${role} · `));
    await expect(app.connection()).toHaveText('Live');
    return app;
  }

  try {
    const [installer, supervisor, staff] = [
      await tabAs('Installer'),
      await tabAs('Supervisor'),
      await tabAs('Utility staff'),
    ];
    await expect(installer.item(/^job-/).first()).toBeVisible();
    const jobs = await installer.item(/^job-/).allTextContents();
    await supervisor.tab('Installers');
    await expect(supervisor.item(/^installer-/).first()).toContainText('Disabled, holds');

    const tiles = staff.button(/: \d+$/);
    await expect(tiles).toHaveCount(8);
    await expect(staff.button(/: 0$/)).toHaveCount(0);
    const before = await tiles.allTextContents();
    await expect.poll(() => tiles.allTextContents()).not.toEqual(before);
    expect(await installer.item(/^job-/).allTextContents()).toEqual(jobs);
  } finally {
    await context.close();
    await demo.close();
  }
});

test('outside the demo there are no one-tap accounts', async ({ backend, rollout }) => {
  const answers = await Promise.all([
    fetch(`${backend.url}/demo/accounts`),
    rollout.staff.call('POST', '/demo/sign-in', { uid: rollout.staff.uid }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404]);
});
