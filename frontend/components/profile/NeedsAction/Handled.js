import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { handledInWords, lookOf } from '@/components/installers/AttentionPills';
import { Button, Column, LinkRow, Problem, Row } from '@/components/ui';

export default function Handled({ installer, reason, mayUndo }) {
  const { commands } = useWorkspace();
  const clock = useClock();
  const task = useTask();
  const { text, handled } = reason;
  const undo = () => task.run(() => commands.unmarkHandled(installer.uid, reason));
  return (
    <>
      <Row>
        <Column grow>
          <LinkRow
            {...lookOf(reason)}
            title={text}
            text={`${handledInWords(handled, clock)}, by ${handled.byName ?? 'a supervisor'}.`}
          />
        </Column>
        {mayUndo && (
          <Button
            small
            kind="quiet"
            label="Undo"
            aria-label={`Undo handled: ${text}`}
            meaning={reason.kind}
            busy={task.busy}
            onPress={undo}
          />
        )}
      </Row>
      <Problem error={task.error} />
    </>
  );
}
