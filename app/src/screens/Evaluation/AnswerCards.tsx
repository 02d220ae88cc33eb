import { describeAnswers, type DescribedAnswer, type EvaluationAnswers } from '@mesura/domain/evaluations';
import { Card, Columns, LabelledValue } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

function renderAnswer({ label, value }: DescribedAnswer) {
  return <LabelledValue key={label} label={label} value={value} />;
}

export function AnswerCards({ answers }: { answers: EvaluationAnswers }) {
  const { t } = useTranslation();
  const { habits, clinicalHistory } = describeAnswers(answers, useLanguage());
  const fixedHabits = habits.slice(0, -1);
  const freeTextHabits = habits.slice(-1);
  return (
    <Columns minWidth={320}>
      <Card title={t('evaluations.sections.clinicalHistory')} style={styles.sectionCard}>
        {clinicalHistory.map(renderAnswer)}
      </Card>
      <Card title={t('evaluations.sections.habits')} style={styles.sectionCard}>
        <Columns minWidth={120}>{fixedHabits.map(renderAnswer)}</Columns>
        {freeTextHabits.map(renderAnswer)}
      </Card>
    </Columns>
  );
}
