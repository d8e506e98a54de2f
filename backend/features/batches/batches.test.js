import { expect, test } from 'vitest';
import { everyPage, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const ORIGIN = { manufacturer: 'Voltaic Works', reference: 'VW-9', model: 'VW100' };
const register = (serials) => world.staff.post('/batches', { ...ORIGIN, serials });
const found = async (search) => (await world.staff.get(`/meters?search=${search}`)).items;

test('a batch registers its serials as text, leading zeros included', async () => {
  const batch = await register(['00 1234-5678', 'ab12345678', '12345678']);
  expect(batch).toMatchObject({ ...ORIGIN, meterCount: 3, createdBy: world.staff.uid });
  expect(await found('12345678')).toMatchObject(
    ['0012345678', '12345678', 'AB12345678'].map((serial) => ({ serial, status: 'registered', batchId: batch.id })),
  );
  expect((await world.staff.get('/meters/ab-1234-5678')).serial).toBe('AB12345678');
});

test('duplicates, old or within the list, are all named and nothing is registered', async () => {
  const newest = await register(['DUP0001']);
  const refusal = await refusalOf(register(['dup-0001', 'DUP0002', 'DUP0003', 'dup 0003']));
  expect([refusal.status, refusal.duplicates.sort()]).toEqual([422, ['DUP0001', 'DUP0003']]);
  expect(await found('DUP')).toHaveLength(1);
  expect((await everyPage(world.staff, '/batches?limit=1'))[0]).toEqual(newest);
});

test.each([
  ['no serial', []],
  ['a short serial', ['BAD0001', '12345']],
  ['a long serial', ['BAD0001', '1'.repeat(21)]],
  ['a number', ['BAD0001', 4123456784]],
  ['501 serials', Array.from({ length: 501 }, (_, index) => `BAD${1000 + index}`)],
])('a batch with %s is refused', async (_, serials) => {
  expect(await refusalOf(register(serials))).toMatchObject({ status: 422, code: 'invalid_input' });
  expect(await found('BAD')).toEqual([]);
});

test('of two batches that race with shared serials, exactly one is registered', async () => {
  const racing = [register(['RACE001', 'RACE002', 'RACE003']), register(['RACE004', 'RACE002', 'RACE001'])];
  expect(await statusesOf(racing)).toEqual([200, 422]);
  expect(await found('RACE')).toHaveLength(3);
});
