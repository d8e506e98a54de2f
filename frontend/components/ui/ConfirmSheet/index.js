import { useOnce } from '@/components/hooks/useOnce';
import { useTask } from '@/components/hooks/useTask';
import AppText from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Problem } from '../Notice';
import Sheet from '../Sheet';

/** Asks before `onConfirm` runs. It closes on success, and shows a failure. */
export default function ConfirmSheet({ title, message, action, kind, onConfirm, onClose, children }) {
  const task = useTask();
  const close = useOnce(onClose);
  const confirm = async () => (await task.run(onConfirm)) && close();
  const buttons = (
    <>
      <Problem error={task.error} />
      <Row wrap>
        <Button grow harmless kind="plain" label={task.busy ? 'Close' : 'Cancel'} onPress={close} />
        <Button grow kind={kind} label={action} busy={task.busy} onPress={confirm} />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={buttons}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
