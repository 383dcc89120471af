import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';
import { useI18n } from '../../i18n/I18nContext';

interface ErrorScreenProps {
  cause: 'crash' | 'loadFailed' | 'newerData';
  onRetry(): void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps) {
  const { t } = useI18n();
  return (
    <ScrollScreen>
      <EmptyState
        icon="construct-outline"
        title={t(`errors.${cause}.title`)}
        message={t(`errors.${cause}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** Replaces a screen that throws. A retry mounts the navigation again from its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
