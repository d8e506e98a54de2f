import { isSerial, normaliseSerial } from './serials.js';
import { plainText } from './text.js';

const SERIAL_LABEL =
  /\b(?:S\s?[/.]\s?N|SN|SERIAL(?:\s?(?:NUMBER|NO|NR))?|METER\s?(?:NUMBER|NO|NR|ID))(?![A-Z])[\s.:#]*/;

// What else a face shows in digits: the display, ratings, standards, and values with a label of their own.
const OTHER_TEXT = new RegExp(
  [
    /\b\d+(?:[.,]\d+)?\s?(?:IMP|KWH|HZ)\b/,
    /\b(?:\dX)?\d{3}(?:[/-]\d{3})?\s?V(?:AC)?\b/,
    /\b\d{1,2}(?:[.,]\d+)?\s?\(\d+\)\s?A?/,
    /\b(?:IEC|EN|ISO|BS|SANS)\s?\d{4,5}\b[\d-]*/,
    /\b(?:MODEL|TYPE|SGC|YEAR|BATCH|LOT|TEL)\b(?:\s?NO\b)?[\s.:]*\S+/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const hasDigit = (text) => /\d/.test(text);
const isYear = (word) => /^(19|20)\d\d$/.test(word);

/** Stretches of text that only spaces and hyphens interrupt, each as its words. A hyphen binds a word. */
const phrasesOf = (text) =>
  text
    .replace(OTHER_TEXT, '|')
    .split(/[^A-Z0-9\s-]+/)
    .map((phrase) => phrase.split(/\s+/).map(normaliseSerial).filter(Boolean))
    // A year beside an unbroken serial is not one of its groups.
    .map((words) => (words.some((word) => word.length >= 8) ? words.filter((word) => !isYear(word)) : words));

/** Whether some words spell `serial`, with no digits beside them that would make it part of a longer number. */
function spells(words, serial) {
  const continues = (word = '') => hasDigit(word) && word !== serial;
  return words.some((_, start) => {
    let [text, end] = ['', start];
    while (end < words.length && text.length < serial.length) text += words[end++];
    return text === serial && !continues(words[start - 1]) && !continues(words[end]);
  });
}

const numbersIn = (words) =>
  words
    .map((word) => (hasDigit(word) ? word : ' '))
    .join('')
    .split(' ');

/** The serial after a label, on the label's line or the next. */
function labelled(line, nextLine = '') {
  const [, rest] = line.split(SERIAL_LABEL);
  if (rest === undefined) return '';
  const [[first = '', ...others]] = phrasesOf(rest || nextLine);
  return hasDigit(first) || first.length <= 3 ? first + numbersIn(others)[0] : '';
}

const distinctSerials = (texts) => [...new Set(texts.filter((text) => isSerial(text) && hasDigit(text)))];

/**
 * The serial among the lines that text recognition read from a meter's face, or null. `expectedSerial` only
 * helps to choose among what was read: no character is ever corrected towards it.
 */
export function findSerialOnFace(lines, expectedSerial) {
  const expected = normaliseSerial(expectedSerial);
  const texts = lines.map((line) => plainText(line).toUpperCase());
  const phrases = texts.flatMap((text) => [text, ...text.split(SERIAL_LABEL)]).flatMap(phrasesOf);
  if (isSerial(expected) && phrases.some((words) => spells(words, expected))) return expected;

  const afterLabels = distinctSerials(texts.map((text, index) => labelled(text, texts[index + 1])));
  const others = afterLabels.length
    ? afterLabels
    : distinctSerials(phrases.flatMap(numbersIn)).filter(({ length }) => length === expected.length);
  return others.length === 1 ? others[0] : null;
}
