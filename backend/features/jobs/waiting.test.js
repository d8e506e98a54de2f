import { expect, test } from 'vitest';
import { correct, edit, install, move, reread } from '#testing/rollout.js';
import { drain, everyPage, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const listed = async (filter = '') =>
  (await everyPage(world.supervisor, `/jobs?limit=2&${filter}`)).map(({ id }) => id);
const setCancelled = (id, cancelled) => world.supervisor.patch(`/jobs/${id}`, { cancelled });
const pair = (meter, jobId, by = world.supervisor) => correct(by, 'pair', meter, { jobId });

async function released(more, customer) {
  const meter = await world.meterIn('allocated', { customer });
  await correct(world.supervisor, 'release', meter, more);
  return meter.jobId;
}

test('a job waits, oldest first, once its meter is released, withdrawn or recalled', async () => {
  const { staff, supervisor } = world;
  const ids = [];
  for (const [by, kind] of [
    [supervisor, 'release'],
    [supervisor, 'withdraw'],
    [staff, 'recall'],
  ]) {
    const meter = await world.meterIn('allocated');
    await correct(by, kind, meter);
    ids.push(meter.jobId);
  }
  expect(await listed()).toEqual(ids);
  expect((await world.rivalSupervisor.get('/jobs')).items).toEqual([]);
});

test('it takes a spare meter with the edits that were made meanwhile', async () => {
  const { supervisor, installer } = world;
  const id = await released();
  const job = await edit(supervisor, await supervisor.get(`/jobs/${id}`), {
    name: 'Ada Obi',
    plannedDate: '2020-01-01',
  });
  const [meter] = await pair(await world.spareMeter(), id);
  expect(meter).toMatchObject({ jobId: id, customer: job.customer, plannedDate: '2020-01-01' });
  expect(await reread(supervisor, meter)).toMatchObject({ ...meter, edits: [{ revision: 1 }, { revision: 2 }] });
  expect(await listed()).not.toContain(id);

  await move(supervisor, meter, 'assigned', { installerId: installer.uid });
  expect((await supervisor.get(`/installers/${installer.uid}`)).workload.overdue).toBe(1);
  for (const late of [() => edit(supervisor, job, { note: 'x' }), () => setCancelled(id, true)])
    expect(await refusalOf(late())).toMatchObject({ status: 409, message: expect.stringContaining(meter.serial) });
});

test('it takes one meter only, and none of another company', async () => {
  const { spareMeter, rival, rivalSupervisor } = world;
  const id = await released();
  expect(await refusalOf(pair(await spareMeter(rival.id), id, rivalSupervisor))).toMatchObject({ status: 422 });
  const spares = [await spareMeter(), await spareMeter()];
  expect(await statusesOf(spares.map((spare) => pair(spare, id)))).toEqual([200, 422]);
});

test('a cancelled job takes no meter until it is brought back', async () => {
  const { supervisor } = world;
  const [id, spare] = [await released({ cancelJob: true }), await world.spareMeter()];
  expect(await supervisor.get(`/jobs/${id}`)).toMatchObject({ cancelledByName: 'Musa Foreman' });
  expect(await listed()).not.toContain(id);
  expect(await listed('cancelled=true')).toEqual([id]);
  expect(await refusalOf(pair(spare, id))).toHaveProperty('fields.jobId');

  const listener = await supervisor.listen();
  expect(await setCancelled(id, false)).toMatchObject({ cancelledAt: null });
  expect(await drain(listener)).toEqual([{ type: 'jobs.updated' }]);
  expect(await pair(spare, id)).toMatchObject([{ jobId: id }]);
});

test('cancelling again keeps who cancelled it, and when', async () => {
  const deputy = await world.join('Dayo Deputy', 'map_user', world.company.id);
  const cancelled = await setCancelled(await released(), true);
  expect(await deputy.patch(`/jobs/${cancelled.id}`, { cancelled: true })).toEqual(cancelled);
  expect(await deputy.get(`/jobs/${cancelled.id}`)).toMatchObject({ ...cancelled, cancelledByName: 'Musa Foreman' });
});

test('a second job on an account is pointed out and flagged, unless the first was cancelled', async () => {
  const { supervisor, rivalSupervisor, installer, meterIn } = world;
  const customer = { accountNo: 'TWIN-001' };
  const others = async (user, jobId) => (await user.post('/jobs/on-account', { accountNo: 'twin 0/01', jobId })).items;
  const id = await released({}, customer);
  expect(await others(supervisor)).toEqual([{ isOurs: true, serial: null }]);
  await setCancelled(id, true);

  const first = await meterIn('in_progress', { customer });
  expect(await others(supervisor, first.jobId)).toEqual([]);
  expect((await install(installer, first)).flags).toEqual([]);
  expect(await others(supervisor)).toEqual([{ isOurs: true, serial: first.serial }]);
  expect(await others(rivalSupervisor)).toEqual([{ isOurs: false, serial: null }]);

  const second = await edit(supervisor, await meterIn('in_progress'), customer);
  expect((await install(installer, second, { seenRevision: second.revision })).flags).toEqual(['account_reused']);
});
