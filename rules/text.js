const INVISIBLE_RUN = /(\P{Default_Ignorable_Code_Point}?)(\p{Default_Ignorable_Code_Point}+)/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// Joiners and variation selectors change how Persian, Indic and other letters, and emoji, are drawn.
const SHAPER = /[\u200C\u200D]|\p{Variation_Selector}/gu;
const SHAPEABLE = /(?!\p{Script=Latin})[\p{L}\p{M}\p{So}\p{Emoji_Modifier}]/u;
const DIGIT = /\p{Nd}/u;
const ARABIC_MARKS = { '٫': '.', '٬': "'", '،': ',', '؛': ';' };
const FULL_WIDTH_OFFSET = 0xfee0;

/** Unicode lays out each script's digits from 0 to 9, and some such rows follow one another. */
function plainDigit(digit) {
  const code = digit.codePointAt(0);
  let rowStart = code;
  while (DIGIT.test(String.fromCodePoint(rowStart - 1))) rowStart -= 1;
  return String((code - rowStart) % 10);
}

const withoutStrayMarks = (_, before, marks) =>
  before + (SHAPEABLE.test(before) ? (marks.match(SHAPER) ?? []).join('') : '');

const plainCharacters = (text) =>
  text
    .replace(INVISIBLE_RUN, withoutStrayMarks)
    .replace(/[\p{Zs}\u2800]/gu, ' ')
    .replace(/[\u2010-\u2012\u2212\uFE63]/g, '-')
    .replace(/(?![0-9])\p{Nd}/gu, plainDigit)
    .normalize('NFC');

/** Words as they are stored: a name, an address or a note. */
export const cleanText = (text) => plainCharacters(text).trim();

/** Text that is about to be read as numbers or identifiers. It is not trimmed, so a list keeps its line numbers. */
export const plainText = (text) =>
  plainCharacters(text.replace(INVISIBLE, ''))
    .replace(/[\uFF01-\uFF5E]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u2013-\u2015]/g, '-')
    .replace(/[٫٬،؛]/g, (mark) => ARABIC_MARKS[mark]);

/** An identifier without the spaces and hyphens that group its characters. */
export const ungrouped = (text) => plainText(text).replace(/[\s-]/g, '');

/** Text for searching and comparing: “Adébáyọ̀  O’Neil” is “adebayo o'neil”. */
export const foldText = (text) =>
  plainText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
