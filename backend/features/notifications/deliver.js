import { audience } from '#rules';

/**
 * Sends the notifications that a routine has recorded, once they are committed. `recipients` are its rows.
 * Frames pass through NOTIFY and pushes show on a locked phone, so both carry only the plain text.
 */
export function deliverNotices({ live, push, cipher, log }, notices, recipients, at) {
  const messages = recipients.map(({ notice, id, to_uid: uid, devices }) => {
    const { to, about, ...content } = notices[notice];
    return { uid, devices, notification: { id: String(id), toUid: uid, ...content, read: false, at } };
  });
  live.publish(
    messages.map(({ uid, notification }) => ({
      to: [audience.user(uid)],
      frame: { type: 'notification.created', notification },
    })),
  );
  for (const { uid, devices, notification } of messages) {
    for (const [sessionId, sealed] of devices ?? []) {
      const pushToken = cipher.open('push token', Buffer.from(sealed, 'base64'));
      // The change is committed, and the list has the notification, whatever becomes of its push.
      Promise.resolve()
        .then(() => push.send({ uid, sessionId, pushToken, message: { notification } }))
        .catch((error) => log.warn({ err: error }, 'a push was not sent'));
    }
  }
}
