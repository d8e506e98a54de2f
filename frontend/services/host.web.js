import { WEB_REDIRECT_PATH } from '@rules';

export const baseUrl = window.location.origin;
export const redirectUri = window.location.origin + WEB_REDIRECT_PATH;
export const linkingRoot = { prefixes: [], path: 'app' };
export const settingsHint = 'Open this site’s settings from the icon beside the address bar, and allow it there.';
// A page cannot open the browser's settings.
export const openSystemSettings = null;

export function keepAppOffline() {
  navigator.serviceWorker?.register('/app/offline.js', { scope: '/app' }).catch(() => {});
}

// The popup hands its link to the prompt.
export function onSignInLink() {}
