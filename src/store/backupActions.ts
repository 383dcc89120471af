import type { Stores } from './createStores';
import { loadLogRecords } from './logActions';
import { appendNewRecords, listNewRecords } from './records';
import { updateSettings } from './settingsActions';
import { mapInTimeSlices } from '../core/tasks';
import { trimHistory } from '../domain/alerts';
import type { Field } from '../domain/field';
import { TIER_LIMITS } from '../domain/tiers';
import { backupSettingsSchema, type Backup } from '../files/backup';

// Storage is capped at the Pro limits. On the free tier the excess stays hidden, as after a lapse.
const { maxCheckpoints, maxMorningFields } = TIER_LIMITS.pro;

export async function collectBackup(stores: Stores, now: number): Promise<Backup> {
  return {
    createdAt: now,
    settings: backupSettingsSchema.parse(await stores.settings.loadState()),
    fields: await stores.fields.loadState(),
    profiles: await stores.profiles.loadState(),
    checkpoints: await stores.checkpoints.loadState(),
    history: (await stores.alerts.loadState()).history,
    log: await loadLogRecords(stores),
  };
}

/** The part of `backup` that a restore would add: an existing record always wins. */
export async function selectNewRecords(stores: Stores, backup: Backup): Promise<Backup> {
  const checkpoints = await stores.checkpoints.loadState();
  const { history } = await stores.alerts.loadState();
  return {
    ...backup,
    fields: listNewRecords(await stores.fields.loadState(), backup.fields),
    profiles: listNewRecords(await stores.profiles.loadState(), backup.profiles),
    checkpoints: appendNewRecords(checkpoints, backup.checkpoints).slice(
      checkpoints.length,
      maxCheckpoints,
    ),
    history: trimHistory(appendNewRecords(history, backup.history)).slice(history.length),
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
  await stores.profiles.updateState((profiles) => appendNewRecords(profiles, added.profiles));
  await stores.fields.updateState((fields) =>
    limitMorningFields(appendNewRecords(fields, added.fields)),
  );
  await stores.checkpoints.updateState((checkpoints) =>
    appendNewRecords(checkpoints, added.checkpoints),
  );
  await stores.alerts.updateState((state) => {
    const history = appendNewRecords(state.history, added.history);
    history.sort((first, second) => second.createdAt - first.createdAt);
    return { ...state, history };
  });
  const addedEntries = await mapInTimeSlices(added.log, async ({ snapshot, ...entry }) => {
    if (snapshot) await stores.snapshotFiles.saveItem(entry.id, snapshot);
    return entry;
  });
  await stores.log.updateState((entries) => appendNewRecords(entries, addedEntries));
  if (includesSettings) await updateSettings(stores, backup.settings);
  if (stores.fields.getState().length > 0) {
    await updateSettings(stores, { hasCompletedOnboarding: true });
  }
}

/** Deletes every record. The tier stays, because it belongs to the store account. */
export async function eraseRecords(stores: Stores): Promise<void> {
  await stores.fields.eraseState();
  await stores.profiles.eraseState();
  await stores.checkpoints.eraseState();
  await stores.log.eraseState();
  await stores.snapshotFiles.deleteItems(await stores.snapshotFiles.listKeys());
  const { isPro, proCheckedAt } = await stores.settings.loadState();
  await stores.settings.eraseState({ ...stores.settings.getInitialState(), isPro, proCheckedAt });
}
