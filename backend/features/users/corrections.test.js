import { expect, onTestFinished, test } from 'vitest';
import { Refusal } from '#rules';
import { signIn } from '#testing/caller.js';
import { move } from '#testing/rollout.js';
import { drain, everyPage, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const change = ({ uid }, changes, by = world.staff) => by.patch(`/users/${uid}`, changes);
const invite = (email, by = world.supervisor) => by.post('/users', { displayName: 'New Hand', email });

test('whoever may invite corrects an unused invite, which then goes to the new address alone', async () => {
  const { backend, supervisor, rivalSupervisor, installer } = world;
  const invited = await invite('typo@people.example');
  const right = { displayName: 'Right Hand', email: 'right@people.example' };
  expect((await refusalOf(change(invited, right, rivalSupervisor))).status).toBe(404);
  expect(await refusalOf(change(invited, { email: installer.email }, supervisor))).toHaveProperty('fields.email');
  expect(await change(invited, right, supervisor)).toMatchObject({ ...right, inviteMail: 'sent' });
  expect(backend.mailbox.at(-1).to).toBe(right.email);
  expect((await refusalOf(signIn(backend, invited.email))).status).toBe(403);
  expect((await signIn(backend, right.email)).uid).toBe(invited.uid);
});

test('a cancelled invite frees its address, and an account in use cannot be cancelled', async () => {
  const { supervisor, rivalSupervisor, installer } = world;
  const { uid, email } = await invite('wrong.company@people.example');
  expect((await refusalOf(rivalSupervisor.delete(`/users/${uid}`))).status).toBe(404);
  await supervisor.delete(`/users/${uid}`);
  expect((await invite(email, rivalSupervisor)).orgId).toBe(world.rival.id);
  expect((await refusalOf(supervisor.delete(`/users/${installer.uid}`))).status).toBe(403);
});

test.each([
  ['unavailable', 'failed'],
  ['mailbox_refused', 'refused'],
])('an invite whose mail meets “%s” stands, and says so', async (code, inviteMail) => {
  const { mail } = world.backend.platform;
  const working = mail.send;
  onTestFinished(() => (mail.send = working));
  mail.send = () => Promise.reject(new Refusal(code));
  const { uid, ...reply } = await invite(`${inviteMail}@people.example`);
  expect(reply).toMatchObject({ status: 'invited', inviteMail });
  expect(await everyPage(world.supervisor, '/users?limit=50')).toContainEqual(
    expect.objectContaining({ uid, inviteMail }),
  );
});

test('a person moves once they hold no unfinished job, and their past work stays behind', async () => {
  const { staff, supervisor, rivalSupervisor, colleague, company, rival } = world;
  const mover = await world.join('Mo Mover', 'installer', company.id);
  const fitted = await world.meterIn('installed', { installer: mover });
  const failed = await world.meterIn('failed', { installer: mover });
  expect((await refusalOf(change(mover, { orgId: rival.id }))).message).toContain('1 unfinished job');
  await move(supervisor, failed, 'assigned', { installerId: colleague.uid });
  await change(mover, { orgId: rival.id });
  await change(mover, { phone: '0800 555 0199' });

  const profile = `/installers/${mover.uid}`;
  const past = { former: true, orgId: company.id, counts: { installed: 1 }, record: { installs: 1, failures: 1 } };
  expect(await supervisor.get(profile)).toMatchObject({ ...past, phone: null, lastLocation: null });
  expect(await staff.get(`${profile}?mapOrgId=${company.id}`)).toMatchObject(past);
  for (const viewer of [rivalSupervisor, staff])
    expect(await viewer.get(profile)).toMatchObject({
      former: false,
      lastLocation: null,
      activity: [],
      nextPendingSerial: null,
    });
  expect((await supervisor.get(`/meters/${fitted.serial}`)).installerName).toBe('Mo Mover');

  const listener = await mover.listen();
  await move(staff, fitted, 'rejected', { reason: 'Blurred.' });
  expect(await drain(listener)).toEqual([]);
  expect((await mover.get('/meters')).items).toEqual([]);
});

test('a promoted installer’s profile stays readable, and leaves the roster', async () => {
  const { staff, supervisor } = world;
  const user = await world.join('Pat Promoted', 'installer', world.company.id);
  const { serial } = await world.meterIn('installed', { installer: user });
  await change(user, { role: 'map_user' });
  for (const viewer of [staff, supervisor])
    expect(await viewer.get(`/installers/${user.uid}`)).toMatchObject({ former: true, nextPendingSerial: serial });
  expect((await supervisor.get('/installers')).items.map(({ uid }) => uid)).not.toContain(user.uid);
});

test('the last staff user cannot be moved out, and keeps their own sign-in through a change of address', async () => {
  const { staff } = world;
  expect(await refusalOf(change(staff, { orgId: world.company.id, role: 'map_user' }))).toHaveProperty('fields.orgId');
  await change(staff, { email: 'sade.new@utility.example' });
  expect((await staff.get('/me')).email).toBe('sade.new@utility.example');
});

test('no two organisations share a name, however it is typed and whenever it is given', async () => {
  const { staff, rival } = world;
  const add = (name) => staff.post('/organisations', { name });
  expect(await statusesOf([add('Twin Dials'), add('twin  dials'), add('TWIN DIALS')])).toEqual([200, 422, 422]);
  const rename = (name) => staff.patch(`/organisations/${rival.id}`, { name });
  expect(await refusalOf(rename('Twin Dials'))).toHaveProperty('fields.name');
  expect((await rename(rival.name.toUpperCase())).name).toBe(rival.name.toUpperCase());
});
