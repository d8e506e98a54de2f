import sql from 'sql-template-tag';

export const PHOTO_TABLE = 'photo_contents';

/** A shelf in the database itself. `query` resolves to rows. */
export const tableShelf = (query) => ({
  isTable: true,
  put: (id, sealed) =>
    query(sql`insert into photo_contents (id, content) values (${id}, ${sealed}) on conflict do nothing`),
  get: async (id) => (await query(sql`select content from photo_contents where id = ${id}`))[0]?.content ?? null,
  remove: (id) => query(sql`delete from photo_contents where id = ${id}`),
});
