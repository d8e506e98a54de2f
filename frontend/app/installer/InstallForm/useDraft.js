import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { asSeen, draftOf } from '@/stores/queue/drafts';

/** A job's half-filled form: its `fields` and `photos`, and the job as it was `seen` when the form was begun. */
export function useDraft(job) {
  const { queue } = useWorkspace();
  const draft = useStore(queue.store, (ledger) => draftOf(job, ledger));
  const isStarted = job.status === 'in_progress';
  const open = useEffectEvent(() => queue.openDraft(job));
  useEffect(() => {
    if (isStarted) open();
  }, [isStarted]);
  return { photos: [], seen: asSeen(job), ...draft };
}
