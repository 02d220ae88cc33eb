import { addCalendarDays, type CalendarDate } from '@mesura/domain/dates';
import type { DragAreaProps } from '../platform/services';
import { useServices } from '../platform/useServices';

const SWIPE_DISTANCE = 60;

interface DaySwipeAreaProps extends Pick<DragAreaProps, 'style' | 'children'> {
  date: CalendarDate;
  onSelect(date: CalendarDate): void;
}

/** A swipe to the left selects the day after `date`, and one to the right the day before. A vertical drag scrolls. */
export function DaySwipeArea({ date, onSelect, ...viewProps }: DaySwipeAreaProps) {
  const { DragArea } = useServices();

  function handleDrag(translationX: number) {
    if (Math.abs(translationX) >= SWIPE_DISTANCE) {
      onSelect(addCalendarDays(date, -Math.sign(translationX)));
    }
  }

  return <DragArea {...viewProps} onHorizontalDrag={handleDrag} />;
}
