import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SECOND } from '@rules';

const scratch = () => new Directory(Paths.cache, 'unsealed');

// Where expo-camera and expo-image-manipulator write their pictures.
const LIBRARY_FOLDERS = ['Camera', 'ImageManipulator'];

/** Removes the plain files that an export, or an interrupted photo, left behind. */
export function clearScratch() {
  for (const folder of [scratch(), ...LIBRARY_FOLDERS.map((name) => new Directory(Paths.cache, name))])
    if (folder.exists) folder.delete();
}

function temporaryFile(name, bytes) {
  scratch().create({ idempotent: true });
  const file = new File(scratch(), name);
  file.write(bytes);
  return file;
}

export function discardFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Hands a file to the user. It stays until the next start, because the receiving app reads it later. */
export async function offerFile(name, mimeType, bytes) {
  const shared = shareAsync(temporaryFile(name, bytes).uri, { mimeType });
  // iOS never answers when the chosen app is then cancelled. A failure comes at once.
  await Promise.race([shared, new Promise((resolve) => setTimeout(resolve, SECOND))]);
}
