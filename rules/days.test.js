import { expect, test } from 'vitest';
import { dayIn, daysEnding, isTimeZone, timeIn } from './days.js';

test.each([
  ['2030-12-31T22:59:59Z', 'Africa/Lagos', '2030-12-31 23:59'],
  ['2030-12-31T23:00:00Z', 'Africa/Lagos', '2031-01-01 00:00'],
  ['2030-01-01T18:15:00Z', 'Asia/Kathmandu', '2030-01-02 00:00'],
  ['2030-01-01T04:30:00Z', 'America/New_York', '2029-12-31 23:30'],
  ['2030-07-01T04:30:00Z', 'America/New_York', '2030-07-01 00:30'],
])('%s in %s is %s', (moment, zone, wallClock) => {
  expect(`${dayIn(moment, zone)} ${timeIn(moment, zone)}`).toBe(wallClock);
});

test('a period runs up to its last day, leap days included', () => {
  expect(daysEnding('2028-03-01', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('a town is not a time zone', () => {
  expect(['Africa/Lagos', 'Lagos', ''].map(isTimeZone)).toEqual([true, false, false]);
});
