import { arc } from 'd3-shape';

import type { ImageSpec } from './imageSpec';
import { PALETTES } from '../../src/theme/palettes';

const { accent, onAccent } = PALETTES.light;

const LOGO_DIAMETER = 100;
const DIAL_INNER_RADIUS = 36;
const TRACK_OUTER_RADIUS = 45.5;
const SEGMENT_COUNT = 24;
/** The highlighted window, as segment indexes clockwise from the top. */
const WINDOW_SEGMENTS = { first: 17, last: 23 };

/** Three streamlines that get shorter, as the name says: the wind drops. */
const WIND_PATH = 'M-20 -5.5H12.5A8 8 0 1 0 5.1 -16.6M-20 5.5H1M-20 16.5H-8';
const DROPLET_PATH =
  'M12.5 2.4C15.5 6.8 19.5 10.2 19.5 14.6A7 7 0 0 1 5.5 14.6C5.5 10.2 9.5 6.8 12.5 2.4Z';

interface LogoColors {
  glyph: string;
  window: string;
  /** The opacity of the segments outside the window. */
  trackOpacity: number;
}

function drawGlyph(color: string): string {
  return `<path d="${DROPLET_PATH}" fill="${color}"/>
    <path d="${WIND_PATH}" fill="none" stroke="${color}" stroke-width="5.6" stroke-linecap="round"/>`;
}

function drawSegment(index: number, { window, trackOpacity }: LogoColors): string {
  const segmentAngle = (2 * Math.PI) / SEGMENT_COUNT;
  const isInWindow = index >= WINDOW_SEGMENTS.first && index <= WINDOW_SEGMENTS.last;
  const path = arc().cornerRadius(2.2)({
    innerRadius: DIAL_INNER_RADIUS,
    outerRadius: isInWindow ? LOGO_DIAMETER / 2 : TRACK_OUTER_RADIUS,
    startAngle: index * segmentAngle,
    endAngle: (index + 1) * segmentAngle,
    padAngle: 0.034,
  });
  return `<path d="${path}" fill="${window}" opacity="${isInWindow ? 1 : trackOpacity}"/>`;
}

function drawLogo(colors: LogoColors): string {
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => drawSegment(index, colors));
  return segments.join('') + drawGlyph(colors.glyph);
}

const ICON_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#22736A"/><stop offset="1" stop-color="#134841"/>
  </linearGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`;

const LOGO_ON_DARK = drawLogo({ glyph: onAccent, window: '#9FF0DF', trackOpacity: 0.34 });
const LOGO_ON_LIGHT = drawLogo({ glyph: accent, window: accent, trackOpacity: 0.24 });
/** Android uses only the alpha channel of the monochrome and notification icons. */
const LOGO_MASK = drawLogo({ glyph: 'white', window: 'white', trackOpacity: 0.45 });

const ICON_VIEW_BOX_SIZE = LOGO_DIAMETER / 0.83;
/** A launcher shows the middle 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_VIEW_BOX_SIZE = (ICON_VIEW_BOX_SIZE * 108) / 72;
/** Leaves a margin for the circular mask of Android's splash screen. */
const SPLASH_VIEW_BOX_SIZE = LOGO_DIAMETER / 0.96;

function defineImage(name: string, viewBoxSize: number, content: string, sizePx = 1024): ImageSpec {
  return { fileName: `${name}.png`, sizePx, viewBoxSize, content };
}

export const APP_ICON_IMAGES: ImageSpec[] = [
  defineImage('icon', ICON_VIEW_BOX_SIZE, ICON_BACKGROUND + LOGO_ON_DARK),
  defineImage('icon-dark', ICON_VIEW_BOX_SIZE, LOGO_ON_DARK),
  defineImage('adaptive-icon-foreground', ADAPTIVE_VIEW_BOX_SIZE, LOGO_ON_DARK),
  defineImage('adaptive-icon-monochrome', ADAPTIVE_VIEW_BOX_SIZE, LOGO_MASK),
  defineImage('splash-light', SPLASH_VIEW_BOX_SIZE, LOGO_ON_LIGHT),
  defineImage('splash-dark', SPLASH_VIEW_BOX_SIZE, LOGO_ON_DARK),
  // The dial's segments would blur at the status bar's 24 dp.
  defineImage('notification-icon', 56, drawGlyph('white'), 96),
];
