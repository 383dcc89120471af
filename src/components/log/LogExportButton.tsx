import { useLogExport } from '../../hooks/useExports';
import { useLogEntries } from '../../hooks/useLog';
import { useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { IconButton } from '../ui/IconButton';

export function LogExportButton() {
  const { t } = useI18n();
  const { hasDecisionLog } = useTierLimits();
  const { entries } = useLogEntries();
  const [exportLog, isExporting] = useLogExport();
  if (!hasDecisionLog || entries.length === 0) return null;
  return (
    <IconButton
      icon="share-outline"
      label={t('log.export')}
      isBusy={isExporting}
      onPress={exportLog}
    />
  );
}
