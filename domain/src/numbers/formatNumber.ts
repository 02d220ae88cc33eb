import type { Language } from '../language';
import { type NumberRange, parseDecimal } from './parseDecimal';
import { roundHalfUp } from './roundHalfUp';

const SEPARATORS = {
  en: { decimal: '.', group: ',' },
  // Spanish-speaking countries disagree on the point as a group separator; a no-break space is unambiguous in all.
  es: { decimal: ',', group: '\u00a0' },
};

/** Formats `value` with exactly `decimalCount` decimals. The output is identical on Hermes, browsers and Node. */
export function formatNumber(value: number, language: Language, decimalCount = 0): string {
  const { decimal, group } = SEPARATORS[language];
  const rounded = roundHalfUp(value, decimalCount);
  const [integerDigits = '0', fractionDigits] = Math.abs(rounded).toFixed(decimalCount).split('.');
  const sign = rounded < 0 ? '−' : '';
  return sign + integerDigits.replace(/\B(?=(\d{3})+$)/g, group) + (fractionDigits ? decimal + fractionDigits : '');
}

/** Formats `value` with at most `maxDecimalCount` decimals and no trailing zeros. */
export function formatShortNumber(value: number, language: Language, maxDecimalCount = 1): string {
  const fractionDigits = String(roundHalfUp(value, maxDecimalCount)).split('.')[1] ?? '';
  return formatNumber(value, language, fractionDigits.length);
}

/** Formats a difference with an explicit sign, except for zero. */
export function formatSignedNumber(value: number, language: Language, decimalCount = 1): string {
  return (roundHalfUp(value, decimalCount) > 0 ? '+' : '') + formatNumber(value, language, decimalCount);
}

/** Formats `value` for a text input, so that `parseDecimal` returns the same value without ambiguity. */
export function formatEditableNumber(value: number, language: Language, range: NumberRange): string {
  const text = String(value).replace('.', SEPARATORS[language].decimal);
  return parseDecimal(text, range).kind === 'ambiguous' ? `${text}0` : text;
}
