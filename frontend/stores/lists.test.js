import { expect, test } from 'vitest';
import { correct, move } from '#testing/rollout.js';
import { sharedField } from '@/testing/field';
import { phoneOf } from '@/testing/phone';
import { resources } from './resources';
import { TIMING } from './timing';

const world = sharedField();

/** A phone that shows `resource`. `asked()` gives the queries that it has since sent to `path`. */
async function showing(user, resource, path) {
  // Patient enough that a busy machine never causes a reconnect, and with it a refetch.
  const phone = await phoneOf(world.backend, user, { heartbeatMs: TIMING.heartbeatMs, longListRows: 1 });
  await expect.poll(phone.connection).toBe('live');
  const { cache, commands } = phone.workspace();
  const cover = cache.watch(resource);
  await cache.reloadAll();
  const { requests } = world.backend.switchboard;
  let since = requests.length;
  return {
    phone,
    commands,
    cover,
    uncover: () => cache.watch(resource),
    rows: () => phone.shown(resource).items,
    async scroll() {
      await cache.loadMore(resource);
      since = requests.length;
    },
    asked: () =>
      requests
        .slice(since)
        .filter(({ line, uid }) => uid === user.uid && line.startsWith(`GET ${path}?`) && !line.includes('truth'))
        .map(({ line }) => Object.fromEntries(new URLSearchParams(line.split('?')[1]))),
    truth: async (query = '') => (await user.get(`${path}?truth&limit=500&${query}`)).items,
  };
}

const namesIn = (queries, filter) => [...new Set(queries.flatMap((query) => query[filter]?.split(',')))].sort();

test('the roster fetches only the installers whose work changed, and keeps the other rows', async () => {
  const [giver, taker] = [await world.newInstaller(), await world.newInstaller()];
  const meter = await world.meterIn('assigned', { installer: giver });
  const roster = await showing(world.supervisor, resources.roster(world.company.id), '/installers');
  const bystander = roster.rows().find(({ uid }) => uid === world.colleague.uid);

  await roster.commands.assign([meter], taker.uid);
  expect(roster.rows().find(({ uid }) => uid === taker.uid).counts.assigned).toBe(1);
  await expect.poll(roster.rows).toEqual(await roster.truth());
  expect(namesIn(roster.asked(), 'uids')).toEqual([giver.uid, taker.uid].sort());
  expect(roster.rows()).toContain(bystander);
});

test('Users fetches only the person who is invited, comes online or is cancelled', async () => {
  const users = await showing(world.staff, resources.users, '/users');
  const installer = await world.newInstaller();
  await expect.poll((await phoneOf(world.backend, installer)).connection).toBe('live');
  const person = { displayName: 'Brief Guest', email: 'guest@people.example', role: 'installer' };
  const { uid } = await world.staff.post('/users', { ...person, orgId: world.company.id });
  await expect.poll(users.rows).toEqual(await users.truth());
  await world.staff.delete(`/users/${uid}`);
  await expect.poll(users.rows).toEqual(await users.truth());
  expect(namesIn(users.asked(), 'uids')).toEqual(expect.arrayContaining([installer.uid, uid]));
  expect(users.asked().filter(({ uids }) => !uids)).toEqual([]);
});

test('naming a row shows no more than the reader may see', async () => {
  const { supervisor, installer, rivalInstaller, rivalSupervisor } = world;
  for (const path of ['/installers', '/users']) {
    const { items } = await supervisor.get(`${path}?uids=${installer.uid},${rivalInstaller.uid}`);
    expect(items.map(({ uid }) => uid)).toEqual([installer.uid]);
    await expect(supervisor.get(`${path}?uids=nobody`)).rejects.toMatchObject({ status: 422 });
  }
  await world.spareMeter();
  const [{ id }] = (await supervisor.get('/notifications')).items;
  expect((await rivalSupervisor.get(`/notifications?ids=${id}`)).items).toEqual([]);
});

test('a scrolled list drops, regains and tops up rows without fetching its pages again', async () => {
  await world.register(160);
  const list = await showing(world.staff, resources.meters({ statuses: ['registered'] }), '/meters');
  await list.scroll();
  const expectFirst = async (count) =>
    expect.poll(list.rows).toEqual((await list.truth('status=registered')).slice(0, count));

  const last = list.rows().at(-1);
  await correct(world.staff, 'withdraw', last);
  await expectFirst(99);
  await correct(world.staff, 'reinstate', { ...last, version: last.version + 1 });
  await expectFirst(100);
  expect(namesIn(list.asked(), 'serials')).toEqual([last.serial]);

  const serials = list.rows().map(({ serial }) => serial);
  await list.commands.allocate(serials.slice(10, 40), world.company.id);
  expect(list.rows().length).toBeGreaterThan(80);
  await expectFirst(list.rows().length);
  expect(list.asked().filter((query) => !query.serials && !query.cursor)).toEqual([]);
});

test('a selection fetches only the meter that changed, and keeps one that is withdrawn', async () => {
  const serials = (await world.register(300)).reverse();
  const chosen = await showing(world.staff, resources.chosenMeters(serials), '/meters');
  const meter = chosen.rows()[250];
  await correct(world.staff, 'withdraw', meter);
  await expect.poll(chosen.rows).toEqual(await chosen.truth(`serials=${serials}`));
  expect(namesIn(chosen.asked(), 'serials')).toEqual([meter.serial]);
});

test('notifications and activity fetch only what is new', async () => {
  const installer = await world.newInstaller();
  let meter = await world.meterIn('assigned', { installer });
  async function failAndReturn() {
    meter = await move(installer, meter, 'in_progress');
    meter = await move(installer, meter, 'failed', { reason: 'customer_absent' });
    meter = await move(world.supervisor, meter, 'assigned', { installerId: installer.uid });
  }
  for (let visit = 0; visit < 5; visit += 1) await failAndReturn();
  const inbox = await showing(world.supervisor, resources.news, '/notifications/lines');
  const path = `/installers/${installer.uid}/activity`;
  const activity = await showing(world.staff, resources.activity(installer.uid), path);

  await failAndReturn();
  for (const { rows, truth } of [inbox, activity]) await expect.poll(rows).toEqual(await truth());
  expect(Math.max(...activity.asked().map(({ limit }) => limit))).toBeLessThan(15);

  await inbox.phone.workspace().cache.reloadAll();
  const askedBefore = inbox.asked().length;
  await world.spareMeter();
  await expect.poll(inbox.rows).toEqual(await inbox.truth());
  expect(inbox.asked().slice(askedBefore)).toEqual([{ limit: '11' }]);

  await world.staff.patch(`/users/${installer.uid}`, { displayName: 'Renamed Fitter' });
  await world.supervisor.post('/notifications/read-all');
  for (const { rows, truth } of [inbox, activity]) await expect.poll(rows).toEqual(await truth());
});

test('a covered map fetches nothing, and on return only what changed, unless events may have been missed', async () => {
  const installer = await world.newInstaller();
  const [first, second] = [
    await world.meterIn('assigned', { installer }),
    await world.meterIn('assigned', { installer }),
  ];
  const map = await showing(world.supervisor, resources.pins({ installerId: installer.uid }), '/pins');
  const statuses = () => map.rows().map(({ status }) => status);

  map.cover();
  await move(installer, first, 'in_progress');
  await expect.poll(() => map.phone.frames).toContainEqual(expect.objectContaining({ serial: first.serial }));
  expect(map.asked()).toEqual([]);
  const coverAgain = map.uncover();
  await expect.poll(statuses).toEqual(['in_progress', 'assigned']);
  expect(namesIn(map.asked(), 'serials')).toEqual([first.serial]);

  coverAgain();
  map.phone.signal.lose();
  await expect.poll(map.phone.connection).not.toBe('live');
  await move(installer, second, 'in_progress');
  map.phone.signal.regain();
  await expect.poll(map.phone.connection).toBe('live');
  map.uncover();
  await expect.poll(statuses).toEqual(['in_progress', 'in_progress']);
});

test('a row whose fetch failed is not forgotten', async () => {
  const installer = await world.newInstaller();
  const meter = await world.meterIn('assigned', { installer });
  const list = await showing(world.supervisor, resources.meters({ installerId: installer.uid }), '/meters');
  world.backend.switchboard.fail(/GET \/meters\?.*serials=/);
  await move(installer, meter, 'in_progress');
  await expect.poll(list.rows).toMatchObject([{ status: 'in_progress' }]);
});
