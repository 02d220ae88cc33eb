import { type CSSProperties, type SyntheticEvent, useContext } from 'react';
import { FormContext } from '../../components/form/formContext';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import type { DateTimeInputProps } from '../services';

/** Fails validation, so that a half-typed date is reported rather than saved as blank. */
const INCOMPLETE_VALUE = 'incomplete';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: sizes.field,
  paddingInline: spacing.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.control,
  background: colors.raised,
  color: colors.text,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.body.fontSize,
};

export function DateTimeInput({ mode, label, value, onChange, maxDate, isInvalid }: DateTimeInputProps) {
  const form = useContext(FormContext);

  function reportValue({ currentTarget }: SyntheticEvent<HTMLInputElement>) {
    const nextValue = currentTarget.validity.badInput ? INCOMPLETE_VALUE : currentTarget.value || null;
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value === null || value === INCOMPLETE_VALUE ? '' : value}
      max={maxDate}
      onChange={reportValue}
      onKeyUp={reportValue}
      onKeyDown={({ key }) => key === 'Enter' && form?.submit()}
      style={{ ...INPUT_STYLE, borderColor: isInvalid ? colors.danger : colors.border }}
    />
  );
}
