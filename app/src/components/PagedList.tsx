import { type ComponentType, type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from '../i18n/LanguageProvider';
import { Button } from './Button';
import { DividedList } from './ListRow';

const PAGE_SIZE = 20;

interface PagedListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** When it changes, the list returns to `initialCount` rows. */
  resetKey?: string;
  /** Must return an element with a `key`. */
  renderItem(item: Item, index: number): ReactElement;
  Container?: ComponentType<PropsWithChildren>;
}

/** A list inside scrolling content. It renders its first rows, and more on request. */
export function PagedList<Item>({
  items,
  initialCount,
  resetKey,
  renderItem,
  Container = DividedList,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [expansion, setExpansion] = useState({ resetKey, count: initialCount });
  const visibleCount = expansion.resetKey === resetKey ? expansion.count : initialCount;
  return (
    <Container>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setExpansion({ resetKey, count: visibleCount + PAGE_SIZE })}
        />
      )}
    </Container>
  );
}
