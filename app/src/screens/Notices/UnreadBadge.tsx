import { View } from 'react-native';
import { AppText } from '../../components';
import { useUnreadCount } from '../../hooks/useNotices';
import { styles } from './styles';

const MAX_SHOWN_COUNT = 9;

/** Sits on the top right corner of its parent. */
export function UnreadBadge() {
  const unreadCount = useUnreadCount();
  if (unreadCount === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="onAccent" align="center" allowFontScaling={false} style={styles.badgeText}>
        {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
      </AppText>
    </View>
  );
}
