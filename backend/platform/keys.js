import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createCipher, KEY_VERSION } from './cipher.js';
import { StartError } from './config.js';

export const keyFileOf = (config) => path.join(config.dataDir, 'encryption.key');

function findKey(config, databaseIsNew) {
  if (config.encryptionKey) return config.encryptionKey;
  if (config.databaseUrl) {
    throw new StartError(
      'DATABASE_URL needs ENCRYPTION_KEY. For a new database, make one with: openssl rand -base64 32',
    );
  }
  const file = keyFileOf(config);
  if (!fs.existsSync(file)) {
    if (!databaseIsNew) {
      throw new StartError(
        `The database is encrypted, but its key is missing. Restore ${file}, or set ENCRYPTION_KEY.`,
      );
    }
    fs.writeFileSync(`${file}.new`, randomBytes(32).toString('base64'), { mode: 0o600, flush: true });
    fs.renameSync(`${file}.new`, file);
  }
  return fs.readFileSync(file, 'utf8');
}

/** Gives the cipher for this database. Its first key is remembered by fingerprint, and no other is accepted. */
export const unlock = (config, db) =>
  db.withOwner(async (owner) => {
    const known = async () => (await owner.query('select fingerprint_hash from encryption_keys')).rows[0];
    const key = Buffer.from(findKey(config, !(await known())), 'base64');
    if (key.length !== 32) throw new StartError('The encryption key (ENCRYPTION_KEY) must be 32 bytes, in base64.');
    const cipher = createCipher(key);
    const fingerprint = cipher.hash('fingerprint', '');
    await owner.query('insert into encryption_keys values ($1, $2) on conflict do nothing', [KEY_VERSION, fingerprint]);
    if (!fingerprint.equals((await known()).fingerprint_hash)) {
      throw new StartError('This is not the encryption key that the database was made with. Check ENCRYPTION_KEY.');
    }
    return cipher;
  });
