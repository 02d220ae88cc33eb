export interface NumberRange {
  min: number;
  max: number;
  unit?: string;
}

export type ParsedDecimal =
  | { kind: 'blank' }
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; asDecimal: number; asThousands: number }
  | { kind: 'invalid' };

const DECIMAL_OR_THOUSANDS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

const NOTATIONS = [
  { pattern: /^-?(\d+[.,]?\d*|[.,]\d+)$/, groupSeparator: ' ' },
  { pattern: /^-?\d{1,3}( \d{3})+([.,]\d+)?$/, groupSeparator: ' ' },
  { pattern: /^-?\d{1,3}(,\d{3})+(\.\d+)?$/, groupSeparator: ',' },
  { pattern: /^-?\d{1,3}(\.\d{3})+(,\d+)?$/, groupSeparator: '.' },
];

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

function normalizeNumberText(text: string, unit: string | undefined): string {
  const normalized = text.replace(/\s+/g, ' ').trim().toLowerCase().replace(/^\+/, '').replace(/^−/, '-');
  return unit && normalized !== unit && normalized.endsWith(unit.toLowerCase())
    ? normalized.slice(0, -unit.length).trim()
    : normalized;
}

/** Parses a number typed with a decimal comma or point. `range` decides whether "1,200" is 1.2 or 1200. */
export function parseDecimal(text: string, range: NumberRange): ParsedDecimal {
  const digits = normalizeNumberText(text, range.unit);
  if (digits === '') {
    return { kind: 'blank' };
  }

  if (DECIMAL_OR_THOUSANDS.test(digits)) {
    const asDecimal = Number(digits.replace(',', '.'));
    const asThousands = Number(digits.replace(/[.,]/, ''));
    if (isInRange(asDecimal, range) && isInRange(asThousands, range)) {
      return { kind: 'ambiguous', asDecimal, asThousands };
    }
    return { kind: 'number', value: isInRange(asThousands, range) ? asThousands : asDecimal };
  }

  const notation = NOTATIONS.find(({ pattern }) => pattern.test(digits));
  if (!notation) {
    return { kind: 'invalid' };
  }
  return { kind: 'number', value: Number(digits.replaceAll(notation.groupSeparator, '').replace(',', '.')) };
}
