import { shelfFor } from '#platform/photos/index.js';
import { tableShelf } from '#platform/photos/table.js';
import { batchesOf } from './connection.js';

const IDS_AT_ONCE = 5000;
const NAMED = 'select id from photos, unnest(array[content_id, preview_id]) id where id is not null';

const rowsFrom = (client) => async (statement) => (await client.query(statement)).rows;

/** This installation's shelf of photos, within the transaction of `client`. */
const shelfOf = ({ databaseUrl, dataDir }, client) => shelfFor(!databaseUrl && dataDir, rowsFrom(client));

/** A frame for each photo that a record names. It is the same wherever the photo lies, so any shelf can take it. */
export async function* framesOfPhotos(config, client, onMissing) {
  const [shelf, unmoved] = [shelfOf(config, client), tableShelf(rowsFrom(client))];
  for await (const rows of batchesOf(client, NAMED, IDS_AT_ONCE)) {
    for (const { id } of rows) {
      const sealed = (await shelf.get(id)) ?? (await unmoved.get(id));
      if (sealed) yield { photo: id, sealed: sealed.toString('base64') };
      else onMissing(id);
    }
  }
}

/** Runs `work(putPhoto)`, where `putPhoto` takes such a frame. If it fails, what it added outside the database goes too. */
export async function restoringPhotos(config, client, work) {
  const shelf = shelfOf(config, client);
  const added = [];
  try {
    await work(async ({ photo: id, sealed }) => {
      if (!shelf.isTable && !(await shelf.has(id))) added.push(id);
      await shelf.put(id, Buffer.from(sealed, 'base64'));
    });
  } catch (error) {
    for (const id of added) await shelf.remove(id);
    throw error;
  }
}
