import { arc, pointRadial } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { getColorAt, getHourStart, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import { getLocalTime } from '../../domain/localTime';
import { HOUR_MS, MINUTES_PER_DAY } from '../../domain/time';
import { useI18n } from '../../i18n/I18nContext';
import { getClockFormat } from '../../i18n/timeFormat';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING, VERDICT_HEIGHTS, VERDICT_TOKENS } from '../../theme/tokens';
import { formatHourSummary } from '../forecast/HourStrip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VerdictBadge } from '../ui/VerdictBadge';

export const DIAL_SIZE = 236;
const CENTER_RADIUS = 79;
const RING_INNER_RADIUS = 87;
const RING_THICKNESS = 22;
const NEEDLE_RADIUS = 114;

const createArc = arc().cornerRadius(3);

/** Radians clockwise from the top, where noon is. */
function getDialAngle(localMinute: number): number {
  return (localMinute / MINUTES_PER_DAY - 0.5) * 2 * Math.PI;
}

function createSegmentPath(localMinute: number, heightFraction: number): string {
  const path = createArc({
    innerRadius: RING_INNER_RADIUS,
    outerRadius: RING_INNER_RADIUS + RING_THICKNESS * heightFraction,
    startAngle: getDialAngle(localMinute),
    endAngle: getDialAngle(localMinute + 60),
    padAngle: 0.022,
  });
  return path ?? '';
}

const TRACK_PATH = Array.from({ length: 24 }, (_, hour) => createSegmentPath(hour * 60, 1)).join(
  '',
);

/** The hours from now until the clock shows the current hour again: 24, unless DST changes. */
function listDialHours(forecast: EvaluatedForecast, now: number) {
  const hours = Array.from({ length: 25 }, (_, hourOffset) => {
    const time = getHourStart(forecast, now) + hourOffset * HOUR_MS;
    return {
      localMinute: getLocalTime(time, forecast.zone).localMinute,
      color: getColorAt(forecast, time),
    };
  });
  return hours.filter(
    (hour, index) =>
      hours.findIndex(({ localMinute }) => localMinute === hour.localMinute) === index,
  );
}

interface VerdictDialProps {
  forecast: EvaluatedForecast;
  now: number;
  caption: string;
  onPress(): void;
}

function ClockLabel({ text }: { text: string }) {
  return (
    <Text
      variant="small"
      color="textSubtle"
      isCentered
      allowFontScaling={false}
      style={styles.clockLabel}
    >
      {text}
    </Text>
  );
}

/** A 24-hour clock face of the coming day, with the current verdict at its centre. */
export function VerdictDial({ forecast, now, caption, onPress }: VerdictDialProps) {
  const { t, lang, formatHour } = useI18n();
  const { colors } = useTheme();
  const color = getColorAt(forecast, now);
  const tokens = VERDICT_TOKENS[color];
  const title = t(`verdict.${color}`);
  const hours = listDialHours(forecast, now);
  const needleAngle = getDialAngle(getLocalTime(now, forecast.zone).localMinute);
  const [x1, y1] = pointRadial(needleAngle, CENTER_RADIUS + 3);
  const [x2, y2] = pointRadial(needleAngle, NEEDLE_RADIUS);
  const needle = { x1, y1, x2, y2, strokeLinecap: 'round' } as const;
  const summary = formatHourSummary(
    hours.map((hour) => hour.color),
    t,
  );

  return (
    <Touchable
      onPress={onPress}
      aria-label={`${title}, ${caption}. ${t('now.dialSummary', { summary })}`}
      style={layout.center}
    >
      <ClockLabel text={formatHour(12 * 60)} />
      <View style={styles.middleRow}>
        <ClockLabel text="6" />
        <View style={layout.center}>
          <Svg
            width={DIAL_SIZE}
            height={DIAL_SIZE}
            viewBox={`${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`}
          >
            <Path d={TRACK_PATH} fill={colors.surfaceInset} />
            {hours.map((hour) => (
              <Path
                key={hour.localMinute}
                d={createSegmentPath(hour.localMinute, VERDICT_HEIGHTS[hour.color])}
                fill={colors[VERDICT_TOKENS[hour.color].fill]}
              />
            ))}
            <Circle r={CENTER_RADIUS} fill={colors[tokens.surface]} />
            <Line {...needle} stroke={colors.surface} strokeWidth={6} />
            <Line {...needle} stroke={colors.text} strokeWidth={2.5} />
            <Circle cx={x2} cy={y2} r={4} fill={colors.text} />
          </Svg>
          <View style={styles.center}>
            <VerdictBadge color={color} size={38} />
            <Text variant={title.length > 9 ? 'title' : 'display'} color={tokens.text} isFitted>
              {title}
            </Text>
            <Text
              variant="label"
              color={tokens.text}
              isCentered
              maxFontSizeMultiplier={1.1}
              style={styles.caption}
            >
              {caption}
            </Text>
          </View>
        </View>
        <ClockLabel text={getClockFormat(lang) === '12h' ? '6' : '18'} />
      </View>
      <ClockLabel text={formatHour(0)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  middleRow: { flexDirection: 'row', alignItems: 'center' },
  clockLabel: { minWidth: SPACING.md },
  center: {
    position: 'absolute',
    alignItems: 'center',
    width: 2 * CENTER_RADIUS - SPACING.sm,
    paddingBottom: 6,
  },
  caption: { maxWidth: 130 },
});
