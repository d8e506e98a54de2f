import pg from 'pg';
import { openOnDisk } from '#platform/database/embedded.js';
import { explainOpenError } from '#platform/database/open-errors.js';
import { SECOND } from '#rules';

/** A connection as the owner. Unlike a server's start, this neither migrates nor makes a key. */
export async function connect({ databaseUrl, dataDir }) {
  const engine = databaseUrl ? null : await openOnDisk(dataDir);
  const client = new pg.Client(
    engine?.poolConfig ?? { connectionString: databaseUrl, connectionTimeoutMillis: 10 * SECOND },
  );
  // The query in flight is rejected as well.
  client.on('error', () => {});
  await client.connect();
  return { client, close: () => client.end().finally(() => engine?.close()) };
}

/** Runs `work` in one transaction on such a connection. */
export async function inTransaction(config, mode, work) {
  const { client, close } = await connect(config).catch((error) => Promise.reject(explainOpenError(config, error)));
  try {
    // With row_security off, a policy that would hide rows is an error and not a backup with gaps.
    await client.query(`begin ${mode}; set local row_security = off; set local statement_timeout = 0`);
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {});
    throw error;
  } finally {
    await close();
  }
}

/** Gives the rows of `select`, `count` at a time, within a transaction. */
export async function* batchesOf(client, select, count) {
  await client.query(`declare reading no scroll cursor for ${select}`);
  for (;;) {
    const { rows } = await client.query(`fetch ${count} from reading`);
    if (!rows.length) break;
    yield rows;
  }
  await client.query('close reading');
}
