import { isSerial, normaliseSerial, SERIAL_RULE } from './serials.js';

// No serial or heading is this long, and the patterns below then take bounded time.
const LONGEST_CELL = 200;

const OPENING = /^(?:[\s"'`‘’“”„«»>*•◦▪●·\uF0B7]|=(?=")|-(?=\s|$))+/;
const CLOSING = /[\s"'`‘’“”«»*.]+$/;
const ROW_NUMBER = /^(?:#?\d{1,4}[.:](?=\s|$)|\(?\d{1,4}\)|\[\d{1,4}\]|#\d{1,4}(?=\s))/;
const SERIAL_LABEL = /^(?:(?:(?:meter )?serial|meter)(?: ?(?:number|no|nr|id))?s?|s\/?n)\.?\s?[:#]\s*(?=\S)/i;

const CLEAR_HEADING = /^(?:(?:meter|device)?serial(?:number|num|no|nr|id)?|meter(?:number|num|no|nr|id|sn)|msn)s?$/;
// “S/N” as often heads the row numbers, and “Meter” the model.
const VAGUE_HEADING = /^(?:sn|meters?)$/;

const TOTAL = /^(?:(?:grand |sub[ -]?)?totals?|sum|count|qty|quantity)(?: (?:count|qty|quantity))?$|^$/;
const COUNTED = /\b(?:meters?|serials?|units?|items?|pcs|pieces|rows|records|number|of|in)\b|[^a-z ]/g;
const SIGN_OFF =
  /^(?:--$|(?:(?:best|kind|warm|many|yours) )?(?:regards|thanks|thank you|cheers|sincerely|best)\b|sent from\b)/i;

const TITLE_WORD =
  'batch|lot|box|carton|pallet|delivery|shipment|order|po|invoice|waybill|ref|reference|model|page|sheet|table|column|date|week|tel|phone|mobile|fax';
const TITLE = new RegExp(`^(?:${TITLE_WORD})(?:[\\s:#.]|$)`, 'i');
const STARTS_AS_TITLE = new RegExp(`^(?=[a-z]{3})(?:total|${TITLE_WORD})(?![a-z])`, 'i');
const LABELLED_VALUE = new RegExp(
  `\\b(?:${TITLE_WORD})\\b(?: (?:no|number|note))?[\\s:#.]{1,5}[\\w/-]{1,30}(?: \\d{2,4}\\b){0,4}|\\+\\d[\\d ()-]{0,20}`,
  'gi',
);
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DATE = new RegExp(
  `^(?:20\\d\\d-[01]\\d-[0-3]\\d|[0-3]?\\d[-/.][0-3]?\\d[-/.]20\\d\\d|(?:\\d\\d?(?:st|nd|rd|th)?[ -])?${MONTH}[ -](?:\\d\\d? )?(?:20)?\\d\\d)(?: \\d\\d?:.*)?$`,
  'i',
);

const digitsIn = (text) => text.replace(/\D/g, '').length;
export const looksLikeSerial = (text) => /\d/.test(text) && isSerial(normaliseSerial(text));
export const shapeOf = (text) => normaliseSerial(text).replace(/[A-Z]/g, 'A').replace(/\d/g, '9');

/** A cell without what spreadsheets and mail put around a value: quotes, `="…"`, a bullet, “1.” or “S/N:”. */
export function unwrap(cell) {
  const text = cell.trim();
  if (text.length > LONGEST_CELL) return text;
  const unmarked = text.replace(OPENING, '').replace(ROW_NUMBER, '').trim().replace(SERIAL_LABEL, '');
  return unmarked.replace(OPENING, '').replace(CLOSING, '');
}

/** 2 for a cell that names the serial column, 1 for one that may, otherwise 0. */
export function headingStrength(cell) {
  if (cell.length > LONGEST_CELL || /\d/.test(cell)) return 0;
  const letters = cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');
  return CLEAR_HEADING.test(letters) ? 2 : Number(VAGUE_HEADING.test(letters));
}

export const isHeadingRow = (cells) => cells.some(headingStrength) && cells.every((cell) => digitsIn(cell) < 5);

/** “Total”, “Total: 500” or “500 meters”. */
export function isTotal(cell) {
  if (!/\b[a-z]{3,}\b/i.test(cell) || !/^(?:\d+ |[a-z -]{3,30}(?:[\s:=]|$))/i.test(cell)) return false;
  const rest = cell.toLowerCase().replace(COUNTED, ' ').trim().replace(/ +/g, ' ');
  return TOTAL.test(rest.replace('sub ', '')) && (rest !== '' || /^\d{1,4} /.test(cell));
}

export const isSignOff = (cell) => SIGN_OFF.test(cell);

/** Words that are known to surround serials, and so may stand anywhere in a list. */
export const isAside = (cell) =>
  TITLE.test(cell) || DATE.test(cell) || isTotal(cell) || isSignOff(cell) || headingStrength(cell) > 0;

/** Whether a cell has a word in it, as a title has and few serials do. */
export const isWorded = (cell) =>
  STARTS_AS_TITLE.test(cell) || /(?:^|[\s(])(?:\p{L}{4,}|and|the|for|of|to|no)(?:[\s:.!?)]|$)/iu.test(cell);

/** Whether a cell can only be prose. */
export const isProse = (cell) =>
  !/\d/.test(cell) || /^\+|@|:\/\//.test(cell) || (isWorded(cell) && !isSerial(normaliseSerial(cell)));

/** What could be a serial inside other text, leaving out dates and values such as “Order 4500012”. */
export function serialsWithin(text) {
  const words = text
    .replace(LABELLED_VALUE, '|')
    .split(/([^\w-])/)
    .filter((word) => word.trim() && !DATE.test(word));
  const joined = words.map((word) => (/\d/.test(word) ? word : ' ')).join('');
  return [...words, ...joined.split(' '), ...joined.split(/[ -]/)].filter(
    (word) => looksLikeSerial(word) && digitsIn(word) >= 5,
  );
}

function holdsSeveralValues(cell) {
  const parts = cell.split('-').filter(looksLikeSerial);
  if (new Set(parts.map(({ length }) => length)).size < parts.length) return true;
  return [/\s+/, /\s{2,}|\n/].some((gap) => cell.split(gap).filter(looksLikeSerial).length > 1);
}

export const SEVERAL_VALUES =
  'This looks like several serials, or a range. Put each serial on a line of its own, without spaces or hyphens.';

/** Why a value that is meant as one serial is not one, or null. */
export function faultOf(cell) {
  if (cell.length > LONGEST_CELL) return `${SERIAL_RULE} Put each serial on a line of its own.`;
  if (/\d(?:[.,]\d+E[+-]?|E\+)\d+$/i.test(cell))
    return 'A spreadsheet has shortened this serial, and digits are lost. Format the column as text, then enter or import the serials again.';
  if (holdsSeveralValues(cell)) return SEVERAL_VALUES;
  if (/^\d+(?:[.,]\d+)+$/.test(cell))
    return 'A spreadsheet has formatted this serial as a number, and leading zeros may be lost. Format the column as text.';
  return isSerial(normaliseSerial(cell)) ? null : SERIAL_RULE;
}
