import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import { fr } from '../../src/i18n/locales/fr';
import { pt } from '../../src/i18n/locales/pt';
import { createTranslate } from '../../src/i18n/translate';

function listMessages(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree: object): Record<string, string[]> {
  return Object.fromEntries(
    listMessages(tree).map(([key, text]) => [key, [...new Set(text.match(/%\{\w+\}/g))].sort()]),
  );
}

it.each(Object.entries({ es, pt, fr }))('%s has the keys and placeholders of en', (_, messages) => {
  expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
});

it.each(Object.entries({ en, es, pt, fr }))(
  '%s has no empty message or malformed placeholder',
  (_, messages) => {
    const isInvalid = (text: string) =>
      text.trim() === '' || /[{}]/.test(text.replace(/%\{\w+\}/g, ''));
    expect(listMessages(messages).filter(([, text]) => isInvalid(text))).toEqual([]);
  },
);

it.each([
  ['en', ['other', 'one', 'other'], en],
  ['es', ['other', 'one', 'other'], es],
  ['pt', ['other', 'one', 'other'], pt],
  ['fr', ['one', 'one', 'other'], fr],
] as const)('%s selects the plural forms %j for 0, 1 and 2', (lang, forms, messages) => {
  const t = createTranslate(lang);
  forms.forEach((form, count) => {
    expect(t('fields.count', { count })).toBe(
      messages.fields.count[form].replace('%{count}', String(count)),
    );
  });
});

it.each(['Lot $& $1 $$', '50% {north}', '%{name}'])('inserts the name %s literally', (name) => {
  expect(createTranslate('en')('fields.deleteTitle', { name })).toBe(`Delete ${name}?`);
});
