import { inputs, parseInput } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { Field, FormSheet } from '@/components/ui';

/** Asks for a company's name, and gives `save` its `{ name }`. */
export default function CompanySheet({ name = '', save, ...sheet }) {
  const form = useForm({ name });
  return (
    <FormSheet {...sheet} form={form} onSubmit={() => save(parseInput(inputs.organisation, form.values))}>
      <Field label="Company name" icon="business-outline" autoCapitalize="words" autoFocus {...form.field('name')} />
    </FormSheet>
  );
}
