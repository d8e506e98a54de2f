import { useStore } from 'zustand';
import { FAILURE_REASONS, inputs, parseInput } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Field, FormSheet, Notice, SelectField } from '@/components/ui';
import { draftOf, holdsWork } from '@/stores/queue/drafts';

const REASONS = Object.entries(FAILURE_REASONS).map(([value, { label }]) => ({ value, label }));

export default function FailureSheet({ job, act, onClose }) {
  const form = useForm({ reason: null, note: '' });
  const hasDraft = useStore(useWorkspace().queue.store, (ledger) => holdsWork(draftOf(job, ledger)));

  function report() {
    const { reason, note } = parseInput(inputs.transition, {
      ...form.values,
      to: 'failed',
      expectedVersion: job.version,
    });
    return act('fail', { reason, note });
  }

  return (
    <FormSheet
      title="Report failure"
      subtitle="Your supervisor decides what happens next."
      form={form}
      action="Send report"
      kind="danger"
      onSubmit={report}
      onClose={onClose}
    >
      <SelectField
        label="Reason"
        icon="alert-circle-outline"
        placeholder="Choose a reason"
        options={REASONS}
        {...form.field('reason')}
      />
      <Field label="Note" multiline autoCorrect {...form.field('note')} />
      {hasDraft && (
        <Notice text="This clears the installation form that you began. It stays readable in the Outbox for 7 days." />
      )}
    </FormSheet>
  );
}
