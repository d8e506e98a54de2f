import { Field } from '@/components/ui';

/** The values of a record that are typed at the door, and can be corrected afterwards. */
export default function RecordFields({ form }) {
  return (
    <>
      <Field label="Initial reading" icon="speedometer-outline" inputMode="decimal" {...form.field('reading')} />
      <Field label="Seal number" icon="lock-closed-outline" autoCapitalize="characters" {...form.field('sealNo')} />
      <Field
        label="Customer account number"
        icon="receipt-outline"
        autoCapitalize="characters"
        {...form.field('accountNo')}
      />
    </>
  );
}
