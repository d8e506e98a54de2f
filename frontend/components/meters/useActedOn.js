import { useState } from 'react';
import { listInWords, plural } from '@rules';
import { useFrozen } from '@/components/hooks/useFinger';

/**
 * The live `meters` that a sheet is about to act on. They stay as they were while it is `busy`, since its own change
 * takes them away. `meaning` changes whenever they do, and `leftOut` names those that have gone since it opened.
 * One that has another job by now has gone too: the user meant the customer that it had.
 */
export function useActedOn(live, busy) {
  const [jobsAtFirst] = useState(() => new Map(live.map(({ serial, jobId }) => [serial, jobId])));
  const hasSameJob = ({ serial, jobId }) => !jobsAtFirst.has(serial) || jobsAtFirst.get(serial) === jobId;
  const meters = useFrozen(live, busy).filter(hasSameJob);
  const present = new Set(meters.map(({ serial }) => serial));
  const gone = [...jobsAtFirst.keys()].filter((serial) => !present.has(serial));
  return {
    meters,
    meaning: meters.map(({ serial, version }) => `${serial} ${version}`).join(),
    leftOut:
      gone.length > 0 &&
      `${plural(gone.length, 'meter')} changed meanwhile, and ${gone.length === 1 ? 'is' : 'are'} left out: ${listInWords(gone, 3)}.`,
  };
}
