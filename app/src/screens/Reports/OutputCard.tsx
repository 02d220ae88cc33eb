import { LANGUAGE_NAMES } from '@mesura/domain/language';
import type { ReportFormValues } from '@mesura/domain/reports';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { Banner, Button, Card, ListRow, Pill } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { FormatSheet } from './FormatSheet';
import { styles } from './styles';
import type { ReportFormProps } from './useReportForm';

export function OutputCard({ form }: ReportFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isWide = useIsWide();
  const [isEditingFormat, setIsEditingFormat] = useState(false);
  const [language, paper, separator] = useWatch({ control: form.control, name: ['language', 'paper', 'separator'] });
  const hasPrivateNotes = useWatch({ control: form.control, name: 'sections' }).includes('visitNotes');
  const formatSummary = [
    language && LANGUAGE_NAMES[language],
    paper && t(`reports.papers.${paper}`),
    separator && t(`reports.separators.${separator}`),
  ].join(' · ');

  function getButtonProps(output: ReportFormValues['output']) {
    return {
      style: styles.button,
      disabled: isOffline,
      onPress() {
        form.setValue('output', output);
        return form.submit();
      },
    };
  }

  return (
    <Card>
      <View style={styles.controls}>
        <Button icon="file-document-outline" label={t('reports.exportPdf')} {...getButtonProps('pdf')} />
        <View style={[styles.controls, styles.secondaryButtons]}>
          <Button variant="secondary" icon="table" label={t('reports.exportCsv')} {...getButtonProps('csv')} />
          <Button variant="secondary" icon="printer" label={t('reports.print')} {...getButtonProps('print')} />
        </View>
        <View style={[styles.format, isWide && styles.wideFormat]}>
          <ListRow
            icon="tune-variant"
            title={t('reports.format')}
            subtitle={formatSummary}
            onPress={() => setIsEditingFormat(true)}
          />
        </View>
      </View>
      {hasPrivateNotes && <Pill tone="warning" icon="eye-off-outline" label={t('reports.hasPrivateNotes')} />}
      {form.errorMessage !== undefined && <Banner tone="danger" message={form.errorMessage} />}
      {isOffline && <Banner tone="neutral" message={t('reports.offline')} />}
      {isEditingFormat && <FormatSheet form={form} onClose={() => setIsEditingFormat(false)} />}
    </Card>
  );
}
