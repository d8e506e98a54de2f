import { expect, test } from 'vitest';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const check = (user, serials) => user.post('/batches/check', { serials });

test('a check names the registered serials, however they are written, and registers none', async () => {
  const [first, second] = await world.register(2);
  expect(await check(world.staff, [second, 'NEW0001', `\u200E${first}`, second])).toEqual({
    registered: [second, first],
  });
  expect(await check(world.staff, ['NEW0001'])).toEqual({ registered: [] });
});

test('it is for staff, and for at most 500 valid serials', async () => {
  expect((await refusalOf(check(world.supervisor, ['NEW0001']))).status).toBe(403);
  for (const serials of [['12'], Array(501).fill('NEW0001')])
    expect((await refusalOf(check(world.staff, serials))).status).toBe(422);
});

test('the API registers doubtful serials, and ones in other digits', async () => {
  const serials = '٠٤٥٢٠٠٠٠٠٠١\n4510000002\n0452000O002\n04520000003\nABCDEFGH';
  const batch = await world.staff.post('/batches', { manufacturer: 'V', reference: '1', model: 'V', serials });
  expect(batch.meterCount).toBe(4);
  const { items } = await world.staff.get(`/meters?search=${encodeURIComponent('\u200E०४५२००००००१')}`);
  expect(items).toMatchObject([{ serial: '04520000001' }]);
});
