import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { readSecret, writeSecret } from './secrets';

const IV_AND_TAG_BYTES = 12 + 16;

const locks = new Map();
// Android shares one native database among its wrappers, and closes it when any of them is collected.
const databases = new Map();

/** Gives `{ key, workWasLost }`. Android forgets a key that its keystore can no longer open. */
async function keyFor(uid, database, folder) {
  const saved = await readSecret(`key.${uid}`);
  if (saved) return { key: await AESEncryptionKey.import(saved, 'hex') };
  // Whatever a lost key sealed can never be read again.
  const workWasLost = (await database.getAllKeysAsync()).length > 0;
  await database.clearAsync();
  if (folder.exists) folder.delete();
  const key = await AESEncryptionKey.generate();
  await writeSecret(`key.${uid}`, await key.encoded('hex'));
  return { key, workWasLost };
}

/** On a phone: records in SQLite, photos as files, and the key in the keychain. */
export async function openShelves(uid) {
  if (!databases.has(uid)) databases.set(uid, new SQLiteStorage(`vault-${uid}`));
  const database = databases.get(uid);
  const folder = new Directory(Paths.document, 'photos', uid);
  const { key, workWasLost } = await keyFor(uid, database, folder);
  folder.create({ intermediates: true, idempotent: true });

  return {
    workWasLost,
    seal: async (bytes) => (await aesEncryptAsync(bytes, key)).combined(),
    async unseal(sealed) {
      // fromCombined misreads a view into a larger buffer.
      const output = await aesDecryptAsync(AESSealedData.fromCombined(new Uint8Array(sealed)), key);
      // Older Android gives back its whole output buffer, which ends in as many zeros as the tag is long.
      return output.slice(0, sealed.length - IV_AND_TAG_BYTES);
    },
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
