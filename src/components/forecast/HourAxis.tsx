import { View } from 'react-native';

import { getLocalTime, type TimeZone } from '../../domain/localTime';
import { HOUR_MS, type TimeRange } from '../../domain/time';
import { useI18n } from '../../i18n/I18nContext';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const TICK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Evenly spaced hour labels for a day, which can be 23 or 25 hours long. */
export function HourAxis({ range, zone }: { range: TimeRange; zone: TimeZone }) {
  const { formatHour } = useI18n();
  const hourCount = (range.end - range.start) / HOUR_MS;
  return (
    <View aria-hidden style={layout.spreadRow}>
      {TICK_FRACTIONS.map((fraction) => {
        const time = range.start + Math.round(fraction * hourCount) * HOUR_MS;
        return (
          <Text key={fraction} variant="small" color="textSubtle" isSingleLine>
            {formatHour(getLocalTime(time, zone).localMinute)}
          </Text>
        );
      })}
    </View>
  );
}
