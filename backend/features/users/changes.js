import sql from 'sql-template-tag';
import { dayIn, mayCorrect, mayManage, plural, Refusal, shiftDay, UNFINISHED_STATUSES } from '#rules';
import { DONE } from '#platform/http/records.js';
import { installerUpdated } from '#platform/live/presence.js';
import { writeOnce } from '#platform/writes.js';
import { endSessions } from '../auth/sessions.js';
import { ADDRESS_TAKEN, checkRoleFits, mailInvite, renewInvite, requireActive } from './invites.js';
import { findProfile, sealPerson } from './profiles.js';

const UNIQUE_VIOLATION = '23505';
const MOST_DAYS_OFF = 366;

async function lockManaged(platform, tx, account, uid) {
  // Staff are locked too, so that the last two cannot disable each other at once.
  await tx.query(sql`select from users where uid = ${uid} or role = 'staff' order by uid for no key update`);
  const user = await findProfile(platform, tx, uid);
  if (!mayManage(account, user)) throw new Refusal('not_allowed');
  return user;
}

async function keepLastStaff(tx, user, field, fate) {
  if (user.role !== 'staff' || user.status !== 'active') return;
  const others = await tx.query(
    sql`select from users where role = 'staff' and status = 'active' and uid <> ${user.uid}`,
  );
  if (!others.length) throw Refusal.ofField(field, `The last active staff user cannot be ${fate}.`);
}

const rememberMember = (uid, at) => sql`
  insert into former_members as f (uid, org_id, was_installer, person, left_at)
  select uid, org_id, role = 'installer', person, ${at} from users where uid = ${uid} and activated_at is not null
  on conflict (uid, org_id) do update
  set was_installer = f.was_installer or excluded.was_installer, person = excluded.person, left_at = excluded.left_at`;

/** Gives a user another role or organisation. Their past work stays with the company it was done for. */
async function move({ now }, tx, user, { role, orgId }) {
  const field = orgId === user.orgId ? 'role' : 'orgId';
  const organisation = await checkRoleFits(tx, role, orgId);
  if (field === 'orgId') requireActive(organisation);
  await keepLastStaff(tx, user, field, 'demoted');
  const [{ count }] = await tx.query(sql`
    select count(*) from meters
    where installer_id = ${user.uid} and map_org_id = ${user.orgId} and status = any (${UNFINISHED_STATUSES})`);
  if (count)
    throw Refusal.ofField(field, `${user.displayName} holds ${plural(count, 'unfinished job')}. Reassign them first.`);
  await tx.query(rememberMember(user.uid, now()));
  await tx.service.query(
    sql`update users set role = ${role}, org_id = ${orgId}, off_until = null where uid = ${user.uid}`,
  );
  await tx.service.query(sql`
    update phones set org_id = ${orgId}, location = null, located_at = null, visited_at = null where uid = ${user.uid}`);
}

const savePerson = ({ cipher }, tx, person) =>
  tx.service
    .query(
      sql`update users set person = ${sealPerson(cipher, person)}, email_hash = ${cipher.hash('email', person.email)}
          where uid = ${person.uid}`,
    )
    .catch((error) =>
      Promise.reject(error.code === UNIQUE_VIOLATION ? Refusal.ofField('email', ADDRESS_TAKEN) : error),
    );

const enable = (uid, at) => sql`
  update users set status = case when activated_at is null then 'invited' else 'active' end, invited_at = ${at}
  where uid = ${uid}`;

function setOff({ now }, tx, account, { uid, role, offUntil }) {
  const today = dayIn(now(), account.timeZone);
  if (offUntil && role !== 'installer') throw Refusal.ofField('offUntil', 'Only an installer can be marked as off.');
  if (offUntil && (offUntil < today || offUntil > shiftDay(today, MOST_DAYS_OFF)))
    throw Refusal.ofField('offUntil', 'The last day off is today, or within a year from now.');
  return tx.service.query(sql`update users set off_until = ${offUntil} where uid = ${uid}`);
}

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
    if (changes('offUntil')) await setOff(platform, tx, account, wanted);
    if (change.status === 'active' && user.status === 'disabled') await tx.query(enable(uid, platform.now()));
    if (change.status === 'disabled') {
      await keepLastStaff(tx, user, 'status', 'disabled');
      await tx.service.query(sql`update users set status = 'disabled' where uid = ${uid}`);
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
    await tx.query(sql`delete from users where uid = ${uid}`);
    await tx.service.query(sql`delete from notifications where to_uid = ${uid}`);
    return { result: DONE, events: [installerUpdated(uid, user.orgId)] };
  });

export const signOutEverywhere = (platform, account, uid) =>
  writeOnce(platform, account, async (tx) => {
    await lockManaged(platform, tx, account, uid);
    return { result: DONE, events: await endSessions(tx.service, { uids: [uid] }) };
  });
