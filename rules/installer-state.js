import { dayIn, shiftDay } from './days.js';
import { DAY, HOUR, MINUTE } from './limits.js';
import { inviteHasExpired } from './people.js';
import { countOf, OPEN_STATUSES, plural } from './vocabulary.js';
import { isOff, momentAt, shiftOn, USUAL_HOURS, weekdayOf, WEEKDAYS, workingTime } from './working-time.js';

// A phone in a pocket drops its connection, so a short silence says nothing.
const OUT_OF_CONTACT_MS = 30 * MINUTE;
const BETWEEN_JOBS_MS = 20 * MINUTE;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** An open job is left today when it is started, or planned for today or earlier. */
export const isLeftToday = ({ status, plannedDate }, today) =>
  status === 'in_progress' || (status === 'assigned' && Boolean(plannedDate) && plannedDate <= today);

/** To the minute for as long as minutes matter. */
export function durationInWords(ms) {
  if (ms < 2 * HOUR) return `${Math.max(0, Math.floor(ms / MINUTE))} min`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h` : plural(Math.floor(ms / DAY), 'day');
}

export function offInWords(offUntil, today) {
  if (offUntil === today) return 'Off today';
  if (offUntil < shiftDay(today, 7)) return `Off until ${WEEKDAYS[weekdayOf(offUntil) - 1]}`;
  const [, month, day] = offUntil.split('-').map(Number);
  return `Off until ${day} ${MONTHS[month - 1]}`;
}

/** What an installer's state, and their reasons for attention, are both judged from. Spans are in working time. */
export function standingOf(installer, now, timeZone) {
  const { status, former, offUntil, presence, workload, workingHours: hours = USUAL_HOURS } = installer;
  const { doneToday = 0, failedToday = 0, leftToday = 0, undated = 0 } = workload;
  const today = dayIn(now, timeZone);
  const shift = shiftOn(today, hours, timeZone);
  const off = isOff(installer, today);
  const onDuty = status === 'active' && !former && !off && shift?.opens <= now && now < shift.closes;
  const dayAfter = (day) => momentAt(shiftDay(day, 1), '00:00', timeZone);

  // The rest of an earlier day on which they were heard is no silence: they may have finished early.
  function silence() {
    if (presence.online || !onDuty) return 0;
    if (!presence.lastContactAt) return Infinity;
    const heardOn = dayIn(presence.lastContactAt, timeZone);
    const since = heardOn < today ? dayAfter(heardOn) : Date.parse(presence.lastContactAt);
    return workingTime(Math.max(since, offUntil ? dayAfter(offUntil) : 0), { now, today, hours, timeZone });
  }

  const silentMs = silence();
  return {
    today,
    shift,
    off,
    onDuty,
    silentMs,
    // Work that waits on the phone has been done, though the server cannot say what it is.
    isKnown: silentMs <= OUT_OF_CONTACT_MS && !presence.unsent,
    visits: doneToday + failedToday,
    toDo: leftToday + undated,
    idleMs: onDuty ? now - Math.max(shift.opens, Date.parse(workload.lastVisitAt) || 0) : 0,
  };
}

/** What an installer is doing, for how long and where: `{ kind, text }`. */
export function stateOf(installer, now, timeZone) {
  const { status, former, offUntil, counts, presence, workload } = installer;
  const state = (kind, text, place) => ({ kind, text: place ? `${text}, ${place}` : text });
  if (former) return state('inactive', 'No longer an installer here');
  if (status === 'disabled') return state('inactive', 'Disabled');
  if (status === 'invited')
    return state('inactive', inviteHasExpired(installer, now) ? 'Never signed in' : 'Invite pending');

  const { today, off, onDuty, isKnown, visits, toDo, idleMs } = standingOf(installer, now, timeZone);
  const startedAt = workload.latestStartedAt ?? workload.longestStartedAt;
  if (off) return state('off', offInWords(offUntil, today));
  if (startedAt) return state('on_job', `On a job ${durationInWords(now - Date.parse(startedAt))}`, workload.place);
  if (!('leftToday' in workload)) return state('out_of_contact', 'Not known');
  if (visits && !toDo) return state('finished', 'Finished', workload.place);
  if (!toDo) return state('no_jobs', countOf(counts, OPEN_STATUSES) ? 'No jobs today' : 'No jobs');
  if (!onDuty) return state('after_hours', 'Outside working hours');
  if (!isKnown) return presence.online ? state('between', 'Sending work') : state('out_of_contact', 'Out of contact');
  if (!visits) return state('not_started', 'Not started');
  if (idleMs < BETWEEN_JOBS_MS) return state('between', `Between jobs ${durationInWords(idleMs)}`, workload.place);
  return state('idle', `Idle ${durationInWords(idleMs)}`, workload.place);
}
