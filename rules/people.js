import { THRESHOLDS } from './limits.js';

export const ROLES_BY_ORGANISATION_TYPE = { utility: ['staff'], map: ['map_user', 'installer'] };

/** Who may invite this person, renew or cancel their invite, correct their phone number and sign them out. */
export const mayManage = (user, { role, orgId }) =>
  user.role === 'staff' || (user.role === 'map_user' && role === 'installer' && orgId === user.orgId);

/** Who may correct this person's name and e-mail address. Whoever reads the address can sign in as them. */
export const mayCorrect = (user, person) =>
  user.role === 'staff' || (mayManage(user, person) && person.status === 'invited');

export const inviteExpiry = (invitedAt) => new Date(Date.parse(invitedAt) + THRESHOLDS.inviteMs).toISOString();

export const inviteHasExpired = ({ status, inviteExpiresAt }, now) =>
  status === 'invited' && Date.parse(inviteExpiresAt) <= now;
