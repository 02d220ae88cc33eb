import { type TimeRange, timeRangeSchema } from '@mesura/domain/practices';
import { validateInput } from '@mesura/domain/validation';
import { View } from 'react-native';
import { AppText } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useServices } from '../../platform/useServices';

interface TimeRangeInputProps {
  /** Prefixes the accessible name of each input. */
  label: string;
  value: TimeRange;
  onChange(value: TimeRange): void;
}

/** A time picker has no 24:00, so an end of 00:00 stands for it. */
export function TimeRangeInput({ label, value, onChange }: TimeRangeInputProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const [start, end] = value;
  const result = validateInput(timeRangeSchema, value, useLanguage());
  const inputProps = { mode: 'time', isInvalid: !result.success } as const;
  return (
    <View style={layoutStyles.compactColumn}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <DateTimeInput
            {...inputProps}
            label={t('practice.rangeStart', { label })}
            value={start}
            onChange={(time) => onChange([time ?? '', end])}
          />
        </View>
        <AppText aria-hidden>–</AppText>
        <View style={layoutStyles.fill}>
          <DateTimeInput
            {...inputProps}
            label={t('practice.rangeEnd', { label })}
            value={end === '24:00' ? '00:00' : end}
            onChange={(time) => onChange([start, time === '00:00' ? '24:00' : (time ?? '')])}
          />
        </View>
      </View>
      {!result.success && (
        <AppText role="alert" variant="caption" color="danger">
          {Object.values(result.fields)[0]}
        </AppText>
      )}
    </View>
  );
}
