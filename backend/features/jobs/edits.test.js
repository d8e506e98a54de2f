import { beforeAll, describe, expect, test } from 'vitest';
import { correct, CUSTOMER, edit, move, reread } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const ONE_OF_EACH_PART = {
  name: 'Ada Obi',
  accountNo: 'AC-9',
  phone: '0803 555 0100',
  address: '9 New Road',
  area: 'Ojodu',
  plannedDate: '2031-02-03',
  note: 'Side gate',
};
const detailsOf = ({ customer, note, plannedDate }) => ({ ...customer, note, plannedDate });
let deputy;
beforeAll(async () => {
  deputy = await world.join('Dayo Deputy', 'map_user', world.company.id);
});

async function waitingJob() {
  const meter = await world.meterIn('allocated');
  await correct(world.supervisor, 'release', meter);
  return world.supervisor.get(`/jobs/${meter.jobId}`);
}

describe.each([
  ['on a meter', () => world.meterIn('assigned'), (meter) => reread(deputy, meter)],
  ['that waits', waitingJob, ({ id }) => deputy.get(`/jobs/${id}`)],
])('two supervisors edit a job %s', (_, newJob, stored) => {
  test('changes to different fields merge, and History says who made each', async () => {
    const job = await newJob();
    await edit(world.supervisor, job, { note: 'Side gate' });
    const merged = await edit(deputy, job, { name: 'Ada Obi' });
    expect(detailsOf(merged)).toEqual({ ...detailsOf(job), note: 'Side gate', name: 'Ada Obi' });
    const story = await stored(job);
    expect(story).toMatchObject(merged);
    expect(story.edits.slice(1).map(({ byUid, changes }) => [byUid, changes])).toEqual([
      [world.supervisor.uid, { note: { from: null, to: 'Side gate' } }],
      [deputy.uid, { name: { from: CUSTOMER.name, to: 'Ada Obi' } }],
    ]);
  });

  test('changes to every field at once all land', async () => {
    const job = await newJob();
    await Promise.all(Object.entries(ONE_OF_EACH_PART).map(([field, value]) => edit(deputy, job, { [field]: value })));
    expect(detailsOf(await stored(job))).toMatchObject(ONE_OF_EACH_PART);
  });

  test('a clash gives both values and the other’s name, and saves nothing until the user has chosen', async () => {
    const job = await newJob();
    await edit(world.supervisor, job, { note: 'Side gate' });
    const latest = await edit(deputy, job, { area: 'Ojodu' });
    const mine = { note: 'Back gate', name: 'Ada Obi' };
    expect(await refusalOf(edit(deputy, job, mine))).toMatchObject({
      status: 409,
      code: 'edits_clash',
      clashes: [{ part: 'note', theirs: { note: 'Side gate' }, yours: { note: 'Back gate' }, byName: 'Musa Foreman' }],
    });
    expect(await stored(job)).toMatchObject(latest);
    expect(detailsOf(await edit(deputy, latest, mine))).toMatchObject({ ...mine, area: 'Ojodu' });
  });

  test('of simultaneous changes to one field, one lands', async () => {
    const job = await newJob();
    expect(await statusesOf(['A', 'B', 'C'].map((note) => edit(deputy, job, { note })))).toEqual([200, 409, 409]);
  });

  test('one’s pin never joins the other’s address', async () => {
    const job = await newJob();
    await edit(world.supervisor, job, { address: '9 New Road' });
    expect((await refusalOf(edit(deputy, job, { lat: 6.7 }))).clashes).toMatchObject([{ part: 'place' }]);
  });

  test('the same change twice is one edit', async () => {
    const job = await newJob();
    const first = await edit(world.supervisor, job, { note: 'Side gate' });
    expect(await edit(deputy, job, { note: 'Side gate' })).toEqual(first);
    expect((await stored(job)).edits).toHaveLength(2);
  });
});

test('two customers entered for one spare meter at once make one job', async () => {
  const spare = await world.spareMeter();
  const both = ['Ada Obi', 'Bola Eze'].map((name) => edit(deputy, spare, { ...CUSTOMER, name }));
  expect(await statusesOf(both)).toEqual([200, 409]);
  expect(await world.backend.sql('select from jobs where serial = $1', [spare.serial])).toHaveLength(1);
});

test.each(['release', 'change_meter'])('a form that was opened before %s changes nobody’s job', async (kind) => {
  const [meter, other] = [await world.meterIn('allocated'), await world.meterIn('allocated')];
  const [after] = await correct(world.supervisor, kind, meter, { replacement: other.serial });
  expect(await refusalOf(edit(deputy, meter, { note: 'Side gate' }))).toMatchObject({ code: 'version_changed' });
  expect(await reread(deputy, meter)).toMatchObject(after);
});

test('nor does it change the job of the meter’s next customer', async () => {
  const meter = await world.meterIn('allocated');
  const [bare] = await correct(world.supervisor, 'release', meter);
  await edit(world.supervisor, bare, { ...CUSTOMER, name: 'Ada Obi' });
  expect(await refusalOf(edit(deputy, meter, { note: 'Side gate' }))).toMatchObject({ code: 'version_changed' });
});

test('a request that names no revision replaces the note and date, and keeps a phone, area and mark that it leaves out', async () => {
  const extras = { phone: '0803 555 0100', area: 'Ojodu', approximate: true };
  const { serial } = await world.meterIn('assigned', { customer: { ...extras, note: 'x', plannedDate: '2031-01-01' } });
  const put = async (body) => detailsOf(await deputy.put(`/meters/${serial}/customer`, body));
  expect(await put(CUSTOMER)).toEqual({ ...CUSTOMER, ...extras, note: null, plannedDate: null });
  expect(await put({ ...CUSTOMER, lat: 6.7, phone: '' })).toMatchObject({ approximate: false, phone: null });
});

test('the holder is told, and the job is not on the phone until the phone has the edit', async () => {
  const installer = await world.join('Efe Edited', 'installer', world.company.id);
  const meter = await world.meterIn('assigned', { installer });
  const report = ({ serial, revision }) => installer.post('/jobs/report', { unsent: 0, stored: [[serial, revision]] });
  const undelivered = async () => [
    (await deputy.get(`/installers/${installer.uid}`)).workload.undelivered,
    (await deputy.get(`/meters?installerId=${installer.uid}&undelivered=true`)).items.length,
  ];
  await report(meter);
  expect(await undelivered()).toEqual([0, 0]);

  const listener = await installer.listen();
  await edit(deputy, meter, { address: '9 New Road' });
  expect(await drain(listener)).toMatchObject([
    { type: 'meter.updated', serial: meter.serial, version: meter.version },
    { type: 'notification.created', notification: { type: 'edited', meterSerial: meter.serial } },
  ]);

  await report(meter);
  const started = await move(installer, meter, 'in_progress', { seenRevision: meter.revision });
  expect([started.deliveredAt, await undelivered()]).toEqual([null, [1, 1]]);
  const { changed } = await installer.post('/jobs/sync', { held: [[meter.serial, meter.revision]] });
  expect(changed).toMatchObject([{ customer: { address: '9 New Road' } }]);
  await report(changed[0]);
  expect(await undelivered()).toEqual([0, 0]);
});
