import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { APP_REDIRECT, APP_SCHEME } from '@rules';

export const baseUrl = Constants.expoConfig.extra.apiUrl;
export const redirectUri = APP_REDIRECT;
export const linkingRoot = { prefixes: [`${APP_SCHEME}://`] };
export const settingsHint = 'Allow it for Meter Tracker in the phone’s settings.';
export const openSystemSettings = () => Linking.openSettings();

/** A phone has the app installed; a browser has to be asked to keep it. */
export function keepAppOffline() {}

/** Hears the sign-in page's link, also when it starts the app or comes after the prompt has given up. */
export function onSignInLink(handler) {
  const hear = (url) => url?.startsWith(APP_REDIRECT) && handler(url);
  Linking.getInitialURL().then(hear);
  Linking.addEventListener('url', ({ url }) => hear(url));
}
