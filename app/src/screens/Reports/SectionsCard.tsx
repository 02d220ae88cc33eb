import { REPORT_SECTIONS, type ReportSection, SECTION_NAMES, SHARED_SECTIONS } from '@mesura/domain/reports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../auth/useAccount';
import { Banner, Card, Checkbox } from '../../components';
import { useField } from '../../components/form/useField';
import { useLanguage } from '../../i18n/useLanguage';
import { styles } from './styles';
import type { ReportFormProps } from './useReportForm';

export function SectionsCard({ form }: ReportFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const availableSections = useAccount().user.role === 'nutritionist' ? REPORT_SECTIONS : SHARED_SECTIONS;
  const { field, error } = useField(form.control, 'sections');
  const selectedSections = field.value as ReportSection[];

  function setSectionSelected(section: ReportSection, isSelected: boolean): void {
    const otherSections = selectedSections.filter((selectedSection) => selectedSection !== section);
    field.onChange(isSelected ? [...otherSections, section] : otherSections);
  }

  return (
    <Card title={t('reports.sections')} style={styles.card}>
      <View role="group" aria-label={t('reports.sections')} style={styles.sections}>
        {availableSections.map((section) => (
          <View key={section} style={styles.section}>
            <Checkbox
              label={SECTION_NAMES[section][language]}
              isChecked={selectedSections.includes(section)}
              onChange={(isChecked) => setSectionSelected(section, isChecked)}
            />
          </View>
        ))}
      </View>
      {error !== undefined && <Banner tone="danger" message={error} />}
      {selectedSections.includes('visitNotes') && <Banner tone="warning" message={t('reports.privateNotesWarning')} />}
    </Card>
  );
}
