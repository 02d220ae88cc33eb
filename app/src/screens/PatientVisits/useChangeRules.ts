import {
  type Appointment,
  canPatientChange,
  CHANGE_CUTOFF_HOURS,
  getChangeDeadline,
} from '@mesura/domain/appointments';
import { useAccount } from '../../auth/useAccount';
import { useNow } from '../../hooks/useClock';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';

interface ChangeRules {
  canCancel: boolean;
  canReschedule: boolean;
  explanation: string;
}

/** Returns what the patient can do with an upcoming visit. The server checks again by its own clock. */
export function useChangeRules(appointment: Appointment): ChangeRules {
  const { t } = useTranslation();
  const now = useNow();
  const { nutritionist } = useAccount();
  const formatVisitTime = useFormatVisitTime();
  if (!canPatientChange(appointment, now)) {
    const explanation = t('appointments.changesClosed', { hours: CHANGE_CUTOFF_HOURS });
    return { canCancel: false, canReschedule: false, explanation };
  }
  if (!nutritionist?.isActive) {
    return { canCancel: true, canReschedule: false, explanation: t('appointments.practiceInactive') };
  }
  const time = formatVisitTime(getChangeDeadline(appointment));
  return { canCancel: true, canReschedule: true, explanation: t('appointments.changeDeadline', { time }) };
}
