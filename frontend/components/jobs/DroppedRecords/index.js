import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { REASSIGNED_MESSAGE } from '@rules';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Notice } from '@/components/ui';
import { isUnreadDrop } from '@/stores/queue/ledger';

/** The message for each record that a reassignment cost, until it is dismissed. */
export default function DroppedRecords() {
  const { queue } = useWorkspace();
  const navigation = useNavigation();
  const inOutbox = useRoute().name === 'Outbox';
  const finished = useStore(queue.store, (ledger) => ledger.finished);
  return finished.filter(isUnreadDrop).map(({ id, serial, photos }) => (
    <Notice key={id} tone="danger" title={serial} text={REASSIGNED_MESSAGE}>
      {photos.length > 0 && !inOutbox && (
        <Button small kind="plain" label="See photos" onPress={() => navigation.navigate('Outbox')} />
      )}
      <Button small kind="plain" label="Dismiss" onPress={() => queue.dismiss(id)} />
    </Notice>
  ));
}
