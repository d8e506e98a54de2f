import { dayIn, shiftDay, timeIn } from './days.js';
import { HOUR, MINUTE } from './limits.js';

/** `days` run from 1, Monday, to 7. `to` may be 24:00. */
export const USUAL_HOURS = { days: [1, 2, 3, 4, 5], from: '08:00', to: '17:00' };
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

// No threshold is near this much working time.
const DAYS_COUNTED = 14;

export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** `offUntil` is the last day off. */
export const isOff = ({ offUntil }, day) => Boolean(offUntil) && day <= offUntil;

const asIfUtc = (day, time) => Date.parse(day) + time.slice(0, 2) * HOUR + time.slice(3) * MINUTE;

// A board asks for the same few moments for each of its rows.
const moments = new Map();

/** The moment at which the utility's clocks show `time` on `day`. */
export function momentAt(day, time, timeZone) {
  const key = `${day} ${time} ${timeZone}`;
  if (!moments.has(key)) {
    const wanted = asIfUtc(day, time);
    const closer = (guess) => guess + wanted - asIfUtc(dayIn(guess, timeZone), timeIn(guess, timeZone));
    // Twice, in case the clocks change between the first guess and the answer.
    moments.set(key, closer(closer(wanted)));
  }
  return moments.get(key);
}

/** When work `opens` and `closes` on a day, or null if it is no working day. */
export const shiftOn = (day, { days, from, to }, timeZone) =>
  days.includes(weekdayOf(day)) ? { opens: momentAt(day, from, timeZone), closes: momentAt(day, to, timeZone) } : null;

/** The milliseconds of working time from `since` until `now`, which falls on `today`. */
export function workingTime(since, { now, today, hours, timeZone }) {
  let total = 0;
  for (let back = 0; back < DAYS_COUNTED; back += 1) {
    const shift = shiftOn(shiftDay(today, -back), hours, timeZone);
    if (shift) total += Math.max(0, Math.min(now, shift.closes) - Math.max(since, shift.opens));
    if (shift?.opens <= since) break;
  }
  return total;
}

/** The times until which a reason can be called handled: two whole hours soon, and the next working day's start. */
export function handledChoices(now, hours = USUAL_HOURS, timeZone) {
  const soon = now + 90 * MINUTE;
  const onTheHour = momentAt(dayIn(soon, timeZone), `${timeIn(soon, timeZone).slice(0, 2)}:00`, timeZone);
  const today = dayIn(now, timeZone);
  const { opens } = WEEKDAYS.map((_, ahead) => shiftOn(shiftDay(today, ahead + 1), hours, timeZone)).find(Boolean);
  return [...new Set([onTheHour, onTheHour + 2 * HOUR, opens])].map((moment) => new Date(moment).toISOString());
}

export function hoursInWords({ days, from, to }) {
  const names = days.map((day) => WEEKDAYS[day - 1].slice(0, 3));
  const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return `${isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ')}, ${from}–${to}`;
}
