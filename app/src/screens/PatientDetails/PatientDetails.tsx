import { QueryView, Screen, ScreenHeader, ScrollContent } from '../../components';
import { sizes } from '../../constants/theme';
import { PatientIdContext } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { FileHistoryCard } from '../MyFile';
import { AccountCard } from './AccountCard';
import { DetailsCard } from './DetailsCard';
import { VisitListCard } from './VisitListCard';

export function PatientDetails({ route }: RootScreenProps<'PatientDetails'>) {
  const { t } = useTranslation();
  const patientQuery = usePatient(route.params.patientId);
  return (
    <Screen
      maxWidth={sizes.columnWidth}
      header={<ScreenHeader hasBackButton title={t('patients.details')} subtitle={patientQuery.data?.name} />}
    >
      <ScrollContent>
        <QueryView query={patientQuery}>
          {(patient) => (
            <PatientIdContext key={patient.id} value={patient.id}>
              <DetailsCard patient={patient} />
              <AccountCard patient={patient} />
              <VisitListCard />
              <FileHistoryCard />
            </PatientIdContext>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
