import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { plural, SECOND } from '@rules';
import { useSettled } from '@/components/hooks/useSettled';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { useUnfinishedForms } from '@/components/jobs/useJobs';
import { useUploads } from '@/components/jobs/useUploads';
import { Notice, Tappable } from '@/components/ui';
import { awaitsAnswer, isUnreadDrop, isUnreportedFitting } from '@/stores/queue/records';

/** Sums up the Outbox. It leaves out drops where they are shown in full, and what a job's own page says. */
export default function QueueBanner({ dropsAreShown }) {
  const { queue, connection } = useWorkspace();
  const navigation = useNavigation();
  const { params } = useRoute();
  const isElsewhere = ({ serial }) => serial !== params?.serial;
  const { actions, finished } = useStore(queue.store);
  const isLive = useStore(connection.store, ({ state }) => state === 'live');
  const uploads = useUploads(finished.filter(isElsewhere));
  const stranded = useUnfinishedForms().filter(awaitsAnswer).filter(isElsewhere).length;

  const pending = actions.length + finished.filter(isUnreportedFitting).length;
  const hasUnsent = pending + uploads.photos > 0;
  // Work that is sent in a moment should not make the screen jump.
  const lingers = useSettled(hasUnsent, SECOND);
  const failed = [...actions, ...finished.map(({ upload }) => upload)].filter((work) => work?.failed).length;
  const toRead = dropsAreShown ? 0 : finished.filter(isUnreadDrop).length;
  const inTrouble = failed + toRead + stranded > 0;
  if (!inTrouble && !(hasUnsent && (lingers || !isLive))) return null;

  const title = [
    pending && `${pending} pending`,
    uploads.photos && uploads.words,
    failed && `${failed} failed`,
    toRead && `${plural(toRead, 'record')} not saved`,
    stranded && `${plural(stranded, 'form')} left without a job`,
  ]
    .filter(Boolean)
    .join(' · ');
  const text = inTrouble ? 'Tap to see why.' : pending ? 'Saved on this phone until it can be sent.' : '';
  return (
    <Tappable aria-label={`${title}. ${text}`.trim()} onPress={() => navigation.navigate('Outbox')}>
      <Notice tone={inTrouble ? 'danger' : 'info'} icon="cloud-upload-outline" title={title} text={text} />
    </Tappable>
  );
}
