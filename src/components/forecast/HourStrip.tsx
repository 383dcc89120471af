import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { VERDICT_COLORS, type VerdictColor } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import type { Translate } from '../../i18n/translate';
import { useTheme } from '../../theme/ThemeContext';
import { VERDICT_HEIGHTS, VERDICT_TOKENS } from '../../theme/tokens';

interface HourStripProps {
  colors: readonly VerdictColor[];
  height: number;
  /** The strip stretches to its container; this approximate width keeps the corners round. */
  nominalWidth?: number;
}

const BAR_WIDTH_FRACTION = 0.84;

export function formatHourSummary(colors: readonly VerdictColor[], t: Translate): string {
  const countHours = (color: VerdictColor) => colors.filter((entry) => entry === color).length;
  return t('verdict.hourSummary', {
    green: countHours('green'),
    amber: countHours('amber'),
    red: countHours('red'),
  });
}

function createBarPath(left: number, bottom: number, width: number, height: number): string {
  const radius = Math.min(3.5, width / 2.5, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${left} ${bottom - radius}v${-innerHeight}${arc} ${radius} ${-radius}h${innerWidth}` +
    `${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}` +
    `${arc} ${-radius} ${-radius}z`
  );
}

/** One bar per hour, drawn as one path per color so that 168 hours cost four native views. */
export const HourStrip = memo(function HourStrip({
  colors,
  height,
  nominalWidth = 320,
}: HourStripProps) {
  const { t } = useI18n();
  const palette = useTheme().colors;
  const step = nominalWidth / colors.length;
  const barWidth = step * BAR_WIDTH_FRACTION;
  const createColorPath = (color: VerdictColor) =>
    colors
      .map((entry, index) =>
        entry === color
          ? createBarPath(
              index * step + (step - barWidth) / 2,
              height,
              barWidth,
              height * VERDICT_HEIGHTS[color],
            )
          : '',
      )
      .join('');

  return (
    <View role="img" aria-label={formatHourSummary(colors, t)}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${nominalWidth} ${height}`}
        preserveAspectRatio="none"
      >
        {VERDICT_COLORS.filter((color) => colors.includes(color)).map((color) => (
          <Path key={color} d={createColorPath(color)} fill={palette[VERDICT_TOKENS[color].fill]} />
        ))}
      </Svg>
    </View>
  );
});
