import { PRESET_IDS, PRESET_PROFILES } from '../../src/domain/profiles';
import { deleteProfile, saveProfile } from '../../src/store/profileActions';
import {
  FIXTURE_BACKUP,
  listIds,
  loadSavedRecords,
  openFixtureStores,
  openStores,
} from '../support/storeFixtures';

const PROFILE = FIXTURE_BACKUP.profiles[0]!;

it.each(PRESET_IDS)('saves a new profile with the limits of %s', async (presetId) => {
  const { backend, stores } = await openFixtureStores();
  const profile = { ...PROFILE, id: 'copy', limits: PRESET_PROFILES[presetId].limits };
  await saveProfile(stores, profile);
  expect((await loadSavedRecords(backend)).profiles).toEqual([PROFILE, profile]);
});

it('replaces the profile with the same id', async () => {
  const { stores } = await openFixtureStores();
  await saveProfile(stores, { ...PROFILE, name: 'Renamed' });
  expect(stores.profiles.getState()).toEqual([{ ...PROFILE, name: 'Renamed' }]);
});

it('adds a profile once when it is saved twice concurrently', async () => {
  const { stores } = await openStores();
  await Promise.all([saveProfile(stores, PROFILE), saveProfile(stores, PROFILE)]);
  expect(stores.profiles.getState()).toEqual([PROFILE]);
});

it('deletes only the given profile', async () => {
  const { backend, stores } = await openFixtureStores();
  await saveProfile(stores, { ...PROFILE, id: 'copy' });
  await deleteProfile(stores, PROFILE.id);
  expect(listIds((await loadSavedRecords(backend)).profiles)).toEqual(['copy']);
});
