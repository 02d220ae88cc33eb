import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors, typography } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, base: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
