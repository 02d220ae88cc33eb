import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from '../../../App';
import { name } from '../../../app.json';
import type { Services } from '../services';

export function registerApp(services: Services): void {
  function PhoneApp() {
    return (
      <GestureHandlerRootView>
        <StatusBar barStyle="light-content" />
        <App services={services} />
      </GestureHandlerRootView>
    );
  }
  AppRegistry.registerComponent(name, () => PhoneApp);
}
