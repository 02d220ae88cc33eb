import { type Evaluation, listChangedAnswers } from '@mesura/domain/evaluations';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export function ChangedAnswers({ previous, current }: { previous: Evaluation; current: Evaluation }) {
  const { t } = useTranslation();
  const changes = listChangedAnswers(previous, current, useLanguage());
  return (
    <View style={styles.changes}>
      {changes.map(({ label, value, previousValue }) => (
        <View key={label}>
          <AppText variant="small">{`${label}: ${value ?? t('common.notRecorded')}`}</AppText>
          <AppText variant="caption" color="muted">
            {t('evaluations.previousAnswer', { value: previousValue ?? t('common.notRecorded') })}
          </AppText>
        </View>
      ))}
      {changes.length === 0 && (
        <AppText variant="caption" color="muted">
          {t('evaluations.noChanges')}
        </AppText>
      )}
    </View>
  );
}
