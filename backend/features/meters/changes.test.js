import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { correct, CUSTOMER, install, installForm, move } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const read = ({ serial }) => world.staff.get(`/meters/${serial}`);
const assignTo = ({ uid }, meter) => move(world.supervisor, meter, 'assigned', { installerId: uid });
const assignAll = ({ uid }, meters) =>
  world.supervisor.post('/assignments', {
    installerId: uid,
    meters: meters.map(({ serial, version }) => ({ serial, expectedVersion: version })),
  });
const refusedFor = async ({ serial }, viewer = world.supervisor) =>
  (await viewer.get(`/installers/${world.installer.uid}`)).refusedRecords.filter((note) => note.serial === serial);

describe('bulk actions', () => {
  test('an allocation is all or nothing, and lists the serials at fault', async () => {
    const [fresh] = await world.register(1);
    const { serial: taken } = await world.meterIn('allocated');
    const allocate = (...serials) => refusalOf(world.staff.post('/allocations', { serials, mapOrgId: world.rival.id }));
    expect(await allocate(fresh, taken, taken)).toMatchObject({ status: 403, serials: [taken] });
    expect(await allocate(fresh, 'UNKNOWN1')).toMatchObject({ status: 404, serials: ['UNKNOWN1'] });
    expect(await allocate(...Array(501).fill(fresh))).toMatchObject({ status: 422 });
    expect(await read({ serial: fresh })).toMatchObject({ status: 'registered', version: 1, history: [] });
  });

  test('500 meters go in one request, and a serial named twice moves once', async () => {
    const serials = await world.register(500);
    const allocate = (some) => world.staff.post('/allocations', { serials: some, mapOrgId: world.rival.id });
    expect((await allocate(serials)).items).toHaveLength(500);
    const [serial] = await world.register(1);
    expect((await allocate([serial, serial])).items).toMatchObject([{ serial, version: 2 }]);
  });

  test('an assignment is all or nothing, whatever the fault', async () => {
    const { meterIn, rivalSupervisor } = world;
    const good = await meterIn('allocated');
    const faults = [
      [{ ...(await meterIn('allocated')), version: 1 }, 'version_changed'],
      [await meterIn('allocated', { customer: { lat: null, lng: null } }), 'customer_required'],
      [await meterIn('allocated', { supervisor: rivalSupervisor }), 'not_allowed'],
      [await meterIn('installed'), 'not_allowed'],
      [await meterIn('assigned'), 'invalid_input'],
    ];
    for (const [bad, code] of faults)
      expect(await refusalOf(assignAll(world.installer, [good, bad]))).toMatchObject({ code, serials: [bad.serial] });
    expect(await read(good)).toMatchObject({ status: 'allocated', version: good.version });
  });

  test('only an active installer of the same company can be assigned', async () => {
    const { staff, supervisor, rivalInstaller, company, join } = world;
    const invited = await supervisor.post('/users', { displayName: 'Not Yet', email: 'not.yet@people.example' });
    const disabled = await join('Gone Away', 'installer', company.id);
    await staff.patch(`/users/${disabled.uid}`, { status: 'disabled' });
    const meter = await world.meterIn('allocated');
    for (const user of [invited, disabled, rivalInstaller, supervisor, { uid: randomUUID() }])
      expect(await refusalOf(assignTo(user, meter))).toHaveProperty('fields.installerId');
  });
});

test('rework may go to the same installer, and each attempt is its own record', async () => {
  const { installer, colleague, meterIn } = world;
  const again = await assignTo(installer, await meterIn('rejected'));
  await install(installer, await move(installer, again, 'in_progress'));
  expect((await read(again)).installations).toMatchObject([
    { reviewStatus: 'rejected', reviewNote: 'The seal is not in the photo.' },
    { reviewStatus: 'pending', reviewNote: null },
  ]);
  const { history } = await read(await assignTo(colleague, await meterIn('failed')));
  expect(history.slice(-2)).toMatchObject([
    { to: 'failed', reason: 'customer_absent' },
    { to: 'assigned', previousInstallerId: installer.uid, installerId: colleague.uid },
  ]);
});

describe('races', () => {
  test('of two users on one meter, exactly one wins', async () => {
    for (let round = 0; round < 8; round += 1) {
      const meter = await world.meterIn('assigned');
      const racing = [move(world.installer, meter, 'in_progress'), assignTo(world.colleague, meter)];
      expect(await statusesOf(racing)).toEqual([200, 409]);
      expect((await read(meter)).history).toHaveLength(3);
    }
  });

  test('of two allocations in opposite orders, one gets every meter', async () => {
    const serials = await world.register(50);
    const racing = [
      world.staff.post('/allocations', { serials, mapOrgId: world.company.id }),
      world.staff.post('/allocations', { serials: serials.toReversed(), mapOrgId: world.rival.id }),
    ];
    expect(await statusesOf(racing)).toEqual([200, 403]);
    const { items } = await world.staff.get(`/meters?serials=${serials}`);
    expect(new Set(items.map(({ mapOrgId }) => mapOrgId)).size).toBe(1);
  });
});

describe('an idempotency key', () => {
  const newKey = () => ({ 'idempotency-key': randomUUID() });

  test('makes one record and one event of the same install sent ten times at once', async () => {
    const meter = await world.meterIn('in_progress');
    const watching = await world.staff.listen();
    const [form, key] = [await installForm(meter), newKey()];
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => world.installer.post('/installations', form, key)),
    );
    expect(replies).toEqual(Array(10).fill(replies[0]));
    expect((await read(meter)).installations).toMatchObject([{ id: replies[0].id, flags: [] }]);
    expect((await drain(watching)).map(({ type }) => type)).toEqual(['meter.updated', 'notification.created']);
  });

  test('gives the first result after a lost reply, even once the meter is reassigned', async () => {
    const { installer, colleague, backend } = world;
    const meter = await world.meterIn('assigned');
    const key = newKey();
    const send = (user, to) =>
      user.post(
        `/meters/${meter.serial}/transitions`,
        { to, expectedVersion: meter.version, reason: 'no_supply' },
        key,
      );
    backend.switchboard.loseReply(/transitions/);
    await expect(send(installer, 'in_progress')).rejects.toThrow('fetch failed');
    await assignTo(colleague, await read(meter));

    expect(await send(installer, 'in_progress')).toMatchObject({ status: 'in_progress', installerId: installer.uid });
    expect(await refusalOf(send(installer, 'failed'))).toMatchObject({ status: 422 });
    expect(await refusalOf(send(world.rivalInstaller, 'in_progress'))).toMatchObject({ status: 403 });
    expect(await read(meter)).toMatchObject({ status: 'assigned', installerId: colleague.uid, version: 5 });
  });
});

describe('a former holder', () => {
  test('gets 409 with no meter data, and the refused install is noted once', async () => {
    const { installer, colleague, staff, supervisor } = world;
    const meter = await world.meterIn('in_progress');
    await assignTo(colleague, meter);
    const capturedAt = meter.updatedAt;
    for (let sent = 0; sent < 2; sent += 1) {
      expect(await refusalOf(install(installer, meter, { capturedAt }))).toEqual({
        status: 409,
        code: 'version_changed',
        message: expect.any(String),
        overtakenBy: 'assign',
      });
    }
    expect(await read(meter)).toMatchObject({ installerId: colleague.uid, installations: [] });
    const [note, ...others] = await refusedFor(meter, staff);
    expect([note.capturedAt, others]).toEqual([capturedAt, []]);
    await supervisor.post(`/refused-records/${note.id}/checked`);
    expect(await refusedFor(meter)).toEqual([]);
  });

  test('has an install noted that waited behind a refused Start, but not a bare Start', async () => {
    const meter = await world.meterIn('assigned');
    await assignTo(world.colleague, meter);
    const start = (more) => refusalOf(move(world.installer, meter, 'in_progress', more));
    expect(await start()).toMatchObject({ status: 409 });
    expect(await refusedFor(meter)).toEqual([]);
    expect(await start({ queuedInstallAt: new Date().toISOString() })).toMatchObject({ status: 409 });
    expect(await refusedFor(meter)).toHaveLength(1);
  });
});

describe('a holder whose version is stale', () => {
  test('gets the meter with the 409 while the job is the same, and nothing is noted', async () => {
    const meter = await world.meterIn('in_progress');
    const { serial, version } = await assignTo(world.installer, await assignTo(world.colleague, meter));
    // A restored server is behind the phone.
    for (const seen of [meter, { ...meter, version: version + 3 }])
      expect(await refusalOf(install(world.installer, seen))).toMatchObject({
        status: 409,
        meter: { serial, version, status: 'assigned', jobId: meter.jobId },
      });
    expect(await refusedFor(meter)).toEqual([]);
  });

  test('gets no meter once an exchange has given it another customer', async () => {
    const [meter, other] = [await world.meterIn('in_progress'), await world.meterIn('in_progress')];
    await correct(world.supervisor, 'change_meter', [meter], { replacement: other.serial });
    const refusal = await refusalOf(install(world.installer, meter));
    expect([refusal.status, refusal.meter, refusal.overtakenBy]).toEqual([409, undefined, 'change_meter']);
  });
});

test('only someone who lost a job can report its meter as fitted, and it is noted once', async () => {
  const meter = await world.meterIn('in_progress');
  const fitted = [{ serial: meter.serial, seenVersion: meter.version, at: meter.updatedAt }];
  const report = (user) => user.post('/jobs/report', { unsent: 0, stored: [], fitted });
  await report(world.installer);
  await assignTo(world.colleague, meter);
  await Promise.all([world.colleague, world.rivalInstaller].map(report));
  expect(await refusedFor(meter)).toEqual([]);
  await Promise.all([world.installer, world.installer].map(report));
  expect(await refusedFor(meter)).toMatchObject([{ capturedAt: meter.updatedAt }]);
});

describe('customer details', () => {
  const save = ({ serial }, changes) => world.supervisor.put(`/meters/${serial}/customer`, { ...CUSTOMER, ...changes });

  test('a correction keeps the version, so a waiting install lands', async () => {
    const meter = await world.meterIn('in_progress');
    expect(await save(meter, { name: 'Chidi Obiorah', plannedDate: '2031-03-01', note: 'Blue gate' })).toMatchObject({
      customer: { name: 'Chidi Obiorah' },
      plannedDate: '2031-03-01',
      note: 'Blue gate',
      version: meter.version,
      revision: meter.revision + 1,
    });
    expect((await install(world.installer, meter)).meter.status).toBe('installed');
  });

  test('they are locked while the meter is on the wall', async () => {
    for (const status of ['installed', 'verified'])
      expect(await refusalOf(save(await world.meterIn(status)))).toMatchObject({ status: 403 });
    expect((await save(await world.meterIn('rejected'), { name: 'New Tenant' })).customer.name).toBe('New Tenant');
  });

  test('they are needed for assignment, and an assigned meter keeps a whole pin', async () => {
    const [serial] = await world.register(1);
    const { items } = await world.staff.post('/allocations', { serials: [serial], mapOrgId: world.company.id });
    expect(await refusalOf(assignTo(world.installer, items[0]))).toMatchObject({ code: 'customer_required' });
    const meter = await assignTo(world.installer, await save({ serial }, { lat: 0, lng: 3 }));
    for (const pin of [{ lat: null, lng: null }, { lng: null }, { lat: 91 }, { lat: 0, lng: 0 }])
      expect(await refusalOf(save(meter, pin))).toHaveProperty('fields.lat');
  });
});
