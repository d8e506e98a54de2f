import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const scratch = () => new Directory(Paths.cache, 'unsealed');

/** Removes the plain files that an export or an interrupted upload left behind. */
export function clearScratch() {
  if (scratch().exists) scratch().delete();
}

function temporaryFile(name, bytes) {
  scratch().create({ idempotent: true });
  const file = new File(scratch(), name);
  file.write(bytes);
  return file;
}

/** A photo as a form part. A phone uploads only from a file, so `release` deletes the plain copy. */
export function asUpload(bytes) {
  const file = temporaryFile(`upload-${randomUUID()}.jpg`, bytes);
  return { part: { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' }, release: () => discardFile(file.uri) };
}

export function discardFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Hands a file to the user. It stays until the next start, because the receiving app reads it later. */
export const offerFile = (name, mimeType, bytes) => shareAsync(temporaryFile(name, bytes).uri, { mimeType });
