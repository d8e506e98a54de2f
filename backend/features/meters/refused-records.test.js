import { expect, test } from 'vitest';
import { correct, CUSTOMER, edit, install, move, reread } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const handOver = (meter) => move(world.supervisor, meter, 'assigned', { installerId: world.colleague.uid });
const notesOn = async (user, meter) => (await reread(user, meter)).refusedRecords;
const synced = async (user, { serial, revision }) =>
  (await user.post('/jobs/sync', { held: [[serial, revision]] })).changed.find((job) => job.serial === serial);

test('an install that came too late reaches the new holder’s phone, until a supervisor has checked it', async () => {
  const { supervisor, installer, colleague } = world;
  const taken = await world.meterIn('in_progress');
  const held = await handOver(taken);
  const listeners = await Promise.all([supervisor, colleague].map((user) => user.listen()));
  const expectAnnounced = async () => {
    for (const listener of listeners)
      expect(await drain(listener)).toContainEqual({ type: 'meter.noted', serial: taken.serial });
  };

  await Promise.all([1, 2].map(() => refusalOf(install(installer, taken))));
  await expectAnnounced();
  const warned = await synced(colleague, held);
  expect(warned).toMatchObject({ version: held.version, refusedRecords: [{ serial: taken.serial }] });

  await supervisor.post(`/refused-records/${warned.refusedRecords[0].id}/checked`);
  await expectAnnounced();
  expect(await synced(colleague, warned)).toMatchObject({ version: held.version, refusedRecords: [] });
});

test.each(['unassign', 'withdraw', 'change_meter'])(
  'one that meets %s is noted on meter, job and profile',
  async (kind) => {
    const { staff, supervisor, installer } = world;
    const meter = await world.meterIn('assigned');
    await correct(supervisor, kind, meter, { replacement: (await world.spareMeter()).serial });
    const start = move(installer, meter, 'in_progress', { queuedInstallAt: new Date().toISOString() });
    expect(await refusalOf(start)).toMatchObject({ status: 409 });

    const notes = await notesOn(staff, meter);
    expect(notes).toMatchObject([{ serial: meter.serial }]);
    expect(await notesOn(supervisor, meter)).toEqual(notes);
    expect((await supervisor.get(`/jobs/${meter.jobId}`)).refusedRecords).toEqual(notes);
    expect((await supervisor.get(`/installers/${installer.uid}`)).refusedRecords).toContainEqual(notes[0]);
  },
);

test('when meter and job part, the note follows both', async () => {
  const { supervisor, installer, colleague } = world;
  const started = await world.meterIn('in_progress');
  const unassigned = await correct(supervisor, 'unassign', started);
  await refusalOf(install(installer, started));
  const [bare] = await correct(supervisor, 'release', unassigned);
  const [paired] = await correct(supervisor, 'pair', await world.spareMeter(), { jobId: started.jobId });

  for (const meter of [paired, await edit(supervisor, bare, CUSTOMER)])
    expect(await notesOn(colleague, await handOver(meter))).toMatchObject([{ serial: started.serial }]);
});

test('an installer’s own undone start is not noted', async () => {
  const { supervisor, installer } = world;
  const started = await world.meterIn('in_progress');
  await correct(installer, 'undo_start', started);
  expect(await refusalOf(install(installer, started))).toMatchObject({ status: 409 });
  expect(await notesOn(supervisor, started)).toEqual([]);
});
