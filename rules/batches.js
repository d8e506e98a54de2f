import { LIMITS } from './limits.js';
import { Refusal } from './refusals.js';

const SHOWN = 20;

export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

export const listInWords = (values, most = SHOWN) =>
  values.slice(0, most).join(', ') + (values.length > most ? ` and ${values.length - most} more` : '');

export const problemInWords = ({ line, value, cause }) => `Line ${line}, “${value}”: ${cause}`;

/** Each entry of a reviewed list that is in the set `registered`, or that repeats an earlier one. */
export function duplicateLines({ entries }, registered) {
  const firstLines = new Map();
  return entries.flatMap(({ line, serial }) => {
    const first = firstLines.get(serial);
    firstLines.set(serial, first ?? line);
    if (registered.has(serial)) return { line, value: serial, cause: 'Already registered.' };
    return first ? { line, value: serial, cause: `Also on line ${first}.` } : [];
  });
}

/** Why a list from `readSerialList` cannot be registered, or null. */
export function batchObjection({ serials, duplicates, problems }) {
  const refuse = (code, message, details) => new Refusal(code, message, { ...details, fields: { serials: message } });
  if (problems.length)
    return refuse('invalid_input', problemInWords(problems[0]), { problems: problems.slice(0, SHOWN) });
  if (!serials.length) return refuse('invalid_input', 'Enter at least one serial.');
  if (serials.length > LIMITS.metersPerRequest) {
    return refuse(
      'invalid_input',
      `A batch holds at most ${LIMITS.metersPerRequest} serials. This list has ${serials.length}.`,
    );
  }
  if (!duplicates.length) return null;
  return refuse(
    'duplicate_serials',
    `Duplicate serials, listed twice or already registered: ${listInWords(duplicates, 4)}.`,
    { duplicates },
  );
}
