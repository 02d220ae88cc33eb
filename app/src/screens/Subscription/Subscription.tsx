import { Linking } from 'react-native';
import { useAccount } from '../../auth/useAccount';
import { AppText, Button, Card, Screen, ScreenHeader, ScrollContent } from '../../components';
import { sizes } from '../../constants/theme';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useServices } from '../../platform/useServices';
import { PlanOffers } from './PlanOffers';
import { StatusCard } from './StatusCard';

export function Subscription() {
  const { t } = useTranslation();
  const { subscriptions } = useServices();
  const { supportEmail } = useAccount();
  return (
    <Screen maxWidth={sizes.columnWidth} header={<ScreenHeader hasBackButton title={t('subscription.title')} />}>
      <ScrollContent>
        <StatusCard />
        {subscriptions ? (
          <PlanOffers service={subscriptions} />
        ) : (
          <Card title={t('subscription.unavailableTitle')}>
            <AppText color="secondary">{t('subscription.unavailableMessage', { email: supportEmail })}</AppText>
            <Button
              icon="email-outline"
              label={t('subscription.contact')}
              onPress={() => Linking.openURL(`mailto:${supportEmail}`)}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
