import { type Appointment, canMarkDone, hasStarted, isLive } from '@mesura/domain/appointments';
import { ActionSheet, type ListRowProps } from '../../components';
import { useNow, usePracticeTimeZone } from '../../hooks/useClock';
import { useConfirmCancellation } from '../../hooks/useConfirmCancellation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { VisitRow } from '../PatientVisits/VisitRow';
import { useMarkVisit } from './useMarkVisit';
import type { OpenSheetProps } from './VisitSheets';

interface VisitActionSheetProps extends OpenSheetProps {
  appointment: Appointment;
  onClose(): void;
}

export function VisitActionSheet({ appointment, onOpenSheet, onClose }: VisitActionSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const guardWrite = useWriteGuard();
  const markVisit = useMarkVisit(appointment);
  const confirmCancellation = useConfirmCancellation(appointment);
  const isMarkable = canMarkDone(appointment, now, usePracticeTimeZone());

  const actions: (ListRowProps | false)[] = [
    isLive(appointment) &&
      isMarkable && {
        icon: 'clipboard-check-outline',
        title: t('agenda.finishVisit'),
        ...guardWrite(() => onOpenSheet({ kind: 'finish', appointment })),
      },
    appointment.status !== 'done' &&
      isMarkable && {
        icon: 'check-circle-outline',
        title: t('agenda.mark.done'),
        ...guardWrite(() => markVisit('done')),
      },
    appointment.status !== 'noShow' &&
      hasStarted(appointment, now) && {
        icon: 'account-off-outline',
        title: t('agenda.mark.noShow'),
        ...guardWrite(() => markVisit('noShow')),
      },
    !isLive(appointment) && {
      icon: 'undo',
      title: t('agenda.mark.scheduled'),
      ...guardWrite(() => markVisit('scheduled')),
    },
    isLive(appointment) && {
      icon: 'pencil-outline',
      title: t('appointments.edit'),
      ...guardWrite(() => onOpenSheet({ kind: 'editor', appointment })),
    },
    isLive(appointment) && {
      icon: 'calendar-remove-outline',
      title: t('appointments.cancelVisit'),
      isDestructive: true,
      ...guardWrite(confirmCancellation),
    },
  ];
  return (
    <ActionSheet
      title={appointment.patientName}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    >
      <VisitRow appointment={appointment} />
    </ActionSheet>
  );
}
