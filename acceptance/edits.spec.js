import { correct, CUSTOMER, install } from '#testing/rollout.js';
import { expect, test } from './fixtures.js';

const NOTE = 'Note for the installer';
const WITHOUT_SOCKET = {
  expectLive: false,
  prepare: (page) => page.routeWebSocket('**/events', (socket) => socket.close()),
};

async function save(app, button = 'Save details') {
  await app.tap(button);
  await expect(app.button('Reassign')).toBeVisible();
}

for (const [mode, options] of Object.entries({ live: {}, 'while polling': WITHOUT_SOCKET })) {
  async function twoSupervisors(rollout, open) {
    const { serial } = await rollout.meterIn('assigned');
    const colleague = await rollout.join('Bola Second', 'map_user', rollout.company.id);
    const [musa, bola] = await Promise.all(
      [rollout.supervisor, colleague].map((user) => open(user, `/meters/${serial}`, options)),
    );
    return { musa, bola, meter: () => rollout.staff.get(`/meters/${serial}`) };
  }

  test(`two supervisors’ changes to different fields are both kept, ${mode}`, async ({ rollout, open }) => {
    const { musa, bola, meter } = await twoSupervisors(rollout, open);
    await musa.fill({ [NOTE]: 'Blue gate' });
    await bola.fill({ Phone: '0803 555 0101', Area: 'Allen' });
    await save(musa);
    await save(bola);
    expect(await meter()).toMatchObject({ note: 'Blue gate', customer: { phone: '0803 555 0101', area: 'Allen' } });
    await expect(bola.region('History')).toContainText('Note: (none) → Blue gateBy Musa Foreman');
    await expect(bola.region('History')).toContainText('Area: (none) → AllenBy Bola Second');
  });

  test(`a clash shows both values and who made the other, and the user chooses, ${mode}`, async ({ rollout, open }) => {
    const { musa, bola, meter } = await twoSupervisors(rollout, open);
    await musa.fill({ [NOTE]: 'Blue gate', 'Customer name': 'Chidi Obiorah' });
    await bola.fill({ [NOTE]: 'Ring twice', 'Customer name': 'C. Obiorah', Area: 'Allen' });
    await save(musa);
    // Without a socket, Save may be what finds the clash.
    await expect(async () => {
      if (await bola.button('Save details').isVisible()) await bola.button('Save details').click({ timeout: 2000 });
      await bola.button('Choose what to keep').click({ timeout: 2000 });
    }).toPass();
    expect(await meter()).toMatchObject({ note: 'Blue gate', customer: { area: null } });

    await bola.choice(/^Musa Foreman.*Chidi Obiorah/).click();
    await expect(bola.choice(/^Musa Foreman.*Blue gate/)).toBeVisible();
    await expect(bola.button('Save my choice')).toBeDisabled();
    await bola.choice('Yours Ring twice').click();
    await save(bola, 'Save my choice');
    expect(await meter()).toMatchObject({ note: 'Ring twice', customer: { name: 'Chidi Obiorah', area: 'Allen' } });
  });
}

test('a second job on one account is pointed out before it is saved', async ({ rollout, open }) => {
  const first = await rollout.meterIn('installed');
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  const accountNo = first.customer.accountNo.toLowerCase().replaceAll('-', ' ');
  const saved = async () => (await rollout.staff.get(`/meters/${serial}`)).customer.accountNo;
  await app.fill({ 'Account number': accountNo });
  await app.tap('Save details');
  await expect(app.text(new RegExp(`already has a job on meter ${first.serial}`))).toBeInViewport();
  expect(await saved()).not.toBe(accountNo);
  await save(app, 'Save anyway');
  expect(await saved()).toBe(accountNo);
});

test('a town’s place can be kept as an approximate pin, until one is placed by hand', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  const customer = async () => (await rollout.staff.get(`/meters/${serial}`)).customer;
  await app.fill({ Address: '3 Ring Road, Ibadan', Area: 'Ring Road' });
  await app.tap('Use an approximate pin');
  await save(app);
  expect(await customer()).toMatchObject({ approximate: true, lat: expect.closeTo(7.38, 1) });
  await expect(app.text(/^This pin is approximate/)).toBeVisible();
  await expect(app.item('hollow-mark')).toBeVisible();

  await app.fill({ Latitude: '7.36, 3.87' });
  await save(app);
  expect(await customer()).toMatchObject({ approximate: false, lat: 7.36 });
  await expect(app.item('solid-mark')).toBeVisible();
});

test('a reviewer sees the details that the installer saw, when they changed meanwhile', async ({ rollout, open }) => {
  const started = await rollout.meterIn('in_progress');
  const path = `/meters/${started.serial}`;
  await rollout.supervisor.put(`${path}/customer`, { ...CUSTOMER, address: '3 Ring Road, Ibadan', lat: 7.36 });
  await expect((await open(rollout.supervisor, path)).text('The new details are not on the phone yet')).toBeVisible();

  await install(rollout.installer, started, { seenRevision: started.revision });
  const record = (await open(rollout.staff, path)).region('Installation record');
  await expect(record).toContainText('Details changed meanwhile');
  await expect(record).toContainText(CUSTOMER.address);
  await expect(record).not.toContainText('Far from the address');
});

test('what was typed for one job is not saved to the job that takes its meter', async ({ rollout, open }) => {
  const [{ serial, version }, other] = [await rollout.meterIn('assigned'), await rollout.meterIn('assigned')];
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  await app.fill({ [NOTE]: 'Blue gate' });
  await rollout.supervisor.post('/corrections', {
    kind: 'change_meter',
    reason: 'Mixed up in the van',
    meters: [{ serial, expectedVersion: version }],
    replacement: other.serial,
  });
  await expect(app.text(/^The job has just left this meter/)).toBeInViewport();
  await app.tap('Discard my changes');
  await expect(app.field(NOTE)).toHaveValue('');
});

test('typing for a waiting job is said to be unsaved once a colleague ends its wait', async ({ rollout, open }) => {
  const { supervisor } = rollout;
  const meter = await rollout.meterIn('allocated');
  const [spare] = await correct(supervisor, 'release', meter);
  const app = await open(supervisor, '/stock?status=waiting');
  await app.tap(new RegExp(CUSTOMER.name));
  await app.fill({ [NOTE]: 'Blue gate' });
  await supervisor.patch(`/jobs/${meter.jobId}`, { cancelled: true });
  await expect(app.text(/^The job has just been cancelled/)).toBeInViewport();
  await supervisor.patch(`/jobs/${meter.jobId}`, { cancelled: false });
  await correct(supervisor, 'pair', spare, { jobId: meter.jobId });
  await expect(app.text(/^The job has just been given a meter/)).toBeInViewport();
  await app.tap('Discard my changes');
  await expect(app.button(`Open meter ${spare.serial}`)).toBeVisible();
});
