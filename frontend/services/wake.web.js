/** Calls `handler` when the tab comes to the front or the network changes. NetInfo misses the second in Chromium. */
export function onWake(handler) {
  const whenVisible = () => !document.hidden && handler();
  const listeners = [
    [window, 'online', handler],
    [window, 'offline', handler],
    [document, 'visibilitychange', whenVisible],
  ];
  for (const [target, name, listener] of listeners) target.addEventListener(name, listener);
  return () => listeners.forEach(([target, name, listener]) => target.removeEventListener(name, listener));
}
