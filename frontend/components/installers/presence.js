import { countOf, OPEN_STATUSES } from '@rules';
import { inviteInWords } from '@/components/people/inviteWords';

export function presenceInWords({ status, presence, inviteExpiresAt }, clock) {
  if (status === 'disabled') return 'Disabled';
  if (status === 'invited') return inviteInWords({ status, inviteExpiresAt }, clock);
  if (presence.online) return 'Online now';
  return presence.lastContactAt ? `Last contact ${clock.ago(presence.lastContactAt)}` : 'No contact yet';
}

export const openJobsOf = ({ counts }) => countOf(counts, OPEN_STATUSES);
