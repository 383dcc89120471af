import type { Stores } from './createStores';
import { listNewRecords, removeRecord, updateRecord } from './records';
import type { CustomProfile } from '../domain/profiles';

export function saveProfile(stores: Stores, profile: CustomProfile): Promise<void> {
  return stores.profiles.updateState((profiles) => [
    ...updateRecord(profiles, profile.id, profile),
    ...listNewRecords(profiles, [profile]),
  ]);
}

export function deleteProfile(stores: Stores, profileId: string): Promise<void> {
  return stores.profiles.updateState((profiles) => removeRecord(profiles, profileId));
}
