import {
  createFreeTextEntry,
  createServingEntry,
  type EntrySlot,
  MEAL_NAMES,
  type Serving,
} from '@mesura/domain/diary';
import { useMemo, useState } from 'react';
import { IconButton } from '../../components';
import type { ServingList } from '../../components/food/FoodResults';
import { FoodSearchSheet } from '../../components/food/FoodSearchSheet';
import { colors } from '../../constants/theme';
import { useDiaryActions } from '../../hooks/useDiary';
import { useFavouriteServings } from '../../hooks/useFavouriteServings';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { FreeTextSheet } from './FreeTextSheet';
import { MealTotal } from './MealTotal';
import { useRecentServings } from './useRecentServings';

/** Adds foods to one meal: by search, from the recent and favourite foods, or as free text. */
export function LogFoodSheet({ slot, onClose }: { slot: EntrySlot; onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addEntries } = useDiaryActions();
  const recentServings = useRecentServings(slot);
  const { favourites, setIsFavourite } = useFavouriteServings();
  const [freeTextName, setFreeTextName] = useState<string | null>(null);
  const ownFoods = useMemo(
    () => [...new Map([...recentServings, ...favourites].map(({ food }) => [food.id, food])).values()],
    [recentServings, favourites],
  );
  const lists: ServingList[] = [
    {
      label: t('diary.recent'),
      servings: recentServings,
      emptyState: {
        icon: 'silverware-fork-knife',
        title: t('diary.noRecentTitle'),
        message: t('diary.noRecentMessage'),
      },
    },
    {
      label: t('diary.favourites'),
      servings: favourites,
      emptyState: {
        icon: 'star-outline',
        title: t('diary.noFavouritesTitle'),
        message: t('diary.noFavouritesMessage'),
      },
    },
  ];

  function renderFavouriteButton(serving: Serving) {
    const isFavourite = favourites.some(({ food }) => food.id === serving.food.id);
    return (
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        color={isFavourite ? colors.warning : colors.muted}
        label={t(isFavourite ? 'diary.removeFavourite' : 'diary.addFavourite', { name: serving.food.name[language] })}
        onPress={() => setIsFavourite(serving, !isFavourite)}
      />
    );
  }

  return (
    <FoodSearchSheet
      title={t('foods.addToMeal', { meal: MEAL_NAMES[slot.meal][language] })}
      ownFoods={ownFoods}
      lists={lists}
      summary={<MealTotal slot={slot} />}
      onAdd={(serving) => addEntries([createServingEntry(serving, slot, language)])}
      onEnterManually={setFreeTextName}
      renderAccessory={renderFavouriteButton}
      onClose={onClose}
    >
      {freeTextName !== null && (
        <FreeTextSheet
          title={t('foods.enterManually')}
          submitLabel={t('foods.add')}
          defaultValues={{ foodName: freeTextName }}
          onSubmit={(food) => addEntries([createFreeTextEntry(food, slot)])}
          onClose={() => setFreeTextName(null)}
        />
      )}
    </FoodSearchSheet>
  );
}
