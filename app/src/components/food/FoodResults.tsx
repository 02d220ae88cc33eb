import { createUsualServing, type Serving } from '@mesura/domain/diary';
import type { Food } from '@mesura/domain/foods';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Banner, Button, ChipGroup, EmptyState, type IconName, PagedList, Spinner } from '..';
import { useTranslation } from '../../i18n/LanguageProvider';
import { FoodResultRow, type ResultRenderers } from './FoodResultRow';
import { PortionSheet } from './PortionSheet';
import { styles } from './styles';
import { useFoodSearch } from './useFoodSearch';

/** Rendering few rows keeps each keystroke fast. */
const INITIAL_ROW_COUNT = 10;

/** Servings that are offered while the search field is empty. */
export interface ServingList {
  label: string;
  servings: Serving[];
  emptyState: { icon: IconName; title: string; message: string };
}

export interface FoodResultsProps extends ResultRenderers {
  query: string;
  /** These rank first in a search. The array must be memoized. */
  ownFoods: Food[];
  lists: ServingList[];
  onAdd(serving: Serving): unknown;
  onEnterManually?(query: string): void;
}

/** Returns each of `foods` in the size that it has in `lists`, or else in its usual size. */
function chooseServings(foods: Food[], lists: ServingList[]): Serving[] {
  const listedServings = lists.flatMap(({ servings }) => servings);
  return foods.map((food) => listedServings.find((serving) => serving.food.id === food.id) ?? createUsualServing(food));
}

export const FoodResults = memo((props: FoodResultsProps) => {
  const { query, ownFoods, lists, onAdd, onEnterManually, ...renderers } = props;
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [listIndex, setListIndex] = useState(0);
  const [addedFoodIds, setAddedFoodIds] = useState<string[]>([]);
  const [openServing, setOpenServing] = useState<Serving | null>(null);
  const { status, foods } = useFoodSearch(query, ownFoods);
  const matches = useMemo(() => chooseServings(foods, lists), [foods, lists]);
  const list = query === '' ? lists[listIndex] : undefined;
  const servings = list?.servings ?? matches;
  const resultsKey = `${listIndex}:${query}`;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resultsKey]);

  const addServing = useCallback(
    async (serving: Serving) => {
      await onAdd(serving);
      setAddedFoodIds((ids) => [...ids, serving.food.id]);
    },
    [onAdd],
  );

  return (
    <>
      {status === 'failed' && <Banner tone="warning" message={t('foods.searchUnavailable')} />}
      {list && (
        <ChipGroup
          label={t('foods.lists')}
          options={lists.map(({ label }, value) => ({ label, value }))}
          value={listIndex}
          onChange={(index) => setListIndex(index)}
        />
      )}
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" style={styles.results}>
        <PagedList
          items={servings}
          initialCount={INITIAL_ROW_COUNT}
          resetKey={resultsKey}
          renderItem={(serving) => (
            <FoodResultRow
              key={serving.food.id}
              serving={serving}
              isAdded={addedFoodIds.includes(serving.food.id)}
              onOpen={setOpenServing}
              onAdd={addServing}
              {...renderers}
            />
          )}
        />
        {list && servings.length === 0 && <EmptyState {...list.emptyState} />}
        {query !== '' && status === 'loading' && <Spinner />}
        {query !== '' && status === 'ready' && servings.length === 0 && (
          <EmptyState icon="magnify" title={t('foods.noMatchTitle')} message={t('foods.noMatchMessage')}>
            {onEnterManually && (
              <Button label={t('foods.enterQueryManually', { query })} onPress={() => onEnterManually(query)} />
            )}
          </EmptyState>
        )}
      </ScrollView>
      {openServing && (
        <PortionSheet
          serving={openServing}
          submitLabel={t('foods.add')}
          onSubmit={addServing}
          onClose={() => setOpenServing(null)}
        />
      )}
    </>
  );
});
