import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import type { FileShare } from '../core/sharing';
import { getLocalDay } from '../domain/localTime';
import { serializeBackup } from '../files/backup';
import { formatFieldsAsGeoJson } from '../files/boundaries/formatFieldsAsGeoJson';
import { useI18n } from '../i18n/I18nContext';
import { formatIsoDate } from '../i18n/timeFormat';
import { collectBackup } from '../store/backupActions';
import { loadLogRecords } from '../store/logActions';

interface FileExport extends Pick<FileShare, 'mimeType'> {
  name: string;
  extension: string;
  createText(): Promise<string> | string;
}

function useFileExport({ name, extension, mimeType, createText }: FileExport) {
  const { sharing, clock, deviceLocale } = useRuntime().services;
  return useAction(async () => {
    const date = formatIsoDate(getLocalDay(clock.getTime(), deviceLocale.getTimeZone()));
    const fileName = `amaina-${name}-${date}.${extension}`;
    await sharing.shareFile({ fileName, mimeType, text: await createText() });
  }, 'errors.shareFailed');
}

export function useBackupExport() {
  const { stores, services } = useRuntime();
  return useFileExport({
    name: 'backup',
    extension: 'json',
    mimeType: 'application/json',
    createText: async () => serializeBackup(await collectBackup(stores, services.clock.getTime())),
  });
}

export function useFieldsExport() {
  const { stores } = useRuntime();
  return useFileExport({
    name: 'fields',
    extension: 'geojson',
    mimeType: 'application/geo+json',
    createText: () => formatFieldsAsGeoJson(stores.fields.getState()),
  });
}

export function useLogExport() {
  const { stores } = useRuntime();
  const i18n = useI18n();
  return useFileExport({
    name: 'log',
    extension: 'csv',
    mimeType: 'text/csv',
    async createText() {
      const { formatLogAsCsv } = await import('../files/logCsv');
      return formatLogAsCsv(await loadLogRecords(stores), i18n);
    },
  });
}
