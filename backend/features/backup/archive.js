import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { StartError } from '#platform/config.js';

/*
 * A backup is a plain heading line, then frames: a 4-byte length, and gzipped JSON sealed with AES-256-GCM.
 * Each seal covers the heading, which holds a random id, and the frame's position. The last frame is `null`.
 * So no frame can be changed, moved, dropped or taken from another backup unnoticed.
 */
export const FORMAT = 1;
const HEADING = /^meter-tracker backup (\d+) \S+\n/;
const LONGEST_HEADING = 100;
const LENGTH_BYTES = 4;
const LONGEST_FRAME = 256 * 1024 * 1024;

const damaged = () => new StartError('The backup is damaged or incomplete.');

/** Gives the file's bytes for a stream of JSON values. */
export async function* sealFrames(cipher, values) {
  const heading = `meter-tracker backup ${FORMAT} ${randomUUID()}\n`;
  let position = 0;
  function frame(value) {
    const sealed = cipher.sealBytes(heading + position++, gzipSync(JSON.stringify(value), { level: 1 }));
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32BE(sealed.length);
    return Buffer.concat([length, sealed]);
  }
  yield Buffer.from(heading);
  for await (const value of values) yield frame(value);
  yield frame(null);
}

async function readHeading(file) {
  const { buffer } = await file.read(Buffer.alloc(LONGEST_HEADING), 0, LONGEST_HEADING, 0);
  const [heading, format] = HEADING.exec(buffer.toString('latin1')) ?? [];
  if (!heading) throw new StartError('That file is not a Meter Tracker backup.');
  if (Number(format) > FORMAT)
    throw new StartError(`The backup is newer than this release (format ${format}). Upgrade Meter Tracker.`);
  return heading;
}

/** Gives the values in an open file, each proven before it is given. Only a whole backup ends without an error. */
export async function* openFrames(cipher, file) {
  const heading = await readHeading(file);
  const { size } = await file.stat();
  let offset = heading.length;

  async function take(length) {
    if (length > Math.min(LONGEST_FRAME, size - offset)) throw damaged();
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, offset);
    offset += length;
    return buffer;
  }

  function open(position, sealed) {
    try {
      return JSON.parse(gunzipSync(cipher.openBytes(heading + position, sealed)));
    } catch {
      if (position > 0) throw damaged();
      throw new StartError('The backup does not open: it was made with another encryption key, or is damaged.');
    }
  }

  for (let position = 0; ; position += 1) {
    const value = open(position, await take((await take(LENGTH_BYTES)).readUInt32BE()));
    if (value === null) break;
    yield value;
  }
  if (offset !== size) throw damaged();
}
