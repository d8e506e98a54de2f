import { expect, test } from 'vitest';
import { everyPage, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();

const newInstaller = (name) => world.join(name, 'installer', world.company.id);
const activityOf = ({ uid }, limit) => everyPage(world.supervisor, `/installers/${uid}/activity?limit=${limit}`);
const serialsOf = (meters) => meters.map(({ serial }) => serial);

async function stock(count) {
  const meters = [];
  while (meters.length < count) meters.push(await world.meterIn('allocated'));
  return meters;
}

async function assign(meters, { uid }) {
  await world.supervisor.post('/assignments', {
    installerId: uid,
    meters: meters.map(({ serial, version }) => ({ serial, expectedVersion: version })),
  });
  return meters.map((meter) => ({ ...meter, version: meter.version + 1 }));
}

test('a request is one row that counts all its meters, whatever the page size', async () => {
  const installer = await newInstaller('Bola Bulk');
  const [many, one] = [await assign(await stock(49), installer), await assign(await stock(1), installer)];
  const rows = [
    { to: 'assigned', count: 1, serials: serialsOf(one), meterSerial: one[0].serial },
    { to: 'assigned', count: 49, serials: serialsOf(many.slice(0, 3)) },
  ];
  for (const limit of [1, 2, 50]) expect(await activityOf(installer, limit)).toMatchObject(rows);
  expect(await world.supervisor.get(`/installers/${installer.uid}`)).toMatchObject({
    activity: rows,
    activityCursor: null,
  });
});

test('a former holder’s row counts only what was taken from them', async () => {
  const [former, next] = [await newInstaller('Femi Former'), await newInstaller('Ngozi Next')];
  const fresh = await stock(3);
  const held = await assign(await stock(2), former);
  await assign([...fresh, ...held], next);
  expect(await activityOf(next, 1)).toMatchObject([{ from: 'allocated', count: 5 }]);
  expect(await activityOf(former, 1)).toMatchObject([
    { from: 'assigned', installerId: next.uid, count: 2, serials: serialsOf(held) },
    { from: 'allocated', installerId: former.uid, count: 2 },
  ]);
});

test('an edit is a row for whoever held the job at the time, in its place among the events', async () => {
  const [former, next] = [await newInstaller('Edem Edited'), await newInstaller('Nkem Later')];
  const [meter] = await assign(await stock(1), former);
  await world.supervisor.put(`/meters/${meter.serial}/customer`, { ...meter.customer, note: 'Blue gate' });
  await assign([meter], next);
  const edit = { correction: 'edit', byName: 'Musa Foreman', changes: { note: { from: null, to: 'Blue gate' } } };
  for (const limit of [1, 50])
    expect(await activityOf(former, limit)).toMatchObject([{ installerId: next.uid }, edit, { from: 'allocated' }]);
  expect(await activityOf(next, 50)).toHaveLength(1);
});

test('requests whose ids interleave each come once, and whole', async () => {
  const installer = await newInstaller('Ini Woven');
  const meters = await stock(9);
  const requests = [0, 1, 2].map((turn) => meters.filter((meter, index) => index % 3 === turn));
  for (const request of requests) await assign(request, installer);
  await world.backend.sql('update status_events set id = 1000000 + serial::bigint % 1000 where installer_id = $1', [
    installer.uid,
  ]);
  const rows = requests.map((request) => ({ count: 3, serials: serialsOf(request) })).reverse();
  for (const limit of [1, 2, 3]) expect(await activityOf(installer, limit)).toMatchObject(rows);
});
