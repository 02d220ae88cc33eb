import type { Serving } from '@mesura/domain/diary';
import { scaleNutrients } from '@mesura/domain/nutrients';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconButton } from '..';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { ServingRow } from './ServingRow';
import { styles } from './styles';

interface FoodResultRowProps {
  serving: Serving;
  /** Replaces the add button with a check mark, so that a double tap adds once. */
  isAdded: boolean;
  badge: ReactNode;
  accessory: ReactNode;
  onOpen(): void;
  onAdd(): unknown;
}

export function FoodResultRow({ serving, isAdded, badge, accessory, onOpen, onAdd }: FoodResultRowProps) {
  const { t } = useTranslation();
  const name = serving.food.name[useLanguage()];
  const { kcal } = scaleNutrients(serving.food.per100g, serving.grams);
  return (
    <View style={styles.resultRow}>
      <View style={styles.resultDetails}>
        <ServingRow name={name} size={serving} kcal={kcal} badge={badge} onPress={onOpen} />
      </View>
      {accessory}
      {isAdded ? (
        <View accessible role="img" aria-label={t('foods.addedFood', { name })} style={styles.addedMark}>
          <Icon name="check-circle" color={colors.accent} />
        </View>
      ) : (
        <IconButton
          icon="plus-circle-outline"
          color={colors.accent}
          label={t('foods.addFood', { name })}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
