import { FlashList, type FlashListProps } from '@shopify/flash-list';

const NO_ANCHORING = { disabled: true };

/** FlashList's default on phones. In a browser it would render twice as many rows off screen. */
const DRAW_DISTANCE = 250;

/** A virtualized list. It needs a parent of bounded height; under `display: none` it would render every row. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
