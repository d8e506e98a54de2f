import { createStore } from 'zustand/vanilla';
import { SECOND } from '@rules';

const SHOWN_MS = 5 * SECOND;

/** The notices under a screen's title: the latest `news`, for a moment, and each of `failures` until it is dismissed. */
export const toasts = createStore(() => ({ news: null, failures: [] }));

let timer;

export function hideToast(toast) {
  toast.onDismiss?.();
  toasts.setState(({ news, failures }) => ({
    news: news === toast ? null : news,
    failures: failures.filter((other) => other !== toast),
  }));
}

export const clearToasts = () => toasts.setState({ news: null, failures: [] });

export function announce(text, { tone = 'good', detail, onPress } = {}) {
  const news = { text, tone, detail, onPress };
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS, news);
  toasts.setState({ news });
}

/** For something the user asked for that did not happen, when its own screen or sheet is no longer there to say so. */
export const announceFailure = ({ subject, message, onDismiss }) =>
  toasts.setState(({ failures }) => ({
    failures: [
      ...failures.filter((other) => !subject || other.subject !== subject),
      { subject, text: subject ? `${subject}: ${message}` : message, tone: 'danger', onDismiss },
    ],
  }));

/** The same change has now gone through. */
export const withdrawFailures = (subject) =>
  toasts.setState(({ failures }) => ({ failures: failures.filter((other) => other.subject !== subject) }));
