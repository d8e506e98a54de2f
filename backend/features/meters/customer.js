import { mayEditCustomer, Refusal } from '#rules';
import { writeOnce } from '#platform/writes.js';
import { meterUpdated } from './events.js';
import { toMeter } from './rows.js';

export const NOT_YOURS = 'That is not one of your meters.';

/** Leaves `version` alone: a corrected typo must not discard an install that waits on a phone. */
export function saveCustomer(platform, account, serial, { plannedDate, lat = null, lng = null, note, ...customer }) {
  const { cipher, now } = platform;
  return writeOnce(platform, account, async (tx) => {
    const [row] = await tx.query('select * from meters where serial = $1 for no key update', [serial]);
    if (!row) throw new Refusal('not_allowed', NOT_YOURS);
    if (!mayEditCustomer(account, toMeter(cipher, row))) {
      throw new Refusal('not_allowed', `The customer’s details are locked while the meter is ${row.status}.`);
    }
    if (row.installer_id && lat === null)
      throw Refusal.ofField('lat', 'An assigned meter needs a pin. Place one on the map.');
    const [saved] = await tx.query(
      'update meters set customer = $2, planned_date = $3, updated_at = $4, revision = revision + 1 where serial = $1 returning *',
      [serial, cipher.seal('customer', { ...customer, lat, lng, note: note || null }), plannedDate, now()],
    );
    const result = toMeter(cipher, saved);
    return { result, events: [meterUpdated(result)] };
  });
}
