import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { ROUTINES_SQL } from '#routines';
import { StartError } from '../config.js';

const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
const STARTING = /^### MIGRATION \d+_(\w+) \(UP\)/;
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

const run = (dbClient, count, onMigration) =>
  runner({
    dbClient,
    dir,
    count,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: (line) => STARTING.test(line) && onMigration?.(STARTING.exec(line)[1]), warn() {}, error() {} },
  });

// The comment is no row, so a backup does not carry it to a database that lacks the routines.
async function installRoutines(client) {
  const edition = createHash('sha256').update(ROUTINES_SQL).digest('hex');
  const { rows } = await client.query(`select obj_description('migrations'::regclass) as edition`);
  if (rows[0].edition === edition) return;
  await client.query(
    `select pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID}); ${ROUTINES_SQL} comment on table migrations is '${edition}'`,
  );
}

/** Gives the function that puts each step into words for `onProgress`. */
function progressFrom(applied, onProgress) {
  const total = fs.readdirSync(dir).length - applied.length;
  let done = 0;
  return (name) => onProgress(`Upgrading the database, step ${(done += 1)} of ${total}: ${name.replaceAll('_', ' ')}`);
}

/**
 * Processes that start together wait for one another, so each migration runs once. They are one transaction, so a
 * killed upgrade leaves the database as it was. `onProgress` hears of each step of an upgrade.
 */
export async function migrate(client, onProgress) {
  const applied = await appliedMigrations(client);
  refuseLaterRelease('database', applied);
  await run(client, undefined, applied.length ? progressFrom(applied, onProgress) : undefined);
  await installRoutines(client);
}

/** Keeps every other process from starting until the caller's transaction ends. */
export const holdOffStarts = (client) => client.query(`select pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID})`);

const nested = (client) => ({ query: (text, values) => client.query(AS_SAVEPOINT[text] ?? text, values) });

/** Runs `count` more migrations as part of the caller's transaction. */
export const migrateInTransaction = (client, count) => run(nested(client), count);

/** Runs all the others as part of the caller's transaction. */
export const upgradeInTransaction = async (client, onProgress) =>
  run(nested(client), undefined, progressFrom(await appliedMigrations(client), onProgress));
