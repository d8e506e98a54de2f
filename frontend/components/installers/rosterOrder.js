import { attentionFor, foldText } from '@rules';
import { openJobsOf } from './presence';

const names = new Intl.Collator();
export const byName = (a, b) => names.compare(a.displayName, b.displayName);
const urgency = ({ reasons }) => reasons[0]?.rank ?? Number.MAX_SAFE_INTEGER;
const isIdleAccount = ({ status }) => Number(status !== 'active');

const ORDERS = {
  attention: (a, b) => urgency(a) - urgency(b) || isIdleAccount(a) - isIdleAccount(b) || byName(a, b),
  name: byName,
  load: (a, b) => openJobsOf(b) - openJobsOf(a) || byName(a, b),
};

export function matchesSearch({ displayName, email }, search) {
  if (!search) return true;
  const known = foldText(`${displayName} ${email}`);
  return foldText(search)
    .split(/[\s<>",;]+/)
    .every((word) => known.includes(word));
}

// A change to one installer of a thousand judges, and redraws, only that one.
const judged = new WeakMap();

function withReasons(installer, now, timeZone) {
  if (judged.get(installer)?.now !== now)
    judged.set(installer, { now, row: { ...installer, reasons: attentionFor(installer, now, timeZone) } });
  return judged.get(installer).row;
}

/** The roster as it is shown, each installer with the `reasons` they need attention. */
export const arrangeRoster = (installers, { search, order }, { now, timeZone }) =>
  installers
    .filter((installer) => matchesSearch(installer, search))
    .map((installer) => withReasons(installer, now, timeZone))
    .sort(ORDERS[order]);
