import { useState } from 'react';
import { useIsOffline } from '../../api/ConnectionProvider';
import { Card, DividedList, ListRow, useOverlay } from '../../components';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useDeviceData } from '../../hooks/useDeviceData';
import { useTranslation } from '../../i18n/LanguageProvider';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { styles } from './styles';

export function AccountMenu() {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlay();
  const { signOut } = useAuthActions();
  const { countPendingEntries } = useDeviceData();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'password' | 'deletion' | null>(null);

  async function confirmSignOut() {
    const count = await countPendingEntries();
    const confirmation = {
      title: t('settings.pendingTitle', { count }),
      message: t('settings.pendingMessage'),
      confirmLabel: t('settings.signOut'),
    };
    if (count === 0 || (await askConfirmation(confirmation))) {
      await signOut();
    }
  }

  return (
    <Card style={styles.menu}>
      <DividedList>
        <ListRow
          icon="lock-reset"
          title={t('settings.changePassword')}
          disabled={isOffline}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow icon="logout" title={t('settings.signOut')} trailing={null} onPress={confirmSignOut} />
        <ListRow
          icon="delete-outline"
          title={t('settings.deleteAccount')}
          isDestructive
          disabled={isOffline}
          onPress={() => setOpenSheet('deletion')}
        />
      </DividedList>
      {openSheet === 'password' && <ChangePasswordSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Card>
  );
}
