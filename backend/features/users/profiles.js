import { inviteExpiry, Refusal } from '#rules';

export const PROFILE_COLUMNS = `u.uid, u.org_id, u.role, u.status, u.person, u.push_token, u.notify_enabled,
  u.invited_at, o.name as org_name, p.location`;
export const PROFILE_TABLES = `users u join organisations o on o.id = u.org_id left join phones p on p.uid = u.uid`;

/** A display name from a sealed `users.person`, which is null where the reader may not see that user. */
export const nameIn = (cipher, person) => cipher.open('person', person)?.displayName ?? null;

export const toProfile = (cipher, row, viewerUid) => ({
  uid: row.uid,
  orgId: row.org_id,
  orgName: cipher.open('organisation', row.org_name),
  role: row.role,
  ...cipher.open('person', row.person),
  status: row.status,
  inviteExpiresAt: row.status === 'invited' ? inviteExpiry(row.invited_at) : null,
  pushToken: row.uid === viewerUid ? cipher.open('push token', row.push_token) : null,
  notifyEnabled: row.notify_enabled,
  lastLocation: cipher.open('location', row.location),
});

export async function findProfile({ cipher }, reader, uid, viewerUid) {
  const [row] = await reader.query(`select ${PROFILE_COLUMNS} from ${PROFILE_TABLES} where u.uid = $1`, [uid]);
  if (!row) throw new Refusal('not_found', 'That user was not found.');
  return toProfile(cipher, row, viewerUid);
}

export const sealPerson = (cipher, { displayName, email, phone }) =>
  cipher.seal('person', { displayName, email, phone: phone || null });
