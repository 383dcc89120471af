import { LANGUAGES, type Language } from '../../domain/settings';
import { useSetting } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useI18n } from '../../i18n/I18nContext';
import { OptionRow } from '../ui/OptionRow';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
};

export function LanguageRow() {
  const { t } = useI18n();
  const updateSettings = useUpdateSettings();
  return (
    <OptionRow
      icon="language-outline"
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useSetting('lang')}
      onChange={(lang) => updateSettings({ lang })}
    />
  );
}
