import { formatDate, formatTime, getCalendarDate, parseCalendarDate } from '@mesura/domain/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, IconButton, Sheet, Touchable } from '../../components';
import { inputStyles } from '../../components/form/inputStyles';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import type { DateTimeInputProps } from '../services';

const DEFAULT_TIME = '09:00';

/**
 * For a past date, the native picker applies the local zone's historical UTC offset, whereas Hermes may apply the
 * current one. A time is therefore exchanged in UTC. A date is exchanged at local noon, which absorbs the difference.
 */
const TIME_PICKER_ZONE = 'UTC';

function toPickerDate({ mode, value, maxDate }: DateTimeInputProps): Date {
  if (mode === 'date') {
    return parseCalendarDate(value ?? maxDate ?? getCalendarDate(new Date()));
  }
  return new Date(`2001-01-15T${value ?? DEFAULT_TIME}:00Z`);
}

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, onChange, maxDate, isClearable, isInvalid } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [iosDraft, setIosDraft] = useState<Date | null>(null);
  const displayedValue = value && mode === 'date' ? formatDate(value, language) : value;
  const pickerOptions = {
    mode,
    timeZoneName: mode === 'time' ? TIME_PICKER_ZONE : undefined,
    maximumDate: maxDate ? parseCalendarDate(maxDate) : undefined,
  };

  function commitDate(date: Date) {
    onChange(mode === 'date' ? getCalendarDate(date) : formatTime(date, TIME_PICKER_ZONE));
    setIosDraft(null);
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions,
        value: toPickerDate(props),
        is24Hour: true,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setIosDraft(toPickerDate(props));
    }
  }

  return (
    <View style={layoutStyles.row}>
      <Touchable
        aria-label={label}
        aria-valuetext={displayedValue ?? undefined}
        onPress={openPicker}
        style={[inputStyles.box, isInvalid && inputStyles.invalid, layoutStyles.spacedRow, layoutStyles.fill]}
      >
        <AppText color={value ? 'text' : 'muted'}>{displayedValue ?? t('common.choose')}</AppText>
        <Icon name={mode === 'date' ? 'calendar' : 'clock-outline'} size={20} />
      </Touchable>
      {isClearable && value !== null && (
        <IconButton icon="close" label={t('common.clearField', { label })} onPress={() => onChange(null)} />
      )}
      {iosDraft && (
        <Sheet
          title={label}
          onClose={() => setIosDraft(null)}
          footer={<Button label={t('common.done')} onPress={() => commitDate(iosDraft)} />}
        >
          <DateTimePicker
            {...pickerOptions}
            value={iosDraft}
            display="spinner"
            themeVariant="dark"
            locale={language}
            onValueChange={(_event, date) => setIosDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
