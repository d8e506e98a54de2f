import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { OPEN_STATUSES } from '@rules';
import { caller, signIn } from '#testing/caller.js';
import { CUSTOMER, newPhoto } from '#testing/rollout.js';
import { tokenLasting } from '#testing/tokens.js';
import { resources } from '@/stores/resources';
import { startPhone } from './phone';
import { CORRECTING_WORK, DAILY_WORK, pick } from './work';

const ROUTES = [
  /POST .*(transitions|installations|amendments)/,
  /POST \/corrections|PUT .*customer/,
  /POST \/assignments/,
  /auth\/refresh/,
  /jobs\/sync/,
  /PATCH .*originals/,
  /GET \/(meters|dashboard|installers|pins)/,
];
// Nine phones share one process with the server, and must not swamp it.
const CROWD_TIMING = { heartbeatMs: 2000, pollMs: 3000, reconnectMostMs: 1000, refetchesPerSecond: 30 };

const screen = (resource, path) => ({ resource, path });

/** What each role has on screen, with the plain request that gives the truth of it. */
const screensOf = ({ role }, { company, installers: [{ uid }], serials }) =>
  ({
    installer: {
      meter: screen(resources.meter(serials[3]), `/meters/${serials[3]}`),
      unread: screen(resources.unread, '/notifications/unread'),
    },
    map_user: {
      meters: screen(resources.meters({}), '/meters'),
      open: screen(resources.meters({ statuses: OPEN_STATUSES }), `/meters?status=${OPEN_STATUSES}`),
      pins: screen(resources.pins({ statuses: OPEN_STATUSES }), `/pins?status=${OPEN_STATUSES}`),
      held: screen(resources.meters({ installerId: uid }), `/meters?installerId=${uid}`),
      waiting: screen(resources.waitingJobs(), '/jobs'),
      notifications: screen(resources.news, '/notifications/lines'),
    },
    staff: {
      meters: screen(resources.chosenMeters(serials), `/meters?serials=${serials}`),
      dashboard: screen(resources.dashboard, '/dashboard'),
      stock: screen(resources.meters({ mapOrgId: company.id }), `/meters?mapOrgId=${company.id}`),
      roster: screen(resources.roster(company.id), `/installers?mapOrgId=${company.id}`),
      profile: screen(resources.installer(uid, 7), `/installers/${uid}?days=7`),
      meter: screen(resources.meter(serials[4]), `/meters/${serials[4]}`),
    },
  })[role];

/** Five assigned jobs, and something for every correction: an unassigned job, a spare meter and a withdrawn one. */
async function layOutWork(supervisor, installers, [, withdrawn, unassigned, ...assigned]) {
  const asAllocated = (serial) => [{ serial, expectedVersion: 2 }];
  for (const serial of [withdrawn, unassigned, ...assigned])
    await supervisor.put(`/meters/${serial}/customer`, CUSTOMER);
  await supervisor.post('/corrections', { kind: 'withdraw', reason: 'Faulty.', meters: asAllocated(withdrawn) });
  for (const [index, serial] of assigned.entries())
    await supervisor.post('/assignments', { installerId: pick(installers, index).uid, meters: asAllocated(serial) });
}

/** Has the phone's installs bring one to three originals of 15 to 25 KB, which take several chunks, and keeps them. */
function withLargePhotos({ phone }, originalsBySeal) {
  const { install } = phone;
  phone.install = async (serial) => {
    const job = phone.job(serial);
    const widths = [220, 290, 360].slice(originalsBySeal.size % 3);
    const [sealNo, photos] = [randomUUID(), await Promise.all(widths.map((width) => newPhoto(width, 100)))];
    originalsBySeal.set(sealNo, photos);
    return install(serial, { job, photos, record: { sealNo } });
  };
}

/** A new company with its people and meters, a phone for each person, and outsiders who must hear nothing of it. */
export async function openScene({ backend, staff, register, secondStaff }, alter) {
  const [company, rival] = await Promise.all(
    ['Ours', 'Theirs'].map((name) => staff.post('/organisations', { name: `${name} ${randomUUID()}` })),
  );
  const hire = (role, { id }) =>
    staff.post('/users', { displayName: role, email: `${randomUUID()}@people.example`, role, orgId: id });
  const users = await Promise.all([
    ...['installer', 'installer', 'installer', 'map_user', 'map_user'].map((role) => hire(role, company)),
    ...['installer', 'map_user'].map((role) => hire(role, rival)),
    staff,
    secondStaff,
  ]);
  const actors = await Promise.all(
    users.map(async ({ uid, role, orgId, email }) => ({
      uid,
      role,
      orgId,
      api: caller(backend.url, tokenLasting(backend, 3600, (await signIn(backend, email)).accessToken)),
      phone: await (await startPhone(backend, CROWD_TIMING)).signIn({ email }),
    })),
  );
  const installers = actors.slice(0, 3);
  const serials = await register(8);
  await staff.post('/allocations', { serials, mapOrgId: company.id });
  await layOutWork(actors[3].api, installers, serials);

  const scene = {
    backend,
    company,
    actors,
    installers,
    serials,
    openedAt: backend.now(),
    accepted: [],
    typed: [],
    originalsBySeal: new Map(),
  };
  for (const installer of installers) withLargePhotos(installer, scene.originalsBySeal);
  for (const actor of actors) {
    actor.screens = screensOf(actor, scene);
    actor.open = () => {
      // A killed app never hears the answers that it was waiting for.
      actor.underWay = [];
      alter?.(actor.phone.workspace());
      for (const { resource } of Object.values(actor.screens)) actor.phone.workspace().cache.watch(resource);
    };
    actor.open();
  }
  await Promise.all(actors.map(({ phone }) => phone.workspace().cache.reloadAll()));
  return scene;
}

const onPhone = (act) => (scene, who) => act(pick(scene.actors, who).phone);
const onServer =
  (fault) =>
  ({ backend }, who, what) =>
    backend.switchboard[fault](pick(ROUTES, what), { times: 1 + (who % 3), ms: 3 * what });

async function relaunch(actor, meanwhile) {
  await actor.phone.restart(meanwhile);
  actor.open();
}

const FAULTS = {
  loseSignal: onPhone(({ signal }) => signal.lose()),
  regainSignal: ({ actors }, who) => actors.forEach(({ phone }) => phone.signal.regain() && who % 2 && phone.wake()),
  dropSocket: onPhone(({ signal }) => signal.dropSockets()),
  halfOpenSocket: onPhone(({ signal }) => signal.silenceSockets()),
  cutUpload: ({ installers }, who, what) =>
    pick(installers, who).phone.signal.cutUploadsAfter(1 + 400 * what, 1 + 900 * who),
  delayReply: onServer('delay'),
  loseReply: onServer('loseReply'),
  failRequest: onServer('fail'),
  restartApp: ({ actors }, who) => relaunch(pick(actors, who)),
  expireToken({ actors, backend }, who) {
    const actor = pick(actors, who);
    const accessToken = tokenLasting(backend, -60, JSON.parse(actor.phone.secrets.get('sign-in')).accessToken);
    const { secrets } = actor.phone;
    return relaunch(actor, () =>
      secrets.set('sign-in', JSON.stringify({ ...JSON.parse(secrets.get('sign-in')), accessToken })),
    );
  },
  restartServer: ({ backend }, who) => who % 3 === 0 && backend.restart(),
};

/** Finishes a job, and as soon as part of an original has gone, restarts the app or the server. */
async function interruptUpload(scene, who, what) {
  const actor = pick(scene.installers, who);
  const { phone } = actor;
  const job = phone.jobs().find(({ status }) => status === 'in_progress');
  if (!job) return;
  const cuts = phone.signal.uploadsCut();
  phone.signal.cutUploadsAfter(9000 + 50 * what);
  await phone.install(job.serial);
  // The phone may have no signal, or have lost the job.
  for (let waits = 0; waits < 100 && phone.signal.uploadsCut() === cuts; waits += 1) await sleep(3);
  await (what % 4 ? relaunch(actor) : scene.backend.restart());
}

const weighted = (names, weight) => ({ arbitrary: fc.constantFrom(...names), weight });
const stepName = fc.oneof(
  weighted(['fieldWork'], 5),
  weighted([...Object.keys(DAILY_WORK), 'review', 'edit'], 7),
  weighted(Object.keys(CORRECTING_WORK), 3),
  weighted([...Object.keys(FAULTS), 'interruptUpload'], 5),
);
export const schedules = fc.array(fc.tuple(stepName, fc.nat(17), fc.nat(59)), { minLength: 30, maxLength: 50 });

const answers = ({ actors }) => Promise.all(actors.flatMap(({ underWay }) => underWay));
const settle = (scene, who) => answers(scene).then(() => DAILY_WORK.catchUp(scene, who));

/** A step, after everything before it has reached the screen of the one who takes it. */
const calmly = (actor, step) => [['settle', actor], step];
const byInstaller = (who, whats) => whats.flatMap((what) => calmly(who, ['fieldWork', who, what]));
const bySupervisor = (name) => calmly(3, [name, 0, 0]);
const byStaff = (name, what = 0) => calmly(8, [name, 0, what]);

/** Takes every step once, with no race and no fault but cut uploads, whatever chance draws in the other schedules. */
export const EVERY_STEP = [
  bySupervisor('edit'),
  [['cutUpload', 2, 30]],
  // Start, undo, start, install and amend, for a record to verify. Then one to reject, and a failed visit.
  byInstaller(2, [0, 3, 0, 0, 0]),
  byStaff('review', 1),
  byInstaller(1, [0, 0]),
  byStaff('review'),
  byInstaller(1, [0, 1]),
  ...['release', 'pair', 'changeMeter', 'assign', 'unassign'].map(bySupervisor),
  ...['recall', 'allocate', 'withdraw', 'reinstate'].map((name) => byStaff(name)),
  ...[0, 1].map((who) => [...byInstaller(who, [1]), ...calmly(who, ['interruptUpload', who, who])]),
].flat();

export async function play(scene, schedule) {
  for (const [name, who, what] of schedule)
    await { ...DAILY_WORK, ...CORRECTING_WORK, ...FAULTS, interruptUpload, settle }[name](scene, who, what);
  scene.backend.switchboard.clear();
  for (const { phone } of scene.actors) phone.signal.regain();
  await answers(scene);
}
