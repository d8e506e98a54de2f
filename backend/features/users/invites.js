import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { mayManage, Refusal, ROLE_LABELS, ROLES_BY_ORGANISATION_TYPE } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';
import { writeOnce } from '#platform/writes.js';
import { findProfile, sealPerson } from './profiles.js';

export const ADDRESS_TAKEN =
  'That e-mail address already has an account or an invite, which utility staff can correct under Users.';

/** Gives the new uid, or nothing when the e-mail address is taken. */
export async function insertUser({ cipher, now }, writer, { role, orgId, status, ...person }) {
  const [user] = await writer.query(sql`
    insert into users (uid, org_id, role, status, email_hash, person, invited_at)
    values (${randomUUID()}, ${orgId}, ${role}, ${status}, ${cipher.hash('email', person.email)},
      ${sealPerson(cipher, person)}, ${now()})
    on conflict (email_hash) do nothing returning uid`);
  return user?.uid;
}

export async function checkRoleFits(reader, role, orgId) {
  const [organisation] = await reader.query(sql`select type, active from organisations where id = ${orgId}`);
  if (!organisation) throw Refusal.ofField('orgId', 'That organisation was not found.');
  if (!ROLES_BY_ORGANISATION_TYPE[organisation.type].includes(role)) {
    const place = organisation.type === 'utility' ? 'the utility' : 'a provider company';
    throw Refusal.ofField('role', `The role “${ROLE_LABELS[role]}” does not exist in ${place}.`);
  }
  return organisation;
}

export function requireActive({ active }) {
  if (!active) throw Refusal.ofField('orgId', 'That company is inactive, so nobody can sign in to it.');
}

export const renewInvite = ({ now }, tx, uid) =>
  tx.service.query(sql`update users set invited_at = ${now()}, invite_mail = null where uid = ${uid}`);

async function inviteAgain(platform, tx, invited) {
  const { cipher } = platform;
  const [user] = await tx.query(sql`
    select uid, person from users
    where email_hash = ${cipher.hash('email', invited.email)} and org_id = ${invited.orgId} and role = ${invited.role}
      and status = 'invited' for no key update`);
  if (!user) throw Refusal.ofField('email', ADDRESS_TAKEN);
  const { phone = cipher.open('person', user.person).phone } = invited;
  const person = sealPerson(cipher, { ...invited, phone });
  await tx.query(sql`update users set person = ${person} where uid = ${user.uid}`);
  await renewInvite(platform, tx, user.uid);
  return user.uid;
}

/** Mails an invite that is already saved. Gives the profile, which says what became of the mail. */
export async function mailInvite({ db, mail, live }, profile, appUrl) {
  const { uid, orgId, email, displayName, orgName, role } = profile;
  const text = [
    `Hello ${displayName},`,
    `${orgName} has invited you to Meter Tracker. Your role: ${ROLE_LABELS[role]}.`,
    `Sign in with this e-mail address within 7 days, in the phone app or at ${appUrl}`,
  ].join('\n\n');
  const inviteMail = await mail.send({ to: email, subject: 'You are invited to Meter Tracker', text }).then(
    () => 'sent',
    ({ code }) => (code === 'mailbox_refused' ? 'refused' : 'failed'),
  );
  await db.service.query(sql`update users set invite_mail = ${inviteMail} where uid = ${uid}`);
  live.publish([installerUpdated(uid, orgId)]);
  return { ...profile, inviteMail };
}

/** Invites a person, or renews their invite. It stands even when its mail fails, and can then be sent again. */
export const invite = (platform, account, input, appUrl) =>
  writeOnce(platform, account, async (tx) => {
    const invited = { ...input, orgId: input.orgId ?? account.orgId, status: 'invited' };
    if (!mayManage(account, invited))
      throw new Refusal('not_allowed', 'You can invite only installers, into your own company.');
    requireActive(await checkRoleFits(tx, invited.role, invited.orgId));
    const uid = (await insertUser(platform, tx, invited)) ?? (await inviteAgain(platform, tx, invited));
    const result = await findProfile(platform, tx, uid);
    return { result, afterwards: () => mailInvite(platform, result, appUrl) };
  });
