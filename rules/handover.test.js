import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstDayOf, HANDOVER, jobsToKeep, proposeSplit } from './handover.js';

const kmNorth = (km) => ({ lat: 6 + km / 111.195, lng: 3 });
const jobsAt = (...kms) => kms.map((km, index) => ({ serial: `M${index}`, customer: kmNorth(km) }));
const colleague = (uid, km, load = 0) => ({ uid, load, place: km === null ? null : kmNorth(km) });

function takersOf(jobs, colleagues) {
  const split = proposeSplit(jobs, colleagues);
  return jobs.map(({ serial }) => split.get(serial)).join('');
}

test.each([
  ['each takes the jobs near them', [0, 20, 1, 21], [colleague('A', 0), colleague('B', 20)], 'ABAB'],
  ['a busy neighbour gives way to a free one', [0, 0.1], [colleague('A', 0, 6), colleague('B', 5)], 'BB'],
  ['but not to one who is far away', [0, 0.1], [colleague('A', 0, 6), colleague('B', 30)], 'AA'],
  ['loads are evened out', [0.1, 0.2, 0.3, 0.4], [colleague('A', -0.5, 2), colleague('B', 0)], 'BBBA'],
  ['no position counts as 10 km', [9, -40], [colleague('A', 0), colleague('B', null)], 'AB'],
  ['nobody takes anything when there is nobody', [0], [], ''],
])('%s', (_, kms, colleagues, takers) => {
  expect(takersOf(jobsAt(...kms), colleagues)).toBe(takers);
});

test('every job gets one of the colleagues, who are left as they were', () => {
  const km = fc.integer({ min: -50, max: 50 });
  const people = fc.array(fc.tuple(fc.option(km), fc.nat(20)), { minLength: 1, maxLength: 12 });
  const property = fc.property(fc.array(km), people, (kms, drawn) => {
    const colleagues = drawn.map(([at, load], index) => Object.freeze(colleague(index, at, load)));
    const split = proposeSplit(jobsAt(...kms), colleagues);
    expect([...split.values()].filter((uid) => colleagues[uid])).toHaveLength(kms.length);
  });
  fc.assert(property, { seed: 20270107 });
});

test('5,000 jobs go to the best few of 1,000 colleagues', () => {
  const jobs = jobsAt(...Array.from({ length: 5000 }, (_, index) => index / 5000));
  const colleagues = Array.from({ length: 1000 }, (_, index) => colleague(index, 1000 - index));
  const split = proposeSplit(jobs, colleagues);
  expect(split.size).toBe(5000);
  expect(new Set(split.values())).toEqual(new Set(colleagues.slice(-HANDOVER.mostTakers).map(({ uid }) => uid)));
});

test.each([
  [['2027-01-12', '2027-01-09'], '2027-01-09'],
  [['2027-01-12', '2027-01-01'], '2027-01-07'],
  [['2027-01-12', null], '2027-01-07'],
  [[], '2027-01-07'],
])('on 7 January, jobs planned for %j begin on %s', (days, first) => {
  const jobs = days.map((plannedDate) => ({ plannedDate }));
  expect(firstDayOf(jobs, '2027-01-07')).toBe(first);
});

test.each([
  [1, 'ACD'],
  [2, 'CD'],
  [9, 'D'],
])('someone who is %i behind keeps the job in hand, and the oldest', (shortfall, kept) => {
  const jobs = [
    { serial: 'A', status: 'assigned', plannedDate: '2025-05-08' },
    { serial: 'B', status: 'assigned', plannedDate: '2025-05-08' },
    { serial: 'C', status: 'assigned', plannedDate: '2025-05-07' },
    { serial: 'D', status: 'in_progress', plannedDate: null },
  ];
  expect(jobsToKeep(jobs, shortfall).map(({ serial }) => serial)).toEqual([...kept]);
});
