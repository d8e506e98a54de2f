import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { appliedMigrations, migrateInTransaction } from '#platform/database/migrate.js';
import { signIn } from '#testing/caller.js';
import { newInstallation } from '#testing/installation.js';
import { CUSTOMER, move } from '#testing/rollout.js';
import { FIXTURE_KEY, FIXTURES } from '#testing/stored-formats.js';

test('the backup that 0.1.0 came with opens, and its work can be finished', async () => {
  const installation = await newInstallation({ ENCRYPTION_KEY: FIXTURE_KEY });
  expect(await installation.run(['restore', path.join(FIXTURES, '0.1.0.backup')])).toMatchObject({ code: 0 });
  const staff = await signIn(await installation.start(), 'sade@utility.example');
  expect((await staff.get('/dashboard')).counts).toMatchObject({ registered: 1, failed: 1, installed: 2, verified: 1 });

  const [{ serial, installerId }] = (await staff.get('/meters?status=installed')).items;
  const meter = await staff.get(`/meters/${serial}`);
  expect(meter).toMatchObject({ customer: CUSTOMER, installations: [{ reading: 12.5 }] });
  expect(meter.history.map(({ to }) => to)).toEqual(['allocated', 'assigned', 'in_progress', 'installed']);
  const photo = await staff.get(meter.installations[0].photoUrls[0]);
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 32 });

  await move(staff, meter, 'verified');
  expect(await staff.get(`/installers/${installerId}`)).toMatchObject({
    displayName: 'Ife Fitter',
    counts: { installed: 1, verified: 2 },
  });
});

test('a backup leaves an older database as it is, and a restore brings it up to this release', async () => {
  const [older, target] = await Promise.all([1, 2].map(() => newInstallation({ ENCRYPTION_KEY: FIXTURE_KEY })));
  const file = path.join(older.folder, 'older.backup');
  await older.asOwner(async (client) => {
    await migrateInTransaction(client, 1);
    await client.query(`insert into organisations values (gen_random_uuid(), 'map', '', true, null, now())`);
  });
  await older.run(['backup', file]);
  expect(await older.asOwner(appliedMigrations)).toEqual(['001_tables']);

  expect(await target.run(['restore', file])).toMatchObject({ code: 0 });
  const every = fs.readdirSync(new URL('../../migrations', import.meta.url)).map((name) => path.parse(name).name);
  expect(await target.asOwner(appliedMigrations)).toEqual(every);
  expect(await target.sql('select type from organisations')).toEqual([{ type: 'map' }]);
});
