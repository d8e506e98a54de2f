import { listInWords } from './batches.js';
import { dayIn, shiftDay, timeIn } from './days.js';
import { standingOf } from './installer-state.js';
import { DAY, HOUR, MINUTE, THRESHOLDS } from './limits.js';
import { inviteHasExpired } from './people.js';
import { countOf, OPEN_STATUSES, plural, UNFINISHED_STATUSES } from './vocabulary.js';

const NAMES_SHOWN = 2;

export function spanInWords(ms) {
  if (ms < HOUR) return `${Math.max(0, Math.floor(ms / MINUTE))} min`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h` : plural(Math.floor(ms / DAY), 'day');
}

export const isStuck = (startedAt, now) => Boolean(startedAt) && now - Date.parse(startedAt) > THRESHOLDS.stuckMs;

export const isOverdue = ({ status, plannedDate }, today) =>
  OPEN_STATUSES.includes(status) && Boolean(plannedDate) && plannedDate < today;

function silenceInWords(lastContactAt, now, timeZone) {
  if (!lastContactAt) return 'No contact yet';
  const [day, today] = [lastContactAt, now].map((moment) => dayIn(moment, timeZone));
  if (day === today) return `No contact since ${timeIn(lastContactAt, timeZone)}`;
  if (day === shiftDay(today, -1)) return 'No contact since yesterday';
  return `No contact for ${plural((Date.parse(today) - Date.parse(day)) / DAY, 'day')}`;
}

/** How many of today's jobs, beyond those in hand, they will not reach at their usual pace. */
function shortfallOf({ counts, workload: { leftToday, usualVisits } }, { opens, closes }, now) {
  if (!usualVisits) return 0;
  const reachable = Math.ceil((usualVisits * (closes - now)) / (closes - opens));
  return Math.max(0, leftToday - (counts.in_progress ?? 0) - reachable);
}

const BACKLOG_WORDS = {
  overdue: (count) => `${count.toLocaleString('en')} overdue`,
  undelivered: (count) => `${count.toLocaleString('en')} not on the phone yet`,
};

/** What a profile lists at any hour, though it asks for attention only in working time. */
export const backlogOf = ({ workload }) =>
  Object.entries(BACKLOG_WORDS).flatMap(([kind, inWords]) =>
    workload[kind] ? { kind, text: inWords(workload[kind]) } : [],
  );

/** Most urgent first. */
export const REASON_KINDS = [
  ...['disabled', 'refused', 'handover', 'stuck', 'silent'],
  ...['idle', 'late', 'no_work', 'behind', 'overdue', 'undelivered', 'invite', 'mail'],
];
const LAST_URGENT = REASON_KINDS.indexOf('silent');

/** By kind: how bad it is (nothing, if it does not apply), its words, and when this spell of it began. */
function weigh(installer, now, timeZone) {
  const { status, counts, presence, workload } = installer;
  const { shift, off, onDuty, silentMs, isKnown, visits, toDo, idleMs } = standingOf(installer, now, timeZone);
  const { longestStartedAt, lastVisitAt, lastAssignedAt } = workload;
  const silent = silentMs > THRESHOLDS.silentMs;
  const justAssigned = now - Date.parse(lastAssignedAt) < THRESHOLDS.settingOffMs;
  const couldStart = onDuty && !longestStartedAt && !justAssigned && !silent;
  // A page saved by the first release does not say what is left.
  const hasNoWork = onDuty && !toDo && 'leftToday' in workload;
  return {
    disabled: [
      status === 'disabled' && countOf(counts, UNFINISHED_STATUSES),
      (held) => `Disabled, holds ${plural(held, 'meter')}`,
    ],
    refused: [workload.refused, (count) => `${plural(count, 'meter')} may be on a wall`],
    handover: [status === 'active' && off && workload.leftWhileOff, (count) => `${plural(count, 'job')} to hand over`],
    stuck: [
      status === 'active' && !off && isStuck(longestStartedAt, now) && counts.in_progress,
      () => `On one job for ${spanInWords(now - Date.parse(longestStartedAt))}`,
      longestStartedAt,
    ],
    silent: [silent && toDo, () => silenceInWords(presence.lastContactAt, now, timeZone), presence.lastContactAt],
    idle: [
      couldStart && visits && isKnown && idleMs > THRESHOLDS.idleMs && toDo,
      (count) => `Idle with ${plural(count, 'job')} to do`,
      lastVisitAt,
    ],
    late: [
      couldStart && !visits && !presence.unsent && idleMs > THRESHOLDS.lateMs && toDo,
      () => (isKnown ? 'Late to start' : 'No start reported'),
    ],
    no_work: [
      hasNoWork && shift.closes - now > THRESHOLDS.worthAssigningMs,
      () => (visits ? 'Out of work' : 'No work today'),
      lastVisitAt,
    ],
    behind: [
      onDuty && isKnown && shortfallOf(installer, shift, now),
      (count) => `Unlikely to finish ${plural(count, 'job')}`,
    ],
    overdue: [onDuty && workload.overdue, BACKLOG_WORDS.overdue],
    undelivered: [
      onDuty && toDo && !presence.online && !justAssigned && workload.undelivered,
      BACKLOG_WORDS.undelivered,
    ],
    invite: [inviteHasExpired(installer, now), () => 'Invite expired'],
    mail: [['failed', 'refused'].includes(installer.inviteMail), () => 'Invite not mailed'],
  };
}

/**
 * Every reason that applies, most urgent first: `{ kind, rank, urgent, level, text, handled }`. A supervisor's mark,
 * `handled`, holds until its time, unless the level has risen or a new spell has begun.
 */
export function reasonsFor(installer, now, timeZone) {
  const weighed = weigh(installer, now, timeZone);
  return REASON_KINDS.flatMap((kind, rank) => {
    const [weight, inWords, since] = weighed[kind];
    if (!weight) return [];
    const level = Number(weight);
    const holds = (mark) => now < Date.parse(mark.until) && level <= mark.level && !(since > mark.at);
    const handled = installer.handled?.find((mark) => mark.kind === kind && holds(mark)) ?? null;
    return { kind, rank, urgent: rank <= LAST_URGENT, level, text: inWords(level), handled };
  });
}

/** Why an installer needs their supervisor now. */
export const attentionFor = (installer, now, timeZone) =>
  reasonsFor(installer, now, timeZone).filter(({ handled }) => !handled);

/** What a supervisor should know before taking meters from their holders. `holdings` are `[holder, meters]` pairs. */
export function handoverWarnings(holdings) {
  const started = (meters) => meters.filter(({ status }) => status === 'in_progress').length;
  const onPhone = (meters) => meters.some(({ status, deliveredAt }) => OPEN_STATUSES.includes(status) && deliveredAt);
  function warn(applies, ofOne, ofSeveral) {
    const concerned = holdings.filter(([{ presence }, meters]) => applies(presence, meters));
    if (concerned.length < 2) return concerned.map(([holder, meters]) => ofOne(holder, meters));
    return ofSeveral(
      listInWords(
        concerned.map(([{ displayName }]) => displayName),
        NAMES_SHOWN,
      ),
    );
  }
  return [
    warn(
      (presence, meters) => started(meters),
      ({ displayName }, meters) =>
        `${displayName} has started ${started(meters) === meters.length ? plural(meters.length, 'job') : `${started(meters)} of these`}.`,
      (names) => `Jobs have been started by ${names}.`,
    ),
    warn(
      ({ unsent }, meters) => unsent && onPhone(meters),
      ({ displayName, presence }) =>
        `${displayName}’s phone last reported ${plural(presence.unsent, 'unsent action')}.`,
      (names) => `Unsent work was last reported by ${names}.`,
    ),
    warn(
      ({ unsent, online }, meters) => !unsent && !online && onPhone(meters),
      ({ displayName }) => `${displayName}’s phone is offline and may hold unsent work.`,
      (names) => `The phones of ${names} are offline and may hold unsent work.`,
    ),
  ].flat();
}
