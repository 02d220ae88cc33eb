import { Deferred, QueryView, Screen, ScreenHeader, ScrollContent } from '../../components';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { PatientIdContext } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useBrief } from '../../hooks/useVisits';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { PatientAttentionCard } from '../Attention';
import { FinishVisitButton } from '../FinishVisit';
import { BriefCards } from './BriefCards';
import { NotesCard } from './NotesCard';

export function VisitBrief({ route }: RootScreenProps<'VisitBrief'>) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const { data: patient } = usePatient(patientId);
  const briefQuery = useBrief(patientId);
  const header = (
    <ScreenHeader hasBackButton title={t('visits.title')} subtitle={patient?.name}>
      <FinishVisitButton />
    </ScreenHeader>
  );
  return (
    <PatientIdContext key={patientId} value={patientId}>
      <Screen header={header}>
        <Deferred>
          <ScrollContent>
            <PlanAllergyAlert />
            <PatientAttentionCard />
            <QueryView query={briefQuery}>
              {(brief) => (
                <>
                  <BriefCards brief={brief} />
                  <NotesCard />
                </>
              )}
            </QueryView>
          </ScrollContent>
        </Deferred>
      </Screen>
    </PatientIdContext>
  );
}
