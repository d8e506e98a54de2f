import sql, { raw } from 'sql-template-tag';
import readExcelFile from 'read-excel-file/node';
import { beforeAll, expect, test } from 'vitest';
import { correct, CUSTOMER, edit, install, move, reread } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const FIRST = {
  name: 'Ngozi Heron',
  accountNo: 'HERON-1',
  address: '1 Heron Walk',
  note: 'Mind the heron',
  phone: '0803 555 0123',
  area: 'Heron Hill',
  plannedDate: '2031-05-05',
};
const SECOND = { ...CUSTOMER, name: 'Tunde Falcon', accountNo: 'FALCON-2', note: 'Mind the falcon' };
const JOB_TABLES = ['meters', 'jobs', 'job_revisions', 'status_events', 'installations', 'photos', 'refused_records'];
let meter, firstJobId, record, formerListeners;

// One meter gathers every kind of record at the first company, and then goes to the rival and on to a second customer.
beforeAll(async () => {
  const { staff, supervisor, installer, colleague, rivalSupervisor, rivalInstaller } = world;
  const sendOut = async (by, to) => move(to, await move(by, meter, 'assigned', { installerId: to.uid }), 'in_progress');
  meter = await world.meterIn('in_progress', { customer: FIRST });
  firstJobId = meter.jobId;
  meter = await move(installer, meter, 'failed', { reason: 'suspected_tampering', note: 'The heron did it' });
  record = await install(installer, await sendOut(supervisor, installer), { sealNo: 'HERON-SEAL' });
  meter = await move(staff, record.meter, 'rejected', { reason: 'A heron hides the seal' });
  const started = await sendOut(supervisor, colleague);
  [meter] = await correct(supervisor, 'unassign', started, { reason: 'The heron bites' });
  await refusalOf(install(colleague, started));
  await correct(staff, 'recall', meter, { reason: 'Too many herons' });

  formerListeners = await Promise.all([supervisor, installer, colleague].map((user) => user.listen()));
  [meter] = (await staff.post('/allocations', { serials: [meter.serial], mapOrgId: world.rival.id })).items;
  meter = await edit(rivalSupervisor, meter, SECOND);
  meter = await sendOut(rivalSupervisor, rivalInstaller);
});

const foundIn = (shown, secrets) =>
  secrets.filter((secret) => JSON.stringify(shown).toLowerCase().includes(secret.toLowerCase()));
const tracesOf = (people) =>
  people.flatMap(({ uid, displayName, orgId, orgName }) => [uid, displayName, orgId, orgName]);

/** All that a user can get about the meter: through the API, and by unfiltered SELECT. */
async function everythingFor(user) {
  const paths = ['/meters', '/pins', '/jobs', '/notifications', '/dashboard', '/installers', `/meters/${meter.serial}`];
  const more = [firstJobId, meter.jobId].map((id) => `/jobs/${id}`);
  const profiles = [world.installer, world.rivalInstaller].map(({ uid }) => `/installers/${uid}`);
  return Promise.all([
    ...[...paths, ...more, ...profiles].map((path) => user.call('GET', path)),
    user.call('POST', '/jobs/sync', { held: [] }),
    ...JOB_TABLES.map((table) => world.backend.platform.db.as(user).query(sql`select * from ${raw(table)}`)),
  ]);
}

test.each(['rivalSupervisor', 'rivalInstaller'])('%s gets the meter with nothing of its past', async (who) => {
  const { supervisor, installer, colleague } = world;
  const secrets = ['heron', 'tampering', FIRST.phone, FIRST.plannedDate, firstJobId, record.id];
  const shown = await everythingFor(world[who]);
  expect(foundIn(shown, ['falcon', ...secrets, ...tracesOf([supervisor, installer, colleague])])).toEqual(['falcon']);
  expect(await reread(world[who], meter)).toMatchObject({
    manufacturer: 'Voltaic Works',
    batchReference: 'VW-1',
    history: [{ to: 'allocated' }, { to: 'assigned' }, { to: 'in_progress' }],
    installations: [],
    refusedRecords: [],
  });
  expect(await refusalOf(world[who].get(record.photoUrls[0]))).toMatchObject({ status: 404 });
});

test.each(['supervisor', 'installer', 'colleague'])('%s learns nothing of its new life', async (who) => {
  const secrets = ['falcon', meter.jobId, ...tracesOf([world.rivalSupervisor, world.rivalInstaller])];
  expect(foundIn(await everythingFor(world[who]), secrets)).toEqual([]);
});

test('the first company hears no more of it', async () => {
  expect(foundIn(await Promise.all(formerListeners.map(drain)), [meter.serial])).toEqual([]);
});

test('the first company keeps the job, its history, its photos and the installer’s work', async () => {
  const { supervisor, installer } = world;
  expect(await refusalOf(reread(supervisor, meter))).toMatchObject({ status: 404, jobId: firstJobId });
  const job = await supervisor.get(`/jobs/${firstJobId}`);
  expect(job).toMatchObject({ serial: null, note: FIRST.note, installations: [{ id: record.id }] });
  expect(job.history.flatMap(({ reason }) => reason ?? [])).toEqual([
    'suspected_tampering',
    'A heron hides the seal',
    'The heron bites',
    'Too many herons',
  ]);
  expect((await supervisor.call('GET', record.photoUrls[0])).status).toBe(200);
  expect((await supervisor.get(`/installers/${installer.uid}`)).record).toMatchObject({ installs: 1, failures: 1 });
  const [installs, failures] = await readExcelFile(await supervisor.get(`/installers/${installer.uid}/work.xlsx`));
  for (const { data } of [installs, failures]) expect(data[1].slice(0, 2)).toEqual([meter.serial, FIRST.name]);
});

test('staff read the whole story', async () => {
  const story = await reread(world.staff, meter);
  expect(story).toMatchObject({
    jobs: [{ name: FIRST.name }, { name: SECOND.name }],
    edits: [{ byName: 'Musa Foreman' }, { byName: 'Rita Rival' }],
    installations: [{ customer: { name: FIRST.name } }],
    refusedRecords: [{ serial: meter.serial }],
  });
  expect(story.history).toHaveLength(meter.version - 1);
});
