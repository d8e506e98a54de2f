import { useState } from 'react';
import { firstDayOf, isOff, proposeSplit } from '@rules';
import { openJobsOf } from '../presence';

/** Worked out again only when its jobs or people change, and not for all news of the team. */
function useProposal(jobs, colleagues) {
  const key = `${jobs.map(({ serial }) => serial)} ${colleagues.map(({ uid, load }) => uid + load)}`;
  const [last, setLast] = useState({});
  if (last.key === key) return last.split;
  const split = proposeSplit(jobs, colleagues);
  setLast({ key, split });
  return split;
}

/**
 * The proposed split of `jobs` among `colleagues`, with the supervisor's changes laid over it. Loads and positions are
 * those of when it was first proposed, so that it does not shuffle while it is being read.
 */
export function useSplit(jobs, colleagues, { today, todayOnly }) {
  const loadOf = (installer) => (todayOnly ? (installer.workload?.leftToday ?? 0) : openJobsOf(installer));
  const [atFirst] = useState(() => new Map(colleagues.map((one) => [one.uid, one])));
  const [excused, setExcused] = useState([]);
  const [chosen, setChosen] = useState(new Map());

  const day = firstDayOf(jobs, today);
  const willing = colleagues.filter(({ uid }) => !excused.includes(uid));
  const suggested = willing
    .filter((one) => !isOff(one, day))
    .map((one) => atFirst.get(one.uid) ?? one)
    .map((one) => ({ uid: one.uid, load: loadOf(one), place: one.lastLocation }));
  const proposal = useProposal(jobs, suggested);

  const byTaker = new Map(willing.map((taker) => [taker.uid, { taker, load: loadOf(taker), meters: [] }]));
  for (const job of jobs)
    (byTaker.get(chosen.get(job.serial)) ?? byTaker.get(proposal.get(job.serial)))?.meters.push(job);
  const shares = [...byTaker.values()]
    .filter(({ meters }) => meters.length)
    .sort((a, b) => a.taker.displayName.localeCompare(b.taker.displayName));
  const bringBack = ({ uid }) => setExcused(excused.filter((one) => one !== uid));

  return {
    shares,
    isWhole: shares.reduce((sum, { meters }) => sum + meters.length, 0) === jobs.length,
    excused: colleagues.filter(({ uid }) => excused.includes(uid)),
    excuse: ({ uid }) => setExcused([...excused, uid]),
    bringBack,
    give({ serial }, taker) {
      bringBack(taker);
      setChosen(new Map(chosen).set(serial, taker.uid));
    },
    /** Makes it all the supervisor's choice, so that what a stopped move leaves is not shared out anew. */
    settle: () =>
      setChosen(new Map(shares.flatMap(({ taker, meters }) => meters.map(({ serial }) => [serial, taker.uid])))),
  };
}
