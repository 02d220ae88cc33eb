import type { Patient } from '@mesura/domain/patients';
import { useIsOffline } from '../../api/ConnectionProvider';
import { AppText, Banner, Button, Card, useOverlay } from '../../components';
import { useReissueInvite, useUnlinkAccount } from '../../hooks/usePatients';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { InviteCode } from './InviteCode';

function LinkedAccount({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlay();
  const isOffline = useIsOffline();
  const { mutateAsync: unlinkAccount } = useUnlinkAccount(patient.id);
  const email = patient.accountEmail;
  const canUnlink = !patient.arrivedByTransfer;

  async function confirmUnlink() {
    const confirmation = {
      title: t('patients.unlinkTitle'),
      message: t('patients.unlinkMessage', { email }),
      confirmLabel: t('patients.unlink'),
      isDestructive: true,
    };
    if (await askConfirmation(confirmation)) {
      await unlinkAccount();
    }
  }

  return (
    <>
      <AppText color="secondary">{t('patients.linkedTo', { email })}</AppText>
      {canUnlink && email !== patient.email && <Banner tone="warning" message={t('patients.differentEmail')} />}
      {canUnlink && (
        <Button
          variant="secondary"
          icon="link-off"
          label={t('patients.unlink')}
          disabled={isOffline}
          onPress={confirmUnlink}
        />
      )}
    </>
  );
}

function MissingAccount({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { mutateAsync: reissueInvite } = useReissueInvite();
  if (!patient.email) {
    return <AppText color="secondary">{t('patients.emailRequired')}</AppText>;
  }
  return (
    <>
      {patient.inviteCode ? (
        <InviteCode patient={patient} />
      ) : (
        <AppText color="secondary">{t('patients.notInvited')}</AppText>
      )}
      <Button
        variant={patient.inviteCode ? 'text' : 'primary'}
        icon="email-fast-outline"
        label={t(patient.inviteCode ? 'patients.sendNewCode' : 'patients.sendInvite')}
        {...guardWrite(() => reissueInvite(patient.id))}
      />
    </>
  );
}

export function AccountCard({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  return (
    <Card title={t('patients.appAccess')}>
      {patient.status === 'linked' ? <LinkedAccount patient={patient} /> : <MissingAccount patient={patient} />}
    </Card>
  );
}
