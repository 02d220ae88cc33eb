import { formatDate } from '@mesura/domain/dates';
import type { Evaluation } from '@mesura/domain/evaluations';
import { AppText } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { AnswerCards } from './AnswerCards';
import { VersionsCard } from './VersionsCard';

/** The version in force and, once there are several, their history. `earlier` is newest first. */
export function EvaluationOverview({ current, earlier }: { current: Evaluation; earlier: Evaluation[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <AppText role="heading" variant="label" color="secondary">
        {`${t('evaluations.datedTitle', { date: formatDate(current.date, language) })} · ${current.authorName}`}
      </AppText>
      <AnswerCards answers={current} />
      {earlier.length > 0 && <VersionsCard evaluations={[current, ...earlier]} />}
    </>
  );
}
