import { createSkinfoldSchema, type DensityEquation, SKINFOLD_RANGE } from '@mesura/domain/bodyComposition';
import { formatMetricValue } from '@mesura/domain/measurements';
import { formatShortNumber } from '@mesura/domain/numbers';
import { type PropsWithChildren, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, Columns, FormSheet, NumberField, useSchemaForm } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export interface SkinfoldFormProps extends PropsWithChildren {
  equation: DensityEquation;
  age: number;
  onEstimate(bodyFatPct: number | null): void;
  onClose(): void;
}

export function SkinfoldForm({ equation, age, onEstimate, onClose, children }: SkinfoldFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const schema = useMemo(() => createSkinfoldSchema(equation, age), [equation, age]);
  const form = useSchemaForm({
    schema,
    defaultValues: {},
    onSubmit({ bodyFatPct }) {
      onEstimate(bodyFatPct);
      onClose();
    },
  });
  const { control } = form;
  const estimate = schema.safeParse(useWatch({ control })).data;
  return (
    <FormSheet
      form={form}
      title={t('measurements.skinfolds.title')}
      submitLabel={t('measurements.skinfolds.apply')}
      worksOffline
      onClose={onClose}
    >
      {children}
      <Columns minWidth={120}>
        {equation.sites.map((site) => (
          <NumberField
            key={site}
            control={control}
            name={site}
            label={t(`measurements.skinfolds.sites.${site}`)}
            range={SKINFOLD_RANGE}
          />
        ))}
      </Columns>
      {estimate?.bodyFatPct ? (
        <Banner
          tone="accent"
          message={t('measurements.skinfolds.result', {
            bodyFat: formatMetricValue('bodyFatPct', estimate.bodyFatPct, language),
            sum: formatShortNumber(estimate.sumMm, language),
          })}
        />
      ) : null}
    </FormSheet>
  );
}
