import { randomUUID, timingSafeEqual } from 'node:crypto';
import { Refusal } from '#rules';
import { insertUser } from '../users/invites.js';

const ALREADY_DONE = 'Set-up has already been done. Sign in instead.';

// Derived from the key, so that every process of a new installation prints the same link.
const tokenOf = (cipher) => cipher.hash('setup', '').toString('base64url');

/** The set-up token while the database is empty, and then null. */
export async function setupToken({ db, cipher }) {
  const utilities = await db.service.query(`select from organisations where type = 'utility'`);
  return utilities.length ? null : tokenOf(cipher);
}

export async function setUp(platform, { token, utilityName, timeZone, ...person }) {
  const { db, cipher, now } = platform;
  if (!timingSafeEqual(cipher.hash('compare', token), cipher.hash('compare', tokenOf(cipher)))) {
    throw new Refusal('not_allowed', 'This set-up link is not valid. Use the one that the server printed.');
  }
  return db.service.transaction(async (tx) => {
    const [utility] = await tx.query(
      `insert into organisations (id, type, name, time_zone, created_at) values ($1, 'utility', $2, $3, $4)
       on conflict do nothing returning id`,
      [randomUUID(), cipher.seal('organisation', utilityName), timeZone, now()],
    );
    if (!utility) throw new Refusal('not_allowed', ALREADY_DONE);
    return insertUser(platform, tx, { ...person, role: 'staff', orgId: utility.id, status: 'active' });
  });
}
