import fs from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY } from '@rules';
import { CUSTOMER, move } from '#testing/rollout.js';
import { sentEverything, sharedField } from '@/testing/field';
import { Paths } from '@/testing/native-storage';

const world = sharedField();
afterEach(() => vi.useRealTimers());

const outcomes = (phone) => phone.ledger().finished.map(({ kind, outcome }) => `${kind} ${outcome}`);
const regain = (phone) => {
  phone.signal.regain();
  phone.wake();
};

test('Start and Install queued offline survive a restart and a failed first send, and land in order', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.start(serial);
  await phone.install(serial);
  await phone.restart();
  expect(phone.job(serial)).toMatchObject({ status: 'installed', customer: { name: CUSTOMER.name } });

  world.backend.switchboard.fail(/POST .*transitions/);
  regain(phone);
  await sentEverything(phone);
  expect(await world.stepsOf(serial)).toEqual(['in_progress', 'installed']);
});

test.for([
  ['start', 'assigned', /transitions/, 'in_progress'],
  ['fail', 'in_progress', /transitions/, 'failed'],
  ['install', 'in_progress', /installations/, 'installed'],
])('a %s whose reply is lost makes one record and no "reassigned" message', async ([kind, status, route, reached]) => {
  const { phone, serial } = await world.inTheField([status]);
  world.backend.switchboard.loseReply(route, { times: 2 });
  await phone[kind](serial);
  await sentEverything(phone);
  expect(outcomes(phone)).toEqual([`${kind} sent`]);
  expect((await world.stepsOf(serial)).filter((step) => step === reached)).toHaveLength(1);
});

test('an install lands although the customer’s name was corrected while it was queued', async () => {
  const { phone, serial } = await world.inTheField(['in_progress']);
  phone.signal.lose();
  await phone.install(serial);
  await world.supervisor.put(`/meters/${serial}/customer`, { ...CUSTOMER, name: 'Chidinma Obiora' });
  regain(phone);
  await sentEverything(phone);
  expect(await world.staff.get(`/meters/${serial}`)).toMatchObject({
    status: 'installed',
    customer: { name: 'Chidinma Obiora' },
  });
});

test('an install takes the version from a Start that was answered after the form was filled', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.start(serial);
  const job = phone.job(serial);
  regain(phone);
  await expect.poll(() => phone.ledger().finished).toMatchObject([{ awaitsSync: false }]);
  await phone.install(serial, { job });
  await sentEverything(phone);
  expect(outcomes(phone)).toEqual(['start sent', 'install sent']);
});

test('work queued by one installer is neither seen nor sent by the next, and goes when its owner returns', async () => {
  const { phone, installer, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.start(serial);
  await phone.session().signOut();
  phone.signal.regain();

  const next = await world.newInstaller();
  await phone.signIn(next);
  await expect.poll(phone.isRegistered).toBe(true);
  await phone.workspace().queue.drain();
  expect([phone.ledger().actions, phone.jobs(), await world.stepsOf(serial)]).toEqual([[], [], []]);
  expect((await installer.get('/me')).pushToken).toBeNull();

  await phone.session().signOut();
  await phone.signIn(installer);
  await expect.poll(() => world.stepsOf(serial)).toEqual(['in_progress']);
});

test('the queue drains when the server answers, though the phone never says that it is back online', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.start(serial);
  await expect.poll(phone.connection).toBe('offline');
  phone.signal.regain();
  await expect.poll(() => world.stepsOf(serial)).toEqual(['in_progress']);
});

test('a queued photo still uploads after the documents folder has moved', async () => {
  const { phone, serial } = await world.inTheField(['in_progress']);
  phone.signal.lose();
  const photo = await phone.install(serial);
  await phone.workspace().queue.drain();
  await phone.restart(() => {
    fs.cpSync(Paths.document, `${Paths.document}-moved`, { recursive: true });
    fs.rmSync(path.join(Paths.document, 'photos'), { recursive: true });
    Paths.document += '-moved';
  });
  regain(phone);
  await sentEverything(phone);
  const [record] = (await world.staff.get(`/meters/${serial}`)).installations;
  expect(await world.staff.get(record.photoUrls[0])).toEqual(photo);
});

test('time offline uses no attempts; five failures stop only that meter, until it is retried', async () => {
  const { phone, meters } = await world.inTheField(['assigned', 'assigned']);
  const [troubled, other] = meters.map(({ serial }) => serial);
  phone.signal.lose();
  await phone.start(troubled);
  await phone.fail(troubled);
  await phone.start(other);
  for (let tries = 0; tries < 8; tries += 1) await phone.workspace().queue.drain();
  expect(phone.ledger().actions.map(({ attempts }) => attempts)).toEqual([0, 0, 0]);

  world.backend.switchboard.fail(new RegExp(`POST /meters/${troubled}`), { times: 5 });
  regain(phone);
  await expect
    .poll(() => phone.ledger().actions)
    .toMatchObject([
      { kind: 'start', attempts: 5, failed: true, lastError: 'Something went wrong on the server.' },
      { kind: 'fail', attempts: 0 },
    ]);
  expect(await world.stepsOf(other)).toEqual(['in_progress']);

  await phone.workspace().queue.retry(phone.ledger().actions[0].id);
  await expect.poll(() => world.stepsOf(troubled)).toEqual(['in_progress', 'failed']);
});

test('a refusal that no retry can mend fails at once, and the record is kept', async () => {
  const { phone, serial } = await world.inTheField(['in_progress']);
  const photo = await phone.install(serial, { record: { reading: -1 } });
  await expect
    .poll(() => phone.ledger().actions)
    .toMatchObject([{ attempts: 1, failed: true, lastError: 'The reading must be 0 or more.' }]);
  expect(Buffer.from(await phone.workspace().queue.readPhoto(phone.ledger().actions[0].photos[0]))).toEqual(photo);
});

test('a 409 drops the meter’s whole chain and leaves one message', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.start(serial);
  await phone.fail(serial);
  world.backend.switchboard.conflict(/transitions/);
  regain(phone);
  await sentEverything(phone);
  expect(phone.ledger().finished).toMatchObject([{ serial, outcome: 'dropped', dismissed: false }]);
  expect(await world.stepsOf(serial)).toEqual([]);
});

test('photos of a dropped record last 7 days; unsent ones never expire', async () => {
  const { phone, meters } = await world.inTheField(['in_progress', 'in_progress']);
  phone.signal.lose();
  await phone.install(meters[0].serial);
  await phone.install(meters[1].serial, { record: { reading: -1 } });
  await move(world.supervisor, meters[0], 'assigned', { installerId: world.colleague.uid });
  const [dropped, unsent] = phone.ledger().actions.map(({ photos }) => photos[0]);
  regain(phone);
  await expect.poll(() => phone.ledger().actions).toMatchObject([{ failed: true }]);

  const { queue } = phone.workspace();
  const readableAfter = async (days) => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * DAY });
    await queue.expire();
    vi.useRealTimers();
    return (await Promise.allSettled([dropped, unsent].map(queue.readPhoto))).map(
      ({ status }) => status === 'fulfilled',
    );
  };
  expect(await readableAfter(6.9)).toEqual([true, true]);
  expect(await readableAfter(7.1)).toEqual([false, true]);
  expect(phone.ledger().finished).toMatchObject([{ outcome: 'dropped', dismissed: false }]);
});

test('a double tap on Start queues it once', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  const job = phone.job(serial);
  const start = () => phone.workspace().queue.add('start', job, {});
  world.backend.switchboard.fail(/jobs\/sync/, { times: Infinity });
  await Promise.all([start(), start()]);
  await sentEverything(phone);
  await start();
  await sentEverything(phone);
  expect(outcomes(phone)).toEqual(['start sent']);
});
