import { fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardFile } from './files';

const LONGEST_SIDE = 1600;

export const photoUri = (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;

/** The JPEG bytes of a picture, upright and small enough for a weak signal. It makes no plain copy that stays. */
export async function shrinkPhoto(uri) {
  // A bitmap is native memory, which a cheap phone cannot spare until the next garbage collection.
  const held = [];
  const hold = (object) => held[held.push(object) - 1];
  try {
    // Rendering applies the EXIF rotation, so only then are width and height known.
    const upright = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());
    const side = upright.width > upright.height ? 'width' : 'height';
    const size = { [side]: Math.min(LONGEST_SIDE, upright[side]) };
    const resized = hold(await hold(ImageManipulator.manipulate(upright)).resize(size).renderAsync());
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
    discardFile(saved.uri);
    return toByteArray(saved.base64);
  } finally {
    for (const object of held) object.release();
  }
}
