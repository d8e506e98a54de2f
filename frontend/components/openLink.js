import { Linking } from 'react-native';
import { announceFailure } from '@/stores/toasts';

/** Hands a link to another app. A phone that has none for it shows `what` to use by hand. In a browser, `target` is the window. */
export const openLink = (url, what, target = '_blank') =>
  Linking.openURL(url, target).catch(() => announceFailure({ message: `No app on this device can open ${what}.` }));
