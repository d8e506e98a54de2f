import { mayCorrect, mayManage, plural, Refusal, UNFINISHED_STATUSES } from '#rules';
import { DONE } from '#platform/http/records.js';
import { installerUpdated } from '#platform/live/presence.js';
import { writeOnce } from '#platform/writes.js';
import { endSessions } from '../auth/sessions.js';
import { ADDRESS_TAKEN, checkRoleFits, mailInvite, renewInvite, requireActive } from './invites.js';
import { findProfile, sealPerson } from './profiles.js';

const UNIQUE_VIOLATION = '23505';

async function lockManaged(platform, tx, account, uid) {
  // Staff are locked too, so that the last two cannot disable each other at once.
  await tx.query(`select from users where uid = $1 or role = 'staff' order by uid for no key update`, [uid]);
  const user = await findProfile(platform, tx, uid);
  if (!mayManage(account, user)) throw new Refusal('not_allowed');
  return user;
}

async function keepLastStaff(tx, user, field, fate) {
  if (user.role !== 'staff' || user.status !== 'active') return;
  const others = await tx.query(`select from users where role = 'staff' and status = 'active' and uid <> $1`, [
    user.uid,
  ]);
  if (!others.length) throw Refusal.ofField(field, `The last active staff user cannot be ${fate}.`);
}

const REMEMBER_MEMBER = `
  insert into former_members as f select uid, org_id, role = 'installer', person, $2 from users
  where uid = $1 and activated_at is not null
  on conflict (uid, org_id) do update set was_installer = f.was_installer or excluded.was_installer, person = excluded.person, left_at = $2`;

/** Gives a user another role or organisation. Their past work stays with the company it was done for. */
async function move({ now }, tx, user, { role, orgId }) {
  const field = orgId === user.orgId ? 'role' : 'orgId';
  const organisation = await checkRoleFits(tx, role, orgId);
  if (field === 'orgId') requireActive(organisation);
  await keepLastStaff(tx, user, field, 'demoted');
  const [{ count }] = await tx.query(
    'select count(*) from meters where installer_id = $1 and map_org_id = $2 and status = any ($3)',
    [user.uid, user.orgId, UNFINISHED_STATUSES],
  );
  if (count)
    throw Refusal.ofField(field, `${user.displayName} holds ${plural(count, 'unfinished job')}. Reassign them first.`);
  await tx.query(REMEMBER_MEMBER, [user.uid, now()]);
  await tx.service.query('update users set role = $2, org_id = $3 where uid = $1', [user.uid, role, orgId]);
  await tx.service.query('update phones set org_id = $2, location = null, located_at = null where uid = $1', [
    user.uid,
    orgId,
  ]);
}

const savePerson = ({ cipher }, tx, person) =>
  tx.service
    .query('update users set person = $2, email_hash = $3 where uid = $1', [
      person.uid,
      sealPerson(cipher, person),
      cipher.hash('email', person.email),
    ])
    .catch((error) =>
      Promise.reject(error.code === UNIQUE_VIOLATION ? Refusal.ofField('email', ADDRESS_TAKEN) : error),
    );

const ENABLE = `
  update users set status = case when activated_at is null then 'invited' else 'active' end, invited_at = $2 where uid = $1`;

export const changeUser = (platform, account, uid, change, appUrl) =>
  writeOnce(platform, account, async (tx) => {
    const user = await lockManaged(platform, tx, account, uid);
    const wanted = { ...user, ...change };
    const changes = (...names) => names.some((name) => wanted[name] !== user[name]);
    if (changes('role', 'orgId', 'status') && account.role !== 'staff') throw new Refusal('not_allowed');
    if (changes('displayName', 'email') && !mayCorrect(account, user))
      throw new Refusal(
        'not_allowed',
        'Once a person has signed in, only utility staff can correct their name or address.',
      );

    if (changes('role', 'orgId')) await move(platform, tx, user, wanted);
    if (changes('displayName', 'email', 'phone')) await savePerson(platform, tx, wanted);
    if (change.status === 'active' && user.status === 'disabled') await tx.query(ENABLE, [uid, platform.now()]);
    if (change.status === 'disabled') {
      await keepLastStaff(tx, user, 'status', 'disabled');
      await tx.service.query(`update users set status = 'disabled' where uid = $1`, [uid]);
      await endSessions(tx.service, { uids: [uid] });
    }
    // The old address may have been a stranger's. Whoever corrects their own keeps the means to mend a typo.
    if (changes('email')) await endSessions(tx.service, { uids: [uid], except: account.sessionId });
    const invitesAgain = user.status === 'invited' && change.status !== 'disabled' && changes('email', 'orgId');
    if (invitesAgain) await renewInvite(platform, tx, uid);

    const result = await findProfile(platform, tx.service, uid);
    return {
      result,
      events: [
        { account: uid },
        ...[...new Set([user.orgId, result.orgId])].map((orgId) => installerUpdated(uid, orgId)),
      ],
      afterwards: invitesAgain && (() => mailInvite(platform, result, appUrl)),
    };
  });

export const cancelInvite = (platform, account, uid) =>
  writeOnce(platform, account, async (tx) => {
    const user = await lockManaged(platform, tx, account, uid);
    if (user.status !== 'invited')
      throw new Refusal('not_allowed', `${user.displayName} has no unused invite. An account can only be disabled.`);
    await tx.query('delete from users where uid = $1', [uid]);
    await tx.service.query('delete from notifications where to_uid = $1', [uid]);
    return { result: DONE, events: [installerUpdated(uid, user.orgId)] };
  });

export const signOutEverywhere = (platform, account, uid) =>
  writeOnce(platform, account, async (tx) => {
    await lockManaged(platform, tx, account, uid);
    return { result: DONE, events: await endSessions(tx.service, { uids: [uid] }) };
  });
