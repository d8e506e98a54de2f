import { THRESHOLDS } from './limits.js';

export const ROLES_BY_ORGANISATION_TYPE = { utility: ['staff'], map: ['map_user', 'installer'] };

/** Who may invite this person, renew their invite and correct their phone number. */
export const mayManage = (user, { role, orgId }) =>
  user.role === 'staff' || (user.role === 'map_user' && role === 'installer' && orgId === user.orgId);

export const inviteExpiry = (invitedAt) => new Date(Date.parse(invitedAt) + THRESHOLDS.inviteMs).toISOString();

export const inviteHasExpired = ({ status, inviteExpiresAt }, now) =>
  status === 'invited' && Date.parse(inviteExpiresAt) <= now;
