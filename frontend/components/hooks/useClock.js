import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { dayIn, MINUTE, SECOND, shiftDay, spanInWords, timeIn } from '@rules';
import { useMe, useWorkspace } from './useWorkspace';

const TICK_MS = 20 * SECOND;

const ticks = createStore(() => ({ now: Date.now() }));
const tick = () => ticks.setState({ now: Date.now() });
let readers = 0;
let ticker;

function subscribe(listener) {
  if ((readers += 1) === 1) {
    tick();
    ticker = setInterval(tick, TICK_MS);
  }
  const unsubscribe = ticks.subscribe(listener);
  return () => {
    unsubscribe();
    if ((readers -= 1) === 0) clearInterval(ticker);
  };
}

function clockAt(now, timeZone) {
  const today = dayIn(now, timeZone);
  const nearDays = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday', [shiftDay(today, 1)]: 'Tomorrow' };

  const dayName = (day) =>
    nearDays[day] ?? format(parseISO(day), day.startsWith(today.slice(0, 4)) ? 'EEE d MMM' : 'd MMM yyyy');
  const dayOf = (moment) => dayName(dayIn(moment, timeZone));
  const timeOf = (moment) => timeIn(moment, timeZone);
  const elapsed = (moment) => now - new Date(moment);
  return {
    now,
    today,
    timeZone,
    dayName,
    dayOf,
    timeOf,
    when: (moment) => (dayIn(moment, timeZone) === today ? timeOf(moment) : `${dayOf(moment)}, ${timeOf(moment)}`),
    since: (moment) => spanInWords(elapsed(moment)),
    ago: (moment) => (elapsed(moment) < MINUTE ? 'just now' : `${spanInWords(elapsed(moment))} ago`),
  };
}

/** Times in words, in the utility's time zone. Ages keep moving while they are on screen. */
export function useClock() {
  const { timeZone } = useMe();
  const now = useSyncExternalStore(subscribe, () => ticks.getState().now);
  return clockAt(now, timeZone);
}

/** The clock by which installers are judged. It stops with the data, or a viewer with no signal would see all as idle. */
export function useDataClock() {
  const clock = useClock();
  const staleSince = useStore(useWorkspace().cache.store, (cache) => cache.staleSince);
  return staleSince ? clockAt(staleSince, clock.timeZone) : clock;
}
