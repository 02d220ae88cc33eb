import { addCalendarDays, parseCalendarDate } from '@mesura/domain/dates';
import { formatFieldName, IMPORT_FIELDS } from '@mesura/domain/imports';
import { format } from 'date-fns';
import { enUS, es } from 'date-fns/locale';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseImportFile } from '../tasks';
import { parseDate } from './dates';
import { recognizeHeader } from './headers';

const REFERENCE_DATE = parseCalendarDate('2027-01-01');

function parseBytes(bytes) {
  return parseImportFile({ bytes, options: {}, nutritionistId: 'practice', today: '2027-01-01', language: 'en' });
}

test.each([
  '2024-09-23',
  '2024/9/23',
  '2024-09-23T23:30:00-06:00',
  '23/09/2024',
  '23.9.24',
  '9/23/2024 8:30 PM',
  '23-Sep-24',
  '23 sept. 2024',
  'September 23rd, 2024',
  'lunes, 23 de septiembre de 2024',
  '20240923',
  '45558',
])('%s is 23 September 2024', (text) => {
  expect(parseDate(text, REFERENCE_DATE)).toMatchObject({ kind: 'date', date: '2024-09-23' });
});

test.each(['1985', '23/09', 'Sep 2024', '31/02/2024', '23/09/202', '23/09/2', 'yesterday'])(
  '%s is not a date',
  (text) => {
    expect(parseDate(text, REFERENCE_DATE)).toEqual({ kind: 'invalid' });
  },
);

test('a formatted date is parsed back to the same day', () => {
  const patterns = fc.constantFrom('yyyy-MM-dd', 'd/M/yyyy', 'dd.MM.yyyy', 'd MMM yyyy', 'MMMM d, yyyy', 'PPPP');
  fc.assert(
    fc.property(fc.nat(40_000), patterns, fc.constantFrom(enUS, es), (dayCount, pattern, locale) => {
      const date = addCalendarDays('1920-01-01', dayCount);
      const parsed = parseDate(format(parseCalendarDate(date), pattern, { locale }), REFERENCE_DATE);
      expect(parsed.date ?? parsed.dayFirst).toBe(date);
    }),
  );
});

test.each(['en', 'es'])('the name of each field in %s is recognized as that field', (language) => {
  const fields = IMPORT_FIELDS.map((field) => recognizeHeader(formatFieldName(field, language))?.field);
  expect(fields).toEqual(IMPORT_FIELDS);
});

test.each(['Target weight', 'Weight (st)', 'Waist (mm)', 'Visceral fat', 'Peso ideal', 'Weight (%)'])(
  'the header %s is not recognized',
  (header) => {
    expect(recognizeHeader(header)).toBeNull();
  },
);

test('arbitrary bytes give a refusal or a parsed file', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'PK\x03\x04', 'Name,Date,Weight\n'),
      fc.uint8Array(),
      async (prefix, bytes) => {
        const result = await parseBytes(Buffer.concat([Buffer.from(prefix), bytes]));
        expect(result.refusal ?? result.people).toBeDefined();
      },
    ),
  );
});

test('every row with a weight becomes a reading or a problem', async () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('Ana', 'ANA', 'Tom', ''),
    fc.constantFrom('a@mesura.test', 'b@mesura.test', 'invalid', ''),
    fc.constantFrom('2024-03-01', '03/04/2024', '13/04/2024', '2099-01-01', '--', ''),
    fc.constantFrom('70', '"70,5"', '999', 'heavy'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      const { people, log } = await parseBytes(Buffer.from(['Name,Email,Date,Weight', ...rows].join('\n')));
      const readingRows = people.flatMap(({ readings }) => readings.map(({ rowNumber }) => rowNumber));
      expect(new Set([...readingRows, ...log.problems.map(({ row }) => row)]).size).toBe(rows.length);
    }),
  );
});
