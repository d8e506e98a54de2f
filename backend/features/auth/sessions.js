import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { DAY, inviteExpiry, inviteHasExpired, Refusal } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';

const SESSION_MS = 90 * DAY;
const INVITE_EXPIRED = 'Account not activated. Your invite has expired, so ask whoever invited you for another.';

const expiryFrom = (moment) => new Date(Date.parse(moment) + SESSION_MS);

/** The one place where sessions end, with their access tokens, sockets and push tokens. Gives the events to publish. */
export async function endSessions(service, { uids = [], sessionId, except }) {
  const ended = await service.query(sql`
    update sessions set ended = true, push_token = null, push_token_hash = null
    where (uid = any (${uids}) or id = ${sessionId}) and id is distinct from ${except} and not ended returning uid`);
  return [...new Set(ended.map(({ uid }) => uid))].map((uid) => ({ account: uid }));
}

// The locks make a sign-in finish before a disabling, which then ends it, or fail after it.
const candidate = (emailHash) => sql`
  select uid, org_id, status, invited_at from users u join organisations o on o.id = u.org_id
  where email_hash = ${emailHash} and o.active and status <> 'disabled' for no key update of u for share of o`;

/** Signs in the owner of a proven address. The first time, within the invite's term, activates the account. */
export async function signIn({ db, cipher, live, accessTokens, now }, email) {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await db.service.transaction(async (tx) => {
    const [user] = await tx.query(candidate(cipher.hash('email', email)));
    if (!user) throw new Refusal('account_not_activated');
    const { uid, org_id: orgId, status } = user;
    if (inviteHasExpired({ status, inviteExpiresAt: inviteExpiry(user.invited_at) }, Date.parse(now())))
      throw new Refusal('account_not_activated', INVITE_EXPIRED);
    await tx.query(sql`
      update users set status = 'active', activated_at = coalesce(activated_at, ${now()}) where uid = ${uid}`);
    const [{ id }] = await tx.query(sql`
      insert into sessions (token_hash, uid, expires_at)
      values (${cipher.hash('session', refreshToken)}, ${uid}, ${expiryFrom(now())}) returning id`);
    return { uid, orgId, sessionId: id };
  });
  live.publish([installerUpdated(session.uid, session.orgId)]);
  return { accessToken: accessTokens.issue(session), refreshToken };
}

// A rotated token starts with its session's mark, so that a spent one is known without keeping them all.
const markOf = (cipher, sessionId) => `${sessionId}.${cipher.hash('session mark', sessionId).toString('base64url')}.`;

/** The session that issued a refresh token, and whether the token `isSpent`. */
async function sessionOf({ db, cipher, now }, refreshToken) {
  const [marked] = refreshToken.split('.');
  const markedId = refreshToken.startsWith(markOf(cipher, marked)) ? marked : null;
  const hash = cipher.hash('session', refreshToken);
  const [session] = await db.service.query(sql`
    select id as "sessionId", uid, ${hash} not in (token_hash, coalesce(previous_token_hash, '')) as "isSpent" from sessions
    where (token_hash = ${hash} or previous_token_hash = ${hash} or id = ${markedId}) and expires_at > ${now()}`);
  return session;
}

export async function signOut(platform, refreshToken) {
  const session = await sessionOf(platform, refreshToken);
  if (session) platform.live.publish(await endSessions(platform.db.service, { sessionId: session.sessionId }));
}

/** A token's successor is derived from it, so a retry after a lost reply gets the very same one. */
export async function refreshSession(platform, refreshToken) {
  const { db, cipher, accounts, accessTokens, now } = platform;
  const session = await sessionOf(platform, refreshToken);
  // Two devices hold a session whose spent token comes back, and either may be the thief.
  if (session?.isSpent) await signOut(platform, refreshToken);
  if (!session) throw new Refusal('session_ended');
  await accounts.find(session);
  const successor = markOf(cipher, session.sessionId) + cipher.hash('next session', refreshToken).toString('base64url');
  const [hash, nextHash] = [refreshToken, successor].map((token) => cipher.hash('session', token));
  const [rotated] = await db.service.query(sql`
    update sessions set token_hash = ${nextHash}, previous_token_hash = ${hash}, expires_at = ${expiryFrom(now())}
    where (token_hash = ${hash} or previous_token_hash = ${hash}) and not ended returning id`);
  if (!rotated) throw new Refusal('session_ended');
  return { accessToken: accessTokens.issue(session), refreshToken: successor };
}
