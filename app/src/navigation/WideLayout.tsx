import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { colors } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { SideRail } from './SideRail';
import type { TabName } from './tabs';

interface WideLayoutProps extends PropsWithChildren {
  tabsRouteName: 'NutritionistTabs' | 'PatientTabs';
  tabs: readonly TabName[];
  selectedTab: string;
  listPane?: ReactNode;
}

/** Returns the selected tab of the navigator at the bottom of the root stack. */
export function getSelectedTab({ routes: [tabsRoute] }: NavigationState): string | undefined {
  return tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
}

/** On a wide screen, keeps the side rail and an optional list beside whichever screen of the stack is open. */
export function WideLayout({ tabsRouteName, tabs, selectedTab, listPane, children }: WideLayoutProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (
    <View style={styles.layout}>
      {isWide && (
        <SideRail
          tabs={tabs}
          selectedTab={selectedTab}
          onSelect={(screen) => navigation.dispatch(StackActions.popTo(tabsRouteName, { screen }))}
        />
      )}
      {isWide && listPane}
      <View role="main" style={layoutStyles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background } });
