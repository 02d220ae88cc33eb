import { StyleSheet, View } from 'react-native';
import { AppText, Touchable, useColumnStyle } from '../components';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useTranslation } from '../i18n/LanguageProvider';
import type { TabListProps } from './tabs';

export function PillTabBar({ tabs, selectedTab, onSelect }: TabListProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, useColumnStyle()]}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <AppText variant="label" color={tab === selectedTab ? 'text' : 'secondary'}>
            {t(`tabs.${tab}.title`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: spacing.md },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colors.divider },
});
