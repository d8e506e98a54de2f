import { expect, test } from 'vitest';
import { move } from '#testing/rollout.js';
import { sharedField } from '@/testing/field';
import { phoneOf } from '@/testing/phone';
import { resources } from './resources';
import { TIMING } from './timing';

const world = sharedField();

// Patient enough that a busy machine never causes a reconnect, and with it a refetch.
const STEADY = { heartbeatMs: TIMING.heartbeatMs, refetchesPerSecond: TIMING.refetchesPerSecond };

async function watching(user, resource, timing = STEADY) {
  const phone = await phoneOf(world.backend, user, timing);
  await expect.poll(phone.connection).toBe('live');
  phone.workspace().cache.watch(resource);
  await expect.poll(() => phone.shown(resource)).toBeDefined();
  return phone;
}

const statesOf = (phone) => {
  const states = [];
  phone.workspace().connection.store.subscribe(({ state }) => states.at(-1) === state || states.push(state));
  return states;
};

test('a silently dead socket is found, and what it missed is fetched', async () => {
  const { phone, installer } = await world.inTheField([]);
  const states = statesOf(phone);
  phone.signal.silenceSockets();
  const { serial } = await world.meterIn('assigned', { installer });
  await expect.poll(() => phone.job(serial)?.status).toBe('assigned');
  expect(states[0]).toBe('reconnecting');
});

test('with no signal the state is offline, since the last contact; waking reconnects without waiting', async () => {
  const { phone } = await world.inTheField([], {
    pollMs: 600_000,
    reconnectFirstMs: 600_000,
    reconnectMostMs: 600_000,
    ...STEADY,
  });
  phone.signal.lose();
  await expect.poll(phone.connection).toBe('reconnecting');
  const lostBy = Date.now();
  phone.wake();
  await expect.poll(phone.connection).toBe('offline');
  expect(phone.workspace().connection.store.getState().offlineSince).toBeLessThanOrEqual(lostBy);
  phone.signal.regain();
  phone.wake();
  await expect.poll(phone.connection).toBe('live');
});

test('allocating 500 meters causes a handful of refetches and one notice', async () => {
  const serials = await world.register(500);
  const stock = resources.meters({ statuses: ['allocated'] });
  const phone = await watching(world.rivalSupervisor, stock);
  await expect.poll(phone.isRegistered).toBe(true);
  const { requests } = world.backend.switchboard;
  const before = requests.length;

  await world.staff.post('/allocations', { serials, mapOrgId: world.rival.id });
  await expect.poll(() => phone.pushes).toMatchObject([{ type: 'allocated', count: 500 }]);
  await expect.poll(() => phone.shown(stock).items.length).toBe(50);
  expect(requests.slice(before).filter(({ line }) => line.startsWith('GET /meters')).length).toBeLessThanOrEqual(5);
});

test('a steady stream of changes cannot starve a screen', async () => {
  const phone = await watching(world.staff, resources.dashboard);
  const seen = new Set();
  while (seen.size < TIMING.refetchBurst + 4) {
    await world.register(1);
    seen.add(phone.shown(resources.dashboard).counts.registered);
  }
  await expect.poll(() => phone.shown(resources.dashboard)).toEqual(await world.staff.get('/dashboard'));
});

test('a meter that comes and goes during one slow fetch does not stay on screen', async () => {
  const installer = await world.newInstaller();
  const held = resources.meters({ installerId: installer.uid });
  const phone = await watching(world.supervisor, held);
  const lengths = [];
  phone.workspace().cache.store.subscribe(() => lengths.push(phone.shown(held).items.length));
  const reply = world.backend.switchboard.hold(/GET \/meters\?.*serials=/);
  const meter = await world.meterIn('assigned', { installer });
  await reply.reached;
  const { serial, version } = await move(world.supervisor, meter, 'assigned', { installerId: world.colleague.uid });
  await expect.poll(() => phone.frames).toContainEqual(expect.objectContaining({ serial, version }));
  reply.release();
  await expect.poll(() => lengths).toContain(1);
  await expect.poll(() => phone.shown(held).items).toEqual([]);
});

test('a slow or failed read keeps the saved data on screen and says so', async () => {
  const phone = await watching(world.staff, resources.dashboard, { ...STEADY, slowReadMs: 50 });
  const { cache } = phone.workspace();
  for (const fault of ['delay', 'fail']) {
    const marks = [];
    const stop = cache.store.subscribe(({ staleSince, entries }) =>
      marks.push(Boolean(staleSince && entries.dashboard.data)),
    );
    world.backend.switchboard[fault](/GET \/dashboard/, { ms: 400 });
    await world.register(1);
    await expect.poll(() => marks.includes(true) && !marks.at(-1)).toBe(true);
    stop();
  }
});

test('a scrolled list ends at the same row when it is refetched', async () => {
  await world.register(130);
  const registered = resources.meters({ statuses: ['registered'] });
  const phone = await watching(world.staff, registered);
  await phone.workspace().cache.loadMore(registered);
  const [gone, ...others] = phone.shown(registered).items;
  await world.staff.post('/allocations', { serials: [gone.serial], mapOrgId: world.company.id });
  expect(others).toHaveLength(99);
  await expect.poll(() => phone.shown(registered).items).toEqual(others);
});

test('the phone reports its unsent work to the supervisor', async () => {
  const { phone, installer, serial } = await world.inTheField(['assigned']);
  const presence = async () => (await world.supervisor.get(`/installers/${installer.uid}`)).presence;
  world.backend.switchboard.fail(/transitions/, { times: 5 });
  await phone.start(serial);
  await expect.poll(presence).toMatchObject({ online: true, unsent: 1 });
  phone.signal.lose();
  await expect.poll(presence).toMatchObject({ online: false, unsent: 1 });
});

test('renewing the token leaves no gap', async () => {
  world.backend.env.ACCESS_TOKEN_SECONDS = '10';
  await world.backend.restart();
  const phone = await watching(world.staff, resources.dashboard);
  const states = statesOf(phone);
  await expect.poll(() => phone.frames.filter(({ type }) => type === 'ready').length).toBe(2);
  await world.register(1);
  await expect.poll(() => phone.shown(resources.dashboard)).toEqual(await world.staff.get('/dashboard'));
  expect(states.filter((state) => state !== 'live')).toEqual([]);
});
