import { expect, test } from 'vitest';
import { captureTime, minutesOnSite, wasSentLate } from './capture.js';

const ASSIGNMENT = '2030-04-30T08:00:00.000Z';
const ARRIVAL = '2030-05-01T12:00:00.000Z';

test.each([
  ['offline work keeps its time, in UTC', '2030-05-01T10:00:00+01:00', '2030-05-01T09:00:00.000Z', true],
  ['no time is the arrival', null, ARRIVAL, true],
  ['a clock a little ahead is capped', '2030-05-01T12:02:00Z', ARRIVAL, true],
  ['a clock far ahead is not trusted', '2030-05-01T12:02:01Z', ARRIVAL, false],
  ['the moment of the assignment is believed', ASSIGNMENT, ASSIGNMENT, true],
  ['a time before the assignment counts on arrival', '2030-04-30T07:59:59Z', ARRIVAL, false],
  ['a clock that was reset is not trusted', '1970-01-01T00:00:00Z', ARRIVAL, false],
])('%s', (_, claimed, at, trusted) => {
  expect(captureTime(claimed, ASSIGNMENT, ARRIVAL)).toEqual({ at, trusted });
});

test('time on site needs two trusted times, in order', () => {
  const [start, end] = ['2030-05-01T11:19:40Z', ARRIVAL].map((at) => ({ at, trusted: true }));
  expect(minutesOnSite(start, end)).toBe(40);
  expect(minutesOnSite(end, start)).toBeNull();
  expect(minutesOnSite({ ...start, trusted: false }, end)).toBeNull();
  expect(minutesOnSite(start, { ...end, trusted: false })).toBeNull();
});

test('work was sent late after more than two minutes', () => {
  expect(wasSentLate('2030-05-01T11:58:00Z', ARRIVAL)).toBe(false);
  expect(wasSentLate('2030-05-01T11:57:59Z', ARRIVAL)).toBe(true);
});
