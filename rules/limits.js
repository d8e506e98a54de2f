export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  metersPerRequest: 500,
  pageSize: 500,
  nameLength: 200,
  addressLength: 500,
  noteLength: 2000,
  pastedListLength: 200_000,
  bodyBytes: 1024 * 1024,
  frameBytes: 4096,
  photos: 3,
  photoBytes: 8 * 1024 * 1024,
  photoPixels: 50_000_000,
  reading: 999_999_999,
  jobsOnPhone: 10_000,
  unreadShown: 99,
};

export const THRESHOLDS = {
  lowAccuracyM: 50,
  farFromAddressM: 300,
  freshFixMs: MINUTE,
  stuckMs: 2 * HOUR,
  silentMs: 4 * HOUR,
  idleMs: HOUR,
  lateMs: 90 * MINUTE,
  settingOffMs: 30 * MINUTE,
  worthAssigningMs: 2 * HOUR,
  handledMs: 8 * DAY,
  staleLocationMs: 2 * HOUR,
  sentLateMs: 2 * MINUTE,
  clockAheadMs: 2 * MINUTE,
  unseenControlMs: SECOND,
  leastSample: 3,
  inviteMs: 7 * DAY,
  keptPhotosMs: 7 * DAY,
  sendAttempts: 5,
};

export const RECORD_PERIODS = [7, 14, 30];
export const USUAL_PERIOD = 14;
export const DASHBOARD_DAYS = 14;
