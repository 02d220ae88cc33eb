import type { NavigationState } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { sceneStyles } from './sceneStyles';
import type { RootStackParams } from './types';

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

interface ScreenOptionsProps {
  navigation: { getState(): NavigationState };
  route: { key: string };
}

export const RootStack = createStackNavigator<RootStackParams>();

export function renderScreenLayout({ children, navigation }: ScreenLayoutProps): ReactElement {
  return <ErrorBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>;
}

function getScreenOptions({ navigation, route }: ScreenOptionsProps): StackNavigationOptions {
  const { routes, index } = navigation.getState();
  return { headerShown: false, cardStyle: route.key === routes[index]?.key ? sceneStyles.focused : sceneStyles.hidden };
}

export const ROOT_STACK_PROPS = {
  screenOptions: getScreenOptions,
  screenLayout: renderScreenLayout,
  // In a browser, detaching sets `display: none`, under which FlashList renders every row.
  detachInactiveScreens: Platform.OS !== 'web',
};
