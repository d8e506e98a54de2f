import { useStore } from 'zustand';
import { plural } from '@rules';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { uploadProgress } from '@/stores/queue/records';

/** How far the originals of the sent `records` have got, as `{ photos, percent, words }`. */
export function useUploads(records) {
  const { photos, percent } = uploadProgress(records, useStore(useWorkspace().queue.progress));
  return { photos, percent, words: `${plural(photos, 'photo')} to send · ${percent}%` };
}
