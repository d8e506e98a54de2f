import { CUSTOMER, move } from '#testing/rollout.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

const SMALL = { viewport: { width: 360, height: 640 } };

/** Holds back the page's requests that match until `release()`. `arrived` resolves at the first. */
async function gate(page, pattern) {
  let release, arrive;
  const [released, arrived] = [new Promise((done) => (release = done)), new Promise((done) => (arrive = done))];
  await page.route(pattern, async (route) => {
    arrive();
    await released;
    await route.continue();
  });
  return { release, arrived };
}

/** A GPS that gives no fix until `window.giveFix(lat, lng)`. */
const slowGps = (page) =>
  page.addInitScript(() => {
    const waiting = [];
    navigator.geolocation.getCurrentPosition = (answer) => waiting.push(answer);
    window.giveFix = (latitude, longitude) =>
      waiting
        .splice(0)
        .forEach((answer) => answer({ timestamp: Date.now(), coords: { latitude, longitude, accuracy: 5 } }));
  });
const giveFix = ({ page }, { lat, lng } = CUSTOMER) => page.evaluate((place) => window.giveFix(...place), [lat, lng]);

test('what is sent after the wait for GPS is what is on the screen', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`, { prepare: slowGps });
  await app.fillInstallation(serial);
  await app.tap('Submit installation');
  await app.fill({ 'Initial reading': '2222' });
  await giveFix(app);
  await expect
    .poll(async () => (await rollout.staff.get(`/meters/${serial}`)).installations)
    .toMatchObject([{ reading: 2222 }]);
});

test('Back cancels the wait for GPS, and leaves another job’s form open', async ({ rollout, open }) => {
  const [first, second] = [await rollout.meterIn('in_progress'), await rollout.meterIn('in_progress')];
  const app = await open(rollout.installer, '/jobs', { prepare: slowGps });
  await app.item(`job-${first.serial}`).click();
  await app.fillInstallation(first.serial);
  await app.tap('Submit installation');
  await app.tap('Back');
  await app.tap('Back');
  await app.item(`job-${second.serial}`).click();
  await app.tap('Complete installation');
  await giveFix(app);
  await expect(app.toast()).toContainText(`${first.serial} was not submitted`);
  await expect(app.button('Submit installation')).toBeVisible();
  expect(await statusOf(rollout, first.serial)).toBe('in_progress');
});

test('a fix that comes after Start or a failure report follows it', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.installer, `/meters/${serial}`, { prepare: slowGps });
  const place = async () => (await rollout.supervisor.get(`/installers/${rollout.installer.uid}`)).lastLocation;
  await app.page.clock.install();
  await app.tap('Start');
  await expect.poll(() => statusOf(rollout, serial)).toBe('in_progress');
  await giveFix(app, { lat: 6.5, lng: 3.5 });
  await expect.poll(place).toMatchObject({ lat: 6.5 });

  await app.page.clock.setSystemTime(Date.now() + 90_000);
  await app.tap('Report failure');
  await app.field('Reason').selectOption('no_space');
  await app.tap('Send report');
  await expect.poll(() => statusOf(rollout, serial)).toBe('failed');
  await giveFix(app, { lat: 6.7, lng: 3.5 });
  await expect.poll(place).toMatchObject({ lat: 6.7 });
});

test('text typed during a slow save is kept', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('allocated');
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  const slow = await gate(app.page, '**/customer');
  await app.fill({ 'Note for the installer': 'Ring' });
  await app.tap('Save details');
  await slow.arrived;
  await app.fill({ 'Note for the installer': 'Ring twice' });
  slow.release();
  await expect(app.button('Save details')).toBeEnabled();
  await expect(app.field('Note for the installer')).toHaveValue('Ring twice');
});

test('an assignment whose reply is lost is open until the server answers, and then told', async ({
  rollout,
  backend,
  open,
}) => {
  const { serial } = await rollout.meterIn('allocated');
  const app = await open(rollout.supervisor, '/stock');
  const settling = await gate(app.page, '**/writes/settle');
  // Chromium itself sends again a request that met a dead connection.
  backend.switchboard.loseReply(/POST \/assignments/, { times: Infinity });
  await app.select(serial);
  await app.tap('Assign');
  await app.choice(/Jide Joiner/).click();
  await app.tap('Assign to Jide Joiner');
  await expect(app.dialog()).toContainText('No answer from the server yet');
  await expect(app.dialog()).toContainText('Assign 1 meter');
  settling.release();
  await expect(app.toast()).toContainText('1 meter assigned to Jide Joiner.');
});

test('the loser of two assignments is told who won', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('allocated');
  const other = await rollout.join('Bola Boss', 'map_user', rollout.company.id);
  const app = await open(rollout.supervisor, `/meters/${meter.serial}`);
  const slow = await gate(app.page, '**/assignments');
  await app.field('Installer').selectOption(rollout.colleague.uid);
  await app.tap('Assign');
  await slow.arrived;
  await move(other, meter, 'assigned', { installerId: rollout.installer.uid });
  slow.release();
  await expect(app.toast()).toContainText(/Bola Boss assigned \d+ to Ife Fitter at .*Your change was not made/);
});

test('a sheet that a colleague’s move closes leaves word of it', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/meters/${meter.serial}`);
  await app.tap('Reassign');
  await move(await rollout.join('Bola Boss', 'map_user', rollout.company.id), meter, 'assigned', {
    installerId: rollout.colleague.uid,
  });
  await expect(app.dialog()).toBeHidden();
  await expect(app.text(/^Bola Boss assigned this meter to Jide Joiner at/)).toBeInViewport();
});

test('unsent work says that it is unsent, and an error goes with its cause', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await expect(app.button('Report failure')).toBeVisible();
  await goOffline(app);
  await app.tap('Report failure');
  await app.field('Reason').selectOption('no_space');
  await app.tap('Send report');
  await expect(app.text('Not sent yet')).toBeVisible();
  await app.tap('Back');
  await expect(app.text(/^Done, not sent yet/)).toBeVisible();
  await expect(app.text(/waiting for your supervisor/i)).toBeHidden();

  await app.tab('Profile');
  await app.page.getByRole('switch').click();
  await expect(app.text(/no connection, so nothing was changed/)).toBeVisible();
  await goOnline(app);
  await expect(app.text(/no connection/)).toBeHidden();
});

test('a serial that was never yours is not said to be reassigned', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.colleague, `/meters/${serial}`);
  await expect(app.text('That meter was not found among yours.')).toBeVisible();
  await expect(app.text(/reassigned/)).toBeHidden();
});

test('a busy camera is not said to be forbidden', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const busy = () =>
    (navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError')));
  const app = await open(rollout.installer, `/meters/${serial}/install`, {
    prepare: (page) => page.addInitScript(busy),
  });
  await app.tap('Add photo');
  await expect(app.dialog()).toContainText('The camera did not start');
});

test('a verified job no longer warns of its rejection', async ({ rollout, open }) => {
  const { supervisor, installer, staff } = rollout;
  const again = await move(supervisor, await rollout.meterIn('rejected'), 'assigned', { installerId: installer.uid });
  const app = await open(installer, `/meters/${again.serial}`);
  await expect(app.region('Customer')).toContainText('Rejected');
  await app.tap('Start');
  await app.submitInstallation(again.serial);
  await expect.poll(() => statusOf(rollout, again.serial)).toBe('installed');
  await move(staff, await staff.get(`/meters/${again.serial}`), 'verified');
  await expect(app.text('Verified').first()).toBeVisible();
  await expect(app.region('Customer')).not.toContainText('Rejected');
});

test('a dropped record’s message is in sight wherever Jobs is scrolled', async ({ rollout, open }) => {
  const meters = [];
  for (let count = 0; count < 10; count += 1) meters.push(await rollout.meterIn('assigned'));
  const [meter] = meters;
  const app = await open(rollout.installer, `/meters/${meter.serial}`, SMALL);
  await expect(app.button('Start')).toBeVisible();
  await goOffline(app);
  await app.tap('Start');
  await app.tap('Back');
  await app.item(`job-${meter.serial}`).hover();
  await app.page.mouse.wheel(0, 900);
  await move(rollout.supervisor, meter, 'assigned', { installerId: rollout.colleague.uid });
  await goOnline(app);
  await expect(app.text('This meter was reassigned; your record was not saved.')).toBeInViewport({ ratio: 1 });
});

test('the picker says whose jobs it takes, and its warning is in sight however it is scrolled', async ({
  rollout,
  open,
}) => {
  for (let count = 0; count < 8; count += 1) await rollout.join(`Spare Hand ${count}`, 'installer', rollout.company.id);
  const [free, held] = [await rollout.meterIn('allocated'), await rollout.meterIn('assigned')];
  const app = await open(rollout.supervisor, '/stock', SMALL);
  await app.select(free.serial);
  await app.tap('Select all');
  await expect(app.text('2 selected')).toBeVisible();
  await app.tap('Assign');
  await app.choice(/Jide Joiner/).hover();
  await app.page.mouse.wheel(0, 600);
  await expect(app.dialog().getByText('This takes 1 open job from Ife Fitter.')).toBeInViewport({ ratio: 1 });
  await move(rollout.installer, held, 'in_progress');
  await expect(app.dialog().getByText(/Ife Fitter has started/)).toBeInViewport({ ratio: 1 });
});

test('“All” says when it stops at 500', async ({ rollout, open }) => {
  const [serial] = await rollout.register(500);
  await rollout.register(1);
  const app = await open(rollout.staff, '/meters');
  await app.select(serial);
  await app.tap('Select all');
  await expect(app.text(/^A selection holds at most 500 meters/)).toBeVisible();
});

test('“Hand over” shows that it is loading', async ({ rollout, open }) => {
  await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/installers/${rollout.installer.uid}`);
  const slow = await gate(app.page, '**/meters?*');
  await app.tap('Hand over');
  await expect(app.dialog().getByLabel('Loading')).toBeVisible();
  slow.release();
  await expect(app.dialog()).toContainText('Jide Joiner');
});

test('a failure that outlives its sheet names its meter, and goes when a retry succeeds', async ({
  rollout,
  backend,
  open,
}) => {
  const { serial } = await rollout.meterIn('allocated');
  const app = await open(rollout.supervisor, '/stock');
  const slow = await gate(app.page, '**/assignments');
  backend.switchboard.fail(/assignments/);
  async function assign() {
    await app.tap('Assign');
    await app.choice(/Jide Joiner/).click();
    await app.tap('Assign to Jide Joiner');
  }
  await app.select(serial);
  await assign();
  await app.tap('Close');
  slow.release();
  await expect(app.toast()).toContainText(
    `Assigning ${serial}: Something went wrong on the server. Nothing was changed.`,
  );
  await assign();
  await expect(app.toast()).toContainText(['1 meter assigned']);
  await expect(app.text(/Nothing was changed/)).toBeHidden();
});

test('a late answer is told, and leaves open the sheet that was opened meanwhile', async ({
  rollout,
  backend,
  open,
}) => {
  const app = await open(rollout.staff, '/companies');
  const settling = await gate(app.page, '**/writes/settle');
  backend.switchboard.loseReply(/POST \/organisations/, { times: Infinity });
  await app.tap('Add company');
  await app.fill({ 'Company name': 'First Light' });
  await app.tap('Add');
  await settling.arrived;
  await app.tap('Close');
  await app.tap('Add company');
  await app.fill({ 'Company name': 'Second Wind' });
  backend.switchboard.clear();
  settling.release();
  await expect(app.toast()).toContainText('your change went through');
  await app.field('Company name').pressSequentially(' Metering', { delay: 100 });
  await app.tap('Add');
  await expect(app.item('company-Second Wind Metering')).toBeVisible();
});

test('a failure on a screen that has been covered is told on the one in front', async ({ rollout, backend, open }) => {
  const app = await open(rollout.staff, '/profile');
  const slow = await gate(app.page, '**/writes/settle');
  backend.switchboard.fail(/PATCH \/me/, { times: Infinity });
  await app.page.getByRole('switch').click();
  await app.tab('Dashboard');
  slow.release();
  await expect(app.toast()).toContainText(/Saving your settings: .*Nothing was changed/);
});

test('the picker keeps its choice while it is being sent', async ({ rollout, backend, open }) => {
  const { serial } = await rollout.meterIn('allocated');
  const app = await open(rollout.supervisor, '/stock');
  const slow = await gate(app.page, '**/assignments');
  backend.switchboard.fail(/assignments/);
  await app.select(serial);
  await app.tap('Assign');
  await app.choice(/Jide Joiner/).click();
  await app.tap('Assign to Jide Joiner');
  await expect(app.choice(/Ife Fitter/)).toBeDisabled();
  slow.release();
  await expect(app.dialog()).toContainText('Nothing was changed');
  await app.choice(/Ife Fitter/).click();
  await expect(app.dialog()).not.toContainText('Nothing was changed');
});

test('a slow batch takes no typing, and its outcome is told after its screen is left', async ({ rollout, open }) => {
  const app = await open(rollout.staff, '/batches/new');
  await app.fill({ Manufacturer: 'Voltaic Works', 'Batch reference': 'VW-7', Model: 'VW100', Serials: '04520000001' });
  const slow = await gate(app.page, '**/batches');
  await app.tap('Register');
  await slow.arrived;
  await expect(app.field('Serials')).not.toBeEditable();
  await app.tap('Back');
  await expect(app.dialog()).toContainText('Leaving does not stop it.');
  await app.tap('Leave');
  slow.release();
  await expect(app.toast()).toContainText('Batch VW-7 is registered with 1 meter.');
});
