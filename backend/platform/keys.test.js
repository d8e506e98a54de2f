import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { newInstallation, refusedWith } from '#testing/installation.js';
import { startRollout } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';

test('a wrong, malformed or missing key stops the start, and the right one still works', async () => {
  const installation = await newInstallation();
  const server = await installation.start();
  const { staff } = await startRollout(server);
  await server.stop();

  const startWith = (key) => installation.run(['start'], { ENCRYPTION_KEY: key });
  expect(await startWith(randomBytes(32).toString('base64'))).toEqual(refusedWith('not the encryption key'));
  expect(await startWith('secret')).toEqual(refusedWith('must be 32 bytes'));
  expect(await startWith('')).toEqual(refusedWith(onPostgres ? 'needs ENCRYPTION_KEY' : 'its key is missing'));
  expect(fs.existsSync(path.join(installation.env.DATA_DIR, 'encryption.key'))).toBe(false);

  await installation.start();
  expect((await staff.get('/me')).displayName).toBe(staff.displayName);
});

test.skipIf(onPostgres)('the first start makes a private key file, which is never replaced', async () => {
  const installation = await newInstallation({ ENCRYPTION_KEY: '' });
  const file = path.join(installation.env.DATA_DIR, 'encryption.key');
  const first = await installation.start();
  await first.stop();
  const key = fs.readFileSync(file, 'utf8');
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);

  fs.rmSync(file);
  expect(await installation.run(['start'])).toEqual(refusedWith(`Put back ${file}`));
  expect(fs.existsSync(file)).toBe(false);
  expect((await installation.start({ ENCRYPTION_KEY: key })).setupToken()).toBe(first.setupToken());
});
