import { useCurrentTime, useStatus } from './useStores';
import { getUtcOffsetMinutes, type TimeZone } from '../domain/localTime';
import { formatUtcOffset } from '../i18n/timeFormat';

/** "UTC−3" when the clock of `zone` differs from the device's; otherwise null. */
export function useZoneSuffix(zone: TimeZone | undefined): string | null {
  const now = useCurrentTime();
  const deviceOffsetMinutes = getUtcOffsetMinutes(now, useStatus('deviceZone'));
  if (!zone || getUtcOffsetMinutes(now, zone) === deviceOffsetMinutes) return null;
  return formatUtcOffset(now, zone);
}
