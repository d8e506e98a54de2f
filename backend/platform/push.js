import { audience } from '#rules';

/**
 * The push sender. With no vendor, a message travels over that device's socket and cannot wake a closed app.
 * A vendor's sender has the same `send` and addresses the device by `pushToken`.
 */
export const createSocketPush = (live) => ({
  async send({ sessionId, message }) {
    live.publish([{ to: [audience.session(sessionId)], frame: { type: 'push', ...message } }]);
  },
});
