import { MINUTE, Refusal, SECOND } from '#rules';

const PIECE_BYTES = 1024 * 1024;
// A link that has died says nothing, so what it brought is saved without waiting for the rest.
const QUIET_MS = SECOND;
const ABANDONED_MS = MINUTE;

export const tooLong = () => new Refusal('too_large', 'That is more than the record announced for this photo.');

/** Whether the stream has news within `ms`. */
const stirs = (stream, ms) =>
  new Promise((resolve) => {
    const timer = setTimeout(settle, ms, false);
    function settle(hasNews = true) {
      clearTimeout(timer);
      stream.off('readable', settle).off('close', settle);
      resolve(hasNews);
    }
    stream.on('readable', settle).on('close', settle);
  });

/**
 * Gives a request's body of at most `most` bytes, in pieces worth saving: one when it ends, is cut, falls quiet or has
 * brought a megabyte. The stream's own iterator would drop what it holds when the link is cut.
 */
export async function* piecesOf(body, most) {
  let left = most;
  let piece;
  let filled = 0;

  function take() {
    const taken = piece.subarray(0, filled);
    [piece, filled] = [null, 0];
    return taken;
  }

  try {
    for (;;) {
      const chunk = body.read(Math.min(body.readableLength, PIECE_BYTES - filled));
      if (chunk) {
        if (chunk.length > left) throw tooLong();
        piece ??= Buffer.allocUnsafe(Math.min(left, PIECE_BYTES));
        filled += chunk.copy(piece, filled);
        left -= chunk.length;
        if (filled === PIECE_BYTES) yield take();
      } else if (body.complete || body.destroyed) break;
      else if (await stirs(body, filled ? QUIET_MS : ABANDONED_MS)) continue;
      else if (filled) yield take();
      else body.destroy();
    }
    if (filled) yield take();
  } finally {
    body.resume();
  }
}
