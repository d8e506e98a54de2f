import { expect, test } from 'vitest';
import { duplicateLines, reviewSerialList } from './index.js';

const [A, B, C] = ['04123456784', '04123456792', '04123456800'];

test.each([
  ['a lost zero', `${A}\n4510000002\n${B}`, 2, /10 characters, where others have 11/],
  ['a lost zero beside one other', `4510000002\n${A}`, 1, /10 characters/],
  ['a digit too many', `${A}\n${B}\n${C}1`, 3, /12 characters/],
  ['an O for a 0', `0452000O002\n${A}`, 1, /Character 8 is a letter/],
  ['a 0 for an O', 'VO123456\nVO123457\nV0123458', 3, /Character 2 is a digit/],
  ['a last line of letters', `${A}\n${B}\nABCDEFGH`, 3, /left out/],
  ['a last line of grouped letters', `${A}\n${B}\nabcd efgh\nRegards\nMusa Foreman`, 3, /left out/],
  ['a first line of letters', `ABCDEFGH\n${A}`, 1, /left out/],
])('%s is a doubt, and no refusal', (_, text, line, cause) => {
  expect(reviewSerialList(text)).toMatchObject({
    problems: [],
    doubts: [{ line, cause: expect.stringMatching(cause) }],
  });
});

test.each([
  `Hi Sade,\nSerial\n${A}\n${B}\nTotal 2\nRegards\nMusa Foreman`,
  'A1B2C3D4\n9F8E7D66\n11AA22BB',
  'ABCDEF\nABCDEG',
  '',
])('%j raises no doubt', (text) => expect(reviewSerialList(text).doubts).toEqual([]));

test('every duplicate is given with its line and cause', () => {
  expect(duplicateLines(reviewSerialList(`Serial\n${A}\n${B}\n\n${A}\n${C}\n${B}`), new Set([B]))).toEqual([
    { line: 3, value: B, cause: 'Already registered.' },
    { line: 5, value: A, cause: 'Also on line 2.' },
    { line: 7, value: B, cause: 'Already registered.' },
  ]);
});
