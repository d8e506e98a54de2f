import { MINUTE, THRESHOLDS } from './limits.js';

/**
 * When work counts as done. A phone's time is believed only between the job's assignment and the work's arrival.
 * One outside that is not `trusted`: its work counts on arrival and gives no time on site.
 */
export function captureTime(claimed, assignedAt, arrivedAt) {
  if (!claimed) return { at: arrivedAt, trusted: true };
  const ahead = Date.parse(claimed) - Date.parse(arrivedAt);
  const trusted = ahead <= THRESHOLDS.clockAheadMs && Date.parse(claimed) >= Date.parse(assignedAt);
  return { at: trusted && ahead < 0 ? new Date(claimed).toISOString() : arrivedAt, trusted };
}

export function minutesOnSite(start, end) {
  const elapsed = Date.parse(end.at) - Date.parse(start.at);
  return start.trusted && end.trusted && elapsed >= 0 ? Math.round(elapsed / MINUTE) : null;
}

export const wasSentLate = (capturedAt, arrivedAt) =>
  Date.parse(arrivedAt) - Date.parse(capturedAt) > THRESHOLDS.sentLateMs;
