import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiProvider } from './src/api/ApiProvider';
import { ConnectionProvider } from './src/api/ConnectionProvider';
import { SessionProvider } from './src/auth/SessionProvider';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/platform/services';
import { ServicesContext } from './src/platform/useServices';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <LanguageProvider>
          <ErrorBoundary>
            <ConnectionProvider>
              <SessionProvider>
                <ApiProvider>
                  <RootNavigator />
                </ApiProvider>
              </SessionProvider>
            </ConnectionProvider>
          </ErrorBoundary>
        </LanguageProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
