import { nameIn, personOf } from '../users/profiles.js';

export const NAME_COLUMNS = `${personOf('m.installer_id')} as installer,
  (select name from organisations where id = m.map_org_id) as company`;

export function toMeter(cipher, row) {
  const { note = null, ...customer } = cipher.open('customer', row.customer) ?? {};
  return {
    serial: row.serial,
    batchId: row.batch_id,
    model: row.model,
    status: row.status,
    mapOrgId: row.map_org_id,
    installerId: row.installer_id,
    customer: row.customer && customer,
    note,
    plannedDate: row.planned_date,
    startedAt: row.started_at,
    deliveredAt: row.delivered_at,
    updatedAt: row.updated_at,
    version: row.version,
    revision: row.revision,
  };
}

export const toNamedMeter = (cipher, row) => ({
  ...toMeter(cipher, row),
  installerName: nameIn(cipher, row.installer),
  companyName: cipher.open('organisation', row.company),
});

export const EVENT_COLUMNS = `e.*, ${personOf('e.by_uid')} as actor,
  ${personOf('e.installer_id')} as installer`;

export function toStatusEvent(cipher, row) {
  const remark = cipher.open('remark', row.remark);
  return {
    id: String(row.id),
    meterSerial: row.serial,
    version: row.version,
    from: row.from_status,
    to: row.to_status,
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
