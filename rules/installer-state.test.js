import { describe, expect, test } from 'vitest';
import { attentionFor, reasonsFor } from './attention.js';
import { isLeftToday, stateOf } from './installer-state.js';
import { HOUR } from './limits.js';
import { handledChoices, hoursInWords, momentAt, USUAL_HOURS, workingTime } from './working-time.js';

const LAGOS = 'Africa/Lagos';
const DAYS = { Wed: '2030-05-01', Thu: '2030-05-02', Fri: '2030-05-03', Sat: '2030-05-04', Mon: '2030-05-06' };
const at = (words) => new Date(`${DAYS[words.slice(0, 3)]}T${words.slice(4)}+01:00`).toISOString();
const heard = (words) => ({ presence: { online: false, lastContactAt: words && at(words) } });

/** Online, with three jobs left, in a company that works Monday to Friday from 08:00 to 17:00. */
const person = (workload, more) => ({
  status: 'active',
  counts: { assigned: 3 },
  presence: { online: true },
  workload: { leftToday: 3, ...workload },
  ...more,
});
const visited = (words, more) => ({ doneToday: 1, lastVisitAt: at(words), place: 'Ikeja', ...more });
const onJob = (words, workload, more) =>
  person(
    { longestStartedAt: at(words), latestStartedAt: at(words), place: 'Ikeja', ...workload },
    { counts: { assigned: 2, in_progress: 1 }, ...more },
  );
const NOTHING = { leftToday: 0 };
const ALWAYS = { workingHours: { days: [1, 2, 3, 4, 5, 6, 7], from: '00:00', to: '24:00' } };
const textsAt = (installer, words) => attentionFor(installer, Date.parse(at(words)), LAGOS).map(({ text }) => text);

// prettier-ignore
test.each([
  ['Fri 10:25', onJob('Fri 10:00'), 'On a job 25 min, Ikeja', []],
  ['Fri 12:00', onJob('Fri 10:00'), 'On a job 2 h, Ikeja', []],
  ['Fri 19:00', onJob('Fri 16:00'), 'On a job 3 h, Ikeja', ['On one job for 3 h']],
  ['Fri 13:10', onJob('Fri 10:00', { latestStartedAt: at('Fri 13:00') }), 'On a job 10 min, Ikeja', ['On one job for 3 h']],

  ['Fri 10:19', person(visited('Fri 10:00')), 'Between jobs 19 min, Ikeja', []],
  ['Fri 11:00', person(visited('Fri 10:00')), 'Idle 60 min, Ikeja', []],
  ['Fri 11:10', person(visited('Fri 10:00')), 'Idle 70 min, Ikeja', ['Idle with 3 jobs to do']],
  ['Fri 11:10', person(visited('Fri 10:00', { ...NOTHING, undated: 9 })), 'Idle 70 min, Ikeja', ['Idle with 9 jobs to do']],
  ['Fri 11:10', person(visited('Fri 10:00', { lastAssignedAt: at('Fri 11:00') })), 'Idle 70 min, Ikeja', []],
  ['Fri 08:30', person(visited('Fri 06:00')), 'Idle 30 min, Ikeja', []],
  ['Fri 17:00', person(visited('Fri 10:00')), 'Outside working hours', []],
  // Work that has not arrived yet is never called idleness.
  ['Fri 12:00', person(visited('Fri 10:00'), heard('Fri 10:00')), 'Out of contact', []],
  ['Fri 12:00', person(visited('Fri 10:00'), { presence: { online: true, unsent: 2 } }), 'Sending work', []],

  ['Fri 07:59', person(), 'Outside working hours', []],
  ['Fri 09:30', person(), 'Not started', []],
  ['Fri 09:40', person(), 'Not started', ['Late to start']],
  ['Fri 08:31', person({}, heard('Thu 11:00')), 'Out of contact', []],
  ['Fri 12:00', person({}, heard('Thu 17:00')), 'Out of contact', ['No start reported']],
  ['Fri 12:01', person({}, heard('Thu 17:00')), 'Out of contact', ['No contact since yesterday']],
  ['Fri 13:01', person({}, heard('Fri 09:00')), 'Out of contact', ['No contact since 09:00']],
  ['Fri 08:00', person({}, heard('Wed 17:00')), 'Out of contact', ['No contact for 2 days']],
  ['Fri 08:00', person({}, heard(null)), 'Out of contact', ['No contact yet']],
  ['Fri 09:00', person({ undelivered: 2 }), 'Not started', []],
  ['Fri 09:00', person({ undelivered: 2 }, heard('Fri 08:00')), 'Out of contact', ['2 not on the phone yet']],

  ['Sat 14:00', person({ overdue: 3 }, heard('Fri 16:00')), 'Outside working hours', []],
  ['Mon 08:20', person({ overdue: 3 }, heard('Fri 16:00')), 'Not started', ['3 overdue']],
  ['Fri 23:59', person(visited('Fri 22:00'), ALWAYS), 'Idle 119 min, Ikeja', ['Idle with 3 jobs to do']],
  ['Sat 00:01', person({ lastVisitAt: at('Fri 22:00') }, ALWAYS), 'Not started', []],

  ['Fri 09:00', person(NOTHING, { counts: { failed: 2, rejected: 1 } }), 'No jobs', ['No work today']],
  ['Fri 09:00', person(NOTHING, heard('Wed 09:00')), 'No jobs today', ['No work today']],
  ['Fri 14:59', person(visited('Fri 12:00', NOTHING)), 'Finished, Ikeja', ['Out of work']],
  ['Fri 15:00', person(visited('Fri 12:00', NOTHING)), 'Finished, Ikeja', []],
  ['Sat 09:00', person(NOTHING, { counts: {} }), 'No jobs', []],

  // Six visits in a 9-hour day reach 2 more in the last 3 hours, besides the one in hand.
  ['Fri 14:00', onJob('Fri 14:00', { usualVisits: 6 }), 'On a job 0 min, Ikeja', []],
  ['Fri 14:00', onJob('Fri 14:00', { usualVisits: 6, leftToday: 7 }), 'On a job 0 min, Ikeja', ['Unlikely to finish 4 jobs']],
  ['Fri 14:00', onJob('Fri 14:00', { usualVisits: null, leftToday: 70 }), 'On a job 0 min, Ikeja', []],

  ['Wed 14:00', person(NOTHING, { offUntil: DAYS.Fri, ...heard(null) }), 'Off until Friday', []],
  ['Wed 14:00', person(NOTHING, { offUntil: '2030-05-08' }), 'Off until 8 May', []],
  ['Fri 23:59', onJob('Thu 10:00', { leftWhileOff: 3, overdue: 1 }, { offUntil: DAYS.Fri }), 'Off today', ['3 jobs to hand over']],
  ['Sat 00:00', person({ leftWhileOff: 3 }, { offUntil: DAYS.Fri }), 'Outside working hours', []],
  ['Mon 08:20', person({}, { offUntil: DAYS.Fri, ...heard('Wed 08:00') }), 'Not started', []],

  ['Sat 09:00', person({}, { status: 'disabled', ...heard(null) }), 'Disabled', ['Disabled, holds 3 meters']],
  ['Fri 12:00', person({ refused: 1 }, { status: 'disabled', counts: { verified: 9 } }), 'Disabled', ['1 meter may be on a wall']],
  ['Fri 11:59', person(NOTHING, { status: 'invited', inviteExpiresAt: at('Fri 12:00') }), 'Invite pending', []],
  ['Fri 12:00', person(NOTHING, { status: 'invited', inviteExpiresAt: at('Fri 12:00') }), 'Never signed in', ['Invite expired']],
])('case %#, at %s', (words, installer, state, reasons) => {
  expect([stateOf(installer, Date.parse(at(words)), LAGOS).text, textsAt(installer, words)]).toEqual([state, reasons]);
});

test('a row that the first release saved is judged without inventing a reason', () => {
  const saved = { ...person(), workload: { doneToday: 1, plannedToday: 4, overdue: 0, longestStartedAt: null } };
  expect(textsAt(saved, 'Fri 12:00')).toEqual([]);
  expect(stateOf(saved, Date.parse(at('Fri 12:00')), LAGOS).text).toBe('Not known');
});

describe('a reason that is handled until 14:00', () => {
  const mark = { kind: 'idle', level: 3, at: at('Fri 11:30'), until: at('Fri 14:00') };
  const idle = (since, more) => person(visited(since, more), { handled: [mark] });

  test('is quiet until then, and still listed', () => {
    expect(textsAt(idle('Fri 10:00'), 'Fri 13:59')).toEqual([]);
    expect(reasonsFor(idle('Fri 10:00'), Date.parse(at('Fri 13:59')), LAGOS)).toMatchObject([{ handled: mark }]);
    expect(textsAt(idle('Fri 10:00'), 'Fri 14:00')).toEqual(['Idle with 3 jobs to do']);
  });

  test('was offered that time at 12:40, with 16:00 and Monday morning', () => {
    expect(handledChoices(Date.parse(at('Fri 12:40')), USUAL_HOURS, LAGOS)).toEqual(
      ['Fri 14:00', 'Fri 16:00', 'Mon 08:00'].map(at),
    );
  });

  test('comes back when it is worse or begins anew, and quiets no other', () => {
    expect(textsAt(idle('Fri 10:00', { leftToday: 2 }), 'Fri 13:00')).toEqual([]);
    expect(textsAt(idle('Fri 10:00', { leftToday: 4 }), 'Fri 13:00')).toEqual(['Idle with 4 jobs to do']);
    expect(textsAt(idle('Fri 11:50', { leftToday: 2 }), 'Fri 13:00')).toEqual(['Idle with 2 jobs to do']);
    expect(textsAt(idle('Fri 10:00', { overdue: 1 }), 'Fri 13:00')).toEqual(['1 overdue']);
  });
});

test('a job is left today when it is started, or assigned for today or earlier', () => {
  const left = (status) =>
    [DAYS.Thu, DAYS.Fri, DAYS.Sat, null].map((plannedDate) => isLeftToday({ status, plannedDate }, DAYS.Fri));
  expect(left('assigned')).toEqual([true, true, false, false]);
  expect(left('in_progress')).toEqual([true, true, true, true]);
  expect(left('failed')).toEqual([false, false, false, false]);
});

test('working time skips nights and weekends, and follows a change of the clocks', () => {
  const monday = { now: Date.parse(at('Mon 09:30')), today: DAYS.Mon, hours: USUAL_HOURS, timeZone: LAGOS };
  expect(workingTime(Date.parse(at('Fri 16:00')), monday)).toBe(2.5 * HOUR);
  expect(momentAt('2030-03-30', '08:00', 'Europe/London')).toBe(Date.parse('2030-03-30T08:00Z'));
  expect(momentAt('2030-03-31', '08:00', 'Europe/London')).toBe(Date.parse('2030-03-31T07:00Z'));
  expect(momentAt('2030-03-10', '06:00', 'America/New_York')).toBe(Date.parse('2030-03-10T10:00Z'));
  expect(hoursInWords(USUAL_HOURS)).toBe('Mon–Fri, 08:00–17:00');
  expect(hoursInWords({ ...USUAL_HOURS, days: [1, 3, 7] })).toBe('Mon, Wed, Sun, 08:00–17:00');
});
