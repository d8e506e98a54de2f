import { listInWords } from './batches.js';
import { dayIn, shiftDay, timeIn } from './days.js';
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

/** Why an installer needs their supervisor, most urgent first: `{ kind, rank, urgent, text }`. */
export function attentionFor(installer, now, timeZone) {
  const { status, counts, presence, workload } = installer;
  const held = countOf(counts, UNFINISHED_STATUSES);
  if (status === 'disabled' && !held && !workload.refused) return [];
  const away = status === 'active' && !presence.online;
  const silent = !presence.lastContactAt || now - Date.parse(presence.lastContactAt) > THRESHOLDS.silentMs;
  const reasons = [
    ['disabled', true, status === 'disabled' && held, () => `Disabled, holds ${plural(held, 'meter')}`],
    ['refused', true, workload.refused, () => plural(workload.refused, 'refused record')],
    [
      'stuck',
      true,
      isStuck(workload.longestStartedAt, now),
      () => `On one job for ${spanInWords(now - Date.parse(workload.longestStartedAt))}`,
    ],
    [
      'silent',
      true,
      away && silent && countOf(counts, OPEN_STATUSES),
      () => silenceInWords(presence.lastContactAt, now, timeZone),
    ],
    ['overdue', false, workload.overdue, () => `${workload.overdue} overdue`],
    ['rejected', false, counts.rejected, () => `${counts.rejected} rejected`],
    ['failed', false, counts.failed, () => `${counts.failed} failed`],
    ['undelivered', false, away && workload.undelivered, () => `${workload.undelivered} not on the phone yet`],
    ['invite', false, inviteHasExpired(installer, now), () => 'Invite expired'],
    ['mail', false, ['failed', 'refused'].includes(installer.inviteMail), () => 'Invite not mailed'],
  ];
  return reasons.flatMap(([kind, urgent, applies, text], rank) =>
    applies ? { kind, rank, urgent, text: text() } : [],
  );
}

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
