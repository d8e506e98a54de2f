import sharp from 'sharp';
import { CUSTOMER, install, newPhoto } from '#testing/rollout.js';
import { drive, rememberSignIn } from './app-driver.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

const recordOf = async ({ staff }, serial) => (await staff.get(`/meters/${serial}`)).installations[0];

test('when the location service offers a ten-minute-old fix, a fresh one is taken', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const offerOldFixFirst = () => {
    const real = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    const old = { timestamp: Date.now() - 600_000, coords: { latitude: 1, longitude: 1, accuracy: 5 } };
    navigator.geolocation.getCurrentPosition = (give) => {
      navigator.geolocation.getCurrentPosition = real;
      give(old);
    };
  };
  const app = await open(rollout.installer, `/meters/${serial}/install`, {
    prepare: (page) => page.addInitScript(offerOldFixFirst),
  });
  await app.fill({
    'Serial on the meter': serial,
    'Initial reading': '0',
    'Seal number': 'S1',
    'Customer account number': CUSTOMER.accountNo,
  });
  await app.addPhoto();
  await app.tap('Submit installation');
  await expect
    .poll(() => recordOf(rollout, serial))
    .toMatchObject({ lat: CUSTOMER.lat, lng: CUSTOMER.lng, reading: 0, flags: [] });
});

test('a portrait photo that carries its rotation in EXIF is upright for the reviewer', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('in_progress');
  await install(rollout.installer, meter, {}, [
    await sharp(await newPhoto(80, 60))
      .withMetadata({ orientation: 6 })
      .toBuffer(),
  ]);
  const app = await open(rollout.staff, `/meters/${meter.serial}`);
  const photo = app.page.getByRole('img', { name: 'Photo 1' });
  await expect.poll(() => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight])).toEqual([60, 80]);
});

test('with the camera denied, photos are blocked and the serial can still be typed', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}/install`, { permissions: ['geolocation'] });
  await app.tap('Add photo');
  await expect(app.dialog()).toContainText('Allow the camera in settings');
  await app.tap('OK');
  await app.fill({
    'Serial on the meter': serial,
    'Initial reading': '1',
    'Seal number': 'S1',
    'Customer account number': '1',
  });
  await app.tap('Submit installation');
  await expect(app.page.getByRole('alert')).toContainText('Take at least one photo.');
  expect(await statusOf(rollout, serial)).toBe('in_progress');
});

test('with location denied, Install is blocked too', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`, { permissions: ['camera'] });
  await app.tap('Complete installation');
  await expect(app.dialog()).toContainText('Allow location in settings');
});

test('a half-filled form and the jobs survive a restart with no signal, sealed on the device', async ({
  rollout,
  open,
}) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, `/meters/${serial}`, { serviceWorkers: 'allow' });
  await expect(app.button('Start')).toBeVisible();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await goOffline(app);
  await app.tap('Start');
  await app.fillInstallation(serial);

  await app.page.reload();
  await expect(app.field('Seal number')).toHaveValue(`SEAL-${serial}`);
  await expect(app.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  const stored = await app.page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const asText = (key, value) =>
      value instanceof ArrayBuffer
        ? new TextDecoder('latin1').decode(value)
        : value instanceof CryptoKey
          ? `extractable=${value.extractable}`
          : value;
    const contents = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        contents.push(await done(database.transaction(store).objectStore(store).getAll()));
    }
    return JSON.stringify(contents, asText);
  });
  expect(stored).toContain('extractable=false');
  expect([CUSTOMER.name, CUSTOMER.accountNo, 'SEAL-', 'JFIF'].filter((secret) => stored.includes(secret))).toEqual([]);

  await app.tap('Submit installation');
  await expect(app.text('2 pending')).toBeVisible();
  await goOnline(app);
  await expect.poll(() => recordOf(rollout, serial)).toMatchObject({ reading: 12.5 });
});

test('a sent install does not look undone while its record cannot be fetched', async ({ rollout, backend, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await expect(app.button('Complete installation')).toBeVisible();
  const failedRead = () => app.page.waitForResponse((response) => response.status() === 500);
  backend.switchboard.fail(new RegExp(`GET /meters/${serial}|POST /jobs/sync`), { times: Infinity });
  await Promise.all([failedRead(), app.submitInstallation(serial)]);
  await failedRead();
  await expect(app.text('Installed')).toBeVisible();
  await expect(app.button('Complete installation')).toBeHidden();
});

test('two tabs share one queue, and send it once', async ({ rollout, backend, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const first = await open(rollout.installer, `/meters/${serial}`);
  const second = drive(await first.page.context().newPage());
  await rememberSignIn(second.page, rollout.installer);
  await second.page.goto(`${backend.url}/app/jobs`);
  await expect(second.item(`job-${serial}`)).toBeVisible();
  await goOffline(first);
  await first.tap('Start');
  await expect(second.text('1 pending')).toBeVisible();
  await goOnline(first);
  await expect.poll(() => statusOf(rollout, serial)).toBe('in_progress');
  await expect(second.text('1 pending')).toBeHidden();
  expect(
    backend.switchboard.requests.filter(
      ({ line, uid }) => uid === rollout.installer.uid && line.endsWith('transitions'),
    ),
  ).toHaveLength(1);
});

test('a failure report needs its reason, and one that cannot be sent gets a retry button', async ({
  rollout,
  backend,
  open,
}) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await app.tap('Report failure');
  await app.field('Reason').selectOption({ label: 'Other' });
  await app.tap('Send report');
  await expect(app.page.getByRole('alert')).toHaveText('Say what happened.');
  await app.fill({ Note: 'Flooded.' });
  backend.switchboard.fail(/transitions/, { code: 'not_allowed' });
  await app.tap('Send report');

  await app.tap(/1 pending · 1 failed/);
  await expect(app.text('You are not allowed to do that.')).toBeVisible();
  await app.tap('Retry');
  await expect.poll(() => statusOf(rollout, serial)).toBe('failed');
});

test('signing out warns about unsent work', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await expect(app.button('Start')).toBeVisible();
  await goOffline(app);
  await app.tap('Start');
  await app.tap('Back');
  await app.tab('Profile');
  await app.tap('Sign out');
  await expect(app.dialog()).toContainText('1 item on this phone has not been sent');
  await app.tap('Sign out anyway');
  await expect(app.button('Sign in')).toBeVisible();
});
