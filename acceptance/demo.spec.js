import { attentionFor, MINUTE, stateOf } from '#rules';
import { readConfig } from '#platform/config.js';
import { caller } from '#testing/caller.js';
import { COMPANIES } from '../backend/demo/cast.js';
import { startDemo } from '../backend/demo/index.js';
import { REUSED_SEAL } from '../backend/demo/inventions.js';
import { drive, newDevice } from './app-driver.js';
import { expect, test } from './fixtures.js';

const SETTINGS = { PORT: '0', LOG_LEVEL: 'error' };

async function supervisorOf({ url }) {
  const anyone = caller(url);
  const { uid } = (await anyone.get('/demo/accounts')).items.find(({ role }) => role === 'map_user');
  return caller(url, (await anyone.post('/demo/sign-in', { uid })).accessToken);
}

async function expectVariedJobs(demo) {
  const supervisor = await supervisorOf(demo);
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
  const demo = await startDemo(readConfig(SETTINGS), { cacheDir: outputDir });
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
    await expect(supervisor.item(/^installer-/).first()).toContainText('may be on a wall');

    const tiles = staff.button(/: \d+$/);
    await expect(tiles).toHaveCount(8);
    await expect(staff.button(/: 0$/)).toHaveCount(0);
    const before = await tiles.allTextContents();
    await expect.poll(() => tiles.allTextContents(), { timeout: 60_000 }).not.toEqual(before);
    expect(await installer.item(/^job-/).allTextContents()).toEqual(jobs);
    await expectVariedJobs(demo);
    await expectOnlyIntendedFlags(demo);
  } finally {
    await context.close();
    await demo.close();
  }
});

/** The first company's board, as the rules judge it. */
async function readBoard(demo, supervisor, now) {
  const { items } = await supervisor.get('/installers');
  const named = (people) => people.map(({ displayName }) => displayName).sort();
  const minutesSince = (moment) => (now - Date.parse(moment)) / MINUTE;
  const lags = ({ workload: { latestStartedAt, lastVisitAt } }) =>
    latestStartedAt ? minutesSince(latestStartedAt) > 55 : minutesSince(lastVisitAt) > 30;
  const total = (figure) => items.reduce((sum, { workload }) => sum + workload[figure], 0);
  return {
    size: items.length,
    attention: named(items.filter((person) => attentionFor(person, now, demo.timeZone).length)),
    off: named(items.filter((person) => stateOf(person, now, demo.timeZone).kind === 'off')),
    lagging: named(items.filter(lags)).filter((name) => !COMPANIES[0].parts[name]),
    hasFailures: total('failedToday') > 0,
    visits: total('doneToday') + total('failedToday'),
  };
}

test('early or late in its day, and an hour on, three of the demo’s twelve need attention', async () => {
  test.setTimeout(900_000);
  // A Saturday night in Lagos, past midnight into Sunday. These share one time zone, and so one history.
  for (const start of ['2027-01-02T22:00+01:00', '2027-01-03T00:05+01:00', '2027-01-03T03:59+01:00']) {
    let now = Date.parse(start);
    const demo = await startDemo(readConfig(SETTINGS), {
      cacheDir: test.info().outputDir,
      now: () => new Date(now).toISOString(),
    });
    try {
      const supervisor = await supervisorOf(demo);
      const board = () => readBoard(demo, supervisor, now);
      const { visits } = await board();
      expect(visits).toBeGreaterThan(9);
      for (let minutes = 0; minutes <= 60; minutes += 10) {
        now = Date.parse(start) + minutes * MINUTE;
        await expect.poll(board).toMatchObject({
          size: 12,
          attention: ['Grace Etim', 'Tunde Bakare', 'Yusuf Garba'],
          off: ['Segun Ojo'],
          lagging: [],
          hasFailures: true,
        });
      }
      const inTheHour = (await board()).visits - visits;
      expect(inTheHour).toBeGreaterThanOrEqual(4);
      expect(inTheHour).toBeLessThanOrEqual(16);
    } finally {
      await demo.close();
    }
  }
});

test('outside the demo there are no one-tap accounts', async ({ backend, rollout }) => {
  const answers = await Promise.all([
    fetch(`${backend.url}/demo/accounts`),
    rollout.staff.call('POST', '/demo/sign-in', { uid: rollout.staff.uid }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404]);
});
