import { createHash } from 'node:crypto';
import { install, newPhoto } from './rollout.js';

export const announcementOf = (bytes) => ({
  sha256: createHash('sha256').update(bytes).digest('hex'),
  bytes: bytes.length,
});

/** Installs with new previews, announcing `originals`. Gives the record and its `previews`. */
export async function announce(installer, meter, originals) {
  const previews = await Promise.all(originals.map(() => newPhoto()));
  return { ...(await install(installer, meter, { originals: originals.map(announcementOf) }, previews)), previews };
}

export const uploadPath = ({ id }, position = 1) => `/installations/${id}/originals/${position}`;

export const chunkHeaders = (offset) => ({
  'tus-resumable': '1.0.0',
  'content-type': 'application/offset+octet-stream',
  'upload-offset': String(offset),
});

export const sendChunk = (user, path, offset, bytes) => user.patch(path, bytes, chunkHeaders(offset));

export async function offsetOf(user, path) {
  const { status, headers } = await user.call('HEAD', path);
  if (status !== 200) throw Object.assign(new Error(`HEAD ${path}: ${status}`), { status });
  return Number(headers.get('upload-offset'));
}

/** Sends whatever the server lacks of `bytes`, in chunks of `size`. */
export async function sendRest(user, path, bytes, size = bytes.length) {
  for (let at = await offsetOf(user, path); at < bytes.length; at += size)
    await sendChunk(user, path, at, bytes.subarray(at, at + size));
}
