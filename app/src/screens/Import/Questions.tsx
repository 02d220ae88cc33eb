import { formatDate } from '@mesura/domain/dates';
import { DATE_ORDERS, type ImportQuery, type ImportSummary, NAMESAKE_POLICIES } from '@mesura/domain/imports';
import { ChipGroup, type ChoiceOption } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { HeightQuestion } from './HeightQuestion';
import { QuestionCard } from './QuestionCard';

const MAX_LISTED_NAME_COUNT = 30;

/** An answer about one sheet does not hold for another. */
const NO_SHEET_ANSWERS = { mapping: undefined, dateOrder: undefined, namesakes: undefined };

export function hasOpenQuestion(summary: ImportSummary, answers: ImportQuery): boolean {
  return (
    (summary.ambiguousDate !== null && !answers.dateOrder) ||
    (summary.needsHeight && !answers.heightCm) ||
    (summary.namesakes.length > 0 && !answers.namesakes)
  );
}

function formatNames(names: string[]): string {
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + (names.length > MAX_LISTED_NAME_COUNT ? '…' : '.');
}

interface ChoiceQuestionProps<Value> {
  question: string;
  hint: string;
  options: ChoiceOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function ChoiceQuestion<Value extends string>({ question, hint, ...choiceProps }: ChoiceQuestionProps<Value>) {
  return (
    <QuestionCard question={question} hint={hint} isAnswered={choiceProps.value !== undefined}>
      <ChipGroup label={question} {...choiceProps} />
    </QuestionCard>
  );
}

interface QuestionsProps {
  summary: ImportSummary;
  answers: ImportQuery;
  onAnswer(changes: ImportQuery): void;
}

export function Questions({ summary, answers, onAnswer }: QuestionsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sheets, ambiguousDate, namesakes } = summary;
  return (
    <>
      {sheets.length > 1 && (
        <ChoiceQuestion
          question={t('imports.sheetQuestion')}
          hint={t('imports.sheetHint')}
          options={sheets.map((sheet) => ({ value: sheet, label: sheet }))}
          value={answers.sheet ?? summary.sheet}
          onChange={(sheet) => onAnswer({ sheet, ...NO_SHEET_ANSWERS })}
        />
      )}
      {ambiguousDate && (
        <ChoiceQuestion
          question={t('imports.dateQuestion', { text: ambiguousDate.text })}
          hint={t('imports.dateHint')}
          options={DATE_ORDERS.map((order) => ({
            value: order,
            label: t(`imports.dateOrders.${order}`, { date: formatDate(ambiguousDate[order], language) }),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      )}
      {namesakes.length > 0 && (
        <ChoiceQuestion
          question={t('imports.namesakeQuestion', { count: namesakes.length })}
          hint={t('imports.namesakeHint', { names: formatNames(namesakes) })}
          options={NAMESAKE_POLICIES.map((policy) => ({
            value: policy,
            label: t(`imports.namesakePolicies.${policy}`),
          }))}
          value={answers.namesakes}
          onChange={(policy) => onAnswer({ namesakes: policy })}
        />
      )}
      {summary.needsHeight && (
        <HeightQuestion heightCm={answers.heightCm} onChange={(heightCm) => onAnswer({ heightCm })} />
      )}
    </>
  );
}
