import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, startCluster } from '#testing/cluster.js';
import { filesUnder, newInstallation } from '#testing/installation.js';
import { startMailServer } from '#testing/mail-server.js';
import { announce, sendRest, uploadPath } from '#testing/originals.js';
import { CUSTOMER, installForm, move, newPhoto, startRollout } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';
import { openFrames } from '../features/backup/archive.js';
import { readConfig } from './config.js';
import { existingCipher } from './keys.js';

const WORDS = {
  phone: '+234 803 555 0199',
  pushToken: 'push-token-of-the-fitter',
  jobNote: 'Beware of the ostrich',
  failureNote: 'The ostrich was loose',
  rejection: 'The ostrich hides the seal',
  sealNo: 'SEAL-OSTRICH-77',
};

async function doEverything(backend) {
  const { staff, supervisor, installer, company, meterIn } = await startRollout(backend);
  const photo = await newPhoto(200, 150);
  await installer.listen();
  await installer.patch('/me', { phone: WORDS.phone, pushToken: WORDS.pushToken });
  const started = () => meterIn('in_progress', { customer: { note: WORDS.jobNote } });
  await move(installer, await started(), 'failed', { reason: 'other', note: WORDS.failureNote });
  const form = await installForm(await started(), { sealNo: WORDS.sealNo }, [photo]);
  const { meter } = await installer.post('/installations', form, { 'idempotency-key': 'install-1' });
  await move(staff, meter, 'rejected', { reason: WORDS.rejection });
  const [arrived, partial] = [await newPhoto(200, 150), await newPhoto(200, 150)];
  const record = await announce(installer, await started(), [arrived, partial]);
  await sendRest(installer, uploadPath(record, 1), arrived, 8000);
  await sendRest(installer, uploadPath(record, 2), partial.subarray(0, 8000));
  await move(staff, record.meter, 'verified');

  // Refusals are what gets logged.
  await supervisor.call('PUT', `/meters/${meter.serial}/customer`, { ...CUSTOMER, lat: CUSTOMER.name });
  await supervisor.call('POST', '/geocode', { address: CUSTOMER.address });
  await staff.call('POST', '/users', { ...installer, orgId: company.id });
  await staff.call('GET', `/${CUSTOMER.accountNo}?email=${installer.email}`);

  const people = [staff, supervisor, installer];
  const texts = [
    ...people.flatMap(({ displayName, email, accessToken, refreshToken }) => [
      displayName,
      email,
      accessToken,
      refreshToken,
    ]),
    ...[CUSTOMER.name, CUSTOMER.address, CUSTOMER.accountNo, company.name],
    ...Object.values(WORDS),
  ];
  const pixels = [photo, arrived, partial, ...record.previews].map((bytes) => bytes.subarray(500, 524));
  return { serial: meter.serial, secrets: [...texts, ...pixels].map((secret) => Buffer.from(secret)) };
}

function leaks(secrets, place, bytes) {
  const holds = (secret) => bytes.includes(secret) || bytes.includes(secret.toString('hex'));
  return secrets.filter(holds).map((secret) => `${place}: ${secret}`);
}

test('after a full workflow, nothing personal is in the database’s files, a backup or the logs', async () => {
  const smtp = await startMailServer();
  // A cluster of its own, so that its log and write-ahead log can be searched too.
  const cluster = onPostgres && (await startCluster());
  if (cluster) onTestFinished(cluster.remove);
  const installation = await newInstallation({
    LOG_LEVEL: 'debug',
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    ...(cluster && { DATABASE_URL: await createDatabase(cluster.adminUrl) }),
  });
  const server = await installation.start();
  const { serial, secrets } = await doEverything({ ...server, codeFor: smtp.codeFor });
  const { output } = await server.stop();
  const backup = path.join(installation.folder, 'all.backup');
  await installation.run(['backup', backup]);

  if (cluster) cluster.halt();
  const files = filesUnder(cluster ? cluster.folder : installation.env.DATA_DIR);
  const inFiles = [...files, backup].flatMap((file) => leaks(secrets, file, fs.readFileSync(file)));
  // Serials are stored in the clear, so finding one proves that the search sees the data.
  const searchWorks = files.some((file) => fs.readFileSync(file).includes(serial));
  if (cluster) cluster.start();
  expect(searchWorks).toBe(true);
  expect(inFiles).toEqual([]);
  expect(output).toContain('request refused');
  expect(leaks(secrets, 'log', Buffer.from(output))).toEqual([]);

  // Compression alone would hide text, so the backup's rows are searched as well.
  const file = await fs.promises.open(backup);
  let rows = '';
  for await (const frame of openFrames(existingCipher(readConfig(installation.env)), file))
    rows += frame.photo ? Buffer.from(frame.sealed, 'base64').toString('hex') : frame.rows;
  await file.close();
  expect(rows).toContain(serial);
  expect(leaks(secrets, 'rows of the backup', Buffer.from(rows))).toEqual([]);
});
