import { AMENDABLE, FAILURE_REASONS, REWORK_STATUSES, STEP_WORDS, stepTo, wasSentLate } from '@rules';
import { statusLooks } from '@/styles/tokens';
import { changeLine } from './detailWords';

function assignedInWords({ from, installerName }) {
  const how = from === 'allocated' ? 'Assigned' : REWORK_STATUSES.includes(from) ? 'Assigned again' : 'Reassigned';
  return installerName ? `${how} to ${installerName}` : how;
}

export function eventTitle(event) {
  const step = event.correction ?? stepTo(event.to);
  return step === 'assign' ? assignedInWords(event) : STEP_WORDS[step].title;
}

export const eventTone = ({ to, correction }) => (correction ? 'neutral' : statusLooks[to].tone);

export function eventReason({ to, correction, reason, note, changes }) {
  if (correction === 'amend')
    return Object.entries(changes)
      .map(([field, change]) => changeLine(AMENDABLE[field], change))
      .join('\n');
  return [to === 'failed' && !correction ? FAILURE_REASONS[reason].label : reason, note].filter(Boolean).join(': ');
}

/** Work done without signal has two times. */
export const lateArrival = ({ capturedAt, at }, clock) =>
  wasSentLate(capturedAt, at) && `Captured ${clock.when(capturedAt)} · arrived ${clock.when(at)}`;
