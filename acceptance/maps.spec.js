import { once } from 'node:events';
import http from 'node:http';
import { correct, move, newPhoto } from '#testing/rollout.js';
import { DESK } from './app-driver.js';
import { expect, goOffline, goOnline, test } from './fixtures.js';

const IBADAN = { lat: 7.3775, lng: 3.947 };
const ABUJA = { lat: 9.0765, lng: 7.3986 };
const pin = (app, { serial }) => app.button(new RegExp(`^${serial}, `));

const GESTURES = {
  async drag({ page }) {
    await page.mouse.move(200, 300);
    await page.mouse.down();
    await page.mouse.move(230, 280, { steps: 4 });
    await page.mouse.up();
  },
  zoom: (app) => app.tap('Zoom in'),
};

for (const [name, gesture] of Object.entries(GESTURES)) {
  test(`the map follows its pins until a ${name}, and again after “Show all”`, async ({ rollout, open }) => {
    const { installer, meterIn } = rollout;
    const first = await meterIn('assigned');
    const app = await open(installer, '/map');
    await expect(pin(app, first)).toBeInViewport();
    const second = await meterIn('assigned', { customer: IBADAN });
    for (const meter of [first, second]) await expect(pin(app, meter)).toBeInViewport();
    await expect(app.button('Show all')).toBeHidden();

    await gesture(app);
    await expect(app.button('Show all')).toBeVisible();
    const third = await meterIn('in_progress', { customer: ABUJA });
    await expect(app.text('In progress')).toBeVisible();
    await expect(pin(app, third)).not.toBeInViewport();

    await app.tap('Show all');
    for (const meter of [first, second, third]) await expect(pin(app, meter)).toBeInViewport();
    await expect(app.button('Show all')).toBeHidden();
  });
}

test('a job that arrives while the map is covered is in view on return', async ({ rollout, open }) => {
  const first = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, '/map');
  await pin(app, first).click();
  const second = await rollout.meterIn('assigned', { customer: ABUJA });
  await app.tap('Back');
  for (const meter of [first, second]) await expect(pin(app, meter)).toBeInViewport();
});

test('the profile’s map takes in the installer’s new position', async ({ rollout, open }) => {
  const { supervisor, installer, meterIn } = rollout;
  const meter = await meterIn('assigned');
  const app = await open(supervisor, `/installers/${installer.uid}`, { viewport: DESK });
  await expect(pin(app, meter)).toBeInViewport();
  await move(installer, meter, 'in_progress', { location: { ...IBADAN, accuracyM: 9, at: new Date().toISOString() } });
  await expect(app.button(/^Ife Fitter, last known position/)).toBeInViewport();
  await expect(pin(app, meter)).toBeInViewport();
});

test('a map that was first opened with no signal loads when the signal is back', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, '/jobs');
  await expect(app.item(`job-${meter.serial}`)).toBeVisible();
  await goOffline(app);
  await app.tab('Map');
  await expect(app.text('The map could not be loaded')).toBeVisible();
  await goOnline(app);
  await expect(pin(app, meter)).toBeInViewport();
});

const startAt = (installer, meter, place) =>
  move(installer, meter, 'in_progress', { location: { ...place, accuracyM: 9, at: new Date().toISOString() } });

test('the supervisor’s map follows the team, and a person opens their profile', async ({ rollout, open }) => {
  const { supervisor, installer, colleague, meterIn } = rollout;
  const app = await open(supervisor, '/map');
  await expect(app.text('Nothing to show')).toBeVisible();
  const meter = await startAt(installer, await meterIn('assigned', { customer: IBADAN }), IBADAN);
  const ife = app.button(/^Ife Fitter, last known position/);
  await expect(ife).toContainText(/Ife F · \d min/);
  await pin(app, meter).click();
  await expect(app.page.getByRole('heading', { name: meter.serial })).toBeVisible();
  await app.page.goBack();

  await startAt(colleague, await meterIn('assigned', { installer: colleague }), IBADAN);
  await app.tap('2 installers');
  await app.dialog().getByText('Jide Joiner').click();
  await expect(app.page).toHaveURL(new RegExp(`/installers/${colleague.uid}`));
  await app.page.goBack();

  await startAt(installer, await meterIn('assigned'), ABUJA);
  await ife.click();
  await expect(app.page).toHaveURL(new RegExp(`/installers/${installer.uid}`));
});

test('it shows jobs that nobody has, and trouble inside a cluster, all in the legend', async ({ rollout, open }) => {
  const { supervisor, installer, meterIn } = rollout;
  const [started] = [await meterIn('in_progress'), await meterIn('assigned')];
  const unassigned = await meterIn('allocated', { customer: { ...IBADAN, approximate: true } });
  const app = await open(supervisor, '/map');
  await expect(app.button('2 jobs')).toBeVisible();
  await expect(app.item('trouble')).toHaveCount(0);
  await expect(pin(app, unassigned)).toHaveAccessibleName(/Not assigned, approximate pin$/);

  await move(installer, started, 'failed', { reason: 'no_space' });
  await expect(app.button('2 jobs, 1 failed or rejected').getByTestId('trouble')).toBeVisible();
  await correct(supervisor, 'release', await meterIn('allocated', { customer: { ...ABUJA, name: 'Lami Gambo' } }));
  for (const words of ['Needs a meter', 'Not assigned', 'Assigned', 'Failed', 'Approximate', 'Group with rework'])
    await expect(app.text(words)).toBeVisible();

  await app.choice('Rework').click();
  await expect(pin(app, started)).toBeInViewport();
  await expect(pin(app, unassigned)).toBeHidden();
  await app.choice('To assign').click();
  await app.tap('Lami Gambo, Needs a meter');
  await expect(app.page).toHaveURL(/\/jobs\/[\da-f-]{36}/);
});

test('with no tile server the towns are named, and with one its tiles are drawn', async ({
  rollout,
  backend,
  open,
}) => {
  await rollout.meterIn('assigned', { customer: { lat: 6.55 } });
  await rollout.meterIn('assigned', { customer: { lat: 6.65 } });
  const app = await open(rollout.installer, '/map');
  await expect(app.text('Ikeja')).toBeInViewport();
  await expect(app.text(/GeoNames/)).toBeVisible();

  const [picture, asked] = [await newPhoto(256, 256), []];
  const tiles = http.createServer((request, response) => {
    asked.push(request);
    response.writeHead(200, { 'content-type': 'image/jpeg', connection: 'close' }).end(picture);
  });
  await once(tiles.listen(0, '127.0.0.1'), 'listening');
  try {
    backend.env.TILE_URL = `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.jpg`;
    backend.env.TILE_CREDIT = '<b>Made-up</b> tiles';
    await backend.restart();
    await app.page.reload();
    await expect(app.page.locator('.leaflet-tile-loaded').first()).toHaveJSProperty('naturalWidth', 256);
    await expect(app.text('<b>Made-up</b> tiles')).toBeVisible();
    await expect(app.text(/Ikeja|GeoNames/)).toHaveCount(0);
    for (const { url, headers } of asked) {
      const [zoom, x] = url.match(/\d+/g).map(Number);
      expect(Math.abs(x - ((3.3515 + 180) / 360) * 2 ** zoom)).toBeLessThan(3);
      expect([headers.authorization, headers.referer]).toEqual([undefined, `${backend.url}/`]);
    }
  } finally {
    tiles.close();
  }
});
