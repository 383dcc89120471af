import { markAlertsRead } from '../../src/store/alertActions';
import { restoreBackup } from '../../src/store/backupActions';
import { addFields } from '../../src/store/fieldActions';
import { updateLogEntry } from '../../src/store/logActions';
import type { FaultyBackend } from '../support/faultyBackend';
import {
  buildFieldDraft,
  createFixtureBackend,
  editDocument,
  FIXTURE_BACKUP,
  listIds,
  loadSavedRecords,
  openStores,
} from '../support/storeFixtures';

async function openCorruptStores(name: string, validText: string, corruptText: string) {
  const backend = await createFixtureBackend();
  editDocument(backend, name, (text) => text.replace(validText, corruptText));
  return openStores(backend);
}

/** Adds a field in each of two app runs, and returns the quarantine of fields.json. */
async function readQuarantineAfterSaves(backend: FaultyBackend): Promise<unknown> {
  for (const name of ['A', 'B']) {
    const { stores, services } = await openStores(backend);
    await addFields(stores, services, [buildFieldDraft(name)]);
  }
  const { fileStorage } = (await openStores(backend)).services;
  return JSON.parse((await fileStorage.readText('fields.json'))!).quarantine;
}

describe('one corrupt record', () => {
  const openWithCorruptField = () => openCorruptStores('fields.json', '"boom"', '"b00m"');

  it('is counted while the others load', async () => {
    const { stores } = await openWithCorruptField();
    expect(listIds(stores.fields.getState())).toEqual(['orchard']);
    expect(stores.status.getState().rejectedRecordCount).toBe(1);
  });

  it('stays in the quarantine, once and unchanged, after later saves', async () => {
    const { backend } = await openWithCorruptField();
    expect(await readQuarantineAfterSaves(backend)).toEqual([
      { ...FIXTURE_BACKUP.fields[0], methodId: 'b00m' },
    ]);
  });

  it('comes back from a backup', async () => {
    const { stores } = await openWithCorruptField();
    await restoreBackup(stores, FIXTURE_BACKUP, { includesSettings: false });
    expect(stores.fields.getState()).toContainEqual(FIXTURE_BACKUP.fields[0]);
  });

  it('never loads as a field that lacks one of its conditions', async () => {
    const { stores } = await openCorruptStores('fields.json', 'maxWindKmh', 'maxW1ndKmh');
    expect(listIds(stores.fields.getState())).toEqual(['orchard']);
  });

  it.each(['"morningTime":"25:30"', '"m0rningTime":"05:30"'])(
    '%s resets only that setting, and is counted',
    async (corruptText) => {
      const { stores } = await openCorruptStores('settings', '"morningTime":"05:30"', corruptText);
      expect(stores.settings.getState()).toMatchObject({
        ...FIXTURE_BACKUP.settings,
        morningTime: '06:00',
      });
      expect(stores.status.getState().rejectedRecordCount).toBe(1);
    },
  );

  it('keeps the value of a corrupt application key after a save', async () => {
    const { backend, stores } = await openCorruptStores('log.json', '"product"', '"pr0duct"');
    await updateLogEntry(stores, 'entry-2', { note: 'Edited' });
    expect(backend.getStoredText()).toContain('Azoxystrobin');
  });

  it('keeps the events of a corrupt history key after a save', async () => {
    const { backend, stores } = await openCorruptStores('alerts.json', '"history"', '"h1story"');
    await markAlertsRead(stores);
    expect(backend.getStoredText()).toContain('window_open-1');
  });
});

describe('a corrupt file', () => {
  it.each<[string, (text: string) => string]>([
    ['is truncated', (text) => text.slice(0, 200)],
    ['is empty', () => ''],
    ['is JSON but no document', () => 'null'],
    ['has a corrupt formatVersion key', (text) => text.replace('formatVersion', 'f0rmatVersion')],
    ['has a corrupt data key', (text) => text.replace('"data"', '"dada"')],
  ])('that %s is reported, and its text survives later saves', async (_, corruptText) => {
    const backend = await createFixtureBackend();
    const text = editDocument(backend, 'fields.json', corruptText);
    const { stores } = await openStores(backend);
    expect(stores.status.getState().rejectedRecordCount).toBe(1);
    expect(await readQuarantineAfterSaves(backend)).toEqual([text]);
  });

  it('that is a snapshot leaves its entry in the log', async () => {
    const { backend } = await openCorruptStores('entry-1.json', '"rows":[', '');
    expect((await loadSavedRecords(backend)).log[0]).toEqual({
      ...FIXTURE_BACKUP.log[0],
      snapshot: null,
    });
  });
});
