import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// A Modal that is unmounted never reports that it has gone.
const DISMISSAL_MS = 350;

const line = createStore(() => ({ waiting: [] }));

/**
 * Whether this sheet may show. UIKit refuses to present while another sheet is showing or leaving, and React Native
 * does not try again, which leaves an unseen view over the screen.
 */
export function useTurn() {
  const id = useId();
  useEffect(() => {
    line.setState(({ waiting }) => ({ waiting: [...waiting, id] }));
    const leave = () =>
      line.setState(({ waiting }) => ({ waiting: waiting.filter((_, at) => at !== waiting.indexOf(id)) }));
    return () => setTimeout(leave, DISMISSAL_MS);
  }, [id]);
  return useStore(line, ({ waiting }) => waiting[0] === id);
}
