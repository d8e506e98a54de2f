import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Notice, Problem } from '@/components/ui';

const NAMES = { install: 'installation record', fail: 'failure report' };

/** Offers a dropped record again, now that its `job` has come back. */
export default function SendAgain({ record: { id, kind, payload }, job }) {
  const { queue } = useWorkspace();
  const clock = useClock();
  const task = useTask();
  const text = `Your ${NAMES[kind]} (${clock.when(payload.capturedAt)}) is still on this phone.`;
  return (
    <>
      <Notice tone="good" icon="return-down-back" title="This job is yours again" text={text}>
        <Button small label="Send it now" busy={task.busy} onPress={() => task.run(() => queue.resend(id, job))} />
      </Notice>
      <Problem error={task.error} />
    </>
  );
}
