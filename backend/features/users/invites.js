import { randomUUID } from 'node:crypto';
import { mayManage, Refusal, ROLE_LABELS, ROLES_BY_ORGANISATION_TYPE } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';
import { findProfile, sealPerson } from './profiles.js';

/** Gives the new uid, or nothing when the e-mail address is taken. */
export async function insertUser({ cipher, now }, writer, { role, orgId, status, ...person }) {
  const [user] = await writer.query(
    `insert into users (uid, org_id, role, status, email_hash, person, invited_at, activated_at)
     values ($1, $2, $3, $4, $5, $6, $7, case when $4 = 'active' then $7::timestamptz end)
     on conflict (email_hash) do nothing returning uid`,
    [randomUUID(), orgId, role, status, cipher.hash('email', person.email), sealPerson(cipher, person), now()],
  );
  return user?.uid;
}

export async function checkRoleFits(reader, role, orgId) {
  const [organisation] = await reader.query('select type, active from organisations where id = $1', [orgId]);
  if (!organisation) throw Refusal.ofField('orgId', 'That organisation was not found.');
  if (!ROLES_BY_ORGANISATION_TYPE[organisation.type].includes(role)) {
    const place = organisation.type === 'utility' ? 'the utility' : 'a provider company';
    throw Refusal.ofField('role', `The role “${ROLE_LABELS[role]}” does not exist in ${place}.`);
  }
  return organisation;
}

async function renewInvite({ cipher, now }, writer, invite) {
  const [user] = await writer.query(
    `select uid, person from users where email_hash = $1 and org_id = $2 and role = $3 and status = 'invited'`,
    [cipher.hash('email', invite.email), invite.orgId, invite.role],
  );
  if (!user) throw Refusal.ofField('email', 'That e-mail address already has an account.');
  const { phone = cipher.open('person', user.person).phone } = invite;
  await writer.query('update users set invited_at = $2, person = $3 where uid = $1', [
    user.uid,
    now(),
    sealPerson(cipher, { ...invite, phone }),
  ]);
  return user.uid;
}

/** Invites a person, or renews their invite. It stands even when its mail fails, and can then be sent again. */
export async function invite(platform, account, input, appUrl) {
  const invited = { ...input, orgId: input.orgId ?? account.orgId, status: 'invited' };
  if (!mayManage(account, invited))
    throw new Refusal('not_allowed', 'You can invite only installers, into your own company.');
  const writer = platform.db.as(account);
  const organisation = await checkRoleFits(writer, invited.role, invited.orgId);
  if (!organisation.active) throw Refusal.ofField('orgId', 'That company is inactive, so nobody can sign in to it.');

  const uid = (await insertUser(platform, writer, invited)) ?? (await renewInvite(platform, writer, invited));
  const profile = await findProfile(platform, writer, uid);
  platform.live.publish([installerUpdated(uid, profile.orgId)]);
  await platform.mail.send({
    to: profile.email,
    subject: 'You are invited to Meter Tracker',
    text: [
      `Hello ${profile.displayName},`,
      `${profile.orgName} has invited you to Meter Tracker. Your role: ${ROLE_LABELS[profile.role]}.`,
      `Sign in with this e-mail address within 7 days, in the phone app or at ${appUrl}`,
    ].join('\n\n'),
  });
  return profile;
}
