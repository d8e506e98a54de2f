import { expect, test } from 'vitest';
import { attentionFor, handoverWarnings, isOverdue } from './attention.js';
import { DAY, HOUR } from './limits.js';

const NOW = Date.parse('2030-05-03T12:00:00Z');
const ago = (ms) => new Date(NOW - ms).toISOString();
const awayFor = (ms) => ({ counts: { assigned: 1 }, presence: { online: false, lastContactAt: ms && ago(ms) } });

test.each([
  [{}, []],
  [{ workload: { longestStartedAt: ago(2 * HOUR) } }, []],
  [
    { workload: { longestStartedAt: ago(3 * HOUR), overdue: 3 }, counts: { failed: 1 } },
    ['On one job for 3 h', '3 overdue', '1 failed'],
  ],
  [awayFor(4 * HOUR), []],
  [awayFor(5 * HOUR), ['No contact since 08:00']],
  [awayFor(13 * HOUR + 1), ['No contact since yesterday']],
  [awayFor(3 * DAY), ['No contact for 3 days']],
  [awayFor(null), ['No contact yet']],
  [{ ...awayFor(3 * DAY), counts: { verified: 9 } }, []],
  [{ workload: { undelivered: 2 } }, []],
  [{ ...awayFor(HOUR), workload: { undelivered: 2 } }, ['2 not on the phone yet']],
  [{ ...awayFor(3 * DAY), status: 'disabled', counts: { assigned: 12 } }, ['Disabled, holds 12 meters']],
  [{ status: 'disabled', counts: { verified: 9 } }, []],
  [{ status: 'disabled', workload: { refused: 1 } }, ['1 refused record']],
  [{ status: 'invited', inviteExpiresAt: ago(-1) }, []],
  [{ status: 'invited', inviteExpiresAt: ago(0) }, ['Invite expired']],
])('%j needs attention for %j', (state, reasons) => {
  const installer = { status: 'active', counts: {}, presence: { online: true }, workload: {}, ...state };
  expect(attentionFor(installer, NOW, 'Africa/Lagos').map(({ text }) => text)).toEqual(reasons);
});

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
