import { inviteHasExpired } from '@rules';
import { announce } from '@/stores/toasts';

const MAIL_TROUBLE = { failed: 'the e-mail could not be sent', refused: 'the mail server refused the address' };
const REMEDIES = {
  failed: 'Tell them to sign in, or resend the invite later.',
  refused: 'Correct it, or cancel the invite.',
};

export function inviteInWords(user, clock) {
  const day = clock.dayOf(user.inviteExpiresAt).replace(/^(Today|Tomorrow|Yesterday)/, (name) => name.toLowerCase());
  if (inviteHasExpired(user, clock.now)) return `Invite expired ${day}`;
  return MAIL_TROUBLE[user.inviteMail]
    ? `Invited, but ${MAIL_TROUBLE[user.inviteMail]}`
    : `Invite pending, expires ${day}`;
}

/** Says what became of an invite's mail. The invite itself stands either way. */
export function announceInvite({ email, inviteMail }) {
  if (inviteMail === 'sent') announce(`Invite sent to ${email}.`);
  else if (inviteMail)
    announce(`${email} is invited, but ${MAIL_TROUBLE[inviteMail]}. ${REMEDIES[inviteMail]}`, { tone: 'danger' });
  else announce(`${email} is invited. It is not known yet whether the e-mail was sent.`, { tone: 'warning' });
}
