import { type CalendarDate, getCalendarDate } from '@mesura/domain/dates';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAccount } from '../auth/useAccount';
import { getDeviceTimeZone } from '../utils/device';

const TICK_INTERVAL_MS = 30_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToTicks(() => setNow(new Date())), []);
  return now;
}

/** Returns the current date in `timeZone`, or on the device when it is omitted. */
export function useToday(timeZone?: string): CalendarDate {
  return useSyncExternalStore(subscribeToTicks, () => getCalendarDate(new Date(), timeZone));
}

/** Returns the practice's time zone, or the device's for a patient without a practice. */
export function usePracticeTimeZone(): string {
  const { practice, nutritionist } = useAccount();
  return practice?.timeZone ?? nutritionist?.timeZone ?? getDeviceTimeZone();
}

export function usePracticeToday(): CalendarDate {
  return useToday(usePracticeTimeZone());
}
