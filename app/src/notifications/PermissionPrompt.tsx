import { Banner, Button } from '../components';
import { useTranslation } from '../i18n/LanguageProvider';
import { useNotificationPermission } from './useNotificationPermission';

/** Offers the system's permission dialog until the user has answered it. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Banner
      icon="bell-ring-outline"
      message={t('notices.permission.prompt')}
      action={<Button variant="text" label={t('notices.permission.turnOn')} onPress={requestPermission} />}
    />
  );
}
