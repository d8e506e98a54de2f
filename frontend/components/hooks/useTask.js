import { useRef, useState } from 'react';

/** Runs one piece of work at a time for a button. `run(work)` gives whether it succeeded; `error` says why not. */
export function useTask() {
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);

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
    setState({ busy: false, error });
    return !error;
  }

  return { ...state, run, reset: () => setState((current) => ({ ...current, error: null })) };
}
