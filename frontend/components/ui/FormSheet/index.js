import { Button } from '../Button';
import { Problem } from '../Notice';
import Sheet from '../Sheet';

/** A sheet around a form from `useForm`. It closes once `onSubmit` succeeds. */
export default function FormSheet({ form, action, kind, onSubmit, onClose, children, ...sheet }) {
  const submit = async () => (await form.submit(onSubmit)) && onClose();
  return (
    <Sheet
      {...sheet}
      onClose={onClose}
      holdsText={form.isEdited}
      footer={<Button kind={kind} label={action} busy={form.busy} onPress={submit} />}
    >
      {children}
      <Problem error={form.problem} />
    </Sheet>
  );
}
