import type { ColorToken } from './palettes';
import type { VerdictColor } from '../domain/verdict';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 8, md: 16, lg: 24, full: 999 } as const;
/** The gap between stacked cards, and between the parts of a row. */
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;

type VerdictTokens = Record<'fill' | 'surface' | 'text' | 'onFill', ColorToken>;

export const VERDICT_TOKENS: Record<VerdictColor, VerdictTokens> = {
  green: { fill: 'greenFill', surface: 'greenSurface', text: 'greenText', onFill: 'onGreen' },
  amber: { fill: 'amberFill', surface: 'amberSurface', text: 'amberText', onFill: 'onAmber' },
  red: { fill: 'redFill', surface: 'redSurface', text: 'redText', onFill: 'onRed' },
  grey: { fill: 'greyFill', surface: 'greySurface', text: 'greyText', onFill: 'onGrey' },
};

/** A bar's height as a fraction of the tallest, so that a verdict is never color alone. */
export const VERDICT_HEIGHTS: Record<VerdictColor, number> = {
  green: 1,
  amber: 0.62,
  red: 0.3,
  grey: 0.12,
};
