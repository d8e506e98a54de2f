import { foldText, reasonsFor, stateOf } from '@rules';
import { openJobsOf } from './presence';

const names = new Intl.Collator();
export const byName = (a, b) => names.compare(a.displayName, b.displayName);
const urgency = ({ pressing }) => pressing[0]?.rank ?? Number.MAX_SAFE_INTEGER;
const isIdleAccount = ({ status }) => Number(status !== 'active');

const ORDERS = {
  attention: (a, b) => urgency(a) - urgency(b) || isIdleAccount(a) - isIdleAccount(b) || byName(a, b),
  name: byName,
  load: (a, b) => openJobsOf(b) - openJobsOf(a) || byName(a, b),
};

const inState =
  (...kinds) =>
  ({ state }) =>
    kinds.includes(state.kind);

/** The team's totals, which are also its filters. */
export const GROUPS = {
  everyone: { label: 'Everyone', has: () => true },
  attention: { label: 'Need attention', tone: 'danger', has: ({ pressing }) => pressing.length > 0 },
  working: { label: 'Working', tone: 'good', has: inState('on_job', 'between') },
  idle: { label: 'Idle', tone: 'warning', has: inState('idle') },
  notStarted: { label: 'Not started', tone: 'info', has: inState('not_started') },
  outOfContact: { label: 'Out of contact', has: inState('out_of_contact') },
  free: { label: 'No jobs left', has: inState('no_jobs', 'finished') },
  off: { label: 'Off', tone: 'stock', has: inState('off') },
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

function judge(installer, now, timeZone) {
  if (judged.get(installer)?.now !== now) {
    const reasons = reasonsFor(installer, now, timeZone);
    const pressing = reasons.filter(({ handled }) => !handled);
    judged.set(installer, { now, row: { ...installer, reasons, pressing, state: stateOf(installer, now, timeZone) } });
  }
  return judged.get(installer).row;
}

/** The board's rows: each installer with their `state`, their `reasons`, and the `pressing` ones that nobody has handled. */
export const arrangeRoster = (installers, order, { now, timeZone }) =>
  installers.map((installer) => judge(installer, now, timeZone)).sort(ORDERS[order]);
