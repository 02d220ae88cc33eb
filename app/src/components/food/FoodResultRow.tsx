import type { Serving } from '@mesura/domain/diary';
import { scaleNutrients } from '@mesura/domain/nutrients';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconButton } from '..';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { ServingRow } from './ServingRow';
import { styles } from './styles';

export interface ResultRenderers {
  /** Renders a pill under the name of a result. */
  renderBadge?(serving: Serving): ReactNode;
  /** Renders a control beside the add button of a result. */
  renderAccessory?(serving: Serving): ReactNode;
}

interface FoodResultRowProps extends ResultRenderers {
  serving: Serving;
  /** Replaces the add button with a check mark, so that a double tap adds once. */
  isAdded: boolean;
  onOpen(serving: Serving): void;
  onAdd(serving: Serving): unknown;
}

export const FoodResultRow = memo((props: FoodResultRowProps) => {
  const { serving, isAdded, renderBadge, renderAccessory, onOpen, onAdd } = props;
  const { t } = useTranslation();
  const name = serving.food.name[useLanguage()];
  const { kcal } = scaleNutrients(serving.food.per100g, serving.grams);
  return (
    <View style={styles.resultRow}>
      <View style={styles.resultDetails}>
        <ServingRow
          name={name}
          size={serving}
          kcal={kcal}
          badge={renderBadge?.(serving)}
          onPress={() => onOpen(serving)}
        />
      </View>
      {renderAccessory?.(serving)}
      {isAdded ? (
        <View accessible role="img" aria-label={t('foods.addedFood', { name })} style={styles.addedMark}>
          <Icon name="check-circle" color={colors.accent} />
        </View>
      ) : (
        <IconButton
          icon="plus-circle-outline"
          color={colors.accent}
          label={t('foods.addFood', { name })}
          onPress={() => onAdd(serving)}
        />
      )}
    </View>
  );
});
