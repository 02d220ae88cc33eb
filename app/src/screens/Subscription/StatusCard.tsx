import { formatDate, getCalendarDate } from '@mesura/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePractice } from '../../auth/useAccount';
import { AppText, Button, Card, Icon, Pill } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

const STATUS_TONES = { none: 'neutral', active: 'accent', expired: 'warning' } as const;

const BENEFITS = ['patients', 'agenda', 'diary', 'reports'] as const;

export function StatusCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { subscriptionStatus: status, subscriptionEndsAt, timeZone } = usePractice();
  const date = subscriptionEndsAt ? formatDate(getCalendarDate(subscriptionEndsAt, timeZone), language) : '';
  return (
    <Card tone={STATUS_TONES[status]}>
      <Pill tone={STATUS_TONES[status]} label={t(`subscription.status.${status}`)} />
      <AppText variant="heading">{t(`subscription.summary.${status}`, { date })}</AppText>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={layoutStyles.row}>
          <Icon name="check" size={20} color={colors.accent} />
          <AppText variant="small" color="secondary">
            {t(`subscription.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
      {status === 'active' && (
        <Button
          label={t('subscription.openPatients')}
          onPress={() => navigation.navigate('NutritionistTabs', { screen: 'Patients' }, { pop: true })}
        />
      )}
    </Card>
  );
}
