import { METER_FAULTS, REWORK_STATUSES, STEP_WORDS } from './vocabulary.js';

export const REMEDY_LABELS = {
  change_meter: STEP_WORDS.change_meter.action,
  correct_address: 'Correct the address',
  assign_again: 'Assign again',
};

function remedyKind(status, reason, placeChanged) {
  // A rejection's reason is typed text, whatever it looks like.
  if (status === 'rejected') return 'assign_again';
  if (METER_FAULTS.includes(reason)) return 'change_meter';
  return reason === 'address_not_found' && !placeChanged ? 'correct_address' : 'assign_again';
}

/** The first thing to try for a failed or rejected job, as `{kind, label}`. Null for any other status. */
export function remedyFor({ status, reason, placeChanged }) {
  if (!REWORK_STATUSES.includes(status)) return null;
  const kind = remedyKind(status, reason, placeChanged);
  return { kind, label: REMEDY_LABELS[kind] };
}
