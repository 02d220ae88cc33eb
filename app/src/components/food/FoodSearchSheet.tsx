import { createUsualServing, type Serving } from '@mesura/domain/diary';
import type { Food } from '@mesura/domain/foods';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  ChipGroup,
  Deferred,
  EmptyState,
  type IconName,
  SearchField,
  Sheet,
  type SheetProps,
  Spinner,
} from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PagedList } from '../PagedList';
import { FoodResultRow } from './FoodResultRow';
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

interface FoodSearchSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  /** These rank first in a search. The array must be memoized. */
  ownFoods: Food[];
  lists: ServingList[];
  /** A line above the buttons, such as the meal's running total. */
  summary?: string;
  /** The sheet stays open, so that several foods can be added. */
  onAdd(serving: Serving): unknown;
  onEnterManually?(query: string): void;
  /** Renders a pill under the name of a result. */
  renderBadge?(serving: Serving): ReactNode;
  /** Renders a control beside the add button of a result. */
  renderAccessory?(serving: Serving): ReactNode;
}

export function FoodSearchSheet({
  ownFoods,
  lists,
  summary,
  onAdd,
  onEnterManually,
  renderBadge,
  renderAccessory,
  children,
  ...sheetProps
}: FoodSearchSheetProps) {
  const { t } = useTranslation();
  const searchFieldRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [listIndex, setListIndex] = useState(0);
  const [addedFoodIds, setAddedFoodIds] = useState<string[]>([]);
  const [openServing, setOpenServing] = useState<Serving | null>(null);
  const query = useDeferredValue(text.trim());
  const { status, foods } = useFoodSearch(query, ownFoods);
  const list = query === '' ? lists[listIndex] : undefined;
  const listedServings = lists.flatMap(({ servings }) => servings);
  const results =
    list?.servings ??
    foods.map((food) => listedServings.find((serving) => serving.food.id === food.id) ?? createUsualServing(food));

  function changeText(nextText: string) {
    setText(nextText);
    // The clear button takes the focus in a browser.
    searchFieldRef.current?.focus();
  }

  async function addServing(serving: Serving) {
    await onAdd(serving);
    setAddedFoodIds((ids) => [...ids, serving.food.id]);
  }

  const footer = (
    <>
      {summary !== undefined && (
        <AppText role="status" aria-live="polite" variant="label" align="center">
          {summary}
        </AppText>
      )}
      <View style={layoutStyles.row}>
        {onEnterManually && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('foods.enterManually')}
            onPress={() => onEnterManually(query)}
            style={layoutStyles.shrink}
          />
        )}
        <Button label={t('common.done')} onPress={sheetProps.onClose} style={styles.doneButton} />
      </View>
    </>
  );
  return (
    <Sheet {...sheetProps} isFullHeight footer={footer}>
      <View style={layoutStyles.compactColumn}>
        <SearchField ref={searchFieldRef} label={t('foods.search')} value={text} onChange={changeText} autoFocus />
        {status === 'failed' && <Banner tone="warning" message={t('foods.searchUnavailable')} />}
        {list && (
          <ChipGroup
            label={t('foods.lists')}
            options={lists.map(({ label }, value) => ({ label, value }))}
            value={listIndex}
            onChange={(index) => setListIndex(index)}
          />
        )}
      </View>
      <Deferred>
        {/* The key scrolls new results to their top. */}
        <ScrollView key={`${listIndex}:${query}`} keyboardShouldPersistTaps="handled" style={styles.results}>
          <PagedList
            items={results}
            initialCount={INITIAL_ROW_COUNT}
            renderItem={(serving) => (
              <FoodResultRow
                key={serving.food.id}
                serving={serving}
                isAdded={addedFoodIds.includes(serving.food.id)}
                badge={renderBadge?.(serving)}
                accessory={renderAccessory?.(serving)}
                onOpen={() => setOpenServing(serving)}
                onAdd={() => addServing(serving)}
              />
            )}
          />
          {list && results.length === 0 && <EmptyState {...list.emptyState} />}
          {query !== '' && status === 'loading' && <Spinner />}
          {query !== '' && status === 'ready' && results.length === 0 && (
            <EmptyState icon="magnify" title={t('foods.noMatchTitle')} message={t('foods.noMatchMessage')}>
              {onEnterManually && (
                <Button label={t('foods.enterQueryManually', { query })} onPress={() => onEnterManually(query)} />
              )}
            </EmptyState>
          )}
        </ScrollView>
      </Deferred>
      {openServing && (
        <PortionSheet
          serving={openServing}
          submitLabel={t('foods.add')}
          onSubmit={addServing}
          onClose={() => setOpenServing(null)}
        />
      )}
      {children}
    </Sheet>
  );
}
