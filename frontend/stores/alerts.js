import { createPushChannel } from '@/services/push/channel';

// Cleared with the read cache.
const HEARD = 'cache:heard-notifications';
const MOST_AT_ONCE = 5;
const MOST_REMEMBERED = 50;

// A locked phone shows it, and the system keeps it unsealed.
const withoutCustomer = ({ plainText, remedy, ...notification }) => ({ ...notification, text: plainText });

/** The device's own notifications: pushes as they come, and `showMissed()` for those that came while it slept. */
export function createAlerts({ http, vault, connection, system }) {
  const push = createPushChannel({ onFrame: connection.onFrame, obtainToken: system.obtainToken });
  let registering = null;

  /** Gives those of `notifications` that this device had not heard of. */
  const markHeard = (notifications) =>
    vault.exclusively(HEARD, async () => {
      const heard = (await vault.read(HEARD)) ?? [];
      const fresh = notifications.filter(({ id }) => !heard.includes(id));
      if (fresh.length) await vault.write(HEARD, [...fresh.map(({ id }) => id), ...heard].slice(0, MOST_REMEMBERED));
      return fresh;
    });

  async function register() {
    try {
      const pushToken = await push.register();
      if (pushToken) await http.patch('/me', { pushToken });
    } catch {
      registering = null;
    }
  }

  return {
    register: () => (registering ??= register()),
    stop: push.onMessage((notification) => Promise.allSettled([system.show(notification), markHeard([notification])])),

    async showMissed({ notifyEnabled }) {
      const { items } = await http.get('/notifications', { limit: MOST_AT_ONCE });
      const missed = (await markHeard(items)).filter(({ read }) => notifyEnabled && !read);
      for (const notification of missed.reverse()) await system.show(withoutCustomer(notification));
    },
  };
}
