import { plainText } from './text.js';

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^(\d{1,3}([.,\s'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Reads a meter reading as it is typed. Gives `{ value }`, or `{ problem }` where it is blank, wrong or ambiguous. */
export function readReading(typed) {
  const text = plainText(typed)
    .replace(/kwh\s*$/i, '')
    .trim();
  if (!text) return { problem: 'Enter the reading, even if it is 0.' };
  if (COULD_BE_THOUSANDS.test(text)) {
    return { problem: `${text} can be read two ways. Type ${text.replace(/\D/, '')}, or ${text}0 for a decimal.` };
  }
  if (PLAIN.test(text)) return { value: Number(text.replace(',', '.')) };
  const grouped = GROUPED.exec(text);
  if (grouped) return { value: Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`) };
  return { problem: 'The reading must be a number, 0 or more.' };
}
