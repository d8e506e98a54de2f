import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { THRESHOLDS } from '@rules';

const uncoverings = createStore(() => 0);

/** Call when a sheet or screen goes: the controls that were under it have just appeared. */
export const uncoverControls = () => uncoverings.setState((count) => count + 1, true);

/** How many controls have each meaning. When one of a row of twins comes or goes, another slides into its place. */
const twins = createStore(() => new Map());

function countTwin(meaning, step) {
  const counts = new Map(twins.getState());
  counts.set(meaning, (counts.get(meaning) ?? 0) + step);
  if (!counts.get(meaning)) counts.delete(meaning);
  twins.setState(counts, true);
}

/**
 * Whether a control has been showing, with this `meaning`, long enough for a tap to be meant for it. Until then a tap
 * was aimed at whatever stood there before.
 */
export function useSeen(meaning) {
  const alike = useStore(twins, (counts) => counts.get(meaning) ?? 1);
  useLayoutEffect(() => {
    countTwin(meaning, 1);
    return () => countTwin(meaning, -1);
  }, [meaning]);

  const current = `${useStore(uncoverings)} ${alike} ${meaning}`;
  const [seen, setSeen] = useState(null);
  if (seen !== null && seen !== current) setSeen(null);
  useEffect(() => {
    const timer = setTimeout(setSeen, THRESHOLDS.unseenControlMs, current);
    return () => clearTimeout(timer);
  }, [current]);
  return seen === current;
}

let committedAt = 0;

/** Call when a tap commits something. */
export const noteCommit = () => (committedAt = Date.now());

/** Whether the tap that uncovered this screen was so recent that another would be its double. */
export function useDoubleTapWindow() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    let timer;
    const unsubscribe = uncoverings.subscribe(() => {
      const left = committedAt + THRESHOLDS.unseenControlMs - Date.now();
      if (left <= 0) return;
      setOpen(true);
      clearTimeout(timer);
      timer = setTimeout(setOpen, left, false);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
  return open;
}
