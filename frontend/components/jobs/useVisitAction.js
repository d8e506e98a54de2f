import { useWorkspace } from '@/components/hooks/useWorkspace';

/** Gives `act(kind, payload)`, which starts or fails a job. It never waits for a fix: one that comes later follows it. */
export function useVisitAction(job, gps) {
  const { queue } = useWorkspace();
  return async (kind, payload) => {
    const location = gps.inHand();
    await queue.add(kind, job, { ...payload, location });
    if (!location) gps.find().then((fix) => fix && queue.notePlace({ serial: job.serial, location: fix }));
  };
}
