import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { StartError } from '../config.js';

const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
const quiet = { info() {}, warn() {}, error() {} };
const AS_SAVEPOINT = { BEGIN: 'savepoint migrating', COMMIT: 'release migrating', ROLLBACK: 'rollback to migrating' };

/** The names of the migrations that have run. They are the database's version. */
export async function appliedMigrations(client) {
  const { rows } = await client.query(`select to_regclass('migrations') as found`);
  if (!rows[0].found) return [];
  return (await client.query('select name from migrations order by id')).rows.map(({ name }) => name);
}

export function refuseLaterRelease(what, migrations) {
  const known = fs.readdirSync(dir).map((file) => path.parse(file).name);
  const unknown = migrations.find((name) => !known.includes(name));
  if (unknown)
    throw new StartError(`The ${what} is newer than this release (it has ${unknown}). Upgrade Meter Tracker.`);
}

const run = (dbClient, count) =>
  runner({
    dbClient,
    dir,
    count,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: quiet,
  });

/** Processes that start together wait for one another, so each migration runs once. */
export async function migrate(client) {
  refuseLaterRelease('database', await appliedMigrations(client));
  await run(client);
}

/** Keeps every other process from starting until the caller's transaction ends. */
export const holdOffStarts = (client) => client.query(`select pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID})`);

/** Runs `count` more migrations, or all of them, as part of the caller's transaction. */
export const migrateInTransaction = (client, count) =>
  run({ query: (text, values) => client.query(AS_SAVEPOINT[text] ?? text, values) }, count);
