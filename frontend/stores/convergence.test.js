import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { ACTION_STATUS, OPEN_STATUSES, UNFINISHED_STATUSES } from '@rules';
import { sharedRollout } from '#testing/shared-rollout.js';
import { withPhoneDisk } from '@/testing/phone';
import { openScene, play, schedules } from '@/testing/schedules';

const RUNS = Number(process.env.SCHEDULES ?? 12);
const PATIENCE_MS = 60_000;
const SEED = Number(process.env.SEED ?? 1);

const world = sharedRollout({ SIGN_INS_PER_HOUR: '1000000' });
withPhoneDisk();
beforeAll(async () => {
  world.secondStaff = await world.join('Second Reviewer', 'staff', world.staff.orgId);
  // From here on tokens also expire in mid-schedule.
  world.backend.env.ACCESS_TOKEN_SECONDS = '2';
  await world.backend.restart();
});

const bySerial = (a, b) => a.serial?.localeCompare(b.serial) ?? 0;
const comparable = (data) => (data?.items ? [...data.items].sort(bySerial) : data);
// Whether a job has reached its phone is news only for supervisors, and only where they are shown it.
const withoutDelivery = (data) =>
  data && JSON.parse(JSON.stringify(data, (key, value) => (key === 'deliveredAt' ? undefined : value)));

/** The same resource, read by a client that has no cache, no socket and no faults. */
function truthOf(resource, { api }) {
  const query = (params = {}) => new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
  const http = { get: (path, params) => api.get(`${path}?${query(params)}`) };
  return resource.load({ http }).catch((error) => (error.status === 404 ? undefined : Promise.reject(error)));
}

async function expectQuiet({ phone }) {
  expect(phone.session().store.getState().phase).toBe('signed_in');
  for (const { id } of phone.ledger().actions.filter(({ failed }) => failed)) await phone.workspace().queue.retry(id);
  expect([phone.connection(), phone.ledger().actions]).toEqual(['live', []]);
}

async function expectEqualToServer(actor) {
  const { phone, role, api } = actor;
  for (const resource of actor.screens) {
    expect(withoutDelivery(comparable(phone.shown(resource))), `${resource.key} is out of date`).toEqual(
      withoutDelivery(comparable(await truthOf(resource, actor))),
    );
  }
  if (role !== 'installer') return;
  const essentials = (jobs) =>
    jobs.map(({ serial, status, version, customer }) => ({ serial, status, version, customer })).sort(bySerial);
  expect(essentials(phone.jobs()), 'jobs is out of date').toEqual(
    essentials((await api.get(`/meters?status=${UNFINISHED_STATUSES}`)).items),
  );
}

function expectNothingLeaked({ uid, role, orgId, phone }, meter) {
  if (role === 'staff' || (role === 'map_user' && orgId === meter.mapOrgId)) return;
  const heldAt = meter.history.filter(({ installerId }) => installerId === uid).map(({ version }) => version);
  const received = phone.signal.received();
  if (!heldAt.length) expect(received).not.toContain(meter.serial);
  // Frames and replies alike give a meter as its serial and then its version.
  const versions = [
    ...received.matchAll(new RegExp(`"serial":"${meter.serial}"(?:(?!"serial"|"type").)*?"version":(\\d+)`, 'g')),
  ];
  expect(versions.map(([, version]) => Number(version)).filter((version) => !heldAt.includes(version))).toEqual([]);
  expect(phone.frames.filter(({ type }) => type === 'installer.updated' && role === 'installer')).toEqual([]);
}

function expectExactlyOnce({ installers, accepted }, { serial, history }) {
  for (const { uid, phone } of installers) {
    const finished = phone.ledger().finished.filter((done) => done.serial === serial);
    const sent = finished
      .filter(({ outcome }) => outcome === 'sent')
      .map(({ kind, version }) => [ACTION_STATUS[kind], version]);
    expect(history.filter(({ byUid }) => byUid === uid).map(({ to, version }) => [to, version])).toEqual(sent);
    const wasTaken = history.some(
      ({ to, from, previousInstallerId }) =>
        to === 'assigned' && previousInstallerId === uid && OPEN_STATUSES.includes(from),
    );
    if (!wasTaken) expect(finished.filter(({ outcome }) => outcome !== 'sent')).toEqual([]);
  }
  for (const { version, byUid, to } of accepted.filter((change) => change.serial === serial)) {
    expect(
      history.filter((event) => isDeepStrictEqual([event.version, event.byUid, event.to], [version, byUid, to])),
    ).toHaveLength(1);
  }
}

const totals = { schedules: 0, changes: 0, dropped: 0 };

const everyoneAgrees = ({ alter, timeout = PATIENCE_MS } = {}) =>
  fc.asyncProperty(schedules, async (schedule) => {
    const scene = await openScene(world, alter);
    try {
      await play(scene, schedule);
      await vi.waitFor(() => Promise.all(scene.actors.map(expectQuiet)), { timeout: PATIENCE_MS, interval: 50 });
      await vi.waitFor(() => Promise.all(scene.actors.map(expectEqualToServer)), { timeout, interval: 150 });
      for (const serial of scene.serials) {
        const meter = await world.staff.get(`/meters/${serial}`);
        for (const actor of scene.actors) expectNothingLeaked(actor, meter);
        expectExactlyOnce(scene, meter);
        totals.changes += meter.history.length - 2;
      }
      totals.schedules += 1;
      totals.dropped += scene.installers
        .flatMap(({ phone }) => phone.ledger().finished)
        .filter(({ outcome }) => outcome === 'dropped').length;
    } finally {
      for (const { phone } of scene.actors) phone.close();
    }
  });

test(
  'after any schedule of work and faults, every client equals the server',
  { timeout: 120_000 + RUNS * 20_000 },
  async () => {
    await fc.assert(everyoneAgrees(), { seed: SEED, numRuns: RUNS, endOnFailure: true });
    console.log(JSON.stringify(totals));
    expect(totals.changes).toBeGreaterThan(RUNS);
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
