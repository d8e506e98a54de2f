import { expect, test } from 'vitest';
import { trackRecord } from './track-record.js';

const recordOf = (measure, counts) =>
  trackRecord(
    ['2030-05-01', '2030-05-02'],
    Object.entries(counts).map(([detail, count]) => ({ measure, detail, count })),
  );

test('a pass rate needs three reviews', () => {
  expect(recordOf('first_review', { rejected: 2 })).toMatchObject({ reviewed: 2, passRate: null });
  expect(recordOf('first_review', { rejected: 3 }).passRate).toBe(0);
  expect(recordOf('first_review', { rejected: 1, verified: 3 })).toMatchObject({ firstTimePasses: 3, passRate: 0.75 });
});

test.each([
  [{ 30: 2 }, null],
  [{ 9: 1, 20: 1, 100: 1 }, 20],
  [{ 10: 2, 25: 1, 600: 1 }, 17.5],
  [{ 0: 3, 50: 2 }, 0],
])('the median of %j minutes is %s', (visits, median) => {
  expect(recordOf('minutes', visits).medianMinutes).toBe(median);
});

test('a day with no installs is zero', () => {
  expect(recordOf('installed', { '2030-05-02': 4 }).installsPerDay.map(({ count }) => count)).toEqual([0, 4]);
});

test('failure reasons come commonest first, each with its side', () => {
  expect(recordOf('failed', { customer_absent: 1, meter_faulty: 2 }).failureReasons).toEqual([
    { reason: 'meter_faulty', side: 'ours', count: 2 },
    { reason: 'customer_absent', side: 'customer', count: 1 },
  ]);
});
