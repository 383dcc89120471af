import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import type { Settings } from '../domain/settings';
import { useI18n } from '../i18n/I18nContext';
import { updateSettings } from '../store/settingsActions';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { stores } = useRuntime();
  const { t } = useI18n();
  const showToast = useToast();
  return (changes) => {
    updateSettings(stores, changes).catch(() => showToast(t('errors.saveFailed')));
  };
}
