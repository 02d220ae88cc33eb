import { View } from 'react-native';
import { useTranslation } from '../i18n/LanguageProvider';
import { AppText } from './AppText';

/** A read-only field. A blank value reads "Not recorded". */
export function LabelledValue({ label, value }: { label: string; value: string | null | undefined }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText selectable color={value ? 'text' : 'muted'}>
        {value || t('common.notRecorded')}
      </AppText>
    </View>
  );
}
