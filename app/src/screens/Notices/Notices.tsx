import { useMemo } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { useAccount } from '../../auth/useAccount';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  LongList,
  QueryView,
  Screen,
  ScreenHeader,
  useBottomPadding,
  useColumnStyle,
} from '../../components';
import { sizes } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useInbox, useMarkNoticesRead, useUnreadCount } from '../../hooks/useNotices';
import { useTranslation } from '../../i18n/LanguageProvider';
import { PermissionPrompt } from '../../notifications/PermissionPrompt';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useOpenNotice } from '../../notifications/useOpenNotice';
import { getDeviceTimeZone } from '../../utils/device';
import { NoticeRow } from './NoticeRow';
import { styles } from './styles';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutateAsync: markRead } = useMarkNoticesRead();
  const buttonProps = { label: t('notices.markAllRead'), disabled: isOffline, onPress: () => markRead({}) };
  return useIsWide() ? (
    <Button variant="secondary" {...buttonProps} />
  ) : (
    <IconButton icon="check-all" {...buttonProps} />
  );
}

function NoticeList() {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  const openNotice = useOpenNotice();
  const { permission } = useNotificationPermission();
  const columnStyle = useColumnStyle();
  const bottomPadding = useBottomPadding();
  const deviceTimeZone = useMemo(() => getDeviceTimeZone(), []);
  return (
    <View style={[styles.list, columnStyle]}>
      <PermissionPrompt />
      {permission === 'denied' && (
        <Banner tone="neutral" icon="bell-off-outline" message={t('notices.permission.denied')} />
      )}
      <QueryView query={inboxQuery}>
        {({ items }) => (
          <LongList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <NoticeRow notice={item} deviceTimeZone={deviceTimeZone} onOpen={openNotice} />}
            ListEmptyComponent={
              <EmptyState icon="bell-outline" title={t('notices.emptyTitle')} message={t('notices.emptyMessage')} />
            }
            contentContainerStyle={bottomPadding}
          />
        )}
      </QueryView>
    </View>
  );
}

export function Notices() {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const unreadCount = useUnreadCount();
  const header = (
    <ScreenHeader
      hasBackButton={role === 'patient'}
      title={t('tabs.Notices.title')}
      subtitle={unreadCount > 0 ? t('notices.unreadCount', { unreadCount }) : undefined}
    >
      {unreadCount > 0 && <MarkAllReadButton />}
    </ScreenHeader>
  );
  return (
    <Screen maxWidth={sizes.columnWidth} header={header}>
      <NoticeList />
    </Screen>
  );
}
