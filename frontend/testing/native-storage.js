// Stand-ins for expo-crypto, expo-file-system, expo-secure-store and expo-sqlite, over a real folder.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import v8 from 'node:v8';
import vm from 'node:vm';

export { randomUUID } from 'node:crypto';

export const Paths = { document: null, cache: null };
export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 0;
export const getItemAsync = async (name) => keychain.get(name) ?? null;
export const deleteItemAsync = async (name) => keychain.delete(name);
export async function setItemAsync(name, text) {
  if (!/^[\w.-]+$/.test(name) || text.length > 2048) throw new Error('The secure store would refuse this.');
  keychain.set(name, text);
}

export class Directory {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  create = () => fs.mkdirSync(this.uri, { recursive: true });
  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class File extends Directory {
  bytes = async () => new Uint8Array(fs.readFileSync(this.uri));
  write = (bytes) => fs.writeFileSync(this.uri, bytes);
}

const wrappers = [];

/** As on Android: wrappers share one native database, which closes when any of them is collected. */
export class SQLiteStorage {
  constructor(name) {
    this.name = name;
    wrappers.push([name, new WeakRef(this)]);
    this.folder = new Directory(Paths.document, 'SQLite', name);
    this.folder.create();
  }
  #openFolder() {
    if (wrappers.some(([name, wrapper]) => name === this.name && !wrapper.deref()))
      throw new Error('Access to closed resource');
    return this.folder;
  }
  #file = (key) => new File(this.#openFolder(), encodeURIComponent(key));
  getItemAsync = async (key) => (this.#file(key).exists ? fs.readFileSync(this.#file(key).uri, 'utf8') : null);
  setItemAsync = async (key, text) => this.#file(key).write(text);
  removeItemAsync = async (key) => fs.rmSync(this.#file(key).uri, { force: true });
  getAllKeysAsync = async () => fs.readdirSync(this.#openFolder().uri).map(decodeURIComponent);
  clearAsync = async () => Promise.all((await this.getAllKeysAsync()).map(this.removeItemAsync));
}

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
// The native function takes a typed array, and no bare ArrayBuffer.
export const digest = async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};
export const AESSealedData = { fromCombined: (bytes) => bytes };

// Combined data is a 12-byte IV, the ciphertext and a 16-byte tag, as in expo-crypto.
export async function aesEncryptAsync(plain, key) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  const combined = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { combined: async () => new Uint8Array(combined) };
}

// As on older Android, the output is as long as the ciphertext and its tag, and ends in zeros.
export async function aesDecryptAsync(sealed, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12)).setAuthTag(sealed.subarray(-16));
  return new Uint8Array(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final(), Buffer.alloc(16)]));
}

export async function collectGarbage() {
  v8.setFlagsFromString('--expose-gc');
  // A weak reference holds its target until the current task has ended.
  await sleep(0);
  vm.runInNewContext('gc')();
}
