import { I18n as Translator, type TranslateOptions } from 'i18n-js';

import type { Language } from '../domain/settings';
import { en, type Messages } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

/** The dotted paths to the strings and plural groups of `Tree`. */
type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPath<Messages>;
export type Translate = (key: MessageKey, values?: TranslateOptions) => string;

const translator = new Translator({ en, es, pt, fr });
// French uses the singular for 0 too.
translator.pluralization.register('fr', (_translator, count) => [count < 2 ? 'one' : 'other']);

export function createTranslate(locale: Language): Translate {
  const constantMessages = new Map<MessageKey, string>();
  return (key, values) => {
    if (values) return translator.t(key, { ...values, locale });
    const message = constantMessages.get(key) ?? translator.t<string>(key, { locale });
    constantMessages.set(key, message);
    return message;
  };
}
