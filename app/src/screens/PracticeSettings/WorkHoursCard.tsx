import { practiceSettingsSchema, type TimeRange, type Weekday, WEEKDAYS } from '@mesura/domain/practices';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { usePractice } from '../../auth/useAccount';
import { AppText, Checkbox, DividedList, FormSheet, useSchemaForm } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useUpdatePractice } from '../../hooks/usePracticeSettings';
import { useTranslation } from '../../i18n/LanguageProvider';
import { type EditorProps, SettingsCard } from './SettingsCard';
import { styles } from './styles';
import { TimeRangeInput } from './TimeRangeInput';

const DEFAULT_HOURS: TimeRange = ['09:00', '18:00'];

const formSchema = practiceSettingsSchema.pick({ workHours: true });

function WorkHoursEditor({ title, onClose }: EditorProps) {
  const { t } = useTranslation();
  const { workHours } = usePractice();
  const { mutateAsync: updatePractice } = useUpdatePractice();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { workHours },
    onSubmit: (changes) => updatePractice(changes).then(onClose),
  });
  const { field } = useController({ control: form.control, name: 'workHours' });

  function setHours(weekday: Weekday, hours: TimeRange | undefined) {
    const entries = Object.entries({ ...field.value, [weekday]: hours });
    field.onChange(Object.fromEntries(entries.filter(([, range]) => range !== undefined)));
  }

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      {WEEKDAYS.map((weekday) => {
        const label = t(`practice.weekdays.${weekday}`);
        const hours = field.value[weekday];
        return (
          <View key={weekday} style={layoutStyles.wrappingRow}>
            <View style={styles.weekday}>
              <Checkbox
                label={label}
                isChecked={hours !== undefined}
                onChange={(isOpen) => setHours(weekday, isOpen ? (workHours[weekday] ?? DEFAULT_HOURS) : undefined)}
              />
            </View>
            <View style={styles.weekdayHours}>
              {hours && <TimeRangeInput label={label} value={hours} onChange={(range) => setHours(weekday, range)} />}
            </View>
          </View>
        );
      })}
      <AppText variant="caption" color="muted">
        {t('practice.midnightHint')}
      </AppText>
    </FormSheet>
  );
}

export function WorkHoursCard() {
  const { t } = useTranslation();
  const { workHours } = usePractice();
  return (
    <SettingsCard
      title={t('practice.workHours')}
      action={{ icon: 'pencil-outline', label: t('practice.editWorkHours') }}
      Editor={WorkHoursEditor}
    >
      <DividedList>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={[layoutStyles.spacedRow, styles.hoursRow]}>
            <AppText>{t(`practice.weekdays.${weekday}`)}</AppText>
            <AppText color={workHours[weekday] ? 'text' : 'muted'}>
              {workHours[weekday]?.join('–') ?? t('practice.closed')}
            </AppText>
          </View>
        ))}
      </DividedList>
    </SettingsCard>
  );
}
