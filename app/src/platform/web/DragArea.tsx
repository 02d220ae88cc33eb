import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import type { DragAreaProps } from '../services';

function getTouchPosition({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
  const { pageX, pageY } = nativeEvent.changedTouches[0] ?? nativeEvent;
  return { x: pageX, y: pageY };
}

export function DragArea({ onHorizontalDrag, ...viewProps }: DragAreaProps) {
  const startPosition = useRef({ x: 0, y: 0 });

  function handleTouchStart(event: GestureResponderEvent) {
    startPosition.current = getTouchPosition(event);
  }

  function handleTouchEnd(event: GestureResponderEvent) {
    const { x, y } = getTouchPosition(event);
    const translationX = x - startPosition.current.x;
    const isHorizontal = Math.abs(translationX) > 2 * Math.abs(y - startPosition.current.y);
    if (isHorizontal) {
      onHorizontalDrag(translationX);
    }
  }

  return <View {...viewProps} onTouchStart={handleTouchStart} onTouchEnd={handleTouchEnd} />;
}
