import { inputs, parseInput } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { Field, FormSheet } from '@/components/ui';

/** `save({ phone })` stores the number. */
export default function PhoneSheet({ phone, save, onClose }) {
  const form = useForm({ phone: phone ?? '' });
  return (
    <FormSheet
      title="Phone number"
      form={form}
      action="Save"
      onSubmit={() => save(parseInput(inputs.userChange, form.values))}
      onClose={onClose}
    >
      <Field label="Phone" icon="call-outline" inputMode="tel" autoFocus {...form.field('phone')} />
    </FormSheet>
  );
}
