/**
 * One attempt at the `/events` socket. `onReady` comes once it is subscribed, and `onEnd(code)` once, when it
 * closes or stops answering.
 */
export function openSocket({ url, WebSocket, token, heartbeatMs, onReady, onFrame, onEnd }) {
  const socket = new WebSocket(url);
  let ready = false;
  let heardAt = Date.now();
  let answerDueAt = heardAt + heartbeatMs;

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

  /** Ends the socket unless it answers within `ms`. */
  function challenge(ms) {
    if (!ready) return;
    if (!answerDueAt) send({ type: 'ping' });
    answerDueAt = Math.min(answerDueAt ?? Infinity, Date.now() + ms);
  }

  const watchdog = setInterval(() => {
    if (answerDueAt && Date.now() > answerDueAt) end();
    else if (!answerDueAt && Date.now() - heardAt > heartbeatMs) challenge(heartbeatMs);
  }, heartbeatMs / 8);

  socket.onopen = () => send({ type: 'auth', token });
  // A close always follows an error.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => end(code);
  socket.onmessage = ({ data }) => {
    heardAt = Date.now();
    answerDueAt = null;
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
