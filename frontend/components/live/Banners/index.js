import { useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import DroppedRecords from '@/components/jobs/DroppedRecords';
import { Notice } from '@/components/ui';
import QueueBanner from './QueueBanner';

// These screens give a dropped record's message in full, and the others point to it.
const SHOW_DROPS = ['Jobs', 'Outbox'];

function StaleBanner() {
  const staleSince = useStore(useWorkspace().cache.store, (cache) => cache.staleSince);
  const clock = useClock();
  if (!staleSince) return null;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" text={`Showing saved data from ${clock.ago(staleSince)}.`} />
  );
}

/** What every screen must say when it is not simply live. */
export default function Banners() {
  const { name } = useRoute();
  return (
    <>
      {SHOW_DROPS.includes(name) && <DroppedRecords />}
      {name !== 'Outbox' && <QueueBanner dropsAreShown={SHOW_DROPS.includes(name)} />}
      <StaleBanner />
    </>
  );
}
