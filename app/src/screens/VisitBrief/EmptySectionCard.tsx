import { AppText, Button, Card } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { styles } from './styles';

/** A part of the brief that has no data, with a link to the profile tab where the data is added. */
export function EmptySectionCard({ tab }: { tab: 'Measurements' | 'Goals' }) {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const openPatient = useOpenPatient();
  return (
    <Card title={t(`tabs.${tab}.title`)}>
      <AppText color="secondary">{t(`visits.brief.empty.${tab}.message`)}</AppText>
      <Button
        variant="text"
        label={t(`visits.brief.empty.${tab}.action`)}
        onPress={() => openPatient(patientId, tab)}
        style={styles.sectionLink}
      />
    </Card>
  );
}
