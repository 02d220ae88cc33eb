import { View } from 'react-native';
import { Icon } from '../components';
import { colors } from '../constants/theme';
import { UnreadBadge } from '../screens/Notices';
import { TAB_ICONS, type TabName } from './tabs';

export function TabIcon({ tab, isSelected }: { tab: TabName; isSelected: boolean }) {
  return (
    <View>
      <Icon name={TAB_ICONS[tab]} color={isSelected ? colors.text : colors.secondary} />
      {tab === 'Notices' && <UnreadBadge />}
    </View>
  );
}
