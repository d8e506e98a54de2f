import { fileURLToPath } from 'node:url';

/** Backups of made-up data, with a folder for each release. Every later release must open them all. */
export const FIXTURES = fileURLToPath(new URL('../features/backup/fixtures', import.meta.url));
export const FIXTURE_KEY = Buffer.from('a made-up key, for fixtures only').toString('base64');

/** After an upgrade from 0.1.0, where a meter had one customer for life: what does not point to that customer's job. */
export const AT_ODDS_WITH_JOBS = `
  select kind, pointer.serial from (
    select 'meter' as kind, serial, map_org_id, job_id, job_revision from meters where job_id is not null or installer_id is not null
    union all select 'job', serial, map_org_id, id, revision from jobs
    union all select 'event', serial, map_org_id, job_id, job_revision from status_events where installer_id is not null
    union all select 'record', serial, map_org_id, job_id, job_revision from installations
    union all select 'refused record', serial, map_org_id, job_id, 1 from refused_records
  ) pointer
  where not exists (
    select from job_revisions r
    where (r.job_id, r.revision, r.serial, r.map_org_id) = (pointer.job_id, job_revision, pointer.serial, pointer.map_org_id)
  )
  union all select 'account', serial from jobs where account_hash is null
  limit 10`;
