import { restoreBackup } from '../../src/store/backupActions';
import { addFields, updateField } from '../../src/store/fieldActions';
import { addLogEntry, deleteLogEntry } from '../../src/store/logActions';
import { createFaultyBackend, killAtEachWrite, type FaultyBackend } from '../support/faultyBackend';
import {
  buildDayReport,
  buildFieldDraft,
  buildLogEntry,
  createFixtureBackend,
  FIXTURE_BACKUP,
  loadFixtureRecords,
  loadSavedRecords,
  openFixtureStores,
  openStores,
} from '../support/storeFixtures';

async function renameOrchard(backend: FaultyBackend, name: string): Promise<void> {
  await updateField((await openStores(backend)).stores, 'orchard', { name });
}

async function importFields(backend: FaultyBackend): Promise<void> {
  const { stores, services } = await openStores(backend);
  await addFields(stores, services, ['A', 'B', 'C'].map(buildFieldDraft));
}

/** The distinct lists of field names in `backends`. */
async function listFieldOutcomes(backends: FaultyBackend[]): Promise<string[]> {
  const records = await Promise.all(backends.map(loadSavedRecords));
  return [...new Set(records.map(({ fields }) => fields.map(({ name }) => name).join()))];
}

describe('a kill at each write', () => {
  it('leaves the old or the new fields after an edit', async () => {
    const results = await killAtEachWrite(await createFixtureBackend(), (backend) =>
      renameOrchard(backend, 'First'),
    );
    expect(await listFieldOutcomes(results)).toEqual(['Cañada,Orchard', 'Cañada,First']);
  });

  it('loses no field when the save after a recovery is killed too', async () => {
    const firstResults = await killAtEachWrite(await createFixtureBackend(), (backend) =>
      renameOrchard(backend, 'First'),
    );
    for (const firstResult of firstResults) {
      const results = await killAtEachWrite(firstResult, (backend) =>
        renameOrchard(backend, 'Second'),
      );
      const [recoveredOutcome] = await listFieldOutcomes([firstResult]);
      expect(await listFieldOutcomes(results)).toEqual([recoveredOutcome, 'Cañada,Second']);
    }
  });

  it('saves all of an import or none of it', async () => {
    const results = await killAtEachWrite(await createFixtureBackend(), importFields);
    expect(await listFieldOutcomes(results)).toEqual(['Cañada,Orchard', 'Cañada,Orchard,A,B,C']);
  });

  it('reports no corruption after the first save of a fresh install', async () => {
    for (const result of await killAtEachWrite(createFaultyBackend(), importFields)) {
      const { stores } = await openStores(result);
      expect(stores.status.getState().rejectedRecordCount).toBe(0);
    }
  });

  it('leaves fields that open on a full disk', async () => {
    const results = await killAtEachWrite(await createFixtureBackend(), importFields);
    results.forEach((result) => result.setDiskFull(true));
    expect(await listFieldOutcomes(results)).toEqual(['Cañada,Orchard', 'Cañada,Orchard,A,B,C']);
  });

  it('adds a log entry with its snapshot or not at all', async () => {
    const [entry, snapshot] = [buildLogEntry(), buildDayReport()];
    const { log } = FIXTURE_BACKUP;
    const results = await killAtEachWrite(await createFixtureBackend(), async (backend) =>
      addLogEntry((await openStores(backend)).stores, entry, snapshot),
    );
    for (const result of results) {
      expect([log, [...log, { ...entry, snapshot }]]).toContainEqual(
        (await loadSavedRecords(result)).log,
      );
    }
  });

  it('never leaves a listed entry without its snapshot during a deletion', async () => {
    const { log } = FIXTURE_BACKUP;
    const results = await killAtEachWrite(await createFixtureBackend(), async (backend) =>
      deleteLogEntry((await openStores(backend)).stores, 'entry-1'),
    );
    for (const result of results) {
      expect([log, log.slice(1)]).toContainEqual((await loadSavedRecords(result)).log);
    }
  });
});

describe('a kill at each write of a restore', () => {
  async function restoreFixture(backend: FaultyBackend): Promise<void> {
    await restoreBackup((await openStores(backend)).stores, FIXTURE_BACKUP, {
      includesSettings: true,
    });
  }

  it('leaves no field without its profile and no entry without its snapshot', async () => {
    for (const result of await killAtEachWrite(createFaultyBackend(), restoreFixture)) {
      const { fields, profiles, log } = await loadSavedRecords(result);
      if (fields.length > 0) expect(profiles).toEqual(FIXTURE_BACKUP.profiles);
      expect([[], FIXTURE_BACKUP.log]).toContainEqual(log);
    }
  });

  it('is completed by restoring again', async () => {
    const expectedRecords = await loadFixtureRecords();
    for (const result of await killAtEachWrite(createFaultyBackend(), restoreFixture)) {
      await restoreFixture(result);
      expect(await loadSavedRecords(result)).toEqual(expectedRecords);
    }
  });
});

it('loses no field when a move fails after deleting its target and the next write is partial', async () => {
  const { backend, stores } = await openFixtureStores();
  backend.shouldFailWrite = (key, value) => key.endsWith('fields.json') && value !== null;
  await expect(updateField(stores, 'orchard', { name: 'First' })).rejects.toThrow();

  backend.shouldFailWrite = (_key, value) => value?.includes('Second') ?? false;
  await expect(updateField(stores, 'orchard', { name: 'Second' })).rejects.toThrow();

  expect(await listFieldOutcomes([backend])).toEqual(['Cañada,First']);
});
