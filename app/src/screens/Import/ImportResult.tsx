import type { ImportSummary } from '@mesura/domain/imports';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Columns, EmptyState, ScrollContent } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { ImportTotals } from './ImportTotals';
import { ProblemsCard } from './ProblemsCard';
import { COLUMN_MIN_WIDTH } from './styles';

interface ImportResultProps {
  summary: ImportSummary;
  patientId?: string;
  onChooseFile(): Promise<void>;
}

export function ImportResult({ summary, patientId, onChooseFile }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPatient = useOpenPatient();
  const guardWrite = useWriteGuard();
  return (
    <ScrollContent>
      <Columns minWidth={COLUMN_MIN_WIDTH}>
        <Card tone="accent">
          <EmptyState
            icon="check"
            title={t('imports.complete')}
            message={t(patientId ? 'imports.readingsSaved' : 'imports.notInvited')}
          >
            {patientId ? (
              <Button label={t('imports.viewMeasurements')} onPress={() => openPatient(patientId)} />
            ) : (
              <Button
                label={t('imports.viewPatients')}
                onPress={() => navigation.navigate('NutritionistTabs', { screen: 'Patients' }, { pop: true })}
              />
            )}
            <Button variant="text" label={t('imports.importAnother')} {...guardWrite(onChooseFile)} />
          </EmptyState>
        </Card>
        <>
          <ImportTotals summary={summary} isScaleImport={patientId !== undefined} />
          <ProblemsCard summary={summary} />
        </>
      </Columns>
    </ScrollContent>
  );
}
