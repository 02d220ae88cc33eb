import { formatFieldName, type ImportField, PATIENT_FIELDS, READING_FIELDS } from '@mesura/domain/imports';
import { View } from 'react-native';
import { Chip, ChipGroup, FieldFrame, Sheet } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

const SCALE_GROUPS = [{ labelKey: 'imports.readingFields', fields: READING_FIELDS }] as const;

const PRACTICE_GROUPS = [
  { labelKey: 'imports.patientFields', fields: PATIENT_FIELDS },
  { labelKey: 'imports.readingFields', fields: [...READING_FIELDS, 'source'] },
] as const;

interface FieldSheetProps {
  title: string;
  value: ImportField | null;
  isScaleImport: boolean;
  onChange(field: ImportField | null): void;
  onClose(): void;
}

export function FieldSheet({ title, value, isScaleImport, onChange, onClose }: FieldSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={layoutStyles.row}>
        <Chip label={t('imports.notImported')} isSelected={value === null} onPress={() => onChange(null)} />
      </View>
      {(isScaleImport ? SCALE_GROUPS : PRACTICE_GROUPS).map(({ labelKey, fields }) => (
        <FieldFrame key={labelKey} label={t(labelKey)}>
          <ChipGroup<ImportField>
            label={t(labelKey)}
            options={fields.map((field) => ({ value: field, label: formatFieldName(field, language) }))}
            value={value}
            onChange={onChange}
          />
        </FieldFrame>
      ))}
    </Sheet>
  );
}
