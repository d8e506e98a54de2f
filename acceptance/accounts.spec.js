import { Refusal } from '#rules';
import { signIn } from '#testing/caller.js';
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
