import { expect, test } from 'vitest';
import { countByModel, dayOfStops, nextStop } from './stops.js';

const at = (time) => time && new Date(`2031-03-07T${time}Z`).toISOString();
const visit = (serial, status, from, to, more) => ({
  serial,
  status,
  startedAt: at(from),
  finishedAt: at(to),
  ...more,
});
const planned = (serial, plannedDate) => visit(serial, 'assigned', null, null, { plannedDate });
const figures = (stops) => dayOfStops(stops).map((stop) => [stop.number, stop.serial, stop.minutes, stop.gapMinutes]);

test('a day runs in the order of its work, whatever order it arrived in', () => {
  const stops = [
    planned('UNDATED', null),
    visit('THIRD', 'in_progress', '11:00', null),
    planned('TODAY', '2031-03-07'),
    visit('SECOND', 'failed', '09:05', '09:15'),
    planned('OVERDUE', '2031-03-03'),
    visit('FIRST', 'verified', '08:00', '08:40'),
  ];
  expect(figures(stops)).toEqual([
    [1, 'FIRST', 40, null],
    [2, 'SECOND', 10, 25],
    [3, 'THIRD', null, 105],
    [4, 'OVERDUE', null, null],
    [5, 'TODAY', null, null],
    [6, 'UNDATED', null, null],
  ]);
  expect(nextStop(dayOfStops(stops)).serial).toBe('OVERDUE');
});

test('a gap starts when the last of several overlapping visits ends', () => {
  const stops = [
    visit('LONG', 'installed', '08:00', '10:00'),
    visit('WITHIN', 'installed', '08:30', '09:00'),
    visit('AFTER', 'installed', '10:10', '10:30'),
  ];
  expect(dayOfStops(stops).map(({ gapMinutes }) => gapMinutes)).toEqual([null, null, 10]);
});

test('a wrong clock gives no start, time on site or gap', () => {
  const stops = [
    visit('GOOD', 'installed', '08:00', '08:30'),
    visit('KNOWN', 'installed', '09:00', '12:00', { wrongClock: true }),
    visit('BACKWARDS', 'failed', '14:00', '13:00'),
  ];
  expect(dayOfStops(stops).slice(1)).toMatchObject(Array(2).fill({ startedAt: null, minutes: null, gapMinutes: null }));
});

test('meters are counted by model', () => {
  expect(countByModel(['B', 'constructor', 'A', 'B'].map((model) => ({ model })))).toEqual([
    { model: 'B', count: 2 },
    { model: 'A', count: 1 },
    { model: 'constructor', count: 1 },
  ]);
});
