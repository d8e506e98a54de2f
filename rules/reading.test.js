import { expect, test } from 'vitest';
import { readReading } from './reading.js';

test.each([
  ['0', 0],
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 00042 kWh ', 42],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['1234.567', 1234.567],
  ['1 234', 1234],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1234567],
])('%j reads as %d', (typed, value) => {
  expect(readReading(typed)).toEqual({ value });
});

test.each([
  ['even if it is 0', ['', '  ', 'kWh']],
  ['two ways', ['1,234', '123.456']],
  ['must be a number', ['-1', '1e3', '0x10', '1.2.3', '1,234,5', '12 5', '.', 'ten']],
])('what cannot be read says “%s”', (words, typings) => {
  for (const typed of typings) expect(readReading(typed), typed).toEqual({ problem: expect.stringContaining(words) });
});
