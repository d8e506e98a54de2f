import { randomBytes } from 'node:crypto';
import { DAY, Refusal, THRESHOLDS } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';

const SESSION_MS = 90 * DAY;
const expiryFrom = (moment) => new Date(Date.parse(moment) + SESSION_MS);

export async function startSession({ db, cipher, accessTokens, now }, uid) {
  const refreshToken = randomBytes(32).toString('base64url');
  await db.service.query('insert into sessions (token_hash, uid, expires_at) values ($1, $2, $3)', [
    cipher.hash('session', refreshToken),
    uid,
    expiryFrom(now()),
  ]);
  return { accessToken: accessTokens.issue(uid), refreshToken };
}

/** Signs in the owner of a proven address. The first time, within the invite's term, activates the account. */
export async function signIn(platform, email) {
  const { db, cipher, live, now } = platform;
  const [user] = await db.service.query(
    `update users u set status = 'active', activated_at = coalesce(activated_at, $2)
     from organisations o
     where u.email_hash = $1 and o.id = u.org_id and o.active
       and (u.status = 'active' or u.status = 'invited' and u.invited_at > $3)
     returning u.uid, u.org_id`,
    [cipher.hash('email', email), now(), new Date(Date.parse(now()) - THRESHOLDS.inviteMs)],
  );
  if (!user) throw new Refusal('account_not_activated');
  live.publish([installerUpdated(user.uid, user.org_id)]);
  return startSession(platform, user.uid);
}

/** A token's successor is derived from it, so a retry after a lost reply gets the very same one. */
export async function refreshSession({ db, cipher, accounts, accessTokens, now }, refreshToken) {
  const successor = cipher.hash('next session', refreshToken).toString('base64url');
  const [session] = await db.service.query(
    `update sessions set token_hash = $2, previous_token_hash = $1, expires_at = $4
     where (token_hash = $1 or previous_token_hash = $1) and expires_at > $3 returning uid`,
    [cipher.hash('session', refreshToken), cipher.hash('session', successor), now(), expiryFrom(now())],
  );
  if (!session) throw new Refusal('session_ended');
  if (!(await accounts.rolesOf([session.uid])).size) throw new Refusal('account_disabled');
  return { accessToken: accessTokens.issue(session.uid), refreshToken: successor };
}

export async function endSession({ db, cipher }, { refreshToken, pushToken }) {
  await db.service.query(
    `with ended as (delete from sessions where token_hash = $1 or previous_token_hash = $1 returning uid)
     update users set push_token = null, push_token_hash = null
     where uid in (select uid from ended) and push_token_hash = $2`,
    [cipher.hash('session', refreshToken), cipher.hash('push token', pushToken ?? '')],
  );
}
