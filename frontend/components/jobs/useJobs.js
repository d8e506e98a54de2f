import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { FITTED_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { isOtherJob, unfinishedForms } from '@/stores/queue/drafts';
import { ownRecord, withOwnWork } from '@/stores/queue/ledger';
import { resources } from '@/stores/resources';

// A job that the first release saved on the phone lacks these.
const EMPTY_STORY = { edits: [], jobs: [], jobHistory: [], refusedRecords: [] };

const asShown = (job, ledger) => withOwnWork(job.edits ? job : { ...EMPTY_STORY, ...job }, ledger);

const useLedger = () => useStore(useWorkspace().queue.store);

/** The jobs on the phone, unfinished or waiting for review, with the installer's queued work laid over them. */
export function useJobs() {
  const live = useLive(resources.jobs);
  const ledger = useLedger();
  const jobs = useMemo(() => live.data?.items.map((job) => asShown(job, ledger)), [live.data, ledger]);
  return { live, jobs };
}

/**
 * The job that a meter had when it was opened. A verified one is no longer kept on the phone and comes from the server.
 * When the meter is taken away, or off that job, `job` stays as last seen and `loss` is `{ overtakenBy, movedTo }`:
 * the step that did it, and the meter that the job has now.
 */
export function useJob(serial) {
  const held = useLive(resources.jobs).data?.items ?? [];
  const ledger = useLedger();
  const onPhone = held.find((job) => job.serial === serial);
  const fetched = useLive(onPhone ? null : resources.meter(serial));
  const finished = fetched.data && FITTED_STATUSES.includes(fetched.data.status) ? fetched.data : null;

  // Kept with the installer's own work in it, so that nothing looks undone while the server is asked.
  const [kept, setKept] = useState({});
  const last = kept.job?.serial === serial ? kept : {};
  const hasOtherJob = isOtherJob(onPhone, last.job);
  const current = hasOtherJob ? null : (onPhone ?? finished);
  const job = current ? asShown(current, ledger) : last.job;
  if (current && (current !== last.current || ledger !== last.ledger)) setKept({ current, ledger, job });

  const movedTo = job?.jobId && held.find((other) => other.jobId === job.jobId && other.serial !== serial)?.serial;
  if (movedTo) return { job, loss: { overtakenBy: 'change_meter', movedTo }, live: fetched };
  if (hasOtherJob) return { job, loss: { overtakenBy: 'pair' }, live: fetched };
  const { onceHeld, overtakenBy } = fetched.gone ? fetched.error.details : {};
  return { job, loss: onceHeld ? { overtakenBy } : null, live: fetched };
}

export function useUnfinishedForms() {
  const ledger = useLedger();
  const isInstaller = useMe()?.role === 'installer';
  const { data } = useLive(isInstaller && Object.keys(ledger.drafts).length ? resources.jobs : null);
  // A job that is missing from part of the list has not been taken away.
  return unfinishedForms(ledger, data?.more ? undefined : data?.items);
}

export const useOwnRecord = (job) => ownRecord(job, useLedger());
