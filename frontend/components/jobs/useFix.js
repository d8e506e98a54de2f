import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { askToLocate, freshFix, isFresh, locationAccess } from '@/services/location';

/**
 * Location permission, and a GPS fix taken in the background while `wanted`. `permit()` asks if need be, and sets
 * `blocked` to `denied` or `approximate` unless a precise position is allowed.
 */
export function useFix(wanted) {
  const [state, setState] = useState({ fix: null, searching: false });
  const [blocked, setBlocked] = useState(null);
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

  const warmUp = useEffectEvent((access) => access === 'precise' && find());
  useEffect(() => {
    if (wanted) locationAccess().then((access) => warmUp(access));
  }, [wanted]);

  return {
    ...state,
    find,
    blocked,
    unblock: () => setBlocked(null),
    /** The fix in hand if it is still fresh. */
    inHand: () => (isFresh(state.fix) ? state.fix : undefined),
    async permit() {
      const access = await askToLocate();
      setBlocked(access === 'precise' ? null : access);
      return access === 'precise';
    },
  };
}
