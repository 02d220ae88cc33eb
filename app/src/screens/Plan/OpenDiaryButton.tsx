import type { CalendarDate } from '@mesura/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';

/** Opens the diary on `date`, or on today when it is omitted. */
export function OpenDiaryButton({ date }: { date?: CalendarDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="food-apple-outline"
      label={t('plans.openDiary')}
      onPress={() => navigation.navigate('PatientTabs', { screen: 'Diary', params: { date } })}
    />
  );
}
