import Constants from 'expo-constants';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';
import { APP_REDIRECT, APP_SCHEME } from '@rules';

export const baseUrl = Constants.expoConfig.extra.apiUrl;
export const redirectUri = APP_REDIRECT;
export const linkingRoot = { prefixes: [`${APP_SCHEME}://`] };
export const settingsHint = 'Allow it for Meter Tracker in the phone’s settings.';
export const openSystemSettings = () => Linking.openSettings();

/** A phone has the app installed; a browser has to be asked to keep it. */
export function keepAppOffline() {}

/**
 * Hears the sign-in page's link, also when it starts the app or comes after the prompt has given up. On Android, React
 * Native loses a link that revives an ended app or opens a new window on a running one. expo-linking keeps the last.
 */
export function onSignInLink(handler) {
  function collect() {
    const url = getLinkingURL();
    if (!url?.startsWith(APP_REDIRECT)) return;
    clearInitialURL();
    handler(url);
  }
  collect();
  Linking.addEventListener('url', collect);
  AppState.addEventListener('change', collect);
}
