import { beforeAll, describe, expect, test } from 'vitest';
import { asSeen, correct, CUSTOMER, edit, move, reread } from '#testing/rollout.js';
import { drain, everyPage, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();

// Written out apart from rules/, so that the two check each other.
const HELD = ['assigned', 'in_progress', 'failed', 'rejected'];
const STATUSES = ['registered', 'allocated', ...HELD, 'installed', 'verified'];
const STATES = [...STATUSES, 'spare', 'withdrawn'];
const CALLERS = ['staff', 'supervisor', 'rivalSupervisor', 'installer', 'colleague', 'rivalInstaller'];
const ALLOWED = {
  recall: { staff: ['spare', 'allocated'] },
  unassign: { supervisor: ['assigned', 'in_progress', 'failed'] },
  release: { supervisor: ['allocated'] },
  pair: { supervisor: ['spare'] },
  change_meter: { supervisor: ['allocated', ...HELD] },
  withdraw: { staff: ['registered', 'spare', 'allocated', ...HELD], supervisor: ['spare', 'allocated', ...HELD] },
  reinstate: { staff: ['withdrawn'] },
  undo_start: { installer: ['in_progress'] },
};
const UNHELD = { installerId: null, startedAt: null, deliveredAt: null };
const BARE = { ...UNHELD, jobId: null, customer: null, note: null, plannedDate: null };
const OUTCOMES = {
  recall: { ...BARE, status: 'registered', mapOrgId: null },
  unassign: { ...UNHELD, status: 'allocated' },
  release: BARE,
  pair: { jobId: expect.any(String), customer: expect.any(Object) },
  change_meter: { ...BARE, status: 'allocated' },
  withdraw: { ...BARE, status: 'registered', withdrawn: true },
  reinstate: { mapOrgId: null, withdrawn: false },
  undo_start: { status: 'assigned', startedAt: null },
};

async function meterThatIs(state, crew) {
  if (state === 'spare') return world.spareMeter();
  if (state === 'withdrawn') return (await correct(world.staff, 'withdraw', await world.spareMeter()))[0];
  return world.meterIn(state, { customer: { note: 'Side gate', plannedDate: '2020-01-01' }, ...crew });
}

/** A spare meter and a waiting job, for the corrections that need one. */
async function supplies() {
  const meter = await world.meterIn('allocated');
  await correct(world.supervisor, 'release', meter);
  return { replacement: meter.serial, jobId: meter.jobId };
}

async function expectCountsToEqualLists() {
  const { staff, supervisor, installer, company } = world;
  const meters = await everyPage(staff, '/meters?limit=500');
  const countsOf = (some) =>
    Object.fromEntries(STATUSES.map((name) => [name, some.filter(({ status }) => status === name).length]));
  const ours = meters.filter(({ mapOrgId }) => mapOrgId === company.id);
  const held = meters.filter(({ installerId }) => installerId === installer.uid);
  const open = held.filter(({ status }) => ['assigned', 'in_progress'].includes(status));

  expect(meters.filter(({ withdrawn }) => withdrawn)).toEqual([]);
  expect((await staff.get('/dashboard')).counts).toEqual(countsOf(meters));
  expect((await supervisor.get('/dashboard')).counts).toEqual(countsOf(ours));
  expect((await staff.get('/organisations')).items.find(({ id }) => id === company.id).counts).toEqual(countsOf(ours));
  expect(await supervisor.get(`/installers/${installer.uid}`)).toMatchObject({
    counts: countsOf(held),
    workload: {
      overdue: open.filter(({ plannedDate }) => plannedDate).length,
      undelivered: open.filter(({ deliveredAt }) => !deliveredAt).length,
    },
  });
}

test.each(STATES)('a meter that is %s takes the allowed corrections and no others', async (state) => {
  const [untouched, unused] = [await meterThatIs(state), await supplies()];
  const before = await reread(world.staff, untouched);
  for (const [kind, who] of Object.keys(ALLOWED).flatMap((one) => CALLERS.map((caller) => [one, caller]))) {
    const name = `${who}: ${kind}`;
    if (!ALLOWED[kind][who]?.includes(state)) {
      expect(await refusalOf(correct(world[who], kind, untouched, unused)), name).toMatchObject({ status: 403 });
      continue;
    }
    const { serial, version, revision, status, mapOrgId, installerId, jobId, customer } = await meterThatIs(state);
    const [reply] = await correct(world[who], kind, { serial, version }, await supplies());
    const kept = { status, mapOrgId, installerId, jobId, customer, withdrawn: false };
    expect(reply, name).toMatchObject({ ...kept, ...OUTCOMES[kind], version: version + 1, revision: revision + 1 });
    const stored = await reread(world.staff, reply);
    expect(stored, name).toMatchObject(reply);
    expect(stored.history.at(-1), name).toMatchObject({
      correction: kind,
      from: status,
      to: reply.status,
      reason: 'A slip',
      byUid: world[who].uid,
      version: reply.version,
    });
  }
  expect(await reread(world.staff, untouched)).toEqual(before);
  await expectCountsToEqualLists();
});

test('from an inactive company, staff recall every meter that is not fitted', async () => {
  const { staff, join } = world;
  const { id } = await staff.post('/organisations', { name: 'Dusk Metering' });
  const crew = {
    supervisor: await join('Dusk Lead', 'map_user', id),
    installer: await join('Dusk Hand', 'installer', id),
  };
  const [unfitted, fitted] = [[], []];
  for (const status of ['allocated', ...HELD]) unfitted.push(await meterThatIs(status, crew));
  for (const status of ['installed', 'verified']) fitted.push(await meterThatIs(status, crew));
  await staff.patch(`/organisations/${id}`, { active: false });

  const refusal = await refusalOf(correct(staff, 'recall', [...unfitted, ...fitted]));
  expect(refusal).toMatchObject({ status: 403, serials: fitted.map(({ serial }) => serial) });
  expect(await correct(staff, 'recall', unfitted)).toMatchObject(unfitted.map(() => OUTCOMES.recall));
  for (const { jobId } of unfitted)
    expect(await staff.get(`/jobs/${jobId}`)).toMatchObject({ mapOrgId: id, serial: null, cancelledAt: null });
  expect(await move(staff, fitted[0], 'verified')).toMatchObject({ status: 'verified' });
  await expectCountsToEqualLists();
});

describe('a selection', () => {
  const listeners = {};
  beforeAll(async () => {
    world.deputy = await world.join('Dayo Deputy', 'map_user', world.company.id);
    for (const who of [...CALLERS, 'deputy']) listeners[who] = await world[who].listen();
  });

  /** What each person has heard since the last call: the frames about meters and jobs, and notifications as their text. */
  async function heard() {
    const all = {};
    for (const [who, listener] of Object.entries(listeners)) {
      const frames = (await drain(listener)).filter(({ type }) => type !== 'installer.updated');
      if (frames.length) all[who] = frames.map(({ type, notification }) => notification?.text ?? type);
    }
    return all;
  }

  const [UPDATED, REMOVED] = ['meter.updated', 'meter.removed'].map((type) => [type, type]);
  const WITH_JOBS = [...UPDATED, 'jobs.updated'];
  const LOST = [...REMOVED, '2 meters were taken off your list.'];
  const WITHDRAWN = [...WITH_JOBS, '2 meters were withdrawn.'];
  const company = (frames) => ({ supervisor: frames, deputy: frames });

  test.each([
    [
      'recall',
      'staff',
      ['allocated', 'spare'],
      { staff: WITH_JOBS, ...company([...REMOVED, 'jobs.updated', '2 meters were recalled.']) },
    ],
    ['unassign', 'supervisor', ['in_progress', 'failed'], { staff: UPDATED, ...company(UPDATED), installer: LOST }],
    ['release', 'supervisor', ['allocated', 'allocated'], { staff: WITH_JOBS, ...company(WITH_JOBS) }],
    ['withdraw', 'staff', ['assigned', 'rejected'], { staff: WITH_JOBS, ...company(WITHDRAWN), installer: LOST }],
    ['withdraw', 'staff', ['registered', 'registered'], { staff: UPDATED }],
    ['withdraw', 'supervisor', ['allocated', 'spare'], { staff: WITHDRAWN, supervisor: WITH_JOBS, deputy: WITHDRAWN }],
    ['reinstate', 'staff', ['withdrawn', 'withdrawn'], { staff: UPDATED, ...company(REMOVED) }],
  ])('%s by %s of %j is all or nothing, happens once, and reaches those concerned', async (kind, who, states, told) => {
    const meters = [await meterThatIs(states[0]), await meterThatIs(states[1])];
    const [fitted, stale] = [await world.meterIn('installed'), { ...meters[1], version: 0 }];
    await heard();

    expect(await refusalOf(correct(world[who], kind, [...meters, fitted]))).toMatchObject({
      status: 403,
      serials: [fitted.serial],
    });
    expect(await refusalOf(correct(world[who], kind, [meters[0], stale]))).toMatchObject({
      status: 409,
      serials: [stale.serial],
    });
    expect(await heard()).toEqual({});

    const body = { kind, reason: 'A slip', meters: asSeen(meters) };
    const send = () => world[who].post('/corrections', body, { 'idempotency-key': meters[0].serial });
    const [first, copy] = await Promise.all([send(), send()]);
    expect([copy, await send()]).toEqual([first, first]);
    expect(first.items).toMatchObject(meters.map(({ version }) => ({ ...OUTCOMES[kind], version: version + 1 })));
    expect(await heard()).toEqual(told);
    await expectCountsToEqualLists();
  });
});

test('of two people who correct one meter at once, one is told who got there first', async () => {
  const { staff, supervisor } = world;
  const meter = await world.meterIn('assigned');
  const both = [correct(supervisor, 'unassign', meter), correct(staff, 'withdraw', meter)];
  expect(await statusesOf(both)).toEqual([200, 409]);
  const { message } = await refusalOf(Promise.all(both));
  expect(message).toMatch(new RegExp(`^(Musa Foreman unassigned|Utility staff withdrew) ${meter.serial} at`));
});

test('corrections show in the holder’s activity, and leave their track record as it was', async () => {
  const { supervisor, meterIn } = world;
  const installer = await world.join('Uche Undoer', 'installer', world.company.id);
  const meters = [];
  for (const status of ['in_progress', 'failed', 'rejected']) meters.push(await meterIn(status, { installer }));
  const profile = () => supervisor.get(`/installers/${installer.uid}`);
  const { record } = await profile();
  const watching = await supervisor.listen();

  const [undone] = await correct(installer, 'undo_start', meters[0], { reason: undefined });
  await correct(supervisor, 'unassign', [undone, meters[1]]);
  await correct(supervisor, 'withdraw', meters[2]);

  const after = await profile();
  expect(record).toMatchObject({ installs: 1, rejected: 1, failures: 1 });
  expect(after).toMatchObject({ record, started: [] });
  expect(after.activity.slice(0, 3)).toMatchObject([
    { correction: 'withdraw', count: 1 },
    { correction: 'unassign', count: 2, serials: [undone.serial, meters[1].serial], reason: 'A slip' },
    { correction: 'undo_start', count: 1, reason: null },
  ]);
  expect(await drain(watching)).toContainEqual({ type: 'installer.updated', uid: installer.uid });
});

test('a withdrawn meter is in no list but its own, and is of no use until it is reinstated', async () => {
  const { staff, supervisor, company } = world;
  const allocated = await world.meterIn('allocated');
  const [meter] = await correct(supervisor, 'withdraw', allocated);
  const found = async (filter) => (await staff.get(`/meters?search=${meter.serial}&${filter}`)).items;
  const allocate = () => staff.post('/allocations', { serials: [meter.serial], mapOrgId: company.id });

  expect([await found(''), await found('spare=true'), await found('withdrawn=true')]).toMatchObject([[], [], [meter]]);
  expect(await refusalOf(allocate())).toMatchObject({ status: 403, message: 'That meter is withdrawn.' });
  expect(await refusalOf(edit(supervisor, meter, allocated.customer))).toMatchObject({ status: 403 });
  await correct(staff, 'reinstate', meter);
  expect((await allocate()).items).toMatchObject([{ status: 'allocated', customer: null }]);
});

test.each([
  ['reason', 'withdraw', { reason: ' ' }],
  ['kind', 'verify', {}],
  ['kind', 'amend', {}],
  ['jobId', 'pair', {}],
  ['replacement', 'change_meter', {}],
  ['cancelJob', 'recall', { cancelJob: true }],
  ['cancelJob', 'withdraw', { cancelJob: true }],
])('%s is refused in %s with %j', async (field, kind, more) => {
  const refusal = await refusalOf(correct(world.staff, kind, await world.meterIn('allocated'), more));
  expect([refusal.status, Object.keys(refusal.fields)]).toEqual([422, [field]]);
});

test('a spare that a colleague has just given a customer is not exchanged unseen', async () => {
  const { staff, supervisor, company } = world;
  const { serial, version } = await world.meterIn('assigned');
  const [replacement] = await world.register(1);
  await staff.post('/allocations', { serials: [replacement], mapOrgId: company.id });
  await supervisor.put(`/meters/${replacement}/customer`, CUSTOMER);
  const change = { kind: 'change_meter', reason: 'Faulty', meters: [{ serial, expectedVersion: version }] };
  const refusal = await refusalOf(supervisor.post('/corrections', { ...change, replacement, replacementJobId: null }));
  expect(refusal).toMatchObject({ status: 409, message: expect.stringContaining('given a job meanwhile') });
});

test('an installer’s copy of a meter tells nothing of its earlier job, though they hold that too', async () => {
  const first = await world.meterIn('in_progress', { customer: { name: 'Earlier Customer' } });
  const { serial: replacement } = await world.meterIn('assigned');
  await world.supervisor.post('/corrections', {
    kind: 'change_meter',
    reason: 'Mixed up',
    meters: [{ serial: first.serial, expectedVersion: first.version }],
    replacement,
  });
  const story = JSON.stringify(await world.installer.get(`/meters/${first.serial}`));
  for (const trace of ['Earlier Customer', first.jobId]) expect(story).not.toContain(trace);
});

test('a job’s history on several earlier meters is in the order that it happened', async () => {
  let meter = await world.meterIn('in_progress');
  for (const { serial: replacement } of [await world.meterIn('allocated'), await world.meterIn('allocated')]) {
    const meters = [{ serial: meter.serial, expectedVersion: meter.version }];
    await world.supervisor.post('/corrections', { kind: 'change_meter', reason: 'Mixed up', meters, replacement });
    meter = await world.supervisor.get(`/meters/${replacement}`);
  }
  const steps = meter.jobHistory.map(({ correction, to }) => correction ?? to);
  expect(steps).toEqual(['assigned', 'in_progress', 'change_meter']);
});
