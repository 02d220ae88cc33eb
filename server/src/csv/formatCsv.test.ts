import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCsv } from './formatCsv';
import { parseCsv } from './testing/parseCsv';

test.each(['=1+1', '+34 600', '-2 kg', '@SUM(A1)'])('the text %s cannot start a formula', (text) => {
  expect(formatCsv([[text]], 'comma')).toBe(`'${text}\r\n`);
});

test.each([
  ['comma', '-1.5,70.5,,0\r\n'],
  ['semicolon', '-1,5;70,5;;0\r\n'],
])('numbers stay numbers with a %s', (separator, expectedLine) => {
  expect(formatCsv([[-1.5, 70.5, null, 0]], separator)).toBe(expectedLine);
});

test("text with the other region's separator is quoted", () => {
  expect(formatCsv([['a;=1+1']], 'comma')).toBe('"a;=1+1"\r\n');
});

test.each([
  ['comma', ','],
  ['semicolon', ';'],
])('any text stays in one cell with a %s', (separator, delimiter) => {
  const texts = fc.string({ unit: fc.constantFrom(...'añ ",;\t\r\n') }).map((text) => `a${text}`);
  fc.assert(
    fc.property(fc.array(texts, { minLength: 1 }), (row) => {
      expect(parseCsv(Buffer.from(formatCsv([row], separator)), { delimiter })).toEqual([row]);
    }),
  );
});
