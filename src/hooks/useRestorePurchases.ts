import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import { useI18n } from '../i18n/I18nContext';

export function useRestorePurchases() {
  const { t } = useI18n();
  const { subscription } = useRuntime();
  const showToast = useToast();
  return useAction(async () =>
    showToast(t(`paywall.restored.${await subscription.restorePurchases()}`)),
  );
}
