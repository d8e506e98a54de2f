import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { FITTED_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { withOwnWork } from '@/stores/queue/ledger';
import { resources } from '@/stores/resources';

/** The installer's unfinished jobs, with their queued work laid over them. */
export function useJobs() {
  const live = useLive(resources.jobs);
  const ledger = useStore(useWorkspace().queue.store);
  const jobs = useMemo(() => live.data?.items.map((job) => withOwnWork(job, ledger)), [live.data, ledger]);
  return { live, jobs };
}

/**
 * One job. A finished one is no longer kept on the phone and comes from the server. When it is taken away,
 * `job` stays as last seen and `reassigned` is true.
 */
export function useJob(serial) {
  const stored = useLive(resources.jobs);
  const ledger = useStore(useWorkspace().queue.store);
  const onPhone = stored.data?.items.find((job) => job.serial === serial);
  const fetched = useLive(onPhone ? null : resources.meter(serial));
  const finished = fetched.data && FITTED_STATUSES.includes(fetched.data.status) ? fetched.data : null;
  const current = onPhone ?? finished;
  const job = current && withOwnWork(current, ledger);
  // Kept with the installer's own work in it: a sent install must not look undone while its record is fetched.
  const [last, setLast] = useState({});
  if (current && (current !== last.current || ledger !== last.ledger)) setLast({ current, ledger, job });
  return {
    job: job ?? last.job,
    reassigned: Boolean(!onPhone && fetched.gone && fetched.error.details.onceHeld),
    live: fetched,
  };
}
