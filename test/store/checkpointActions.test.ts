import {
  addCheckpoint,
  deleteCheckpoint,
  setCheckpointLabel,
} from '../../src/store/checkpointActions';
import {
  buildCheckpoints,
  listIds,
  loadSavedRecords,
  openFixtureStores,
  openStores,
} from '../support/storeFixtures';

const POINT = { lat: 10, lon: 20 };

it('saves a checkpoint with Pro', async () => {
  const { backend, stores, services } = await openFixtureStores();
  expect(await addCheckpoint(stores, services, POINT)).toBe(true);
  expect((await loadSavedRecords(backend)).checkpoints[2]).toMatchObject({ ...POINT, label: null });
});

it('adds no checkpoint on the free tier', async () => {
  const { stores, services } = await openStores();
  expect(await addCheckpoint(stores, services, POINT)).toBe(false);
  expect(stores.checkpoints.getState()).toEqual([]);
});

it('adds the 20th checkpoint and refuses a concurrent 21st', async () => {
  const { stores, services } = await openFixtureStores();
  await stores.checkpoints.updateState(() => buildCheckpoints(19));
  const results = await Promise.all(
    [POINT, POINT].map((point) => addCheckpoint(stores, services, point)),
  );
  expect(results).toEqual([true, false]);
  expect(stores.checkpoints.getState()).toHaveLength(20);
});

it('sets and clears labels', async () => {
  const { backend, stores } = await openFixtureStores();
  await setCheckpointLabel(stores, 'gate', null);
  await setCheckpointLabel(stores, 'unnamed', 'Ridge');
  expect((await loadSavedRecords(backend)).checkpoints).toMatchObject([
    { label: null },
    { label: 'Ridge' },
  ]);
});

it('deletes only the given checkpoint', async () => {
  const { backend, stores } = await openFixtureStores();
  await deleteCheckpoint(stores, 'gate');
  expect(listIds((await loadSavedRecords(backend)).checkpoints)).toEqual(['unnamed']);
});
