import Papa from 'papaparse';
import { headingStrength, isHeadingRow, isTotal, looksLikeSerial, unwrap } from './serial-list-cells.js';

const SEPARATORS = ['\t', ';', ',', '|'];
// The comma of 4,51235E+10 is a decimal one.
const ANY_SEPARATOR = /[\t;|]|,(?!\d{1,15}E\+)/i;

const filled = (cells) => cells.filter(Boolean);
const asideOf = ({ line, text }) => ({ line, text, cells: [] });

/** The last heading before the serials begin, since a title above it may read like one. */
function findHeading(rows) {
  let heading;
  for (const row of rows) {
    if (isHeadingRow(row.cells)) heading = row;
    else if (heading && row.cells.some(looksLikeSerial)) break;
  }
  return heading;
}

// Only the heading's own separator counts, so that a comma in a name cannot shift the columns.
function parseTable(rows) {
  const delimiter = SEPARATORS.find((separator) => rows[0].text.includes(separator));
  const text = rows.map((row) => row.text).join('\n');
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const damaged = new Set(errors.map(({ row }) => row));
  let next = rows[0].line;
  return data.map((cells, index) => {
    const row = { line: next, text: cells.join(delimiter), cells: cells.map(unwrap) };
    next += row.text.split('\n').length;
    return damaged.has(index) ? { ...row, cause: 'A quotation mark on this line is not closed. Remove it.' } : row;
  });
}

/** The columns that have the best claim to hold the serials. */
function serialColumns(heading, body) {
  const withSerials = new Set(
    body.flatMap(({ cells }) => cells.flatMap((cell, at) => (looksLikeSerial(cell) ? at : []))),
  );
  const claims = heading.cells.map(headingStrength).map((claim, at) => claim && claim + (withSerials.has(at) ? 2 : 0));
  const best = claims.reduce((a, b) => Math.max(a, b));
  return claims.flatMap((claim, at) => (claim === best ? at : []));
}

function serialColumnOf(rows) {
  const [heading, ...body] = parseTable(rows);
  if (heading.cause) return [heading];
  const [column, rival] = serialColumns(heading, body);
  if (rival !== undefined)
    return [{ ...heading, cause: 'It is not clear which of these columns holds the serials. Paste only that column.' }];

  return body.map((row) => {
    const values = filled(row.cells);
    if (row.cause) return row;
    if (isHeadingRow(row.cells) && row.cells[column] === heading.cells[column]) return asideOf(row);
    if (!row.cells[column] || isTotal(values[0])) return asideOf(row);
    if (isHeadingRow(row.cells) && values.length > 1 && !values.some((value) => /\d/.test(value)))
      return { ...row, cause: 'This heading differs from the first one. Paste one table at a time.' };
    if (filled(row.cells.slice(heading.cells.length)).length && values.some(looksLikeSerial))
      return { ...row, cause: 'This line has more cells than the heading. Paste only the serial column.' };
    const isRecord = values.length > 1 && values.some((value) => /\d/.test(value));
    return { ...row, cells: [row.cells[column]], isRecord };
  });
}

/**
 * Splits pasted text into `above`, the rows over a heading, and `body`. A row is `{ line, text, cells }`, with
 * only the cells that may be serials, or has a `cause` where it cannot be read.
 */
export function rowsOf(pasted) {
  const rows = pasted
    .split(/\r\n|[\n\r\u0085\u2028\u2029]/)
    .map((text, index) => ({ line: index + 1, text, cells: filled(text.split(ANY_SEPARATOR).map(unwrap)) }));
  const heading = findHeading(rows);
  if (!heading) return { above: [], body: rows, hasHeading: false };
  const body = heading.cells.length > 1 ? serialColumnOf(rows.slice(heading.line - 1)) : rows.slice(heading.line);
  return { above: rows.slice(0, heading.line - 1), body, hasHeading: true };
}
