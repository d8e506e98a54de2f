import { countOf, OPEN_STATUSES } from '@rules';
import { inviteInWords } from '@/components/people/inviteWords';

export function presenceInWords(installer, clock) {
  const { status, presence, former } = installer;
  if (former) return 'No longer an installer here';
  if (status === 'disabled') return 'Disabled';
  if (status === 'invited') return inviteInWords(installer, clock);
  if (presence.online) return 'Online now';
  return presence.lastContactAt ? `Last contact ${clock.ago(presence.lastContactAt)}` : 'No contact yet';
}

export const openJobsOf = ({ counts }) => countOf(counts, OPEN_STATUSES);
