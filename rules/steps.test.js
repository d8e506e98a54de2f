import { expect, test } from 'vitest';
import { noticesFor } from './recipients.js';
import { STEPS } from './steps.js';
import { ROLES, STATUSES, STEP_WORDS } from './vocabulary.js';

test.each(Object.entries(STEPS))('%s names real roles, statuses and audiences, and has its words', (name, step) => {
  const { by, from, fromInactive = [], to, toByOther, tells = {} } = step;
  const outcomes = to ? [to] : from.map((status) => toByOther[status]);
  expect(ROLES).toEqual(expect.arrayContaining(by));
  expect(STATUSES).toEqual(expect.arrayContaining([...from, ...fromInactive, ...outcomes]));
  expect(STEP_WORDS).toHaveProperty(name);

  const [before, after] = ['first', 'second'].map((installerId) => ({ serial: '1', mapOrgId: 'firm', installerId }));
  expect(noticesFor(name, [{ before, after }])).toHaveLength(Object.keys(tells).length);
});

test('verified is final', () => {
  expect(Object.values(STEPS).flatMap(({ from, fromInactive = [] }) => [...from, ...fromInactive])).not.toContain(
    'verified',
  );
});
