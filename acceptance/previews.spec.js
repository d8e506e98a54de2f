import { announce, sendRest, uploadPath } from '#testing/originals.js';
import { newPhoto } from '#testing/rollout.js';
import { expect, statusOf, test } from './fixtures.js';

const [PREVIEW_WIDTH, FULL_WIDTH] = [32, 1600];

async function withPreviews({ installer, meterIn }) {
  const originals = await Promise.all([1, 2, 3].map(() => newPhoto(FULL_WIDTH, 300)));
  const record = await announce(installer, await meterIn('in_progress'), originals);
  const send = (position) => sendRest(installer, uploadPath(record, position), originals[position - 1], 100_000);
  return { serial: record.meterSerial, send };
}

const widthsIn = (region) =>
  region.getByRole('img', { name: /^Photo/ }).evaluateAll((images) => images.map(({ naturalWidth }) => naturalWidth));

test('previews sharpen as their originals arrive, and the profile counts those to come', async ({ rollout, open }) => {
  const { serial, send } = await withPreviews(rollout);
  const profile = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  const record = (await open(rollout.staff, `/meters/${serial}`)).region('Installation record');
  await expect(profile.text('3 photos still on the phone')).toBeVisible();
  await expect.poll(() => widthsIn(record)).toEqual([PREVIEW_WIDTH, PREVIEW_WIDTH, PREVIEW_WIDTH]);

  await send(2);
  await expect(profile.text('2 photos still on the phone')).toBeVisible();
  await expect.poll(() => widthsIn(record)).toEqual([PREVIEW_WIDTH, FULL_WIDTH, PREVIEW_WIDTH]);

  await Promise.all([1, 3].map(send));
  await expect(profile.text(/still on the phone/)).toBeHidden();
  await expect(record).not.toContainText('Preview');
});

test('verifying without the originals asks first, and is recorded', async ({ rollout, open }) => {
  const { serial } = await withPreviews(rollout);
  const app = await open(rollout.staff, `/meters/${serial}`);
  await app.tap('Verify');
  await expect(app.dialog()).toContainText('3 photos still on the phone');
  expect(await statusOf(rollout, serial)).toBe('installed');
  await app.tap('Verify anyway');
  await expect(app.region('Installation record')).toContainText('Verified from previews');
});

test('an installer’s phone downloads an original only when it is enlarged', async ({ rollout, open }) => {
  const { serial, send } = await withPreviews(rollout);
  await Promise.all([1, 2, 3].map(send));
  const app = await open(rollout.installer, `/meters/${serial}`);
  await expect.poll(() => widthsIn(app.region('Installation record'))).toEqual(Array(3).fill(PREVIEW_WIDTH));
  await app.tap('Enlarge Photo 1');
  await expect.poll(() => widthsIn(app.dialog())).toEqual([FULL_WIDTH]);
});
