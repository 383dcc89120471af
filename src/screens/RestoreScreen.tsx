import { useState } from 'react';

import { Button } from '../components/ui/Button';
import { ChooseFileScreen } from '../components/ui/ChooseFileScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { StackHeader } from '../components/ui/Header';
import { ChoiceRow, Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import type { RootScreenProps } from '../core/routes';
import { MAX_BACKUP_MB, readBackup, type Backup, type BackupError } from '../files/backup';
import { useAction } from '../hooks/useAction';
import { useRuntime } from '../hooks/useRuntime';
import { useStatus } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import { useI18n } from '../i18n/I18nContext';
import { restoreBackup, selectNewRecords } from '../store/backupActions';

const CONTENTS = [
  { key: 'fields', icon: 'leaf-outline' },
  { key: 'profiles', icon: 'speedometer-outline' },
  { key: 'checkpoints', icon: 'location-outline' },
  { key: 'history', icon: 'notifications-outline' },
  { key: 'log', icon: 'clipboard-outline' },
] as const;

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>) {
  const { t, formatDateTime } = useI18n();
  const { stores, services } = useRuntime();
  const showToast = useToast();
  const deviceZone = useStatus('deviceZone');
  const [preview, setPreview] = useState<{ backup: Backup; newRecords: Backup } | null>(null);
  const [error, setError] = useState<BackupError | null>(null);
  const [includesSettings, setIncludesSettings] = useState(false);

  const [chooseFile, isReading] = useAction(async () => {
    const file = await services.filePicker.pickFile();
    if (!file) return;
    const result = await readBackup(file);
    if ('error' in result) setError(result.error);
    else setPreview({ ...result, newRecords: await selectNewRecords(stores, result.backup) });
  }, 'errors.fileFailed');

  const [applyBackup, isRestoring] = useAction(async (backup: Backup) => {
    await restoreBackup(stores, backup, { includesSettings });
    showToast(t('restore.done'));
    // After a restore during onboarding, the tabs have already replaced this screen.
    if (navigation.isFocused()) navigation.goBack();
  }, 'restore.interrupted');

  if (!preview) {
    return (
      <ChooseFileScreen
        title={t('restore.title')}
        errorMessage={error && t(`restore.errors.${error}`, { maxMb: MAX_BACKUP_MB })}
        isReading={isReading}
        onChoose={chooseFile}
      >
        <EmptyState
          icon="archive-outline"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        />
      </ChooseFileScreen>
    );
  }

  const { backup, newRecords } = preview;
  return (
    <ScrollScreen
      header={<StackHeader title={t('restore.title')} />}
      footer={
        <Button
          label={t('restore.confirm')}
          isBusy={isRestoring}
          onPress={() => applyBackup(backup)}
        />
      }
    >
      <RowGroup
        title={t('restore.createdAt', { time: formatDateTime(backup.createdAt, deviceZone) })}
        footnote={t('restore.mergeNote')}
      >
        {CONTENTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`restore.contents.${key}`)}
            value={t('restore.addedOf', {
              added: newRecords[key].length,
              total: backup[key].length,
            })}
          />
        ))}
        <ChoiceRow
          role="checkbox"
          icon="settings-outline"
          label={t('restore.settings')}
          description={t('restore.settingsHelp')}
          isChecked={includesSettings}
          onPress={() => setIncludesSettings(!includesSettings)}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
