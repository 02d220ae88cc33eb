import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { MeasurementSheet } from './MeasurementSheet';

export function AddMeasurementButton() {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { data: measurements = [], isPending } = useMeasurements(usePatientId());
  const [isOpen, setIsOpen] = useState(false);
  // The form waits for the measurements, from which it prefills the height.
  return (
    <>
      <Button
        icon="plus"
        label={t('measurements.add')}
        isBusy={isOpen && isPending}
        {...guardWrite(() => setIsOpen(true))}
      />
      {isOpen && !isPending && <MeasurementSheet measurements={measurements} onClose={() => setIsOpen(false)} />}
    </>
  );
}
