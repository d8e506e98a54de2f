import { captureTime, dayIn, meterAfter, minutesOnSite, NO_DETAILS, noticesFor, STEPS } from '#rules';
import { asNotices } from '#routines';
import { shownDetails } from '../jobs/rows.js';

function remarkOf({ step, reason, note, meters }) {
  if (step === 'reject') return reason ? { reason, note: note || null } : { reason: note };
  if (step === 'change_meter') return { reason, serials: meters.map(({ serial }) => serial) };
  if (STEPS[step].corrects) return reason ? { reason } : null;
  return note ? { note } : null;
}

/** A meter shows the details of whichever job it now has. */
function withItsJob(meter, holders) {
  const { customer, note, plannedDate } = (meter.jobId && holders.get(meter.jobId)) || shownDetails(NO_DETAILS);
  return { ...meter, customer, note, plannedDate };
}

/**
 * What a judged command does: its `changes`, each a meter `before` and `after`; who is told; and the `plan` for
 * `applyStep`. `job` is the one that an installer saw, or that a meter is to take.
 */
export function planChange(cipher, account, command, { meters, row, at, captured, job }) {
  const { step, location } = command;
  const judged = [...new Set(command.meters.map(({ serial }) => meters.get(serial)))];
  const holders = new Map([[command.jobId, job], ...judged.map((meter) => [meter.jobId, meter])]);
  const given = {
    mapOrgId: command.mapOrgId,
    installerId: command.installerId,
    jobId: command.jobId,
    startedAt: captured.at,
    deliveredAt: judged[0].deliveredAt ?? (job?.revision === row.job_revision ? at : null),
  };
  const changes = judged.map((before, index) => ({
    before,
    after: withItsJob({ ...meterAfter(step, before, given, judged[1 - index]), updatedAt: at }, holders),
  }));
  const notices = noticesFor(step, changes);
  const remark = remarkOf(command);

  const plan = {
    step,
    moment: at,
    serials: judged.map(({ serial }) => serial),
    revisions: judged.map(({ revision }) => revision),
    given_company: command.mapOrgId,
    given_installer: command.installerId,
    given_job: command.jobId,
    cancels_job: command.cancelJob,
    seen: job?.revision,
    captured: captured.at,
    is_trusted: captured.trusted,
    captured_day: dayIn(captured.at, account.timeZone),
    minutes: step === 'install' ? minutesOnSite({ at: row.started_at, trusted: row.start_trusted }, captured) : null,
    failure: step === 'fail' ? command.reason : null,
    sealed_remark: cipher.seal('remark', remark),
    sealed_review_note: step === 'reject' ? cipher.seal('review', remark.reason) : null,
    notices: asNotices(notices),
  };
  if (account.role === 'installer' && location) {
    const { lat, lng, accuracyM = null } = location;
    plan.located = captureTime(location.at ?? command.capturedAt, row.assigned_at, at).at;
    plan.sealed_location = cipher.seal('location', { lat, lng, accuracyM, at: plan.located });
  }
  return { changes, meters: changes.map(({ after }) => after), notices, plan, job };
}
