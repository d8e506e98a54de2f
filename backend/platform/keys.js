import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sql from 'sql-template-tag';
import { createCipher, KEY_VERSION } from './cipher.js';
import { StartError } from './config.js';
import { renameDurably } from './disk.js';

const KEY_BYTES = 32;

const keyFileOf = (config) => path.join(config.dataDir, 'encryption.key');
const usesKeyFile = (config) => !config.encryptionKey && !config.databaseUrl;

/** Where the key comes from, in words for the operator. */
export const keySourceOf = (config) => (usesKeyFile(config) ? keyFileOf(config) : 'ENCRYPTION_KEY');

function readKey(config) {
  if (config.encryptionKey) return config.encryptionKey;
  if (config.databaseUrl) {
    throw new StartError(
      'DATABASE_URL needs ENCRYPTION_KEY: the key that the data was written with. ' +
        'For a new installation, make one with: openssl rand -base64 32',
    );
  }
  const file = keyFileOf(config);
  if (!fs.existsSync(file))
    throw new StartError(`The data is encrypted, but its key is missing. Put back ${file}, or set ENCRYPTION_KEY.`);
  return fs.readFileSync(file, 'utf8');
}

/** The cipher for the key that the operator has. It never makes one. */
export function existingCipher(config) {
  const key = Buffer.from(readKey(config), 'base64');
  if (key.length !== KEY_BYTES)
    throw new StartError(`The encryption key (${keySourceOf(config)}) must be ${KEY_BYTES} bytes, in base64.`);
  return createCipher(key);
}

function generateKey(file) {
  fs.writeFileSync(`${file}.new`, randomBytes(KEY_BYTES).toString('base64'), { mode: 0o600, flush: true });
  renameDurably(`${file}.new`, file);
}

const fingerprintOf = (cipher) => cipher.hash('fingerprint', '');
const knownFingerprint = async (owner) =>
  (await owner.query('select fingerprint_hash from encryption_keys')).rows[0]?.fingerprint_hash;

export async function refuseOtherKey(config, owner, cipher) {
  const known = await knownFingerprint(owner);
  if (known && !known.equals(fingerprintOf(cipher)))
    throw new StartError(
      `This is not the encryption key that the database was made with. Check ${keySourceOf(config)}.`,
    );
}

/** Gives the cipher for this database. Its first key is remembered by fingerprint, and no other is accepted. */
export const unlock = (config, db) =>
  db.withOwner(async (owner) => {
    if (usesKeyFile(config) && !fs.existsSync(keyFileOf(config)) && !(await knownFingerprint(owner)))
      generateKey(keyFileOf(config));
    const cipher = existingCipher(config);
    await owner.query(sql`
      insert into encryption_keys (version, fingerprint_hash) values (${KEY_VERSION}, ${fingerprintOf(cipher)})
      on conflict do nothing`);
    await refuseOtherKey(config, owner, cipher);
    return cipher;
  });
