import { MINUTE, THRESHOLDS } from './limits.js';

/**
 * When work counts as done. A phone's time is capped at its arrival. A clock that is plainly wrong is not
 * `trusted`: its work counts on arrival and gives no time on site.
 */
export function captureTime(claimed, arrivedAt) {
  const ahead = claimed ? Date.parse(claimed) - Date.parse(arrivedAt) : 0;
  const trusted = ahead <= THRESHOLDS.clockAheadMs && -ahead <= THRESHOLDS.clockBehindMs;
  return { at: trusted && ahead < 0 ? new Date(claimed).toISOString() : arrivedAt, trusted };
}

export function minutesOnSite(start, end) {
  const elapsed = Date.parse(end.at) - Date.parse(start.at);
  return start.trusted && end.trusted && elapsed >= 0 ? Math.round(elapsed / MINUTE) : null;
}

export const wasSentLate = (capturedAt, arrivedAt) =>
  Date.parse(arrivedAt) - Date.parse(capturedAt) > THRESHOLDS.sentLateMs;
