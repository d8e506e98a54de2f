import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR } from '#rules';
import { scratchFolder } from '#testing/installation.js';
import { announce, sendRest, uploadPath } from '#testing/originals.js';
import { install, installForm, newPhoto, reread } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';
import { fileShelf } from './files.js';

const world = sharedRollout({ LOG_LEVEL: 'silent' });
const store = () => world.backend.platform.photos;

function spyOn(target, method) {
  const spy = vi.spyOn(target, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

function sweepLater() {
  world.backend.setClock(Date.now() + 2 * HOUR);
  return store().sweep();
}

test('a sweep takes what no record has claimed for an hour, and nothing else', async () => {
  const { installer, meterIn, backend } = world;
  const photo = await newPhoto();
  const record = await announce(installer, await meterIn('in_progress'), [photo]);
  await sendRest(installer, uploadPath(record), photo);
  const [orphan] = await store().put([photo]);
  // As another database's would be, in a store that both have used.
  const unknown = randomUUID();
  await store().shelf.put(unknown, photo);

  await store().sweep();
  expect(await store().get(orphan)).toEqual(photo);
  await sweepLater();
  expect([await store().shelf.get(orphan), await store().shelf.get(unknown)]).toEqual([null, photo]);
  expect(await backend.sql('select from unclaimed_photos')).toEqual([]);
  expect(await installer.get(record.photoUrls[0])).toEqual(photo);
  expect(await installer.get(`${record.photoUrls[0]}?preview=true`)).toEqual(record.previews[0]);
});

test.each([
  ['cannot be stored', () => Promise.reject(new Error('The disk failed.'))],
  ['is swept before the commit', sweepLater],
])('no record or upload names a photo that %s', async (_, mishap) => {
  const { installer, meterIn, backend } = world;
  const [photo, meter] = [await newPhoto(), await meterIn('in_progress')];
  async function expectFault(write) {
    spyOn(store().shelf, 'put').mockImplementationOnce(mishap);
    expect((await refusalOf(write())).status).toBeGreaterThanOrEqual(500);
    backend.setClock(Date.now());
  }

  await expectFault(() => announce(installer, meter, [photo]));
  expect(await reread(installer, meter)).toMatchObject({ status: 'in_progress', installations: [] });
  const record = await announce(installer, meter, [photo]);
  await expectFault(() => sendRest(installer, uploadPath(record), photo, 500));
  expect(await reread(installer, meter)).toMatchObject({ installations: [{ awaitedPhotos: [1] }] });
  await sendRest(installer, uploadPath(record), photo);
  expect(await installer.get(record.photoUrls[0])).toEqual(photo);
});

test('a repeated or refused install stores no photo', async () => {
  const { installer, colleague, meterIn } = world;
  const meter = await meterIn('in_progress');
  const form = await installForm(meter);
  const send = () => installer.post('/installations', form, { 'idempotency-key': meter.serial });
  const put = spyOn(store().shelf, 'put');
  await refusalOf(install(colleague, meter));
  expect(await send()).toEqual(await send());
  expect(put).toHaveBeenCalledTimes(1);
});

test('a file is synced before it has its name, and then so is every folder that leads to it', async () => {
  const dataDir = scratchFolder();
  const [shelf, id, sealed] = [fileShelf(dataDir), randomUUID(), Buffer.from('sealed')];
  const folder = path.join(dataDir, 'photos', id.slice(0, 2));
  const { open } = fs;
  const synced = {};
  const writeFile = spyOn(fs, 'writeFile');
  spyOn(fs, 'open').mockImplementation(async (target) =>
    Object.assign(await open(target), { sync: async () => (synced[target] = await fs.readdir(target)) }),
  );

  await shelf.put(id, sealed);
  expect(writeFile.mock.calls).toEqual([[path.join(folder, `${id}.new`), sealed, { mode: 0o600, flush: true }]]);
  expect(synced).toEqual({ [dataDir]: ['photos'], [path.dirname(folder)]: [id.slice(0, 2)], [folder]: [id] });
  expect([await shelf.has(id), await shelf.get(id)]).toEqual([true, sealed]);

  await fs.writeFile(path.join(folder, `${id}.new`), 'left by a kill');
  await shelf.remove(id);
  expect([await shelf.has(id), await shelf.get(id), await fs.readdir(folder)]).toEqual([false, null, []]);
});
