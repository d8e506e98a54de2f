/**
 * The app's PushChannel: `register()` gives this device's token, or null; `onMessage(handler)` hears pushes.
 * With no vendor they arrive as socket frames. A vendor's channel has the same two functions.
 */
export const createPushChannel = ({ onFrame, obtainToken }) => ({
  register: obtainToken,
  onMessage: (handler) => onFrame((frame) => frame.type === 'push' && handler(frame.notification)),
});
