import sql from 'sql-template-tag';
import { Refusal } from '#rules';
import { finishUpload, partsOfUpload, savePart, uploadState } from '#routines';
import { untilUnraced } from '#platform/writes.js';
import { noteEvents } from '../meters/events.js';
import { contentHash, digestHash, readPhoto, sha256Of } from './photos.js';
import { piecesOf, tooLong } from './pieces.js';

/** The upload of one original that a record has announced, as its author `account` may work on it. */
export function uploadOf({ db, cipher, live, photos }, account, { id, position }) {
  const run = (routine, values) =>
    db.as(account).query(sql`select * from ${routine.call({ record_id: id, n: position, ...values })}`);
  const partAt = (start) => `part ${id} ${position} ${start}`;

  async function state() {
    const [found] = await run(uploadState);
    if (!found) throw new Refusal('not_found', 'None of your records announced that photo.');
    return found;
  }

  const overtaken = async () => new Refusal('wrong_offset', undefined, { offset: (await state()).offset });

  async function replaceFrom({ turn }, start, bytes) {
    const sealed = bytes.length ? cipher.sealBytes(partAt(start), bytes) : null;
    const [saved] = await run(savePart, { seen_turn: turn, part_start: start, part_end: start + bytes.length, sealed });
    if (!saved) throw await overtaken();
  }

  function add(seen, piece) {
    const { offset, tail, tailStart } = seen;
    if (!tail) return replaceFrom(seen, offset, piece);
    return replaceFrom(seen, tailStart, Buffer.concat([cipher.openBytes(partAt(tailStart), tail), piece]));
  }

  async function startAgain(seen, code, message) {
    await replaceFrom(seen, 0, Buffer.alloc(0));
    throw new Refusal(code, message, { offset: 0 });
  }

  // The last piece is never saved as a part, so an upload is whole only in the commit that names its photo.
  async function finish(seen, lastPiece) {
    const parts = seen.offset ? await run(partsOfUpload) : [];
    const opened = parts.map(({ start, content }) => cipher.openBytes(partAt(start), content));
    const bytes = Buffer.concat([...opened, lastPiece]);
    if (!digestHash(cipher, sha256Of(bytes)).equals(seen.digestHash)) await startAgain(seen, 'wrong_hash');
    const { content, contentType } = await readPhoto(bytes, position).catch((error) =>
      error instanceof Refusal ? startAgain(seen, 'not_a_picture', error.message) : Promise.reject(error),
    );
    const [photoId] = await photos.put([content]);
    const photo = { photo_id: photoId, photo_type: contentType, photo_hash: contentHash(cipher, bytes) };
    live.publish(noteEvents(await untilUnraced(() => run(finishUpload, photo))));
  }

  /**
   * Adds the stream `body` at `from`, and gives the offset reached. `size` is its length, where that is known. With
   * `mayOverlap` it may begin among the bytes that are already here, which are passed over.
   */
  async function append(from, body, { size, mayOverlap }) {
    let seen = await state();
    let offset = mayOverlap ? Math.max(from, seen.offset) : from;
    let overlap = offset - from;
    if (seen.offset !== offset) throw await overtaken();
    if (size > seen.length - from) throw tooLong();
    for await (const received of piecesOf(body, size ?? seen.length - from)) {
      const piece = received.subarray(overlap);
      overlap -= received.length - piece.length;
      if (!piece.length) continue;
      if (offset > seen.offset) seen = await state();
      if (seen.offset !== offset) throw await overtaken();
      offset += piece.length;
      await (offset === seen.length ? finish : add)(seen, piece);
    }
    return offset;
  }

  return { state, append };
}
