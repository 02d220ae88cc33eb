import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { LabelledInput } from './LabelledInput';
import { type FieldProps, useField } from './useField';

const KEYBOARD_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
  currentPassword: {
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'current-password',
  },
  newPassword: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<
    TextInputProps,
    'multiline' | 'numberOfLines' | 'placeholder' | 'autoFocus' | 'autoComplete' | 'returnKeyType'
  > & {
    kind?: keyof typeof KEYBOARD_PRESETS;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, error } = useField(control, name);
  return (
    <LabelledInput
      autoComplete="off"
      {...KEYBOARD_PRESETS[kind]}
      {...inputProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={error}
    />
  );
}
