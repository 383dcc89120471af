import type { Language, Units } from '../../src/domain/settings';
import { createI18n, type I18n } from '../../src/i18n/createI18n';

export const US_UNITS: Units = { windUnit: 'mph', tempUnit: 'f', rainUnit: 'in' };

/** English with metric units by default. */
export function buildI18n(overrides: Partial<Units & { lang: Language }> = {}): I18n {
  return createI18n({ lang: 'en', windUnit: 'kmh', tempUnit: 'c', rainUnit: 'mm', ...overrides });
}

/** Replaces no-break spaces with plain ones. */
export function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}
