import { useState } from 'react';
import { handledChoices } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Chips, FormSheet } from '@/components/ui';
import { handledInWords } from '../AttentionPills';

/** `reason` is as it was when this opened, so that one which has got worse since is not quieted unseen. */
export default function HandledSheet({ installer, reason, onClose }) {
  const { commands } = useWorkspace();
  const clock = useClock();
  const [choices] = useState(() => handledChoices(clock.now, installer.workingHours, clock.timeZone));
  const form = useForm({ chosen: choices[0] });
  const until = form.values.chosen;
  return (
    <FormSheet
      title="Handled until…"
      subtitle={`${installer.displayName}: ${reason.text}`}
      form={{ ...form, isEdited: false }}
      action={handledInWords({ until }, clock)}
      meaning="handled"
      onSubmit={() => commands.markHandled(installer.uid, reason, until)}
      onClose={onClose}
    >
      <Chips
        label="Until"
        options={choices.map((value) => ({ value, label: clock.when(value) }))}
        {...form.field('chosen')}
      />
      <AppText kind="small" tone="quiet">
        This quiets it for all your company’s supervisors. It comes back sooner if it gets worse.
      </AppText>
    </FormSheet>
  );
}
