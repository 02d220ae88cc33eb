import { DarkTheme, type DocumentTitleOptions, NavigationContainer } from '@react-navigation/native';
import { lazy, Suspense, useMemo } from 'react';
import { AccountProvider } from '../auth/AccountProvider';
import { useSession } from '../auth/SessionProvider';
import { CenteredPage, Spinner } from '../components';
import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { colors } from '../constants/theme';
import { useServices } from '../platform/useServices';
import { createLinking, parseEntryPath } from './linking';
import { SignedOutNavigator } from './SignedOutNavigator';

// A browser downloads only the screens of the user's role.
const ROLE_NAVIGATORS = {
  nutritionist: lazy(() => import('./NutritionistNavigator')),
  patient: lazy(() => import('./PatientNavigator')),
  signedOut: SignedOutNavigator,
};

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background } };

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options) => (options?.title ? `${options.title} · Mesura` : 'Mesura'),
};

export function RootNavigator() {
  const { serverUrl } = useServices();
  const { credentials, entryPath } = useSession();
  const audience = credentials?.role ?? 'signedOut';
  const linking = useMemo(() => createLinking(audience, serverUrl), [audience, serverUrl]);
  const RoleNavigator = ROLE_NAVIGATORS[audience];
  const loadingPage = (
    <CenteredPage>
      <Spinner />
    </CenteredPage>
  );
  const navigator = (
    <Suspense fallback={loadingPage}>
      <NavigationContainer
        theme={THEME}
        linking={linking}
        initialState={entryPath ? parseEntryPath(audience, entryPath) : undefined}
        documentTitle={DOCUMENT_TITLE}
        fallback={loadingPage}
      >
        <RoleNavigator />
      </NavigationContainer>
    </Suspense>
  );
  return <OverlayProvider>{credentials ? <AccountProvider>{navigator}</AccountProvider> : navigator}</OverlayProvider>;
}
