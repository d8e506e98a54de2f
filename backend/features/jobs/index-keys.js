import sql from 'sql-template-tag';
import { accountHash, JOBS, openDetails } from './rows.js';

const BATCH = 5000;
const REPORT_EVERY = 20 * BATCH;

/**
 * Works out the keyed hashes that a migration cannot, having no key. Each batch is committed, so a killed server goes
 * on where it stopped.
 */
export async function indexJobs({ db, cipher }, onProgress = console.error) {
  const query = async (statement) =>
    (await db.withOwner((owner) => owner.query(statement.text, statement.values))).rows;
  const [{ total }] = await query(sql`select count(*) as total from jobs where account_hash is null`);
  let after = '00000000-0000-0000-0000-000000000000';
  for (let done = 0; done < total; done += BATCH) {
    if (done % REPORT_EVERY === 0)
      onProgress(`Indexing jobs: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
    const rows = await query(
      sql`${JOBS} where j.account_hash is null and j.id > ${after} order by j.id limit ${BATCH}`,
    );
    if (!rows.length) return;
    const hashes = rows.map((row) => accountHash(cipher, openDetails(cipher, row).accountNo));
    await query(sql`
      update jobs j set account_hash = found.hash from unnest(${rows.map(({ id }) => id)}::uuid[], ${hashes}::bytea[]) found (id, hash)
      where j.id = found.id and j.account_hash is null`);
    after = rows.at(-1).id;
  }
}
