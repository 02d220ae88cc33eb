import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { radii, sizes, spacing, type Tone, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  accent: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ message, tone = 'info', icon = DEFAULT_ICONS[tone], action }: BannerProps) {
  const { fill, text } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[layoutStyles.row, styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={20} color={text} />
      <AppText variant="small" style={[styles.message, { color: text }]}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.sm },
});
