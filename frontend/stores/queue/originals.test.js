import fs from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY } from '@rules';
import { move, newPhoto } from '#testing/rollout.js';
import { sentEverything, sharedField } from '@/testing/field';
import { Paths } from '@/testing/native-storage';
import { countUnsent } from './ledger';
import { nextChunkSize } from './originals';
import { uploadProgress } from './records';

const world = sharedField();
afterEach(() => vi.useRealTimers());

const ORIGINALS = /originals/;
const CHUNKS = /PATCH .*originals/;
const threePhotos = () => Promise.all([1, 2, 3].map(() => newPhoto(800, 600)));
const recordOf = async (serial) => (await world.staff.get(`/meters/${serial}`)).installations[0];
const holdOriginals = () => world.backend.switchboard.fail(ORIGINALS, { code: 'unavailable', times: Infinity });
const linesOf = ({ uid }) =>
  world.backend.switchboard.requests.filter((one) => one.uid === uid).map(({ line }) => line);

async function expectOnServer(serial, photos) {
  const served = await Promise.all((await recordOf(serial)).photoUrls.map((url) => world.staff.get(url)));
  expect(served.map((bytes, index) => bytes.equals(photos[index]))).toEqual(photos.map(() => true));
}

/** An install that has landed while its originals cannot. */
async function landedWithPreviews(statuses = ['in_progress'], timing = {}) {
  const field = await world.inTheField(statuses, timing);
  const photos = await threePhotos();
  holdOriginals();
  await field.phone.install(field.serial, { photos });
  await expect.poll(field.phone.uploads).toHaveLength(1);
  return { ...field, photos };
}

test('the status lands before the originals, which follow a restart and a rejection byte for byte', async () => {
  const { phone, serial, photos } = await landedWithPreviews();
  expect((await world.staff.get((await recordOf(serial)).photoUrls[0])).length).toBeLessThan(5000);
  await move(world.staff, await world.staff.get(`/meters/${serial}`), 'rejected', {
    reason: 'Blurred.',
  });
  await phone.restart(world.backend.switchboard.clear);
  await sentEverything(phone);
  await expectOnServer(serial, photos);
});

test('a killed app knows how far it got, and goes on from there', async () => {
  const { phone, serial, photos } = await landedWithPreviews();
  phone.workspace().queue.progress.subscribe(({ offset }) => offset > 50_000 && phone.signal.lose());
  world.backend.switchboard.clear();
  await expect.poll(phone.connection).toBe('offline');
  await phone.restart();

  const { progress } = phone.workspace().queue;
  const reached = progress.getState();
  expect(reached.offset).toBeGreaterThan(50_000);
  expect(uploadProgress(phone.uploads(), reached)).toEqual({
    photos: 3,
    percent: Math.floor((100 * reached.offset) / Buffer.concat(photos).length),
  });
  const offsets = [];
  progress.subscribe((now) => now.path === reached.path && offsets.push(now.offset));
  phone.signal.regain();
  await sentEverything(phone);
  expect(offsets[0]).toBeGreaterThan(reached.offset);
  await expectOnServer(serial, photos);
});

const NO_VERDICTS = {
  'lost replies': (route) => world.backend.switchboard.loseReply(route, { times: 8 }),
  503: (route) => world.backend.switchboard.fail(route, { code: 'unavailable', times: 8 }),
  429: (route) => world.backend.switchboard.fail(route, { code: 'too_fast', times: 8 }),
};

test.for(Object.keys(NO_VERDICTS))('%s use no attempts, of an action or of its originals', async (trouble) => {
  const { phone, serial } = await world.inTheField(['assigned']);
  const attempts = new Set();
  phone.workspace().queue.store.subscribe(({ actions, finished }) => {
    for (const work of [...actions, ...finished.flatMap(({ upload }) => upload ?? [])]) attempts.add(work.attempts);
  });
  [/transitions/, /POST \/installations/, /HEAD .*originals/, CHUNKS].forEach(NO_VERDICTS[trouble]);
  const photos = await threePhotos();
  await phone.start(serial);
  await phone.install(serial, { photos });
  await sentEverything(phone);
  expect([...attempts]).toEqual([0]);
  await expectOnServer(serial, photos);
});

test('an action that never gets an answer holds back no other meter', async () => {
  const { phone, meters, serial } = await world.inTheField(['in_progress', 'assigned']);
  world.backend.switchboard.fail(/POST \/installations/, { code: 'unavailable', times: Infinity });
  await phone.install(serial);
  await phone.start(meters[1].serial);
  await expect.poll(() => world.stepsOf(meters[1].serial)).toEqual(['in_progress']);
});

test('no chunk goes between the actions of a chain', async () => {
  const { phone, installer, meters } = await landedWithPreviews(['in_progress', 'assigned']);
  phone.signal.lose();
  for (const step of ['start', 'undoStart', 'start', 'fail']) await phone[step](meters[1].serial);
  await phone.restart(() => {
    world.backend.switchboard.clear();
    world.backend.switchboard.delay(/transitions|corrections/, { times: 4 });
    phone.signal.regain();
  });
  await sentEverything(phone);
  const lines = linesOf(installer);
  expect(lines.findIndex((line) => CHUNKS.test(line))).toBeGreaterThan(
    lines.findLastIndex((line) => /transitions/.test(line)),
  );
});

test.for([
  ['server_fault', CHUNKS, 5],
  ['invalid_input', CHUNKS, 5],
  ['not_found', ORIGINALS, 1],
])('originals that meet %s are kept, and go on Retry', async ([code, route, attempts]) => {
  const { phone, serial } = await world.inTheField(['in_progress']);
  world.backend.switchboard.fail(route, { code, times: attempts });
  const photo = await phone.install(serial);
  await expect.poll(phone.uploads).toMatchObject([{ upload: { failed: true, attempts } }]);
  await phone.workspace().queue.retryOriginals(phone.uploads()[0].id);
  await sentEverything(phone);
  await expectOnServer(serial, [photo]);
});

test('unsent originals count as unsent and never expire; the 7 days start with the last', async () => {
  const { phone, installer } = await landedWithPreviews();
  const { queue } = phone.workspace();
  const filesAfter = async (days) => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * DAY });
    await queue.expire();
    vi.useRealTimers();
    return fs.readdirSync(path.join(Paths.document, 'photos', installer.uid)).length;
  };
  phone.signal.lose();
  await expect.poll(phone.connection).toBe('offline');
  expect([await filesAfter(30), countUnsent(phone.ledger())]).toEqual([6, 1]);

  const before = Date.now();
  world.backend.switchboard.clear();
  phone.signal.regain();
  await sentEverything(phone);
  phone.signal.lose();
  expect(phone.ledger().finished[0].at).toBeGreaterThanOrEqual(before);
  expect([countUnsent(phone.ledger()), await filesAfter(6.9), await filesAfter(7.1)]).toEqual([0, 6, 0]);
});

test('the background task sends the originals with no timer', async () => {
  const { phone, serial, photos } = await landedWithPreviews(['in_progress'], { reconnectFirstMs: DAY, pollMs: DAY });
  await phone.workspace().queue.sendOriginals();
  world.backend.switchboard.clear();
  await phone.session().catchUp();
  await expectOnServer(serial, photos);
});

test('photos that were stored with no previews get them when they are sent', async () => {
  const { phone, installer, serial } = await world.inTheField(['in_progress']);
  const photos = await threePhotos();
  phone.signal.lose();
  await phone.install(serial, { photos });
  const { queue } = phone.workspace();
  await phone.restart(async () => {
    await queue.drain();
    const folder = path.join(Paths.document, 'photos', installer.uid);
    for (const name of fs.readdirSync(folder)) if (name.startsWith('preview')) fs.rmSync(path.join(folder, name));
  });
  phone.signal.regain();
  await sentEverything(phone);
  expect(linesOf(installer)).toContainEqual(expect.stringMatching(CHUNKS));
  await expectOnServer(serial, photos);
});

test.for([
  [64, 300],
  [64, 600],
  [256, 100],
])('at %i kbit/s, chunks settle at about a second and a half of the link', ([kbits, roundTripMs]) => {
  const bytesPerMs = kbits / 8;
  for (let size of [4096, 65_536]) {
    for (let sent = 0; sent < 4; sent += 1) size = nextChunkSize(size, roundTripMs + size / bytesPerMs);
    expect(Math.abs(size / bytesPerMs - 1500)).toBeLessThan(350);
  }
});
