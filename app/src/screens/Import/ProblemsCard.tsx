import type { ImportSummary } from '@mesura/domain/imports';
import { formatNumber } from '@mesura/domain/numbers';
import { View } from 'react-native';
import { AppText, Card, PagedList, Pill } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { INITIAL_ROW_COUNT } from './constants';
import { styles } from './styles';

export function ProblemsCard({ summary: { problems, problemCount } }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (problemCount === 0) {
    return null;
  }
  return (
    <Card
      tone="warning"
      title={t('imports.problems')}
      action={<Pill tone="warning" icon="alert-outline" label={formatNumber(problemCount, language)} />}
    >
      <AppText variant="small" color="secondary">
        {t('imports.problemsHint')}
      </AppText>
      <PagedList
        initialCount={INITIAL_ROW_COUNT}
        items={problems}
        renderItem={({ row, message }, index) => (
          <View key={index} style={styles.problem}>
            <AppText variant="label" color="warning">
              {t('imports.row', { row })}
            </AppText>
            <AppText variant="small">{message}</AppText>
          </View>
        )}
      />
    </Card>
  );
}
