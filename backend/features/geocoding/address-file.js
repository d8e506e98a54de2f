import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { StartError } from '#platform/config.js';
import { houseNumberOf, nameOf, streetOf, wordsOf } from './words.js';

const HEADINGS = {
  lng: /^(lon|lng|long|longitude)$/,
  lat: /^(lat|latitude)$/,
  number: /^(house)?number$/,
  street: /^street(name)?$/,
  town: /^(city|town)$/,
  district: /^district$/,
  region: /^(region|state)$/,
  postcode: /^(postcode|postalcode|zip|zipcode)$/,
};
const REQUIRED = ['lng', 'lat', 'number', 'street'];
const PLACE = ['town', 'district', 'region', 'postcode'];
const SEPARATORS = [',', ';', '\t', '|'];
const LONGEST_TITLE = 65_536;
const LONGEST_VALUE = 200;

const faultAt = (line, cause) => new StartError(`Line ${line}: ${cause}`);

/** The position of each known column, if these cells are the heading. */
function columnsOf(cells) {
  const names = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const columns = Object.entries(HEADINGS).map(([key, heading]) => [
    key,
    names.findIndex((name) => heading.test(name)),
  ]);
  const found = Object.fromEntries(columns.filter(([, at]) => at >= 0));
  return REQUIRED.every((key) => key in found) ? found : null;
}

/** Reads as far as the heading, which tells the separator. Gives the text from the heading on. */
async function findHeading(pieces) {
  let head = '';
  while (head.length < LONGEST_TITLE) {
    const { value, done } = await pieces.next();
    if (done) break;
    head += value;
  }
  const lines = head.replace(/^\uFEFF/, '').split(/(?<=\n|\r(?!\n))/);
  for (const [skipped, line] of lines.entries()) {
    const delimiter = SEPARATORS.find((separator) => columnsOf(line.split(separator)));
    if (delimiter && !line.includes('\0')) return { delimiter, skipped, text: lines.slice(skipped).join('') };
  }
  throw new StartError('No heading with LON, LAT, NUMBER and STREET was found. The file must be CSV, saved as UTF-8.');
}

function coordinate(text, name, limit, line) {
  const value = Number(text.replace(',', '.').replace('−', '-'));
  if (Math.abs(value) <= limit) return value;
  throw faultAt(line, `${name} is “${text}”, and must be in degrees, from -${limit} to ${limit}.`);
}

// A spreadsheet may have saved a house number or postcode as 1,200 or 27.0.
const unformatted = (text) =>
  /^\d{1,3}([.,\s]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text.replace(/^(\d+)[.,]00?$/, '$1');

/** The house on a row, or null for a row that lacks its street, number or position. */
function houseOf(cells, line, { columns, width }) {
  const cell = (key) => cells[columns[key]]?.trim() ?? '';
  const isNote = cells.filter((text) => text.trim()).length <= 2 && !/^-?\d/.test(cell('lng')) && !cell('street');
  if (isNote || (HEADINGS.lat.test(cell('lat').toLowerCase()) && columnsOf(cells))) return null;
  if (cells.length > width || Object.values(columns).some((at) => at >= cells.length))
    throw faultAt(
      line,
      `there are ${cells.length} cells under ${width} headings. Quote values that hold the separator.`,
    );
  for (const text of Object.keys(columns).map(cell)) {
    if (text.includes('\uFFFD')) throw faultAt(line, `“${text}” has a damaged letter. Save the file as UTF-8.`);
    if (text.length > LONGEST_VALUE) throw faultAt(line, `a value is longer than ${LONGEST_VALUE} characters.`);
  }
  if (!cell('lat') || !cell('lng')) return null;

  const lat = coordinate(cell('lat'), 'LAT', 90, line);
  const lng = coordinate(cell('lng'), 'LON', 180, line);
  const street = streetOf(wordsOf(cell('street')));
  const number = houseNumberOf(unformatted(cell('number')));
  // Sources write these where they do not know.
  if (['', 'UNKNOWN'].includes(street) || ['', '0'].includes(number) || (lat === 0 && lng === 0)) return null;
  return { street, number, lat, lng, place: PLACE.map((key) => nameOf(unformatted(cell(key)))).join('|') };
}

/** Yields the house on each filled row of an OpenAddresses CSV stream, or null for a row that has none. */
export async function* readAddressFile(stream) {
  const pieces = stream.setEncoding('utf8')[Symbol.asyncIterator]();
  let [line, layout] = [0];
  try {
    const { delimiter, skipped, text } = await findHeading(pieces);
    const parser = parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: LONGEST_TITLE,
      on_record(cells, { lines }) {
        line = skipped + lines;
        return { cells, line };
      },
    });
    async function* fromHeading() {
      yield text;
      yield* pieces;
    }
    // A failure reaches the loop through the parser.
    for await (const { cells, line } of pipeline(fromHeading, parser, () => {})) {
      if (!layout) layout = { columns: columnsOf(cells), width: cells.length };
      else if (cells.some((cell) => cell.trim())) yield houseOf(cells, line, layout);
      if (!layout.columns) throw faultAt(line, 'the heading has a stray quotation mark.');
    }
  } catch (error) {
    throw error instanceof CsvError
      ? faultAt(line + 1, 'a quotation mark is not closed, or the line is too long.')
      : error;
  } finally {
    stream.destroy();
  }
}
