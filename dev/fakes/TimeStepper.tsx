import { View } from 'react-native';

import { IconButton } from '../../src/components/ui/IconButton';
import { layout } from '../../src/components/ui/layout';
import { Text } from '../../src/components/ui/Text';
import type { TimePickerProps } from '../../src/core/device';
import { MINUTES_PER_DAY, parseClockTime } from '../../src/domain/time';
import { formatClockTime, getClockFormat } from '../../src/i18n/timeFormat';

const STEP_MINUTES = 30;

/** Stands in for the system time picker, which does nothing in a browser. */
export function TimeStepper({ value, onChange, lang, accessibilityLabel }: TimePickerProps) {
  const minute = parseClockTime(value);
  const addMinutes = (minutes: number) =>
    onChange(formatClockTime((minute + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY, '24h'));
  return (
    <View style={layout.inlineRow}>
      <IconButton
        icon="remove"
        label={`${accessibilityLabel} −${STEP_MINUTES} min`}
        onPress={() => addMinutes(-STEP_MINUTES)}
      />
      <Text variant="label">{formatClockTime(minute, getClockFormat(lang))}</Text>
      <IconButton
        icon="add"
        label={`${accessibilityLabel} +${STEP_MINUTES} min`}
        onPress={() => addMinutes(STEP_MINUTES)}
      />
    </View>
  );
}
