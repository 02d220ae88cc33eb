import { useState } from 'react';
import { Card, QueryView } from '../../components';
import { usePatientAppointments } from '../../hooks/useAppointments';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { type VisitSheet, VisitSheets } from '../Agenda/VisitSheets';
import { BookVisitButton } from '../AppointmentEditor';
import { VisitList } from '../PatientVisits';

/** The nutritionist's view of a patient's visits. */
export function VisitListCard() {
  const { t } = useTranslation();
  const appointmentsQuery = usePatientAppointments(usePatientId());
  const [sheet, setSheet] = useState<VisitSheet>();
  return (
    <Card title={t('appointments.title')} action={<BookVisitButton />}>
      <QueryView query={appointmentsQuery}>
        {(appointments) => (
          <VisitList
            appointments={appointments}
            onOpenActions={(appointment) => setSheet({ kind: 'actions', appointment })}
          />
        )}
      </QueryView>
      <VisitSheets sheet={sheet} onChange={setSheet} />
    </Card>
  );
}
