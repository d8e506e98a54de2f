import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { announceFailure } from '@/stores/toasts';
import { useReconnect } from './useReconnect';

const REDRAW_MS = 300;

/**
 * Runs one piece of work at a time for a button. `run(work)` gives whether it succeeded; `error` says why not. If the
 * button has gone by then, or its screen is covered, the error becomes a notice.
 */
export function useTask() {
  const screen = useContext(NavigationContext);
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);
  const mounted = useRef(false);
  const isInSight = () => mounted.current && (screen?.isFocused() ?? true);
  const reset = () => setState((current) => ({ ...current, error: null }));

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  useReconnect(reset, state.error?.status === 0);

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
    if (error) setTimeout(() => isInSight() || announceFailure(error), REDRAW_MS);
    setState({ busy: false, error });
    return !error;
  }

  return { ...state, run, reset };
}
