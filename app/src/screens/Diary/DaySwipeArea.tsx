import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;

const SWIPE_DISTANCE = 60;

/** Calls `onSwipe` with 1 for a swipe to the left and -1 for one to the right. A vertical drag scrolls as usual. */
export function DaySwipeArea({ onSwipe, children }: PropsWithChildren<{ onSwipe(dayOffset: number): void }>) {
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
