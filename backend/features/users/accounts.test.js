import { describe, expect, test } from 'vitest';
import { DAY } from '#rules';
import { signIn } from '#testing/caller.js';
import { move } from '#testing/rollout.js';
import { everyPage, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const change = ({ uid }, changes, by = world.staff) => by.patch(`/users/${uid}`, changes);
const invite = (by, email, more) => by.post('/users', { displayName: 'New Hand', email, ...more });
const refresh = ({ refreshToken }) => world.anyone.post('/auth/refresh', { refreshToken });
const NOT_ACTIVATED = { message: 'Account not activated' };

describe('invites', () => {
  test('one lapses after 7 days, and inviting again renews it with its details', async () => {
    const { supervisor, backend } = world;
    const first = await invite(supervisor, ' Late@People.Example ', { phone: '+234 800 555 0100' });
    expect(first).toMatchObject({ email: 'late@people.example', status: 'invited', orgId: world.company.id });
    backend.setClock(Date.now() + 7 * DAY + 1000);
    expect((await refusalOf(signIn(backend, first.email))).message).toMatch(
      /^Account not activated.*ask .* for another/,
    );

    expect(await invite(supervisor, first.email)).toMatchObject({ uid: first.uid, phone: first.phone });
    backend.setClock(Date.now() + 13.9 * DAY);
    expect(await signIn(backend, first.email)).toMatchObject({ status: 'active', inviteExpiresAt: null });
  });

  test('an address has one account, and another company cannot take over its invite', async () => {
    const { email } = await invite(world.supervisor, 'wanted@people.example');
    expect(await refusalOf(invite(world.rivalSupervisor, email))).toHaveProperty('fields.email');
    expect(await refusalOf(invite(world.supervisor, world.installer.email))).toHaveProperty('fields.email');
  });

  test('supervisors invite only their own installers, and a role must fit its organisation', async () => {
    const { supervisor, staff, rival, company } = world;
    const refused = (by, more) => refusalOf(invite(by, 'misfit@people.example', more));
    for (const more of [{ role: 'map_user' }, { role: 'staff' }, { orgId: rival.id }])
      expect(await refused(supervisor, more)).toMatchObject({ status: 403 });
    for (const more of [{ role: 'staff', orgId: company.id }, { role: 'installer' }])
      expect(await refused(staff, more)).toHaveProperty('fields.role');
  });

  test('markup and line breaks in a name stay in the plain text of the mail', async () => {
    const displayName = '<b>"O\'Neil"</b>\r\nBcc: other@people.example';
    expect(await invite(world.supervisor, 'marked@people.example', { displayName })).toMatchObject({ displayName });
    expect(world.backend.mailbox.at(-1)).toEqual({
      to: 'marked@people.example',
      subject: 'You are invited to Meter Tracker',
      text: expect.stringContaining(displayName),
    });
  });
});

test('a role changes at once, but not over open jobs or out of its organisation', async () => {
  const { supervisor, colleague, company } = world;
  const user = await world.join('Rising Star', 'installer', company.id);
  const meter = await world.meterIn('assigned', { installer: user });
  expect((await refusalOf(change(user, { role: 'map_user' }))).message).toContain('1 unfinished job');
  await move(supervisor, meter, 'assigned', { installerId: colleague.uid });
  expect(await refusalOf(change(user, { role: 'staff' }))).toHaveProperty('fields.role');
  await change(user, { role: 'map_user' });
  expect((await user.call('GET', '/installers')).status).toBe(200);
  await change(user, { role: 'installer' });
  expect((await user.call('GET', '/installers')).status).toBe(403);
});

test('a supervisor may change an installer’s phone number and nothing else', async () => {
  const { supervisor, colleague } = world;
  expect((await change(colleague, { phone: '0800 555 0101' }, supervisor)).phone).toBe('0800 555 0101');
  for (const changes of [
    { role: 'map_user' },
    { status: 'disabled' },
    { orgId: world.rival.id },
    { email: 'mine@people.example' },
  ])
    expect(await refusalOf(change(colleague, changes, supervisor))).toMatchObject({ status: 403 });
});

test('disabling acts at once and leaves the meters; enabling does not revive the old sign-in', async () => {
  const user = await world.join('Short Stay', 'installer', world.company.id);
  const { serial } = await world.meterIn('assigned', { installer: user });
  await user.patch('/me', { pushToken: 'short stay' });
  await change(user, { status: 'disabled' });
  expect(await refusalOf(user.get('/me'))).toMatchObject({ status: 401 });
  expect(await refusalOf(refresh(user))).toMatchObject({ status: 401, code: 'account_disabled' });
  expect(await refusalOf(signIn(world.backend, user.email))).toMatchObject(NOT_ACTIVATED);
  expect((await world.supervisor.get(`/meters/${serial}`)).installerId).toBe(user.uid);

  await change(user, { status: 'active' });
  expect(await refusalOf(refresh(user))).toMatchObject({ status: 401 });
  expect(await signIn(world.backend, user.email)).toMatchObject({ status: 'active', pushToken: null });
});

test('an inactive company gets no sign-ins, invites or allocations until it is active again', async () => {
  const { staff, backend } = world;
  const { id } = await staff.post('/organisations', { name: 'Dormant Dials' });
  const user = await world.join('Dora Dormant', 'map_user', id);
  await staff.patch(`/organisations/${id}`, { active: false });
  expect(await statusesOf([user.get('/me'), refresh(user)])).toEqual([401, 401]);
  expect(await refusalOf(signIn(backend, user.email))).toMatchObject(NOT_ACTIVATED);
  expect(await refusalOf(invite(staff, 'idle@people.example', { orgId: id }))).toHaveProperty('fields.orgId');
  const allocation = { serials: await world.register(1), mapOrgId: id };
  expect(await refusalOf(staff.post('/allocations', allocation))).toHaveProperty('fields.mapOrgId');
  expect(await refusalOf(staff.patch(`/organisations/${staff.orgId}`, { active: false }))).toMatchObject({
    status: 404,
  });

  await staff.patch(`/organisations/${id}`, { active: true });
  await staff.post('/allocations', allocation);
  expect((await (await signIn(backend, user.email)).get('/meters')).items).toHaveLength(1);
});

describe('a push token', () => {
  const register = (user, pushToken) => user.patch('/me', { pushToken });
  const tokenOf = async (user) => (await user.get('/me')).pushToken;

  test('passes from its previous user, and only its owner sees it', async () => {
    await register(world.installer, 'shared phone');
    await register(world.rivalInstaller, 'shared phone');
    expect([await tokenOf(world.installer), await tokenOf(world.rivalInstaller)]).toEqual([null, 'shared phone']);
    expect(JSON.stringify(await everyPage(world.staff, '/users?limit=3'))).not.toContain('shared phone');
  });

  test('has one owner when several claim it at once', async () => {
    const users = [world.installer, world.colleague, world.supervisor, world.rivalInstaller];
    for (let round = 0; round < 8; round += 1) {
      await Promise.all(users.map((user) => register(user, `contested ${round}`)));
      expect((await Promise.all(users.map(tokenOf))).filter((token) => token === `contested ${round}`)).toHaveLength(1);
    }
  });
});

test('the last active staff user stays, even when the last two disable each other at once', async () => {
  const { staff } = world;
  const disabled = { status: 'disabled' };
  await invite(staff, 'pending@utility.example', { role: 'staff' });
  expect(await refusalOf(change(staff, disabled))).toHaveProperty('fields.status');
  expect(await refusalOf(change(staff, { role: 'map_user' }))).toHaveProperty('fields.role');

  const second = await world.join('Second Staffer', 'staff', staff.orgId);
  expect(await statusesOf([change(second, disabled), change(staff, disabled, second)])).toEqual([200, 401]);
  // Either may have won.
  expect(await statusesOf([staff.get('/me'), second.get('/me')])).toEqual([200, 401]);
});
