import { useState } from 'react';
import { changesBetween } from '@rules';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { partsInWords } from '@/components/jobs/story';
import CustomerCard from '@/components/meters/CustomerCard';
import { ConfirmSheet, Notice, Tappable } from '@/components/ui';
import { asSeen } from '@/stores/queue/drafts';

/** Says that a job's details are no longer the ones `seen`, until the installer has read and taken the new ones. */
export default function NewDetails({ job, seen }) {
  const { queue } = useWorkspace();
  const [reading, setReading] = useState(null);
  const changed = partsInWords(Object.keys(changesBetween(seen.details, asSeen(job).details)));
  if (!changed) return null;
  const title = `Changed since you began: ${changed}`;
  return (
    <>
      <Tappable aria-label={title} onPress={() => setReading(job)}>
        <Notice tone="warning" icon="create-outline" title={title} text="Tap to see the new details." />
      </Tappable>
      {reading && (
        <ConfirmSheet
          title="New details"
          message="If you have already fitted the meter by the old details, cancel and submit."
          action="Use these"
          onConfirm={() => queue.acceptDetails(reading)}
          onClose={() => setReading(null)}
        >
          <CustomerCard meter={reading} />
        </ConfirmSheet>
      )}
    </>
  );
}
