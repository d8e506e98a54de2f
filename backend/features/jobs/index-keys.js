import sql from 'sql-template-tag';
import { FIRST_ID } from '#platform/http/paging.js';
import { accountHash, openDetails } from './rows.js';

export const JOBS_PER_BATCH = 5000;
const REPORT_EVERY = 20 * JOBS_PER_BATCH;

// Both statements bound each table by id. Otherwise every batch may be planned as a read of the whole table.
const unindexedAfter = (id) => sql`
  select j.id, r.details from jobs j join job_revisions r on r.job_id = j.id and r.revision = j.revision
  where j.account_hash is null and j.id > ${id} and r.job_id > ${id} order by j.id limit ${JOBS_PER_BATCH}`;

const saveHashes = (ids, hashes) => sql`
  update jobs j set account_hash = found.hash from unnest(${ids}::uuid[], ${hashes}::bytea[]) found (id, hash)
  where j.id = found.id and j.id between ${ids[0]} and ${ids.at(-1)} and j.account_hash is null`;

/**
 * Works out the keyed hashes that a migration cannot, having no key. Each batch is committed, so a killed server goes
 * on where it stopped.
 */
export async function indexJobs({ db, cipher }, onProgress = console.error) {
  const query = async (statement) => (await db.withOwner((owner) => owner.query(statement))).rows;
  const [{ total }] = await query(sql`select count(*) as total from jobs where account_hash is null`);
  if (!total) return;

  async function batchAfter(id) {
    const rows = await query(unindexedAfter(id));
    const hashes = rows.map((row) => accountHash(cipher, openDetails(cipher, row).accountNo));
    return { ids: rows.map((row) => row.id), hashes };
  }

  for (let done = 0, batch = await batchAfter(FIRST_ID); batch.ids.length; done += JOBS_PER_BATCH) {
    if (done % REPORT_EVERY === 0)
      onProgress(`Indexing jobs: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
    // The database writes one batch while this process works out the next.
    [, batch] = await Promise.all([query(saveHashes(batch.ids, batch.hashes)), batchAfter(batch.ids.at(-1))]);
  }
  // Until then the planner believes that no job has a hash.
  await query(sql`analyze jobs`);
}
