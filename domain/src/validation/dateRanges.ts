import type { CalendarDate } from '../dates';
import { attachMessage } from './validateInput';

/** The refinement options that go with `isOrderedRange`. */
export const END_BEFORE_START = attachMessage(
  { en: 'The end cannot be before the start.', es: 'El final no puede ser anterior al inicio.' },
  ['to'],
);

export function isOrderedRange({ from, to }: { from?: CalendarDate | null; to?: CalendarDate | null }): boolean {
  return !from || !to || from <= to;
}
