import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { USUAL_HOURS } from '#rules';
import { FIRST_ID } from '#platform/http/paging.js';
import { correct, install, move } from '#testing/rollout.js';
import { everyPage, refusalOf, sharedRollout } from '#testing/shared-rollout.js';
import { listInstallers } from './roster.js';

const world = sharedRollout();
const dayOf = (date) => `2030-05-${date}`;
const at = (date, time) => new Date(`${dayOf(date)}T${time}+01:00`).toISOString();
const setClock = (date, time) => world.backend.setClock(Date.parse(at(date, time)));
const rowOf = async ({ uid }, reader = world.supervisor) => (await reader.get(`/installers?uids=${uid}`)).items[0];
const newInstaller = (name) => world.join(name, 'installer', world.company.id);
const jobFor = (installer, date, more) =>
  world.meterIn('assigned', { installer, customer: { plannedDate: date && dayOf(date), ...more } });

async function visit(installer, job, capturedAt, reason) {
  const started = await move(installer, job, 'in_progress', { capturedAt });
  return reason
    ? move(installer, started, 'failed', { reason, capturedAt })
    : install(installer, started, { capturedAt });
}

test('what is left today follows dates, starts, undone starts, absence and midnight', async () => {
  setClock(10, '23:50');
  const installer = await newInstaller('Lola Left');
  const jobs = [];
  for (const date of ['09', 10, 11, 12, null, null]) jobs.push(await jobFor(installer, date));
  const workload = async () => (await rowOf(installer)).workload;
  expect(await workload()).toMatchObject({ leftToday: 2, undated: 2, overdue: 1, leftWhileOff: 0, place: null });
  const started = await move(installer, jobs[5], 'in_progress');
  expect(await workload()).toMatchObject({ leftToday: 3, plannedToday: 3, undated: 1, place: 'Ikeja' });
  await world.supervisor.patch(`/users/${installer.uid}`, { offUntil: dayOf(11) });
  expect((await workload()).leftWhileOff).toBe(4);
  await correct(installer, 'undo_start', started);
  expect(await workload()).toMatchObject({ leftToday: 2, undated: 2, leftWhileOff: 3 });
  setClock(11, '00:00');
  expect(await workload()).toMatchObject({ leftToday: 3, overdue: 2 });
});

test('work that arrives late counts on its own day, for the pace, and is not the last visit', async () => {
  setClock(10, '08:00');
  const installer = await newInstaller('Pat Pace');
  const jobs = [];
  for (const area of ['Yaba', ...Array(6).fill('Epe')]) jobs.push(await jobFor(installer, null, { area }));
  setClock(14, '12:00');
  await visit(installer, jobs.shift(), at(14, '11:00'), 'no_space');
  for (const date of [10, 10, 10, 11]) await visit(installer, jobs.shift(), at(date, '10:00'));
  expect((await rowOf(installer)).workload.usualVisits).toBe(null);
  await visit(installer, jobs.shift(), at(13, '23:59'), 'no_space');
  await visit(installer, jobs.shift(), at(14, '00:00'));
  expect((await rowOf(installer)).workload).toMatchObject({
    doneToday: 1,
    failedToday: 1,
    plannedToday: 2,
    lastVisitAt: at(14, '11:00'),
    place: 'Yaba',
    usualVisits: 5 / 3,
  });
});

test('only their own supervisors and staff mark an installer as off, for a day that has not passed', async () => {
  const { supervisor, rivalSupervisor, staff, installer } = world;
  const setOff = (by, offUntil, { uid } = installer) => by.patch(`/users/${uid}`, { offUntil });
  setClock(10, '00:10');
  expect(await setOff(supervisor, dayOf(10))).toMatchObject({ offUntil: dayOf(10) });
  expect(await supervisor.patch(`/users/${installer.uid}`, { phone: '0800 555' })).toMatchObject({
    offUntil: dayOf(10),
  });
  for (const day of [dayOf('09'), '2032-01-01', 'Friday'])
    expect(await refusalOf(setOff(supervisor, day))).toMatchObject({
      status: 422,
      fields: { offUntil: expect.any(String) },
    });
  expect((await refusalOf(setOff(staff, dayOf(11), supervisor))).status).toBe(422);
  expect((await refusalOf(setOff(rivalSupervisor, null))).status).toBe(404);
  expect((await refusalOf(setOff(installer, null))).status).toBe(403);
  expect(await setOff(staff, null)).toMatchObject({ offUntil: null });
});

test('working hours are one company’s, and must make sense', async () => {
  const { supervisor, company, installer, rivalInstaller, staff } = world;
  const save = (hours) => supervisor.put(`/organisations/${company.id}/working-hours`, { ...USUAL_HOURS, ...hours });
  for (const hours of [{ days: [] }, { days: [0] }, { from: '17:00' }, { to: '24:30' }, { from: '8' }])
    expect((await refusalOf(save(hours))).status).toBe(422);
  await save({ days: [6, 1, 6], to: '24:00' });
  expect((await rowOf(installer)).workingHours).toEqual({ days: [1, 6], from: '08:00', to: '24:00' });
  expect((await rowOf(rivalInstaller, staff)).workingHours).toEqual(USUAL_HOURS);
});

test('a reason has one mark, the latest, which ends at its time or when undone', async () => {
  const { supervisor, installer } = world;
  const path = `/installers/${installer.uid}/handled/idle`;
  const deputy = await world.join('Dayo Deputy', 'map_user', world.company.id);
  setClock(10, '12:00');
  for (const until of [at(10, '11:59'), at(19, '12:00')])
    expect((await refusalOf(supervisor.put(path, { level: 1, until }))).status).toBe(422);
  await supervisor.put(path, { level: 1, until: at(10, '13:00') });
  await deputy.put(path, { level: 2, until: at(10, '14:00') });
  expect((await rowOf(installer)).handled).toMatchObject([
    { kind: 'idle', level: 2, until: at(10, '14:00'), byName: 'Dayo Deputy' },
  ]);
  setClock(10, '14:00');
  expect((await rowOf(installer)).handled).toEqual([]);
  await deputy.put(path, { level: 2, until: at(10, '16:00') });
  for (const user of [supervisor, deputy]) await user.delete(path);
  expect((await rowOf(installer)).handled).toEqual([]);
});

test('under a supervisor’s policies, the board reads no table that grows from end to end', async () => {
  const { platform } = world.backend;
  let plan;
  async function explain(statement) {
    const lines = await platform.db.as(world.supervisor).query(sql`explain ${statement}`);
    plan = lines.map((line) => line['QUERY PLAN']).join('\n');
    return [];
  }
  const explaining = { ...platform, db: { as: () => ({ query: explain }) } };
  await listInstallers(explaining, world.supervisor, { uids: [world.installer.uid], cursor: FIRST_ID, limit: 200 });
  const scans = plan.match(/ on (meters|status_events|job_revisions|work_tallies) .*\n.*/g);
  expect(scans.length).toBeGreaterThan(3);
  expect(scans.filter((scan) => !/(Index|Recheck) Cond/.test(scan))).toEqual([]);
});

test('a long roster comes whole and in order, whatever its pages', async () => {
  const { staff } = world;
  const { id: orgId } = await staff.post('/organisations', { name: 'Many Hands' });
  const uids = [];
  for (let n = 0; n < 150; n += 1)
    uids.push((await staff.post('/users', { displayName: `Hand ${n}`, email: `hand${n}@people.example`, orgId })).uid);
  for (const limit of [69, 70, 500]) {
    const roster = await everyPage(staff, `/installers?mapOrgId=${orgId}&limit=${limit}`);
    expect(roster.map(({ uid }) => uid)).toEqual(uids.sort());
  }
});
