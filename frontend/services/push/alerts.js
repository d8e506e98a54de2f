import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { readSecret, writeSecret } from '../storage/secrets';

const CHANNEL = 'meters';

// The app shows its own notice while it is in front, so the system's goes only to the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// iOS keeps a notification's data as a property list, which has no null.
const withoutNulls = (data) => Object.fromEntries(Object.entries(data).filter(([, value]) => value != null));

/** The phone's own notifications. */
export const systemAlerts = {
  async obtainToken() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Meters',
      importance: Notifications.AndroidImportance.HIGH,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    const token = (await readSecret('push-token')) ?? `socket:${randomUUID()}`;
    await writeSecret('push-token', token);
    return token;
  },
  show: (notification) =>
    Notifications.scheduleNotificationAsync({
      // A push and the background task may both bring it.
      identifier: notification.id,
      content: { title: 'Meter Tracker', body: notification.text, data: withoutNulls(notification) },
      trigger: { channelId: CHANNEL },
    }),
  onTap(handler) {
    const handle = (response) => {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    };
    // A tap may be what started the app.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) handle(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
