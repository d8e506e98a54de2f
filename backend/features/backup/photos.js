import { shelfFor } from '#platform/photos/index.js';
import { tableShelf } from '#platform/photos/table.js';
import { batchesOf } from './connection.js';

const IDS_AT_ONCE = 5000;
const NAMED = 'select id from photos, unnest(array[content_id, preview_id]) id where id is not null';

const rowsFrom = (client) => async (statement) => (await client.query(statement)).rows;

/** This installation's shelf of photos, within the transaction of `client`. */
export const shelfOf = ({ databaseUrl, dataDir }, client) => shelfFor(!databaseUrl && dataDir, rowsFrom(client));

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

export const restorePhoto = (shelf, { photo, sealed }) => shelf.put(photo, Buffer.from(sealed, 'base64'));
