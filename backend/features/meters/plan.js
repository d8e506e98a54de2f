import { captureTime, dayIn, minutesOnSite, noticesFor } from '#rules';
import { byteaText } from '#platform/database/index.js';

function remarkOf({ to, reason, note }) {
  if (to === 'rejected') return reason ? { reason, note: note || null } : { reason: note };
  return note ? { note } : null;
}

function noticeRow({ to, type, meterSerial, count, text }, position) {
  const [kind, target, orgId] = to.split(':');
  return { position, kind, target, org_id: orgId, type, meter_serial: meterSerial, meter_count: count, text };
}

/** What a judged command does: the meters afterwards, who is told, and the rows for `apply_changes`. */
export function planChange(cipher, account, command, { rows, meters, at }) {
  const { to, location } = command;
  const seal = (purpose, value) => byteaText(cipher.seal(purpose, value));
  const inField = account.role === 'installer';
  const captured = captureTime(inField ? (command.capturedAt ?? location?.at) : null, rows[0].assigned_at, at);
  const workDay = dayIn(captured.at, account.timeZone);
  const remark = remarkOf(command);

  const changes = [...meters.values()].map((meter) => ({
    ...meter,
    status: to,
    mapOrgId: to === 'allocated' ? command.mapOrgId : meter.mapOrgId,
    installerId: to === 'assigned' ? command.installerId : meter.installerId,
    previousInstallerId: meter.installerId,
    startedAt: to === 'in_progress' ? captured.at : null,
    deliveredAt: to === 'assigned' ? null : (meter.deliveredAt ?? (inField ? at : null)),
    updatedAt: at,
    version: meter.version + 1,
    revision: meter.revision + 1,
  }));

  const changeRow = (change, index) => {
    const before = rows[index];
    const start = { at: before.started_at, trusted: before.start_trusted };
    return {
      serial: change.serial,
      revision: before.revision,
      version: change.version,
      from_status: before.status,
      map_org_id: change.mapOrgId,
      installer_id: change.installerId,
      previous_installer_id: change.previousInstallerId,
      started_at: change.startedAt,
      start_trusted: captured.trusted,
      failure_reason: to === 'failed' ? command.reason : null,
      remark: seal('remark', remark),
      captured_at: captured.at,
      work_day: before.reviewed_day ?? workDay,
      first_attempt: before.reviewed_first_attempt,
      minutes_on_site: to === 'installed' ? minutesOnSite(start, captured) : null,
    };
  };

  const notices = noticesFor(changes);
  const plan = {
    at,
    to,
    installer_id: command.installerId,
    map_org_id: command.mapOrgId,
    serials: changes.map(({ serial }) => serial),
    changes: changes.map(changeRow),
    notices: notices.map(noticeRow),
    review_note: to === 'rejected' ? seal('review', remark.reason) : null,
  };
  if (inField && location) {
    const { lat, lng, accuracyM = null } = location;
    plan.located_at = captureTime(location.at ?? command.capturedAt, rows[0].assigned_at, at).at;
    plan.location = seal('location', { lat, lng, accuracyM, at: plan.located_at });
  }
  return { changes, notices, plan, capturedAt: captured.at, workDay };
}
