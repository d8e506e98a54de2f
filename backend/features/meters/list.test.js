import { beforeAll, expect, test } from 'vitest';
import { CUSTOMER } from '#testing/rollout.js';
import { everyPage, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const meters = {};

beforeAll(async () => {
  const { meterIn, colleague, rivalSupervisor, rivalInstaller } = world;
  meters.registered = await meterIn('registered');
  meters.allocated = await meterIn('allocated', { customer: { lat: null, lng: null } });
  meters.early = await meterIn('assigned', { customer: { plannedDate: '2030-01-01' } });
  meters.started = await meterIn('in_progress', { customer: { plannedDate: '2030-01-02' } });
  meters.colleagues = await meterIn('failed', { installer: colleague });
  meters.rivals = await meterIn('assigned', { supervisor: rivalSupervisor, installer: rivalInstaller });
});

async function listed(who, query = '') {
  const items = await everyPage(world[who], `/meters?limit=2&${query}`);
  return items.map(({ serial }) => Object.keys(meters).find((name) => meters[name].serial === serial));
}

test('each role pages through its own meters, in serial order', async () => {
  expect(await listed('staff')).toEqual(Object.keys(meters));
  expect(await listed('supervisor')).toEqual(['allocated', 'early', 'started', 'colleagues']);
  expect(await listed('installer')).toEqual(['early', 'started']);
  expect(await listed('rivalSupervisor')).toEqual(['rivals']);
});

test('filters combine, and never widen what a role sees', async () => {
  const { installer, rival } = world;
  expect(await listed('staff', 'status=failed,assigned,failed')).toEqual(['early', 'colleagues', 'rivals']);
  expect(await listed('staff', `status=assigned&installerId=${installer.uid}`)).toEqual(['early']);
  expect(await listed('staff', `mapOrgId=${rival.id}`)).toEqual(['rivals']);
  expect(await listed('staff', 'plannedBefore=2030-01-02')).toEqual(['early']);
  expect(await listed('installer', 'undelivered=true')).toEqual(['early']);
  expect(await listed('staff', `serials=${meters.early.serial}&search=0000`)).toEqual(['early']);
  expect(await listed('supervisor', `mapOrgId=${rival.id}`)).toEqual([]);
  expect(await listed('colleague', `installerId=${installer.uid}`)).toEqual([]);
});

test('search reads a serial as it is printed, and has no wildcards', async () => {
  expect(await listed('staff', 'search=04 0000-0000 3')).toEqual(['early']);
  expect(await listed('staff', 'search=006')).toEqual(['rivals']);
  expect(await listed('supervisor', 'search=006')).toEqual([]);
  expect(await listed('installer', 'search=04')).toEqual(['early', 'started']);
  for (const search of ['%25', '0_0', '%5C', '%00']) expect(await listed('staff', `search=${search}`)).toEqual([]);
});

test('pins leave out meters with no place, and every other customer detail', async () => {
  const { lat, lng } = CUSTOMER;
  expect(await everyPage(world.supervisor, '/pins?limit=1')).toEqual(
    [meters.early, meters.started, meters.colleagues].map(({ serial, status }) => ({
      serial,
      status,
      lat,
      lng,
      approximate: false,
    })),
  );
});

test('a search that thousands of serials match is still complete and scoped', async () => {
  for (let batch = 0; batch < 5; batch += 1) await world.register(500);
  expect(await everyPage(world.staff, '/meters?limit=500&search=0400')).toHaveLength(2506);
  expect(await listed('installer', 'search=0400')).toEqual(['early', 'started']);
});

test('a search finds what a plain scan finds, whatever the serials look like', async () => {
  const serials = ['77Z999', '77Z9990', '77Z999ZZZ', '77ZZZZ', '779999', '7799990001', '780000', 'ZZZZZZ', 'A77Z99900'];
  for (const part of [serials.slice(0, 4), serials.slice(4)])
    await world.staff.post('/batches', { manufacturer: 'Odd Works', reference: 'OW-1', model: 'OW1', serials: part });
  for (const search of ['77Z', 'ZZZ', '9990', '779999', '77Z999Z', '80000']) {
    const found = await everyPage(world.staff, `/meters?limit=2&search=${search}`);
    expect(found.map(({ serial }) => serial)).toEqual(serials.filter((serial) => serial.includes(search)).sort());
  }
});
