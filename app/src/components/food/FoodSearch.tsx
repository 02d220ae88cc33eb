import { useDeferredValue, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Deferred, SearchField } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import { FoodResults, type FoodResultsProps } from './FoodResults';

interface FoodSearchProps extends Omit<FoodResultsProps, 'query'> {
  onQueryChange(query: string): void;
}

/** The search field above its results. A keystroke renders the field at once, and the results in the background. */
export function FoodSearch({ onQueryChange, ...resultsProps }: FoodSearchProps) {
  const { t } = useTranslation();
  const searchFieldRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  function changeText(nextText: string) {
    setText(nextText);
    onQueryChange(nextText.trim());
    // The clear button takes the focus in a browser.
    searchFieldRef.current?.focus();
  }

  return (
    <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
      <SearchField ref={searchFieldRef} label={t('foods.search')} value={text} onChange={changeText} autoFocus />
      <Deferred>
        <FoodResults {...resultsProps} query={query} />
      </Deferred>
    </View>
  );
}
