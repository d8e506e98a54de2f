import sql, { raw } from 'sql-template-tag';
import { beforeAll, expect, test } from 'vitest';
import { announce, sendRest, uploadPath } from '#testing/originals.js';
import { CUSTOMER, install, move, newPhoto } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const PEOPLE = ['staff', 'supervisor', 'rivalSupervisor', 'installer', 'colleague', 'rivalInstaller'];
const DENIED = '42501';
const as = (user) => world.backend.platform.db.as(user);
const asText = (rows) => rows.map((row) => JSON.stringify(row)).sort();
const rowsUnlessDenied = (reading) => reading.catch((error) => (error.code === DENIED ? [] : Promise.reject(error)));
const tableNames = async () =>
  (await world.backend.sql(`select tablename from pg_tables where schemaname = 'public'`)).map((row) => row.tablename);

// For each table, the rows that staff, a supervisor and an installer may read.
const COMPANY = 'map_org_id = :org';
const HELD = 'serial in (select serial from meters where installer_id = :uid)';
const HELD_JOBS = '(select job_id from meters where installer_id = :uid)';
const OF_HELD_JOB = `job_id in ${HELD_JOBS}`;
const photosOf = (condition) => `installation_id in (select id from installations where ${condition})`;
const NOBODY = ['false', 'false', 'false'];
const VISIBLE = {
  organisations: ['true', 'id = :org', 'id = :org'],
  users: ['true', 'org_id = :org', 'uid = :uid'],
  phones: ['true', 'org_id = :org', 'uid = :uid'],
  connected_phones: ['true', 'uid in (select uid from users where org_id = :org)', 'false'],
  former_members: ['true', 'org_id = :org', 'false'],
  batches: ['true', 'false', 'false'],
  meters: ['true', COMPANY, HELD],
  jobs: ['true', COMPANY, `id in ${HELD_JOBS}`],
  job_revisions: ['true', COMPANY, OF_HELD_JOB],
  status_events: ['true', COMPANY, `${OF_HELD_JOB} or job_id is null and ${HELD} and ${COMPANY}`],
  installations: ['true', COMPANY, OF_HELD_JOB],
  photos: ['true', photosOf(COMPANY), photosOf(OF_HELD_JOB)],
  photo_contents: NOBODY,
  upload_parts: NOBODY,
  unclaimed_photos: NOBODY,
  refused_records: ['true', COMPANY, `${OF_HELD_JOB} or ${HELD} and ${COMPANY}`],
  meter_counts: ['true', COMPANY, 'installer_id = :uid'],
  open_job_counts: ['true', COMPANY, 'false'],
  work_tallies: ['true', COMPANY, `installer_id = :uid and ${COMPANY}`],
  handled_reasons: ['true', COMPANY, 'false'],
  notifications: Array(3).fill('to_uid = :uid'),
  idempotency_keys: Array(3).fill('uid = :uid'),
};

beforeAll(async () => {
  const { supervisor, installer, colleague, rivalSupervisor, rivalInstaller, meterIn, backend } = world;
  await meterIn('registered');
  for (const crew of [
    { installer },
    { installer: colleague },
    { supervisor: rivalSupervisor, installer: rivalInstaller },
  ]) {
    await meterIn('verified', { ...crew, customer: CUSTOMER });
    const { serial, version } = await meterIn('assigned', crew);
    const start = { to: 'in_progress', expectedVersion: version };
    await crew.installer.post(`/meters/${serial}/transitions`, start, { 'idempotency-key': serial });
    await crew.installer.listen();
    const mark = { level: 1, until: new Date(Date.now() + 3_600_000).toISOString() };
    await (crew.supervisor ?? supervisor).put(`/installers/${crew.installer.uid}/handled/idle`, mark);
  }
  const mover = await world.join('Mo Mover', 'installer', world.rival.id);
  await world.staff.patch(`/users/${mover.uid}`, { orgId: world.company.id });
  const handOver = (meter) => move(supervisor, meter, 'assigned', { installerId: colleague.uid });
  await handOver(await meterIn('rejected'));
  const taken = await meterIn('in_progress');
  await handOver(taken);
  await refusalOf(install(installer, taken));
  const photo = await newPhoto();
  const record = await announce(installer, await meterIn('in_progress'), [photo]);
  await sendRest(installer, uploadPath(record), photo.subarray(0, 100));
  await backend.platform.photos.put([photo]);
  while ((await backend.sql('select from connected_phones')).length < 3) await world.anyone.get('/health');
});

test.each(PEOPLE)('an unfiltered SELECT on each table gives %s exactly their rows', async (name) => {
  const { uid, orgId, role } = world[name];
  for (const table of await tableNames()) {
    const condition = (VISIBLE[table] ?? NOBODY)[['staff', 'map_user', 'installer'].indexOf(role)];
    const owned = (where) => world.backend.sql(`select * from ${table} where ${where}`);
    const expected = await owned(condition.replaceAll(':uid', `'${uid}'`).replaceAll(':org', `'${orgId}'`));
    const seen = await rowsUnlessDenied(as(world[name]).query(sql`select * from ${raw(table)}`));
    expect(asText(seen), table).toEqual(asText(expected));
    if (VISIBLE[table]) expect(await owned('true'), `${table} has rows to hide`).not.toEqual([]);
  }
});

test('the idle role can read no table, and the service role nothing about meters', async () => {
  const { db } = world.backend.platform;
  for (const table of await tableNames()) {
    const asIdle = db.withOwner((owner) => owner.query(`set local role meter_idle; select from ${table}`));
    await expect(asIdle, table).rejects.toMatchObject({ code: DENIED });
  }
  for (const table of [
    'meters',
    'jobs',
    'job_revisions',
    'status_events',
    'installations',
    'photos',
    'upload_parts',
    'notifications',
    'idempotency_keys',
  ])
    await expect(db.service.query(sql`select * from ${raw(table)}`), table).rejects.toMatchObject({ code: DENIED });
});

test.each([
  `update meters set status = 'verified'`,
  'update meters set installer_id = null',
  'update meters set version = 1',
  `insert into meters (serial, status) values ('FORGED1', 'verified')`,
  `update installations set review_status = 'verified'`,
  'update installations set verified_without_originals = false',
  'update photos set content_id = preview_id',
  `update photo_contents set content = ''`,
  'delete from upload_parts',
  'update meters set job_id = null',
  'update meters set withdrawn = true',
  'update jobs set map_org_id = actor_org()',
  'update jobs set serial = null',
  `update job_revisions set details = ''`,
  'update refused_records set checked_at = now()',
  'delete from job_revisions',
  'delete from jobs',
  'delete from status_events',
  'delete from meters',
  'update work_tallies set count = 0',
])('no role may run: %s', async (statement) => {
  for (const user of [world.staff, world.supervisor, world.installer, { role: 'service' }])
    await expect(as(user).query(raw(statement)), user.role).rejects.toMatchObject({ code: DENIED });
});

test('a refused identity reads nothing, and spoils neither the connection nor its prepared statements', async () => {
  const { staff, installer } = world;
  const text = sql`select current_user::text as role, actor_uid() as uid`;
  const impostors = [{ uid: installer.uid, role: 'staff' }, { role: 'staff' }, { uid: staff.uid, role: 'service' }];
  for (const identity of impostors) {
    await expect(as(identity).query(text)).rejects.toMatchObject({ code: 'not_signed_in' });
    await expect(as(identity).transaction((tx) => tx.query(text))).rejects.toMatchObject({ code: 'not_signed_in' });
    await expect(as(staff).query(sql`select 1 / ${0}::int`)).rejects.toMatchObject({ code: '22012' });
    expect(await as(staff).query(text)).toEqual([{ role: 'meter_staff', uid: staff.uid }]);
    expect(await world.backend.platform.db.service.query(text)).toEqual([{ role: 'meter_service', uid: null }]);
  }
});

test('a statement that is not tagged never reaches the database', async () => {
  await expect(as(world.staff).query('select')).rejects.toThrow('must be tagged');
  await expect(as(world.staff).transaction((tx) => tx.query({ text: 'select' }))).rejects.toThrow('must be tagged');
});

test('no table holds a name, address or account number in the clear', async () => {
  const { installer, company } = world;
  const secrets = [
    CUSTOMER.name,
    CUSTOMER.address,
    CUSTOMER.accountNo,
    installer.displayName,
    installer.email,
    company.name,
    installer.refreshToken,
  ];
  for (const table of await tableNames()) {
    const stored = (await world.backend.sql(`select t::text as row from ${table} t`)).map(({ row }) => row).join();
    const readable = (secret) => stored.includes(secret) || stored.includes(Buffer.from(secret).toString('hex'));
    expect(secrets.filter(readable), table).toEqual([]);
  }
});
