import { LongList, useBottomPadding } from '../../components';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { REASON_APPEARANCES, useReasonTexts } from '../Attention';
import { PatientListRow, type PatientListRowProps } from './PatientListRow';
import type { ListedPatient } from './useListedPatients';

interface PatientRowsProps {
  patients: ListedPatient[];
  selectedPatientId?: string;
}

export function PatientRows({ patients, selectedPatientId }: PatientRowsProps) {
  const { t } = useTranslation();
  const { formatLastVisit } = useDateTexts();
  const { formatLabel } = useReasonTexts();
  const openPatient = useOpenPatient();
  const bottomPadding = useBottomPadding();

  function getPill({ status, attention }: ListedPatient): PatientListRowProps['pill'] {
    const [topReason] = attention.reasons;
    if (topReason) {
      return { label: formatLabel(topReason), tone: REASON_APPEARANCES[topReason.kind].tone };
    }
    const shownStatus = attention.isArchived ? 'archived' : status;
    return { label: t(`patients.status.${shownStatus}`), tone: shownStatus === 'pending' ? 'info' : 'neutral' };
  }

  function renderRow({ item: patient }: { item: ListedPatient }) {
    if (patient.status === 'transferred') {
      return <PatientListRow name={patient.name} pill={getPill(patient)} />;
    }
    return (
      <PatientListRow
        name={patient.name}
        pill={getPill(patient)}
        caption={formatLastVisit(patient.lastVisit)}
        isSelected={patient.id === selectedPatientId}
        onPress={() => openPatient(patient.id)}
      />
    );
  }

  return (
    <LongList
      data={patients}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      contentContainerStyle={bottomPadding}
    />
  );
}
