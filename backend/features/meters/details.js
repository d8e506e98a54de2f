import { toInstallation } from '../installations/rows.js';
import { EVENT_COLUMNS, NAME_COLUMNS, toNamedMeter, toStatusEvent } from './rows.js';

function groupBySerial(rows) {
  const groups = new Map();
  for (const row of rows) groups.set(row.serial, [...(groups.get(row.serial) ?? []), row]);
  return groups;
}

/** The visible meters among `serials`, each with its history and installations. */
export async function meterDetails({ db, cipher }, account, serials) {
  const { query } = db.as(account);
  const meters = await query(`select m.*, ${NAME_COLUMNS} from meters m where serial = any ($1) order by serial`, [
    serials,
  ]);
  if (!meters.length) return [];
  const related = await Promise.all([
    query(`select ${EVENT_COLUMNS} from status_events e where serial = any ($1) order by version`, [serials]),
    query('select * from installations where serial = any ($1) order by version', [serials]),
  ]);
  const [events, installations] = related.map(groupBySerial);
  // What was committed after the meter was read is left for the next read.
  const asOf = (meter, groups) => (groups.get(meter.serial) ?? []).filter(({ version }) => version <= meter.version);
  return meters.map((meter) => ({
    ...toNamedMeter(cipher, meter),
    history: asOf(meter, events).map((row) => toStatusEvent(cipher, row)),
    installations: asOf(meter, installations).map((row) => toInstallation(cipher, row)),
  }));
}
