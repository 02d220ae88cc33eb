import type { Appointment } from '@mesura/domain/appointments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, DividedList } from '../../components';
import { VisitRow, type VisitRowProps } from './VisitRow';

const PAGE_SIZE = 10;

interface VisitListProps extends Pick<VisitRowProps, 'onOpenActions'> {
  /** Oldest first. They are shown newest first. */
  appointments: Appointment[];
}

export function VisitList({ appointments, onOpenActions }: VisitListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (appointments.length === 0) {
    return <AppText color="secondary">{t('appointments.noVisits')}</AppText>;
  }
  const newestFirst = appointments.slice(-visibleCount).reverse();
  return (
    <>
      <DividedList>
        {newestFirst.map((appointment) => (
          <VisitRow key={appointment.id} appointment={appointment} onOpenActions={onOpenActions} />
        ))}
      </DividedList>
      {appointments.length > visibleCount && (
        <Button
          variant="text"
          label={t('appointments.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
