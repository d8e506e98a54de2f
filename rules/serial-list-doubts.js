import { faultOf, isWorded, looksLikeSerial, SEVERAL_VALUES, shapeOf } from './serial-list-cells.js';
import { normaliseSerial } from './serials.js';

const LEADING_NUMBER = /^(\d{1,3})(\s+-\s+|\s+|-)(.+)$/;
const MAYBE_ROW_NUMBER =
  'This may start with a row number. Remove the row numbers, or write the serial without spaces or hyphens.';
const MAYBE_TITLE =
  'This may be a title or a note, and not only a serial. Remove the words, or write the serial without spaces or hyphens.';

/** “1 0412…” may be a row number or the serial's first group. Only counting 1, 2, 3 settles it. */
export function withoutRowNumbers(entries) {
  const parts = entries.map(({ value }) => LEADING_NUMBER.exec(value));
  const numbered = parts.filter((part) => part && looksLikeSerial(part[3]));
  if (numbered.length < 2) return entries;
  const numbers = numbered.map(([, number]) => Number(number));
  const [, first, gap] = numbered[0];
  const counts = numbers.every((number, index) => number === numbers[0] + index);
  if (counts && first === '1' && gap !== '-' && numbered.length === entries.length)
    return entries.map((entry, index) => ({ ...entry, value: parts[index][3] }));

  const mayCount = numbers[0] === 1 ? numbers[1] > 1 : counts && (numbers.length > 2 || first[0] !== '0');
  return entries.map((entry, index) => (mayCount && parts[index] ? { cause: MAYBE_ROW_NUMBER, ...entry } : entry));
}

/** Gives each entry that is damaged, or that could be more or other than one serial, its `cause`. */
export function withCauses(entries, hasHeading) {
  const alike = new Map();
  for (const { value } of entries) alike.set(shapeOf(value), (alike.get(shapeOf(value)) ?? 0) + 1);

  function doubtAbout(value, index) {
    if (!/[\s-]/.test(value) && !isWorded(value)) return null;
    const shape = shapeOf(value);
    const words = value.split(/\s+/);
    if (/^[1-9]\d{0,2}\s[\s-]*\w{8,}$/.test(value)) return MAYBE_ROW_NUMBER;
    if (words.length > 1 && [2, 3].some((n) => shape.length >= 6 * n && alike.has(shape.slice(0, shape.length / n))))
      return SEVERAL_VALUES;

    const trailer = words.slice(1).join('');
    const hasTrailer = (normaliseSerial(words[0]).length >= 8 && trailer.length > 1) || /\d\s+[a-z]{2,}$/i.test(value);
    const hasLongWord = words.length > 1 && words.some((word) => /^[a-z]{5,}$/i.test(word));
    const isAlone = alike.get(shape) === 1;
    const atEdge = index === 0 ? !hasHeading : index === entries.length - 1 && words.length > 1;
    const standsOut = atEdge && shape.includes('A') && alike.size === 2 && entries.length > 2;
    return hasTrailer || hasLongWord || (isAlone && (isWorded(value) || standsOut)) ? MAYBE_TITLE : null;
  }

  return entries.map((entry, index) => ({
    ...entry,
    cause: entry.cause ?? faultOf(entry.value) ?? doubtAbout(entry.value, index),
  }));
}
