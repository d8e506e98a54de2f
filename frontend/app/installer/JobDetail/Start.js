import { useState } from 'react';
import { plural } from '@rules';
import { useJobs } from '@/components/jobs/useJobs';
import { Button, ConfirmSheet } from '@/components/ui';

function stillOpenInWords([{ serial, customer }, ...more]) {
  const others = more.length ? ` and ${plural(more.length, 'other job')} are` : ' is';
  return `${serial} at ${customer.address}${others} still in progress. Time on site keeps running until a job is completed, failed or its start undone.`;
}

/** Asks first when another job is in progress. */
export default function Start({ job, busy, onStart }) {
  const { jobs = [] } = useJobs();
  const [asking, setAsking] = useState(null);
  function press() {
    const started = jobs.filter(({ serial, status }) => status === 'in_progress' && serial !== job.serial);
    return started.length ? setAsking(stillOpenInWords(started)) : onStart();
  }
  return (
    <>
      <Button icon="play" label="Start" busy={busy} onPress={press} />
      {asking && (
        <ConfirmSheet
          title="Start another job?"
          message={asking}
          action="Start anyway"
          onConfirm={onStart}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
