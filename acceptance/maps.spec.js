import { move } from '#testing/rollout.js';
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
  await expect(app.button('Ife Fitter, last known position')).toBeInViewport();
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
