import { useMe } from '@/components/hooks/useWorkspace';
import MeterBrowser from '@/components/meters/MeterBrowser';
import { HELD_STATUSES } from '@/components/meters/options';

export default function Stock() {
  return (
    <MeterBrowser
      title="Stock"
      subtitle={useMe().orgName}
      statuses={['allocated', ...HELD_STATUSES]}
      emptyText="Meters appear here when the utility allocates them to your company."
    />
  );
}
