import { addCalendarDays, type CalendarDate } from '@mesura/domain/dates';
import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;

const SWIPE_DISTANCE = 60;

interface DaySwipeAreaProps extends PropsWithChildren {
  date: CalendarDate;
  onSelect(date: CalendarDate): void;
  style?: StyleProp<ViewStyle>;
}

/** A swipe to the left selects the day after `date`, and one to the right the day before. A vertical drag scrolls. */
export function DaySwipeArea({ date, onSelect, style, children }: DaySwipeAreaProps) {
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSelect(addCalendarDays(date, -Math.sign(translationX)));
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
