import { useTask } from '@/components/hooks/useTask';
import AppText from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Problem } from '../Notice';
import Sheet from '../Sheet';

/** Asks before `onConfirm` runs. It closes on success, and shows a failure. */
export default function ConfirmSheet({ title, message, action, kind, onConfirm, onClose, children }) {
  const task = useTask();
  const confirm = async () => (await task.run(onConfirm)) && onClose();
  const buttons = (
    <>
      <Problem error={task.error} />
      <Row wrap>
        <Button grow harmless kind="plain" label={task.busy ? 'Close' : 'Cancel'} onPress={onClose} />
        <Button grow kind={kind} label={action} busy={task.busy} onPress={confirm} />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
