import { useEffect, useRef, useState } from 'react';
import { announceFailure } from '@/stores/toasts';
import { useWorkspace } from './useWorkspace';

const REDRAW_MS = 300;

/**
 * Runs one piece of work at a time for a button. `run(work)` gives whether it succeeded; `error` says why not. If the
 * button has gone by then, the error becomes a notice.
 */
export function useTask() {
  const connection = useWorkspace()?.connection;
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);
  const mounted = useRef(false);
  const reset = () => setState((current) => ({ ...current, error: null }));

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  const lacksConnection = state.error?.status === 0;
  useEffect(() => {
    if (!lacksConnection) return undefined;
    return connection?.store.subscribe(({ state: now }, { state: before }) => {
      if (now !== before && ['live', 'polling'].includes(now)) reset();
    });
  }, [lacksConnection, connection]);

  async function run(work) {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await Promise.resolve()
      .then(work)
      .then(
        () => null,
        (failure) => failure,
      );
    running.current = false;
    // The refetch behind a refusal may be removing this very button.
    if (error) setTimeout(() => mounted.current || announceFailure(error), REDRAW_MS);
    setState({ busy: false, error });
    return !error;
  }

  return { ...state, run, reset };
}
