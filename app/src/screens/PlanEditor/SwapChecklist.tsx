import { formatServingSize } from '@mesura/domain/diary';
import { formatNutrient } from '@mesura/domain/nutrients';
import {
  formatShortSize,
  getServingAmount,
  listSwapCandidates,
  MAX_SWAP_COUNT,
  type PlanItem,
  type PlanServing,
} from '@mesura/domain/plans';
import { createNameMatcher } from '@mesura/domain/text';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText, PagedList, QueryView, SearchField } from '../../components';
import { FoodOptionRow } from '../../components/plan/FoodOptionRow';
import { layoutStyles } from '../../constants/layoutStyles';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';

const INITIAL_ROW_COUNT = 8;

function includesFood(servings: PlanServing[], { food }: PlanServing): boolean {
  return servings.some((serving) => serving.food.id === food.id);
}

export function SwapChecklist({ item, onChange }: { item: PlanItem; onChange(swaps: PlanServing[]): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { allergies, ownFoods } = useEditor();
  const catalogQuery = useFoodCatalog();
  const [searchText, setSearchText] = useState('');
  // The order follows the item as it was on opening, so that a row does not move when it is checked.
  const [initialItem] = useState(item);
  const candidates = useMemo(() => {
    const foods = [...ownFoods, ...(catalogQuery.data?.listEverydayFoods() ?? [])];
    const equivalents = listSwapCandidates(initialItem, foods, allergies);
    return [...initialItem.swaps, ...equivalents.filter((swap) => !includesFood(initialItem.swaps, swap))];
  }, [initialItem, ownFoods, catalogQuery.data, allergies]);
  const matchesSearch = createNameMatcher(searchText);
  const matches = candidates.filter(({ food }) => matchesSearch(food.name[language]));

  function renderCandidate(swap: PlanServing) {
    const isChecked = includesFood(item.swaps, swap);
    return (
      <FoodOptionRow
        key={swap.food.id}
        role="checkbox"
        name={swap.food.name[language]}
        amount={`${formatServingSize(swap, language)} · ${formatNutrient('kcal', getServingAmount(swap, 'kcal'), language)}`}
        isChecked={isChecked}
        disabled={!isChecked && item.swaps.length >= MAX_SWAP_COUNT}
        onPress={() =>
          onChange(isChecked ? item.swaps.filter(({ food }) => food.id !== swap.food.id) : [...item.swaps, swap])
        }
      />
    );
  }

  return (
    <View style={layoutStyles.compactColumn}>
      <AppText role="heading" variant="strong">
        {t('plans.swaps')}
      </AppText>
      <AppText variant="small" color="secondary">
        {t('planEditor.swapsHint', { max: MAX_SWAP_COUNT, size: formatShortSize(item, language) })}
      </AppText>
      {candidates.length > INITIAL_ROW_COUNT && (
        <SearchField label={t('planEditor.searchSwaps')} value={searchText} onChange={setSearchText} />
      )}
      <QueryView query={catalogQuery}>
        {() =>
          matches.length > 0 ? (
            <PagedList items={matches} initialCount={INITIAL_ROW_COUNT} renderItem={renderCandidate} />
          ) : (
            <AppText color="muted">{t('planEditor.noSwaps')}</AppText>
          )
        }
      </QueryView>
    </View>
  );
}
