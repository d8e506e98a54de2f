import { useRef } from 'react';
import { isOff, offInWords, shiftDay } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Chips, DateField, FormSheet } from '@/components/ui';

const BACK = 'back';

/** Sets an installer's last day off, or ends their absence. `onSaved` gets that day, or null, once it has closed. */
export default function OffSheet({ installer, onClose, onSaved }) {
  const { commands } = useWorkspace();
  const { today } = useClock();
  const saved = useRef(false);
  const off = isOff(installer, today);
  const form = useForm({ offUntil: off ? installer.offUntil : today });
  const chosen = form.values.offUntil;
  const offUntil = chosen === BACK ? null : chosen;
  const options = [
    { value: today, label: 'Today' },
    { value: shiftDay(today, 1), label: 'Tomorrow' },
    ...(off ? [{ value: BACK, label: 'Not off' }] : []),
  ];

  async function save() {
    await commands.changeUser(installer.uid, { offUntil });
    saved.current = true;
  }

  function close() {
    onClose();
    if (saved.current) onSaved?.(offUntil);
  }

  return (
    <FormSheet
      title="Off until…"
      subtitle={installer.displayName}
      form={{ ...form, isEdited: false }}
      action={chosen === BACK ? 'Mark as back' : 'Mark as off'}
      meaning="absence"
      disabled={!chosen}
      onSubmit={save}
      onClose={close}
    >
      <Chips label="Off until" options={options} value={chosen} onChange={(day) => form.set({ offUntil: day })} />
      <DateField label="Last day off" {...form.field('offUntil')} value={offUntil} />
      {offUntil >= today && (
        <AppText kind="small" tone="quiet">
          The board will say “{offInWords(offUntil, today)}”, and they will not be suggested for jobs. What they hold
          stays with them until you hand it over.
        </AppText>
      )}
    </FormSheet>
  );
}
