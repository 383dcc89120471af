import { useCurrentTime, useTierLimits } from './useStores';
import { getColorAt, getHorizon, type EvaluatedForecast } from '../domain/evaluatedForecast';
import { getLocalTime } from '../domain/localTime';
import { MINUTE_MS } from '../domain/time';
import { isWindowOpen, listWindowsInRange } from '../domain/windows';
import { useI18n } from '../i18n/I18nContext';

/** What follows the current verdict: "until 11:00 AM", "opens Sun 7:00 AM" or "no window ahead". */
export function useOutlook(forecast: EvaluatedForecast): string {
  const { t, formatDayTime } = useI18n();
  const now = useCurrentTime();
  const horizon = getHorizon(forecast, now, useTierLimits().forecastDays);
  const [window] = listWindowsInRange(forecast.windows, horizon);
  const color = getColorAt(forecast, now);

  if (window && isWindowOpen(window, now)) {
    // A midnight is named by the day that it ends: "until Sun 12:00 AM" reads as Sunday night.
    if (window.end === getHorizon(forecast, now, 1).end) return t('verdict.untilMidnight');
    const endsAtMidnight = getLocalTime(window.end, forecast.zone).localMinute === 0;
    const endTime = endsAtMidnight ? window.end - MINUTE_MS : window.end;
    return t('verdict.until', { time: formatDayTime(endTime, forecast.zone, now) });
  }
  if (color === 'green') return t('verdict.outsideWorkingHours');
  if (window) return t('verdict.opens', { time: formatDayTime(window.start, forecast.zone, now) });
  return t(color === 'grey' ? 'verdict.noCurrentData' : 'verdict.noWindowAhead');
}
