import { CUSTOMER } from '#testing/rollout.js';
import { expect, signInByMail, test } from './fixtures.js';

const SERIAL = '04123456784';

test('three people take a meter from an empty database to verified, without a reload', async ({ backend, open }) => {
  const staff = await open(null);
  await staff.page.goto(`${backend.url}/setup?token=${await backend.setupToken()}`);
  await staff.fill({
    'Utility name': 'Lagoon Power',
    'Your name': 'Sade Staffer',
    'Your work e-mail': 'sade@utility.example',
  });
  await staff.page.getByLabel('Time zone').selectOption('Africa/Lagos');
  await staff.tap('Set up');
  await staff.page.getByRole('link', { name: 'Open the app' }).click();
  await signInByMail(staff, backend, ' Sade@Utility.example');

  await staff.tab('Companies');
  await staff.tap('Add company');
  await staff.fill({ 'Company name': 'Brightline Metering' });
  await staff.tap('Add');
  await staff.tap('Users');
  await staff.tap('Invite user');
  await staff.fill({ Name: 'Musa Foreman', 'E-mail': 'musa@brightline.example' });
  await staff.field('Organisation').selectOption({ label: 'Brightline Metering' });
  await staff.field('Role').selectOption({ label: 'Supervisor' });
  await staff.tap('Send invite');
  await expect(staff.item('user-musa@brightline.example')).toContainText('Invite pending');

  const supervisor = await open(null);
  await signInByMail(supervisor, backend, 'musa@brightline.example');
  await expect(staff.item('user-musa@brightline.example')).not.toContainText('Invite pending');
  await supervisor.tab('Installers');
  await supervisor.tap('Invite installer');
  await supervisor.fill({ Name: 'Ife Fitter', 'E-mail': 'ife@brightline.example' });
  await supervisor.tap('Send invite');
  await expect(supervisor.item('installer-Ife Fitter')).toContainText('Invite pending');

  const installer = await open(null);
  await signInByMail(installer, backend, 'ife@brightline.example');
  await expect(installer.text('No meters assigned yet.')).toBeVisible();
  await expect(supervisor.item('installer-Ife Fitter')).toContainText('Online now');
  await supervisor.tab('Stock');
  let loads = 0;
  for (const { page } of [staff, supervisor, installer]) page.on('load', () => (loads += 1));

  await staff.tap('Back');
  await staff.tab('Meters');
  await staff.tap('Register batch');
  await staff.fill({
    Manufacturer: 'Voltaic Works',
    'Batch reference': 'VW-1',
    Model: 'VW100',
    Serials: '04 1234 5678 4',
  });
  await staff.tap('Register');
  await staff.tap('See the meters');
  await staff.select(SERIAL);
  await staff.tap('Allocate');
  await staff.field('Company').selectOption({ label: 'Brightline Metering' });
  await staff.tap('Confirm allocation');
  await staff.tab('Dashboard');

  await supervisor.item(`meter-${SERIAL}`).getByRole('button').click();
  await supervisor.fill({
    'Customer name': CUSTOMER.name,
    'Account number': CUSTOMER.accountNo,
    Address: CUSTOMER.address,
    Latitude: `${CUSTOMER.lat}, ${CUSTOMER.lng}`,
  });
  await supervisor.tap('Save details');
  await supervisor.field('Installer').selectOption({ label: 'Ife Fitter (0 open jobs)' });
  await supervisor.tap('Assign');

  await installer.item(`job-${SERIAL}`).click();
  await installer.tap('Start');
  await expect(supervisor.region('History')).toContainText('Started');
  await expect(staff.button('In progress: 1')).toBeVisible();
  await installer.submitInstallation(SERIAL);

  await staff
    .region(/Pending verification/)
    .getByRole('button', { name: SERIAL })
    .click();
  // The preview stays in the page while its original takes its place.
  await expect(staff.page.getByRole('img', { name: 'Photo 1' }).last()).toBeVisible();
  await expect(staff.region('Installation record')).toContainText('12.5');
  await staff.tap('Verify');
  for (const app of [staff, supervisor, installer]) await expect(app.region('History')).toContainText('Verified');
  expect(loads).toBe(0);
});
