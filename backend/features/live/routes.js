import { LIVE_TIMING } from '#rules';
import { PUBLIC } from '#platform/http/guard.js';
import { serveConnection } from './connection.js';

// Each sweep visits a slice of the sockets, so that pings never hold up events for long.
const SWEEP_MS = 20;
const ROUND_MS = 2000;
// The app pings after a beat. Waiting a little longer for that spares it a second exchange.
const PING_AFTER_MS = LIVE_TIMING.heartbeatMs + 2000;

/** Pings the sockets that have been quiet for over a beat, and drops those that stay quiet for two. */
function startHeartbeat({ members }) {
  let round = members.values();
  return setInterval(() => {
    const now = Date.now();
    for (let left = Math.ceil((members.size * SWEEP_MS) / ROUND_MS); left > 0; left -= 1) {
      const { value: member, done } = round.next();
      if (done) {
        round = members.values();
        return;
      }
      const quiet = now - member.heardAt;
      if (quiet > 2 * LIVE_TIMING.heartbeatMs) member.socket.terminate();
      else if (quiet > PING_AFTER_MS) member.socket.ping();
    }
  }, SWEEP_MS);
}

export default function liveRoutes(app, platform) {
  const heartbeat = startHeartbeat(platform.live.hub);
  app.addHook('onClose', () => clearInterval(heartbeat));

  // Public because the token comes in the first frame, never in the URL.
  app.get('/events', { config: PUBLIC, websocket: true, schema: { hide: true } }, (socket, request) =>
    serveConnection(platform, socket, request.socket),
  );
}
