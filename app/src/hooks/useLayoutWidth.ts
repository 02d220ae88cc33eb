import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that gets `onLayout`. It is 0 until the first layout. */
export function useLayoutWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A browser measures a hidden tab as 0 px wide; keeping the last width avoids a redraw on return.
    if (nativeEvent.layout.width > 0) {
      setWidth(Math.floor(nativeEvent.layout.width));
    }
  }

  return { width, onLayout: handleLayout };
}
