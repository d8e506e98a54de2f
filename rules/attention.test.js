import { expect, test } from 'vitest';
import { handoverWarnings, isOverdue } from './attention.js';
import { HOUR } from './limits.js';

const NOW = Date.parse('2030-05-03T12:00:00Z');
const ago = (ms) => new Date(NOW - ms).toISOString();

test('only an open job is overdue, from the day after its date', () => {
  const overdue = (status, plannedDate) => isOverdue({ status, plannedDate }, '2030-05-03');
  expect(overdue('assigned', '2030-05-02')).toBe(true);
  expect([overdue('assigned', '2030-05-03'), overdue('assigned', null), overdue('failed', '2030-05-02')]).toEqual([
    false,
    false,
    false,
  ]);
});

test('a handover warns of started jobs, and of a phone that may hold unsent work', () => {
  const warnings = (presence, ...meters) => handoverWarnings([[{ displayName: 'Ife', presence }, meters]]);
  const onPhone = { status: 'assigned', deliveredAt: ago(HOUR) };
  expect(warnings({ online: true }, onPhone)).toEqual([]);
  expect(warnings({ online: false }, { ...onPhone, deliveredAt: null })).toEqual([]);
  expect(warnings({ online: false }, onPhone)).toEqual(['Ife’s phone is offline and may hold unsent work.']);
  expect(warnings({ unsent: 2 }, onPhone, { ...onPhone, status: 'in_progress' })).toEqual([
    'Ife has started 1 of these.',
    'Ife’s phone last reported 2 unsent actions.',
  ]);
  const midJob = (displayName) => [{ displayName, presence: {} }, [{ ...onPhone, status: 'in_progress' }]];
  expect(handoverWarnings([midJob('Ife'), midJob('Jide')])).toEqual([
    'Jobs have been started by Ife, Jide.',
    'The phones of Ife, Jide are offline and may hold unsent work.',
  ]);
});
