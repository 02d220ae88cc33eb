import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../constants/layoutStyles';
import { sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  avatarName?: string;
  hasBackButton?: boolean;
}

/** A screen's title row. `children` are the actions at its end. */
export function ScreenHeader({ title, subtitle, avatarName, hasBackButton, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const isCompact = !useIsWide() && (hasBackButton || avatarName !== undefined);
  return (
    <View style={[layoutStyles.row, styles.header, hasBackButton && styles.headerWithBackButton]}>
      {hasBackButton && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
      {avatarName !== undefined && <Avatar name={avatarName} />}
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={isCompact ? 'caption' : 'small'} color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  headerWithBackButton: { marginLeft: -spacing.md },
});
