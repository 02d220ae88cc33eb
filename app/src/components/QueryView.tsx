import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError, NetworkError } from '../api/errors';
import { colors, spacing } from '../constants/theme';
import { useTranslation } from '../i18n/LanguageProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} style={styles.spinner} />
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders the query's data, even when outdated, or else its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.isError) {
    return <Spinner />;
  }
  return (
    <EmptyState
      icon={query.error instanceof NetworkError ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={describeError(query.error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
