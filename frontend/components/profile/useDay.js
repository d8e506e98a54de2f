import { useState } from 'react';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { resources } from '@/stores/resources';

const NO_STOPS = [];

// A page that the first release saved for offline use has no stops, and only some of the figures.
const todayOf = ({ day = NO_STOPS, workload: { doneToday, plannedToday, failedToday = 0, leftToday } }) => ({
  stops: day,
  done: doneToday,
  failed: failedToday,
  left: leftToday ?? plannedToday - doneToday,
});

/** The day that a profile shows: today, past midnight too, until an earlier one is chosen. `of(installer)` gives its work. */
export function useDay(uid, orgId) {
  const { today } = useClock();
  const [earlier, setEarlier] = useState(null);
  const live = useLive(earlier && resources.installerDay(uid, earlier, orgId));
  return {
    date: earlier ?? today,
    isToday: !earlier,
    choose: (date) => setEarlier(date && date < today ? date : null),
    of: (installer) => (earlier ? live.data : todayOf(installer)),
    live,
  };
}
