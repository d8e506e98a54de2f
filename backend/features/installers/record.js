import sql from 'sql-template-tag';
import { VERDICTS, VISIT_OUTCOMES } from '#rules';

const MEASURES = [...VISIT_OUTCOMES, ...VERDICTS, 'first_review', 'minutes', 'worked'];

/** SQL for the rows of one installer's work at one company. */
export const workOf = ({ uid, orgId }) => sql`installer_id = ${uid} and map_org_id = ${orgId}`;

/** SQL for what `trackRecord` takes. */
export const talliesOf = (installer, days) => sql`
  select measure, case when measure = 'installed' then day::text else detail end as detail, sum(count) as count
  from work_tallies where ${workOf(installer)} and measure = any (${MEASURES}) and day between ${days[0]} and ${days.at(-1)}
  group by 1, 2`;
