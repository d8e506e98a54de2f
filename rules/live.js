import { SECOND } from './limits.js';

export const LIVE_TIMING = {
  authMs: 4 * SECOND,
  // A dead socket is found within two beats.
  heartbeatMs: 8 * SECOND,
  pollMs: 15 * SECOND,
};

export const CLOSE_CODES = { restarting: 1012, badFrame: 4400, notSignedIn: 4401, tooMany: 4429 };
