import { setTimeout as sleep } from 'node:timers/promises';
import { mayEditCustomer, mayTake, needsAnotherInstaller, objectionToReplacement } from '@rules';
import { CUSTOMER } from '#testing/rollout.js';

export const pick = (items, index) => items[index % items.length];

const FIELD_WORK = {
  assigned: ['start'],
  in_progress: ['install', 'fail', 'install', 'undoStart', 'install'],
  installed: ['amend'],
};

const EDITS = [
  (mark) => ({ name: `Customer ${mark}` }),
  (mark) => ({ note: `Note ${mark}` }),
  (mark) => ({ accountNo: `AC-${mark}` }),
  (mark) => ({ address: `${mark} Other Street`, lat: 7 + mark / 100 }),
  (mark) => ({ plannedDate: `2030-01-${10 + mark}` }),
];

const supervisorOf = ({ actors }, who) => actors[3 + (who % 2)];
const stafferOf = ({ actors }, who) => actors.at(-1 - (who % 2));
const shownTo = ({ phone, screens }, name) => phone.shown(screens[name].resource)?.items ?? [];

/** Someone in an office takes a step on a meter that their own screen shows, without waiting for the answer. */
function command(scene, actor, step, index, act) {
  const meter = pick(
    shownTo(actor, 'meters').filter((shown) => mayTake(actor, shown, step)),
    index,
  );
  const sent = meter && act(actor.phone.workspace().commands, meter);
  const noted = () => scene.accepted.push({ serial: meter.serial, version: meter.version + 1, byUid: actor.uid, step });
  if (sent) actor.underWay.push(sent.then(noted, () => {}));
}

/** `more(actor, meter, what)` gives the rest of the request, or nothing if there is nothing to choose. */
const correction =
  (kind, actorOf, more = () => ({})) =>
  (scene, who, what) => {
    const actor = actorOf(scene, who);
    command(scene, actor, kind, what, (commands, meter) => {
      const rest = more(actor, meter, what);
      return rest && commands.correct({ kind, meters: [meter], reason: 'A mistake.', ...rest });
    });
  };

// Each step gets the scene, and two numbers to choose who and what.
export const DAILY_WORK = {
  async fieldWork({ installers }, who, what) {
    const { phone } = pick(installers, who);
    const job = pick(
      phone
        .jobs()
        .sort((a, b) => a.serial.localeCompare(b.serial))
        .filter(({ status }) => FIELD_WORK[status] && (status !== 'installed' || what % 3 === 0)),
      what,
    );
    if (job) await phone[pick(FIELD_WORK[job.status], what)](job.serial);
  },
  assign(scene, who, what) {
    command(scene, supervisorOf(scene, who), 'assign', what, (commands, meter) => {
      const others = scene.installers.filter(({ uid }) => uid !== meter.installerId || !needsAnotherInstaller(meter));
      return commands.assign([meter], pick(others, what).uid);
    });
  },
  review(scene, who, what) {
    const [step, to] = what % 2 ? ['verify', 'verified'] : ['reject', 'rejected'];
    command(scene, stafferOf(scene, who), step, what, (commands, meter) => commands.review(meter, to, 'Blurred.'));
  },
  /** One supervisor edits a job, or both do at once, in the same part or in different ones. */
  edit(scene, who, what) {
    for (const mark of who % 3 ? [who, who + 1] : [who]) {
      const actor = supervisorOf(scene, mark);
      const meter = pick(
        shownTo(actor, 'meters').filter((shown) => mayEditCustomer(actor, shown)),
        what,
      );
      if (!meter) continue;
      const { serial, customer, note, plannedDate, revision } = meter;
      const change = pick(EDITS, what % 2 ? what : mark)(mark);
      const details = { ...CUSTOMER, ...customer, note, plannedDate, ...change, expectedRevision: revision };
      scene.typed.push({ byUid: actor.uid, change });
      actor.underWay.push(
        actor.phone
          .workspace()
          .commands.saveCustomer(serial, details)
          .catch(() => {}),
      );
    }
  },
  /** Lets the phones that have signal send, and one fetch, so that later steps build on earlier ones. */
  async catchUp({ actors, installers }, who) {
    await Promise.all(installers.map(({ phone }) => phone.workspace().queue.drain()));
    await pick(actors, who).phone.workspace().cache.reloadAll();
  },
  pause: (scene, who, what) => sleep(what),
};

export const CORRECTING_WORK = {
  recall: correction('recall', stafferOf),
  unassign: correction('unassign', supervisorOf),
  release: correction('release', supervisorOf, (actor, meter, what) => ({ cancelJob: what % 4 === 0 })),
  pair: correction('pair', supervisorOf, (actor, meter, what) => {
    const job = pick(shownTo(actor, 'waiting'), what);
    return job && { jobId: job.id };
  }),
  changeMeter: correction('change_meter', supervisorOf, (actor, meter, what) => {
    const fits = (other) =>
      other !== meter && mayTake(actor, other, 'change_meter') && !objectionToReplacement(meter, other);
    const other = pick(shownTo(actor, 'meters').filter(fits), what);
    return other && { replacement: other.serial, replacementVersion: other.version };
  }),
  withdraw: correction('withdraw', (scene, who) => (who % 3 ? supervisorOf : stafferOf)(scene, who)),
  reinstate: correction('reinstate', stafferOf),
  // An allocation names no version, so there is none to note.
  allocate(scene, who, what) {
    const { commands } = stafferOf(scene, who).phone.workspace();
    const meter = pick(
      shownTo(stafferOf(scene, who), 'meters').filter(({ status, withdrawn }) => status === 'registered' && !withdrawn),
      what,
    );
    if (meter) stafferOf(scene, who).underWay.push(commands.allocate([meter.serial], scene.company.id).catch(() => {}));
  },
};
