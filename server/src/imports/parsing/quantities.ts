import type { ImportUnit } from '@mesura/domain/imports';
import { parseDecimal, roundHalfUp } from '@mesura/domain/numbers';
import { UNITS_BY_WORD } from './keywords';

const MAX_QUANTITY_LENGTH = 40;
const INCHES_PER_FOOT = 12;

const CONVERSIONS: Record<ImportUnit, { baseUnit: ImportUnit; factor: number }> = {
  kg: { baseUnit: 'kg', factor: 1 },
  lb: { baseUnit: 'kg', factor: 0.45359237 },
  cm: { baseUnit: 'cm', factor: 1 },
  m: { baseUnit: 'cm', factor: 100 },
  in: { baseUnit: 'cm', factor: 2.54 },
  '%': { baseUnit: '%', factor: 1 },
};

/** No body measurement reaches 1,000 in any unit, so "1.655" is always a decimal. */
const QUANTITY_RANGE = { min: 0, max: 999 };

const FEET_AND_INCHES = /^(\d) ?(?:['’′]|ft) ?(\d{1,2}(?:\.\d+)?)? ?(?:["”]|''|′′|in)?$/;

const EXPONENT_NOTATION = /^\d+([.,]\d+)?e[+-]?\d+$/;

const UNIT_SUFFIX = / ?([a-z]+|%)\.?$/;

function parseNumber(text: string): number {
  if (EXPONENT_NOTATION.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const parsed = parseDecimal(text, QUANTITY_RANGE);
  return parsed.kind === 'number' ? parsed.value : NaN;
}

function convertToBaseUnit(value: number, unit: ImportUnit | undefined, columnUnit: ImportUnit): number {
  if (!unit || CONVERSIONS[unit].baseUnit !== CONVERSIONS[columnUnit].baseUnit) {
    return NaN;
  }
  const { factor } = CONVERSIONS[unit];
  return factor === 1 ? value : roundHalfUp(value * factor, 2);
}

/**
 * Parses a cell into kilograms, centimetres or per cent. A unit in `text` overrides `columnUnit`.
 * Text that is not one such quantity gives NaN, which every number schema rejects.
 */
export function parseQuantity(text: string, columnUnit: ImportUnit): number {
  if (text.length > MAX_QUANTITY_LENGTH) {
    return NaN;
  }
  const normalizedText = text.normalize('NFKC').toLowerCase();
  const [, feet, inches = '0'] = FEET_AND_INCHES.exec(normalizedText) ?? [];
  if (feet) {
    return convertToBaseUnit(Number(feet) * INCHES_PER_FOOT + Number(inches), 'in', columnUnit);
  }
  const unitWord = UNIT_SUFFIX.exec(normalizedText)?.[1];
  const value = parseNumber(normalizedText.replace(UNIT_SUFFIX, ''));
  return convertToBaseUnit(value, unitWord ? UNITS_BY_WORD.get(unitWord) : columnUnit, columnUnit);
}
