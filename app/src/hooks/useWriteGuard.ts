import { useNavigation } from '@react-navigation/native';
import { useIsOffline } from '../api/ConnectionProvider';
import { useAccount } from '../auth/useAccount';
import { useOverlay } from '../components';
import { useTranslation } from '../i18n/LanguageProvider';

interface GuardedProps {
  disabled: boolean;
  onPress(): unknown;
}

/**
 * Returns a function that builds the props of a control that starts a clinical or agenda write. The control is
 * disabled offline, and shows the renewal prompt in place of `action` when the practice has no active subscription.
 */
export function useWriteGuard(): (action: () => unknown) => GuardedProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlay();
  const isOffline = useIsOffline();
  const status = useAccount().practice?.subscriptionStatus ?? 'active';

  async function promptRenewal(inactiveStatus: 'none' | 'expired') {
    const isConfirmed = await askConfirmation({
      title: t(`subscription.prompt.${inactiveStatus}.title`),
      message: t(`subscription.prompt.${inactiveStatus}.message`),
      confirmLabel: t(`subscription.prompt.${inactiveStatus}.action`),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('Subscription');
    }
  }

  return (action) => ({ disabled: isOffline, onPress: status === 'active' ? action : () => promptRenewal(status) });
}
