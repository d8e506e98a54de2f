import { OPEN_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { Awaiting, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';
import Proposal from './Proposal';

/** Shares an installer's jobs, today's or all, among their colleagues. A `shortfall` proposes only that many. */
export default function HandoverSheet({ installer, shortfall, onClose }) {
  const roster = useLive(resources.roster(useMe().orgId));
  const jobs = useLive(resources.allMeters({ statuses: OPEN_STATUSES, installerId: installer.uid }));
  const awaited = [jobs, roster].find(({ data }) => !data);
  if (!awaited) return <Proposal {...{ installer, roster, shortfall, onClose }} openJobs={jobs.data.items} />;
  return (
    <Sheet title="Hand over" subtitle={installer.displayName} onClose={onClose}>
      <Awaiting live={awaited} />
    </Sheet>
  );
}
