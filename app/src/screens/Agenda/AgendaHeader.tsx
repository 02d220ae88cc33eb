import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { calendarDateSchema } from '@mesura/domain/validation';
import { type PropsWithChildren, useState } from 'react';
import * as z from 'zod';
import { Button, DateField, FormSheet, IconButton, ScreenHeader, useSchemaForm, WeekButtons } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useTimeZoneLabel } from '../../hooks/useVisitTime';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import type { AgendaDate } from './useAgendaDate';

const dateFormSchema = z.object({ date: calendarDateSchema });

function DateSheet({ date, today, selectDate, onClose }: AgendaDate & { onClose(): void }) {
  const { t } = useTranslation();

  function showDate(selectedDate: CalendarDate) {
    selectDate(selectedDate);
    onClose();
  }

  const form = useSchemaForm({
    schema: dateFormSchema,
    defaultValues: { date },
    onSubmit: (values) => showDate(values.date),
  });
  return (
    <FormSheet
      form={{ ...form, isDirty: false }}
      worksOffline
      title={t('agenda.goToDate')}
      submitLabel={t('agenda.show')}
      footer={<Button variant="secondary" label={t('common.today')} onPress={() => showDate(today)} />}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('common.date')} />
    </FormSheet>
  );
}

export function AgendaHeader({ children, ...agendaDate }: PropsWithChildren<AgendaDate>) {
  const { date, today, selectDate } = agendaDate;
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWide();
  const timeZoneLabel = useTimeZoneLabel();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const subtitle = [formatDate(date, language, 'monthYear'), timeZoneLabel].filter(Boolean).join(' · ');
  return (
    <ScreenHeader title={t('tabs.Agenda.title')} subtitle={subtitle}>
      {isWide && date !== today && (
        <Button variant="secondary" label={t('common.today')} onPress={() => selectDate(today)} />
      )}
      <WeekButtons date={date} onSelect={selectDate}>
        <IconButton icon="calendar-today" label={t('agenda.goToDate')} onPress={() => setIsChoosingDate(true)} />
      </WeekButtons>
      {children}
      {isChoosingDate && <DateSheet {...agendaDate} onClose={() => setIsChoosingDate(false)} />}
    </ScreenHeader>
  );
}
