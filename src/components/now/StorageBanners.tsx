import { useRuntime } from '../../hooks/useRuntime';
import { useStatus } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Status } from '../../store/createStores';
import { Banner } from '../ui/Banner';

/** Storage problems that no button press was there to report. */
export function StorageBanners() {
  const { t } = useI18n();
  const { status } = useRuntime().stores;
  const hasStorageFailed = useStatus('hasStorageFailed');
  const rejectedRecordCount = useStatus('rejectedRecordCount');
  const createDismissAction = (changes: Partial<Status>) => ({
    label: t('common.ok'),
    onPress: () => status.setState(changes),
  });

  return (
    <>
      {hasStorageFailed && (
        <Banner
          icon="save-outline"
          message={t('errors.storageFailed')}
          action={createDismissAction({ hasStorageFailed: false })}
        />
      )}
      {rejectedRecordCount > 0 && (
        <Banner
          icon="document-outline"
          message={t('errors.rejectedRecords', { count: rejectedRecordCount })}
          action={createDismissAction({ rejectedRecordCount: 0 })}
        />
      )}
    </>
  );
}
