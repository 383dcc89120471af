import type { Stores } from './createStores';
import type { Settings } from '../domain/settings';

export function updateSettings(stores: Stores, changes: Partial<Settings>): Promise<void> {
  return stores.settings.updateState((settings) => ({ ...settings, ...changes }));
}

export function reportStorageFailure(stores: Stores): void {
  stores.status.setState({ hasStorageFailed: true });
}
