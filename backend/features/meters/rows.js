import sql from 'sql-template-tag';
import { customerIn, detailsAt, openDetails, shownDetails } from '../jobs/rows.js';
import { nameIn, personOf } from '../users/profiles.js';

/** What `toMeter` needs of the meter `m`. */
export const METER_COLUMNS = sql`m.*, ${detailsAt('m.job_id', 'm.job_revision')} as details`;

// Registered, allocated and assigned: until a later version, a meter cannot have changed hands.
const CARRIER = sql`case when m.status = 'assigned' and m.version > 3 then carrier_of(m.serial) end`;

export const NAMED_METER_COLUMNS = sql`${METER_COLUMNS}, ${personOf('m.installer_id')} as installer, ${CARRIER} as carrier,
  (select name from organisations where id = m.map_org_id) as company,
  (select active from organisations where id = m.map_org_id) as company_active`;

export const toMeter = (cipher, row) => ({
  serial: row.serial,
  batchId: row.batch_id,
  model: row.model,
  status: row.status,
  withdrawn: row.withdrawn,
  mapOrgId: row.map_org_id,
  companyActive: row.company_active,
  installerId: row.installer_id,
  jobId: row.job_id,
  ...shownDetails(openDetails(cipher, row)),
  startedAt: row.started_at,
  deliveredAt: row.delivered_at,
  updatedAt: row.updated_at,
  version: row.version,
  revision: row.revision,
});

export const toNamedMeter = (cipher, row) => ({
  installerName: nameIn(cipher, row.installer),
  carrierName: nameIn(cipher, row.carrier),
  companyName: cipher.open('organisation', row.company),
  ...toMeter(cipher, row),
});

/** What `toStatusEvent` needs of the event `e`. */
export const EVENT_COLUMNS = sql`e.*, ${personOf('e.by_uid')} as actor, ${personOf('e.installer_id')} as installer,
  case when e.failure_reason is not null then ${detailsAt('e.job_id', 'e.job_revision')} end as details`;

export function toStatusEvent(cipher, row) {
  const remark = cipher.open('remark', row.remark);
  return {
    id: String(row.id),
    meterSerial: row.serial,
    version: row.version,
    from: row.from_status,
    to: row.to_status,
    correction: row.correction,
    jobId: row.job_id,
    customer: customerIn(cipher, row),
    otherSerial: remark?.serials?.find((serial) => serial !== row.serial) ?? null,
    changes: remark?.changes ?? null,
    byUid: row.by_uid,
    byName: nameIn(cipher, row.actor),
    installerId: row.installer_id,
    installerName: nameIn(cipher, row.installer),
    previousInstallerId: row.previous_installer_id,
    reason: row.failure_reason ?? remark?.reason ?? null,
    note: remark?.note ?? null,
    at: row.at,
    capturedAt: row.captured_at,
  };
}
