import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Notice } from '@/components/ui';
import { canResend } from '@/stores/queue/carry-on';
import { isUnreadDrop } from '@/stores/queue/records';
import { dropInWords } from '../lossWords';
import { useJobs } from '../useJobs';

const JOB_IS_BACK = ' The job is yours again, so you can still send it.';

/** The message for each record that came too late, one at a time, until it is dismissed. */
export default function DroppedRecords() {
  const { queue } = useWorkspace();
  const { jobs } = useJobs();
  const navigation = useNavigation();
  const inOutbox = useRoute().name === 'Outbox';
  const [first, ...others] = useStore(queue.store, (ledger) => ledger.finished).filter(isUnreadDrop);
  if (!first) return null;
  const { id, serial, photos } = first;
  const job = jobs?.find((held) => held.serial === serial);
  return (
    <Notice
      key={id}
      tone="danger"
      title={others.length ? `${serial} (1 of ${others.length + 1})` : serial}
      text={dropInWords(first) + (canResend(first, job) ? JOB_IS_BACK : '')}
    >
      {photos.length > 0 && !inOutbox && (
        <Button small harmless kind="plain" label="See the record" onPress={() => navigation.navigate('Outbox')} />
      )}
      <Button small kind="plain" label="Dismiss" onPress={() => queue.dismiss(id)} />
    </Notice>
  );
}
