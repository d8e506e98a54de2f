import {
  faultOf,
  headingStrength,
  isAside,
  isProse,
  isSignOff,
  isTotal,
  serialsWithin,
  shapeOf,
  unwrap,
} from './serial-list-cells.js';
import { withCauses, withoutRowNumbers } from './serial-list-doubts.js';
import { outliersOf } from './serial-list-outliers.js';
import { rowsOf } from './serial-list-rows.js';
import { isSerial, normaliseSerial } from './serials.js';
import { plainText } from './text.js';

const SHOWN_LENGTH = 80;
const CAUSES = {
  columns: 'This list has several columns. Head the serial column “Serial”, or paste only that column.',
  amongWords: 'There may be a serial among these words. Put it on a line of its own, or remove the line.',
  aboveHeading: 'There may be a serial here, above the heading. Move it below the heading, or remove the line.',
  afterSignOff: 'This comes after the sign-off, so it may be a phone number. Move it up to the list, or remove it.',
  notSerial: 'This does not look like a serial. Correct it, or remove the line.',
  lettersOnly: 'This has no digit, so it is taken for a word and left out.',
};

const isWords = (cell) => isAside(cell) || isProse(cell);
const isCapitals = (cell) => /^[A-Z]{6,20}$/.test(cell) && !isAside(cell);
const byLine = (a, b) => a.line - b.line;
const shortened = ({ line, value, cause }) => ({ line, value: value.slice(0, SHOWN_LENGTH), cause });
const refuse = ({ line, text }, cause) => ({ line, value: text.trim(), cause });

// “Serials, 0412…, 0413…” is a list that begins with its heading.
const withoutHeadingCell = (row) =>
  row.cells.length > 1 && headingStrength(row.cells[0]) ? { ...row, cells: row.cells.slice(1) } : row;

/** The rows that are meant as serials. One of letters alone passes for a word, unless no serial has a digit. */
function listedRows(rows) {
  const listed = rows.filter(({ cells: [first], isRecord }) => first && (isRecord || !isWords(first)));
  if (!listed.length) return rows.filter(({ cells }) => cells.length && cells.every(isCapitals));
  const endsWithCount = listed.length > 1 && listed.at(-1).cells.join() === String(listed.length - 1);
  return endsWithCount ? listed.slice(0, -1) : listed;
}

/** The row that shows a list to be columns which no heading explains, if there is one. */
function rowOfColumns(rows, listed) {
  const wide = listed.find(({ cells }) => cells.length > 1);
  if (!wide || listed.length > 1) return wide;
  const before = rows.filter(({ line, cells }) => line < wide.line && cells.length).pop();
  return before?.cells.length === wide.cells.length && !/\d/.test(before.text) ? wide : undefined;
}

const signOffOf = (rows, listed) =>
  rows.find(({ line, cells }) => line > listed[0]?.line && cells.length && isSignOff(cells[0]));

function entriesOf(rows, listed) {
  const signOff = signOffOf(rows, listed);
  return listed.flatMap(({ line, cells }) => {
    const isLettered = cells.every(isCapitals);
    return cells
      .filter((value, index) => index === 0 || !(isTotal(value) || isSignOff(value)))
      .map((value) => {
        if (line > signOff?.line) return { line, value, cause: CAUSES.afterSignOff };
        const isStray = !isLettered && !faultOf(value) && isWords(value);
        return isStray ? { line, value, cause: CAUSES.notSerial } : { line, value };
      });
  });
}

/** Words are left out silently only where no serial can be lost with them. */
function doubtsAboutWords(above, unlisted, entries) {
  const shapes = new Set(entries.map(({ value }) => shapeOf(value)));
  const lengths = new Set([...shapes].map(({ length }) => length));
  const lastLine = entries.filter(({ cause }) => cause !== CAUSES.afterSignOff).pop()?.line;
  const hidesSerial = ({ text }) => serialsWithin(text).some((found) => !shapes.size || shapes.has(shapeOf(found)));

  function causeOf(row) {
    const [first] = row.cells;
    if (hidesSerial(row)) return CAUSES.amongWords;
    if (!first || isAside(first)) return null;
    if (serialsWithin(row.text).length) return CAUSES.amongWords;
    const isInside = row.line > entries[0]?.line && row.line < lastLine;
    return isInside || (isCapitals(first) && lengths.has(first.length)) ? CAUSES.notSerial : null;
  }

  return [
    ...above.filter(hidesSerial).map((row) => refuse(row, CAUSES.aboveHeading)),
    ...unlisted.map((row) => refuse(row, causeOf(row))).filter(({ cause }) => cause),
  ];
}

/** The rows that are left out as words, though their letters would make a serial. */
function letteredRows(unlisted, firstLine, signOff) {
  const couldBeSerial = ({ line, cells: [first = ''] }) =>
    isSerial(normaliseSerial(first)) && !/\d/.test(first) && !isAside(first) && (line > firstLine || !/\s/.test(first));
  return unlisted
    .filter((row) => couldBeSerial(row) && !(row.line > signOff?.line))
    .map((row) => refuse(row, CAUSES.lettersOnly));
}

function readText(pasted) {
  const { above, body, hasHeading } = rowsOf(plainText(pasted));
  const rows = body.filter(({ cause }) => !cause).map(withoutHeadingCell);
  const listed = listedRows(rows);
  const columns = rowOfColumns(rows, listed);
  if (columns) return { values: [refuse(columns, CAUSES.columns)], leftOut: [] };

  const entries = withCauses(withoutRowNumbers(entriesOf(rows, listed)), hasHeading);
  const listedLines = new Set(listed.map(({ line }) => line));
  const unlisted = rows.filter(({ line }) => !listedLines.has(line));
  const values = [
    ...entries,
    ...body.filter(({ cause }) => cause).map((row) => refuse(row, row.cause)),
    ...doubtsAboutWords(above, unlisted, entries),
  ].sort(byLine);
  return { values, leftOut: letteredRows(unlisted, listed[0]?.line, signOffOf(rows, listed)) };
}

function readItems(items) {
  const values = items
    .map((item) => unwrap(plainText(item)))
    .map((value, index) => ({ line: index + 1, value, cause: faultOf(value) }));
  return { values: values.filter(({ value }) => value), leftOut: [] };
}

/** All that a preview needs: `readSerialList`'s result, each serial's line in `entries`, and `doubts` to confirm. */
export function reviewSerialList(input) {
  const { values, leftOut } = Array.isArray(input) ? readItems(input) : readText(input);
  const entries = values
    .filter(({ cause }) => !cause)
    .map(({ line, value }) => ({ line, serial: normaliseSerial(value) }));
  const serials = new Set();
  const duplicates = new Set();
  for (const { serial } of entries) (serials.has(serial) ? duplicates : serials).add(serial);
  return {
    serials: [...serials],
    duplicates: [...duplicates],
    problems: values.filter(({ cause }) => cause).map(shortened),
    entries,
    doubts: [...outliersOf(entries), ...leftOut.map(shortened)].sort(byLine),
  };
}

/** Reads pasted text, or an array of serials, into `{ serials, duplicates, problems: [{ line, value, cause }] }`. */
export function readSerialList(input) {
  const { serials, duplicates, problems } = reviewSerialList(input);
  return { serials, duplicates, problems };
}
