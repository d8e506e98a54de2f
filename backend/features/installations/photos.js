import { createHash } from 'node:crypto';
import { LIMITS, Refusal } from '#rules';

const FORMATS = ['jpeg', 'png', 'webp'];

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

// A photo is known again by either: its digest can be announced before it arrives, and release 0.1.0 kept only the other.
export const digestHash = (cipher, sha256) => cipher.hash('photo digest', sha256);
export const contentHash = (cipher, bytes) => cipher.hash('photo', bytes);

/** Proves that the bytes are a picture, and turns one upright that carries its rotation in EXIF. */
export async function readPhoto(bytes, position) {
  // Loaded on first use: a process that takes no photos is spared its memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const unreadable = () => Refusal.ofField('photos', `Photo ${position} is not a whole JPEG, PNG or WebP picture.`);
  const decode = async (steps) => {
    try {
      return await steps(sharp(bytes, { limitInputPixels: false, failOn: 'error' }));
    } catch {
      throw unreadable();
    }
  };

  const { format, width, height, orientation = 1 } = await decode((image) => image.metadata());
  if (!FORMATS.includes(format)) throw unreadable();
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('too_large', `Photo ${position} has more than ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const upright = orientation === 1;
  const decoded = await decode((image) => (upright ? image.resize(16, 16).raw() : image.autoOrient()).toBuffer());
  return { received: bytes, content: upright ? bytes : decoded, contentType: `image/${format}` };
}
