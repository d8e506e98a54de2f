import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { StartError } from '#platform/config.js';
import { folderIn } from '#platform/database/embedded.js';
import { appliedMigrations } from '#platform/database/migrate.js';
import { renameDurably } from '#platform/disk.js';
import { existingCipher, refuseOtherKey } from '#platform/keys.js';
import { PHOTO_TABLE } from '#platform/photos/table.js';
import { sealFrames } from './archive.js';
import { sequencesOf, tablesOf } from './catalog.js';
import { batchesOf, inTransaction } from './connection.js';
import { framesOfPhotos } from './photos.js';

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
  const select = `select to_json(whole_row.*)::text as json from (select ${table.columns} from ${table.name}) whole_row`;
  for await (const rows of batchesOf(client, select, await rowsPerFrame(client, table)))
    yield { table: table.name, rows: rows.map(({ json }) => json) };
}

async function* framesOf(client, manifest, photos) {
  yield manifest;
  for (const table of await tablesOf(client)) yield* table.name === PHOTO_TABLE ? photos : framesOfTable(client, table);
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

/** Writes one snapshot of every table and photo to `file`, at the database's version. Gives the ids of missing photos. */
export async function backUp(config, file) {
  if (fs.existsSync(file)) throw new StartError(`${file} already exists. Choose another name.`);
  if (!config.databaseUrl && !fs.existsSync(folderIn(config.dataDir))) throw new StartError(NOTHING_THERE);
  const cipher = existingCipher(config);
  const missing = [];
  await inTransaction(config, 'isolation level repeatable read read only', async (client) => {
    const migrations = await appliedMigrations(client);
    if (!migrations.length) throw new StartError(NOTHING_THERE);
    await refuseOtherKey(config, client, cipher);
    const manifest = { createdAt: new Date().toISOString(), migrations, sequences: await sequencesOf(client) };
    const photos = framesOfPhotos(config, client, (id) => missing.push(id));
    await writeWhole(file, sealFrames(cipher, framesOf(client, manifest, photos)));
  });
  return missing;
}
