import { yieldToEventLoop } from '../../src/core/tasks';
import { deleteField, updateField } from '../../src/store/fieldActions';
import {
  buildLogEntry,
  listIds,
  loadSavedRecords,
  openFixtureStores,
} from '../support/storeFixtures';

it('applies every one of several concurrent updates', async () => {
  const { backend, stores } = await openFixtureStores();
  await Promise.all([
    updateField(stores, 'canada', { name: 'Renamed' }),
    deleteField(stores, 'orchard'),
    updateField(stores, 'canada', { methodId: 'backpack' }),
  ]);
  expect((await loadSavedRecords(backend)).fields).toMatchObject([
    { name: 'Renamed', methodId: 'backpack' },
  ]);
});

it('does not let a slow update overwrite a later one', async () => {
  const { backend, stores } = await openFixtureStores();
  const slowUpdate = stores.fields.updateState(async (fields) => {
    await yieldToEventLoop();
    return fields.slice(0, 1);
  });
  await Promise.all([slowUpdate, updateField(stores, 'canada', { name: 'Renamed' })]);
  expect((await loadSavedRecords(backend)).fields).toMatchObject([{ name: 'Renamed' }]);
});

it('loads the saved records before the first update', async () => {
  const { stores } = await openFixtureStores();
  await stores.log.updateState((entries) => [...entries, buildLogEntry()]);
  expect(listIds(stores.log.getState())).toEqual(['entry-1', 'entry-2', 'new-entry']);
});

it('runs the update that is queued behind a failed one', async () => {
  const { backend, stores } = await openFixtureStores();
  backend.shouldFailWrite = (_key, value) => value?.includes('Failed') ?? false;
  await Promise.allSettled([
    updateField(stores, 'canada', { name: 'Failed' }),
    updateField(stores, 'orchard', { name: 'Saved' }),
  ]);
  expect((await loadSavedRecords(backend)).fields).toMatchObject([
    { name: 'Cañada' },
    { name: 'Saved' },
  ]);
});

it('writes nothing when an update returns the same state', async () => {
  const { backend, stores } = await openFixtureStores();
  backend.setDiskFull(true);
  await expect(stores.fields.updateState((fields) => fields)).resolves.toBeUndefined();
});
