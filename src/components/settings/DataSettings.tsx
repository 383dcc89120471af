import { useNavigation } from '@react-navigation/native';

import { useBackupExport, useFieldsExport } from '../../hooks/useExports';
import { useRuntime } from '../../hooks/useRuntime';
import { useFields } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { DestructiveRow } from '../ui/DestructiveRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export function DataSettings() {
  const { t } = useI18n();
  const { eraseAllData } = useRuntime();
  const navigation = useNavigation();
  const hasFields = useFields().length > 0;
  const [exportBackup, isExportingBackup] = useBackupExport();
  const [exportFields, isExportingFields] = useFieldsExport();
  return (
    <RowGroup title={t('settings.data')} footnote={t('settings.dataFootnote')}>
      <Row
        icon="archive-outline"
        label={t('settings.backup')}
        isBusy={isExportingBackup}
        onPress={exportBackup}
      />
      <Row
        icon="folder-open-outline"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      {hasFields && (
        <Row
          icon="map-outline"
          label={t('settings.exportFields')}
          description="GeoJSON"
          isBusy={isExportingFields}
          onPress={exportFields}
        />
      )}
      <DestructiveRow
        label={t('settings.erase')}
        message={t('settings.eraseMessage')}
        confirmLabel={t('settings.eraseConfirm')}
        onConfirm={eraseAllData}
      />
    </RowGroup>
  );
}
