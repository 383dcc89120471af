import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';

import type { TimePickerProps } from '../core/device';
import { parseClockTime } from '../domain/time';
import { formatClockTime, getClockFormat } from '../i18n/timeFormat';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';

/** The native pickers edit a Date. One in UTC is unaffected by DST and by the device's zone. */
function getPickerOptions({ value, onChange }: TimePickerProps) {
  return {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  };
}

function InlineTimePicker(props: TimePickerProps) {
  const { name, colors } = useTheme();
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="compact"
      locale={props.lang}
      themeVariant={name === 'dark' ? 'dark' : 'light'}
      accentColor={colors.accent}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

function DialogTimePicker(props: TimePickerProps) {
  const styles = useStyles();
  const clockFormat = getClockFormat(props.lang);
  const timeLabel = formatClockTime(parseClockTime(props.value), clockFormat);
  const openDialog = () =>
    DateTimePickerAndroid.open({ ...getPickerOptions(props), is24Hour: clockFormat === '24h' });

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={props.accessibilityLabel}
      accessibilityValue={{ text: timeLabel }}
      onPress={openDialog}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{timeLabel}</Text>
    </Pressable>
  );
}

export function TimePicker(props: TimePickerProps) {
  return Platform.OS === 'ios' ? <InlineTimePicker {...props} /> : <DialogTimePicker {...props} />;
}

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accentSurface,
  },
  pressed: { opacity: 0.6 },
  label: { ...textStyles.bodyStrong, color: colors.accent },
}));
