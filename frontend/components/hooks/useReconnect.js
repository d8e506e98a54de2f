import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from './useWorkspace';

/** Calls `onBack` whenever the server can be reached again, while `isWanted`. */
export function useReconnect(onBack, isWanted = true) {
  const connection = useWorkspace()?.connection;
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!isWanted) return undefined;
    return connection?.store.subscribe(({ state: now }, { state: before }) => {
      if (now !== before && ['live', 'polling'].includes(now)) back();
    });
  }, [isWanted, connection]);
}
