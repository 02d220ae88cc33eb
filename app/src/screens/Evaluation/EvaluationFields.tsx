import { ALLERGEN_NAMES, ALLERGENS } from '@mesura/domain/allergens';
import {
  ACTIVITY_LEVEL_NAMES,
  ALCOHOL_FREQUENCY_NAMES,
  type EvaluationAnswers,
  type EvaluationInput,
  HABIT_RANGES,
  SMOKING_STATUS_NAMES,
} from '@mesura/domain/evaluations';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import {
  AppText,
  ChoiceField,
  Columns,
  MultiChoiceField,
  NumberField,
  TextField,
  VisibleToPatientPill,
} from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

interface FieldsProps {
  control: Control<EvaluationInput, unknown, EvaluationInput>;
}

const QUANTITY_HABITS = ['mealsPerDay', 'waterLitres', 'sleepHours'] as const;

const CHOICE_HABITS = [
  { habit: 'activityLevel', optionNames: ACTIVITY_LEVEL_NAMES },
  { habit: 'alcohol', optionNames: ALCOHOL_FREQUENCY_NAMES },
  { habit: 'smoking', optionNames: SMOKING_STATUS_NAMES },
] as const;

function SectionHeading({ section }: { section: keyof EvaluationAnswers }) {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.wrappingRow}>
      <AppText role="heading" variant="heading">
        {t(`evaluations.sections.${section}`)}
      </AppText>
      <VisibleToPatientPill />
    </View>
  );
}

export function HabitFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <SectionHeading section="habits" />
      <Columns minWidth={110}>
        {QUANTITY_HABITS.map((habit) => (
          <NumberField
            key={habit}
            control={control}
            name={`habits.${habit}`}
            label={t(`evaluations.habits.${habit}`)}
            range={HABIT_RANGES[habit]}
          />
        ))}
      </Columns>
      {CHOICE_HABITS.map(({ habit, optionNames }) => (
        <ChoiceField
          key={habit}
          control={control}
          name={`habits.${habit}`}
          label={t(`evaluations.habits.${habit}`)}
          options={Object.entries(optionNames).map(([value, name]) => ({ value, label: name[language] }))}
          isClearable
        />
      ))}
      <TextField control={control} name="habits.notes" label={t('evaluations.habits.notes')} multiline />
    </>
  );
}

export function ClinicalHistoryFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  function renderTextField(answer: 'conditions' | 'medications' | 'allergies' | 'notes', hint?: string) {
    const label = t(`evaluations.clinicalHistory.${answer}`);
    return <TextField control={control} name={`clinicalHistory.${answer}`} label={label} hint={hint} multiline />;
  }

  return (
    <>
      <SectionHeading section="clinicalHistory" />
      {renderTextField('conditions')}
      {renderTextField('medications')}
      <MultiChoiceField
        control={control}
        name="clinicalHistory.allergens"
        label={t('evaluations.clinicalHistory.allergens')}
        options={ALLERGENS.map((value) => ({ value, label: ALLERGEN_NAMES[value][language] }))}
      />
      {renderTextField('allergies', t('evaluations.allergiesHint'))}
      {renderTextField('notes')}
    </>
  );
}
