import { Checkbox } from '../components';
import { useTranslation } from '../i18n/LanguageProvider';
import { useServices } from '../platform/useServices';

export function StaySignedInCheckbox(props: { isChecked: boolean; onChange(isChecked: boolean): void }) {
  const { t } = useTranslation();
  return useServices().credentialStore.offersStaySignedIn && <Checkbox label={t('auth.staySignedIn')} {...props} />;
}
