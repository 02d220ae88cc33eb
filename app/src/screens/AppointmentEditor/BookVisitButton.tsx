import { useState } from 'react';
import { Button, IconButton } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AppointmentEditor } from './AppointmentEditor';

export function BookVisitButton() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const isWide = useIsWide();
  const guardWrite = useWriteGuard();
  const [isBooking, setIsBooking] = useState(false);
  const buttonProps = { label: t('appointments.book'), ...guardWrite(() => setIsBooking(true)) };
  return (
    <>
      {isWide ? <Button variant="secondary" {...buttonProps} /> : <IconButton icon="calendar-plus" {...buttonProps} />}
      {isBooking && <AppointmentEditor patientId={patientId} onClose={() => setIsBooking(false)} />}
    </>
  );
}
