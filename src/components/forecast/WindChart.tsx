import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { HourAxis } from './HourAxis';
import { HourStrip } from './HourStrip';
import {
  findHourAt,
  listColors,
  listHoursInRange,
  type EvaluatedForecast,
} from '../../domain/evaluatedForecast';
import type { ForecastHour } from '../../domain/forecast';
import { METHODS } from '../../domain/methods';
import { HOUR_MS, type TimeRange } from '../../domain/time';
import { isWindowOpen } from '../../domain/windows';
import { useCurrentTime } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 76;
const GUST_DASHES = '4 3';

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={layout.inlineRow}>
      <Svg width={14} height={10}>
        {children}
      </Svg>
      <Text variant="small" color="textSubtle">
        {label}
      </Text>
    </View>
  );
}

/** A day's wind and gusts over the band of wind that the profile allows. */
export function WindChart({ forecast, range }: { forecast: EvaluatedForecast; range: TimeRange }) {
  const { colors } = useTheme();
  const { t, formatNumber, formatQuantity, formatCellWithUnit } = useI18n();
  const width = useWindowDimensions().width - 4 * SPACING.md;
  const now = useCurrentTime();
  const { windMinKmh, windAmberKmh } = forecast.rules.limits;
  const { windMetric } = METHODS[forecast.rules.methodId];

  const hours = listHoursInRange(forecast, range).map(({ hour }) => hour);
  const gusts = hours.flatMap((hour) => hour.gust ?? []);
  const maxGust = gusts.length > 0 ? Math.max(...gusts) : null;
  const maxKmh =
    1.1 * Math.max(windAmberKmh, ...gusts, ...hours.map((hour) => hour[windMetric] ?? 0));
  const getX = ({ time }: ForecastHour) =>
    ((time + HOUR_MS / 2 - range.start) / (range.end - range.start)) * width;
  const getY = (kmh: number | null) => CHART_HEIGHT * (1 - (kmh ?? 0) / maxKmh);
  const createLinePath = (metric: 'wind10' | 'wind120' | 'gust') =>
    line<ForecastHour>(getX, (hour) => getY(hour[metric]))
      .defined((hour) => hour[metric] !== null)
      .curve(curveMonotoneX)(hours) ?? '';

  const currentHour = isWindowOpen(range, now) ? findHourAt(forecast, now)?.hour : undefined;
  const windStroke = { stroke: colors.accent, strokeWidth: 2.5 };
  const gustStroke = { stroke: colors.textSubtle, strokeWidth: 1.5, strokeDasharray: GUST_DASHES };

  return (
    <Card style={styles.card}>
      <View style={[layout.spreadRow, layout.wrap]}>
        <LegendEntry label={t(`metrics.${windMetric}.label`)}>
          <Line x1={0} x2={14} y1={5} y2={5} {...windStroke} />
        </LegendEntry>
        <LegendEntry label={t('forecast.maxGust', { value: formatCellWithUnit('gust', maxGust) })}>
          <Line x1={0} x2={14} y1={5} y2={5} {...gustStroke} />
        </LegendEntry>
        <LegendEntry
          label={`${formatNumber('speed', windMinKmh)}–${formatQuantity('speed', windAmberKmh)}`}
        >
          <Rect width={14} height={10} rx={3} fill={colors.greenFill} opacity={0.35} />
        </LegendEntry>
      </View>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${width} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Rect
          y={getY(windAmberKmh)}
          width={width}
          height={getY(windMinKmh) - getY(windAmberKmh)}
          rx={6}
          fill={colors.greenSurface}
        />
        <Path d={createLinePath('gust')} fill="none" {...gustStroke} />
        <Path d={createLinePath(windMetric)} fill="none" strokeLinecap="round" {...windStroke} />
        {currentHour && currentHour[windMetric] !== null && (
          <Circle
            cx={getX(currentHour)}
            cy={getY(currentHour[windMetric])}
            r={5}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
      <HourStrip colors={listColors(forecast, range)} height={17} />
      <HourAxis range={range} zone={forecast.zone} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingBottom: 10 } });
