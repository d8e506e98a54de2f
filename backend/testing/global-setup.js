import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openInMemory } from '#platform/database/embedded.js';
import { openDatabase } from '#platform/database/index.js';
import { findPostgres, startCluster } from './cluster.js';

/** Makes once what every test's database starts from: a migrated snapshot, and a PostgreSQL where there is one. */
export default async function setup() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-test-'));
  const engine = await openInMemory();
  const db = await openDatabase({}, console, engine);
  process.env.TEST_SNAPSHOT = path.join(folder, 'empty.tar');
  fs.writeFileSync(
    process.env.TEST_SNAPSHOT,
    Buffer.from(await (await engine.pglite.dumpDataDir('none')).arrayBuffer()),
  );
  await db.close();

  const cluster = findPostgres() && (await startCluster({ max_connections: 300, fsync: 'off' }));
  if (cluster)
    Object.assign(process.env, { TEST_POSTGRES_URL: cluster.adminUrl, TEST_POSTGRES_FOLDER: cluster.folder });
  return () => {
    cluster?.remove();
    fs.rmSync(folder, { recursive: true });
  };
}
