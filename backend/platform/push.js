import { audience } from '#rules';

/**
 * The push sender. With no vendor, a message travels over the user's sockets and cannot wake a closed app.
 * A vendor's sender has the same `send` and addresses the device by `pushToken`.
 */
export const createSocketPush = (live) => ({
  send({ uid, message }) {
    live.publish([{ to: [audience.user(uid)], frame: { type: 'push', ...message } }]);
  },
});
