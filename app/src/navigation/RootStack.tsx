import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { layoutStyles } from '../constants/layoutStyles';
import type { RootStackParams } from './types';

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

export const RootStack = createStackNavigator<RootStackParams>();

export function renderScreenLayout({ children, navigation }: ScreenLayoutProps): ReactElement {
  return <ErrorBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>;
}

const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: layoutStyles.fill };

export const ROOT_STACK_PROPS = {
  screenOptions,
  screenLayout: renderScreenLayout,
  // In a browser, detaching sets `display: none`, under which FlashList renders every row.
  detachInactiveScreens: Platform.OS !== 'web',
};
