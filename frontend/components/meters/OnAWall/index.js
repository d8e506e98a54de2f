import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Notice, Problem } from '@/components/ui';

export const lateRecordInWords = ({ serial, capturedAt, arrivedAt }, clock) => ({
  title: `${serial} may already be on a wall`,
  text: `An installer’s phone recorded it as fitted ${clock.when(capturedAt)}. That arrived ${clock.when(arrivedAt)}, after the job had been moved, so no record was saved.`,
});

export function MarkChecked({ id }) {
  const { commands } = useWorkspace();
  const task = useTask();
  const mark = () => task.run(() => commands.markChecked(id));
  return (
    <>
      <Button small kind="plain" label="Mark as checked" busy={task.busy} onPress={mark} />
      <Problem error={task.error} />
    </>
  );
}

/** Warns of each install of this meter, or for its job, that arrived too late to be saved. */
export default function OnAWall({ meter: { refusedRecords = [] } }) {
  const clock = useClock();
  const oversees = useMe().role !== 'installer';
  return refusedRecords.map((record) => {
    const { title, text } = lateRecordInWords(record, clock);
    return (
      <Notice key={record.id} tone="danger" title={title} text={oversees ? text : `${text} Ask your supervisor first.`}>
        {oversees && <MarkChecked id={record.id} />}
      </Notice>
    );
  });
}
