import { accountHash } from '../features/jobs/rows.js';

/** Copies a meter once for each of `customers`, as BULK10001 and on. Each has its job, and no history. */
export const copyMeter = ({ sql, platform: { cipher } }, serial, customers) =>
  sql(
    `with copies as materialized (
       select m.*, 'BULK' || (10000 + n) as copy, gen_random_uuid() as job, details, account
       from meters m, unnest($2::bytea[], $3::bytea[]) with ordinality c (details, account, n) where serial = $1
     ), their_jobs as (
       insert into jobs (id, map_org_id, serial, revision, account_hash, created_at)
       select job, map_org_id, copy, 1, account, updated_at from copies
     ), their_details as (
       insert into job_revisions (job_id, revision, map_org_id, details, planned_date, serial, meter_revision, at)
       select job, 1, map_org_id, details, planned_date, copy, 0, updated_at from copies
     )
     insert into meters (serial, batch_id, model, status, map_org_id, installer_id, job_id, job_revision, planned_date, updated_at, version)
     select copy, batch_id, model, status, map_org_id, installer_id, job, 1, planned_date, updated_at, version from copies`,
    [
      serial,
      customers.map((customer) => cipher.seal('customer', customer)),
      customers.map(({ accountNo }) => accountHash(cipher, accountNo)),
    ],
  );
