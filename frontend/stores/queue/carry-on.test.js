import { describe, expect, test, vi } from 'vitest';
import { DAY } from '@rules';
import { correct, install, move, newPhoto, reread } from '#testing/rollout.js';
import { dropInWords } from '@/components/jobs/lossWords';
import { sentEverything, sharedField } from '@/testing/field';
import { canResend } from './carry-on';
import { draftOf, unfinishedForms } from './drafts';
import { countUnsent, withoutExpired } from './ledger';

const world = sharedField();

const outcomes = (phone) => phone.ledger().finished.map(({ kind, outcome }) => `${kind} ${outcome}`);
const current = (meter) => reread(world.staff, meter);
const assignTo = async ({ uid }, meter) =>
  move(world.supervisor, await current(meter), 'assigned', { installerId: uid });
const reportFailure = (installer, meter) => move(installer, meter, 'failed', { reason: 'customer_absent' });
const exchange = ([meter, other]) => correct(world.supervisor, 'change_meter', [meter], { replacement: other.serial });
const awayAndBack = ({ installer, meter }) => assignTo(world.colleague, meter).then(() => assignTo(installer, meter));

/** Takes `steps` with no signal while `meanwhile` happens on the server, and then sends them. */
async function overtaken(statuses, steps, meanwhile) {
  const field = await world.inTheField(statuses);
  field.phone.signal.lose();
  for (const step of steps) await field.phone[step](field.serial);
  await meanwhile(field);
  field.phone.signal.regain();
  await sentEverything(field.phone);
  return field;
}

describe('work on a job that is still held', () => {
  const MEANWHILE = {
    'started on a second device': ({ installer, meter }) => move(installer, meter, 'in_progress'),
    'undone on a second device': ({ installer, meter }) => correct(installer, 'undo_start', meter),
    'taken away and given back': awayAndBack,
  };

  test.for([
    ['started on a second device', 'assigned', ['start'], 'in_progress'],
    ['started on a second device', 'assigned', ['start', 'install', 'amend'], 'installed'],
    ['undone on a second device', 'in_progress', ['install'], 'installed'],
    ['taken away and given back', 'assigned', ['start', 'install'], 'installed'],
    ['taken away and given back', 'in_progress', ['install', 'amend'], 'installed'],
    ['taken away and given back', 'in_progress', ['fail'], 'failed'],
    ['taken away and given back', 'in_progress', ['undoStart'], 'assigned'],
  ])('carries on when it was %s: %s, %j', async ([what, from, steps, status]) => {
    const { phone, meter } = await overtaken([from], steps, MEANWHILE[what]);
    expect(outcomes(phone).join()).not.toContain('dropped');
    expect(await current(meter)).toMatchObject({ status, refusedRecords: [] });
  });

  test.for([
    ['completed', install, 0],
    ['reported as failed', reportFailure, 1],
  ])('is told when a second device has %s it', async ([words, step, notes]) => {
    const { phone, meter } = await overtaken(['in_progress'], ['install'], (field) =>
      step(field.installer, field.meter),
    );
    expect(dropInWords(phone.ledger().finished[0])).toContain(`${words} on another device`);
    expect((await current(meter)).refusedRecords).toHaveLength(notes);
  });
});

test('an install never passes to the customer whom an exchange gave its meter', async () => {
  const { phone, meter, meters } = await overtaken(['in_progress', 'in_progress'], ['install'], (field) =>
    exchange(field.meters),
  );
  await expect.poll(() => phone.job(meter.serial).jobId).toBe(meters[1].jobId);
  expect(outcomes(phone)).toEqual(['install dropped']);
  const [record] = phone.ledger().finished;
  for (const jobId of [record.jobId, undefined])
    expect(canResend({ ...record, jobId }, phone.job(meter.serial))).toBe(false);
  expect(await current(meter)).toMatchObject({ installations: [], refusedRecords: [{ serial: meter.serial }] });
});

test('a dropped record keeps its corrected values, goes once when its job returns, and clears its note', async () => {
  const taken = ({ meter }) => assignTo(world.colleague, meter);
  const { phone, installer, meter, serial } = await overtaken(['assigned'], ['start', 'install', 'amend'], taken);
  const [record] = phone.ledger().finished;
  expect([record.payload.reading, canResend(record, undefined)]).toEqual([30, false]);
  expect((await current(meter)).refusedRecords).toHaveLength(1);

  const { version } = await assignTo(installer, meter);
  await expect.poll(() => phone.job(serial)?.version).toBe(version);
  const { queue } = phone.workspace();
  await Promise.all([1, 2].map(() => queue.resend(record.id, phone.job(serial))));
  await sentEverything(phone);
  expect(outcomes(phone)).toEqual(['start sent', 'install sent']);
  const { installations, refusedRecords } = await current(meter);
  expect([installations, refusedRecords]).toMatchObject([[{ reading: 30 }], []]);
  expect(await world.staff.get(installations[0].photoUrls[0])).toEqual(
    Buffer.from(await queue.readPhoto(record.photos[0])),
  );
});

const ENDINGS = {
  'a failure report': ({ installer, meter }) => reportFailure(installer, meter),
  async 'a rejected install'({ installer, meter }) {
    await install(installer, meter);
    await move(world.staff, await current(meter), 'rejected', { reason: 'Blurred.' });
  },
};

test.for([
  ['fail', 'a failure report', false],
  ['fail', 'a rejected install', false],
  ['install', 'a rejected install', false],
  ['install', 'a failure report', true],
])('a dropped %s is offered again after %s from a second device: %s', async ([step, ending, isOffered]) => {
  const { phone, installer, meter, serial } = await overtaken(['in_progress'], [step], ENDINGS[ending]);
  const { version } = await assignTo(installer, meter);
  await expect.poll(() => phone.job(serial)?.version).toBe(version);
  expect(canResend(phone.ledger().finished[0], phone.job(serial))).toBe(isOffered);
});

test('a record that the server refused is sent once it has been corrected', async () => {
  const { phone, meter, serial } = await world.inTheField(['in_progress']);
  await phone.install(serial, { record: { reading: -1 } });
  await expect.poll(() => phone.ledger().actions).toMatchObject([{ failed: true }]);
  await phone.amend(serial, { reading: 1 });
  await sentEverything(phone);
  expect((await current(meter)).installations).toMatchObject([{ reading: 1 }]);
});

describe('a half-filled form', () => {
  async function halfFilled(statuses = ['in_progress']) {
    const field = await world.inTheField(statuses);
    const { queue } = field.phone.workspace();
    await queue.openDraft(field.phone.job(field.serial));
    expect(countUnsent(field.phone.ledger())).toBe(0);
    await queue.saveDraft(field.serial, { sealNo: 'S-1' });
    await queue.addPhoto(field.serial, await newPhoto());
    expect(countUnsent(field.phone.ledger())).toBe(1);
    return { ...field, forms: () => unfinishedForms(field.phone.ledger(), field.phone.jobs()) };
  }

  test('ends with a failure report, and stays readable', async () => {
    const { phone, serial } = await halfFilled();
    await phone.fail(serial);
    await sentEverything(phone);
    expect([phone.ledger().drafts, countUnsent(phone.ledger())]).toEqual([{}, 0]);
    expect(phone.ledger().finished[0]).toMatchObject({ payload: { sealNo: 'S-1' }, photos: [expect.any(String)] });
  });

  test('fills no later visit after a failure that its phone did not queue, whichever release saved it', async () => {
    const { phone, installer, meter, serial } = await halfFilled();
    await reportFailure(installer, meter);
    await assignTo(installer, meter);
    await expect.poll(() => phone.job(serial).status).toBe('assigned');
    const draft = phone.ledger().drafts[serial];
    for (const seen of [draft.seen, undefined])
      expect(draftOf(phone.job(serial), { drafts: { [serial]: { ...draft, seen } } })).toBeUndefined();
  });

  const TAKINGS = {
    reassigned: ({ meter }) => assignTo(world.colleague, meter),
    async 'exchanged, and the meter’s next form opened'({ phone, meters, serial }) {
      await exchange(meters);
      await expect.poll(() => phone.job(serial).jobId).toBe(meters[1].jobId);
      await phone.workspace().queue.openDraft(phone.job(serial));
    },
  };

  test.for(Object.keys(TAKINGS))('can say with no signal that its meter is fitted, once the job is %s', async (how) => {
    const field = await halfFilled(['in_progress', 'in_progress']);
    const { phone, meter, serial, forms } = field;
    await TAKINGS[how](field);
    await expect.poll(forms).toMatchObject([{ outcome: 'stranded', payload: { sealNo: 'S-1' } }]);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 30 * DAY });
    const aMonthOn = withoutExpired(phone.ledger());
    vi.useRealTimers();
    expect(countUnsent(aMonthOn)).toBe(1);
    phone.signal.lose();
    await phone.workspace().queue.settleForm(forms()[0], { isFitted: true });
    await phone.restart();
    expect([forms(), countUnsent(phone.ledger()), (await current(meter)).refusedRecords]).toEqual([[], 1, []]);
    phone.signal.regain();
    await expect.poll(() => countUnsent(phone.ledger())).toBe(0);
    expect((await current(meter)).refusedRecords).toMatchObject([{ serial }]);
  });
});
