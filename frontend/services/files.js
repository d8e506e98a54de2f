import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function temporaryFile(name, bytes) {
  const file = new File(Paths.cache, name);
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

/** Hands a file to the user. It stays in the cache folder, because the receiving app reads it later. */
export const offerFile = (name, mimeType, bytes) => shareAsync(temporaryFile(name, bytes).uri, { mimeType });
