import { formatDate, getCalendarDate } from '@mesura/domain/dates';
import type { Patient } from '@mesura/domain/patients';
import { View } from 'react-native';
import { usePractice } from '../../auth/useAccount';
import { AppText, Banner, Button, Columns, useOverlay } from '../../components';
import { useNow } from '../../hooks/useClock';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useServices } from '../../platform/useServices';
import { styles } from './styles';

export function InviteCode({ patient: { inviteCode: code, inviteExpiresAt, email } }: { patient: Patient }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { showToast } = useOverlay();
  const { timeZone } = usePractice();
  const { serverUrl, textSharing } = useServices();
  if (!code || !inviteExpiresAt) {
    return null;
  }

  const date = formatDate(getCalendarDate(inviteExpiresAt, timeZone), language);
  if (new Date(inviteExpiresAt) < now) {
    return <Banner tone="warning" message={t('patients.codeExpired', { date })} />;
  }

  const { copyText, shareText } = textSharing;
  const shareMessage = t('patients.shareMessage', { code, url: `${serverUrl}/join?code=${code}` });

  function shareInvite() {
    return shareText
      ? shareText(shareMessage)
      : copyText(shareMessage).then(() => showToast({ message: t('patients.inviteCopied') }));
  }

  return (
    <>
      <View style={styles.codeBox}>
        <AppText variant="caption" color="secondary">
          {t('link.code')}
        </AppText>
        <AppText selectable variant="display" style={styles.code}>
          {code}
        </AppText>
      </View>
      <AppText variant="small" color="secondary">
        {t('patients.codeExplanation', { email, date })}
      </AppText>
      <Columns minWidth={120}>
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('patients.copyCode')}
          onPress={() => copyText(code).then(() => showToast({ message: t('patients.codeCopied') }))}
        />
        <Button variant="secondary" icon="share-variant" label={t('patients.shareCode')} onPress={shareInvite} />
      </Columns>
    </>
  );
}
