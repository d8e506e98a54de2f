import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace';

const NOTHING = {};

/**
 * Declares what a screen shows, and keeps it live while the screen is in front. Gives the cache entry, with
 * `loadMore` for a paged list. With `hold`, the last data stays up while a changed filter is loading.
 */
export function useLive(resource, { hold = false } = {}) {
  const { cache } = useWorkspace();
  const inFront = useIsFocused();
  const key = resource?.key;
  const entry = useStore(cache.store, ({ entries }) => entries[key]) ?? NOTHING;

  // A resource is built anew on each render; its key says when it is a different one.
  const watch = useEffectEvent(() => cache.watch(resource));
  useEffect(() => (key && inFront ? watch() : undefined), [key, inFront]);

  // A search leaves the cache when its screen is covered, but the screen must not lose its place.
  const [last, setLast] = useState(NOTHING);
  if (entry.data && entry.data !== last.data) setLast({ key, data: entry.data });
  const standIn = !entry.data && !entry.error && (hold || last.key === key) ? last : NOTHING;

  return { ...entry, key, ...standIn, loadMore: () => cache.loadMore(resource) };
}
