import type { Polygon } from '../../src/domain/field';
import { addFields } from '../../src/store/fieldActions';
import {
  buildFieldDraft,
  buildLogEntry,
  loadSavedRecords,
  openStores,
} from '../support/storeFixtures';

const ANDROID_KEY_VALUE_BYTES = 6 * 1024 * 1024;

it('keeps 1,000 fields with boundaries out of the key-value storage that Android caps', async () => {
  const { backend, services, stores } = await openStores();
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
  const polygon: Polygon = Array.from({ length: 200 }, (_, index) => [
    Math.cos(index / 32),
    Math.sin(index / 32),
  ]);
  const drafts = Array.from({ length: 1000 }, (_, index) => ({
    ...buildFieldDraft(`Lot ${index}`),
    polygon,
  }));
  await addFields(stores, services, drafts);

  expect(backend.getStoredText().length).toBeGreaterThan(ANDROID_KEY_VALUE_BYTES);
  expect(setItem.mock.calls.join().length).toBeLessThan(1024);
  const { fields } = await loadSavedRecords(backend);
  expect(fields).toHaveLength(1000);
  expect(fields[999]).toMatchObject(drafts[999]!);
});

it('lists 2,000 log entries without reading a snapshot', async () => {
  const { backend, stores } = await openStores();
  const entry = buildLogEntry();
  await stores.log.updateState(() =>
    Array.from({ length: 2000 }, (_, index) => ({ ...entry, id: `entry-${index}` })),
  );

  const restarted = await openStores(backend);
  const readText = jest.spyOn(restarted.services.fileStorage, 'readText');
  expect(await restarted.stores.log.loadState()).toHaveLength(2000);
  expect(readText.mock.calls).toEqual([['log.json']]);
});
