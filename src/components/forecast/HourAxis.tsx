import { TimeAxis } from './TimeAxis';
import { getLocalDay, resolveLocalTime, type TimeZone } from '../../domain/localTime';
import { MINUTES_PER_DAY, type TimeRange } from '../../domain/time';
import { useI18n } from '../../i18n/I18nContext';

const SEGMENT_MINUTES = 6 * 60;

/** The hour labels of the local day `range`, which can be 23 or 25 hours long. */
export function HourAxis({ range, zone }: { range: TimeRange; zone: TimeZone }) {
  const { formatHour } = useI18n();
  const localDay = getLocalDay(range.start, zone);
  const resolveTime = (localMinute: number) => resolveLocalTime({ localDay, localMinute }, zone);
  const segments = Array.from({ length: MINUTES_PER_DAY / SEGMENT_MINUTES }, (_, index) => {
    const startMinute = index * SEGMENT_MINUTES;
    const durationMs = resolveTime(startMinute + SEGMENT_MINUTES) - resolveTime(startMinute);
    return { label: formatHour(startMinute), fraction: durationMs / (range.end - range.start) };
  });
  return <TimeAxis segments={segments} />;
}
