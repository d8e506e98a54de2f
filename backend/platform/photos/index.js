import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { HOUR } from '#rules';
import { fileShelf } from './files.js';
import { tableShelf } from './table.js';

// Far longer than from a photo's `put` to its commit.
const UNCLAIMED_MS = HOUR;

/**
 * Where sealed photos lie: in files if the database has a `dataDir`, otherwise in the database. A shelf has
 * `put(id, sealed)`, which is durable when it resolves, `get(id)`, which gives null for none, and `remove(id)`.
 * One outside the database also has `has(id)`. What lies under an id never changes.
 */
export const shelfFor = (dataDir, query) => (dataDir ? fileShelf(dataDir) : tableShelf(query));

/** Keeps photos sealed, by id. It checks no rights: an id is known only from a row that its reader may see. */
export function createPhotoStore({ db, cipher, now }) {
  const { query } = db.service;
  const shelf = shelfFor(db.engine.dataDir, query);

  return {
    shelf,

    /** Gives an id for each of `contents`. The commit that names them must claim them, or they are swept. */
    async put(contents) {
      const ids = contents.map(() => randomUUID());
      await query(sql`insert into unclaimed_photos (id, put_at) select unnest(${ids}::uuid[]), ${now()}`);
      await Promise.all(ids.map((id, index) => shelf.put(id, cipher.sealBytes('photo', contents[index]))));
      return ids;
    },

    async get(id) {
      const sealed = await shelf.get(id);
      if (!sealed) throw new Error(`Photo ${id} is missing from the photo store.`);
      return cipher.openBytes('photo', sealed);
    },

    /** A condemned photo can no longer be claimed, and stays listed until it is gone. */
    async sweep() {
      const before = new Date(Date.parse(now()) - UNCLAIMED_MS);
      const orphans = await query(
        sql`update unclaimed_photos set condemned = true where put_at < ${before} returning id`,
      );
      for (const { id } of orphans) {
        await shelf.remove(id);
        await query(sql`delete from unclaimed_photos where id = ${id}`);
      }
    },
  };
}
