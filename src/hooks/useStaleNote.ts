import { useCurrentTime } from './useStores';
import type { CachedForecast } from '../domain/forecast';
import { isStale } from '../domain/freshness';
import { useI18n } from '../i18n/I18nContext';

/** "forecast from 2:24 AM" when `forecast` is stale; otherwise null. */
export function useStaleNote(forecast: CachedForecast | null): string | null {
  const { t, formatDayTime } = useI18n();
  const now = useCurrentTime();
  if (!forecast || !isStale(forecast, now)) return null;
  return t('status.fetched', { time: formatDayTime(forecast.fetchedAt, forecast.zone, now) });
}
