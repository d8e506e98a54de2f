import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readSerialList } from './index.js';

const [A, B, C] = ['04123456784', '04123456792', '04123456800'];
const clean = (serials) => ({ serials, duplicates: [], problems: [] });

describe('gives the clean result for', () => {
  test.each([
    ['one a line', `${A}\n${B}\n${C}\n`],
    ['mixed line ends, a BOM and blank rows', `\uFEFF${A}\r\n\r\n${B}\r${C}\u2028 \n`],
    ['a single line', `${A}, ${B};\t${C}.`],
    ['a single line after its label', `Serial numbers: ${A}, ${B}, ${C}`],
    ['a single line after its heading', `Serial,${A},${B},${C}`],
    ['a single line in an e-mail', `Hi Sade,\n\n${A}, ${B}, ${C}\n\nThanks,\nMusa`],
    ['spaces and hyphens', `04 1234 5678 4\n04-1234-5679-2\n04\u00A01234\u00A05680\u00A00`],
    ['quotes and Excel’s text marks', `"${A}"\n="${B}"\n'${C}`],
    ['Excel’s text marks in a saved file', `No,Serial\n1,"=""${A}"""\n2,="${B}"\n3,“${C}”`],
    ['empty cells', `,Serial,,\n,${A},,\n,,,\n${B},,\n,,${C}`],
    ['a heading that could pass for a serial', `SERIALS\n${A}\n${B}\n${C}`],
    ['an unknown heading', `Barcode\n${A}\n${B}\n${C}`],
    ['titles', `Batch 42\n2026-01-06\n6 January 2026\nPO 4500012345\n${A}\n${B}\n${C}`],
    ['any title above a heading', `VW-2026-01\n"Urgent" list\n\nMeter No.\tModel\n${A}\tVW1000\n${B}\t\n${C}\tVW1000`],
    ['row numbers', `1. ${A}\n2) ${B}\n(3)\t${C}`],
    ['bare row numbers', `1 04 1234 5678 4\n2 ${B}\n3 - ${C}`],
    ['bullets in a quoted mail', `> • ${A}\n> - ${B}\n> *\t${C}`],
    ['S/N over the row numbers', `S/N;Meter;Seal\n1;${A};SL000001\n2;${B};SL000002\n3;${C};SL000003`],
    ['“Serial No” over the row numbers', `Serial No\tMeter No\n1\t${A}\n2\t${B}\n3\t${C}`],
    ['a comma in another column', `Maker\tSerial\nVoltaic, Inc\t${A}\nTotal Energies\t${B}\n"Two\nlines"\t${C}`],
    ['a repeated heading', `No,Serial\n1,${A}\n2,${B}\nNo,Serial\n3,${C}`],
    ['a total', `${A}\n${B}\n${C}\nTotal 3`],
    ['a count', `3 meters\n${A}\n${B}\n${C}\n3`],
    ['a sum in the serial column', `No,Serial\n1,${A}\n2,${B}\n3,${C}\nTotal,123703703760`],
    ['cartons', `Carton 1\n${A}\n${B}\nSubtotal: 2\nCarton 2\n${C}`],
    [
      'a signature',
      `${A}\n${B}\n${C}\n\nKind regards\nMusa Foreman\nTel: 0803 123 4567\n+234 803 123 4567\nm1@x.example`,
    ],
  ])('%s', (_, text) => expect(readSerialList(text)).toEqual(clean([A, B, C])));
});

describe('refuses, with line and cause,', () => {
  test.each([
    ['an exponent', `Serial\n${A}\n4.51235E+10`, 3, /shortened/],
    ['an exponent with a decimal comma', `${A}\n4,51235E+10`, 2, /shortened/],
    ['a decimal', `4123456784.0`, 1, /as a number/],
    ['a short serial', `${A}\n\n04123`, 3, /6 to 20/],
    ['two serials with a space between', `123456 123457`, 1, /several serials/],
    ['two spaced serials', `12 3455\n12 3456 12 3457`, 2, /several serials/],
    ['two serials in one cell', `No,Serial\n1,"123 456\n123 457"`, 2, /several serials/],
    ['a range', `123456-123460`, 1, /range/],
    ['columns without a heading', `${A},VW1000\n${B},VW1000`, 1, /columns/],
    ['one row under an unknown heading', `Device,Kind\n${A},VW1000`, 2, /columns/],
    ['columns set apart by a space', `${A} VW100`, 1, /not only a serial/],
    ['two serial columns', `Serial,Meter No\n${A},${B}`, 1, /which of these columns/],
    ['shifted columns', `Maker,Serial\nVoltaic,Works1,${A}`, 2, /more cells/],
    ['an open quote', `No,Serial\n1,${A}\n2,"${B}\n3,${C}`, 3, /quotation mark/],
    ['a word in the serial column', `No,Note,Serial\n1,"a\nb",${A}\n2,,pending`, 4, /not look like/],
    ['a word among the serials', `${A}\nmissing\n${B}`, 2, /not look like/],
    ['a serial inside a sentence', `Please also add ${A} to these\n${B}`, 1, /among these words/],
    ['a serial above the heading', `${A}\nSerial\n${B}`, 1, /above the heading/],
    ['what may be a title', `Voltaic 2026\n${A}`, 1, /title/],
    ['a word before each serial', `Serial ${A}\nSerial ${B}`, 1, /not only a serial/],
    ['serials on the title’s line', `Batch 42, ${A}, ${B}`, 1, /among these words/],
    ['what may be a reference', `VW-2026-01\n${A}\n${B}`, 1, /title/],
    ['what may be a row number', `7 ${A}`, 1, /row number/],
    ['row numbers with gaps', `1 04 1234 5678 4\n3 04 1234 5679 2`, 1, /row number/],
    ['what may be a phone number', `${A}\nRegards\nMusa\n0803 123 4567`, 4, /phone number/],
  ])('%s', (_, text, line, cause) => {
    expect(readSerialList(text).problems[0]).toMatchObject({ line, cause: expect.stringMatching(cause) });
  });
});

test.each([
  ['ab 12-3456\nmtr-000001\nMETER0002\nSN 123456', ['AB123456', 'MTR000001', 'METER0002', 'SN123456']],
  ['METER-0001\nMETER-0002', ['METER0001', 'METER0002']],
  ['Serial\nABCDEF\nABCDEG', ['ABCDEF', 'ABCDEG']],
  ['Serial\n\n', []],
])('reads %j', (text, serials) => expect(readSerialList(text)).toEqual(clean(serials)));

test('lists duplicates however they are written', () => {
  expect(readSerialList(`${A}\n${B}\n04 1234 5678 4`)).toEqual({ ...clean([A, B]), duplicates: [A] });
});

test('takes an array item by item, with no guessing at headings', () => {
  expect(readSerialList(['abcdef', '', '04 1234 5678 4', `${B},${C}`])).toMatchObject({
    serials: ['ABCDEF', A],
    problems: [{ line: 4, value: `${B},${C}` }],
  });
});

describe('for generated lists', () => {
  const options = { seed: 20260106, numRuns: 1000 };
  const serials = fc
    .constantFrom(/^0\d{10}$/, /^[1-9]\d{5}$/, /^[A-H]{2}\d{6}$/, /^\d{20}$/)
    .chain((pattern) => fc.uniqueArray(fc.stringMatching(pattern), { minLength: 1, maxLength: 12 }));
  const dress = fc.constantFrom(
    (serial) => serial,
    (serial) => ` ${serial.toLowerCase()} `,
    (serial) => `"${serial}"`,
    (serial) => `="${serial}"`,
    (serial) => `'${serial}`,
  );
  const layout = fc.constantFrom(
    (cells) => cells,
    (cells) => [cells.join(', ')],
    (cells) => ['Serial number', ...cells],
    (cells) => cells.map((cell, index) => `${index + 1}. ${cell}`),
    ...['\t', ';', ','].map((gap) => (cells) => [
      ['S/N', 'Meter serial', 'Model'].join(gap),
      ...cells.map((cell, index) => [index + 1, cell, 'VW1000'].join(gap)),
    ]),
  );
  const title = fc.subarray(['Hello,', 'Batch 42', 'Delivery of 6 January 2026', '']);
  const ending = fc.subarray(['', 'Total: 12', 'Regards,', 'Musa Foreman']);
  const lineEnd = fc.constantFrom('\n', '\r\n', '\r', '\n\n');

  test('layout, dress and surrounding words make no difference', () => {
    fc.assert(
      fc.property(serials, dress, layout, title, ending, lineEnd, (list, dressed, laidOut, above, below, end) => {
        expect(readSerialList([...above, ...laidOut(list.map(dressed)), ...below].join(end))).toEqual(clean(list));
      }),
      options,
    );
  });

  test('whatever stands between serials, they are read exactly or the list is refused', () => {
    const gaps = fc.array(fc.constantFrom(' ', '  ', '\n', ',', '\t', '/', '-', ' - ', ' and ', '"', '\nSerial\n'), {
      minLength: 12,
    });
    fc.assert(
      fc.property(serials, gaps, (list, between) => {
        const read = readSerialList(list.map((serial, index) => (index ? between[index] : '') + serial).join(''));
        if (!read.problems.length) expect(read).toEqual(clean(list));
      }),
      options,
    );
  });
});
