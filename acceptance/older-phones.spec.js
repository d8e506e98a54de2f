import { webcrypto } from 'node:crypto';
import fs from 'node:fs';
import { CUSTOMER } from '#testing/rollout.js';
import { expect, goOffline, goOnline, test } from './fixtures.js';

const fixture = JSON.parse(
  fs.readFileSync(new URL('../frontend/services/storage/fixtures/format-1.json', import.meta.url)),
);
const IV_BYTES = 12;

async function unsealed(text) {
  const sealed = Buffer.from(text, 'base64');
  const key = await webcrypto.subtle.importKey('raw', Buffer.from(fixture.key, 'hex'), 'AES-GCM', false, ['decrypt']);
  const cipher = { name: 'AES-GCM', iv: sealed.subarray(0, IV_BYTES) };
  return Buffer.from(await webcrypto.subtle.decrypt(cipher, key, sealed.subarray(IV_BYTES)));
}

async function storeInBrowser({ uid, shelf, name, bytes }) {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  async function storeOf(database, store) {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore(store);
    return (await done(opening)).transaction(store, 'readwrite').objectStore(store);
  }
  const key = await done((await storeOf('meter-tracker-keys', 'keys')).get(uid));
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, Uint8Array.from(bytes));
  await done((await storeOf(`meter-tracker-${shelf}-${uid}`, 'sealed')).put({ iv, ciphertext }, name));
}

test('jobs, a queue and a form that the first release stored open with no signal, and the work lands', async ({
  rollout,
  open,
}) => {
  const [queued, drafted] = [
    await rollout.meterIn('assigned'),
    await rollout.meterIn('in_progress', { customer: CUSTOMER }),
  ];
  expect([queued.serial, drafted.serial]).toEqual(fixture.serials);
  const { uid } = rollout.installer;
  const app = await open(rollout.installer, '/jobs', { serviceWorkers: 'allow' });
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(async () => (await rollout.staff.get(`/meters/${queued.serial}`)).deliveredAt).not.toBeNull();
  await goOffline(app);
  for (const shelf of ['records', 'photos']) {
    for (const [name, text] of Object.entries(fixture[shelf]))
      await app.page.evaluate(storeInBrowser, { uid, shelf, name, bytes: [...(await unsealed(text))] });
  }
  await app.page.reload();

  await app.tab('Map');
  await expect(app.text('In progress')).toBeVisible();
  await app.tab('Jobs');
  await app.item(`job-${queued.serial}`).click();
  await expect(app.region('History')).toContainText('Assigned to Fitter');
  await app.tap('Correct the record');
  await app.fill({ 'Initial reading': '30' });
  await app.tap('Save correction');
  await app.tap('Back');
  await app.item(`job-${drafted.serial}`).click();
  await app.tap('Complete installation');
  await expect(app.field('Initial reading')).toHaveValue('12,5');
  await app.tap('Back');
  await app.submitInstallation(drafted.serial);

  await goOnline(app);
  const recordsOf = async ({ serial }) => (await rollout.staff.get(`/meters/${serial}`)).installations;
  await expect.poll(() => recordsOf(drafted)).toMatchObject([{ reading: 12.5 }]);
  await expect.poll(() => recordsOf(queued)).toMatchObject([{ reading: 30, original: { reading: 3 } }]);
  const [{ photoUrls }] = await recordsOf(queued);
  expect(await rollout.staff.get(photoUrls[0])).toEqual(await unsealed(Object.values(fixture.photos)[0]));
});
