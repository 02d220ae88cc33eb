import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones } from '../constants/theme';
import { toneStyles } from '../constants/toneStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Pill = memo(({ label, tone = 'neutral', icon }: PillProps) => (
  <View style={styles.wrapper}>
    <View style={[styles.pill, toneStyles[tone].fill]}>
      {icon && <Icon name={icon} size={14} color={tones[tone].text} />}
      <AppText variant="caption" style={toneStyles[tone].text}>
        {label}
      </AppText>
    </View>
  </View>
));

const styles = StyleSheet.create({
  // The outer row keeps the pill as wide as its text in a column, and centred in a row.
  wrapper: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
