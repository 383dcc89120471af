import type { Stores } from './createStores';
import { activateField } from './fieldActions';
import { loadLogRecords } from './logActions';
import { listNewRecords } from './records';
import { updateSettings } from './settingsActions';
import { mapInTimeSlices } from '../core/tasks';
import { trimHistory } from '../domain/alerts';
import { findActiveField, type Field } from '../domain/field';
import { TIER_LIMITS } from '../domain/tiers';
import type { Backup } from '../files/backup';

// Storage is capped at the Pro limits. On the free tier the excess stays hidden, as after a lapse.
const { maxCheckpoints, maxMorningFields } = TIER_LIMITS.pro;

export async function collectBackup(stores: Stores, now: number): Promise<Backup> {
  return {
    createdAt: now,
    settings: stores.settings.getState(),
    fields: stores.fields.getState(),
    profiles: stores.profiles.getState(),
    checkpoints: stores.checkpoints.getState(),
    history: (await stores.alerts.loadState()).history,
    log: await loadLogRecords(stores),
  };
}

/** The part of `backup` that a restore would add: an existing record always wins. */
export async function selectNewRecords(stores: Stores, backup: Backup): Promise<Backup> {
  const checkpoints = stores.checkpoints.getState();
  const freeCheckpointCount = Math.max(0, maxCheckpoints - checkpoints.length);
  return {
    ...backup,
    fields: listNewRecords(stores.fields.getState(), backup.fields),
    profiles: listNewRecords(stores.profiles.getState(), backup.profiles),
    checkpoints: listNewRecords(checkpoints, backup.checkpoints).slice(0, freeCheckpointCount),
    history: listNewRecords((await stores.alerts.loadState()).history, backup.history),
    log: listNewRecords(await stores.log.loadState(), backup.log),
  };
}

function limitMorningFields(fields: readonly Field[]): Field[] {
  const excessFields = new Set(fields.filter((field) => field.inMorning).slice(maxMorningFields));
  return fields.map((field) => (excessFields.has(field) ? { ...field, inMorning: false } : field));
}

/** Saves each record before those that refer to it, so an interrupted restore can be repeated. */
export async function restoreBackup(
  stores: Stores,
  backup: Backup,
  { includesSettings }: { includesSettings: boolean },
): Promise<void> {
  const added = await selectNewRecords(stores, backup);
  await stores.profiles.updateState((profiles) => [...profiles, ...added.profiles]);
  await stores.fields.updateState((fields) => limitMorningFields([...fields, ...added.fields]));
  await stores.checkpoints.updateState((checkpoints) => [...checkpoints, ...added.checkpoints]);
  await stores.alerts.updateState((state) => {
    const events = [...state.history, ...added.history];
    events.sort((first, second) => second.createdAt - first.createdAt);
    return { ...state, history: trimHistory(events) };
  });
  const addedEntries = await mapInTimeSlices(added.log, async ({ snapshot, ...entry }) => {
    if (snapshot) await stores.snapshotFiles.saveItem(entry.id, snapshot);
    return entry;
  });
  await stores.log.updateState((entries) => [...entries, ...addedEntries]);
  if (includesSettings) await updateSettings(stores, backup.settings);

  const { activeFieldId } = stores.settings.getState();
  const activeField = findActiveField(stores.fields.getState(), activeFieldId);
  if (activeField) await activateField(stores, activeField.id);
}

/** Deletes every record. The tier stays, because it belongs to the store account. */
export async function eraseRecords(stores: Stores): Promise<void> {
  await stores.fields.eraseState();
  await stores.profiles.eraseState();
  await stores.checkpoints.eraseState();
  await stores.log.eraseState();
  await stores.snapshotFiles.deleteItems(await stores.snapshotFiles.listKeys());
  const { isPro, proCheckedAt } = stores.settings.getState();
  await stores.settings.eraseState({ ...stores.settings.getInitialState(), isPro, proCheckedAt });
}
