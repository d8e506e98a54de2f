import { expect, test } from 'vitest';
import { findSerialOnFace } from './index.js';

const SERIAL = '04123456784';
const FACE = [
  'VOLTAIC WORKS',
  'Model VW100-2B',
  '230V 50Hz 5(60)A',
  '1000 imp/kWh',
  'IEC 62055-31',
  '000123.4 kWh',
  '2026',
];
const read = (lines, expected = SERIAL) => findSerialOnFace([...FACE, ...lines], expected);

test.each([
  [['04123456784']],
  [['04 1234 5678 4']],
  [['04-1234-5678-4']],
  [['S/N: 04 1234 5678 4']],
  [['SN04123456784']],
  [['Meter No.', '04 1234 5678 4']],
  [['*04123456784*']],
  [['04123456784 2026']],
  [['230 V 04 1234 5678 4 50 Hz']],
  [['600727041234567843', 'No. 04 1234 5678 4 Made in Lagos']],
])('finds the serial in %j', (lines) => expect(read(lines)).toBe(SERIAL));

test.each([
  ['ab 12-3456 c', 'AB123456C'],
  ['SN123456', 'SN123456'],
])('finds a serial with letters in %j', (line, serial) => expect(read([line], serial)).toBe(serial));

test.each([
  [[]],
  [['600727041234567843']],
  [['04 1234 5678 4 9']],
  [['60 04 1234 5678 4']],
  [['04 1234', '5678 4']],
  [['04999999991', '04999999992']],
])('gives nothing for %j', (lines) => expect(read(lines)).toBeNull());

test.each([
  [['04 9999 9999 1'], '04999999991'],
  [['O4123456784'], 'O4123456784'],
  [['Serial No: XK 778899'], 'XK778899'],
  [['S/N', '77889900', '04999999991'], '77889900'],
  [['S/N 041234567849'], '041234567849'],
])('gives the other serial that %j shows', (lines, serial) => expect(read(lines)).toBe(serial));

test('takes neither the model nor a standard for a serial of the same length', () => {
  expect(read([], '1234567')).toBeNull();
});
