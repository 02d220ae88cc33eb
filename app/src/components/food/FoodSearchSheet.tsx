import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { AppText, Button, Sheet, type SheetProps } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { FoodResultsProps } from './FoodResults';
import { FoodSearch } from './FoodSearch';
import { styles } from './styles';

interface FoodSearchSheetProps
  extends Pick<SheetProps, 'title' | 'onClose' | 'children'>, Omit<FoodResultsProps, 'query'> {
  /** A line of text above the buttons, such as the meal's running total. */
  summary?: ReactNode;
}

/** The sheet stays open after `onAdd`, so that several foods can be added. */
export function FoodSearchSheet({ title, summary, onClose, children, ...resultsProps }: FoodSearchSheetProps) {
  const { t } = useTranslation();
  const latestQuery = useRef('');
  const { onEnterManually } = resultsProps;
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
            onPress={() => onEnterManually(latestQuery.current)}
            style={layoutStyles.shrink}
          />
        )}
        <Button label={t('common.done')} onPress={onClose} style={styles.doneButton} />
      </View>
    </>
  );
  return (
    <Sheet title={title} isFullHeight footer={footer} onClose={onClose}>
      <FoodSearch {...resultsProps} onQueryChange={(query) => (latestQuery.current = query)} />
      {children}
    </Sheet>
  );
}
