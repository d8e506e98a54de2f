import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { StartError } from '#platform/config.js';
import { folderIn } from '#platform/database/embedded.js';
import { appliedMigrations } from '#platform/database/migrate.js';
import { renameDurably } from '#platform/disk.js';
import { existingCipher, refuseOtherKey } from '#platform/keys.js';
import { sealFrames } from './archive.js';
import { sequencesOf, tablesOf } from './catalog.js';
import { inTransaction } from './connection.js';

const FRAME_BYTES = 4 * 1024 * 1024;
const FRAME_ROWS = 5000;
const NOTHING_THERE = 'There is no Meter Tracker database to back up. Check DATA_DIR or DATABASE_URL.';

// Photos and counters differ a millionfold in size, so a table's widest row decides how many fit in memory.
async function rowsPerFrame(client, { name, columns }) {
  const width = columns.map((column) => `coalesce(pg_column_size(${column}), 0)`).join(' + ');
  const [{ widest }] = (await client.query(`select max(${width}) as widest from ${name}`)).rows;
  return Math.min(FRAME_ROWS, Math.ceil(FRAME_BYTES / (widest || 1)));
}

// Rows stay the JSON text that PostgreSQL wrote, so no number or time passes through JavaScript.
async function* framesOfTable(client, table) {
  const count = await rowsPerFrame(client, table);
  await client.query(
    `declare reading no scroll cursor for
     select to_json(whole_row.*)::text as json from (select ${table.columns} from ${table.name}) whole_row`,
  );
  for (;;) {
    const { rows } = await client.query(`fetch ${count} from reading`);
    if (!rows.length) break;
    yield { table: table.name, rows: rows.map(({ json }) => json) };
  }
  await client.query('close reading');
}

async function* framesOf(client, manifest) {
  yield manifest;
  for (const table of await tablesOf(client)) yield* framesOfTable(client, table);
}

// The file gets its name only when it is whole and on disk.
async function writeWhole(file, bytes) {
  const unfinished = `${file}.unfinished`;
  try {
    await pipeline(bytes, fs.createWriteStream(unfinished, { mode: 0o600, flush: true }));
    renameDurably(unfinished, file);
  } catch (error) {
    fs.rmSync(unfinished, { force: true });
    throw new StartError(`No backup was written to ${file}: ${error.message}`);
  }
}

/** Writes one snapshot of every table to `file`, at the version the database has. */
export async function backUp(config, file) {
  if (fs.existsSync(file)) throw new StartError(`${file} already exists. Choose another name.`);
  if (!config.databaseUrl && !fs.existsSync(folderIn(config.dataDir))) throw new StartError(NOTHING_THERE);
  const cipher = existingCipher(config);
  await inTransaction(config, 'isolation level repeatable read read only', async (client) => {
    const migrations = await appliedMigrations(client);
    if (!migrations.length) throw new StartError(NOTHING_THERE);
    await refuseOtherKey(config, client, cipher);
    const manifest = { createdAt: new Date().toISOString(), migrations, sequences: await sequencesOf(client) };
    await writeWhole(file, sealFrames(cipher, framesOf(client, manifest)));
  });
}
