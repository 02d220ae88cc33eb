import { MAX_BREAK_COUNT, timeRangeSchema } from '@mesura/domain/practices';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { usePractice } from '../../auth/useAccount';
import { AppText, DividedList, FormSheet, useSchemaForm } from '../../components';
import { useAddBreak } from '../../hooks/usePracticeSettings';
import { useTranslation } from '../../i18n/LanguageProvider';
import { RemovableRow } from './RemovableRow';
import { type EditorProps, SettingsCard } from './SettingsCard';
import { TimeRangeInput } from './TimeRangeInput';

const formSchema = z.object({ range: timeRangeSchema });

function BreakEditor({ title, onClose }: EditorProps) {
  const { t } = useTranslation();
  const { mutateAsync: addBreak } = useAddBreak();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { range: ['14:00', '15:00'] },
    onSubmit: ({ range }) => addBreak(range).then(onClose),
  });
  const { field } = useController({ control: form.control, name: 'range' });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <TimeRangeInput label={t('practice.break')} value={field.value} onChange={field.onChange} />
    </FormSheet>
  );
}

export function BreaksCard() {
  const { t } = useTranslation();
  const { breaks } = usePractice();
  const { mutateAsync: addBreak } = useAddBreak();
  return (
    <SettingsCard
      title={t('practice.breaks')}
      action={{ icon: 'plus', label: t('practice.addBreak'), disabled: breaks.length >= MAX_BREAK_COUNT }}
      Editor={BreakEditor}
    >
      {breaks.length === 0 ? (
        <AppText color="secondary">{t('practice.noBreaks')}</AppText>
      ) : (
        <DividedList>
          {breaks.map((range, index) => (
            <RemovableRow
              key={index}
              setting="breaks"
              index={index}
              label={range.join('–')}
              onUndo={() => addBreak(range)}
            />
          ))}
        </DividedList>
      )}
    </SettingsCard>
  );
}
