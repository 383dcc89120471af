import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useStatus } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';

interface MissingForecastProps {
  isReadingCache: boolean;
  skeleton: ReactNode;
}

/** Stands for a forecast that is loading, or explains why there is none. */
export function MissingForecast({ isReadingCache, skeleton }: MissingForecastProps) {
  const { t } = useI18n();
  const { refreshForecasts } = useRuntime();
  const isOnline = useStatus('isOnline');
  const isRefreshing = useStatus('isRefreshing');
  const hasFailed = useStatus('hasRefreshFailed');

  if (isReadingCache || isRefreshing || (isOnline && !hasFailed)) {
    return (
      <View accessible aria-busy aria-label={t('status.loading')} style={layout.stack}>
        {skeleton}
      </View>
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'thunderstorm-outline' : 'cloud-offline-outline'}
      title={t(isOnline ? 'status.failedTitle' : 'status.offlineTitle')}
      message={t(isOnline ? 'status.failedMessage' : 'status.offlineMessage')}
    >
      <Button label={t('common.retry')} onPress={() => void refreshForecasts({ isForced: true })} />
    </EmptyState>
  );
}
