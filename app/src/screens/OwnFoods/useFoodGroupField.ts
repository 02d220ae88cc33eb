import { FOOD_GROUPS } from '@mesura/domain/foods';
import { FOOD_GROUP_NAMES } from '@mesura/domain/plans';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** Returns the props of the `ChoiceField` for a food's group. */
export function useFoodGroupField() {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    label: t('planEditor.ownFoods.group'),
    hint: t('planEditor.ownFoods.groupHint'),
    options: FOOD_GROUPS.map((value) => ({ value, label: FOOD_GROUP_NAMES[value][language] })),
  };
}
