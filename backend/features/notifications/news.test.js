import { expect, test } from 'vitest';
import { SHORTEST_RUN, SUCCESSES } from '#rules';
import { asSeen, correct, edit, move, reread } from '#testing/rollout.js';
import { drain, everyPage, refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const AT_PALM = { customer: { address: '71 Palm Street' } };
const inbox = (user) => everyPage(user, '/notifications?limit=500');
const newest = async (user) => (await user.get('/notifications?limit=1')).items[0];
const textsOf = async (user, { serial }) =>
  (await inbox(user)).flatMap(({ meterSerial, text }) => (meterSerial === serial ? text : [])).reverse();
const fail = async (reason, note) =>
  move(world.installer, await world.meterIn('in_progress', AT_PALM), 'failed', { reason, note });

test('a job’s news says who, what, where and why', async () => {
  const { staff, supervisor, installer, meterIn } = world;
  const rejected = await meterIn('rejected', AT_PALM);
  expect(await textsOf(supervisor, rejected)).toEqual([
    'The utility: meter allocated to your company',
    'Ife Fitter: meter installed, 71 Palm Street',
    'The utility: Ife Fitter’s installation rejected, 71 Palm Street — “The seal is not in the photo.”',
  ]);
  expect(await textsOf(installer, await meterIn('verified', AT_PALM))).toEqual([
    'Your supervisor: meter assigned to you, 71 Palm Street',
    'The utility: installation verified, 71 Palm Street',
  ]);
  expect(await textsOf(staff, await fail('meter_faulty'))).toEqual(['Ife Fitter: meter faulty, 71 Palm Street']);
  await fail('other', 'Flooded');
  expect((await newest(supervisor)).text).toBe('Ife Fitter: visit failed, 71 Palm Street — “Flooded”');
});

test('so does the news of edits and corrections', async () => {
  const { staff, supervisor, installer, meterIn, spareMeter } = world;
  const meter = await edit(supervisor, await meterIn('assigned', AT_PALM), { phone: '0800 555 0100', note: 'Gate' });
  expect((await newest(installer)).text).toBe('Your supervisor: new details (phone, note), 71 Palm Street');
  const spare = await spareMeter();
  await correct(supervisor, 'change_meter', meter, { replacement: spare.serial });
  expect((await newest(installer)).text).toBe(
    `Your supervisor: meter changed from ${meter.serial}, 71 Palm Street — “A slip”`,
  );
  await correct(supervisor, 'withdraw', await reread(supervisor, spare));
  expect((await newest(staff)).text).toBe('Musa Foreman: meter withdrawn, 71 Palm Street — “A slip”');
  await correct(staff, 'recall', await spareMeter());
  expect((await newest(supervisor)).text).toBe('The utility: meter recalled — “A slip”');
});

test('the address is the one that the job had at the time', async () => {
  await edit(world.supervisor, await fail('address_not_found'), { address: '17 Palm Street', lat: 6.7 });
  expect((await newest(world.supervisor)).text).toBe('Ife Fitter: address not found, 71 Palm Street');
});

test.each([
  ['reassigned', (meter) => move(world.supervisor, meter, 'assigned', { installerId: world.colleague.uid })],
  ['unassigned', (meter) => correct(world.supervisor, 'unassign', meter)],
  ['withdrawn', (meter) => correct(world.staff, 'withdraw', meter)],
])('once a job is %s, its former holder reads nothing of it, in old news either', async (how, takeAway) => {
  const installer = await world.join(`Once ${how}`, 'installer', world.company.id);
  const meter = await edit(world.supervisor, await world.meterIn('assigned', { ...AT_PALM, installer }), { note: 'x' });
  expect((await newest(installer)).text).toContain('Palm');
  await takeAway(meter);
  const all = await inbox(installer);
  expect(all).toHaveLength(3);
  for (const { text, plainText } of all) expect(text).toBe(plainText);
  expect(JSON.stringify(await installer.get('/notifications/lines'))).not.toMatch(/Palm|slip/);
});

test('a supervisor who has moved to another company reads nothing of the old one’s jobs', async () => {
  const mover = await world.join('Mo Mover', 'map_user', world.company.id);
  await fail('meter_faulty');
  await world.backend.sql('update users set org_id = $1 where uid = $2', [world.rival.id, mover.uid]);
  await world.staff.patch(`/users/${mover.uid}`, { displayName: 'Mo Moved' });
  const all = await inbox(mover);
  expect(all[0].type).toBe('failed');
  expect(JSON.stringify(all)).not.toMatch(/Palm|Ife|faulty|remedy/);
});

test('frames, pushes and stored rows name no person, place or reason', async () => {
  await world.supervisor.patch('/me', { pushToken: 'a phone' });
  const watching = await world.supervisor.listen();
  await fail('suspected_tampering', 'Ostrich');
  const frames = await drain(watching);
  expect(frames.filter(({ notification }) => notification?.type === 'failed')).toHaveLength(2);
  const stored = await world.backend.sql('select * from notifications');
  expect(JSON.stringify([frames, stored])).not.toMatch(/Palm|Chidinma|Ife|tampering|Ostrich/);
});

test.each([
  ['meter_faulty', 'change_meter'],
  ['address_not_found', 'correct_address'],
  ['customer_absent', 'assign_again'],
])('%s offers a supervisor %s, until the meter moves on', async (reason, kind) => {
  const { staff, supervisor, installer } = world;
  let meter = await fail(reason);
  const { id, remedy } = await newest(supervisor);
  expect(remedy).toMatchObject({ kind, reason, version: meter.version });
  expect(await newest(staff)).not.toHaveProperty('remedy');
  meter = await move(supervisor, meter, 'assigned', { installerId: installer.uid });
  await move(installer, await move(installer, meter, 'in_progress'), 'failed', { reason });
  expect(await supervisor.get(`/notifications/${id}`)).not.toHaveProperty('remedy');
});

test('one about several meters gives each recipient exactly their own', async () => {
  const { supervisor, installer, colleague, meterIn } = world;
  const meters = [await meterIn('assigned', AT_PALM), await meterIn('in_progress'), await meterIn('allocated')];
  const serials = meters.map(({ serial }) => serial);
  await supervisor.post('/assignments', { installerId: colleague.uid, meters: asSeen(meters) });
  const path = `/notifications/${(await newest(colleague)).id}`;
  expect(await colleague.get(path)).toMatchObject({
    serials,
    text: 'Your supervisor: 3 meters assigned to you, 71 Palm Street and 2 more',
  });
  expect(await installer.get(`/notifications/${(await newest(installer)).id}`)).toMatchObject({
    serials: serials.slice(0, 2),
    text: '2 meters were reassigned to another installer.',
  });
  expect((await refusalOf(world.staff.get(path))).status).toBe(404);
});

test.each([[[620, 0, 1, 2, 3, 0, 7]], [[0, 4, 2]], [[5]], [[0]]])(
  'runs of %j successes fold the same at any page size, and open out to exactly their own',
  async (lengths) => {
    const reader = await world.join(`Reader ${lengths}`, 'installer', world.company.id);
    const runs = lengths.map((length) => Array.from({ length }, (_, index) => SUCCESSES[index % 2]));
    await world.backend.sql(
      `insert into notifications (to_uid, type, meter_count, text, at)
       select $1, type, 1, type, now() from unnest($2::text[]) type`,
      [reader.uid, runs.flatMap((run) => ['rejected', ...run]).slice(1)],
    );
    const [, upTo, , alone] = (await inbox(reader)).map(({ id }) => id).reverse();
    if (alone)
      await Promise.all([
        reader.post('/notifications/read-all', { upTo }),
        reader.post(`/notifications/${alone}/read`),
      ]);

    const lines = await everyPage(reader, '/notifications/lines?limit=50');
    for (const limit of [1, 2, 3])
      expect(await everyPage(reader, `/notifications/lines?limit=${limit}`)).toEqual(lines);
    expect(lines.flatMap(({ run }) => run?.count ?? []).reverse()).toEqual(lengths.filter((n) => n >= SHORTEST_RUN));
    const opened = [];
    for (const { id, run, notification } of lines) {
      const members = run ? await everyPage(reader, `/notifications?limit=500&run=${id}`) : [notification];
      opened.push(...members);
      if (!run) continue;
      expect(run).toMatchObject({
        text: `${Math.ceil(members.length / 2)} installed, ${Math.floor(members.length / 2)} verified`,
        unread: members.filter(({ read }) => !read).length,
        newestId: members[0].id,
      });
    }
    expect(opened).toEqual(await inbox(reader));
  },
);
