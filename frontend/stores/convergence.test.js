import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { ON_PHONE_STATUSES, OPEN_STATUSES, STEPS, stepTo } from '@rules';
import { sharedRollout } from '#testing/shared-rollout.js';
import { withPhoneDisk } from '@/testing/phone';
import { runningTotals } from '@/testing/recount';
import { EVERY_STEP, openScene, play, schedules } from '@/testing/schedules';

const RUNS = Number(process.env.SCHEDULES ?? 12);
const PATIENCE_MS = 60_000;
const SEED = process.env.SEED === 'fresh' ? randomInt(2 ** 31) : Number(process.env.SEED ?? 1);

// The oracle's own token must outlast a long run.
const world = sharedRollout({ SIGN_INS_PER_HOUR: '1000000', ACCESS_TOKEN_SECONDS: '86400' });
withPhoneDisk();
beforeAll(async () => {
  world.secondStaff = await world.join('Second Reviewer', 'staff', world.staff.orgId);
  // From here on tokens also expire in mid-schedule.
  world.backend.env.ACCESS_TOKEN_SECONDS = '6';
  await world.backend.restart();
});

const bySerial = (a, b) => a.serial?.localeCompare(b.serial) ?? 0;
const comparable = (data) => (data?.items ? [...data.items].sort(bySerial) : data);
// Whether a job has reached its phone is news only for supervisors, and only where they are shown it.
const withoutDelivery = (data) =>
  data && JSON.parse(JSON.stringify(data, (key, value) => (key === 'deliveredAt' ? undefined : value)));

const stepOf = ({ correction, to }) => correction ?? stepTo(to);

/** One plain request, with none of the app's code. Every list here fits on one page. */
const truthOf = (path, { api }) =>
  api.get(path).catch((error) => (error.status === 404 ? undefined : Promise.reject(error)));

async function expectQuiet({ phone }) {
  expect(phone.session().store.getState().phase).toBe('signed_in');
  for (const { id } of phone.ledger().actions.filter(({ failed }) => failed)) await phone.workspace().queue.retry(id);
  for (const { id } of phone.uploads().filter(({ upload }) => upload.failed))
    await phone.workspace().queue.retryOriginals(id);
  expect([phone.connection(), phone.ledger().actions, phone.uploads()]).toEqual(['live', [], []]);
}

async function expectEqualToServer(actor) {
  const { phone, role, api } = actor;
  const expectSame = (key, shown, truth) =>
    expect(withoutDelivery(comparable(shown)), `${key} is out of date`).toEqual(withoutDelivery(comparable(truth)));
  for (const { resource, path } of Object.values(actor.screens))
    expectSame(resource.key, phone.shown(resource), await truthOf(path, actor));
  if (role !== 'installer') return;
  const held = await api.get(`/meters?status=${ON_PHONE_STATUSES}`);
  const items = await Promise.all(held.items.map(({ serial }) => api.get(`/meters/${serial}`)));
  expectSame('jobs', { items: phone.jobs() }, { items });
}

function expectNothingLeaked({ company }, { uid, role, orgId, phone }, meter, meters) {
  if (role === 'staff' || (role === 'map_user' && orgId === company.id)) return;
  const isTheirs = ({ installerId }) => installerId === uid;
  const heldAt = meter.history.filter(isTheirs).map(({ version }) => version);
  // A job's story names the other meters that it has had.
  const events = meters.flatMap(({ history }) => history);
  const jobs = events.filter(isTheirs).map(({ jobId }) => jobId);
  const named = events
    .filter(({ jobId }) => jobs.includes(jobId))
    .flatMap((event) => [event.meterSerial, event.otherSerial]);
  const received = phone.signal.received();
  if (!named.includes(meter.serial)) expect(received).not.toContain(meter.serial);
  // Frames and replies alike give a meter as its serial and then its version.
  const versions = [
    ...received.matchAll(
      new RegExp(`"serial":"${meter.serial}"(?:(?!"serial"|"meterSerial"|"type").)*?"version":(\\d+)`, 'g'),
    ),
  ];
  expect(versions.map(([, version]) => Number(version)).filter((version) => !heldAt.includes(version))).toEqual([]);
  expect(phone.frames.filter(({ type }) => type === 'installer.updated' && role === 'installer')).toEqual([]);
}

function expectExactlyOnce({ installers, accepted }, { serial, history }) {
  for (const { uid, phone } of installers) {
    const finished = phone.ledger().finished.filter((done) => done.serial === serial);
    const sent = finished.filter(({ outcome }) => outcome === 'sent').map(({ kind, version }) => [kind, version]);
    expect(history.filter(({ byUid }) => byUid === uid).map((event) => [stepOf(event), event.version])).toEqual(sent);
    const wasOvertaken = history.some(
      ({ byUid, from, previousInstallerId }) =>
        byUid !== uid && previousInstallerId === uid && [...OPEN_STATUSES, 'installed'].includes(from),
    );
    if (!wasOvertaken) expect(finished.filter(({ outcome }) => outcome !== 'sent')).toEqual([]);
  }
  for (const { version, byUid, step } of accepted.filter((change) => change.serial === serial)) {
    expect(
      history.filter((event) => isDeepStrictEqual([event.version, event.byUid, stepOf(event)], [version, byUid, step])),
    ).toHaveLength(1);
  }
}

/** An edit that put back what its author's screen still showed would have erased a colleague's. */
function expectOnlyTypedChanges({ typed }, { edits }) {
  for (const { byUid, changes } of edits.filter(({ revision }) => revision > 1)) {
    const change = Object.fromEntries(Object.entries(changes).map(([field, { to }]) => [field, to]));
    expect(typed).toContainEqual({ byUid, change: expect.objectContaining(change) });
  }
}

async function expectOriginalsWhole({ originalsBySeal }, { installations }) {
  for (const { sealNo, photoUrls, awaitedPhotos } of installations) {
    const arrived = await Promise.all(photoUrls.map((path) => world.staff.get(path)));
    const asText = (photos) => photos.map((bytes) => bytes.toString('base64'));
    expect([awaitedPhotos, asText(arrived)]).toEqual([[], asText(originalsBySeal.get(sealNo.toLowerCase()))]);
    tally('originals', arrived.length);
  }
}

const totals = {};
const tally = (name, count = 1) => (totals[name] = (totals[name] ?? 0) + count);

const everyoneAgrees = ({ alter, timeout = PATIENCE_MS } = {}) =>
  fc.asyncProperty(schedules, async (schedule) => {
    const scene = await openScene(world, alter);
    try {
      await play(scene, schedule);
      await vi.waitFor(() => Promise.all(scene.actors.map(expectQuiet)), { timeout: PATIENCE_MS, interval: 50 });
      // One at a time, so that the oracle does not swamp the server that the phones are catching up with.
      for (const actor of scene.actors) await vi.waitFor(() => expectEqualToServer(actor), { timeout, interval: 150 });
      const meters = await Promise.all(scene.serials.map((serial) => world.staff.get(`/meters/${serial}`)));
      const wasDrawn = ({ at }) => at > scene.openedAt;
      for (const meter of meters) {
        for (const actor of scene.actors) expectNothingLeaked(scene, actor, meter, meters);
        expectExactlyOnce(scene, meter);
        expectOnlyTypedChanges(scene, meter);
        await expectOriginalsWhole(scene, meter);
        for (const event of meter.history.filter(wasDrawn)) tally(stepOf(event));
        tally('edit', meter.edits.filter(wasDrawn).length);
      }
      const { kept, recounted } = await runningTotals(world.backend);
      expect(kept).toEqual(recounted);
      tally('schedules');
      for (const { phone } of scene.installers) tally('uploadsCut', phone.signal.uploadsCut());
      for (const { phone } of scene.installers)
        tally('dropped', phone.ledger().finished.filter(({ outcome }) => outcome === 'dropped').length);
    } finally {
      for (const { phone } of scene.actors) phone.close();
    }
  });

test(
  'after any schedule of work and faults, every client equals the server',
  { timeout: 120_000 + RUNS * 20_000 },
  async () => {
    console.log(`SEED=${SEED}`);
    await fc.assert(everyoneAgrees(), { seed: SEED, numRuns: RUNS + 1, examples: [[EVERY_STEP]], endOnFailure: true });
    console.log(JSON.stringify(totals));
    expect([...Object.keys(STEPS), 'edit', 'originals', 'uploadsCut'].filter((step) => !totals[step])).toEqual([]);
  },
);

test('the same property fails when the resync is taken out', { timeout: 600_000 }, async () => {
  const alter = ({ cache }) => (cache.outdateAll = () => {});
  const outcome = await fc.check(everyoneAgrees({ alter, timeout: 5000 }), {
    seed: 1,
    numRuns: 50,
    endOnFailure: true,
  });
  expect(outcome.errorInstance?.message).toContain('is out of date');
});
