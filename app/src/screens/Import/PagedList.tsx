import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DividedList } from '../../components';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
}

export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <DividedList>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('imports.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </DividedList>
  );
}
