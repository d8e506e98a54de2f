import { attentionFor, foldText } from '@rules';
import { openJobsOf } from './presence';

const byName = (a, b) => a.displayName.localeCompare(b.displayName);
const urgency = ({ reasons }) => reasons[0]?.rank ?? Number.MAX_SAFE_INTEGER;
const isIdleAccount = ({ status }) => Number(status !== 'active');

const ORDERS = {
  attention: (a, b) => urgency(a) - urgency(b) || isIdleAccount(a) - isIdleAccount(b) || byName(a, b),
  name: byName,
  load: (a, b) => openJobsOf(b) - openJobsOf(a) || byName(a, b),
};

export function matchesSearch({ displayName, email }, search) {
  const known = foldText(`${displayName} ${email}`);
  return foldText(search)
    .split(/[\s<>",;]+/)
    .every((word) => known.includes(word));
}

/** The roster as it is shown, each installer with the `reasons` they need attention. */
export const arrangeRoster = (installers, { search, order }, { now, timeZone }) =>
  installers
    .filter((installer) => matchesSearch(installer, search))
    .map((installer) => ({ ...installer, reasons: attentionFor(installer, now, timeZone) }))
    .sort(ORDERS[order]);
