import sql from 'sql-template-tag';

/** Which of these serials are already registered. */
export async function checkSerials({ db }, account, serials) {
  const rows = await db.as(account).query(sql`select serial from meters where serial = any (${serials}::text[])`);
  const found = new Set(rows.map(({ serial }) => serial));
  return { registered: [...new Set(serials)].filter((serial) => found.has(serial)) };
}
