import sql from 'sql-template-tag';
import { audience } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';
import { writeOnce } from '#platform/writes.js';
import { findProfile, sealPerson } from './profiles.js';

/** Tells each of a user's devices that their own profile changed. */
const meUpdated = (uid) => ({ to: [audience.user(uid)], frame: { type: 'me.updated' } });

export async function ownProfile(platform, tx, { uid, sessionId, timeZone }) {
  const [session] = await tx.service.query(sql`select push_token from sessions where id = ${sessionId}`);
  const pushToken = platform.cipher.open('push token', session?.push_token);
  return { ...(await findProfile(platform, tx, uid)), pushToken, timeZone };
}

/** On a shared phone the token passes from its previous session. */
async function takePushToken(cipher, service, sessionId, pushToken) {
  const hash = pushToken && cipher.hash('push token', pushToken);
  // Claims to one token take turns, and rows are locked in order, so that an exchange cannot deadlock.
  if (hash) await service.query(sql`select pg_advisory_xact_lock(${hash.readInt32BE()})`);
  await service.query(sql`
    select from sessions where id = ${sessionId} or push_token_hash = ${hash} order by id for update`);
  await service.query(sql`
    update sessions set push_token = null, push_token_hash = null where push_token_hash = ${hash}`);
  await service.query(sql`
    update sessions set push_token = ${cipher.seal('push token', pushToken)}, push_token_hash = ${hash}
    where id = ${sessionId} and not ended`);
}

export const changeOwnSettings = (platform, account, { notifyEnabled, pushToken, phone }) =>
  writeOnce(platform, account, async (tx) => {
    const { cipher } = platform;
    const { uid, orgId, sessionId } = account;
    const changesProfile = notifyEnabled !== undefined || phone !== undefined;
    if (changesProfile) {
      await tx.query(sql`select from users where uid = ${uid} for no key update`);
      const me = await findProfile(platform, tx, uid);
      const person = sealPerson(cipher, phone === undefined ? me : { ...me, phone });
      await tx.query(sql`
        update users set notify_enabled = ${notifyEnabled ?? me.notifyEnabled}, person = ${person} where uid = ${uid}`);
    }
    if (pushToken !== undefined) await takePushToken(cipher, tx.service, sessionId, pushToken);
    return {
      result: await ownProfile(platform, tx, account),
      events: changesProfile ? [meUpdated(uid), installerUpdated(uid, orgId)] : [],
    };
  });
