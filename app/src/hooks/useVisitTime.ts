import { formatTimeZone, formatVisitTime } from '@mesura/domain/appointments';
import type { DateStyle, Instant } from '@mesura/domain/dates';
import { useMemo } from 'react';
import { useLanguage } from '../i18n/LanguageProvider';
import { getDeviceTimeZone } from '../utils/device';
import { usePracticeTimeZone } from './useClock';

/** Returns the name of the practice's time zone, or `undefined` when the device is in that zone. */
export function useTimeZoneLabel(): string | undefined {
  const language = useLanguage();
  const timeZone = usePracticeTimeZone();
  return useMemo(
    () => (timeZone === getDeviceTimeZone() ? undefined : formatTimeZone(timeZone, language)),
    [timeZone, language],
  );
}

/** Returns a function that formats an instant in the practice's time zone, which it names if the device's differs. */
export function useFormatVisitTime(): (instant: Date | Instant, dateStyle?: DateStyle) => string {
  const language = useLanguage();
  const timeZone = usePracticeTimeZone();
  const timeZoneLabel = useTimeZoneLabel();
  const suffix = timeZoneLabel ? ` (${timeZoneLabel})` : '';
  return (instant, dateStyle) => formatVisitTime(instant, timeZone, language, dateStyle) + suffix;
}
