import sql, { raw } from 'sql-template-tag';
import { StartError } from '#platform/config.js';
import { readAddressFile } from './address-file.js';

const BATCH_ROWS = 2000;

// now() is the start of this import's transaction: its own rows widen a house's box, and replace an older one.
const merged = (side, pick) =>
  raw(`${side} = ${pick}(excluded.${side}, case when houses.imported_at = now() then houses.${side} end)`);

const saveHouses = (houses) => sql`
  with batch as (
    select * from json_to_recordset(${JSON.stringify(houses)}) as r (street text, place text, number text, lat float8, lng float8)
  ), new_streets as (
    insert into streets (street, place) select distinct street, place from batch on conflict do nothing
  )
  insert into houses (street, place, number, area, south, north, west, east, imported_at)
  select street, place, number, floor((lat + 90) * 100) * 36001 + floor((lng + 180) * 100),
    min(lat), max(lat), min(lng), max(lng), now()
  from batch group by 1, 2, 3, 4
  on conflict (street, place, number, area) do update set imported_at = now(),
    ${merged('south', 'least')}, ${merged('north', 'greatest')}, ${merged('west', 'least')}, ${merged('east', 'greatest')}`;

async function saveAll(owner, stream, onProgress) {
  const counts = { imported: 0, skipped: 0 };
  let batch = [];
  async function save() {
    await owner.query(saveHouses(batch));
    counts.imported += batch.length;
    batch = [];
    onProgress?.({ ...counts });
  }
  for await (const house of readAddressFile(stream)) {
    if (!house) counts.skipped += 1;
    else if (batch.push(house) === BATCH_ROWS) await save();
  }
  await save();
  if (!counts.imported) throw new StartError('No row has a street, a house number and a position.');
  return counts;
}

/**
 * Imports an OpenAddresses CSV file from a readable stream, wholly or not at all. Gives the numbers of rows,
 * `{ imported, skipped }`, which `onProgress` also gets along the way. A fault in the file is a StartError.
 */
export function importAddresses({ db }, stream, { onProgress } = {}) {
  // The stream may fail before the reading starts, which then reports it.
  stream.on('error', () => {});
  return db.withOwner(async (owner) => {
    await owner.query('begin');
    try {
      const counts = await saveAll(owner, stream, onProgress);
      await owner.query('analyze streets, houses; commit');
      return counts;
    } catch (error) {
      await owner.query('rollback').catch(() => {});
      throw error;
    }
  });
}
