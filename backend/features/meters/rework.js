import sql from 'sql-template-tag';
import * as z from 'zod';
import { DETAIL_PARTS } from '#rules';
import { NamedMeter, StatusEvent } from '#platform/http/records.js';
import { EVENT_COLUMNS, toNamedMeter, toStatusEvent } from './rows.js';

export const ReworkMeter = NamedMeter.extend({
  setback: StatusEvent.pick({ to: true, reason: true, note: true, capturedAt: true })
    .extend({ placeChanged: z.boolean().describe('Whether the address or pin has changed since a failed visit.') })
    .nullable(),
});

const isElsewhere = (then, now) =>
  Boolean(then) && DETAIL_PARTS.place.fields.some((field) => then[field] !== now[field]);

/** Failed and rejected meters, each with the `setback` that made it so. */
export async function withSetbacks({ db, cipher }, account, rows) {
  const events = await db.as(account).query(sql`
    select ${EVENT_COLUMNS}
    from unnest(${rows.map(({ serial }) => serial)}::text[], ${rows.map(({ version }) => version)}::int[]) m (serial, version),
      lateral (select * from status_events where serial = m.serial collate "C" and version = m.version offset 0) e`);
  const lastEvents = new Map(events.map((row) => [row.serial, toStatusEvent(cipher, row)]));
  return rows.map((row) => {
    const [meter, event] = [toNamedMeter(cipher, row), lastEvents.get(row.serial)];
    return {
      ...meter,
      setback: event ? { ...event, placeChanged: isElsewhere(event.customer, meter.customer) } : null,
    };
  });
}
