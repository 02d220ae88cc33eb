import { getSlotRange, groupByDate, SLOT_DAY_COUNT } from '@mesura/domain/appointments';
import { type CalendarDate, formatDate, type Instant } from '@mesura/domain/dates';
import { useMemo, useState } from 'react';
import { useIsOffline } from '../../api/ConnectionProvider';
import { AppText, Card, ChipGroup, Columns } from '../../components';
import { useNow, usePracticeTimeZone } from '../../hooks/useClock';
import { useTimeZoneLabel } from '../../hooks/useVisitTime';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { DayCalendar } from './DayCalendar';
import { UnavailableState } from './UnavailableState';

export function SlotPicker({ slots, onSelect }: { slots: { startsAt: Instant }[]; onSelect(startsAt: Instant): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const timeZone = usePracticeTimeZone();
  const timeZoneLabel = useTimeZoneLabel();
  const range = getSlotRange(useNow(), timeZone);
  const slotsByDate = useMemo(() => groupByDate(slots, timeZone), [slots, timeZone]);
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const freeDates = [...slotsByDate.keys()];
  const date = freeDates.find((freeDate) => freeDate === chosenDate) ?? freeDates[0];

  if (!date) {
    const message = t('appointments.noSlotsMessage', { days: SLOT_DAY_COUNT });
    return <UnavailableState title={t('appointments.noSlotsTitle')} message={message} />;
  }
  return (
    <Columns minWidth={320}>
      <Card title={t('appointments.chooseDay')}>
        <AppText variant="small" color="secondary">
          {formatDate(range.from, language, 'dayMonth')} – {formatDate(range.to, language)}
        </AppText>
        <DayCalendar
          range={range}
          selectedDate={date}
          countSlots={(day) => slotsByDate.get(day)?.length ?? 0}
          onSelect={setChosenDate}
        />
      </Card>
      <Card title={t('appointments.chooseTime')}>
        <AppText variant="small" color="secondary">
          {[formatDate(date, language, 'full'), timeZoneLabel].filter(Boolean).join(' · ')}
        </AppText>
        {isOffline && (
          <AppText variant="small" color="warning">
            {t('appointments.reconnectToChange')}
          </AppText>
        )}
        <ChipGroup
          label={t('appointments.freeTimes')}
          options={(slotsByDate.get(date) ?? []).map(({ startsAt, time }) => ({ value: startsAt, label: time }))}
          value={null}
          disabled={isOffline}
          onChange={onSelect}
        />
      </Card>
    </Columns>
  );
}
