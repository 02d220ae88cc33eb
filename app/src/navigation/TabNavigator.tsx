import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { TabBarInsetContext } from '../components';
import { sizes, spacing } from '../constants/theme';
import { useIdleTickCount } from '../hooks/useIdleTickCount';
import { useIsWide } from '../hooks/useIsWide';
import { useTranslation } from '../i18n/LanguageProvider';
import { CapsuleTabBar } from './CapsuleTabBar';
import { renderScreenLayout } from './RootStack';
import { sceneStyles } from './sceneStyles';
import type { TabListProps, TabName } from './tabs';

const Tab = createBottomTabNavigator();

const PRELOAD_INTERVAL_MS = 150;

interface TabNavigatorProps<Name extends TabName> {
  tabs: readonly Name[];
  screens: Record<Name, ComponentType>;
  initialTab?: Name;
  /** The bar above the content on a wide screen. Without one, the side rail selects the tab. */
  WideTabBar?: ComponentType<TabListProps>;
  backBehavior?: 'history' | 'none';
}

export function TabNavigator<Name extends TabName>({
  tabs,
  screens,
  initialTab,
  WideTabBar,
  backBehavior = 'history',
}: TabNavigatorProps<Name>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  // The tabs mount one at a time, so that each opens at once and has its data before the device goes offline.
  const tickCount = useIdleTickCount(tabs.length + 1, PRELOAD_INTERVAL_MS);
  const TabBar = isWide ? WideTabBar : CapsuleTabBar;

  function renderTabBar({ state, navigation }: BottomTabBarProps) {
    return TabBar && <TabBar tabs={tabs} selectedTab={state.routeNames[state.index]} onSelect={navigation.navigate} />;
  }

  return (
    <TabBarInsetContext value={isWide ? 0 : sizes.capsuleHeight + spacing.md}>
      <Tab.Navigator
        initialRouteName={initialTab}
        backBehavior={backBehavior}
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={({ navigation, route }) => {
          const { index, routeNames } = navigation.getState();
          const tabIndex = routeNames.indexOf(route.name);
          const unfocusedStyle = tickCount > tabs.length ? sceneStyles.hidden : sceneStyles.preloading;
          return {
            headerShown: false,
            tabBarPosition: isWide ? 'top' : 'bottom',
            lazy: tabIndex >= tickCount,
            sceneStyle: tabIndex === index ? sceneStyles.focused : unfocusedStyle,
          };
        }}
      >
        {tabs.map((tab: TabName) => (
          <Tab.Screen
            key={tab}
            name={tab}
            component={screens[tab as Name]}
            options={{ title: t(`tabs.${tab}.title`) }}
          />
        ))}
      </Tab.Navigator>
    </TabBarInsetContext>
  );
}
