import { useState } from 'react';
import { useStore } from 'zustand';
import { STEP_WORDS } from '@rules';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, ConfirmSheet } from '@/components/ui';
import { draftOf, holdsWork } from '@/stores/queue/drafts';

/** Asks first only when a half-filled form would go with the start. */
export default function UndoStart({ job, task }) {
  const { queue } = useWorkspace();
  const draft = useStore(queue.store, (ledger) => draftOf(job, ledger));
  const [asking, setAsking] = useState(false);
  const undo = () => queue.add('undo_start', job, {});
  const press = () => (holdsWork(draft) ? setAsking(true) : task.run(undo));
  return (
    <>
      <Button small grow kind="plain" label={STEP_WORDS.undo_start.action} onPress={press} />
      {asking && (
        <ConfirmSheet
          title="Clear the form too?"
          message="You have begun this job’s installation form. Undoing the start clears it. Any photos stay in the Outbox for 7 days."
          action="Clear and undo"
          kind="danger"
          onConfirm={undo}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
