import { inviteHasExpired } from '@rules';

export const inviteInWords = (user, clock) =>
  `Invite ${inviteHasExpired(user, clock.now) ? 'expired' : 'pending, expires'} ${clock.dayOf(user.inviteExpiresAt).replace(/^(Today|Tomorrow|Yesterday)/, (day) => day.toLowerCase())}`;
