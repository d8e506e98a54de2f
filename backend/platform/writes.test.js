import { expect, test } from 'vitest';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const keyed = (key) => ({ 'idempotency-key': key });
const addCompany = (name, key) => world.staff.post('/organisations', { name }, keyed(key));
const settle = (key, user = world.staff) => user.post('/writes/settle', { key });

test('simultaneous copies of a write make one change, and all get its result', async () => {
  const [first, ...others] = await Promise.all([1, 2, 3].map(() => addCompany('Once Only', 'once')));
  expect(others).toEqual([first, first]);
  expect(await settle('once')).toEqual({ done: true, result: first });
  expect(await settle('once', world.supervisor)).toEqual({ done: false });
  expect((await refusalOf(addCompany('Another', 'once'))).message).toContain('different request');
});

test('a write that was reported as not done cannot land afterwards', async () => {
  const { staff, company } = world;
  const allocation = { serials: await world.register(1), mapOrgId: company.id };
  expect([await settle('late'), await settle('late')]).toEqual([{ done: false }, { done: false }]);
  for (const late of [addCompany('Too Late', 'late'), staff.post('/allocations', allocation, keyed('late'))].map(
    refusalOf,
  ))
    expect((await late).message).toContain('given up');
});

test('the answer is true when it races with its write', async () => {
  for (let round = 0; round < 20; round += 1) {
    const key = `race ${round}`;
    const [write, { value }] = await Promise.allSettled([addCompany(key, key), settle(key)]);
    expect(value.done).toBe(write.status === 'fulfilled');
  }
});

test('whoever is overtaken is told who changed what', async () => {
  const { supervisor, installer, colleague } = world;
  const { serial, version } = await world.meterIn('allocated');
  const assign = ({ uid }) =>
    supervisor.post('/assignments', { installerId: uid, meters: [{ serial, expectedVersion: version }] });
  await assign(installer);
  expect((await refusalOf(assign(colleague))).message).toMatch(`Musa Foreman assigned ${serial} to Ife Fitter at `);
});
