/** Whether an event can change a line of the notifications: their own events, a job that is lost, or a remedy taken. */
export function changesNews({ type, serial, version }, data) {
  if (type.startsWith('notification.') || type === 'meter.removed') return true;
  const isMended = ({ notification }) => notification?.meterSerial === serial && notification.remedy?.version < version;
  return type === 'meter.updated' && Boolean(data?.items.some(isMended));
}

/**
 * A frame has only a notification's plain text. `hear(notification)` fetches its whole text and calls `show`; with no
 * answer, the plain text is shown. A toast holds one piece of news, so of a burst only the latest is fetched.
 */
export function createHeadlines({ fetchWhole, show }) {
  let latest = null;
  let busy = false;
  let stopped = false;
  return {
    async hear(notification) {
      latest = notification;
      if (busy) return;
      busy = true;
      while (latest && !stopped) {
        const plain = latest;
        latest = null;
        const whole = await fetchWhole(plain.id).catch(() => plain);
        if (!stopped) show(whole);
      }
      busy = false;
    },
    stop() {
      stopped = true;
    },
  };
}
