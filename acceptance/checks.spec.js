import { CUSTOMER, move } from '#testing/rollout.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

async function registerThroughApp(app, serials) {
  await app.fill({
    Manufacturer: 'Voltaic Works',
    'Batch reference': 'VW-7',
    Model: 'VW100',
    Serials: serials.join('\n'),
  });
  await app.tap('Register');
}

test('1. Batch registration', async ({ rollout, open }) => {
  const serials = ['0400000101', '0400000102', '0400000103'];
  const app = await open(rollout.staff, '/batches/new');
  await registerThroughApp(app, serials);
  await expect(app.region('Recent batches')).toContainText('VW-7 · 3 meters');
  await app.tap('See the meters');
  for (const serial of serials) await expect(app.item(`meter-${serial}`)).toContainText('Registered');
});

test('2. Duplicate serial', async ({ rollout, open }) => {
  const [existing] = await rollout.register(1);
  const app = await open(rollout.staff, '/batches/new');
  await registerThroughApp(app, ['0400000101', existing]);
  await expect(app.page.getByRole('alert')).toHaveText(new RegExp(`Duplicate serials.*: ${existing}\\.$`));
  await expect(app.field('Serials')).toHaveValue(`0400000101\n${existing}`);
  expect((await rollout.staff.get('/meters')).items).toHaveLength(1);
});

test('3. Allocation', async ({ rollout, open }) => {
  const serials = (await rollout.register(3)).slice(0, 2);
  const supervisor = await open(rollout.supervisor, '/notifications');
  const staff = await open(rollout.staff, '/meters');
  for (const serial of serials) await staff.select(serial);
  await staff.tap('Allocate');
  await staff.field('Company').selectOption({ label: rollout.company.name });
  await staff.tap('Confirm allocation');
  for (const serial of serials) await expect(staff.item(`meter-${serial}`)).toContainText('Allocated');
  await supervisor.tap(/^Unread: The utility: 2 meters allocated to your company/);
  for (const serial of serials) await expect(supervisor.item(`meter-${serial}`)).toContainText('Allocated');
});

test('4. Assignment needs customer details', async ({ rollout, open }) => {
  const [serial] = await rollout.register(1);
  await rollout.staff.post('/allocations', { serials: [serial], mapOrgId: rollout.company.id });
  const app = await open(rollout.supervisor, '/stock');
  await app.select(serial);
  await expect(app.text('Customer details are needed before assigning')).toBeVisible();
  await expect(app.button('Assign')).toBeDisabled();

  await app.tap('Add details');
  await app.fill({
    'Customer name': CUSTOMER.name,
    'Account number': CUSTOMER.accountNo,
    Address: CUSTOMER.address,
    Latitude: '6,6018',
    Longitude: '3.3515',
  });
  await app.tap('Save details');
  await expect(app.button('Save details')).toBeHidden();
  await app.tap('Back');
  await expect(app.button('Assign')).toBeEnabled();
});

test('5. Assignment reaches the installer', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('allocated');
  const pushes = [];
  const prepare = (page) =>
    page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => pushes.push(JSON.parse(payload))));
  const installer = await open(rollout.installer, '/jobs', { prepare });
  await expect.poll(async () => (await rollout.installer.get('/me')).pushToken).not.toBeNull();

  const supervisor = await open(rollout.supervisor, '/stock');
  await supervisor.select(serial);
  await supervisor.tap('Assign');
  await supervisor.choice(/Ife Fitter.*0 open jobs/).click();
  await supervisor.tap('Assign to Ife Fitter');

  await expect(installer.toast()).toContainText(new RegExp(`meter assigned to you, 14 Lantern Close.*${serial}`));
  await expect(installer.item(`job-${serial}`)).toContainText('Assigned');
  expect(pushes.filter(({ type }) => type === 'push')).toMatchObject([
    { notification: { type: 'assigned', meterSerial: serial } },
  ]);
});

test('6. Isolation between installers', async ({ rollout, open }) => {
  const theirs = await rollout.meterIn('assigned');
  const own = await rollout.meterIn('assigned', { installer: rollout.colleague });
  const app = await open(rollout.colleague, '/jobs');
  await expect(app.item(/^job-/)).toHaveText([new RegExp(own.serial)]);
  await app.page.goto(app.page.url().replace('jobs', `meters/${theirs.serial}`));
  await expect(app.text(/reassigned|not found/)).toBeVisible();
  await expect(app.text(CUSTOMER.name)).toBeHidden();
});

test('7. Serial mismatch', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await app.fillInstallation('04999999999');
  await app.tap('Submit installation');
  await expect(app.page.getByRole('alert')).toHaveText('This serial does not match the meter for this job.');
  await expect(app.field('Initial reading')).toHaveValue('12,5');
  expect(await rollout.staff.get(`/meters/${serial}`)).toMatchObject({ status: 'in_progress', installations: [] });
});

test('8. Offline install', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const staff = await open(rollout.staff, '/dashboard');
  const installer = await open(rollout.installer, `/meters/${serial}`);
  await expect(installer.button('Complete installation')).toBeVisible();
  await goOffline(installer);
  await installer.submitInstallation(serial);
  await expect(installer.text('1 pending')).toBeVisible();
  expect(await statusOf(rollout, serial)).toBe('in_progress');

  await goOnline(installer);
  await expect(staff.region('Pending verification · 1')).toContainText(serial);
  await expect(installer.text('1 pending')).toBeHidden();
  expect(await statusOf(rollout, serial)).toBe('installed');
});

for (const [start, status] of [
  ['already sent', 'in_progress'],
  ['still queued', 'assigned'],
]) {
  test(`9. Conflict with reassignment, with Start ${start}`, async ({ rollout, open }) => {
    const meter = await rollout.meterIn(status);
    const { serial } = meter;
    const installer = await open(rollout.installer, '/jobs');
    await installer.item(`job-${serial}`).click();
    await goOffline(installer);
    if (status === 'assigned') await installer.tap('Start');
    await installer.submitInstallation(serial);
    await installer.tap('Back');
    await move(rollout.supervisor, meter, 'assigned', { installerId: rollout.colleague.uid });

    await goOnline(installer);
    await expect(installer.text('This meter was reassigned; your record was not saved.')).toHaveCount(1);
    await expect(installer.item(`job-${serial}`)).toBeHidden();
    expect(await rollout.staff.get(`/meters/${serial}`)).toMatchObject({
      status: 'assigned',
      installerId: rollout.colleague.uid,
      installations: [],
    });
    await installer.tap('See the record');
    await expect(installer.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();

    const supervisor = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
    await expect(supervisor.region('Needs action')).toContainText(`${serial} may already be on a wall`);
    await supervisor.tap('Mark as checked');
    await expect(supervisor.region('Needs action')).toContainText('Nothing needs action');
  });
}

test('10. Verification', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('installed');
  const installer = await open(rollout.installer, '/notifications');
  const supervisor = await open(rollout.supervisor, '/notifications');
  const staff = await open(rollout.staff, `/meters/${serial}`);
  await staff.tap('Verify');
  await expect(staff.button('Verify')).toBeHidden();
  for (const app of [installer, supervisor]) {
    await app.tap(new RegExp(`^Unread: .*installation verified.*${serial}`));
    await expect(app.region('Installation record')).toContainText('Verified');
  }
  await expect(supervisor.button(/assign/i)).toBeHidden();
});

test('11. Installer profile updates live', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const supervisor = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  await expect(supervisor.button('Assigned: 1')).toBeVisible();
  const installer = await open(rollout.installer, `/meters/${serial}`);
  await installer.tap('Start');
  await expect(supervisor.button('In progress: 1')).toBeVisible();
  await expect(supervisor.button('Assigned: 0')).toBeVisible();
  await expect(supervisor.region('Today')).toContainText(serial);
});

test('12. Location permission denied', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, `/meters/${serial}`, {
    permissions: [],
    prepare: (page) => page.context().grantPermissions([]),
  });
  await app.tap('Start');
  await expect(app.dialog()).toContainText('Allow location in settings');
  await app.tap('OK');
  await expect(app.button('Start')).toBeVisible();
  expect(await statusOf(rollout, serial)).toBe('assigned');
});
