import { toggleValue } from '@mesura/domain/collections';
import { REPORT_SECTIONS, SECTION_NAMES, SHARED_SECTIONS } from '@mesura/domain/reports';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useAccount } from '../../auth/useAccount';
import { Banner, Card, Chip } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import type { ReportFormProps } from './useReportForm';

export function SectionsCard({ form }: ReportFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const availableSections = useAccount().user.role === 'nutritionist' ? REPORT_SECTIONS : SHARED_SECTIONS;
  // Not `useField`: this card may be scrolled out of view, so its error shows beside the export buttons.
  const { field } = useController({ control: form.control, name: 'sections' });
  const selectedSections = field.value;

  return (
    <Card title={t('reports.sections')} style={styles.card}>
      <View role="group" aria-label={t('reports.sections')} style={styles.sections}>
        {availableSections.map((section) => (
          <Chip
            key={section}
            role="checkbox"
            label={SECTION_NAMES[section][language]}
            isSelected={selectedSections.includes(section)}
            onPress={() => field.onChange(toggleValue(selectedSections, section))}
          />
        ))}
      </View>
      {selectedSections.includes('visitNotes') && <Banner tone="warning" message={t('reports.privateNotesWarning')} />}
    </Card>
  );
}
