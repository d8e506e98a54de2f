import { createStore } from 'zustand/vanilla';
import { SECOND } from '@rules';

const SHOWN_MS = 5 * SECOND;

/** The one notice at the top of the screen. A newer one takes its place. */
export const toasts = createStore(() => ({ current: null }));
let timer;

export const hideToast = () => toasts.setState({ current: null });

export function announce(text, { tone = 'good', onPress } = {}) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  toasts.setState({ current: { text, tone, onPress } });
}
