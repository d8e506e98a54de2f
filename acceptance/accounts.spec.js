import { Refusal } from '#rules';
import { pkcePair, signIn } from '#testing/caller.js';
import { DESK } from './app-driver.js';
import { expect, test } from './fixtures.js';

test('a supervisor signs out a lost phone', async ({ rollout, open }) => {
  const phone = await open(rollout.installer, '/jobs');
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  await app.tap('Manage account');
  await app.tap('Sign out everywhere');
  await app.tap('Sign out');
  await expect(phone.text('Your sign-in has ended. Sign in again.')).toBeVisible();
});

test('the notification setting reaches the user’s other device', async ({ rollout, backend, open }) => {
  const one = await open(rollout.installer, '/profile');
  const other = await open(await signIn(backend, rollout.installer.email), '/profile');
  await one.page.getByRole('switch').click();
  await expect(other.page.getByRole('switch')).not.toBeChecked();
});

test('an invite whose mail is refused says so, and can be corrected and cancelled', async ({
  rollout,
  backend,
  open,
}) => {
  const { mail } = backend.platform;
  const { send } = mail;
  mail.send = (message) =>
    message.to.startsWith('typo') ? Promise.reject(new Refusal('mailbox_refused')) : send(message);
  const app = await open(rollout.supervisor, '/installers');
  await app.tap('Invite installer');
  await app.fill({ Name: 'Ada Obi', 'E-mail': 'typo@people.example' });
  await app.tap('Send invite');
  await expect(app.toast()).toContainText('is invited, but the mail server refused the address');
  await expect(app.item('installer-Ada Obi')).toContainText('Invite not mailed');
  await expect(app.item('installer-Ada Obi')).toContainText('typo@people.example');

  await app.text('Ada Obi').click();
  await app.tap('Manage account');
  await app.tap('Correct details');
  await app.dialog().getByLabel('E-mail').fill('ada@people.example');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Invite sent to ada@people.example.');
  await app.tap('Manage account');
  await app.tap('Cancel invite');
  await app.tap('Remove invite');
  await expect(app.item(/^installer-/)).toHaveCount(2);
});

test('staff move an installer, whose past work is still reached from its meter', async ({ rollout, open }) => {
  const { staff, installer, rival } = rollout;
  const { serial } = await rollout.meterIn('installed');
  const users = await open(staff, '/users');
  await expect(users.item(`user-${installer.email}`)).toContainText(installer.email);
  await users.item(`user-${installer.email}`).click();
  await users.tap('Move to another organisation');
  await users.field('Organisation').selectOption(rival.id);
  await users.tap('Move');
  await expect(users.item(`user-${installer.email}`)).toContainText(rival.name);

  const app = await open(staff, `/meters/${serial}`);
  await app.text('Ife Fitter').click();
  await expect(app.text('No longer an installer here')).toBeVisible();
  await app.tap('Installed: 1');
  await expect(app.item(`meter-${serial}`)).toBeVisible();
});

test('staff rename a company, but not to another’s name', async ({ rollout, open }) => {
  const app = await open(rollout.staff, `/companies/${rollout.company.id}`, { viewport: DESK });
  const save = () => app.dialog().getByRole('button', { name: 'Rename' }).click();
  await app.tap('Rename');
  await app.fill({ 'Company name': 'copperleaf meters' });
  await save();
  await expect(app.dialog()).toContainText('There is already an organisation called “Copperleaf Meters”.');
  await app.fill({ 'Company name': 'Brighter Metering' });
  await save();
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText('Brighter Metering');
});

test('set-up needs its link, and a typo in it can be corrected', async ({ backend, page }) => {
  await page.goto(`${backend.url}/setup`);
  await expect(page.getByText('Open the one that the server printed')).toBeVisible();
  await page.goto(`${backend.url}/setup?token=${await backend.setupToken()}`);
  await page.getByLabel('Utility name').fill('Lagoon Power');
  await page.getByLabel('Your name').fill('Sade');
  for (const email of ['sade@utilty.example', 'sade@utility.example']) {
    await page.getByLabel('Your work e-mail').fill(email);
    await page.getByRole('button', { name: 'Set up' }).click();
    await expect(page.getByText(`Sign in as ${email}`)).toBeVisible();
    await page.getByRole('button', { name: 'Correct these details' }).click();
  }
  expect((await signIn(backend, 'sade@utility.example')).role).toBe('staff');
});

test('asking for a new code clears the old one and its error', async ({ open }) => {
  const app = await open(null);
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tap('Sign in')]);
  const press = (name) => popup.getByRole('button', { name }).click();
  await popup.getByLabel('Work e-mail').fill('sade@utility.example');
  await press('Send code');
  await popup.getByLabel('Code').fill('1');
  await press('Sign in');
  await expect(popup.getByRole('alert')).toContainText('wrong');
  await press('Ask for a new code');
  await press('Send code');
  await expect(popup.getByLabel('Code')).toBeVisible();
  await expect(popup.getByLabel('Code')).toHaveValue('');
  await expect(popup.getByText('wrong')).toBeHidden();
});

test('a sign-in link that is cut short, or is for another address, says where to start', async ({ backend, page }) => {
  const challenge = `state=x&code_challenge_method=S256&code_challenge=${pkcePair().codeChallenge}`;
  for (const query of ['', challenge, `${challenge}&redirect_uri=https://other.example/app/signed-in`]) {
    await page.goto(`${backend.url}/auth/authorize?${query}`);
    await expect(page.getByRole('main')).toContainText(`Start again in the phone app, or at ${backend.url}/app.`);
  }
});

test('the sign-in page does not take a proxy’s or a portal’s page for an answer', async ({ open }) => {
  const app = await open(null);
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tap('Sign in')]);
  for (const status of [502, 200]) {
    await popup.route('**/auth/code', (route) => route.fulfill({ status, body: '<html>Not the server' }));
    await popup.getByLabel('Work e-mail').fill(`sade${status}@utility.example`);
    await popup.getByRole('button', { name: 'Send code' }).click();
    await expect(popup.getByRole('alert')).toContainText('The server cannot be reached.');
  }
});

test('a move or an invite that makes somebody staff says so first', async ({ rollout: { staff, installer }, open }) => {
  const app = await open(staff, '/users');
  async function chooseUtility() {
    await expect(app.dialog()).not.toContainText('They will be utility staff');
    await app.field('Organisation').selectOption(staff.orgId);
    await expect(app.dialog()).toContainText('They will be utility staff');
  }
  await app.item(`user-${installer.email}`).click();
  await app.tap('Move to another organisation');
  await chooseUtility();
  await app.tap('Move');
  await app.tap('Invite user');
  await chooseUtility();
});

test('staff who change their own address are told to try it, and can mend a typo', async ({ rollout, open }) => {
  const { email } = rollout.staff;
  const typo = 'sade@utilty.example';
  const app = await open(rollout.staff, '/users');
  for (const [from, to] of [
    [email, typo],
    [typo, email],
  ]) {
    await app.item(`user-${from}`).click();
    await app.tap('Correct details');
    await app.fill({ 'E-mail': to });
    await expect(app.dialog()).toContainText('You stay signed in only here.');
    await app.tap('Save');
    await expect(app.item(`user-${to}`)).toBeVisible();
  }
});
