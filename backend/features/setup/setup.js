import { randomUUID, timingSafeEqual } from 'node:crypto';
import sql from 'sql-template-tag';
import { Refusal } from '#rules';
import { insertUser } from '../users/invites.js';

const ALREADY_DONE = 'Set-up has already been done. Sign in instead.';
const SIGNED_IN = sql`select from users where activated_at is not null limit 1`;

// Derived from the key, so that every process of a new installation prints the same link.
const tokenOf = (cipher) => cipher.hash('setup', '').toString('base64url');

/** The set-up token until somebody has signed in, and then null. A mistyped address can be corrected meanwhile. */
export const setupToken = async ({ db, cipher }) =>
  (await db.service.query(SIGNED_IN)).length ? null : tokenOf(cipher);

export const isSetupToken = (cipher, token) =>
  timingSafeEqual(cipher.hash('compare', token), cipher.hash('compare', tokenOf(cipher)));

/** Creates the utility and its first user, in place of any earlier attempt's. Gives the user's uid. */
export async function setUp(platform, { token, utilityName, timeZone, ...person }) {
  const { db, cipher, now } = platform;
  if (!isSetupToken(cipher, token))
    throw new Refusal('not_allowed', 'This set-up link is not valid. Use the one that the server printed.');
  return db.service.transaction(async (tx) => {
    const [utility] = await tx.query(sql`
      insert into organisations (id, type, name, time_zone, created_at)
      values (${randomUUID()}, 'utility', ${cipher.seal('organisation', utilityName)}, ${timeZone}, ${now()})
      on conflict (type) where type = 'utility' do update set name = excluded.name, time_zone = excluded.time_zone
      returning id`);
    if ((await tx.query(SIGNED_IN)).length) throw new Refusal('not_allowed', ALREADY_DONE);
    await tx.query(sql`delete from users where activated_at is null`);
    return insertUser(platform, tx, { ...person, role: 'staff', orgId: utility.id, status: 'active' });
  });
}
