import type { Stores } from './createStores';
import { removeRecord, updateRecord } from './records';
import type { Services } from '../core/services';
import type { ImageShare } from '../core/sharing';
import { mapInTimeSlices } from '../core/tasks';
import { createLogEntry, type DayReport, type LogEntry, type LogRecord } from '../domain/report';

/** The snapshot is written first, so that no listed entry lacks its table. */
export async function addLogEntry(
  stores: Stores,
  entry: LogEntry,
  snapshot: DayReport,
): Promise<void> {
  await stores.snapshotFiles.saveItem(entry.id, snapshot);
  await stores.log.updateState((entries) => [...entries, entry]);
}

export function updateLogEntry(
  stores: Stores,
  entryId: string,
  changes: Partial<Pick<LogEntry, 'note' | 'application'>>,
): Promise<void> {
  return stores.log.updateState((entries) => updateRecord(entries, entryId, changes));
}

export async function deleteLogEntry(stores: Stores, entryId: string): Promise<void> {
  await stores.log.updateState((entries) => removeRecord(entries, entryId));
  await stores.snapshotFiles.deleteItems([entryId]);
}

interface ReportShare extends Pick<LogEntry, 'fieldId' | 'note'> {
  report: DayReport;
  share: ImageShare;
}

/**
 * The entry is saved before the share target opens, because the system can kill the app behind it,
 * and is deleted again if the target fails to open.
 */
export async function shareAndLogReport(
  stores: Stores,
  { sharing, system, clock }: Services,
  { report, share, fieldId, note }: ReportShare,
): Promise<void> {
  const entry = createLogEntry(report, {
    id: system.createId(),
    sharedAt: clock.getTime(),
    fieldId,
    note,
  });
  await addLogEntry(stores, entry, report);
  try {
    await sharing.shareImage(share);
  } catch (error) {
    await deleteLogEntry(stores, entry.id);
    throw error;
  }
}

/** Every entry with its snapshot. One unreadable snapshot does not prevent an export of the rest. */
export async function loadLogRecords(stores: Stores): Promise<LogRecord[]> {
  return mapInTimeSlices(await stores.log.loadState(), async (entry) => ({
    ...entry,
    snapshot: await stores.snapshotFiles.loadItem(entry.id).catch(() => null),
  }));
}
