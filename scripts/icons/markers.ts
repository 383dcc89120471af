import type { ImageSpec } from './imageSpec';
import type { MarkerIcon } from '../../src/core/baseMap';
import type { VerdictColor } from '../../src/domain/verdict';
import { PALETTES } from '../../src/theme/palettes';
import { MIN_TOUCH_SIZE, VERDICT_TOKENS } from '../../src/theme/tokens';

const PIXEL_RATIOS = [1, 2, 3];
const colors = PALETTES.light;

/** The white outline and the shadow keep a marker visible on light, dark and satellite tiles. */
function drawDisc(radius: number, color: string): string {
  return `<circle r="${radius + 2.5}" fill="white" style="filter: drop-shadow(0 1px 1.5px #0006)"/>
    <circle r="${radius}" fill="${color}"/>`;
}

function drawBadge(verdictColor: VerdictColor, glyphPath: string): string {
  const { fill, onFill } = VERDICT_TOKENS[verdictColor];
  return `${drawDisc(12.5, colors[fill])}
    <path d="${glyphPath}" fill="none" stroke="${colors[onFill]}" stroke-width="3"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

const MARKER_CONTENTS: Record<MarkerIcon, string> = {
  green: drawBadge('green', 'M-5.5 0.5L-1.7 4.4L5.5 -4'),
  amber: drawBadge('amber', 'M0 -6V1M0 6.2V6.3'),
  red: drawBadge('red', 'M-4.3 -4.3L4.3 4.3M4.3 -4.3L-4.3 4.3'),
  grey: drawBadge('grey', 'M-5 0H5'),
  point: drawDisc(6, colors.text),
  vertex: `${drawDisc(8, colors.accent)}<circle r="3" fill="white"/>`,
};

/** A marker's image is also its touch target, hence the transparent margin. */
export const MARKER_IMAGES: ImageSpec[] = Object.entries(MARKER_CONTENTS).flatMap(
  ([icon, content]) =>
    PIXEL_RATIOS.map((pixelRatio) => ({
      fileName: `markers/${icon}${pixelRatio === 1 ? '' : `@${pixelRatio}x`}.png`,
      sizePx: MIN_TOUCH_SIZE * pixelRatio,
      viewBoxSize: MIN_TOUCH_SIZE,
      content,
    })),
);
