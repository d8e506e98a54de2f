import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { MINUTE } from '#rules';
import { readConfig } from '#platform/config.js';
import { existingCipher } from '#platform/keys.js';
import { fileShelf } from '#platform/photos/files.js';
import { newInstallation, refusedWith } from '#testing/installation.js';
import { announce, offsetOf, sendRest, uploadPath } from '#testing/originals.js';
import { CUSTOMER, move, newPhoto, startRollout } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';
import { sealFrames } from './archive.js';
import { foreignKeysOf, sequencesOf, tablesOf } from './catalog.js';

// Each test starts up to ten processes.
vi.setConfig({ testTimeout: 5 * MINUTE });

const contentsOf = (installation) =>
  installation.asOwner(async (client) => {
    await client.query(`set local timezone = 'UTC'`);
    const contents = {
      photoFiles: installation.photoFiles(),
      sequences: await sequencesOf(client),
      foreignKeys: (await foreignKeysOf(client)).map((key) => JSON.stringify(key)).sort(),
    };
    for (const { name } of await tablesOf(client))
      contents[name] = (await client.query(`select md5(t::text) from ${name} t order by 1`)).rows;
    return contents;
  });

async function backedUp() {
  const source = await newInstallation();
  const server = await source.start();
  const rollout = await startRollout(server);
  for (const status of ['registered', 'failed', 'verified', 'rejected']) await rollout.meterIn(status);
  // Two are left a byte short, which is enough to fill several frames of one table.
  const photos = await Promise.all([1, 2, 3].map(() => newPhoto(2400, 1800)));
  const record = await announce(rollout.installer, await rollout.meterIn('in_progress'), photos);
  for (const [index, photo] of photos.entries())
    await sendRest(rollout.installer, uploadPath(record, index + 1), index ? photo.subarray(0, -1) : photo);
  await server.stop();

  const file = path.join(source.folder, 'first.backup');
  expect(await source.run(['backup', file])).toEqual({
    code: 0,
    output: expect.stringContaining('Keep the encryption key'),
  });
  const { PORT, ENCRYPTION_KEY } = source.env;
  const newTarget = (settings) => newInstallation({ PORT, ENCRYPTION_KEY, ...settings });
  return { source, rollout, record, photos, file, newTarget };
}

test('a restored installation holds the same rows, and work goes on in it', async () => {
  const { source, rollout, record, photos, file, newTarget } = await backedUp();
  const target = await newTarget();
  await (await target.start()).stop();
  expect((await target.run(['restore', file])).code).toBe(0);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));

  await target.start();
  const { staff, supervisor, rivalSupervisor, installer } = rollout;
  const { meter, photoUrls, previews } = record;
  expect(await offsetOf(installer, uploadPath(record, 2))).toBe(photos[1].length - 1);
  await sendRest(installer, uploadPath(record, 2), photos[1]);
  const shown = await Promise.all(photoUrls.map((url) => staff.get(url)));
  expect(Buffer.concat(shown).equals(Buffer.concat([photos[0], photos[1], previews[2]]))).toBe(true);
  const newest = async () => (await supervisor.get('/notifications')).items[0];
  await move(staff, meter, 'verified');
  expect(await newest()).toMatchObject({ type: 'verified', meterSerial: meter.serial });
  expect((await staff.get('/dashboard')).counts).toMatchObject({ registered: 1, installed: 0, verified: 2 });
  expect((await supervisor.get(`/meters/${meter.serial}`)).customer).toMatchObject({
    ...CUSTOMER,
    accountNo: `AC-${meter.serial}`,
  });
  expect((await rivalSupervisor.get('/meters')).items).toEqual([]);
});

test.runIf(onPostgres)('data moves to the embedded database and back to PostgreSQL unchanged', async () => {
  const { source, file, newTarget } = await backedUp();
  const [embedded, postgres] = [await newTarget({ DATABASE_URL: '' }), await newTarget()];
  const second = path.join(embedded.folder, 'second.backup');
  expect((await embedded.run(['restore', file])).code).toBe(0);
  expect((await embedded.run(['backup', second])).code).toBe(0);
  expect((await postgres.run(['restore', second])).code).toBe(0);
  expect(await contentsOf(postgres)).toEqual(await contentsOf(source));
});

test('a restore that is refused or fails leaves the database as it was', async () => {
  const { source, file, newTarget } = await backedUp();
  const before = await contentsOf(source);
  expect(await source.run(['restore', file])).toEqual(refusedWith('already holds data'));
  expect(await source.run(['backup', file])).toEqual(refusedWith('already exists'));
  expect(await contentsOf(source)).toEqual(before);

  const target = await newTarget();
  const restoreWith = (key) => target.run(['restore', file], { ENCRYPTION_KEY: key });
  expect(await restoreWith(randomBytes(32).toString('base64'))).toEqual(refusedWith('another encryption key'));
  expect(await restoreWith('')).toEqual(refusedWith('ENCRYPTION_KEY'));
  expect(fs.existsSync(target.env.DATA_DIR)).toBe(false);

  const other = path.join(target.folder, 'other.backup');
  expect(await target.run(['restore', other])).toEqual(refusedWith('no file'));
  await fs.promises.writeFile(
    other,
    sealFrames(existingCipher(readConfig(target.env)), [{ migrations: ['999_later'] }]),
  );
  expect(await target.run(['restore', other])).toEqual(refusedWith('backup is newer than this release'));
  fs.writeFileSync(other, fs.readFileSync(file).subarray(0, -1));
  expect(await target.run(['restore', other])).toEqual(refusedWith('damaged or incomplete'));
  expect(await target.sql(`select from pg_tables where schemaname = 'public'`)).toEqual([]);
  expect(target.photoFiles()).toEqual([]);
  expect((await target.run(['restore', file])).code).toBe(0);
});

test('a backup names a photo that has gone missing, and saves all the rest', async () => {
  const { source, newTarget } = await backedUp();
  const [{ id }] = await source.sql('select content_id as id from photos where content_id is not null limit 1');
  if (onPostgres) await source.sql(`delete from photo_contents where id = '${id}'`);
  else await fileShelf(source.env.DATA_DIR).remove(id);
  const file = path.join(source.folder, 'second.backup');
  expect(await source.run(['backup', file])).toEqual(refusedWith(`missing from the photo store: ${id}\\.`));
  expect((await (await newTarget()).run(['restore', file])).code).toBe(0);
});

test('a backup needs a database and its key, and a restore a stopped server', async () => {
  const installation = await newInstallation();
  const file = path.join(installation.folder, 'empty.backup');
  expect(await installation.run(['backup', file])).toEqual(refusedWith('no Meter Tracker database'));
  await (await installation.start()).stop();
  const otherKey = { ENCRYPTION_KEY: randomBytes(32).toString('base64') };
  expect(await installation.run(['backup', file], otherKey)).toEqual(refusedWith('not the encryption key'));
  expect(await installation.run(['backup', `${file}/nowhere`])).toEqual(refusedWith('No backup was written'));
  expect((await installation.run(['backup', file])).code).toBe(0);

  await installation.start();
  expect(await installation.run(['restore', file])).toEqual(refusedWith('Stop it first'));
  if (!onPostgres) expect(await installation.run(['backup', `${file}.2`])).toEqual(refusedWith('Stop it first'));
});

test.runIf(onPostgres)('a backup beside a busy server is one consistent snapshot', async () => {
  const source = await newInstallation();
  const { meterIn } = await startRollout(await source.start());
  const file = path.join(source.folder, 'busy.backup');
  await meterIn('verified');
  let result;
  source.run(['backup', file]).then((ended) => (result = ended));
  await Promise.all(
    [1, 2, 3, 4].map(async () => {
      while (!result) await meterIn('verified');
    }),
  );
  expect(result.code).toBe(0);

  const target = await newInstallation({ ENCRYPTION_KEY: source.env.ENCRYPTION_KEY });
  expect((await target.run(['restore', file])).code).toBe(0);
  const [{ changes, events }] = await target.sql(
    'select sum(version - 1) as changes, (select count(*) from status_events) as events from meters',
  );
  expect(events).toBe(changes);
});
