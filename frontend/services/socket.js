// Silence is counted in ticks and not by the clock, so that a busy moment in the app is not taken for a dead line.
const TICKS_PER_BEAT = 8;

/**
 * One attempt at the `/events` socket. `onReady` comes once it is subscribed, and `onEnd(code)` once, when it
 * closes or stops answering.
 */
export function openSocket({ url, WebSocket, token, heartbeatMs, onReady, onFrame, onEnd }) {
  const socket = new WebSocket(url);
  let ready = false;
  let heardAt = Date.now();
  let quietTicks = 0;
  // Connecting takes several round trips, each of them slow on a weak signal.
  let ticksToAnswer = 2 * TICKS_PER_BEAT;

  const send = (frame) => socket.send(JSON.stringify(frame));

  function close() {
    clearInterval(watchdog);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function end(code) {
    close();
    onEnd(code);
  }

  /** Ends the socket unless it answers within so many heartbeats. */
  function challenge(beats) {
    if (!ready) return;
    if (ticksToAnswer === Infinity) send({ type: 'ping' });
    ticksToAnswer = Math.min(ticksToAnswer, beats * TICKS_PER_BEAT);
  }

  const watchdog = setInterval(() => {
    if ((ticksToAnswer -= 1) < 0) end();
    else if ((quietTicks += 1) >= TICKS_PER_BEAT) challenge(1);
  }, heartbeatMs / TICKS_PER_BEAT);

  socket.onopen = () => send({ type: 'auth', token });
  // A close always follows an error.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => end(code);
  socket.onmessage = ({ data }) => {
    heardAt = Date.now();
    quietTicks = 0;
    ticksToAnswer = Infinity;
    const frame = JSON.parse(data);
    if (frame.type === 'ready' && !ready) {
      ready = true;
      onReady();
    } else onFrame(frame);
  };

  return {
    close,
    challenge,
    heardAt: () => heardAt,
    renew: (newToken) => ready && send({ type: 'auth', token: newToken }),
  };
}
