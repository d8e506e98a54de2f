import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CLOSE_CODES, DAY } from '#rules';
import { caller, signIn } from '#testing/caller.js';
import { drain, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const refresh = ({ refreshToken }) => world.anyone.post('/auth/refresh', { refreshToken });
const signOut = ({ refreshToken }) => world.anyone.post('/auth/logout', { refreshToken });

async function newCompany() {
  const { id } = await world.staff.post('/organisations', { name: randomUUID() });
  const hire = (role) => world.join(randomUUID(), role, id);
  return { id, user: await hire('installer'), supervisor: await hire('map_user') };
}

const andBack = async (path, there, back) => {
  for (const change of [there, back]) await world.staff.patch(path, change);
};

test.each(
  Object.entries({
    'signing out': ({ user }) => signOut(user),
    'disabling and enabling': ({ user }) => andBack(`/users/${user.uid}`, { status: 'disabled' }, { status: 'active' }),
    'a company made inactive and active': ({ id }) =>
      andBack(`/organisations/${id}`, { active: false }, { active: true }),
    'a corrected address': ({ user }) =>
      andBack(`/users/${user.uid}`, { email: 'other@people.example' }, { email: user.email }),
    'staff signing them out': ({ user }) => world.staff.post(`/users/${user.uid}/sign-out`),
    'their supervisor signing them out': ({ user, supervisor }) => supervisor.post(`/users/${user.uid}/sign-out`),
    'a spent refresh token': async ({ user }) => {
      const second = await refresh(user);
      Object.assign(user, await refresh(await refresh(second)));
      await refusalOf(refresh(second));
    },
  }),
)('%s ends the access token, refresh token, socket and push token for good', async (_, end) => {
  const company = await newCompany();
  const { user } = company;
  await user.patch('/me', { pushToken: user.uid });
  const { closed } = await user.listen();
  await end(company);
  expect(await closed).toBe(CLOSE_CODES.notSignedIn);
  expect(await statusesOf([user.get('/me'), refresh(user)])).toEqual([401, 401]);
  expect(await world.backend.sql('select from sessions where uid = $1 and push_token is not null', [user.uid])).toEqual(
    [],
  );
  expect(await signIn(world.backend, user.email)).toMatchObject({ status: 'active' });
});

describe('a refresh token', () => {
  test('rotates and survives a lost reply', async () => {
    const first = await signIn(world.backend, world.installer.email);
    const [lost, second] = [await refresh(first), await refresh(first)];
    expect(second.refreshToken).toBe(lost.refreshToken);
    const third = await refresh(second);
    expect((await caller(world.backend.url, third.accessToken).get('/me')).uid).toBe(first.uid);
  });

  test('made up around a session’s id ends nothing', async () => {
    const session = await refresh(await signIn(world.backend, world.installer.email));
    await refusalOf(refresh({ refreshToken: `${session.refreshToken.split('.')[0]}.guess.guess` }));
    expect(await refresh(session)).toHaveProperty('accessToken');
  });

  test('is never cached, nor is a sign-in', async () => {
    const { refreshToken } = await signIn(world.backend, world.installer.email);
    for (const path of ['/auth/refresh', '/auth/login'])
      expect((await world.anyone.call('POST', path, { refreshToken })).headers.get('cache-control')).toBe('no-store');
  });

  test('ends after 90 days unused', async () => {
    const session = await signIn(world.backend, world.installer.email);
    world.backend.setClock(Date.now() + 91 * DAY);
    expect(await refusalOf(refresh(session))).toMatchObject({ status: 401 });
  });
});

test('each device gets its own push and hears of a setting, whatever becomes of the other', async () => {
  const { user: phone, supervisor } = await newCompany();
  const tablet = await signIn(world.backend, phone.email);
  await Promise.all([phone, tablet].map((device) => device.patch('/me', { pushToken: randomUUID() })));
  const listeners = await Promise.all([phone, tablet].map((device) => device.listen()));
  const heard = async (listener, type) => (await drain(listener)).filter((frame) => frame.type === type).length;
  const assign = () => world.meterIn('assigned', { installer: phone, supervisor });

  await assign();
  expect(await Promise.all(listeners.map((listener) => heard(listener, 'push')))).toEqual([1, 1]);
  await tablet.patch('/me', { notifyEnabled: true });
  expect(await heard(listeners[0], 'me.updated')).toBe(1);
  await signOut(tablet);
  await assign();
  expect(await heard(listeners[0], 'push')).toBe(1);
});

test.each([
  ['rejects', () => Promise.reject(new Error('The vendor is down.'))],
  ['throws', () => JSON.parse('{')],
])('a push sender that %s costs the change nothing', async (_, send) => {
  const { push } = world.backend.platform;
  const working = push.send;
  onTestFinished(() => (push.send = working));
  push.send = send;
  await world.installer.patch('/me', { pushToken: 'a phone' });
  expect(await world.meterIn('assigned')).toMatchObject({ status: 'assigned' });
});
