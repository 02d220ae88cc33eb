import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { TabBarInsetContext } from '../components';
import { sizes, spacing } from '../constants/theme';
import { useIdleTickCount } from '../hooks/useIdleTickCount';
import { useIsWide } from '../hooks/useIsWide';
import { useTranslation } from '../i18n/LanguageProvider';
import { CapsuleTabBar } from './CapsuleTabBar';
import { renderScreenLayout } from './RootStack';
import type { TabListProps, TabName } from './tabs';

const Tab = createBottomTabNavigator();

/** A browser only covers an unselected tab. Hiding it takes it out of the keyboard's reach. */
const HIDDEN_SCENE_STYLE = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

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
  const preloadedTabCount = useIdleTickCount(tabs.length);
  const TabBar = isWide ? WideTabBar : CapsuleTabBar;

  function renderTabBar({ state, navigation }: BottomTabBarProps) {
    return (
      TabBar && (
        <TabBar tabs={tabs} selectedTab={state.routeNames[state.index]} onSelect={(tab) => navigation.navigate(tab)} />
      )
    );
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
          return {
            headerShown: false,
            tabBarPosition: isWide ? 'top' : 'bottom',
            lazy: routeNames.indexOf(route.name) >= preloadedTabCount,
            sceneStyle: route.name === routeNames[index] ? undefined : HIDDEN_SCENE_STYLE,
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
