import { practiceSettingsSchema, SLOT_MINUTES_RANGE } from '@mesura/domain/practices';
import { useMemo } from 'react';
import { usePractice } from '../../auth/useAccount';
import {
  Columns,
  FormSheet,
  LabelledValue,
  NumberField,
  SearchChoiceField,
  TextField,
  useSchemaForm,
} from '../../components';
import { useTimeZones, useUpdatePractice } from '../../hooks/usePracticeSettings';
import { useTranslation } from '../../i18n/LanguageProvider';
import { getDeviceTimeZone } from '../../utils/device';
import { type EditorProps, SettingsCard } from './SettingsCard';

const formSchema = practiceSettingsSchema.pick({ practiceName: true, timeZone: true, slotMinutes: true });

function formatTimeZoneId(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}

function GeneralEditor({ title, onClose }: EditorProps) {
  const { t } = useTranslation();
  const practice = usePractice();
  const { data: timeZones } = useTimeZones();
  const { mutateAsync: updatePractice } = useUpdatePractice();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: practice,
    onSubmit: (changes) => updatePractice(changes).then(onClose),
  });
  const { control } = form;
  const timeZoneChoices = useMemo(() => {
    const likelyZones = [practice.timeZone, getDeviceTimeZone()];
    const values = [...new Set([...likelyZones, ...(timeZones ?? [])])];
    const options = values.map((value) => ({ value, label: formatTimeZoneId(value) }));
    return { options, suggestions: options.filter(({ value }) => likelyZones.includes(value)) };
  }, [practice.timeZone, timeZones]);
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <TextField control={control} name="practiceName" kind="name" label={t('practice.name')} />
      <NumberField
        control={control}
        name="slotMinutes"
        label={t('practice.slotLength')}
        hint={t('practice.slotLengthHint')}
        range={SLOT_MINUTES_RANGE}
      />
      <SearchChoiceField
        control={control}
        name="timeZone"
        label={t('practice.timeZone')}
        {...timeZoneChoices}
        searchLabel={t('practice.searchTimeZones')}
        noMatchMessage={t('practice.noTimeZoneMatch')}
      />
    </FormSheet>
  );
}

export function GeneralCard() {
  const { t } = useTranslation();
  const { practiceName, timeZone, slotMinutes } = usePractice();
  return (
    <SettingsCard
      title={t('practice.general')}
      action={{ icon: 'pencil-outline', label: t('practice.editGeneral') }}
      Editor={GeneralEditor}
    >
      <LabelledValue label={t('practice.name')} value={practiceName} />
      <Columns minWidth={120}>
        <LabelledValue label={t('practice.timeZone')} value={formatTimeZoneId(timeZone)} />
        <LabelledValue label={t('practice.slotLength')} value={t('appointments.minutes', { minutes: slotMinutes })} />
      </Columns>
    </SettingsCard>
  );
}
