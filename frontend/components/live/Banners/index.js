import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { plural, SECOND } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useSettled } from '@/components/hooks/useSettled';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import DroppedRecords from '@/components/jobs/DroppedRecords';
import { Notice, Tappable } from '@/components/ui';
import { isUnreadDrop } from '@/stores/queue/ledger';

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

function QueueBanner() {
  const { actions, finished } = useStore(useWorkspace().queue.store);
  const isLive = useStore(useWorkspace().connection.store, ({ state }) => state === 'live');
  // Work that is sent in a moment should not make the screen jump.
  const lingers = useSettled(actions.length > 0, SECOND);
  const waiting = actions.length > 0 && (lingers || !isLive);
  const navigation = useNavigation();
  const route = useRoute();
  const failed = actions.filter((action) => action.failed).length;
  const dropped = finished.filter(isUnreadDrop).length;
  const toRead = SHOW_DROPS.includes(route.name) ? 0 : dropped;
  if ((!waiting && !toRead) || route.name === 'Outbox') return null;
  const title = [
    actions.length && `${actions.length} pending`,
    failed && `${failed} failed`,
    toRead && `${plural(toRead, 'record')} not saved`,
  ]
    .filter(Boolean)
    .join(' · ');
  const inTrouble = failed || toRead;
  const text = inTrouble ? 'Tap to see why.' : 'Saved on this phone until it can be sent.';
  return (
    <Tappable aria-label={`${title}. ${text}`} onPress={() => navigation.navigate('Outbox')}>
      <Notice tone={inTrouble ? 'danger' : 'info'} icon="cloud-upload-outline" title={title} text={text} />
    </Tappable>
  );
}

/** What every screen must say when it is not simply live. */
export default function Banners() {
  const { name } = useRoute();
  return (
    <>
      {SHOW_DROPS.includes(name) && <DroppedRecords />}
      <QueueBanner />
      <StaleBanner />
    </>
  );
}
