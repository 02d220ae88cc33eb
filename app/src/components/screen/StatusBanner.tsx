import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useIsOffline } from '../../api/ConnectionProvider';
import { AccountContext } from '../../auth/useAccount';
import { useTranslation } from '../../i18n/LanguageProvider';
import { Banner } from '../Banner';
import { Button } from '../Button';

export function StatusBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const account = useContext(AccountContext);
  const status = account?.practice?.subscriptionStatus ?? 'active';

  if (useIsOffline()) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t(account ? 'common.offlineBanner' : 'common.offline')}
      />
    );
  }
  if (status === 'active' || route.name === 'Subscription') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={t(`subscription.prompt.${status}.banner`)}
      action={
        <Button
          variant="text"
          label={t(`subscription.prompt.${status}.action`)}
          onPress={() => navigation.navigate('Subscription')}
        />
      }
    />
  );
}
