import { type ReasonKind, SNOOZE_DAYS } from '@mesura/domain/attention';
import { useState } from 'react';
import { useOverlay } from '../../components';
import { useSetSnoozed } from '../../hooks/useAttention';
import { useReissueInvite } from '../../hooks/usePatients';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { AppointmentEditor } from '../AppointmentEditor';

export type ReasonActions = ReturnType<typeof useReasonActions>;

/** Returns builders of button props for any patient's reasons, and `bookingSheet`, which the caller renders. */
export function useReasonActions() {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const guardWrite = useWriteGuard();
  const openPatient = useOpenPatient();
  const { mutateAsync: setSnoozed } = useSetSnoozed();
  const { mutateAsync: reissueInvite } = useReissueInvite();
  const [bookingPatientId, setBookingPatientId] = useState<string | null>(null);

  function getResolveProps(patientId: string, kind: ReasonKind) {
    switch (kind) {
      case 'rapidWeightChange':
        return { onPress: () => openPatient(patientId, 'Measurements') };
      case 'diaryQuiet':
        return { onPress: () => openPatient(patientId, 'DiaryReview') };
      case 'goalReversing':
      case 'goalOverdue':
      case 'goalReached':
        return { onPress: () => openPatient(patientId, 'Goals') };
      case 'missedVisit':
      case 'noNextVisit':
        return guardWrite(() => setBookingPatientId(patientId));
      case 'inviteExpiring':
        return guardWrite(() => reissueInvite(patientId).then(() => showToast({ message: t('attention.inviteSent') })));
    }
  }

  function getUnsnoozeProps(patientId: string, kind: ReasonKind) {
    return guardWrite(() => setSnoozed({ patientId, kind, isSnoozed: false }));
  }

  function getSnoozeProps(patientId: string, kind: ReasonKind) {
    return guardWrite(async () => {
      await setSnoozed({ patientId, kind, isSnoozed: true });
      showToast({
        message: t('attention.snoozed', { dayCount: SNOOZE_DAYS }),
        action: { label: t('common.undo'), onPress: getUnsnoozeProps(patientId, kind).onPress },
      });
    });
  }

  const bookingSheet = bookingPatientId !== null && (
    <AppointmentEditor patientId={bookingPatientId} onClose={() => setBookingPatientId(null)} />
  );
  return { getResolveProps, getSnoozeProps, getUnsnoozeProps, bookingSheet };
}
