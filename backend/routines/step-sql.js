// The table of steps as SQL. `step` is the step's name, `m` the meter as it was, and `other` the second of an exchange.
import { GIVEN, OTHERS, STEPS } from '#rules';
import { databaseRoles, literal } from './define.js';

const byStep = (sqlFor, otherwise) => {
  const cases = Object.entries(STEPS).flatMap(([name, step]) =>
    sqlFor(step) ? `when '${name}' then ${sqlFor(step)}` : [],
  );
  return `case step ${cases.join(' ')} else ${otherwise} end`;
};

export const stepIs = (wanted) => `step = any (${literal(Object.keys(STEPS).filter((name) => wanted(STEPS[name])))})`;

export const ROLE_MAY = byStep(({ by }) => `current_setting('role') = any (${literal(databaseRoles(by))})`, false);

export const METER_MAY = byStep(({ from, fromInactive, has: { job, withdrawn = false } = {} }) => {
  const among = (statuses) => `m.status = any (${literal(statuses)})`;
  const isInactive = 'exists (select from organisations o where o.id = m.map_org_id and not o.active)';
  return [
    fromInactive ? `(${among(from)} or ${among(fromInactive)} and ${isInactive})` : among(from),
    `m.withdrawn = ${withdrawn}`,
    ...(job === undefined ? [] : [`(m.job_id is not null) = ${job}`]),
  ].join(' and ');
}, false);

export const NEW_STATUS = byStep(
  ({ to, toByOther }) => (to ? literal(to) : `'${JSON.stringify(toByOther)}'::jsonb->>other.status`),
  null,
);

/** The new value of `column`, which follows the meter's `field`. `given` is SQL for the request's value. */
export const newValue = (field, column, given) =>
  byStep(
    ({ sets = {} }) =>
      field in sets && ({ [GIVEN]: given, [OTHERS]: `other.${column}` }[sets[field]] ?? literal(sets[field])),
    `m.${column}`,
  );
