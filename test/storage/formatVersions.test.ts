import { createFakeServices } from '../../dev/fakes/services';
import { createRuntime } from '../../src/runtime/createRuntime';
import { FORMAT_VERSION, NewerFormatError } from '../../src/storage/document';
import { createStores } from '../../src/store/createStores';
import type { PersistentStore } from '../../src/store/persistentStore';
import backupJson from '../fixtures/format1/backup.json';
import storedData from '../fixtures/format1/storedData.json';
import {
  createFixtureBackend,
  editDocument,
  openFixtureStores,
  readBackupContent,
} from '../support/storeFixtures';

const DOCUMENTS = { ...storedData.keys, ...storedData.files };
const STORE_DOCUMENTS = [
  ['settings', 'settings'],
  ['profiles', 'profiles'],
  ['checkpoints', 'checkpoints'],
  ['kpBins', 'kpBins'],
  ['modelRuns', 'modelRuns'],
  ['fields', 'fields.json'],
  ['alerts', 'alerts.json'],
  ['log', 'log.json'],
] as const;

// The fixtures are what users' phones hold. When a test fails, add a migration; never edit them.
describe('format 1', () => {
  it.each(STORE_DOCUMENTS)('opens %s whole', async (storeName, documentName) => {
    const { stores } = await openFixtureStores();
    expect(await stores[storeName].loadState()).toMatchObject(DOCUMENTS[documentName].data);
    expect(stores.status.getState().rejectedRecordCount).toBe(0);
  });

  it.each(['entry-1', 'entry-2'] as const)('opens the snapshot of %s whole', async (entryId) => {
    const { stores } = await openFixtureStores();
    expect(await stores.snapshotFiles.loadItem(entryId)).toMatchObject(
      DOCUMENTS[`snapshots/${entryId}.json`].data,
    );
  });

  it('opens the cached forecast whole', async () => {
    const { stores } = await openFixtureStores();
    expect(await stores.forecastFiles.loadItem('-33.8_-60.7')).toMatchObject(
      DOCUMENTS['forecasts/-33.8_-60.7.json'].data,
    );
  });

  it('opens the backup file whole', async () => {
    const { type, formatVersion, ...backup } = backupJson;
    expect(await readBackupContent(JSON.stringify(backupJson))).toMatchObject({ backup });
  });
});

describe('a newer format', () => {
  async function createNewerBackend(documentName: string) {
    const backend = await createFixtureBackend();
    editDocument(backend, documentName, () =>
      JSON.stringify({ formatVersion: FORMAT_VERSION + 1, records: [] }),
    );
    return { backend, initialText: backend.getStoredText() };
  }

  it.each(STORE_DOCUMENTS)('of %s is never overwritten', async (storeName, documentName) => {
    const { backend, initialText } = await createNewerBackend(documentName);
    const store = createStores(createFakeServices(backend))[storeName] as PersistentStore<unknown>;
    await expect(store.loadState()).rejects.toThrow(NewerFormatError);
    await expect(store.updateState(() => [])).rejects.toThrow(NewerFormatError);
    expect(backend.getStoredText()).toBe(initialText);
  });

  it('stops the background refresh before any write', async () => {
    const { backend, initialText } = await createNewerBackend('settings');
    const runtime = createRuntime(createFakeServices(backend));
    await expect(runtime.runBackgroundRefresh()).rejects.toThrow(NewerFormatError);
    expect(backend.getStoredText()).toBe(initialText);
  });
});
