import { fold, isDirection, STREET_TYPES, streetOf, wordsOf } from './words.js';

const LONGEST_STREET = 8;
const MOST_WORDS = 30;

const UNIT =
  /(?:\b(?:APT|APARTMENT|UNIT|FLAT|SUITE|STE|ROOM|RM|FLOOR)\b[\s.#]*(?:NO\b[\s.]*)?|#\s*)([A-Z]?-?\d+-?[A-Z]?|[A-Z])\b/g;
const FLOOR = /\b(?:\d+(?:ST|ND|RD|TH)|GROUND|FIRST|SECOND|THIRD|TOP) FLOOR\b/g;
const NUMBER_LABEL = /^\s*(?:NO\b\.?|NUMBER\b|#)\s*(?=\d+[A-Z]?,?\s+[A-Z])/;

const isHouseNumber = (word = '') => /^\d+[A-Z]?(?:[-/]\d+[A-Z]?)*$/.test(word);

/** The ways to take a house number from the street's part of an address. */
function numberings(words) {
  const [first, second = '', ...others] = words;
  if (!isHouseNumber(first)) {
    const at = words.findIndex(isHouseNumber);
    const numberLast = at > 0 && { number: words[at], words: words.toSpliced(at, 1), length: at };
    return [{ number: null, words }, ...(numberLast ? [numberLast] : [])];
  }
  if (/^\d\/\d$/.test(second)) return [{ number: `${first} ${second}`, words: others }];
  const lettered = /^[A-Z]$/.test(second) && !isDirection(second) && { number: first + second, words: others };
  return [{ number: first, words: words.slice(1) }, ...(lettered ? [lettered] : [])];
}

/** The street may end after any word, and may have been typed without its “Street” or “Avenue”. */
function readingsOf({ number, words, length }, elsewhere) {
  const lengths = length ? [length] : words.slice(0, LONGEST_STREET).map((_, index) => index + 1);
  return lengths.flatMap((end) => {
    const name = words.slice(0, end);
    const reading = { number, runsOn: words.slice(end), rest: [...words.slice(end), ...elsewhere] };
    const typed = { ...reading, street: streetOf(name), completed: false };
    if (end > 1 && STREET_TYPES.has(name.at(-1))) return [typed];
    return [
      typed,
      ...[...STREET_TYPES].map((type) => ({ ...reading, street: streetOf([...name, type]), completed: true })),
    ];
  });
}

/** The words of a street's part that may name a town: those after the street, or all where it is no street. */
function afterStreet(words) {
  const type = words.findIndex((word, index) => index > 0 && STREET_TYPES.has(word));
  if (!isHouseNumber(words[0])) return words;
  return type < 0 ? [] : words.slice(type + 1);
}

/**
 * Takes a typed address apart. Each of `readings` is a `street` and `number` that it may mean, with the `rest` of
 * its words, of which `runsOn` follow the street with no comma. `townParts` are the parts that may name a town.
 */
export function parseAddress(address) {
  const text = fold(address).replace(NUMBER_LABEL, '').replace(FLOOR, ',');
  const unit = [...text.matchAll(UNIT)][0]?.[1];
  const parts = text
    .replace(UNIT, ',')
    .replace(/^([\s,]*\d+[A-Z]?)\s*,/, '$1 ')
    .split(/[,;\n]/)
    .map(wordsOf)
    .filter((words) => words.length);
  if (!parts.length || parts.flat().length > MOST_WORDS) return { readings: [], townParts: [] };

  const numbered = parts.findIndex(([first, ...others]) => isHouseNumber(first) && others.length);
  // In “Hauptstraße 5, 10115 Berlin” the second number is a postcode.
  const at = parts[0].some(isHouseNumber) ? 0 : Math.max(numbered, 0);
  const elsewhere = parts.toSpliced(at, 1).flat();
  return {
    unit,
    readings: numberings(parts[at]).flatMap((numbering) => readingsOf(numbering, elsewhere)),
    townParts: parts.with(at, afterStreet(parts[at])),
  };
}
