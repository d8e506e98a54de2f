import { expect, test } from 'vitest';
import { correct, move, newPhoto } from '#testing/rollout.js';
import { dropInWords, lossInWords } from '@/components/jobs/lossWords';
import { sentEverything, sharedField } from '@/testing/field';
import { draftOf } from './drafts';
import { ownRecord } from './ledger';

const world = sharedField();

const outcomes = (phone) => phone.ledger().finished.map(({ kind, outcome }) => `${kind} ${outcome}`);
const recordsOf = async (serial) => (await world.staff.get(`/meters/${serial}`)).installations;

test('a start, its undoing, an install and two corrections, all with no signal, land in order', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  for (const step of ['start', 'undoStart', 'start', 'install']) await phone[step](serial);
  await phone.amend(serial, { reading: 30 });
  await phone.restart();
  await phone.amend(serial, { sealNo: 'S-2' });
  phone.signal.regain();
  await sentEverything(phone);
  expect(await world.stepsOf(serial)).toEqual([
    'in_progress',
    'assigned',
    'in_progress',
    ...Array(3).fill('installed'),
  ]);
  expect(await recordsOf(serial)).toMatchObject([{ reading: 30, sealNo: 'S-2', original: { reading: 3 } }]);
});

test('each step builds on the last reply while the jobs cannot be fetched', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  world.backend.switchboard.fail(/jobs\/sync/, { times: Infinity });
  const steps = ['start', 'undoStart', 'start', 'undoStart', 'start', 'install', 'amend'];
  for (const step of steps) await phone[step](serial).then(() => sentEverything(phone));
  expect(await world.stepsOf(serial)).toHaveLength(steps.length);
  expect(ownRecord(phone.job(serial), phone.ledger())).toMatchObject({ reading: 30 });
});

test('a second Start is not taken for a double of the one that was undone', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  world.backend.switchboard.fail(/jobs\/sync/, { times: Infinity });
  phone.signal.lose();
  await phone.start(serial);
  await phone.undoStart(serial);
  const onScreen = phone.job(serial);
  phone.signal.regain();
  await sentEverything(phone);
  await phone.workspace().queue.add('start', onScreen, {});
  await sentEverything(phone);
  expect(outcomes(phone)).toEqual(['start sent', 'undo_start sent', 'start sent']);
});

test.for([
  ['undoStart', 'in_progress', /corrections/],
  ['amend', 'installed', /amendments/],
])('%s is done once when its reply is lost', async ([step, status, route]) => {
  const { phone, meter, serial } = await world.inTheField([status]);
  world.backend.switchboard.loseReply(route, { times: 2 });
  await phone[step](serial);
  await sentEverything(phone);
  expect(phone.ledger().finished).toMatchObject([{ outcome: 'sent' }]);
  expect((await world.staff.get(`/meters/${serial}`)).version).toBe(meter.version + 1);
});

test('a correction that arrives after the review changes nothing, and raises no alarm', async () => {
  const { phone, meter, serial } = await world.inTheField(['installed']);
  phone.signal.lose();
  await phone.amend(serial);
  await move(world.staff, meter, 'verified');
  phone.signal.regain();
  await sentEverything(phone);
  expect(outcomes(phone)).toEqual(['amend dropped']);
  expect(await world.staff.get(`/meters/${serial}`)).toMatchObject({
    installations: [{ reading: 12.5 }],
    refusedRecords: [],
  });
});

test('a form does not pass to the next job of its meter, and its photos are kept', async () => {
  const { phone, meters, serial } = await world.inTheField(['in_progress', 'in_progress']);
  const { queue } = phone.workspace();
  const photo = await newPhoto();
  await queue.openDraft(phone.job(serial));
  await queue.addPhoto(serial, photo);
  await correct(world.supervisor, 'change_meter', [meters[0]], { replacement: meters[1].serial });
  await expect.poll(() => phone.job(serial).jobId).toBe(meters[1].jobId);
  await queue.openDraft(phone.job(serial));
  expect(draftOf(phone.job(serial), phone.ledger()).photos).toEqual([]);
  expect(Buffer.from(await queue.readPhoto(phone.ledger().finished[0].photos[0]))).toEqual(photo);
});

const TAKINGS = {
  reassigned: (meter) => move(world.supervisor, meter, 'assigned', { installerId: world.colleague.uid }),
  unassigned: (meter) => correct(world.supervisor, 'unassign', meter),
  withdrawn: (meter) => correct(world.staff, 'withdraw', meter),
  'another meter': async (meter) =>
    correct(world.supervisor, 'change_meter', meter, { replacement: (await world.meterIn('allocated')).serial }),
};

test.for(Object.keys(TAKINGS))('work that comes too late is told why: %s', async (words) => {
  const { phone, installer, meter, serial } = await world.inTheField(['in_progress']);
  phone.signal.lose();
  await phone.install(serial);
  await TAKINGS[words](meter);
  phone.signal.regain();
  await sentEverything(phone);
  expect(dropInWords(phone.ledger().finished[0])).toContain(words);
  expect(lossInWords((await installer.call('GET', `/meters/${serial}`)).body)).toContain(words);
});
