import { FAILURE_REASONS, REWORK_STATUSES, STATUS_LABELS, wasSentLate } from '@rules';

function assignedInWords({ from, installerName }) {
  const how = from === 'allocated' ? 'Assigned' : REWORK_STATUSES.includes(from) ? 'Assigned again' : 'Reassigned';
  return installerName ? `${how} to ${installerName}` : how;
}

export function eventTitle(event) {
  if (event.to === 'assigned') return assignedInWords(event);
  return event.to === 'in_progress' ? 'Started' : STATUS_LABELS[event.to];
}

export const eventReason = ({ to, reason, note }) =>
  [to === 'failed' ? FAILURE_REASONS[reason].label : reason, note].filter(Boolean).join(': ');

/** Work done without signal has two times. */
export const lateArrival = ({ capturedAt, at }, clock) =>
  wasSentLate(capturedAt, at) && `Captured ${clock.when(capturedAt)} · arrived ${clock.when(at)}`;
