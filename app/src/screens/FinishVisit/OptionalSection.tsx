import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../../components';
import { styles } from './styles';
import type { FinishVisitControl } from './useFinishVisitForm';

interface OptionalSectionProps extends PropsWithChildren {
  control: FinishVisitControl;
  name: 'hasRecommendation' | 'hasNextVisit';
  label: string;
}

export function OptionalSection({ control, name, label, children }: OptionalSectionProps) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.section}>
      <Checkbox label={label} isChecked={field.value} onChange={field.onChange} />
      {field.value && children}
    </View>
  );
}
