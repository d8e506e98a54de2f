import { dayIn, shiftDay, timeIn } from './days.js';
import { DAY, HOUR, MINUTE, THRESHOLDS } from './limits.js';
import { inviteHasExpired } from './people.js';
import { countOf, OPEN_STATUSES, plural, UNFINISHED_STATUSES } from './vocabulary.js';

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
  ];
  return reasons.flatMap(([kind, urgent, applies, text], rank) =>
    applies ? { kind, rank, urgent, text: text() } : [],
  );
}

/** What a supervisor should know before taking these meters from their holder. */
export function handoverWarnings(holder, meters) {
  const started = meters.filter(({ status }) => status === 'in_progress').length;
  const onPhone = meters.some(({ status, deliveredAt }) => OPEN_STATUSES.includes(status) && deliveredAt);
  const { displayName, presence } = holder;
  return [
    started &&
      `${displayName} has started ${started === meters.length ? plural(started, 'job') : `${started} of these`}.`,
    onPhone && presence.unsent && `${displayName}’s phone last reported ${plural(presence.unsent, 'unsent action')}.`,
    onPhone && !presence.unsent && !presence.online && `${displayName}’s phone is offline and may hold unsent work.`,
  ].filter(Boolean);
}
