import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { useUnreadCount } from '../../hooks/useNotices';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { UnreadBadge } from './UnreadBadge';

export function NoticesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('notices.buttonWithCount', { unreadCount }) : t('tabs.Notices.title')}
      onPress={() => navigation.navigate('PatientNotices')}
      style={styles.bell}
    >
      <View>
        <Icon name="bell-outline" />
        <UnreadBadge />
      </View>
    </Touchable>
  );
}
