import fs from 'node:fs/promises';
import sql, { raw } from 'sql-template-tag';
import { StartError } from '#platform/config.js';
import {
  appliedMigrations,
  holdOffStarts,
  migrateInTransaction,
  refuseLaterRelease,
  upgradeInTransaction,
} from '#platform/database/migrate.js';
import { explainOpenError } from '#platform/database/open-errors.js';
import { existingCipher } from '#platform/keys.js';
import { LISTENER_NAME } from '#platform/live/relay.js';
import { openFrames } from './archive.js';
import { foreignKeysOf, tablesOf } from './catalog.js';
import { inTransaction } from './connection.js';
import { restoringPhotos } from './photos.js';

// What a server writes merely by running, before anybody has set it up.
const NOT_DATA = ['encryption_keys', 'server_processes', 'sign_in_codes', 'sign_in_tries'];
const USE_A_NEW_ONE = 'Restore into a new DATA_DIR, or a new database.';

async function refuseDatabaseInUse(client) {
  for (const { name } of await tablesOf(client)) {
    if (!NOT_DATA.includes(name) && (await client.query(`select from ${name} limit 1`)).rows.length)
      throw new StartError(`The database already holds data, and was left as it is. ${USE_A_NEW_ONE}`);
  }
  const servers = await client.query(
    sql`select from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}`,
  );
  if (servers.rows.length) throw new StartError('A server is running on this database. Stop it first.');
}

async function migrateTo(client, migrations) {
  const missing = migrations.length - (await appliedMigrations(client)).length;
  if (missing < 0) throw new StartError(`The database was made by a later release than the backup. ${USE_A_NEW_ONE}`);
  if (missing > 0) await migrateInTransaction(client, missing);
}

// The tallies are in the backup, so their triggers must not count again. Foreign keys are checked once, at the end.
async function load(client, frames, putPhoto) {
  const tables = new Map((await tablesOf(client)).map(({ name, columns }) => [name, columns]));
  const foreignKeys = await foreignKeysOf(client);
  for (const { table, name } of foreignKeys) await client.query(`alter table ${table} drop constraint ${name}`);
  for (const table of tables.keys()) await client.query(`truncate ${table}; alter table ${table} disable trigger user`);

  async function insert({ table, rows }) {
    const columns = tables.get(table);
    if (!columns) throw new StartError(`The backup holds a table that is not Meter Tracker's: ${table}.`);
    const [target, named] = [table, columns.join()].map(raw);
    await client.query(sql`
      insert into ${target} (${named}) overriding system value
      select ${named} from json_populate_recordset(null::${target}, ${`[${rows}]`})`);
  }
  for await (const frame of frames) await (frame.photo ? putPhoto(frame) : insert(frame));

  for (const table of tables.keys()) await client.query(`alter table ${table} enable trigger user; analyze ${table}`);
  for (const { table, name, definition } of foreignKeys)
    await client.query(`alter table ${table} add constraint ${name} ${definition}`);
}

/**
 * Loads a backup into an empty database, all of it or none: the tables are made as they were at the backup's
 * version and filled, and `finish(client)` runs before the commit. Gives the moment at which the backup was made.
 */
export async function loadBackup(config, path, finish) {
  const cipher = existingCipher(config);
  if (!(await fs.stat(path).catch(() => null))?.isFile()) throw new StartError(`There is no file at ${path}.`);
  const file = await fs.open(path).catch((error) => Promise.reject(new StartError(error.message)));
  try {
    const frames = openFrames(cipher, file);
    const { createdAt, migrations, sequences } = (await frames.next()).value;
    refuseLaterRelease('backup', migrations);
    await inTransaction(config, 'read write', async (client) => {
      await holdOffStarts(client);
      await refuseDatabaseInUse(client);
      await migrateTo(client, migrations).catch((error) => Promise.reject(explainOpenError(config, error)));
      await restoringPhotos(config, client, async (putPhoto) => {
        await load(client, frames, putPhoto);
        for (const { name, value } of sequences) await client.query(sql`select setval(${name}, ${value})`);
        await finish?.(client);
      });
    });
    return createdAt;
  } finally {
    await file.close();
  }
}

/** Loads a backup, and migrates it to this release. */
export const restore = (config, path) =>
  loadBackup(config, path, (client) => upgradeInTransaction(client, console.error));
