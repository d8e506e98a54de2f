import { fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardFile } from './files';

const LONGEST_SIDE = 1600;

export const photoUri = (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;

/** The JPEG bytes of a picture, upright and small enough for a weak signal. No plain copy is left behind. */
export async function shrinkPhoto(uri) {
  // Rendering applies the EXIF rotation, so only then are width and height known.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const side = upright.width > upright.height ? 'width' : 'height';
  const resized = await ImageManipulator.manipulate(upright)
    .resize({ [side]: Math.min(LONGEST_SIDE, upright[side]) })
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
  [uri, saved.uri].forEach(discardFile);
  return toByteArray(saved.base64);
}
