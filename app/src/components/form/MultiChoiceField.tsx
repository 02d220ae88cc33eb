import { toggleValue } from '@mesura/domain/collections';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip, type ChoiceOption } from '../Chip';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface MultiChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly ChoiceOption<string>[];
}

/** Holds an array of the selected values. */
export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: MultiChoiceFieldProps<Values, Output>) {
  const { field, error } = useField(control, name);
  const selectedValues: string[] = field.value ?? [];

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="group" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => field.onChange(toggleValue(selectedValues, option.value))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
