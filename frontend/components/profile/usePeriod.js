import { useState } from 'react';
import { USUAL_PERIOD } from '@rules';
import { useLive } from '@/components/hooks/useLive';

/** A choice of period for `resourceFor(days)`. The one on show stays, and stays live, until the chosen one has loaded. */
export function usePeriod(resourceFor) {
  const [days, choose] = useState(USUAL_PERIOD);
  const [shownDays, setShownDays] = useState(days);
  const { data, error, slow } = useLive(resourceFor(days));
  if (data && shownDays !== days) setShownDays(days);
  return { live: useLive(resourceFor(shownDays)), period: { days, error, slow, choose } };
}
