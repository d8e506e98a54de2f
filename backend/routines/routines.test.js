import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { STEPS } from '#rules';
import { announce, sendRest, uploadPath } from '#testing/originals.js';
import { correct, install, move, newPhoto } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';
import * as routines from './index.js';
import { recordNotices } from './notices.js';

const world = sharedRollout();
const PEOPLE = ['staff', 'supervisor', 'rivalSupervisor', 'installer', 'colleague', 'rivalInstaller'];
const CALLERS = [...PEOPLE, 'service', 'idle'];
const [DENIED, RACED, INVALID] = ['42501', '40001', '22023'];
const WRITTEN = [
  'meters',
  'jobs',
  'job_revisions',
  'status_events',
  'installations',
  'photos',
  'upload_parts',
  'unclaimed_photos',
  'refused_records',
  'notifications',
  'meter_counts',
  'open_job_counts',
  'work_tallies',
];
const BYTES = Buffer.from('sealed');
const now = () => new Date().toISOString();

function run(who, statement) {
  const { db } = world.backend.platform;
  if (who !== 'idle') return db.as(world[who] ?? { role: who }).query(statement);
  return db.withOwner(async (owner) => {
    await owner.query('set role meter_idle');
    return (await owner.query(statement.text, statement.values)).rows;
  });
}

const call = (routine, values) => sql`select * from ${routine.call(values)} as result`;
const outcomeOf = (who, statement) => run(who, statement).catch(({ code }) => code);
const contents = () =>
  world.backend.sql(
    WRITTEN.map((table) => `select md5(array(select t::text from ${table} t order by 1)::text)`).join(' union all '),
  );

/** What each caller gets, leaving out those who are denied or get nothing. */
async function answersTo(statement, callers = CALLERS) {
  const answers = {};
  for (const who of callers) {
    const outcome = await outcomeOf(who, statement);
    if (outcome !== DENIED && outcome.length && outcome[0].result !== null) answers[who] = outcome;
  }
  return answers;
}

/** Nobody but the `entitled` gets an answer to the statement, or changes a row with it. */
async function expectClosedToAllBut(entitled, statement) {
  const before = await contents();
  for (const who of CALLERS.filter((caller) => !entitled.includes(caller)))
    expect([DENIED, RACED, []], `${who}: ${statement.values[0]}`).toContainEqual(await outcomeOf(who, statement));
  expect(await contents()).toEqual(before);
}

const HELD = ['assigned', 'in_progress', 'failed', 'rejected'];
const AT_COMPANY = ['spare', 'allocated', ...HELD];
const MAY_TAKE = {
  allocate: { staff: ['registered'] },
  assign: { supervisor: ['allocated', ...HELD] },
  start: { installer: ['assigned'] },
  install: { installer: ['in_progress'] },
  fail: { installer: ['in_progress'] },
  verify: { staff: ['installed'] },
  reject: { staff: ['installed'] },
  recall: { staff: ['spare', 'allocated'] },
  unassign: { supervisor: ['assigned', 'in_progress', 'failed'] },
  release: { supervisor: ['allocated'] },
  pair: { supervisor: ['spare'] },
  change_meter: { supervisor: AT_COMPANY },
  withdraw: { staff: ['registered', ...AT_COMPANY], supervisor: AT_COMPANY },
  reinstate: { staff: ['withdrawn'] },
  undo_start: { installer: ['in_progress'] },
  amend: { installer: ['installed'] },
  no_such_step: {},
};

async function meterThatIs(state) {
  if (state === 'withdrawn') return (await correct(world.staff, 'withdraw', await world.spareMeter()))[0];
  return state === 'spare' ? world.spareMeter() : world.meterIn(state);
}

async function releasedJob(supervisor = world.supervisor) {
  const meter = await world.meterIn('allocated', { supervisor });
  return { jobId: meter.jobId, spare: (await correct(supervisor, 'release', meter))[0] };
}

const stepOn = (step, meters, more) =>
  call(routines.applyStep, {
    step,
    moment: now(),
    serials: meters.map(({ serial }) => serial),
    revisions: meters.map(({ revision }) => revision),
    given_company: world.company.id,
    given_installer: world.colleague.uid,
    seen: 1,
    captured_day: now().slice(0, 10),
    record_id: randomUUID(),
    sealed_record: BYTES,
    record_seal_hash: BYTES,
    record_flags: [],
    photo_ids: [],
    ...more,
  });

const editOf = (edit) =>
  call(routines.saveJobs, {
    edits: routines.asEdits([{ details: BYTES, account_hash: BYTES, ...edit }]),
    moment: now(),
  });
const editOn = ({ serial, revision, jobId }, more) =>
  editOf({ job_id: jobId, revision: 2, serial, meter_revision: revision, ...more });

async function takenMeter() {
  const meter = await world.meterIn('in_progress');
  await move(world.supervisor, meter, 'assigned', { installerId: world.colleague.uid });
  return meter;
}

const cannotBeHung = (trigger) => async () => {
  const text = `do $$ begin create temporary table own () on commit drop;
    create trigger forged after insert on own execute function ${trigger}(); end $$`;
  for (const who of CALLERS) expect(await outcomeOf(who, raw(text)), who).toBe(DENIED);
};

/** The routine answers an upload's author alone, though the job is now a colleague's. */
const servesTheAuthor = (routine, valuesFor) => async () => {
  const { staff, supervisor, installer, colleague, meterIn } = world;
  const photo = await newPhoto();
  const record = await announce(installer, await meterIn('in_progress'), [photo]);
  await sendRest(installer, uploadPath(record), photo.subarray(0, 100));
  const rejected = await move(staff, record.meter, 'rejected', { reason: 'Blurred.' });
  await move(supervisor, rejected, 'assigned', { installerId: colleague.uid });
  const statement = call(routine, { record_id: record.id, n: 1, ...(await valuesFor?.()) });
  await expectClosedToAllBut(['installer'], statement);
  expect(await run('installer', statement)).toHaveLength(1);
};

const CHECKS = {
  async apply_changes() {
    const unused = await releasedJob();
    const plan = (step, meter, { jobId, spare }) =>
      stepOn(step, step === 'change_meter' ? [meter, spare] : [meter], { given_job: jobId });
    for (const state of ['registered', 'withdrawn', ...AT_COMPANY, 'installed', 'verified']) {
      const untouched = await meterThatIs(state);
      for (const [step, states] of Object.entries(MAY_TAKE)) {
        const entitled = PEOPLE.filter((who) => states[who]?.includes(state));
        await expectClosedToAllBut(entitled, plan(step, untouched, unused));
        for (const who of entitled) {
          const meter = await meterThatIs(state);
          await run(who, plan(step, meter, await releasedJob()));
          const written = sql`select by_uid from status_events where serial = ${meter.serial} and version > ${meter.version}`;
          expect(await run('staff', written), step).toEqual([{ by_uid: world[who].uid }]);
        }
      }
    }
  },

  async save_jobs() {
    const [meter, waiting] = [await world.meterIn('assigned'), await releasedJob()];
    const rivalSpare = await world.spareMeter(world.rival.id);
    for (const statement of [
      editOn(await world.meterIn('installed')),
      editOn(await meterThatIs('withdrawn'), { job_id: randomUUID(), revision: 1 }),
      editOn(meter, { revision: 1 }),
      editOn(meter, { job_id: waiting.jobId }),
      editOf({ job_id: meter.jobId, revision: 2 }),
      ...[1, 2].map((revision) => editOn(rivalSpare, { job_id: waiting.jobId, revision })),
    ])
      await expectClosedToAllBut([], statement);
    for (const statement of [editOn(meter), editOf({ job_id: waiting.jobId, revision: 2 })]) {
      await expectClosedToAllBut(['supervisor'], statement);
      expect([await outcomeOf('supervisor', statement), await outcomeOf('supervisor', statement)]).toEqual([[], RACED]);
    }
  },

  async record_notices() {
    const notices = routines.asNotices([{ to: 'staff', type: 'installed', count: 1, text: 'Forged', about: {} }]);
    await expectClosedToAllBut([], call(recordNotices, { notices, moment: now(), tells_staff: true }));
  },

  async note_refused_record() {
    const note = ({ serial }) =>
      call(routines.noteRefusedRecord, { wanted: serial, seen_version: 0, captured: now(), arrived: now() });
    const taken = await takenMeter();
    await expectClosedToAllBut([], note(await world.meterIn('verified')));
    await expectClosedToAllBut(['installer'], note(taken));
    expect(await run('installer', note(taken))).toMatchObject([{ serial: taken.serial, author: world.installer.uid }]);
    await expectClosedToAllBut([], note(taken));
  },

  async check_refused_record() {
    const taken = await takenMeter();
    await refusalOf(install(world.installer, taken));
    const [{ id }] = await run('staff', sql`select id from refused_records where serial = ${taken.serial}`);
    const check = call(routines.checkRefusedRecord, { wanted: id, moment: now() });
    await expectClosedToAllBut(['staff', 'supervisor'], check);
    expect(Object.keys(await answersTo(check))).toEqual(['staff', 'supervisor']);
  },

  async carrier_of() {
    const { serial } = await takenMeter();
    const answers = await answersTo(call(routines.carrierOf, { wanted: serial }));
    expect(Object.keys(answers)).toEqual(['staff', 'supervisor', 'colleague']);
  },

  async held_since() {
    const { serial } = await takenMeter();
    expect(Object.keys(await answersTo(call(routines.heldSince, { wanted: serial })))).toEqual([
      'installer',
      'colleague',
    ]);
  },

  async last_step_while_held() {
    const { serial } = await takenMeter();
    expect(await answersTo(call(routines.lastStepWhileHeld, { wanted: serial }))).toEqual({
      installer: [{ correction: null, to: 'assigned', isKept: false }],
    });
  },

  async batch_origin() {
    const { serial } = await takenMeter();
    expect(Object.keys(await answersTo(call(routines.batchOrigin, { wanted: serial })))).toEqual([
      'staff',
      'supervisor',
      'colleague',
    ]);
  },

  async evidence_seen() {
    const { serial } = await takenMeter();
    expect(await answersTo(call(routines.evidenceSeen, { wanted: serial, contents: [] }))).toEqual({
      colleague: [{ sealSeen: false, photoSeen: false, accountSeen: false }],
    });
  },

  async jobs_on_account() {
    const { serial } = await world.meterIn('assigned');
    const [{ account }] = await run('staff', sql`select account_hash as account from jobs where serial = ${serial}`);
    expect(await answersTo(call(routines.jobsOnAccount, { account }))).toEqual({
      supervisor: [{ is_ours: true, serial }],
      rivalSupervisor: [{ is_ours: false, serial: null }],
    });
  },

  async stretches_matching() {
    await world.register(1);
    expect(Object.keys(await answersTo(sql`select stretches_matching('%040%', 10)`))).toEqual(['service']);
  },

  async identify() {
    for (const [uid, role] of [
      [world.installer.uid, 'staff'],
      [null, 'staff'],
      [randomUUID(), 'installer'],
    ])
      for (const who of CALLERS)
        expect(['not_signed_in', 'MT401']).toContain(await outcomeOf(who, sql`select identify(${uid}, ${role})`));
  },

  upload_state: servesTheAuthor(routines.uploadState),
  parts_of_upload: servesTheAuthor(routines.partsOfUpload),
  save_part: servesTheAuthor(routines.savePart, () => ({ seen_turn: 1, part_start: 0, part_end: 6, sealed: BYTES })),
  finish_upload: servesTheAuthor(routines.finishUpload, async () => ({
    photo_id: (await world.backend.platform.photos.put([BYTES]))[0],
  })),

  count_meters: cannotBeHung('count_meters'),
  tally_work: cannotBeHung('tally_work'),
};

test('every function that runs as the owner is checked here, and has a fixed search path', async () => {
  const found = await world.backend.sql(
    `select proname, proconfig from pg_proc where prosecdef and pronamespace = 'public'::regnamespace`,
  );
  expect(found.map(({ proname }) => proname).sort()).toEqual(Object.keys(CHECKS).sort());
  for (const { proname, proconfig } of found) expect(proconfig, proname).toContain('search_path=public, pg_temp');
});

test('every step is checked here', () => {
  expect(Object.keys(MAY_TAKE)).toEqual([...Object.keys(STEPS), 'no_such_step']);
});

test.each(Object.keys(CHECKS))('%s serves only the callers who are entitled to it', (name) => CHECKS[name]());

test('a step changes nothing if one of its meters, its installer or its job is another company’s', async () => {
  const { meterIn, rivalSupervisor, rivalInstaller } = world;
  const ours = await meterIn('assigned');
  const theirs = await meterIn('assigned', { supervisor: rivalSupervisor, installer: rivalInstaller });
  const { jobId } = await releasedJob(rivalSupervisor);
  for (const statement of [
    stepOn('unassign', [ours, theirs]),
    stepOn('change_meter', [ours, theirs]),
    stepOn('assign', [ours], { given_installer: rivalInstaller.uid }),
    stepOn('pair', [await world.spareMeter()], { given_job: jobId }),
  ])
    await expectClosedToAllBut([], statement);
  expect(await outcomeOf('installer', stepOn('start', [ours, theirs]))).toBe(INVALID);
});

test('a step cannot cancel a job unless the table says so, nor point to a revision that never was', async () => {
  const meter = await world.meterIn('assigned');
  expect(await outcomeOf('staff', stepOn('withdraw', [meter], { cancels_job: true }))).toBe(INVALID);
  expect(await outcomeOf('installer', stepOn('start', [meter], { seen: 0 }))).toBe(INVALID);
});

test('a record cannot name the photo of another', async () => {
  await world.meterIn('installed', { supervisor: world.rivalSupervisor, installer: world.rivalInstaller });
  const [{ id }] = await world.backend.sql('select content_id as id from photos where content_id is not null limit 1');
  await expectClosedToAllBut([], stepOn('install', [await world.meterIn('in_progress')], { photo_ids: [id] }));
});

test('a step notifies nobody at another company, and nobody about another meter', async () => {
  const { rival, rivalInstaller, colleague, company, staff } = world;
  const [meter, other] = [await world.meterIn('in_progress'), await world.spareMeter(rival.id)];
  const notice = (to, { serial } = meter) => ({
    to,
    type: 'failed',
    meterSerial: serial,
    count: 1,
    text: 'Forged',
    about: {},
  });
  const notices = routines.asNotices([
    notice(`company:${rival.id}`),
    notice(`holder:${rivalInstaller.uid}`),
    notice(`holder:${colleague.uid}`),
    notice(`company:${company.id}`, other),
    { ...notice(`company:${company.id}`, {}), count: 2, about: { serials: [meter.serial, other.serial] } },
    notice('staff'),
  ]);
  await run('installer', stepOn('fail', [meter], { notices }));
  expect(await world.backend.sql(`select to_uid from notifications where text = 'Forged'`)).toEqual([
    { to_uid: staff.uid },
  ]);
});

test('a misspelt argument is an error', () => {
  expect(() => stepOn('start', [], { sealed_remrak: BYTES })).toThrow('“sealed_remrak” is not declared.');
  expect(() => editOf({ planed_date: '2031-01-01' })).toThrow('“planed_date” is not declared.');
});

test('the routines of another edition are replaced at the next start', async () => {
  await world.backend.sql(`drop function apply_changes; comment on table migrations is 'another edition'`);
  await world.backend.restart();
  expect(await world.meterIn('verified')).toMatchObject({ status: 'verified' });
});
