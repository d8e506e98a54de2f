import { describe, expect, test } from 'vitest';
import {
  cleanText,
  fields,
  findSerialOnFace,
  foldText,
  inputs,
  readReading,
  readSerialList,
  withoutSeparators,
} from './index.js';

const SERIAL = '04123456784';
const MARKS = [...'\u200B\u200C\u200D\u200E\u200F\u202A\u202C\u202E\u2060\u2066\u2069\uFEFF\u00AD\u061C\u3164\uFE0F'];
const SCRIPTS = Intl.supportedValuesOf('numberingSystem').filter((system) => system !== 'hanidec');
const inScript = (numberingSystem, text) =>
  text.replace(/\d/g, (digit) => new Intl.NumberFormat('en', { numberingSystem }).format(digit));
const invite = (change) => inputs.invite.safeParse({ displayName: 'Ada', email: 'ada@firm.example', ...change });

test.each(MARKS.map((mark) => [mark.codePointAt(0).toString(16), mark]))('U+%s makes no difference', (_, mark) => {
  const marked = (text) => mark + text.slice(0, 2) + mark + text.slice(2) + mark;
  expect(fields.serial.parse(marked(SERIAL))).toBe(SERIAL);
  expect(fields.code.parse(marked('1234 5678'))).toBe('12345678');
  expect(readReading(marked('12.5'))).toEqual({ value: 12.5 });
  expect(withoutSeparators(marked('AC-12'))).toBe('AC12');
  expect(findSerialOnFace([marked(SERIAL)], SERIAL)).toBe(SERIAL);
  expect(readSerialList(['Serial', SERIAL].map(marked).join('\n')).serials).toEqual([SERIAL]);
  const person = { displayName: 'Ada Obi', email: 'ada@firm.example', phone: '+234 803 555-0101' };
  const typed = Object.fromEntries(Object.entries(person).map(([name, text]) => [name, marked(text)]));
  expect(invite(typed).data).toMatchObject(person);
  expect(invite({ displayName: `${mark} ${mark}` }).error.issues[0].message).toBe('Enter the name.');
});

test('the digits of every script are read', () => {
  for (const script of SCRIPTS) {
    const typed = (text) => inScript(script, text);
    expect(cleanText(typed('0123456789')), script).toBe('0123456789');
    expect(readReading(typed('12.5'))).toEqual({ value: 12.5 });
    expect(readSerialList([typed(SERIAL)]).serials).toEqual([SERIAL]);
    expect(findSerialOnFace([`S/N ${typed(SERIAL)}`], '')).toBe(SERIAL);
    expect(invite({ phone: typed('0803 555') }).data.phone).toBe('0803 555');
  }
});

test.each([
  ['١٢٫٥', 12.5],
  ['١٬٢٣٤', 1234],
  ['１２．５', 12.5],
  ['1\u202F234,5', 1234.5],
  ['12²', undefined],
])('the reading %s is %s', (typed, value) => expect(readReading(typed).value).toBe(value));

test.each([...'\u00A0\u2009\u202F\u3000\u2010\u2011\u2013\u2212\uFF0D'])(
  'the separator %j is an ordinary one',
  (gap) => {
    expect(fields.serial.parse(`04${gap}123456784`)).toBe(SERIAL);
    expect(invite({ phone: `\u202A+234 803 555${gap}0101\u202C` }).data.phone).toMatch(/^\+234 803 555[ -]0101$/);
  },
);

test.each(['علی\u200Cرضا', 'ශ්\u200Dරී', 'അവന്\u200D', '👩🏽\u200D🔧', 'Adébáyọ̀', 'Gate — ring twice\nthen wait'])(
  '%j is kept as it is',
  (text) => expect(cleanText(text)).toBe(text),
);

test('folding leaves only what a search should compare', () => {
  expect(foldText('\u200E Adébáyọ̀\u00A0 O’Neil\u2011İz ٣ ')).toBe("adebayo o'neil-iz 3");
  expect(foldText('علی\u200Cرضا')).toBe(foldText('علیرضا'));
});

test.each(['(((((', '-----', '+', '12 3 4', 'call me', '08035550101 08055550102'])('%j is no phone number', (phone) =>
  expect(invite({ phone }).success).toBe(false),
);

describe('an e-mail address', () => {
  test.each([
    'Ada Obi <ada@firm.example>',
    '"Obi, Ada" <ADA@firm.example>;',
    '<ada@firm.example>',
    'mailto:ada@firm.example',
    '"ada@firm.example" <ada@firm.example>',
  ])('is found in %s', (email) =>
    expect([invite({ email }).data.email, fields.email.parse(email)]).toEqual(['ada@firm.example', 'ada@firm.example']),
  );

  test.each([
    'ab@gmail',
    'ab@gmail.',
    'ab@gmail.c',
    'a@x.example, Bo <b@x.example>',
    'A <a@x.example>, B <b@x.example>',
  ])('is not stored as %s', (email) => {
    expect(invite({ email }).success).toBe(false);
    expect(inputs.userChange.safeParse({ email }).success).toBe(false);
  });

  test('without a dotted domain still signs in', () =>
    expect(fields.email.parse('\u200BOps@localhost ')).toBe('ops@localhost'));
});

test('0, 0 is no position, but the equator and the meridian are', () => {
  const start = (location) => inputs.transition.parse({ to: 'in_progress', expectedVersion: 1, location }).location;
  expect([start({ lat: 0, lng: 0 }), start({ lat: 0, lng: 3 }), start()]).toEqual([
    null,
    { lat: 0, lng: 3 },
    undefined,
  ]);
  const record = {
    ...{ name: 'Ada', accountNo: '1', address: '1 Road', meterSerial: SERIAL, confirmedSerial: SERIAL },
    ...{ expectedVersion: 1, reading: 0, sealNo: 'S', accuracyM: 5, capturedAt: '2027-01-01T00:00:00Z' },
  };
  for (const input of [inputs.customer, inputs.installation]) {
    expect(input.safeParse({ ...record, lat: 0, lng: 0 }).error.issues).toMatchObject([{ path: ['lat'] }]);
    expect(input.safeParse({ ...record, lat: 5, lng: 0 }).success).toBe(true);
  }
});
