import { createCipheriv, createDecipheriv, createHmac, createSecretKey, hkdfSync, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';

export const KEY_VERSION = 1;
const IV_BYTES = 12;
const TAG_BYTES = 16;
// The same few names recur on every row of a list.
const RECURRING = ['person', 'organisation', 'batch'];

/** Sealed bytes are: key version (1), IV (12), ciphertext, tag (16). `purpose` binds a value to its column. */
export function createCipher(masterKey) {
  const derive = (use) => Buffer.from(hkdfSync('sha256', masterKey, '', `meter-tracker ${use}`, 32));
  const sealKey = createSecretKey(derive('seal'));
  const hashKey = createSecretKey(derive('hash'));

  function sealBytes(purpose, plain) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', sealKey, iv).setAAD(Buffer.from(purpose));
    return Buffer.concat([Buffer.of(KEY_VERSION), iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  }

  function openBytes(purpose, sealed) {
    if (sealed[0] !== KEY_VERSION) throw new Error(`A value is sealed with unknown key version ${sealed[0]}.`);
    const decipher = createDecipheriv('aes-256-gcm', sealKey, sealed.subarray(1, 1 + IV_BYTES));
    decipher.setAAD(Buffer.from(purpose)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(1 + IV_BYTES, -TAG_BYTES));
    decipher.final();
    return plain;
  }

  // Keyed by the sealed bytes, so it cannot go stale.
  const recurring = new LRUCache({ max: 5000, memoMethod: (key, stale, { context }) => context() });

  function openText(purpose, sealed) {
    const open = () => openBytes(purpose, sealed).toString();
    return RECURRING.includes(purpose)
      ? recurring.memo(purpose + sealed.toString('latin1'), { context: open })
      : open();
  }

  return {
    derive,
    sealBytes,
    openBytes,
    seal: (purpose, value) => (value == null ? null : sealBytes(purpose, JSON.stringify(value))),
    open: (purpose, sealed) => (sealed == null ? null : JSON.parse(openText(purpose, sealed))),
    hash: (purpose, value) => createHmac('sha256', hashKey).update(`${purpose}\0`).update(value).digest(),
  };
}
