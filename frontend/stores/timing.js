import { LIVE_TIMING, MINUTE, SECOND } from '@rules';

export const TIMING = {
  ...LIVE_TIMING,
  reconnectFirstMs: SECOND / 2,
  reconnectMostMs: 10 * SECOND,
  resendFirstMs: 2 * SECOND,
  resendMostMs: MINUTE,
  reloadAfterFailureMs: 5 * SECOND,
  slowReadMs: 2 * SECOND,
  saveCacheMs: SECOND,
  reportMs: SECOND,
  // Refetches caused by events: this many at once, and then this many a second.
  refetchBurst: 10,
  refetchesPerSecond: 10,
  // Between refetches for events that can wait.
  restMs: SECOND,
  // From this length a list is worth following while its screen is covered, and is saved less often.
  longListRows: 100,
};
