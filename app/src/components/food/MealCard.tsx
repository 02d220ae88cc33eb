import { type Meal, MEAL_NAMES } from '@mesura/domain/diary';
import { formatNutrient } from '@mesura/domain/nutrients';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card, DividedList, Icon, IconButton, type IconName } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'weather-sunset-up',
  lunch: 'white-balance-sunny',
  dinner: 'weather-night',
  snack: 'food-apple-outline',
};

interface MealCardProps extends PropsWithChildren {
  meal: Meal;
  /** Shown only when the meal has rows. */
  kcal: number;
  onAdd?(): unknown;
  footer?: ReactNode;
}

/** A meal with its total. `children` are its rows, usually `ServingRow`s. */
export function MealCard({ meal, kcal, onAdd, footer, children }: MealCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const mealName = MEAL_NAMES[meal][language];
  const hasRows = Children.toArray(children).length > 0;
  return (
    <Card style={styles.mealCard}>
      <View style={[layoutStyles.row, styles.mealHeader]}>
        <Icon name={MEAL_ICONS[meal]} size={22} />
        <AppText role="heading" variant="strong" style={layoutStyles.fill}>
          {mealName}
        </AppText>
        {hasRows && <AppText color="secondary">{formatNutrient('kcal', kcal, language)}</AppText>}
        {onAdd && (
          <View style={styles.mealAddButton}>
            <IconButton
              icon="plus"
              color={colors.accent}
              label={t('foods.addToMeal', { meal: mealName })}
              onPress={onAdd}
            />
          </View>
        )}
      </View>
      {hasRows && (
        <View style={styles.mealSection}>
          <DividedList>{children}</DividedList>
        </View>
      )}
      {footer}
    </Card>
  );
}
