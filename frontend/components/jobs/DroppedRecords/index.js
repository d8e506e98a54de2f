import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Notice } from '@/components/ui';
import { isUnreadDrop } from '@/stores/queue/records';
import { dropInWords } from '../lossWords';

/** The message for each record that came too late, one at a time, until it is dismissed. */
export default function DroppedRecords() {
  const { queue } = useWorkspace();
  const navigation = useNavigation();
  const inOutbox = useRoute().name === 'Outbox';
  const [first, ...others] = useStore(queue.store, (ledger) => ledger.finished).filter(isUnreadDrop);
  if (!first) return null;
  const { id, serial, photos } = first;
  return (
    <Notice
      key={id}
      tone="danger"
      title={others.length ? `${serial} (1 of ${others.length + 1})` : serial}
      text={dropInWords(first)}
    >
      {photos.length > 0 && !inOutbox && (
        <Button small harmless kind="plain" label="See the record" onPress={() => navigation.navigate('Outbox')} />
      )}
      <Button small kind="plain" label="Dismiss" onPress={() => queue.dismiss(id)} />
    </Notice>
  );
}
