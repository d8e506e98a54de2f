import { changesBetween, inputs, parseInput, STEP_WORDS } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { FormSheet, Notice } from '@/components/ui';
import { accountDoubt } from '../accountDoubt';
import RecordFields from '../RecordFields';
import { useOwnRecord } from '../useJobs';

export default function AmendSheet({ job, tooLate, onClose }) {
  const { queue } = useWorkspace();
  // An unsent record may be dropped while this is open.
  const { reading = '', sealNo = '', accountNo = '', customer = job.customer } = useOwnRecord(job) ?? {};
  const given = { reading, sealNo, accountNo };
  const form = useForm({ ...given, reading: String(reading) });
  const doubt = customer && accountDoubt(form.values.accountNo, customer);

  async function save() {
    // An untouched reading stays a number: as text, 12.345 would be ambiguous.
    const typed = { ...given, ...form.changes, expectedVersion: job.version };
    const { expectedVersion, ...values } = parseInput(inputs.amendment, typed);
    if (Object.keys(changesBetween(given, values)).length) await queue.add('amend', job, values);
  }

  return (
    <FormSheet
      title={STEP_WORDS.amend.action}
      subtitle="The reviewer sees the old values and the new."
      form={form}
      action="Save correction"
      disabled={tooLate}
      onSubmit={save}
      onClose={onClose}
    >
      {tooLate && (
        <Notice tone="danger" text="This record is no longer waiting for review, so it cannot be corrected." />
      )}
      <RecordFields form={form} />
      {doubt && <Notice tone="warning" text={doubt} />}
    </FormSheet>
  );
}
