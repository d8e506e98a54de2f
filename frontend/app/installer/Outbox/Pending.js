import { STEP_WORDS, THRESHOLDS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import PhotoProgress from '@/components/jobs/PhotoProgress';
import { Button, Notice } from '@/components/ui';
import Discard from './Discard';
import WorkCard from './WorkCard';

export function PendingAction({ action, onCorrect }) {
  const { queue } = useWorkspace();
  const clock = useClock();
  const { id, serial, payload, attempts, failed, lastError } = action;
  const tried = attempts && !failed ? ` · tried ${attempts} of ${THRESHOLDS.sendAttempts} times` : '';
  return (
    <WorkCard
      work={action}
      icon="cloud-upload-outline"
      tone={failed ? 'danger' : 'info'}
      text={clock.when(payload.capturedAt) + tried}
    >
      {failed && (
        <Notice tone="danger" title="Failed to send" text={lastError}>
          <Button small label="Retry" onPress={() => queue.retry(id)} />
          <Discard
            title="Discard this work?"
            message={`It will never be sent, nor will any later work on ${serial}. It stays readable for 7 days.`}
            onConfirm={() => queue.discard(action)}
          />
        </Notice>
      )}
      {onCorrect && (
        <Button small kind="plain" icon="create-outline" label={STEP_WORDS.amend.action} onPress={onCorrect} />
      )}
    </WorkCard>
  );
}

export function PendingPhotos({ record }) {
  const { queue } = useWorkspace();
  const clock = useClock();
  const { id, at, upload } = record;
  return (
    <WorkCard
      work={record}
      icon="images-outline"
      tone={upload.failed ? 'danger' : 'info'}
      text={`Record sent ${clock.when(at)}`}
    >
      <PhotoProgress records={[record]} />
      {upload.failed && (
        <Notice tone="danger" title="Failed to send" text={upload.lastError}>
          <Button small label="Retry" onPress={() => queue.retryOriginals(id)} />
          <Discard
            label="Stop sending"
            title="Stop sending these photos?"
            message="The reviewer will have only the small previews. The photos stay on this phone for 7 days."
            onConfirm={() => queue.giveUpOriginals(id)}
          />
        </Notice>
      )}
    </WorkCard>
  );
}
