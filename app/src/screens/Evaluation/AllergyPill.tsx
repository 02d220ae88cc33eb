import { describeAllergies, getCurrentAllergies } from '@mesura/domain/evaluations';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Pill, Sheet } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useEvaluations } from '../../hooks/useEvaluations';
import { usePatientId } from '../../hooks/usePatientId';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** Keeps the fixed header to two lines of allergies on a phone. */
const MAX_CHARACTER_COUNT = 60;

export function AllergyPill() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: evaluations, isError } = useEvaluations(usePatientId());
  const [isOpen, setIsOpen] = useState(false);
  const formatLabel = (allergies: string) => t('evaluations.allergySummary', { allergies });
  if (!evaluations) {
    return <Pill label={formatLabel(t(isError ? 'common.loadFailed' : 'common.loading'))} />;
  }
  const description = describeAllergies(getCurrentAllergies(evaluations), language);
  if (description === null) {
    return <Pill label={formatLabel(t('common.notRecorded'))} />;
  }
  const characters = [...description.replace(/\n+/g, ' · ')];
  const isTruncated = characters.length > MAX_CHARACTER_COUNT;
  const summary = characters.slice(0, MAX_CHARACTER_COUNT).join('') + (isTruncated ? '…' : '');
  return (
    <View style={[layoutStyles.row, layoutStyles.shrink]}>
      <Pill tone="danger" icon="alert" label={formatLabel(summary)} />
      {isTruncated && <Button variant="text" label={t('evaluations.seeAll')} onPress={() => setIsOpen(true)} />}
      {isOpen && (
        <Sheet title={t('evaluations.clinicalHistory.allergies')} onClose={() => setIsOpen(false)}>
          <AppText selectable>{description}</AppText>
        </Sheet>
      )}
    </View>
  );
}
