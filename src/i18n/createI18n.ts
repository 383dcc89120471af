import { createDateFormatters } from './dateFormat';
import { createTranslate } from './translate';
import { createValueFormatters } from './valueFormat';
import { createVerdictFormatters } from './verdictFormat';
import type { Language, Units } from '../domain/settings';

/** Translation and formatting for one language and one set of units. */
export function createI18n({ lang, ...units }: Units & { lang: Language }) {
  const t = createTranslate(lang);
  const valueFormatters = createValueFormatters(lang, units);
  return {
    lang,
    t,
    ...valueFormatters,
    ...createDateFormatters(lang, t),
    ...createVerdictFormatters(t, valueFormatters),
  };
}

export type I18n = ReturnType<typeof createI18n>;
