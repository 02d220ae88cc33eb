import { formatServingSize, type ServingSize } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Touchable } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface ServingRowProps extends PropsWithChildren {
  name: string;
  size: ServingSize;
  kcal: number;
  /** A pill or an icon beside the size. */
  badge?: ReactNode;
  onPress?(): void;
}

/** A food with its size and kcal. `children` appear under the size. */
export function ServingRow({ name, size, kcal, badge, onPress, children }: ServingRowProps) {
  const language = useLanguage();
  const style = [layoutStyles.row, styles.servingRow];
  const content = (
    <>
      <View style={layoutStyles.fill}>
        <AppText>{name}</AppText>
        <View style={layoutStyles.wrappingRow}>
          <AppText variant="caption" color="muted">
            {formatServingSize(size, language)}
          </AppText>
          {badge}
        </View>
        {children}
      </View>
      <AppText variant="strong" style={styles.fixedWidth}>
        {formatNumber(kcal, language)}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}
