import {
  type ColumnMapping,
  formatFieldName,
  type ImportColumn,
  type ImportField,
  remapColumn,
} from '@mesura/domain/imports';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Card, DividedList, ListRow, Pill } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { FieldSheet } from './FieldSheet';
import { styles } from './styles';

interface ColumnsCardProps {
  columns: ImportColumn[];
  isScaleImport: boolean;
  disabled: boolean;
  onChange(mapping: ColumnMapping): void;
}

export function ColumnsCard({ columns, isScaleImport, disabled, onChange }: ColumnsCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const mapping = columns.map(({ field }) => field);
  const getTitle = (index: number) => columns[index]?.header || t('imports.unnamedColumn', { number: index + 1 });

  function assignField(columnIndex: number, field: ImportField | null) {
    setSelectedIndex(undefined);
    onChange(remapColumn(mapping, columnIndex, field));
  }

  return (
    <Card title={t('imports.columns')}>
      <AppText variant="small" color="secondary">
        {t('imports.columnsHint')}
      </AppText>
      <DividedList>
        {columns.map(({ example, field }, index) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            subtitle={example}
            trailing={
              <View style={styles.fieldPill}>
                {field ? (
                  <Pill tone="accent" label={formatFieldName(field, language)} />
                ) : (
                  <Pill label={t('imports.notImported')} />
                )}
              </View>
            }
            disabled={disabled}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </DividedList>
      {selectedIndex !== undefined && (
        <FieldSheet
          title={getTitle(selectedIndex)}
          value={mapping[selectedIndex] ?? null}
          isScaleImport={isScaleImport}
          onChange={(field) => assignField(selectedIndex, field)}
          onClose={() => setSelectedIndex(undefined)}
        />
      )}
    </Card>
  );
}
