import * as z from 'zod';

export const PAPER_SIZES = ['a4', 'letter'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

/** The regions that use US Letter paper. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'DO', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** `comma` goes with a decimal point, and `semicolon` with a decimal comma. */
export const CSV_SEPARATORS = ['comma', 'semicolon'] as const;

export type CsvSeparator = (typeof CSV_SEPARATORS)[number];

export const paperSizeSchema = z.enum(PAPER_SIZES);

export const csvSeparatorSchema = z.enum(CSV_SEPARATORS);

/** Returns the usual paper size in the region of a BCP 47 `locale`. */
export function getPaperSize(locale: string): PaperSize {
  return locale.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'letter' : 'a4';
}

/** Returns the separator that Excel expects in `locale`: a semicolon wherever the decimal mark is a comma. */
export function getCsvSeparator(locale: string): CsvSeparator {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? 'semicolon' : 'comma';
}
