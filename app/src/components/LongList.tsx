import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { useIsScreenFocused } from '../navigation/useIsScreenFocused';

const NO_ANCHORING = { disabled: true };

/** A virtualized list. It needs a parent of bounded height. */
export function LongList<Item>(props: Omit<FlashListProps<Item>, 'onScroll' | 'onLoad'>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffset = useRef(0);
  const isFocused = useIsScreenFocused();

  // A browser measures the rows of a hidden screen as 0 px high, which makes FlashList render all of them.
  if (Platform.OS === 'web' && !isFocused) {
    return null;
  }
  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      onLoad={() => listRef.current?.scrollToOffset({ offset: scrollOffset.current, animated: false })}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
