import type { Appointment } from '@mesura/domain/appointments';
import { AppText, PagedList } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { VisitRow, type VisitRowProps } from './VisitRow';

const INITIAL_ROW_COUNT = 8;

interface VisitListProps extends Pick<VisitRowProps, 'onOpenActions'> {
  /** Oldest first. They are shown newest first. */
  appointments: Appointment[];
}

export function VisitList({ appointments, onOpenActions }: VisitListProps) {
  const { t } = useTranslation();
  if (appointments.length === 0) {
    return <AppText color="secondary">{t('appointments.noVisits')}</AppText>;
  }
  return (
    <PagedList
      items={[...appointments].reverse()}
      initialCount={INITIAL_ROW_COUNT}
      renderItem={(appointment) => (
        <VisitRow key={appointment.id} appointment={appointment} onOpenActions={onOpenActions} />
      )}
    />
  );
}
