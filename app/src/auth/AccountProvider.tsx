import { accountRoutes } from '@mesura/domain/accounts';
import { type PropsWithChildren, useEffect } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { Button, CenteredPage, QueryView } from '../components';
import { useSetLanguage, useTranslation } from '../i18n/LanguageProvider';
import { useSession } from './SessionProvider';
import { AccountContext } from './useAccount';

/** Detects an expired subscription, an ended session or an unreachable server while the app stays open. */
const REFETCH_INTERVAL_MS = 60_000;

/** Renders `children` once the account is known, from the server or from the read cache. */
export function AccountProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const setLanguage = useSetLanguage();
  const accountQuery = useApiQuery(accountRoutes.get, {}, { refetchInterval: REFETCH_INTERVAL_MS });
  const accountLanguage = accountQuery.data?.user.language;

  useEffect(() => {
    if (accountLanguage) {
      setLanguage(accountLanguage);
    }
  }, [accountLanguage, setLanguage]);

  if (accountQuery.data) {
    return <AccountContext value={accountQuery.data}>{children}</AccountContext>;
  }
  return (
    <CenteredPage>
      <QueryView query={accountQuery}>{() => null}</QueryView>
      {accountQuery.isError && <Button variant="text" label={t('settings.signOut')} onPress={() => endSession()} />}
    </CenteredPage>
  );
}
