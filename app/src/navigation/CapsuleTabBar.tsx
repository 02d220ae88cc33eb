import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Touchable } from '../components';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useTranslation } from '../i18n/LanguageProvider';
import { TabIcon } from './TabIcon';
import type { TabListProps } from './tabs';

const MAX_WIDTH = 520;
const NARROW_SCREEN_WIDTH = 360;
const PADDING = 5;
const BORDER_WIDTH = 1;

export function CapsuleTabBar({ tabs, selectedTab, onSelect }: TabListProps) {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + spacing.md;
  const windowWidth = useWindowDimensions().width;
  const isNarrow = windowWidth < NARROW_SCREEN_WIDTH;
  const margin = isNarrow ? spacing.xs : spacing.lg;
  const tabWidth = (Math.min(MAX_WIDTH, windowWidth - 2 * margin) - 2 * (PADDING + BORDER_WIDTH)) / tabs.length;
  const highlightOffset = tabWidth * tabs.findIndex((tab) => tab === selectedTab);
  const [translateX] = useState(() => new Animated.Value(highlightOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: highlightOffset,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateX, highlightOffset]);

  return (
    <View role="tablist" style={[styles.capsule, { bottom }]}>
      <Animated.View style={[styles.highlight, { width: tabWidth, transform: [{ translateX }] }]} />
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-label={t(`tabs.${tab}.title`)}
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, { width: tabWidth }]}
        >
          <TabIcon tab={tab} isSelected={tab === selectedTab} />
          <AppText
            color={tab === selectedTab ? 'text' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={[styles.label, isNarrow && styles.narrowLabel]}
          >
            {t(`tabs.${tab}.label`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: sizes.capsuleHeight,
    padding: PADDING,
    borderRadius: radii.capsule,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.strongBorder,
    backgroundColor: colors.capsule,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.45)',
  },
  highlight: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.capsule - PADDING,
    backgroundColor: colors.highlight,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.capsule - PADDING },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  narrowLabel: { fontSize: 10 },
});
