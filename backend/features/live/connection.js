import { CLOSE_CODES, LIVE_TIMING, Refusal, SECOND } from '#rules';

const FRAMES_PER_SECOND = 20;
// A client that ignores the close frame is cut off after this long.
const CLOSE_GRACE_MS = 500;
// A timer set for longer than this fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Serves one socket: nothing is sent to it until its first frame has proved who it is. */
export function serveConnection({ config, accessTokens, accounts, live }, socket, wire) {
  const member = { socket, wire, account: null, heardAt: Date.now() };
  let deadline = setTimeout(close, LIVE_TIMING.authMs, CLOSE_CODES.notSignedIn);
  let recent = { since: 0, frames: 0 };
  let earlierFrames = Promise.resolve();

  function close(code) {
    live.leave(member);
    socket.close(code);
    clearTimeout(deadline);
    deadline = setTimeout(() => socket.terminate(), CLOSE_GRACE_MS);
  }

  async function authenticate(token) {
    const { uid, sessionId, expiresAt } = accessTokens.read(token);
    if (member.account && member.account.sessionId !== sessionId) throw new Refusal('not_signed_in');
    const account = await accounts.find({ uid, sessionId });
    if (socket.readyState !== socket.OPEN) return;
    if (!member.account) {
      if (live.hub.socketsOf(uid).size >= config.socketsPerUser) return close(CLOSE_CODES.tooMany);
      live.join(member, account);
    }
    clearTimeout(deadline);
    deadline = setTimeout(close, Math.min(expiresAt - Date.now(), LONGEST_TIMER_MS), CLOSE_CODES.notSignedIn);
    live.hub.send([member], { type: 'ready' });
  }

  async function onFrame(bytes) {
    if (socket.readyState !== socket.OPEN) return;
    const frame = JSON.parse(bytes);
    if (frame?.type === 'auth') await authenticate(frame.token);
    else if (!member.account) close(CLOSE_CODES.notSignedIn);
    else if (frame?.type === 'ping') live.hub.send([member], { type: 'pong' });
  }

  function onFault(error) {
    if (error instanceof SyntaxError) close(CLOSE_CODES.badFrame);
    else close(error instanceof Refusal ? CLOSE_CODES.notSignedIn : CLOSE_CODES.restarting);
  }

  socket.on('message', (bytes) => {
    if (socket.readyState !== socket.OPEN) return;
    member.heardAt = Date.now();
    if (member.heardAt - recent.since > SECOND) recent = { since: member.heardAt, frames: 0 };
    if ((recent.frames += 1) > FRAMES_PER_SECOND) return close(CLOSE_CODES.tooMany);
    // In turn, so that a frame sent right behind the token finds the socket signed in.
    earlierFrames = earlierFrames.then(() => onFrame(bytes)).catch(onFault);
  });
  socket.on('pong', () => (member.heardAt = Date.now()));
  socket.on('close', () => {
    clearTimeout(deadline);
    live.leave(member);
  });
}
