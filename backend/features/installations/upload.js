import { inputs, LIMITS, parseInput, Refusal } from '#rules';
import { readPhoto } from './photos.js';

const RECORD_BYTES = 16 * 1024;
const limits = { fileSize: LIMITS.photoBytes, fieldSize: RECORD_BYTES, parts: LIMITS.photos + 2 };
const PHOTO_COUNT = `Add 1 to ${LIMITS.photos} photos.`;

async function readParts(request) {
  const photos = [];
  let record;
  for await (const part of request.parts({ limits })) {
    if (part.fieldname === 'record') record = part.type === 'file' ? String(await part.toBuffer()) : part.value;
    else if (part.fieldname !== 'photos' || part.type !== 'file')
      throw new Refusal('invalid_input', 'Send only “record”, then “photos” files.');
    else if (photos.length === LIMITS.photos) throw Refusal.ofField('photos', PHOTO_COUNT);
    else photos.push(await part.toBuffer());
  }
  return { record: typeof record === 'string' ? JSON.parse(record) : record, photos };
}

/** Reads the multipart body of an installation: `record`, then its photos. */
export async function readUpload(request) {
  const parts = await readParts(request).catch((error) => {
    if (error instanceof Refusal) throw error;
    if (error.statusCode === 413)
      throw new Refusal('too_large', `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
    throw new Refusal('invalid_input', 'Send multipart form data: “record” as JSON, then the photos.');
  });
  const record = parseInput(inputs.installation, parts.record);
  if (!parts.photos.length) throw Refusal.ofField('photos', PHOTO_COUNT);
  if (record.originals && record.originals.length !== parts.photos.length)
    throw Refusal.ofField('originals', 'Announce one original for each photo.');
  return { record, photos: await Promise.all(parts.photos.map((bytes, index) => readPhoto(bytes, index + 1))) };
}
