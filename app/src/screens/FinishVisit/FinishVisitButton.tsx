import { type Appointment, canMarkDone, isLive } from '@mesura/domain/appointments';
import { useState } from 'react';
import { Button } from '../../components';
import { usePatientAppointments } from '../../hooks/useAppointments';
import { useNow, usePracticeTimeZone } from '../../hooks/useClock';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { FinishVisitSheet } from './FinishVisitSheet';

/** Shows only while the patient has an unmarked visit with this practice, today or earlier. */
export function FinishVisitButton() {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = usePracticeTimeZone();
  const guardWrite = useWriteGuard();
  const { data: appointments } = usePatientAppointments(usePatientId());
  const [openedVisit, setOpenedVisit] = useState<Appointment | null>(null);
  const unfinishedVisit = appointments?.findLast(
    (visit) => visit.nutritionistId !== null && isLive(visit) && canMarkDone(visit, now, timeZone),
  );
  return (
    <>
      {unfinishedVisit && (
        <Button label={t('visits.finish.title')} {...guardWrite(() => setOpenedVisit(unfinishedVisit))} />
      )}
      {openedVisit && <FinishVisitSheet appointment={openedVisit} onClose={() => setOpenedVisit(null)} />}
    </>
  );
}
