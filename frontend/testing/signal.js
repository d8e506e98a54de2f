import { once } from 'node:events';
import net from 'node:net';

/** Tests search the replies' bytes for leaks, so a request loses the header that would have its reply compressed. */
function askingForPlainText(bytes) {
  const at = bytes.toString('latin1').search(/(?<=\r\n)accept-encoding:/i);
  if (at >= 0) bytes.write('X', at);
  return bytes;
}

/** The network between one phone and the server at `url`. `received()` is all that the phone was ever sent. */
export async function startSignal(url) {
  const { hostname, port } = new URL(url);
  const links = new Set();
  const chunks = [];
  const doors = [];
  const uploadAllowances = [];
  let uploadsCut = 0;
  let isUp = true;

  /** If the next cut falls in this part of a chunk's body, passes on what comes before it and ends the link. */
  function cutsUpload(link, bytes) {
    const method = /^([A-Z]+) \/\S* HTTP/.exec(bytes.toString('latin1', 0, 2000))?.[1];
    if (method) link.isUpload = method === 'PATCH' && bytes.includes('/originals/');
    if (!link.isUpload || !uploadAllowances.length) return false;
    uploadAllowances[0] -= bytes.length - (method ? bytes.indexOf('\r\n\r\n') + 4 : 0);
    if (uploadAllowances[0] >= 0) return false;
    link.silent = true;
    link.server.write(bytes.subarray(0, uploadAllowances.shift()), () => link.phone.destroy());
    uploadsCut += 1;
    return true;
  }

  function relay(phone) {
    const server = net.connect(Number(port), hostname);
    const link = { phone, server, silent: false, isSocket: false };
    links.add(link);
    phone.on('data', (bytes) => {
      link.isSocket ||= bytes.includes('GET /events');
      if (!link.silent && !cutsUpload(link, bytes)) server.write(askingForPlainText(bytes));
    });
    server.on('data', (bytes) => link.silent || (chunks.push(bytes) && phone.write(bytes)));
    phone.on('error', () => {}).on('close', () => links.delete(link) && server.destroy());
    server.on('error', () => {}).on('close', () => link.silent || phone.end());
  }

  async function openDoor() {
    const door = net.createServer((phone) => (isUp && door === doors.at(-1) ? relay(phone) : phone.destroy()));
    doors.push(door);
    await once(door.listen(0, '127.0.0.1'), 'listening');
  }
  await openDoor();

  const sockets = () => [...links].filter(({ isSocket }) => isSocket);
  function lose() {
    isUp = false;
    for (const { phone } of links) phone.destroy();
  }

  return {
    get url() {
      return `http://127.0.0.1:${doors.at(-1).address().port}`;
    },
    /** Moves to a new `url`. A killed app's code runs on in the test's process, and must reach nothing. */
    cutOffApp() {
      for (const { phone } of links) phone.destroy();
      return openDoor();
    },
    lose,
    regain: () => (isUp = true),
    /** Cuts the upload of an original in mid-body after each of these numbers of further bytes. */
    cutUploadsAfter: (...sizes) => uploadAllowances.push(...sizes),
    uploadsCut: () => uploadsCut,
    dropSockets: () => sockets().forEach(({ phone }) => phone.destroy()),
    /** The open sockets go silent, and neither end is told. */
    silenceSockets: () => sockets().forEach((link) => (link.silent = true)),
    received() {
      const text = Buffer.concat(chunks).toString('latin1');
      if (/\r\ncontent-encoding:/i.test(text)) throw new Error('A compressed reply cannot be searched.');
      return text;
    },
    close() {
      lose();
      for (const door of doors) door.close();
    },
  };
}
