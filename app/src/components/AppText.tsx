import { memo } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors, typography } from '../constants/theme';
import { mapValues } from '../utils/mapValues';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export const AppText = memo(({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) => (
  <Text
    maxFontSizeMultiplier={2}
    style={[styles.base, styles[variant], colorStyles[color], align && { textAlign: align }, style]}
    {...textProps}
  />
));

const styles = StyleSheet.create({ ...typography, base: { flexShrink: 1, fontVariant: ['tabular-nums'] } });

const colorStyles = StyleSheet.create(mapValues(colors, (color) => ({ color })));
