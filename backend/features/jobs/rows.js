import sql, { raw } from 'sql-template-tag';
import { NO_DETAILS, withoutSeparators } from '#rules';

/** SQL for the sealed details of a job's revision. Both arguments are column names. */
export const detailsAt = (job, revision) =>
  sql`(select details from job_revisions r where r.job_id = ${raw(job)} and r.revision = ${raw(revision)})`;

export const JOBS = sql`
  select j.*, r.details, r.planned_date from jobs j join job_revisions r on r.job_id = j.id and r.revision = j.revision`;

export const openDetails = (cipher, row) => ({
  ...NO_DETAILS,
  ...cipher.open('customer', row.details),
  plannedDate: row.planned_date ?? null,
});

export const sealDetails = (cipher, { plannedDate, ...details }) => cipher.seal('customer', details);

export const accountHash = (cipher, accountNo) => cipher.hash('account', withoutSeparators(accountNo));

/** Details as replies give them. */
export const shownDetails = ({ note, plannedDate, ...customer }) => ({
  customer: customer.name === null ? null : customer,
  note,
  plannedDate,
});

export const customerIn = (cipher, row) => shownDetails(openDetails(cipher, row)).customer;

export const toJob = (cipher, row) => ({
  id: row.id,
  mapOrgId: row.map_org_id,
  serial: row.serial,
  ...shownDetails(openDetails(cipher, row)),
  revision: row.revision,
  createdAt: row.created_at,
  cancelledAt: row.cancelled_at,
});
