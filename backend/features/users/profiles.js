import sql, { raw } from 'sql-template-tag';
import { inviteExpiry, Refusal } from '#rules';

export const PROFILE_COLUMNS = sql`u.uid, u.org_id, u.role, u.status, u.person, u.notify_enabled, u.invited_at,
  u.invite_mail, u.off_until, o.name as org_name, p.location`;

export const profileTables = (users = sql`users`) =>
  sql`${users} u join organisations o on o.id = u.org_id left join phones p on (p.uid, p.org_id) = (u.uid, u.org_id)`;

/** SQL for the sealed person whose uid is in this column. One who has left the reader's company is as it last knew them. */
export const personOf = (column) =>
  sql`coalesce((select person from users where uid = ${raw(column)}), (select person from former_members where uid = ${raw(column)} limit 1))`;

/** A display name from `personOf`, which is null where the reader may not see that user. */
export const nameIn = (cipher, person) => cipher.open('person', person)?.displayName ?? null;

export const toProfile = (cipher, row) => ({
  uid: row.uid,
  orgId: row.org_id,
  orgName: cipher.open('organisation', row.org_name),
  role: row.role,
  ...cipher.open('person', row.person),
  status: row.status,
  inviteExpiresAt: row.status === 'invited' ? inviteExpiry(row.invited_at) : null,
  inviteMail: row.status === 'invited' ? row.invite_mail : null,
  offUntil: row.off_until,
  pushToken: null,
  notifyEnabled: row.notify_enabled,
  lastLocation: cipher.open('location', row.location),
});

export async function findProfile({ cipher }, reader, uid) {
  const [row] = await reader.query(sql`select ${PROFILE_COLUMNS} from ${profileTables()} where u.uid = ${uid}`);
  if (!row) throw new Refusal('not_found', 'That user was not found.');
  return toProfile(cipher, row);
}

export const sealPerson = (cipher, { displayName, email, phone }) =>
  cipher.seal('person', { displayName, email, phone: phone || null });
