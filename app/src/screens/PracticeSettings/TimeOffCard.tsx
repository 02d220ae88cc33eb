import type { DateRange } from '@mesura/domain/appointments';
import { formatDate } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import { timeOffSchema } from '@mesura/domain/practices';
import * as z from 'zod';
import { usePractice } from '../../auth/useAccount';
import { AppText, DateField, DividedList, FormSheet, useSchemaForm } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useAddTimeOff } from '../../hooks/usePracticeSettings';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { RemovableRow } from './RemovableRow';
import { type EditorProps, SettingsCard } from './SettingsCard';

const formSchema = z
  .object({ from: z.string(), to: z.string().nullable() })
  .transform(({ from, to }) => ({ from, to: to ?? from }))
  .pipe(timeOffSchema);

function formatDateRange({ from, to }: DateRange, language: Language): string {
  return from === to ? formatDate(from, language) : `${formatDate(from, language)} – ${formatDate(to, language)}`;
}

function TimeOffEditor({ title, onClose }: EditorProps) {
  const { t } = useTranslation();
  const today = usePracticeToday();
  const { mutateAsync: addTimeOff } = useAddTimeOff();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { from: today, to: null },
    onSubmit: (range) => addTimeOff(range).then(onClose),
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <DateField control={form.control} name="from" label={t('practice.firstDay')} />
      <DateField
        control={form.control}
        name="to"
        label={t('practice.lastDay')}
        hint={t('practice.lastDayHint')}
        isClearable
      />
    </FormSheet>
  );
}

export function TimeOffCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeOff } = usePractice();
  const { mutateAsync: addTimeOff } = useAddTimeOff();
  return (
    <SettingsCard
      title={t('practice.timeOff')}
      action={{ icon: 'plus', label: t('practice.addTimeOff') }}
      Editor={TimeOffEditor}
    >
      {timeOff.length === 0 ? (
        <AppText color="secondary">{t('practice.noTimeOff')}</AppText>
      ) : (
        <DividedList>
          {timeOff.map((range, index) => (
            <RemovableRow
              key={index}
              setting="timeOff"
              index={index}
              label={formatDateRange(range, language)}
              onUndo={() => addTimeOff(range)}
            />
          ))}
        </DividedList>
      )}
    </SettingsCard>
  );
}
