import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { CUSTOMER } from '#testing/rollout.js';
import { credentialsFrom } from '@/services/http';
import { resources } from '@/stores/resources';
import { toasts } from '@/stores/toasts';
import { sharedField } from '@/testing/field';
import { collectGarbage, keychain, Paths } from '@/testing/native-storage';
import { startPhone } from '@/testing/phone';
import { openShelves } from './shelves';
import { createVault } from './vault';
import fixture from './fixtures/format-1.json';

const world = sharedField();

const filesOnDisk = () =>
  fs
    .readdirSync(Paths.document, { recursive: true })
    .map((name) => path.join(Paths.document, name))
    .filter((file) => fs.statSync(file).isFile());

test('the phone’s stored bytes hold no customer, no record and no photo', async () => {
  const { phone, serial, installer } = await world.inTheField(['in_progress']);
  phone.signal.lose();
  const photo = await phone.install(serial, { record: { sealNo: 'SEAL-90210' } });
  await phone.workspace().queue.saveDraft('04999999999', { accountNo: CUSTOMER.accountNo });

  const contents = filesOnDisk().map((file) => fs.readFileSync(file));
  const bytes = Buffer.concat([
    Buffer.from(filesOnDisk().join()),
    ...contents,
    ...contents.map((content) => Buffer.from(String(content), 'base64')),
  ]);
  expect(bytes.length).toBeGreaterThan(photo.length + 1000);
  const secrets = [
    CUSTOMER.name,
    CUSTOMER.address,
    CUSTOMER.accountNo,
    installer.email,
    'SEAL-90210',
    photo.subarray(-40),
  ];
  expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
});

test('signing out clears the read cache and keeps the queue', async () => {
  const { phone, serial, installer } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.start(serial);
  await phone.session().signOut();
  expect(await createVault(await openShelves(installer.uid)).names()).toEqual(['queue']);
});

test('data from a newer release is refused, and left as it is', async () => {
  const { phone, installer } = await world.inTheField([]);
  const { records, seal } = await openShelves(installer.uid);
  const newer = await seal(Buffer.from(JSON.stringify({ format: 2, value: {} })));
  await phone.restart(async () => {
    await (await openShelves(installer.uid)).exclusively('queue', () => records.write('queue', newer));
  });
  expect(phone.session().store.getState()).toMatchObject({
    phase: 'broken',
    message: expect.stringContaining('newer version'),
  });
  expect(await records.read('queue')).toEqual(newer);
});

test('a phone’s cache and queue of format 1 open whole', async ({ onTestFinished }) => {
  const { uid, key, records, photos, serials } = fixture;
  keychain.set(`key.${uid}`, key);
  const shelves = await openShelves(uid);
  for (const [name, text] of Object.entries(records)) await shelves.records.write(name, Buffer.from(text, 'base64'));
  for (const [name, text] of Object.entries(photos)) await shelves.photos.write(name, Buffer.from(text, 'base64'));

  const phone = await startPhone(world.backend);
  onTestFinished(phone.close);
  phone.signal.lose();
  phone.secrets.set('sign-in', JSON.stringify({ ...credentialsFrom(world.installer), uid }));
  await phone.restart();

  expect(phone.shown(resources.me)).toMatchObject({ uid, role: 'installer' });
  expect(serials.map((serial) => phone.job(serial))).toMatchObject([
    {
      status: 'installed',
      customer: { name: CUSTOMER.name },
      pending: [
        { kind: 'start', expectedVersion: 3 },
        { kind: 'install', expectedVersion: null, payload: { reading: 3 } },
      ],
    },
    { status: 'in_progress' },
  ]);
  expect(phone.ledger().drafts[serials[1]].fields).toEqual({ reading: '12,5' });
  const photo = await phone.workspace().queue.readPhoto(phone.ledger().actions[1].photos[0]);
  expect([...photo.subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test('storage outlives an earlier sign-in’s, whenever that is collected', async () => {
  const uid = randomUUID();
  await (async () => void (await openShelves(uid)))();
  const vault = createVault(await openShelves(uid));
  await collectGarbage();
  await vault.write('queue', [1]);
  expect(await vault.read('queue')).toEqual([1]);
});

test.each([[[]], [[0]], [[1, 2, 0, 0]], [Array(16).fill(0)]])(
  'the bytes %j are read back as they were',
  async (bytes) => {
    const vault = createVault(await openShelves(randomUUID()));
    await vault.writePhoto('photo', Uint8Array.from(bytes));
    expect([...(await vault.readPhoto('photo'))]).toEqual(bytes);
  },
);

test('a key that the phone has lost is told to its user, and leaves no orphaned photos', async () => {
  const { phone, serial, installer } = await world.inTheField(['in_progress']);
  phone.signal.lose();
  await phone.install(serial);
  await phone.restart(() => keychain.delete(`key.${installer.uid}`));
  expect(toasts.getState().failures.at(-1).text).toMatch('any work that it had not sent is gone');
  expect(filesOnDisk().filter((file) => file.includes(path.join('photos', installer.uid)))).toEqual([]);
});
