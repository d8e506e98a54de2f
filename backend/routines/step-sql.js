// The table of steps as SQL. `step` is the step's name, `m` the meter as it was, and `other` the second of an exchange.
import { GIVEN, OTHERS, STEPS } from '#rules';
import { databaseRoles, literal } from './define.js';

// The columns behind each field that a step can set, with SQL for the value that the request gives.
const COLUMNS = {
  mapOrgId: { map_org_id: 'given_company' },
  installerId: { installer_id: 'given_installer' },
  jobId: { job_id: 'given_job', job_revision: 'seen', planned_date: 'given_date' },
  startedAt: { started_at: 'least(captured, moment)', start_trusted: 'is_trusted is true' },
  deliveredAt: { delivered_at: 'coalesce(m.delivered_at, case seen when m.job_revision then moment end)' },
  withdrawn: { withdrawn: null },
};
const EMPTY = { start_trusted: false };

const casesOf = (sqlFor) =>
  Object.entries(STEPS)
    .map(([name, step]) => `when '${name}' then ${sqlFor(step)}`)
    .join(' ');

/** Statements of its own for each step. One for all would have every step's expressions set up on every call. */
export const forTheStep = (sqlFor) => `case step ${casesOf(sqlFor)} end case;`;

export const stepIs = (wanted) => `step = any (${literal(Object.keys(STEPS).filter((name) => wanted(STEPS[name])))})`;

const roleMay = ({ by }) => `current_setting('role') = any (${literal(databaseRoles(by))})`;
export const ROLE_MAY = `case step ${casesOf(roleMay)} else false end`;

export function meterMay({ from, fromInactive, has: { job, withdrawn = false } = {} }) {
  const among = (statuses) => `m.status = any (${literal(statuses)})`;
  const isInactive = 'exists (select from organisations o where o.id = m.map_org_id and not o.active)';
  return [
    fromInactive ? `(${among(from)} or ${among(fromInactive)} and ${isInactive})` : among(from),
    `m.withdrawn = ${withdrawn}`,
    ...(job === undefined ? [] : [`(m.job_id is not null) = ${job}`]),
  ].join(' and ');
}

/** What a step does to a meter's row, as the assignments of an update. */
export function effectsOf({ to, toByOther, sets = {} }) {
  const assignments = Object.entries(sets).flatMap(([field, value]) =>
    Object.entries(COLUMNS[field]).map(([column, given]) => {
      const sources = { [GIVEN]: given, [OTHERS]: `other.${column}` };
      return `${column} = ${sources[value] ?? literal(value ?? EMPTY[column] ?? null)}`;
    }),
  );
  return [
    `status = ${to ? literal(to) : `'${JSON.stringify(toByOther)}'::jsonb->>other.status`}`,
    ...assignments,
    ...('jobId' in sets ? ['job_since = m.revision + 1'] : []),
  ].join(', ');
}
