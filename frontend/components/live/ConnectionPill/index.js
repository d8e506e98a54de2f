import { useStore } from 'zustand';
import { LIVE_TIMING, SECOND } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Pill } from '@/components/ui';

export default function ConnectionPill() {
  const { state, offlineSince, inDoubt } = useStore(useWorkspace().connection.store);
  const clock = useClock();
  const looks = {
    live: { label: 'Live', tone: 'good', breathing: true },
    reconnecting: { label: 'Reconnecting', tone: 'warning' },
    polling: { label: `Checking every ${LIVE_TIMING.pollMs / SECOND} s`, tone: 'info' },
    offline: { label: offlineSince && `Offline since ${clock.when(offlineSince)}`, tone: 'danger' },
  };
  return <Pill role="status" testID="connection" {...looks[state === 'live' && inDoubt ? 'reconnecting' : state]} />;
}
