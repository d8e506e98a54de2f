import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { batchObjection, readSerialList } from '#rules';
import { writeOnce } from '#platform/writes.js';
import { meterUpdated } from '../meters/events.js';

export const toBatch = (cipher, row) => ({
  id: row.id,
  ...cipher.open('batch', row.origin),
  model: row.model,
  meterCount: row.meter_count,
  createdBy: row.created_by,
  createdAt: row.created_at,
});

export async function registerBatch(platform, account, { manufacturer, reference, model, serials: pasted }) {
  const { cipher, now } = platform;
  const list = readSerialList(pasted);
  const objection = batchObjection({ ...list, duplicates: [] });
  if (objection) throw objection;

  return writeOnce(platform, account, async (tx) => {
    const [row] = await tx.query(sql`
      insert into batches (id, origin, model, meter_count, created_by, created_at)
      values (${randomUUID()}, ${cipher.seal('batch', { manufacturer, reference })}, ${model}, ${list.serials.length},
        ${account.uid}, ${now()})
      returning *`);
    // Sorted, so that two batches that share serials wait for each other and do not deadlock.
    const added = await tx.query(sql`
      insert into meters (serial, batch_id, model, updated_at)
      select serial, ${row.id}, ${model}, ${row.created_at} from unnest(${list.serials}::text[]) serial order by serial
      on conflict do nothing returning serial`);
    const fresh = new Set(added.map(({ serial }) => serial));
    const duplicates = [...new Set([...list.duplicates, ...list.serials.filter((serial) => !fresh.has(serial))])];
    if (duplicates.length) throw batchObjection({ ...list, duplicates });
    return {
      result: toBatch(cipher, row),
      events: list.serials.map((serial) =>
        meterUpdated({ serial, status: 'registered', version: 1, installerId: null }),
      ),
    };
  });
}
