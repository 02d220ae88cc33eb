import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { DragAreaProps } from '../services';

const ACTIVATION_DISTANCE = 20;

export function DragArea({ onHorizontalDrag, ...viewProps }: DragAreaProps) {
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate({ translationX, canceled }) {
      if (!canceled) {
        onHorizontalDrag(translationX);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
