import sql from 'sql-template-tag';
import { FIRST_ID } from '../http/paging.js';
import { tableShelf } from './table.js';

const AT_ONCE = 10;
const REPORT_EVERY = 1000;

/**
 * Moves the photos that are in the database to the shelf where they belong. The table is emptied only when all are
 * there, so a killed server goes on where it stopped.
 */
export async function movePhotosOut({ db, photos: { shelf } }, onProgress = console.error) {
  if (shelf.isTable) return;
  const query = async (statement) => (await db.withOwner((owner) => owner.query(statement))).rows;
  const [{ total }] = await query(sql`select count(*) as total from photo_contents`);
  if (!total) return;

  const table = tableShelf(query);
  const move = async ({ id }) => (await shelf.has(id)) || shelf.put(id, await table.get(id));
  for (let done = 0, last = FIRST_ID; done < total; done += AT_ONCE) {
    if (done % REPORT_EVERY === 0)
      onProgress(`Moving photos: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
    const batch = await query(sql`select id from photo_contents where id > ${last} order by id limit ${AT_ONCE}`);
    await Promise.all(batch.map(move));
    last = batch.at(-1).id;
  }
  // Unlike a delete, this gives the space back.
  await query(sql`truncate photo_contents`);
}
