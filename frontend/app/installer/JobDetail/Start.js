import { useState } from 'react';
import { plural } from '@rules';
import { useJobs } from '@/components/jobs/useJobs';
import { Button, ConfirmSheet } from '@/components/ui';

function stillOpenInWords([{ serial, customer }, ...more]) {
  const others = more.length ? ` and ${plural(more.length, 'other job')} are` : ' is';
  return `${serial} at ${customer.address}${others} still in progress. Time on site keeps running until a job is completed, failed or its start undone.`;
}

/** Asks first when another job is in progress. */
export default function Start({ job, task, gps, onStart }) {
  const { jobs = [] } = useJobs();
  const [asking, setAsking] = useState(null);
  async function press() {
    if (!(await gps.permit())) return;
    const started = jobs.filter(({ serial, status }) => status === 'in_progress' && serial !== job.serial);
    if (started.length) setAsking(stillOpenInWords(started));
    else await onStart();
  }
  return (
    <>
      <Button icon="play" label="Start" busy={task.busy} onPress={() => task.run(press)} />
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
