import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Touchable } from '../components';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useTranslation } from '../i18n/LanguageProvider';
import { useServices } from '../platform/useServices';
import { TabIcon } from './TabIcon';
import type { TabListProps, TabName } from './tabs';

const MAX_WIDTH = 520;
const NARROW_SCREEN_WIDTH = 360;
const PADDING = 5;
const BORDER_WIDTH = 1;
const SLIDE_DURATION_MS = 160;

interface CapsuleTabProps {
  tab: TabName;
  isSelected: boolean;
  width: number;
  isNarrow: boolean;
  onSelect(tab: TabName): void;
}

const CapsuleTab = memo(({ tab, isSelected, width, isNarrow, onSelect }: CapsuleTabProps) => {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${tab}.title`)}
      aria-selected={isSelected}
      onPress={() => onSelect(tab)}
      style={[styles.tab, { width }]}
    >
      <TabIcon tab={tab} isSelected={isSelected} />
      <AppText
        color={isSelected ? 'text' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {t(`tabs.${tab}.label`)}
      </AppText>
    </Touchable>
  );
});

export function CapsuleTabBar({ tabs, selectedTab, onSelect }: TabListProps) {
  const { SlidingView } = useServices();
  const bottom = useSafeAreaInsets().bottom + spacing.md;
  const windowWidth = useWindowDimensions().width;
  const isNarrow = windowWidth < NARROW_SCREEN_WIDTH;
  const margin = isNarrow ? spacing.xs : spacing.lg;
  const tabWidth = (Math.min(MAX_WIDTH, windowWidth - 2 * margin) - 2 * (PADDING + BORDER_WIDTH)) / tabs.length;
  const highlightOffset = tabWidth * tabs.findIndex((tab) => tab === selectedTab);

  return (
    <View role="tablist" style={[styles.capsule, { bottom }]}>
      <SlidingView
        axis="X"
        offset={highlightOffset}
        durationMs={SLIDE_DURATION_MS}
        style={[styles.highlight, { width: tabWidth }]}
      />
      {tabs.map((tab) => (
        <CapsuleTab
          key={tab}
          tab={tab}
          isSelected={tab === selectedTab}
          width={tabWidth}
          isNarrow={isNarrow}
          onSelect={onSelect}
        />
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
