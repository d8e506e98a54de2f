import sql from 'sql-template-tag';

/** SQL for the rule `isLeftToday`, over a row of meters. */
export const leftOn = (day) => sql`(status = 'in_progress' or status = 'assigned' and planned_date <= ${day})`;

/** SQL for how many such jobs there are, over rows of open_job_counts. */
export const countLeftOn = (day) => sql`sum(case when planned_date <= ${day} then count else started end)`;
