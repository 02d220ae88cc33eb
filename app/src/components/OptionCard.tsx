import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
}

/** A large radio button with an explanation. */
export function OptionCard({ icon, title, description, isSelected, onPress }: OptionCardProps) {
  const color = isSelected ? colors.accent : colors.secondary;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} style={styles.touchable}>
      <Card tone={isSelected ? 'accent' : 'neutral'} style={[styles.card, isSelected && styles.selected]}>
        <Icon name={icon} size={28} color={color} />
        <View style={layoutStyles.fill}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="secondary">
            {description}
          </AppText>
        </View>
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radii.card },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  selected: { borderColor: colors.accent },
});
