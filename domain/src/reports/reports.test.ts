import { describe, expect, test } from 'vitest';
import { validateInput } from '../validation';
import { getCsvSeparator, getPaperSize, getPresetRange, reportQuerySchema, SHARED_SECTIONS } from '.';

test.each([
  ['last30Days', '2027-03-30', '2027-03-01'],
  ['last3Months', '2027-05-31', '2027-03-01'],
  ['last12Months', '2028-02-29', '2027-03-01'],
])('the preset %s on %s starts on %s', (preset, today, expectedFrom) => {
  expect(getPresetRange(preset, today)).toEqual({ from: expectedFrom, to: today });
});

test.each([
  ['es-ES', 'semicolon'],
  ['es-AR', 'semicolon'],
  ['es-MX', 'comma'],
  ['en-GB', 'comma'],
])('Excel in %s expects a %s', (locale, expectedSeparator) => {
  expect(getCsvSeparator(locale)).toBe(expectedSeparator);
});

test.each([
  ['es-MX', 'letter'],
  ['en-US', 'letter'],
  ['es-ES', 'a4'],
  ['ca', 'a4'],
])('the paper in %s is %s', (locale, expectedPaper) => {
  expect(getPaperSize(locale)).toBe(expectedPaper);
});

describe('the query', () => {
  test('defaults to a PDF of all dates and all shared sections', () => {
    expect(reportQuerySchema.parse({})).toEqual({
      format: 'pdf',
      paper: 'a4',
      separator: 'comma',
      sections: SHARED_SECTIONS,
    });
  });

  test('treats blank dates and sections as omitted', () => {
    expect(reportQuerySchema.parse({ from: '', to: '', sections: '' })).toMatchObject({
      from: null,
      to: null,
      sections: SHARED_SECTIONS,
    });
  });

  test.each([
    [{ from: '2027-03-02', to: '2027-03-01' }, { to: 'The end cannot be before the start.' }],
    [{ from: '2027-02-30' }, { from: 'Enter a valid date.' }],
    [{ sections: 'goals,invoices' }, { 'sections.1': 'This value is not valid.' }],
    [{ format: 'docx' }, { format: 'This value is not valid.' }],
  ])('refuses %j', (query, expectedFields) => {
    expect(validateInput(reportQuerySchema, query, 'en').fields).toEqual(expectedFields);
  });
});
