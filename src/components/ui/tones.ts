import { VERDICT_TOKENS } from '../../theme/tokens';

/** The tinted surfaces, each with the text color that is legible on it. */
export const TONES = {
  ...VERDICT_TOKENS,
  accent: { fill: 'accent', surface: 'accentSurface', text: 'accent' },
} as const;

export type Tone = keyof typeof TONES;
