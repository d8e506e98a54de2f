import { expect, test } from 'vitest';
import { install, move } from '#testing/rollout.js';
import { drain, everyPage, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const PEOPLE = ['staff', 'supervisor', 'installer', 'colleague', 'rivalSupervisor', 'rivalInstaller'];
const inbox = (user) => everyPage(user, '/notifications?limit=5');
const unread = async (user) => (await user.get('/notifications/unread')).count;

/** The types of the notifications that `act` gave each person. */
async function toldBy(act, people = PEOPLE) {
  const inboxes = () => Promise.all(people.map((name) => inbox(world[name])));
  const before = await inboxes();
  await act();
  const news = (await inboxes()).map((all, index) => all.slice(0, all.length - before[index].length));
  return Object.fromEntries(
    people.map((name, index) => [name, news[index].map(({ type }) => type).join()]).filter(([, types]) => types),
  );
}

test('each change is told to the people whom the specification names', async () => {
  const { staff, supervisor, installer, colleague, meterIn } = world;
  const assign = (to) => (meter) => move(supervisor, meter, 'assigned', { installerId: to.uid });
  const cases = [
    [
      'registered',
      (meter) => move(staff, meter, 'allocated', { mapOrgId: supervisor.orgId }),
      { supervisor: 'allocated' },
    ],
    ['allocated', assign(installer), { installer: 'assigned' }],
    ['failed', assign(installer), { installer: 'assigned' }],
    ['in_progress', assign(colleague), { installer: 'reassigned', colleague: 'reassigned' }],
    ['assigned', (meter) => move(installer, meter, 'in_progress'), {}],
    ['in_progress', (meter) => install(installer, meter), { staff: 'installed', supervisor: 'installed' }],
    [
      'in_progress',
      (meter) => move(installer, meter, 'failed', { reason: 'no_space' }),
      { staff: 'failed', supervisor: 'failed' },
    ],
    ['installed', (meter) => move(staff, meter, 'verified'), { supervisor: 'verified', installer: 'verified' }],
    [
      'installed',
      (meter) => move(staff, meter, 'rejected', { reason: 'Blurred.' }),
      { supervisor: 'rejected', installer: 'rejected' },
    ],
  ];
  for (const [status, act, expected] of cases) {
    const meter = await meterIn(status);
    expect(await toldBy(() => act(meter))).toEqual(expected);
  }
});

test('one request makes one notification for each recipient, with the number of meters', async () => {
  const { supervisor, installer, colleague, meterIn } = world;
  const meters = [await meterIn('assigned'), await meterIn('allocated'), await meterIn('in_progress')];
  const assignment = {
    installerId: colleague.uid,
    meters: meters.map(({ serial, version }) => ({ serial, expectedVersion: version })),
  };
  expect(await toldBy(() => supervisor.post('/assignments', assignment))).toEqual({
    installer: 'reassigned',
    colleague: 'assigned',
  });
  expect((await inbox(colleague))[0]).toMatchObject({
    count: 3,
    meterSerial: null,
    plainText: '3 meters were assigned to you.',
  });
  expect((await inbox(installer))[0]).toMatchObject({ count: 2, meterSerial: null });
});

test('a holder who has become a supervisor is told once', async () => {
  const promoted = await world.join('Pat Promoted', 'installer', world.company.id);
  const meter = await world.meterIn('installed', { installer: promoted });
  await world.staff.patch(`/users/${promoted.uid}`, { role: 'map_user' });
  const watching = await promoted.listen();
  await move(world.staff, meter, 'verified');
  const heard = (await drain(watching)).map(({ type }) => type);
  expect(heard.filter((type) => type !== 'installer.updated')).toEqual(['meter.updated', 'notification.created']);
});

test('“mark all read” stops at the newest one seen, and touches nobody else’s', async () => {
  const reader = await world.join('Ria Reader', 'installer', world.company.id);
  for (let count = 0; count < 4; count += 1) await world.meterIn('assigned', { installer: reader });
  const [newest, , seen] = await inbox(reader);
  await world.colleague.post(`/notifications/${newest.id}/read`);
  await world.colleague.post('/notifications/read-all');
  expect(await unread(reader)).toBe(4);

  await reader.post('/notifications/read-all', { upTo: seen.id });
  await reader.post(`/notifications/${newest.id}/read`);
  expect((await inbox(reader)).map(({ read }) => read)).toEqual([true, false, true, true]);
  await reader.post('/notifications/read-all', { upTo: Number.MAX_SAFE_INTEGER });
  await world.meterIn('assigned', { installer: reader });
  expect(await unread(reader)).toBe(1);
});

test('a push needs a token and the setting, while the list records everything', async () => {
  const user = await world.join('Pius Pushed', 'installer', world.company.id);
  const watching = await user.listen();
  async function pushesWith(settings) {
    await user.patch('/me', settings);
    await world.meterIn('assigned', { installer: user });
    return (await drain(watching)).filter(({ type }) => type === 'push');
  }
  expect(await pushesWith({})).toEqual([]);
  const pushes = await pushesWith({ pushToken: 'a phone' });
  const [{ plainText, ...newest }] = await inbox(user);
  expect(pushes).toEqual([{ type: 'push', notification: { ...newest, text: plainText } }]);
  expect(await pushesWith({ notifyEnabled: false })).toEqual([]);
  expect(await unread(user)).toBe(3);
});
