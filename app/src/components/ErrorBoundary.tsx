import { Component, type PropsWithChildren } from 'react';
import { i18n } from '../i18n';
import { Button } from './Button';
import { CenteredPage } from './CenteredPage';
import { EmptyState } from './EmptyState';
import { OverlayProvider } from './overlay/OverlayProvider';

interface ErrorBoundaryProps extends PropsWithChildren {
  onGoBack?(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { children, onGoBack } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <OverlayProvider>
        <CenteredPage>
          <EmptyState
            icon="alert-circle-outline"
            title={i18n.t('common.crashTitle')}
            message={i18n.t('common.crashMessage')}
          >
            <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
            {onGoBack && <Button variant="text" label={i18n.t('common.back')} onPress={onGoBack} />}
          </EmptyState>
        </CenteredPage>
      </OverlayProvider>
    );
  }
}
