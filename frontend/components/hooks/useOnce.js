import { useRef } from 'react';

/** `action`, run at most once. A sheet that was closed during slow work must not close the next one when that ends. */
export function useOnce(action) {
  const done = useRef(false);
  return () => {
    if (done.current) return;
    done.current = true;
    action();
  };
}
