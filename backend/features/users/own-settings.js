import { audience } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';
import { writeOnce } from '#platform/writes.js';
import { findProfile, sealPerson } from './profiles.js';

/** Tells each of a user's devices that their own profile changed. */
const meUpdated = (uid) => ({ to: [audience.user(uid)], frame: { type: 'me.updated' } });

export async function ownProfile(platform, tx, { uid, sessionId, timeZone }) {
  const [session] = await tx.service.query('select push_token from sessions where id = $1', [sessionId]);
  const pushToken = platform.cipher.open('push token', session?.push_token);
  return { ...(await findProfile(platform, tx, uid)), pushToken, timeZone };
}

/** On a shared phone the token passes from its previous session. */
async function takePushToken(cipher, service, sessionId, pushToken) {
  const hash = pushToken && cipher.hash('push token', pushToken);
  // Claims to one token take turns, and rows are locked in order, so that an exchange cannot deadlock.
  if (hash) await service.query('select pg_advisory_xact_lock($1)', [hash.readInt32BE()]);
  await service.query('select from sessions where id = $1 or push_token_hash = $2 order by id for update', [
    sessionId,
    hash,
  ]);
  await service.query('update sessions set push_token = null, push_token_hash = null where push_token_hash = $1', [
    hash,
  ]);
  await service.query('update sessions set push_token = $2, push_token_hash = $3 where id = $1 and not ended', [
    sessionId,
    cipher.seal('push token', pushToken),
    hash,
  ]);
}

export const changeOwnSettings = (platform, account, { notifyEnabled, pushToken, phone }) =>
  writeOnce(platform, account, async (tx) => {
    const { cipher } = platform;
    const { uid, orgId, sessionId } = account;
    const changesProfile = notifyEnabled !== undefined || phone !== undefined;
    if (changesProfile) {
      await tx.query('select from users where uid = $1 for no key update', [uid]);
      const me = await findProfile(platform, tx, uid);
      await tx.query('update users set notify_enabled = $2, person = $3 where uid = $1', [
        uid,
        notifyEnabled ?? me.notifyEnabled,
        sealPerson(cipher, phone === undefined ? me : { ...me, phone }),
      ]);
    }
    if (pushToken !== undefined) await takePushToken(cipher, tx.service, sessionId, pushToken);
    return {
      result: await ownProfile(platform, tx, account),
      events: changesProfile ? [meUpdated(uid), installerUpdated(uid, orgId)] : [],
    };
  });
