import { formatEditableNumber, type NumberRange, type ParsedDecimal, parseDecimal } from '@mesura/domain/numbers';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { LabelledInput } from './LabelledInput';
import { type FieldProps, useField } from './useField';

interface NumberFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Its unit is appended to the label. */
  range: NumberRange;
  placeholder?: string;
  autoFocus?: boolean;
}

/** Text that is not one number becomes NaN, which every number schema rejects. */
function toFormValue(parsed: ParsedDecimal): number | null {
  if (parsed.kind === 'blank') {
    return null;
  }
  return parsed.kind === 'number' ? parsed.value : NaN;
}

/** Holds a number, or `null` when blank. It accepts a decimal comma or point. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  range,
  ...inputProps
}: NumberFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, error } = useField(control, name);
  const [typedText, setTypedText] = useState('');
  const parsed = parseDecimal(typedText, range);
  const value: number | null = field.value ?? null;
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatEditableNumber(value, language, range);
  const isTypedValue = Object.is(toFormValue(parsed), value);
  const ambiguityError =
    isTypedValue && parsed.kind === 'ambiguous'
      ? t('common.ambiguousNumber', {
          thousands: parsed.asThousands,
          decimal: formatEditableNumber(parsed.asDecimal, language, range),
        })
      : undefined;

  function handleChangeText(text: string) {
    setTypedText(text);
    field.onChange(toFormValue(parseDecimal(text, range)));
  }

  return (
    <LabelledInput
      {...inputProps}
      ref={field.ref}
      label={range.unit ? `${label} (${range.unit})` : label}
      // The decimal keypad of iOS has no minus sign.
      inputMode={range.min < 0 ? 'text' : 'decimal'}
      autoComplete="off"
      selectTextOnFocus
      value={isTypedValue ? typedText : formattedValue}
      onChangeText={handleChangeText}
      error={ambiguityError ?? error}
    />
  );
}
