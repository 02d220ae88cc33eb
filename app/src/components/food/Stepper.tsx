import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { AppText, IconButton } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { styles } from './styles';

interface StepperProps {
  text: string;
  decrement: ComponentProps<typeof IconButton>;
  increment: ComponentProps<typeof IconButton>;
}

export function Stepper({ text, decrement, increment }: StepperProps) {
  return (
    <View style={[layoutStyles.spacedRow, styles.stepper]}>
      <IconButton {...decrement} />
      <AppText variant="strong" align="center" aria-live="polite">
        {text}
      </AppText>
      <IconButton {...increment} />
    </View>
  );
}
