import { DAY } from './limits.js';

// Building a formatter costs far more than using one.
const formatters = new Map();

function wallClock(moment, timeZone) {
  if (!formatters.has(timeZone)) {
    const two = '2-digit';
    const fields = { year: 'numeric', month: two, day: two, hour: two, minute: two, hourCycle: 'h23' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-GB', { timeZone, ...fields }));
  }
  const [day, month, year, hour, minute] = formatters.get(timeZone).format(new Date(moment)).match(/\d+/g);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The plain date (`2027-01-31`) on which a moment falls in the utility's time zone. */
export const dayIn = (moment, timeZone) => wallClock(moment, timeZone).day;

export const timeIn = (moment, timeZone) => wallClock(moment, timeZone).time;

export const shiftDay = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const daysEnding = (lastDay, count) =>
  Array.from({ length: count }, (_, index) => shiftDay(lastDay, index + 1 - count));

export function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
