import { createUsualServing } from '@mesura/domain/diary';
import { type ComponentProps, useMemo } from 'react';
import type { ServingList } from '../../components/food/FoodResults';
import { FoodSearchSheet } from '../../components/food/FoodSearchSheet';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { useTranslation } from '../../i18n/LanguageProvider';

const COMMON_FOOD_COUNT = 60;

/** The food search of a nutritionist, which offers the common foods and the practice's own before anything is typed. */
export function PracticeFoodSearchSheet(props: Omit<ComponentProps<typeof FoodSearchSheet>, 'lists'>) {
  const { t } = useTranslation();
  const { data: catalog } = useFoodCatalog();
  const lists = useMemo(
    (): ServingList[] => [
      {
        label: t('planEditor.commonFoods'),
        servings: catalog?.listEverydayFoods().slice(0, COMMON_FOOD_COUNT).map(createUsualServing) ?? [],
        emptyState: { icon: 'magnify', title: t('foods.search'), message: t('planEditor.searchHint') },
      },
      {
        label: t('planEditor.ownFoods.title'),
        servings: props.ownFoods.map(createUsualServing),
        emptyState: {
          icon: 'chef-hat',
          title: t('planEditor.ownFoods.emptyTitle'),
          message: t('planEditor.ownFoods.whereToAdd'),
        },
      },
    ],
    [t, catalog, props.ownFoods],
  );
  return <FoodSearchSheet {...props} lists={lists} />;
}
