/** Which of these serials are already registered. */
export async function checkSerials({ db }, account, serials) {
  const rows = await db.as(account).query('select serial from meters where serial = any($1::text[])', [serials]);
  const found = new Set(rows.map(({ serial }) => serial));
  return { registered: [...new Set(serials)].filter((serial) => found.has(serial)) };
}
