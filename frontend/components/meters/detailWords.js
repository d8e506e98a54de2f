import { DETAIL_PARTS } from '@rules';

const NONE = '(none)';

export const changeLine = (label, { from, to }) => `${label}: ${from ?? NONE} → ${to ?? NONE}`;

export const customerInWords = ({ name, address }) => `${name} · ${address}`;

/** One part of a job's details, from a form's or a revision's values. */
export function partInWords(part, values, clock) {
  if (part === 'plannedDate' && values.plannedDate) return clock.dayName(values.plannedDate);
  if (part !== 'place') return values[part] || NONE;
  const { address, lat, lng, approximate } = values;
  const pin = lat ? `${approximate ? 'Approximate pin' : 'Pin'} at ${lat}, ${lng}` : 'No pin';
  return `${address}\n${pin}`;
}

function pinChange({ lat, lng, approximate }) {
  if (lat?.to === null) return 'Pin removed';
  if (approximate?.to) return 'Approximate pin set';
  if (lat?.from === null || approximate) return 'Pin placed';
  return (lat || lng) && 'Pin moved';
}

/** A line for each thing that an edit changed. */
export function editInWords({ changes }, clock) {
  const day = (value) => value && clock.dayName(value);
  return Object.entries(DETAIL_PARTS).flatMap(([part, { label }]) => {
    if (part === 'place') return [changes.address && changeLine('Address', changes.address), pinChange(changes)];
    const change = changes[part];
    if (!change) return [];
    return changeLine(label, part === 'plannedDate' ? { from: day(change.from), to: day(change.to) } : change);
  });
}
