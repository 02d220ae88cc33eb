import { FlashList, type FlashListProps } from '@shopify/flash-list';

const NO_ANCHORING = { disabled: true };

/** A virtualized list. It needs a parent of bounded height; under `display: none` it would render every row. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return <FlashList keyboardShouldPersistTaps="handled" maintainVisibleContentPosition={NO_ANCHORING} {...props} />;
}
