import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { CUSTOMER, install, move } from '#testing/rollout.js';
import { sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const newInstaller = (name) => world.join(name, 'installer', world.company.id);
const profileOf = ({ uid }, viewer = world.supervisor) => viewer.get(`/installers/${uid}`);

test('an install at 23:30 UTC counts on the next day in Lagos, for every viewer', async () => {
  const installer = await newInstaller('Night Owl');
  const started = await world.meterIn('in_progress', { installer });
  world.backend.setClock('2030-05-02T09:00:00Z');
  const { capturedAt } = await install(installer, started, { capturedAt: '2030-05-01T16:30:00-07:00' });
  expect(capturedAt).toBe('2030-05-01T23:30:00.000Z');
  const lastTwo = [
    { day: '2030-05-01', count: 0 },
    { day: '2030-05-02', count: 1 },
  ];
  for (const viewer of [world.staff, world.supervisor]) {
    expect((await viewer.get('/dashboard')).installsPerDay.slice(12)).toEqual(lastTwo);
    expect((await profileOf(installer, viewer)).record.installsPerDay.slice(-2)).toEqual(lastTwo);
  }
});

test('a phone clock set to 2035 neither pins the location nor bends the figures', async () => {
  const installer = await newInstaller('Time Traveller');
  const fixAt = (lat, at) => ({ location: { lat, lng: 3, accuracyM: 5, at } });
  const [first, second] = [
    await world.meterIn('assigned', { installer }),
    await world.meterIn('assigned', { installer }),
  ];
  world.backend.setClock('2030-06-01T09:00:00Z');
  const started = await move(installer, first, 'in_progress', fixAt(1, '2035-01-01T09:00:00Z'));
  const { capturedAt, syncedAt } = await install(installer, started, { capturedAt: '2035-01-01T09:40:00Z' });
  expect(capturedAt).toBe(syncedAt);

  world.backend.setClock('2030-06-01T11:00:00Z');
  await move(installer, second, 'in_progress', fixAt(2, '2030-06-01T10:00:00Z'));
  expect(await profileOf(installer)).toMatchObject({
    lastLocation: { lat: 2, at: '2030-06-01T10:00:00.000Z' },
    started: [{ serial: second.serial }],
    workload: { doneToday: 1 },
    record: { installs: 1, timedVisits: 0 },
  });
});

test('a new installer has no rates, rather than 0%', async () => {
  expect(await profileOf(await newInstaller('Fresh Face'))).toMatchObject({
    lastLocation: null,
    activity: [],
    record: { installs: 0, passRate: null, medianMinutes: null },
  });
});

test('the export keeps serials and whatever people typed as text', async () => {
  const installer = await newInstaller('=SUM(1,2) Exporter');
  const name = '<b>"O\'Neil" & Sons</b>\n=1+1';
  const { serial } = await world.meterIn('verified', {
    installer,
    customer: { name, address: '@home \uFFFF' },
    record: { sealNo: '=HYPERLINK("x")', accountNo: '0012', reading: 0 },
  });
  const failed = await world.meterIn('failed', { installer });
  await world.meterIn('installed');

  const sheets = await readExcelFile(await world.supervisor.get(`/installers/${installer.uid}/work.xlsx?days=7`));
  const [installs, failures, summary] = sheets.map(({ data: [headings, ...rows] }) =>
    rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]]))),
  );
  expect(installs).toMatchObject([
    {
      Serial: serial,
      Customer: name,
      Address: '@home',
      Seal: '=HYPERLINK("x")',
      Account: '0012',
      Reading: 0,
      Review: 'verified',
    },
  ]);
  expect(failures).toMatchObject([{ Serial: failed.serial, Customer: CUSTOMER.name, Reason: 'Customer absent' }]);
  expect(Object.fromEntries(summary.map(({ Figure, Value }) => [Figure, Value]))).toMatchObject({
    Installer: installer.displayName,
    Installs: 1,
    Verified: 1,
    'Failed visits': 1,
  });
});

test('an install dated before its job was assigned counts on arrival, with its flags', async () => {
  const installer = await newInstaller('Slow Clock');
  const record = { capturedAt: new Date(Date.now() - 60 * 86_400_000).toISOString(), accuracyM: 90 };
  const { serial } = await world.meterIn('installed', { installer, record });
  expect(await profileOf(installer)).toMatchObject({ record: { installs: 1, timedVisits: 0 }, flagged: [{ serial }] });
});
