import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { readSecret, writeSecret } from './secrets';

const locks = new Map();

async function keyFor(uid, database) {
  const saved = await readSecret(`key.${uid}`);
  if (saved) return AESEncryptionKey.import(saved, 'hex');
  // Whatever a lost key sealed can never be read again.
  await database.clearAsync();
  const key = await AESEncryptionKey.generate();
  await writeSecret(`key.${uid}`, await key.encoded('hex'));
  return key;
}

/** On a phone: records in SQLite, photos as files, and the key in the keychain. */
export async function openShelves(uid) {
  const database = new SQLiteStorage(`vault-${uid}`);
  const key = await keyFor(uid, database);
  const folder = new Directory(Paths.document, 'photos', uid);
  folder.create({ intermediates: true, idempotent: true });

  return {
    seal: async (bytes) => (await aesEncryptAsync(bytes, key)).combined(),
    // fromCombined misreads a view into a larger buffer.
    unseal: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(new Uint8Array(sealed)), key),
    records: {
      async read(name) {
        const text = await database.getItemAsync(name);
        return text && toByteArray(text);
      },
      write: (name, bytes) => database.setItemAsync(name, fromByteArray(bytes)),
      remove: (name) => database.removeItemAsync(name),
      names: () => database.getAllKeysAsync(),
    },
    photos: {
      read: (path) => new File(folder, path).bytes(),
      write: async (path, bytes) => new File(folder, path).write(bytes),
      async remove(path) {
        const file = new File(folder, path);
        if (file.exists) file.delete();
      },
    },
    exclusively(name, work) {
      const lock = `${folder.uri} ${name}`;
      if (!locks.has(lock)) locks.set(lock, new Mutex());
      return locks.get(lock).runExclusive(work);
    },
    // A phone runs one copy of the app, so there is nobody to tell or to hear from.
    tellOthers() {},
    hearOthers: () => () => {},
  };
}
