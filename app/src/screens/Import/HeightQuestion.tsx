import {
  formatShortMetricValue,
  measurementInputSchema,
  METRIC_NAMES,
  METRIC_RANGES,
} from '@mesura/domain/measurements';
import { View } from 'react-native';
import { AppText, Button, Form, NumberField, SubmitButton, useSchemaForm } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { QuestionCard } from './QuestionCard';

const heightSchema = measurementInputSchema.pick({ heightCm: true });

interface HeightQuestionProps {
  heightCm: number | undefined;
  onChange(heightCm: number | undefined): void;
}

export function HeightQuestion({ heightCm, onChange }: HeightQuestionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useSchemaForm({
    schema: heightSchema,
    defaultValues: { heightCm },
    onSubmit: (values) => onChange(values.heightCm),
  });
  return (
    <QuestionCard
      question={t('imports.heightQuestion')}
      hint={t('imports.heightHint')}
      isAnswered={heightCm !== undefined}
    >
      {heightCm === undefined ? (
        <Form form={form}>
          <NumberField
            control={form.control}
            name="heightCm"
            label={METRIC_NAMES.heightCm[language]}
            range={METRIC_RANGES.heightCm}
          />
          <SubmitButton label={t('imports.useHeight')} />
        </Form>
      ) : (
        <View style={layoutStyles.spacedRow}>
          <AppText variant="strong">{formatShortMetricValue('heightCm', heightCm, language)}</AppText>
          <Button variant="text" icon="pencil-outline" label={t('common.edit')} onPress={() => onChange(undefined)} />
        </View>
      )}
    </QuestionCard>
  );
}
