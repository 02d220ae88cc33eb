import { Platform, useWindowDimensions } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';
import { colors } from '../../constants/theme';

const MAX_FONT_SCALE = 1.5;

/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

// SVG text defaults to the system font on a phone, but to a serif font in a browser.
const FONT_FAMILY = Platform.select({ web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Arial, sans-serif' });

/** Returns the user's text size setting, which SVG text does not follow by itself. */
export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** SVG text that is vertically centred on `y`. */
export function ChartText({ y, ...textProps }: TextProps & { y: number; fontSize: number }) {
  return (
    <Text fill={colors.muted} fontFamily={FONT_FAMILY} y={y + textProps.fontSize * BASELINE_OFFSET} {...textProps} />
  );
}
