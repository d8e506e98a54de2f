import { useOnce } from '@/components/hooks/useOnce';
import { Button } from '../Button';
import { FieldsLocked } from '../Field';
import { Problem } from '../Notice';
import Sheet from '../Sheet';

/** A sheet around a form from `useForm`. It closes once `onSubmit` succeeds, so it takes no typing meanwhile. */
export default function FormSheet({ form, action, kind, meaning, disabled, onSubmit, onClose, children, ...sheet }) {
  const close = useOnce(onClose);
  const submit = async () => (await form.submit(onSubmit)) && close();
  const footer = (
    <>
      <Problem error={form.problem} />
      <Button kind={kind} label={action} meaning={meaning} disabled={disabled} busy={form.busy} onPress={submit} />
    </>
  );
  return (
    <Sheet {...sheet} onClose={close} holdsText={form.isEdited && !form.busy} footer={footer}>
      <FieldsLocked value={form.busy}>{children}</FieldsLocked>
    </Sheet>
  );
}
