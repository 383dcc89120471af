import type { Stores } from './createStores';
import { appendNewRecords, removeRecord, updateRecord } from './records';
import type { CustomProfile } from '../domain/profiles';

export function saveProfile(stores: Stores, profile: CustomProfile): Promise<void> {
  return stores.profiles.updateState((profiles) =>
    appendNewRecords(updateRecord(profiles, profile.id, profile), [profile]),
  );
}

export function deleteProfile(stores: Stores, profileId: string): Promise<void> {
  return stores.profiles.updateState((profiles) => removeRecord(profiles, profileId));
}
