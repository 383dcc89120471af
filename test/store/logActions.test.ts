import { METHOD_IDS } from '../../src/domain/methods';
import { PRESET_PROFILES } from '../../src/domain/profiles';
import { deleteField } from '../../src/store/fieldActions';
import {
  addLogEntry,
  deleteLogEntry,
  shareAndLogReport,
  updateLogEntry,
} from '../../src/store/logActions';
import { saveProfile } from '../../src/store/profileActions';
import { buildField, NULL_VALUES, START_TIME } from '../support/forecastBuilders';
import {
  buildDayReport,
  buildLogEntry,
  FIXTURE_BACKUP,
  listIds,
  loadSavedRecords,
  openFixtureStores,
  openStores,
} from '../support/storeFixtures';

const REPORT_SHARE = {
  report: buildDayReport(),
  share: { uri: 'file:///report.png', text: 'North', target: 'system' as const },
  fieldId: 'north',
  note: 'West side first',
};

describe('shareAndLogReport', () => {
  it('shares the image and logs the same table', async () => {
    const { backend, stores, services } = await openStores();
    await shareAndLogReport(stores, services, REPORT_SHARE);
    const { report, share, fieldId, note } = REPORT_SHARE;
    expect(services.sharing.sharedImages).toEqual([share]);
    expect((await loadSavedRecords(backend)).log).toMatchObject([
      { fieldId, note, sharedAt: START_TIME, snapshot: report },
    ]);
  });

  it('has saved the entry by the time the share target opens', async () => {
    const { backend, stores, services } = await openStores();
    services.sharing.shareImage = async () => {
      expect((await loadSavedRecords(backend)).log).toHaveLength(1);
    };
    expect.assertions(1);
    await shareAndLogReport(stores, services, REPORT_SHARE);
  });

  it('logs nothing when the share fails', async () => {
    const { backend, stores, services } = await openStores();
    services.sharing.shareImage = () => Promise.reject(new Error('no share target'));
    await expect(shareAndLogReport(stores, services, REPORT_SHARE)).rejects.toThrow(
      'no share target',
    );
    expect((await loadSavedRecords(backend)).log).toEqual([]);
    expect(await stores.snapshotFiles.listKeys()).toEqual([]);
  });

  it('shares nothing when the entry cannot be saved', async () => {
    const { backend, stores, services } = await openStores();
    backend.setDiskFull(true);
    await expect(shareAndLogReport(stores, services, REPORT_SHARE)).rejects.toThrow();
    expect(services.sharing.sharedImages).toEqual([]);
  });
});

it.each(METHOD_IDS)(
  'reads back a %s snapshot with extreme and missing values',
  async (methodId) => {
    const { stores } = await openStores();
    const hours = [
      NULL_VALUES,
      { rh: null, dirDeg: null },
      { t2: -25, t80: -10, rh: 0 },
      { t2: 48, rh: 100, rainMm: 90 },
      { wind10: 0 },
    ];
    const field = buildField({
      methodId,
      profileId: 'strict',
      conditions: { rainfastHours: 12, sensitiveDirections: ['E'] },
    });
    const report = buildDayReport({ getValues: (hourIndex) => hours[hourIndex] }, field);
    const entry = buildLogEntry({}, report);
    await addLogEntry(stores, entry, report);
    expect(await stores.snapshotFiles.loadItem(entry.id)).toEqual(report);
  },
);

it('keeps an entry when its field is deleted', async () => {
  const { backend, stores } = await openFixtureStores();
  await deleteField(stores, 'canada');
  expect((await loadSavedRecords(backend)).log).toEqual(FIXTURE_BACKUP.log);
});

it('keeps the limits and the profile name of an entry when the profile changes', async () => {
  const { backend, stores } = await openFixtureStores();
  await saveProfile(stores, {
    ...FIXTURE_BACKUP.profiles[0]!,
    name: 'Renamed',
    limits: PRESET_PROFILES.strict.limits,
  });
  expect((await loadSavedRecords(backend)).log).toEqual(FIXTURE_BACKUP.log);
});

it('edits the note and the application record without changing the snapshot', async () => {
  const { backend, stores } = await openFixtureStores();
  const changes = { note: null, application: { product: 'Copper' } };
  await updateLogEntry(stores, 'entry-1', changes);
  const [firstRecord, secondRecord] = FIXTURE_BACKUP.log;
  expect((await loadSavedRecords(backend)).log).toEqual([
    { ...firstRecord, ...changes },
    secondRecord,
  ]);
});

it('deletes an entry with its snapshot', async () => {
  const { stores } = await openFixtureStores();
  await deleteLogEntry(stores, 'entry-1');
  expect(listIds(stores.log.getState())).toEqual(['entry-2']);
  expect(await stores.snapshotFiles.listKeys()).toEqual(['entry-2']);
});
