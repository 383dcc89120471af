import { createFakeServices } from '../../dev/fakes/services';
import type { AlertEvent } from '../../src/domain/alerts';
import { listMorningFields } from '../../src/domain/morningNotice';
import { TIER_LIMITS } from '../../src/domain/tiers';
import { serializeBackup, type Backup } from '../../src/files/backup';
import { collectBackup, restoreBackup, selectNewRecords } from '../../src/store/backupActions';
import { createStores, type Stores } from '../../src/store/createStores';
import { deleteField } from '../../src/store/fieldActions';
import { deleteLogEntry } from '../../src/store/logActions';
import { buildField } from '../support/forecastBuilders';
import {
  buildCheckpoints,
  buildDayReport,
  createFixtureBackend,
  FIXTURE_BACKUP,
  listIds,
  loadFixtureRecords,
  loadSavedRecords,
  openFixtureStores,
  openStores,
  readBackupContent,
} from '../support/storeFixtures';

/** Restores the fixture with `overrides` by way of its file. */
async function restoreFile(
  stores: Stores,
  overrides: Partial<Backup> = {},
  { includesSettings = false } = {},
): Promise<void> {
  const result = await readBackupContent(serializeBackup({ ...FIXTURE_BACKUP, ...overrides }));
  if ('error' in result) throw new Error(`readBackup returned ${result.error}`);
  await restoreBackup(stores, result.backup, { includesSettings });
}

function buildMorningFields(count: number) {
  return Array.from({ length: count }, (_, index) => buildField({ id: `field-${index}` }));
}

function buildEvent(createdAt: number): AlertEvent {
  return { ...FIXTURE_BACKUP.history[0]!, id: `event-${createdAt}`, createdAt };
}

describe('collectBackup', () => {
  it('reads the stores that have not loaded yet', async () => {
    const stores = createStores(createFakeServices(await createFixtureBackend()));
    expect(await collectBackup(stores, FIXTURE_BACKUP.createdAt)).toEqual(
      await loadFixtureRecords(),
    );
  });
});

describe('selectNewRecords', () => {
  it('lists what a restore would add, and saves nothing', async () => {
    const { backend, stores } = await openFixtureStores();
    await deleteField(stores, 'orchard');
    await deleteLogEntry(stores, 'entry-1');
    const initialText = backend.getStoredText();
    expect(await selectNewRecords(stores, FIXTURE_BACKUP)).toMatchObject({
      fields: [{ id: 'orchard' }],
      profiles: [],
      checkpoints: [],
      history: [],
      log: [{ id: 'entry-1' }],
    });
    expect(backend.getStoredText()).toBe(initialText);
  });
});

describe('restoreBackup on a fresh install', () => {
  it('gives equal data, hidden Pro data included', async () => {
    const { backend, stores } = await openStores();
    const records = await loadFixtureRecords();
    await restoreFile(stores, records, { includesSettings: true });
    expect(await loadSavedRecords(backend)).toEqual(records);
  });

  it('does not grant the tier of the phone that made the backup', async () => {
    const { stores } = await openStores();
    await restoreBackup(stores, await loadFixtureRecords(), { includesSettings: true });
    expect(stores.settings.getState().isPro).toBe(false);
  });

  it('completes onboarding and changes no other setting unless they are ticked', async () => {
    const { stores } = await openStores();
    await restoreFile(stores);
    expect(stores.settings.getState()).toEqual({
      ...stores.settings.getInitialState(),
      hasCompletedOnboarding: true,
    });
  });

  it('stays in onboarding when the backup has no field', async () => {
    const { stores } = await openStores();
    await restoreFile(stores, { fields: [] }, { includesSettings: true });
    expect(stores.settings.getState().hasCompletedOnboarding).toBe(false);
  });

  it('adds each record once when it runs twice concurrently', async () => {
    const { backend, stores } = await openStores();
    const restoreFixture = () => restoreBackup(stores, FIXTURE_BACKUP, { includesSettings: true });
    await Promise.all([restoreFixture(), restoreFixture()]);
    expect(await loadSavedRecords(backend)).toEqual(await loadFixtureRecords());
  });

  it('adds a record once when the file repeats its id', async () => {
    const { stores } = await openStores();
    await restoreFile(stores, { fields: [buildField(), buildField({ name: 'Duplicate' })] });
    expect(stores.fields.getState()).toEqual([buildField()]);
  });

  it('restores an entry whose snapshot was unreadable', async () => {
    const { backend, stores } = await openStores();
    const log = [{ ...FIXTURE_BACKUP.log[0]!, snapshot: null }];
    await restoreFile(stores, { log });
    expect((await loadSavedRecords(backend)).log).toEqual(log);
  });
});

describe('restoreBackup over existing data', () => {
  it('keeps every existing record whose id is in the backup', async () => {
    const { backend, stores } = await openFixtureStores();
    const { fields, profiles, checkpoints, history, log } = FIXTURE_BACKUP;
    await restoreFile(stores, {
      fields: fields.map((field) => ({ ...field, name: 'Other' })),
      profiles: profiles.map((profile) => ({ ...profile, name: 'Other' })),
      checkpoints: checkpoints.map((checkpoint) => ({ ...checkpoint, label: 'Other' })),
      history: history.map((event) => ({ ...event, isRead: !event.isRead })),
      log: log.map((record) => ({ ...record, note: 'Other', snapshot: buildDayReport() })),
    });
    expect(await loadSavedRecords(backend)).toEqual(await loadFixtureRecords());
  });

  it('keeps Pro when the settings are restored', async () => {
    const { stores } = await openFixtureStores();
    await restoreFile(stores, {}, { includesSettings: true });
    expect(stores.settings.getState().isPro).toBe(true);
  });

  it('stops at 20 checkpoints', async () => {
    const { stores } = await openFixtureStores();
    await restoreFile(stores, { checkpoints: buildCheckpoints(20) });
    expect(stores.checkpoints.getState()).toEqual([
      ...FIXTURE_BACKUP.checkpoints,
      ...buildCheckpoints(18),
    ]);
  });

  it('adds every field but stops at 5 in the morning notice', async () => {
    const { stores } = await openFixtureStores();
    await restoreFile(stores, { fields: buildMorningFields(5) });
    const fields = stores.fields.getState();
    expect(fields).toHaveLength(7);
    expect(listIds(fields.filter((field) => !field.inMorning))).toEqual(['orchard', 'field-4']);
  });

  it('keeps the existing morning field as the only one of the free tier', async () => {
    const { stores } = await openFixtureStores();
    await restoreFile(stores, { fields: buildMorningFields(5) });
    expect(listIds(listMorningFields(stores.fields.getState(), TIER_LIMITS.free))).toEqual([
      'canada',
    ]);
  });

  it('merges the history newest first, and queues no notification', async () => {
    const { stores } = await openStores();
    await restoreFile(stores, { history: [buildEvent(2)] });
    await restoreFile(stores, { history: [3, 1].map(buildEvent) });
    expect(stores.alerts.getState()).toMatchObject({
      history: [3, 2, 1].map(buildEvent),
      undeliveredIds: [],
    });
  });

  it('evicts no existing event from a nearly full history', async () => {
    const { stores } = await openStores();
    const history = Array.from({ length: 299 }, (_, index) => buildEvent(299 - index));
    await restoreFile(stores, { history });
    await restoreFile(stores, { history: [502, 501, 500].map(buildEvent) });
    expect(listIds(stores.alerts.getState().history)).toEqual(['event-502', ...listIds(history)]);
  });
});
