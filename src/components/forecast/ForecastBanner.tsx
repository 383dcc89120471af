import { memo, useMemo } from 'react';

import type { CachedForecast } from '../../domain/forecast';
import { isStale } from '../../domain/freshness';
import type { PointRefresh } from '../../hooks/usePointRefresh';
import { useRuntime } from '../../hooks/useRuntime';
import { useCurrentTime, useStatus } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { joinParts } from '../../i18n/valueFormat';
import { Banner } from '../ui/Banner';

interface ForecastBannerProps {
  forecast: CachedForecast;
  /** The refresh of the points on screen that are not fields. */
  pointRefresh?: PointRefresh;
}

/** Says when `forecast` was fetched, if the device is offline, a refresh failed or it is stale. */
export const ForecastBanner = memo(function ForecastBanner({
  forecast,
  pointRefresh,
}: ForecastBannerProps) {
  const { t, formatDayTime, formatDuration } = useI18n();
  const { refreshForecasts } = useRuntime();
  const now = useCurrentTime();
  const isOnline = useStatus('isOnline');
  const isRefreshing = useStatus('isRefreshing');
  const hasFailed = useStatus('hasRefreshFailed');
  if (isOnline && !hasFailed && !isStale(forecast, now)) return null;

  const time = formatDayTime(forecast.fetchedAt, forecast.zone, now);
  const fetchText =
    now > forecast.fetchedAt
      ? t('status.fetchedAgo', { time, age: formatDuration(now - forecast.fetchedAt) })
      : t('status.fetched', { time });
  if (!isOnline) {
    return (
      <Banner icon="cloud-offline-outline" message={joinParts(t('status.offline'), fetchText)} />
    );
  }
  if (isRefreshing || pointRefresh?.isRefreshing) {
    return <Banner icon="sync-outline" message={joinParts(t('status.refreshing'), fetchText)} />;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      message={joinParts(t(hasFailed ? 'status.refreshFailed' : 'status.stale'), fetchText)}
      action={{
        label: t('common.retry'),
        onPress() {
          pointRefresh?.retryRefresh();
          void refreshForecasts({ isForced: true });
        },
      }}
    />
  );
});

/** The banner of a screen that shows the verdicts of many `forecasts`. */
export function OldestForecastBanner({
  forecasts,
  pointRefresh,
}: Pick<ForecastBannerProps, 'pointRefresh'> & {
  forecasts: ReadonlyMap<unknown, CachedForecast | null>;
}) {
  const [oldestForecast] = useMemo(
    () =>
      [...forecasts.values()]
        .filter((forecast) => forecast !== null)
        .sort((first, second) => first.fetchedAt - second.fetchedAt),
    [forecasts],
  );
  return oldestForecast && <ForecastBanner forecast={oldestForecast} pointRefresh={pointRefresh} />;
}
