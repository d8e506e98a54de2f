import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '#rules';
import { install, move } from '#testing/rollout.js';
import { everyPage, refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const METERS = 8;
const START = Date.parse('2031-03-01T22:30:00Z');
const STATUSES = ['registered', 'allocated', 'assigned', 'in_progress', 'installed', 'failed', 'verified', 'rejected'];
const SIDES = { customer_absent: 'customer', no_supply: 'ours', wiring_unsafe: 'customer' };

const iso = (ms) => new Date(ms).toISOString();
const lagosDay = (ms) => iso(ms + HOUR).slice(0, 10);
const lastDays = (now, count) => Array.from({ length: count }, (_, index) => lagosDay(now - (count - 1 - index) * DAY));
const having = (items, wanted) =>
  items.filter((item) => Object.entries(wanted).every(([key, value]) => item[key] === value));
const countsOf = (meters) => Object.fromEntries(STATUSES.map((status) => [status, having(meters, { status }).length]));
const perDay = (installs, days) => days.map((day) => ({ day, count: having(installs, { day }).length }));

const steps = fc.array(
  fc.record({
    meter: fc.nat(METERS - 1),
    installer: fc.nat(2),
    choice: fc.nat(5),
    waitMinutes: fc.constantFrom(1, 1, 1, 10, 29, 30, 60, 24 * 60, 3 * 24 * 60),
    offlineMinutes: fc.constantFrom(0, 0, 0, 1, 31, 300, 2 * 24 * 60),
    wrongClock: fc.constantFrom(...Array(8).fill(null), '2035-06-01T00:00:00Z', '1970-01-01T00:00:00Z'),
  }),
  { minLength: 60, maxLength: 90 },
);

/** Plays random steps through the API for a new company, and keeps a plain log of what was done. */
async function play(history, name) {
  const { backend, staff, join, meterIn } = world;
  let now = START;
  backend.setClock(now);
  const { id } = await staff.post('/organisations', { name });
  const supervisor = await join(`${name} lead`, 'map_user', id);
  const crew = await Promise.all([1, 2, 3].map((number) => join(`${name} ${number}`, 'installer', id)));
  const end = history.reduce((moment, { waitMinutes }) => moment + waitMinutes * MINUTE, START);
  const meters = [];
  for (let index = 0; index < METERS; index += 1) {
    const plannedDate = [null, lagosDay(end - DAY), lagosDay(end), lagosDay(end + DAY)][index % 4];
    const { serial, version, customer } = await meterIn('allocated', { supervisor, customer: { plannedDate } });
    meters.push({ serial, version, customer, plannedDate, status: 'allocated' });
  }
  const [log, refused] = [[], []];

  for (const [index, step] of history.entries()) {
    backend.setClock((now += step.waitMinutes * MINUTE));
    const meter = meters[step.meter];
    const { serial, status, holder } = meter;
    const claimed = now - step.offlineMinutes * MINUTE;
    const capturedAt = step.wrongClock ?? iso(claimed);
    const assignedAt = having(log, { serial, to: 'assigned' }).at(-1)?.at;
    const believed = !step.wrongClock && claimed >= assignedAt;
    const fix = { lat: 6.6018 + index / 1e6, lng: 3.3515, accuracyM: step.choice === 5 ? 80 : 8 };
    const note = (saved, more) => {
      const at = Date.parse(saved.updatedAt);
      const captured = more?.fix && believed ? claimed : at;
      const [to, trusted] = [saved.status, believed];
      Object.assign(meter, { status: to, version: saved.version, delivered: to !== 'assigned' });
      log.push({
        serial,
        to,
        by: meter.holder,
        former: holder,
        at,
        captured,
        trusted,
        day: lagosDay(captured),
        ...more,
      });
    };
    const inField = (to, more) => move(holder, meter, to, { location: { ...fix, at: capturedAt }, ...more });
    const open = ['assigned', 'in_progress'].includes(status);

    if (['allocated', 'failed', 'rejected'].includes(status) || (open && step.choice === 0)) {
      const seen = { ...meter };
      meter.holder = crew[open && crew[step.installer] === holder ? (step.installer + 1) % 3 : step.installer];
      note(await move(supervisor, meter, 'assigned', { installerId: meter.holder.uid }));
      if (status === 'in_progress') refused.push({ serial, by: holder, ...(await refusalOf(install(holder, seen))) });
    } else if (status === 'assigned') {
      note(await inField('in_progress'), { fix });
    } else if (status === 'in_progress' && step.choice === 1) {
      const reason = Object.keys(SIDES)[step.installer];
      note(await inField('failed', { reason }), { fix, reason });
    } else if (status === 'in_progress') {
      const start = having(log, { serial }).at(-1);
      const first = !having(log, { serial, to: 'installed', by: holder }).length;
      const timed = start.trusted && believed && claimed >= start.captured;
      const minutes = timed ? (claimed - start.captured) / MINUTE : null;
      note((await install(holder, meter, { ...fix, capturedAt })).meter, { fix, first, minutes });
      // An install that lands answers its installer's earlier ones that came too late.
      refused.splice(0, Infinity, ...refused.filter((late) => late.serial !== serial || late.by !== holder));
    } else if (status === 'installed') {
      const review = step.choice < 2 ? 'verified' : 'rejected';
      having(log, { serial }).at(-1).review = review;
      note(await move(staff, meter, review, { reason: 'Blurred.' }));
    }
  }
  return { id, supervisor, crew, meters, log, refused, now };
}

function recountRecord(log, days) {
  const inPeriod = log.filter(({ day }) => days.includes(day));
  const [installs, failures] = ['installed', 'failed'].map((to) => having(inPeriod, { to }));
  const reviewed = having(installs, { first: true }).filter(({ review }) => review);
  const passes = having(reviewed, { review: 'verified' }).length;
  const minutes = installs.flatMap((visit) => visit.minutes ?? []).sort((a, b) => a - b);
  const middle = (minutes.length - 1) / 2;
  return {
    installs: installs.length,
    verified: having(installs, { review: 'verified' }).length,
    rejected: having(installs, { review: 'rejected' }).length,
    failures: failures.length,
    reviewed: reviewed.length,
    firstTimePasses: passes,
    passRate: reviewed.length < 3 ? null : passes / reviewed.length,
    timedVisits: minutes.length,
    medianMinutes: minutes.length < 3 ? null : (minutes[Math.floor(middle)] + minutes[Math.ceil(middle)]) / 2,
    workedDays: new Set(installs.map(({ by, day }) => by.uid + day)).size,
    installsPerDay: perDay(installs, days),
    failureReasons: Object.entries(SIDES)
      .map(([reason, side]) => ({ reason, side, count: having(failures, { reason }).length }))
      .filter(({ count }) => count)
      .sort((a, b) => b.count - a.count),
  };
}

function recountRow({ meters, log, refused, now }, by) {
  const today = lagosDay(now);
  const held = having(meters, { holder: by });
  const open = held.filter(({ status }) => ['assigned', 'in_progress'].includes(status));
  const starts = having(held, { status: 'in_progress' }).map(({ serial }) => having(log, { serial }).at(-1).captured);
  const visits = having(log, { by }).filter(({ fix }) => fix);
  const newest = visits.toSorted((a, b) => a.captured - b.captured).at(-1);
  const doneToday = having(visits, { to: 'installed', day: today }).length;
  const failedToday = having(log, { by, to: 'failed', day: today }).length;
  const leftToday = open.filter((job) => job.status === 'in_progress' || job.plannedDate <= today).length;
  return {
    uid: by.uid,
    counts: countsOf(held),
    lastLocation: newest ? { ...newest.fix, at: iso(newest.captured) } : null,
    presence: { online: false, lastContactAt: newest ? iso(visits.at(-1).at) : null },
    workload: {
      doneToday,
      failedToday,
      leftToday,
      plannedToday: doneToday + failedToday + leftToday,
      overdue: open.filter(({ plannedDate }) => plannedDate && plannedDate < today).length,
      undelivered: having(open, { delivered: false }).length,
      refused: having(refused, { by, status: 409 }).length,
      longestStartedAt: starts.length ? iso(Math.min(...starts)) : null,
    },
  };
}

const recountDashboard = ({ meters, log, now }) => ({
  counts: countsOf(meters),
  installsPerDay: perDay(having(log, { to: 'installed' }), lastDays(now, 14)),
  pendingVerifications: having(meters, { status: 'installed' }).length,
});

async function checkInstaller(played, by, row) {
  const { supervisor, log, refused, now } = played;
  const own = having(log, { by });
  const serialsOf = (items) => items.map(({ serial }) => serial);
  expect(row).toMatchObject(recountRow(played, by));
  const activity = await everyPage(supervisor, `/installers/${by.uid}/activity?limit=7`);
  expect(activity).toMatchObject(
    log
      .filter((event) => event.by === by || event.former === by)
      .map(({ serial, to, at, captured }) => ({ meterSerial: serial, to, at: iso(at), capturedAt: iso(captured) }))
      .reverse(),
  );
  for (const length of [7, 14, 30]) {
    const days = lastDays(now, length);
    const profile = await supervisor.get(`/installers/${by.uid}?days=${length}`);
    const flagged = having(own, { to: 'installed' }).filter(({ fix, day }) => fix.accuracyM > 50 && days.includes(day));
    expect(profile).toMatchObject({
      ...row,
      record: recountRecord(own, days),
      companyRecord: recountRecord(log, days),
      activity: activity.slice(0, 20),
      flaggedTotal: flagged.length,
      nextPendingSerial: having(own, { to: 'installed', review: undefined })[0]?.serial ?? null,
    });
    expect(serialsOf(profile.flagged).sort()).toEqual(serialsOf(flagged).sort());
    expect(serialsOf(profile.refusedRecords)).toEqual(serialsOf(having(refused, { by })));
  }
  expect(countsOf(await everyPage(supervisor, `/meters?installerId=${by.uid}`))).toEqual(row.counts);
}

test('every figure equals a plain recount of a random history', async () => {
  const utility = { meters: [], log: [] };
  let companies = 0;
  const figuresAgree = fc.asyncProperty(steps, async (history) => {
    const played = await play(history, `Company ${(companies += 1)}`);
    const roster = await everyPage(world.staff, `/installers?limit=2&mapOrgId=${played.id}`);
    expect(await everyPage(played.supervisor, '/installers?limit=500')).toEqual(roster);
    for (const by of played.crew) await checkInstaller(played, by, having(roster, { uid: by.uid })[0]);

    utility.meters.push(...played.meters);
    utility.log.push(...played.log);
    expect(await played.supervisor.get('/dashboard')).toMatchObject(recountDashboard(played));
    expect(await world.staff.get('/dashboard')).toMatchObject(recountDashboard({ ...utility, now: played.now }));
  });
  await fc.assert(figuresAgree, { seed: 20310301, numRuns: Number(process.env.HISTORIES ?? 6), endOnFailure: true });
  expect(new Set(utility.log.map(({ to }) => to)).size).toBe(6);
});
