// Imported and typed addresses both pass through here, so a change needs the address files imported again.

import { plainText } from '#rules';

const spellings = (table) =>
  table
    .split(/,\s*/)
    .map((entry) => entry.split(' '))
    .flatMap(([short, ...others]) => [short, ...others].map((word) => [word, short]));

const TYPES = spellings(
  `ST STREET STR, AVE AVENUE AV, RD ROAD, DR DRIVE, LN LANE, BLVD BOULEVARD, CT COURT, PL PLACE, PLZ PLAZA, SQ SQUARE,
   TER TERRACE TCE, CL CLOSE, CRES CRESCENT, CIR CIRCLE, HWY HIGHWAY, PKWY PARKWAY, EXPY EXPRESSWAY, ALY ALLEY,
   TRL TRAIL, GDNS GARDENS, PDE PARADE, WAY WY, PARK, LOOP, ROW, WALK, MEWS`,
);
const OTHER_WORDS = spellings(
  `ST SAINT, DR DOCTOR, MT MOUNT, FT FORT, JR JUNIOR, 1ST FIRST, 2ND SECOND, 3RD THIRD, 4TH FOURTH, 5TH FIFTH, 6TH SIXTH,
   7TH SEVENTH, 8TH EIGHTH, 9TH NINTH, 10TH TENTH, 11TH ELEVENTH, 12TH TWELFTH`,
);
const SHORT = new Map([...TYPES, ...OTHER_WORDS]);
const DIRECTIONS = new Map(
  spellings('N NORTH, S SOUTH, E EAST, W WEST, NE NORTHEAST, NW NORTHWEST, SE SOUTHEAST, SW SOUTHWEST'),
);

export const STREET_TYPES = new Set(TYPES.map(([, short]) => short));
export const isDirection = (word) => DIRECTIONS.has(word);
export const qualifiesStreet = (word) => STREET_TYPES.has(word) || isDirection(word);

/** Upper case, without accents or apostrophes, and with one kind of hyphen. */
export const fold = (text) =>
  plainText(text)
    .replace('½', ' ½')
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\p{M}'’`]/gu, '')
    .replace('⁄', '/');

/** The words of a text in one spelling. `27-29` and `4/27` stay one word, so neither is taken for house 27. */
export function wordsOf(text) {
  const plain = fold(text)
    .replace(/\b(\d{5})-\d{4}\b/g, '$1')
    .replace(/\b([NS])\.([EW])\b/g, '$1$2')
    .replace(/(\d)-(?=[A-Z]\b)/g, '$1')
    .replace(/\bMC /g, 'MC')
    .replace(/STRASSE\b/g, 'STR');
  const words = plain.match(/(?:\d+[A-Z]?[-/](?=\d))*[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => SHORT.get(word) ?? word.replace(/^0+(?=\d)/, ''));
}

export const nameOf = (text) => wordsOf(text).join(' ');

/** Shortens directions, except one that is the name itself: E Street is not East Street. */
export function streetOf(words) {
  const name = words.every(qualifiesStreet) ? words.findIndex(isDirection) : -1;
  return words.map((word, index) => (index === name ? word : (DIRECTIONS.get(word) ?? word))).join(' ');
}

export const houseNumberOf = (text) => nameOf(text).replace(/ (?=[A-Z]$)/, '');

/** Where `name` stands in `words`, spaced in any way, as `[start, end]`; or null. */
function spanOf(words, name) {
  if (!words.some((word) => name.startsWith(word[0]))) return null;
  const wanted = name.replaceAll(' ', '');
  for (let start = 0; start < words.length; start += 1) {
    let [text, end] = ['', start];
    while (end < words.length && text.length < wanted.length) text += words[end++];
    if (text === wanted) return [start, end];
  }
  return null;
}

export const mentions = (words, name) => spanOf(words, name) !== null;

/** The words that remain once each of `names` has been struck out, at most once. */
export const without = (words, names) =>
  names.reduce((rest, name) => {
    const span = spanOf(rest, name);
    return span ? rest.toSpliced(span[0], span[1] - span[0]) : rest;
  }, words);
