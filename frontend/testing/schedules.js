import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { mayMove, needsAnotherInstaller, OPEN_STATUSES } from '@rules';
import { caller, signIn } from '#testing/caller.js';
import { CUSTOMER } from '#testing/rollout.js';
import { tokenLasting } from '#testing/tokens.js';
import { resources } from '@/stores/resources';
import { startPhone } from './phone';

const ROUTES = [
  /POST .*(transitions|installations)/,
  /POST \/assignments/,
  /auth\/refresh/,
  /jobs\/sync/,
  /GET \/(meters|dashboard|installers|pins)/,
];
// Nine phones share one process with the server, and must not swamp it.
const CROWD_TIMING = { heartbeatMs: 640, pollMs: 1000, refetchesPerSecond: 30 };
const pick = (items, index) => items[index % items.length];

/** What each role has on screen. */
const screensOf = ({ role }, { company, installers, serials }) =>
  ({
    installer: [resources.meter(serials[0]), resources.unread],
    map_user: [
      resources.meters({ statuses: OPEN_STATUSES }),
      resources.pins({ statuses: OPEN_STATUSES }),
      resources.meters({ installerId: installers[0].uid }),
      resources.notifications,
    ],
    staff: [
      resources.dashboard,
      resources.meters({ mapOrgId: company.id }),
      resources.roster(company.id),
      resources.installer(installers[0].uid, 7),
      resources.meter(serials[1]),
    ],
  })[role];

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
  const serials = await register(5);
  await staff.post('/allocations', { serials, mapOrgId: company.id });
  for (const [index, serial] of serials.entries()) {
    await actors[3].api.put(`/meters/${serial}/customer`, CUSTOMER);
    await actors[3].api.post('/assignments', {
      installerId: pick(installers, index).uid,
      meters: [{ serial, expectedVersion: 2 }],
    });
  }

  const scene = { backend, company, actors, installers, serials, accepted: [], underWay: [] };
  for (const actor of actors) {
    actor.screens = screensOf(actor, scene);
    actor.open = () => {
      alter?.(actor.phone.workspace());
      for (const resource of actor.screens) actor.phone.workspace().cache.watch(resource);
    };
    actor.open();
  }
  return scene;
}

/** A supervisor or reviewer acts on what their own screen shows, without waiting for the answer. */
function command(scene, actor, resource, index, to, act) {
  const meter = pick(actor.phone.shown(resource)?.items.filter((shown) => mayMove(actor, shown, to)) ?? [], index);
  if (!meter) return;
  const noted = () => scene.accepted.push({ serial: meter.serial, version: meter.version + 1, byUid: actor.uid, to });
  scene.underWay.push(act(actor.phone.workspace().commands, meter).then(noted, () => {}));
}

// Each step gets the scene, and two numbers to choose who and what.
const WORK = {
  async fieldWork({ installers }, who, what) {
    const { phone } = pick(installers, who);
    const job = pick(
      phone.jobs().filter(({ status }) => OPEN_STATUSES.includes(status)),
      what,
    );
    if (job) await phone[job.status === 'assigned' ? 'start' : what % 3 ? 'install' : 'fail'](job.serial);
  },
  reassign(scene, who, what) {
    const supervisor = scene.actors[3 + (who % 2)];
    command(scene, supervisor, supervisor.screens[what % 2 ? 0 : 2], what, 'assigned', (commands, meter) => {
      const others = scene.installers.filter(({ uid }) => uid !== meter.installerId || !needsAnotherInstaller(meter));
      return commands.assign([meter], pick(others, what).uid);
    });
  },
  review(scene, who, what) {
    const reviewer = scene.actors.at(-1 - (who % 2));
    const to = what % 2 ? 'verified' : 'rejected';
    command(scene, reviewer, reviewer.screens[1], what, to, (commands, meter) =>
      commands.review(meter, to, 'Blurred.'),
    );
  },
  async correctCustomer({ actors, serials }, who, what) {
    await actors[3].api.call('PUT', `/meters/${pick(serials, what)}/customer`, {
      ...CUSTOMER,
      name: `Customer ${who}`,
    });
  },
  pause: (scene, who, what) => sleep(what),
};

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

const weighted = (names, weight) => ({ arbitrary: fc.constantFrom(...names), weight });
const stepName = fc.oneof(
  weighted(['fieldWork'], 4),
  weighted([...Object.keys(WORK), 'pause'], 5),
  weighted(Object.keys(FAULTS), 4),
);
export const schedules = fc.array(fc.tuple(stepName, fc.nat(17), fc.nat(59)), { minLength: 20, maxLength: 40 });

export async function play(scene, schedule) {
  for (const [name, who, what] of schedule) await { ...WORK, ...FAULTS }[name](scene, who, what);
  scene.backend.switchboard.clear();
  for (const { phone } of scene.actors) phone.signal.regain();
  await Promise.all(scene.underWay);
}
