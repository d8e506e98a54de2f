import { useMe } from '@/components/hooks/useWorkspace';
import MeterBrowser from '@/components/meters/MeterBrowser';
import { HELD_STATUSES, WITHDRAWN_VIEW } from '@/components/meters/options';
import JobsWithoutMeters from './JobsWithoutMeters';

const VIEWS = [
  { value: 'waiting', label: 'Waiting for a meter', list: <JobsWithoutMeters />, comesFirst: true },
  WITHDRAWN_VIEW,
  { value: 'cancelled', label: 'Cancelled jobs', list: <JobsWithoutMeters cancelled /> },
];

export default function Stock() {
  return (
    <MeterBrowser
      byDay
      title="Stock"
      subtitle={useMe().orgName}
      statuses={['allocated', ...HELD_STATUSES]}
      views={VIEWS}
      emptyText="Meters appear here when the utility allocates them to your company."
    />
  );
}
