import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { askToLocate, freshFix, isFresh, mayLocate } from '@/services/location';

/**
 * Location permission, and a GPS fix taken in the background while `wanted`. `permit()` asks if need be, and sets
 * `blocked` when it is refused.
 */
export function useFix(wanted) {
  const [state, setState] = useState({ fix: null, searching: false });
  const [blocked, setBlocked] = useState(false);
  const search = useRef(null);

  function find() {
    setState((current) => ({ ...current, searching: true }));
    search.current ??= freshFix().then((fix) => {
      search.current = null;
      setState({ fix, searching: false });
      return fix;
    });
    return search.current;
  }

  const warmUp = useEffectEvent((allowed) => allowed && find());
  useEffect(() => {
    if (wanted) mayLocate().then((allowed) => warmUp(allowed));
  }, [wanted]);

  return {
    ...state,
    find,
    blocked,
    unblock: () => setBlocked(false),
    /** The fix in hand if it is still fresh. */
    inHand: () => (isFresh(state.fix) ? state.fix : undefined),
    async permit() {
      const allowed = await askToLocate();
      setBlocked(!allowed);
      return allowed;
    },
  };
}
