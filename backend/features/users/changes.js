import { mayManage, OPEN_STATUSES, plural, Refusal } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';
import { checkRoleFits } from './invites.js';
import { findProfile, sealPerson } from './profiles.js';

const savePhone = (cipher, tx, user, phone) =>
  tx.query('update users set person = $2 where uid = $1', [user.uid, sealPerson(cipher, { ...user, phone })]);

async function changeRole(tx, user, role) {
  await checkRoleFits(tx, role, user.orgId);
  const [{ count }] = await tx.query('select count(*) from meters where installer_id = $1 and status = any ($2)', [
    user.uid,
    OPEN_STATUSES,
  ]);
  if (count)
    throw Refusal.ofField('role', `${user.displayName} holds ${plural(count, 'open job')}. Reassign them first.`);
  await tx.query('update users set role = $2 where uid = $1', [user.uid, role]);
}

async function disable(tx, user) {
  if (user.role === 'staff' && user.status === 'active') {
    const others = await tx.query(`select from users where role = 'staff' and status = 'active' and uid <> $1`, [
      user.uid,
    ]);
    if (!others.length) throw Refusal.ofField('status', 'The last active staff user cannot be disabled.');
  }
  await tx.service.query(
    `update users set status = 'disabled', push_token = null, push_token_hash = null where uid = $1`,
    [user.uid],
  );
}

// Sessions outlast the disabling, so that a refresh can say why it is refused. They must not come back to life.
async function enable(tx, user, moment) {
  await tx.service.query('delete from sessions where uid = $1', [user.uid]);
  await tx.query(
    `update users set status = case when activated_at is null then 'invited' else 'active' end, invited_at = $2 where uid = $1`,
    [user.uid, moment],
  );
}

export async function changeUser(platform, account, uid, { role, status, phone }) {
  const { db, cipher, live, now } = platform;
  const profile = await db.as(account).transaction(async (tx) => {
    // Staff are locked too, so that the last two cannot disable each other at once.
    await tx.query(`select from users where uid = $1 or role = 'staff' order by uid for no key update`, [uid]);
    const user = await findProfile(platform, tx, uid);
    if (!mayManage(account, user) || ((role || status) && account.role !== 'staff')) throw new Refusal('not_allowed');
    if (phone !== undefined) await savePhone(cipher, tx, user, phone);
    if (role && role !== user.role) await changeRole(tx, user, role);
    if (status === 'disabled') await disable(tx, user);
    if (status === 'active' && user.status === 'disabled') await enable(tx, user, now());
    return findProfile(platform, tx.service, uid);
  });
  live.publish([{ account: uid }, installerUpdated(uid, profile.orgId)]);
  return profile;
}

/** On a shared phone the token passes from its previous user. */
async function takePushToken(cipher, tx, uid, pushToken) {
  const hash = pushToken && cipher.hash('push token', pushToken);
  // Claims to one token take turns, and rows are locked in order, so that an exchange cannot deadlock.
  if (hash) await tx.query('select pg_advisory_xact_lock($1)', [hash.readInt32BE()]);
  await tx.service.query('select from users where uid = $1 or push_token_hash = $2 order by uid for update', [
    uid,
    hash,
  ]);
  await tx.service.query('update users set push_token = null, push_token_hash = null where push_token_hash = $1', [
    hash,
  ]);
  await tx.query('update users set push_token = $2, push_token_hash = $3 where uid = $1', [
    uid,
    cipher.seal('push token', pushToken),
    hash,
  ]);
}

export async function changeOwnSettings(platform, account, { notifyEnabled, pushToken, phone }) {
  const { db, cipher, live } = platform;
  const { uid } = account;
  const profile = await db.as(account).transaction(async (tx) => {
    if (pushToken !== undefined) await takePushToken(cipher, tx, uid, pushToken);
    if (notifyEnabled !== undefined)
      await tx.query('update users set notify_enabled = $2 where uid = $1', [uid, notifyEnabled]);
    if (phone !== undefined) await savePhone(cipher, tx, await findProfile(platform, tx, uid), phone);
    return findProfile(platform, tx, uid, uid);
  });
  if (phone !== undefined) live.publish([installerUpdated(uid, account.orgId)]);
  return profile;
}
