import { UNFINISHED_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import MapScreen from '@/components/meters/MapScreen';
import { resources } from '@/stores/resources';

export default function CompanyMap() {
  const live = useLive(resources.pins({ statuses: UNFINISHED_STATUSES }));
  return <MapScreen live={live} places={live.data?.items} subtitle="Unfinished jobs" />;
}
