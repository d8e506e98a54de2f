import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { audience, CLOSE_CODES, DAY, LIMITS, LIVE_TIMING, SECOND } from '#rules';
import { CUSTOMER, move } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout } from '#testing/shared-rollout.js';
import { tokenLasting } from '#testing/tokens.js';

const world = sharedRollout({ SOCKETS_PER_USER: '3' });
const PEOPLE = ['staff', 'supervisor', 'installer', 'colleague', 'rivalSupervisor', 'rivalInstaller'];
const newInstaller = (name) => world.join(name, 'installer', world.company.id);
const membersOf = ({ uid }) => [...world.backend.platform.live.hub.socketsOf(uid)];
const auth = (token) => JSON.stringify({ type: 'auth', token });
const isAboutMeters = ({ type }) => type.startsWith('meter.');

async function connect(...texts) {
  const socket = new WebSocket(`${world.backend.url.replace('http', 'ws')}/events`);
  const frames = [];
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  for (const text of texts) socket.send(text);
  return { socket, frames, closed };
}

/** The frames that each person heard during `act`, for those who heard any. */
async function heardDuring(act, wanted = isAboutMeters) {
  const listeners = await Promise.all(PEOPLE.map((name) => world[name].listen()));
  await act();
  const heard = (await Promise.all(listeners.map(drain))).map((frames) => frames.filter(wanted));
  for (const { socket } of listeners) socket.close();
  await expect.poll(() => PEOPLE.flatMap((name) => membersOf(world[name]))).toEqual([]);
  return Object.fromEntries(PEOPLE.map((name, index) => [name, heard[index]]).filter(([, frames]) => frames.length));
}

describe('who hears what', () => {
  test('staff, the company and the holder hear of a meter from when it is theirs', async () => {
    const heard = await heardDuring(() => world.meterIn('verified'));
    const versions = Object.entries(heard).map(([name, frames]) => [name, frames.map(({ version }) => version)]);
    // The second 2 is the customer's details being saved.
    expect(Object.fromEntries(versions)).toEqual({
      staff: [1, 2, 2, 3, 4, 5, 6],
      supervisor: [2, 2, 3, 4, 5, 6],
      installer: [3, 4, 5, 6],
    });
  });

  test('a former holder hears only that the meter is removed', async () => {
    const { supervisor, colleague } = world;
    const meter = await world.meterIn('in_progress');
    const { serial } = meter;
    const heard = await heardDuring(async () => {
      await move(supervisor, meter, 'assigned', { installerId: colleague.uid });
      await supervisor.put(`/meters/${serial}/customer`, CUSTOMER);
    });
    const twice = Array(2).fill({
      type: 'meter.updated',
      serial,
      status: 'assigned',
      version: 5,
      installerId: colleague.uid,
    });
    expect(heard).toEqual({
      staff: twice,
      supervisor: twice,
      colleague: twice,
      installer: [{ type: 'meter.removed', serial }],
    });
  });

  test('nobody hears of a refused or rolled-back change', async () => {
    const { staff, installer } = world;
    const meter = await world.meterIn('assigned');
    const batch = { manufacturer: 'Voltaic', reference: '1', model: 'V', serials: ['ROLLEDBACK', meter.serial] };
    const refused = () =>
      Promise.all([move(installer, meter, 'verified'), staff.post('/batches', batch)].map(refusalOf));
    expect(await heardDuring(refused, ({ type }) => type !== 'installer.updated')).toEqual({});
  });

  test('presence reaches only the installer’s overseers', async () => {
    const user = await newInstaller('Pere Present');
    const online = async () => (await world.supervisor.get(`/installers/${user.uid}`)).presence.online;
    const watching = await world.supervisor.listen();
    const news = () => watching.frames.filter(({ uid }) => uid === user.uid).length;
    async function comeAndGo() {
      const { socket } = await user.listen();
      await expect.poll(news).toBe(1);
      expect(await online()).toBe(true);
      socket.close();
      await expect.poll(news).toBe(2);
      expect(await online()).toBe(false);
      watching.socket.close();
    }
    expect(Object.keys(await heardDuring(comeAndGo, ({ uid }) => uid === user.uid))).toEqual(['staff', 'supervisor']);
  });

  test('an open socket follows a change of role, and closes when the account is disabled', async () => {
    const user = await newInstaller('Cam Changing');
    const watching = await user.listen();
    async function hearsTheCompanyAs(role) {
      await world.staff.patch(`/users/${user.uid}`, { role });
      await expect.poll(() => watching.ofType('resync')).toHaveLength(1);
      await world.meterIn('allocated');
      return (await drain(watching)).some(isAboutMeters);
    }
    expect([await hearsTheCompanyAs('map_user'), await hearsTheCompanyAs('installer')]).toEqual([true, false]);
    await world.staff.patch(`/users/${user.uid}`, { status: 'disabled' });
    expect(await watching.closed).toBe(CLOSE_CODES.notSignedIn);
    await expect(user.listen()).rejects.toThrow(String(CLOSE_CODES.notSignedIn));
  });

  test('a company’s sockets close when it is made inactive', async () => {
    const { id } = await world.staff.post('/organisations', { name: 'Dormant Dials' });
    const { closed } = await (await world.join('Dora Dormant', 'map_user', id)).listen();
    await world.staff.patch(`/organisations/${id}`, { active: false });
    expect(await closed).toBe(CLOSE_CODES.notSignedIn);
  });
});

describe('signing a socket in', () => {
  test.each([
    ['nothing', [], CLOSE_CODES.notSignedIn],
    ['a ping', ['{"type":"ping"}'], CLOSE_CODES.notSignedIn],
    ['null', ['null'], CLOSE_CODES.notSignedIn],
    ['a wrong token', [auth('a.b.c')], CLOSE_CODES.notSignedIn],
    ['a token that is no text', [auth({})], CLOSE_CODES.notSignedIn],
    ['broken JSON', ['{'], CLOSE_CODES.badFrame],
    ['too large a frame', [auth('x'.repeat(LIMITS.frameBytes))], 1009],
  ])('one that sends %s hears nothing and is closed', async (_, texts, code) => {
    const { frames, closed } = await connect(...texts);
    await world.register(1);
    expect([await closed, frames]).toEqual([code, []]);
  });

  test('frames sent right behind the token wait for it, and cannot change whose socket it is', async () => {
    const user = await newInstaller('Eager Eze');
    world.backend.platform.accounts.forget();
    const { frames, closed } = await connect(auth(user.accessToken), '{"type":"ping"}', auth(world.staff.accessToken));
    expect([await closed, frames]).toEqual([CLOSE_CODES.notSignedIn, [{ type: 'ready' }, { type: 'pong' }]]);
  });

  test('it closes when its token expires, unless the token was renewed', async () => {
    const user = await newInstaller('Tobi Timed');
    const brief = tokenLasting(world.backend, 6, user.accessToken);
    const renewed = await connect(
      auth(brief),
      auth(tokenLasting(world.backend, (30 * DAY) / SECOND, user.accessToken)),
    );
    const lapsing = await connect(auth(brief));
    expect(await lapsing.closed).toBe(CLOSE_CODES.notSignedIn);
    await world.meterIn('assigned', { installer: user });
    await expect.poll(() => renewed.frames.filter(isAboutMeters)).toHaveLength(1);
    expect((await world.anyone.call('GET', '/me', undefined, { authorization: `Bearer ${brief}` })).status).toBe(401);
  });

  test('a user has only so many sockets, and a socket only so many frames', async () => {
    const user = await newInstaller('Many Tabs');
    const [first] = [await user.listen(), await user.listen(), await user.listen()];
    await expect(user.listen()).rejects.toThrow(String(CLOSE_CODES.tooMany));
    for (let sent = 0; sent < 200; sent += 1) first.socket.send('{"type":"ping"}');
    expect(await first.closed).toBe(CLOSE_CODES.tooMany);
    await user.listen();
  });
});

describe('a socket that has gone bad', () => {
  test('is pinged after one quiet beat, and dropped after two', async () => {
    const user = await newInstaller('Quiet Quadri');
    const { socket, closed } = await user.listen();
    const [member] = membersOf(user);
    const quietSince = Date.now() - LIVE_TIMING.heartbeatMs;
    member.heardAt = quietSince;
    await once(socket, 'ping');
    await expect.poll(() => member.heardAt).toBeGreaterThan(quietSince);
    member.heardAt = Date.now() - 2 * LIVE_TIMING.heartbeatMs;
    expect(await closed).toBe(1006);
  });

  test('is dropped when it stops reading, while the user’s other socket hears everything', async () => {
    const user = await newInstaller('Slow Sule');
    const [stalled, reading] = [await user.listen(), await user.listen()];
    const [stalledMember] = membersOf(user);
    stalled.socket.pause();
    const filler = { to: [audience.user(user.uid)], frame: { type: 'filler', text: 'x'.repeat(100_000) } };
    for (let sent = 0; sent < 1000 && membersOf(user).length === 2; sent += 1) {
      // Kept fresh, so that it is not the heartbeat that drops it.
      stalledMember.heardAt = Date.now();
      world.backend.platform.live.publish([filler]);
      while (!reading.ofType('filler')[sent]) await once(reading.socket, 'message');
    }
    expect(membersOf(user).map((member) => member === stalledMember)).toEqual([false]);
    stalled.socket.terminate();
  });
});
