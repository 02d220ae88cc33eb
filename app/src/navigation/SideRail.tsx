import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Logo, Touchable } from '../components';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useTranslation } from '../i18n/LanguageProvider';
import { TabIcon } from './TabIcon';
import type { TabListProps } from './tabs';

export function SideRail({ tabs, selectedTab, onSelect }: TabListProps) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  return (
    <View role="navigation" style={[styles.rail, { paddingTop }]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      <View role="tablist">
        {tabs.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(`tabs.${tab}.title`)}
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={[styles.tab, tab === selectedTab && styles.selectedTab]}
          >
            <TabIcon tab={tab} isSelected={tab === selectedTab} />
            <AppText variant="label">{t(`tabs.${tab}.title`)}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: sizes.railWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.raised,
  },
  logo: { height: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colors.divider },
});
