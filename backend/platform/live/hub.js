import { audience, audiencesOf } from '#rules';

// Room for several 500-meter bursts. A client further behind than this has stopped reading.
const MOST_UNSENT_BYTES = 512 * 1024;
// Frames leave at once, unless others left less than this long ago. A busy socket then costs one system call for many.
const GATHER_MS = 10;

const roomsOf = ({ account }) => [...audiencesOf(account), audience.session(account.sessionId)];

/** This process's signed-in sockets, by audience. A member is `{ socket, wire, account }`; `wire` is its TCP socket. */
export function createHub() {
  const rooms = new Map();
  const members = new Set();
  const corked = new Set();
  let flushedAt = 0;

  function flush() {
    flushedAt = performance.now();
    for (const wire of corked) wire.uncork();
    corked.clear();
  }

  function flushSoon() {
    const wait = flushedAt + GATHER_MS - performance.now();
    if (wait > 0) setTimeout(flush, wait);
    else queueMicrotask(flush);
  }

  function write({ socket, wire }, bytes) {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) return socket.terminate();
    if (!corked.has(wire)) {
      if (!corked.size) flushSoon();
      corked.add(wire);
      wire.cork();
    }
    socket.send(bytes, { binary: false });
  }

  function send(recipients, frame) {
    const bytes = Buffer.from(JSON.stringify(frame));
    for (const member of recipients) write(member, bytes);
  }

  return {
    members,
    send,
    socketsOf: (uid) => rooms.get(audience.user(uid)) ?? new Set(),

    join(member) {
      members.add(member);
      for (const name of roomsOf(member)) rooms.set(name, (rooms.get(name) ?? new Set()).add(member));
    },

    leave(member) {
      if (!members.delete(member)) return;
      for (const name of roomsOf(member)) {
        rooms.get(name).delete(member);
        if (!rooms.get(name).size) rooms.delete(name);
      }
    },

    deliver({ to, frame }) {
      const recipients = new Set(to.flatMap((name) => [...(rooms.get(name) ?? [])]));
      if (recipients.size) send(recipients, frame);
    },
  };
}
