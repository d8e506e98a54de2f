import { readSecret, writeSecret } from '../storage/secrets';

const tapHandlers = new Set();

/** The browser's own notifications: shown for a hidden tab, where the user has allowed them for this site. */
export const systemAlerts = {
  async obtainToken() {
    const token = (await readSecret('push-token')) ?? `socket:${crypto.randomUUID()}`;
    await writeSecret('push-token', token);
    return token;
  },
  async show(notification) {
    if (!document.hidden || window.Notification?.permission !== 'granted') return;
    new window.Notification('Meter Tracker', { body: notification.text, tag: notification.id }).onclick = () => {
      window.focus();
      tapHandlers.forEach((handler) => handler(notification));
    };
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
  async clear() {},
};
