import { markAlertsRead } from '../../src/store/alertActions';
import { collectBackup, restoreBackup } from '../../src/store/backupActions';
import { deleteCheckpoint } from '../../src/store/checkpointActions';
import type { Stores } from '../../src/store/createStores';
import { activateField, deleteField } from '../../src/store/fieldActions';
import { addLogEntry, deleteLogEntry, updateLogEntry } from '../../src/store/logActions';
import { deleteProfile } from '../../src/store/profileActions';
import { updateSettings } from '../../src/store/settingsActions';
import { buildField } from '../support/forecastBuilders';
import {
  buildDayReport,
  buildLogEntry,
  createFixtureBackend,
  FIXTURE_BACKUP,
  listIds,
  loadFixtureRecords,
  loadSavedRecords,
  openFixtureStores,
  openStores,
} from '../support/storeFixtures';

describe('a full disk', () => {
  it.each<[string, (stores: Stores) => Promise<void>]>([
    ['deleteField', (stores) => deleteField(stores, 'canada')],
    ['deleteProfile', (stores) => deleteProfile(stores, 'low-drift')],
    ['deleteCheckpoint', (stores) => deleteCheckpoint(stores, 'gate')],
    ['addLogEntry', (stores) => addLogEntry(stores, buildLogEntry(), buildDayReport())],
    ['deleteLogEntry', (stores) => deleteLogEntry(stores, 'entry-1')],
  ])('rejects %s and changes neither the shown nor the saved records', async (_, runAction) => {
    const { backend, stores } = await openFixtureStores();
    backend.setDiskFull(true);
    await expect(runAction(stores)).rejects.toThrow();

    const expectedRecords = await loadFixtureRecords();
    expect(await collectBackup(stores, expectedRecords.createdAt)).toEqual(expectedRecords);
    expect(await loadSavedRecords(backend)).toEqual(expectedRecords);
  });

  it('still switches the active field, and reports the failure', async () => {
    const { backend, stores } = await openFixtureStores();
    backend.setDiskFull(true);
    await activateField(stores, 'canada');
    expect(stores.settings.getState().activeFieldId).toBe('canada');
    expect(stores.status.getState().hasStorageFailed).toBe(true);
  });

  it('still marks the alerts read, and reports the failure', async () => {
    const { backend, stores } = await openFixtureStores();
    backend.setDiskFull(true);
    await markAlertsRead(stores);
    expect(stores.alerts.getState().history.filter(({ isRead }) => !isRead)).toEqual([]);
    expect(stores.status.getState().hasStorageFailed).toBe(true);
  });

  it('saves an unsaved setting with the next change once there is space', async () => {
    const { backend, stores } = await openFixtureStores();
    backend.setDiskFull(true);
    await expect(updateSettings(stores, { lang: 'fr' })).rejects.toThrow();
    backend.setDiskFull(false);
    await updateSettings(stores, { windUnit: 'ms' });
    expect((await loadSavedRecords(backend)).settings).toMatchObject({
      lang: 'fr',
      windUnit: 'ms',
    });
  });
});

describe('a read error', () => {
  it('fails the start instead of showing no fields', async () => {
    const backend = await createFixtureBackend();
    backend.shouldFailRead = (key) => key.endsWith('fields.json');
    await expect(openStores(backend)).rejects.toThrow('read of');
  });

  it('blocks saves to the unread document until a read succeeds', async () => {
    const { backend, stores } = await openFixtureStores();
    backend.shouldFailRead = (key) => key.endsWith('log.json');
    await expect(addLogEntry(stores, buildLogEntry(), buildDayReport())).rejects.toThrow();

    backend.shouldFailRead = () => false;
    await updateLogEntry(stores, 'entry-2', { note: 'Retried' });
    expect(listIds((await loadSavedRecords(backend)).log)).toEqual(['entry-1', 'entry-2']);
  });

  it('stops a restore before it changes anything', async () => {
    const { backend, stores } = await openFixtureStores();
    const initialText = backend.getStoredText();
    backend.shouldFailRead = (key) => key.endsWith('log.json');
    const backup = { ...FIXTURE_BACKUP, fields: [buildField()] };
    await expect(restoreBackup(stores, backup, { includesSettings: true })).rejects.toThrow();
    expect(backend.getStoredText()).toBe(initialText);
  });

  it('of the log fails a backup instead of leaving the log out', async () => {
    const backend = await createFixtureBackend();
    backend.shouldFailRead = (key) => key.endsWith('log.json');
    await expect(loadSavedRecords(backend)).rejects.toThrow('read of');
  });

  it('of one snapshot does not prevent a backup of everything else', async () => {
    const backend = await createFixtureBackend();
    backend.shouldFailRead = (key) => key.endsWith('entry-1.json');
    const [firstRecord, secondRecord] = FIXTURE_BACKUP.log;
    expect((await loadSavedRecords(backend)).log).toEqual([
      { ...firstRecord, snapshot: null },
      secondRecord,
    ]);
  });
});
