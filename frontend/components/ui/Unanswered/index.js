import { useStore } from 'zustand';
import { useSettled } from '@/components/hooks/useSettled';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Notice } from '../Notice';

/** Says so while a change has had no answer. */
export default function Unanswered() {
  const waiting = useStore(useWorkspace().writes.store, ({ unanswered }) => unanswered > 0);
  return (
    useSettled(waiting) && (
      <Notice
        tone="warning"
        title="No answer from the server yet"
        text="Your change may or may not have gone through. The app will say which as soon as it knows."
      />
    )
  );
}
