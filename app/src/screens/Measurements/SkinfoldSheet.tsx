import { listDensityEquations } from '@mesura/domain/bodyComposition';
import { calculateAge, type CalendarDate } from '@mesura/domain/dates';
import { useState } from 'react';
import { Banner, ChipGroup, FieldFrame, Sheet } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';
import { SkinfoldForm, type SkinfoldFormProps } from './SkinfoldForm';

type SkinfoldSheetProps = Pick<SkinfoldFormProps, 'onEstimate' | 'onClose'> & { date: CalendarDate };

/** Offers the equations that apply to the patient on `date`, or says why none does. */
export function SkinfoldSheet({ date, onEstimate, onClose }: SkinfoldSheetProps) {
  const { t } = useTranslation();
  const { birthDate, sex } = usePatient(usePatientId()).data ?? {};
  const [selectedMethod, setSelectedMethod] = useState<string>();

  function renderExplanation(message: string) {
    return (
      <Sheet title={t('measurements.skinfolds.title')} onClose={onClose}>
        <Banner message={message} />
      </Sheet>
    );
  }

  if (!birthDate || !sex) {
    return renderExplanation(t('measurements.skinfolds.needsDetails'));
  }
  const age = calculateAge(birthDate, date);
  const equations = listDensityEquations(sex, age);
  const equation = equations.find(({ method }) => method === selectedMethod) ?? equations[0];
  if (!equation) {
    return renderExplanation(t('measurements.skinfolds.noEquation'));
  }
  const label = t('measurements.skinfolds.method');
  return (
    <SkinfoldForm equation={equation} age={age} onEstimate={onEstimate} onClose={onClose}>
      <FieldFrame label={label} hint={t(`measurements.skinfolds.population.${equation.sex}`, { ...equation.ageRange })}>
        <ChipGroup<string>
          label={label}
          options={equations.map(({ method }) => ({
            value: method,
            label: t(`measurements.skinfolds.methods.${method}`),
          }))}
          value={equation.method}
          onChange={setSelectedMethod}
        />
      </FieldFrame>
    </SkinfoldForm>
  );
}
