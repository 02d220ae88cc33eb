import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { fill, text } = tones[tone];
  // The outer row keeps the pill as wide as its text in a column, and centred in a row.
  return (
    <View style={styles.wrapper}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <AppText variant="caption" style={{ color: text }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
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
