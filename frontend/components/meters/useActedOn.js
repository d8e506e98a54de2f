import { useState } from 'react';
import { listInWords, plural } from '@rules';
import { useFrozen } from '@/components/hooks/useFinger';

/**
 * The live `meters` that a sheet is about to act on. They stay as they were while it is `busy`, since its own change
 * takes them away. `meaning` changes whenever they do, and `leftOut` names those that have gone since it opened.
 */
export function useActedOn(live, busy) {
  const meters = useFrozen(live, busy);
  const [atFirst] = useState(() => live.map(({ serial }) => serial));
  const present = new Set(meters.map(({ serial }) => serial));
  const gone = atFirst.filter((serial) => !present.has(serial));
  return {
    meters,
    meaning: meters.map(({ serial, version }) => `${serial} ${version}`).join(),
    leftOut:
      gone.length > 0 &&
      `${plural(gone.length, 'meter')} changed meanwhile, and ${gone.length === 1 ? 'is' : 'are'} left out: ${listInWords(gone, 3)}.`,
  };
}
