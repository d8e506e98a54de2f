import { createStore } from 'zustand/vanilla';
import { CLOSE_CODES, HOUR, MINUTE } from '@rules';
import { backoffMs } from '@/services/backoff';
import { openSocket } from '@/services/socket';

// The last contact is shown to the minute.
const CONTACT_STEP_MS = MINUTE / 2;

/**
 * The live connection, and an honest word for it: `live`, `reconnecting`, `polling` or `offline`.
 * `onResync` is called whenever events may have been missed, always after subscribing. `onLost` gets the last
 * moment at which none was. `onContact` gets the time of the latest contact, to give as `lastContactAt` after a restart.
 */
export function createConnection({ device, http, timing, onResync, onLost, lastContactAt = Date.now(), onContact }) {
  const store = createStore(() => ({ state: 'reconnecting', offlineSince: null, inDoubt: false }));
  const frameHandlers = new Set();
  const isLive = () => store.getState().state === 'live';
  let socket = null;
  let attempt = 0;
  let failures = 0;
  let presentedToken, refusedToken;
  let reachedAt = lastContactAt;
  let stopped = false;
  let retryTimer, renewTimer, pollTimer;

  function reached(moment) {
    reachedAt = moment;
    onContact(moment);
  }

  async function poll() {
    clearTimeout(pollTimer);
    pollTimer = setTimeout(poll, timing.pollMs);
    const reachable = await http.isReachable();
    if (isLive() || stopped) return;
    if (!reachable) return store.setState({ state: 'offline', offlineSince: reachedAt });
    reached(Date.now());
    store.setState({ state: 'polling', offlineSince: null });
    onResync();
  }

  /** The token is renewed before it expires, over the same socket, so there is no gap. */
  function scheduleRenewal(waitMs = http.credentials().renewAt - Date.now()) {
    clearTimeout(renewTimer);
    if (stopped || !isLive()) return;
    renewTimer = setTimeout(
      () => http.accessToken().then(renew, () => scheduleRenewal(timing.reconnectFirstMs * 4)),
      Math.min(waitMs, HOUR),
    );
  }

  function renew(token) {
    presentedToken = token;
    socket?.renew(token);
    scheduleRenewal();
  }

  function onReady() {
    failures = 0;
    reached(Date.now());
    clearTimeout(pollTimer);
    pollTimer = null;
    store.setState({ state: 'live', offlineSince: null, inDoubt: false });
    scheduleRenewal(presentedToken === http.credentials().accessToken ? undefined : 0);
    onResync();
  }

  function onFrame(frame) {
    if (Date.now() - reachedAt > CONTACT_STEP_MS) reached(Date.now());
    if (store.getState().inDoubt) store.setState({ inDoubt: false });
    if (frame.type === 'resync') onResync();
    else frameHandlers.forEach((handler) => handler(frame));
  }

  function onEnd() {
    if (isLive()) {
      reached(socket.heardAt());
      store.setState({ state: 'reconnecting' });
      onLost(reachedAt);
    } else if (!pollTimer) poll();
    socket = null;
    retryTimer = setTimeout(connect, backoffMs(failures, timing.reconnectFirstMs, timing.reconnectMostMs));
    failures += 1;
  }

  async function connect() {
    const mine = (attempt += 1);
    clearTimeout(retryTimer);
    socket?.close();
    socket = null;
    const token = await http.accessToken(refusedToken).catch(() => null);
    if (stopped || mine !== attempt) return;
    if (!token) return onEnd();
    presentedToken = token;
    socket = openSocket({
      url: `${device.baseUrl.replace(/^http/, 'ws')}/events`,
      WebSocket: device.WebSocket,
      token,
      heartbeatMs: timing.heartbeatMs,
      onReady,
      onFrame,
      onEnd(code) {
        if (code === CLOSE_CODES.notSignedIn) refusedToken = presentedToken;
        onEnd();
      },
    });
  }

  const challenge = () => socket?.challenge(0.5);

  return {
    store,
    isLive,
    /** A request got no answer. The socket has half a beat to show that it is alive, and is not called live meanwhile. */
    doubt() {
      if (!isLive()) return;
      store.setState({ inDoubt: true });
      challenge();
    },
    start: connect,
    onFrame(handler) {
      frameHandlers.add(handler);
      return () => frameHandlers.delete(handler);
    },
    /** The app came to the front, or the network changed. */
    wake() {
      if (stopped) return;
      // After a sleep the socket may be long dead without having said so.
      if (isLive() && Date.now() - socket.heardAt() > 2 * timing.heartbeatMs) {
        socket.close();
        onEnd();
      }
      if (isLive()) {
        challenge();
        return onResync();
      }
      failures = 0;
      connect();
      poll();
    },
    stop() {
      stopped = true;
      [retryTimer, renewTimer, pollTimer].forEach(clearTimeout);
      socket?.close();
    },
  };
}
