import { fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardFile } from './files';

const ORIGINAL = { sides: [1600], compress: 0.7 };
// Three of these take 2 s at 64 kbit/s.
const PREVIEW = { sides: [320, 240, 180, 120], compress: 0.4, mostBytes: 5000 };

export const photoUri = (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;

/** A picture as upright JPEG bytes, at the first of the longest `sides` that fits. No plain copy of it stays. */
async function encode(uri, { sides, compress, mostBytes = Infinity }) {
  // A bitmap is native memory, which a cheap phone cannot spare until the next garbage collection.
  const held = [];
  const hold = (object) => held[held.push(object) - 1];
  try {
    // Rendering applies the EXIF rotation, so only then are width and height known.
    let image = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());
    const side = image.width > image.height ? 'width' : 'height';
    let bytes;
    for (const longest of sides) {
      const size = { [side]: Math.min(longest, image[side]) };
      image = hold(await hold(ImageManipulator.manipulate(image)).resize(size).renderAsync());
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      discardFile(saved.uri);
      bytes = toByteArray(saved.base64);
      if (bytes.length <= mostBytes) break;
    }
    return bytes;
  } finally {
    for (const object of held) object.release();
  }
}

/** The camera's picture as the original that is kept and sent. */
export const shrinkPhoto = (uri) => encode(uri, ORIGINAL);

export const previewOf = (original) => encode(photoUri(original), PREVIEW);
