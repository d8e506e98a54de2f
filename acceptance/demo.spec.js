import { readConfig } from '#platform/config.js';
import { caller } from '#testing/caller.js';
import { startDemo } from '../backend/demo/index.js';
import { REUSED_SEAL } from '../backend/demo/inventions.js';
import { drive, newDevice } from './app-driver.js';
import { expect, test } from './fixtures.js';

async function expectVariedJobs({ url }) {
  const anyone = caller(url);
  const { uid } = (await anyone.get('/demo/accounts')).items.find(({ role }) => role === 'map_user');
  const supervisor = caller(url, (await anyone.post('/demo/sign-in', { uid })).accessToken);
  const customers = (await supervisor.get('/meters?limit=500')).items.flatMap(({ customer }) => customer ?? []);
  expect(customers.filter(({ phone, area }) => !phone || !area)).toEqual([]);
  expect(new Set(customers.map(({ approximate }) => approximate))).toEqual(new Set([true, false]));
  expect((await supervisor.get('/jobs')).items).toHaveLength(2);
}

async function expectOnlyIntendedFlags({ platform: { db, cipher } }) {
  const { rows } = await db.withOwner((owner) => owner.query('select flags, record from installations'));
  const flagged = rows.filter(({ flags }) => flags.length);
  expect(flagged.length / rows.length).toBeLessThan(0.15);
  for (const { flags, record } of flagged) {
    const intended =
      cipher.open('installation', record).sealNo === REUSED_SEAL
        ? ['seal_reused']
        : ['low_accuracy', 'far_from_address', 'account_mismatch', 'mocked_location'];
    expect(intended).toContain(flags.join());
  }
}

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
    await expectVariedJobs(demo);
    await expectOnlyIntendedFlags(demo);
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
