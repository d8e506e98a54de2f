import { expect, test } from 'vitest';
import { tokenLasting } from '#testing/tokens.js';
import { sharedField } from '@/testing/field';
import { resources } from './resources';

const world = sharedField();

const phaseOf = (phone) => phone.session().store.getState().phase;

/** The phone's token has expired, and the phone does not know. */
function withExpiredToken(phone) {
  const stored = JSON.parse(phone.secrets.get('sign-in'));
  const accessToken = tokenLasting(world.backend, -60, stored.accessToken);
  phone.secrets.set('sign-in', JSON.stringify({ ...stored, accessToken }));
}

test('five requests that meet an expired token cause one refresh', async () => {
  const { phone } = await world.inTheField(['assigned']);
  const { requests } = world.backend.switchboard;
  await phone.restart(() => withExpiredToken(phone));
  const before = requests.length;
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => phone.workspace().commands.changeOwnSettings({ notifyEnabled: true })),
  );
  await expect.poll(phone.connection).toBe('live');
  expect(answers).toHaveLength(5);
  expect(requests.slice(before).filter(({ line }) => line === 'POST /auth/refresh')).toHaveLength(1);
});

test.for(['loseReply', 'fail'])('nobody is signed out by a refresh that meets “%s”', async (fault) => {
  const { phone, serial } = await world.inTheField(['assigned']);
  world.backend.switchboard[fault](/auth\/refresh/, { times: 3 });
  await phone.restart(() => withExpiredToken(phone));
  await expect.poll(phone.connection).toBe('live');
  await phone.start(serial);
  await expect.poll(() => world.stepsOf(serial)).toEqual(['in_progress']);
  expect(phaseOf(phone)).toBe('signed_in');
});

test('the app opens with no signal and an expired token, with its jobs and their details', async () => {
  const { phone, serial } = await world.inTheField(['assigned']);
  phone.signal.lose();
  await phone.restart(() => withExpiredToken(phone));
  await expect.poll(phone.connection).toBe('offline');
  expect(phaseOf(phone)).toBe('signed_in');
  expect(phone.shown(resources.me).role).toBe('installer');
  expect(phone.job(serial).history.map(({ to }) => to)).toEqual(['allocated', 'assigned']);
  await expect.poll(() => phone.workspace().cache.store.getState().staleSince).toBeTypeOf('number');
});

test('a disabled user is signed out at once, and told why', async () => {
  const { phone, installer } = await world.inTheField([]);
  await world.staff.patch(`/users/${installer.uid}`, { status: 'disabled' });
  await expect
    .poll(() => phone.session().store.getState())
    .toMatchObject({ phase: 'signed_out', message: 'Account not activated' });
  expect(phone.secrets.size).toBe(0);
});

test('a change of role reaches the open app, which forgets what the old role could see', async () => {
  const { phone, installer } = await world.inTheField([]);
  const { cache } = phone.workspace();
  await world.staff.patch(`/users/${installer.uid}`, { role: 'map_user' });
  await expect.poll(() => phone.shown(resources.me).role).toBe('map_user');
  const meter = resources.meter((await world.meterIn('assigned')).serial);
  const stopWatching = cache.watch(meter);
  await expect.poll(() => phone.shown(meter)?.status).toBe('assigned');
  stopWatching();

  await world.staff.patch(`/users/${installer.uid}`, { role: 'installer' });
  await expect.poll(() => phone.shown(resources.me).role).toBe('installer');
  await cache.restore(meter);
  expect(phone.shown(meter)).toBeUndefined();
});
