import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { correct, CUSTOMER, edit, install, move, reread } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const MOVED = { address: '9 New Road', lat: 6.7, lng: 3.4 };
const NEWCOMER = { ...MOVED, name: 'Ada Newcomer', accountNo: 'NEW-1' };

describe('an install is judged against what its installer saw', () => {
  test.each([
    [MOVED, ['details_changed']],
    [{ address: MOVED.address }, ['details_changed']],
    [{ lat: MOVED.lat }, ['details_changed']],
    [{ accountNo: 'OTHER-1' }, ['details_changed']],
    [{ name: 'Ada Obi', note: 'Side gate', phone: '0803 555 0100', plannedDate: '2031-01-01' }, []],
  ])('an edit of %j that the phone missed raises %j', async (changes, flags) => {
    const meter = await world.meterIn('in_progress');
    const edited = await edit(world.supervisor, meter, changes);
    const { meter: installed, ...record } = await install(world.installer, meter, { seenRevision: meter.revision });
    expect(record).toMatchObject({ flags, distanceM: 0, customer: meter.customer });
    expect(await reread(world.staff, installed)).toMatchObject({ customer: edited.customer, installations: [record] });
  });

  test('an edit that the phone had counts, and a later one does not', async () => {
    const seen = await edit(world.supervisor, await world.meterIn('in_progress'), MOVED);
    await edit(world.supervisor, seen, { name: 'Ada Obi' });
    expect(await install(world.installer, seen, { seenRevision: seen.revision })).toMatchObject({
      flags: ['far_from_address'],
      customer: seen.customer,
    });
  });

  test('an edit made while the job was away from its meter was not seen before it left', async () => {
    const { supervisor, installer } = world;
    const seen = await world.meterIn('assigned');
    const bare = await correct(supervisor, 'release', await correct(supervisor, 'unassign', seen));
    await edit(supervisor, await supervisor.get(`/jobs/${seen.jobId}`), MOVED);
    const [paired] = await correct(supervisor, 'pair', bare, { jobId: seen.jobId });
    const back = await move(supervisor, paired, 'assigned', { installerId: installer.uid });
    const record = await install(installer, await move(installer, back, 'in_progress'), {
      seenRevision: seen.revision,
    });
    expect(record).toMatchObject({ flags: ['details_changed'], customer: seen.customer });
  });

  test.each([
    [false, ['details_changed']],
    [true, ['far_from_address']],
  ])('where the client names no revision, and the edit’s delivery is %s, it raises %j', async (isDelivered, flags) => {
    const { supervisor, installer } = world;
    const meter = await edit(supervisor, await world.meterIn('in_progress'), MOVED);
    if (isDelivered) await installer.post('/jobs/report', { unsent: 0, stored: [[meter.serial, meter.revision]] });
    expect((await install(installer, meter)).flags).toEqual(flags);
  });
});

describe.each([
  ['typed over', (meter) => meter],
  [
    'released',
    async (meter) =>
      (await correct(world.supervisor, 'release', await correct(world.supervisor, 'unassign', meter)))[0],
  ],
])('a meter is reused after its customer was %s', (how, free) => {
  test('past visits keep their customer in the details, the activity and the export', async () => {
    const { supervisor } = world;
    const installer = await world.join(`Visitor ${how}`, 'installer', world.company.id);
    const again = await move(supervisor, await world.meterIn('rejected', { installer }), 'assigned', {
      installerId: installer.uid,
    });
    const failed = await move(installer, await move(installer, again, 'in_progress'), 'failed', {
      reason: 'suspected_tampering',
    });
    await edit(supervisor, await free(failed), NEWCOMER);

    const customer = { name: CUSTOMER.name, address: CUSTOMER.address };
    const story = await reread(supervisor, failed);
    const { activity } = await supervisor.get(`/installers/${installer.uid}`);
    expect(story).toMatchObject({ customer: NEWCOMER, installations: [{ customer }] });
    for (const events of [story.history, activity])
      expect(events.filter(({ to, correction }) => to === 'failed' && !correction)).toMatchObject([{ customer }]);
    const [installs, failures] = await readExcelFile(await supervisor.get(`/installers/${installer.uid}/work.xlsx`));
    for (const { data } of [installs, failures])
      expect(data[1].slice(0, 3)).toEqual([failed.serial, customer.name, customer.address]);
  });
});

test('a failure that was queued before the customer changed is not laid at the new one’s door', async () => {
  const meter = await world.meterIn('in_progress');
  await edit(world.supervisor, meter, NEWCOMER);
  await move(world.installer, meter, 'failed', { reason: 'suspected_tampering', seenRevision: meter.revision });
  expect((await reread(world.supervisor, meter)).history.at(-1).customer.name).toBe(CUSTOMER.name);
});

test('the holder of a reused meter reads nothing of its earlier job', async () => {
  const { supervisor, colleague } = world;
  const rejected = await world.meterIn('rejected');
  const [bare] = await correct(supervisor, 'change_meter', rejected, {
    replacement: (await world.spareMeter()).serial,
  });
  await move(supervisor, await edit(supervisor, bare, NEWCOMER), 'assigned', { installerId: colleague.uid });

  const job = await reread(colleague, bare);
  expect(job).toMatchObject({ history: [{ to: 'allocated' }, { to: 'assigned' }], installations: [] });
  expect(JSON.stringify(job)).not.toContain(CUSTOMER.name);
  const [{ photoUrls }] = (await reread(supervisor, bare)).installations;
  expect(await refusalOf(colleague.get(photoUrls[0]))).toMatchObject({ status: 404 });
});
