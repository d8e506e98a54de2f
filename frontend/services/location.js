import * as Location from 'expo-location';
import { isNowhere, SECOND, THRESHOLDS } from '@rules';

const TRIES = 3;
const RETRY_MS = 2 * SECOND;
const FIX_TIMEOUT_MS = 45 * SECOND;

/** `precise`, `approximate` or `denied`. Both phones say "granted" of a position that may be kilometres off. */
function accessOf({ status, ios, android }) {
  // The browser build can say "granted" in `status` and still have `granted: false`.
  if (status !== 'granted') return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export const locationAccess = async () => accessOf(await Location.getForegroundPermissionsAsync());
export const askToLocate = async () => accessOf(await Location.requestForegroundPermissionsAsync());

export const isFresh = (fix) => Boolean(fix) && Date.now() - Date.parse(fix.at) <= THRESHOLDS.freshFixMs;

async function locate() {
  // Android would otherwise insist on network location too, and give no GPS fix to a user who declines it.
  const mayShowUserSettingsDialog = !(await Location.hasServicesEnabledAsync());
  let previous;
  for (let attempt = 0; attempt < TRIES; attempt += 1) {
    const {
      coords,
      timestamp,
      mocked = false,
    } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      maximumAge: 0,
      mayShowUserSettingsDialog,
    });
    const age = Date.now() - timestamp;
    // A fix that keeps step with a wrong phone clock is new, however old it looks.
    const keepsStep = previous && timestamp > previous.timestamp && Math.abs(age - previous.age) < RETRY_MS;
    const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
    const isNew = Math.abs(age) <= THRESHOLDS.freshFixMs || keepsStep;
    if (isNew && !isNowhere(fix)) return { ...fix, at: new Date().toISOString() };
    previous = { timestamp, age };
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
  return null;
}

/** Where the phone is now, never a remembered position. Gives null when no new fix comes. */
export function freshFix() {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    locate()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}
