import type { Stores } from './createStores';
import { removeRecord, updateRecord } from './records';
import type { Services } from '../core/services';
import type { Coordinates } from '../domain/coordinates';
import { getTierLimits } from '../domain/tiers';

/** Resolves to false, and adds nothing, when the tier's limit is reached. */
export async function addCheckpoint(
  stores: Stores,
  { system, clock }: Services,
  { lat, lon }: Coordinates,
): Promise<boolean> {
  const { maxCheckpoints } = getTierLimits(stores.settings.getState());
  const checkpoint = { id: system.createId(), lat, lon, label: null, createdAt: clock.getTime() };
  await stores.checkpoints.updateState((checkpoints) =>
    checkpoints.length < maxCheckpoints ? [...checkpoints, checkpoint] : checkpoints,
  );
  return stores.checkpoints.getState().includes(checkpoint);
}

export function setCheckpointLabel(
  stores: Stores,
  checkpointId: string,
  label: string | null,
): Promise<void> {
  return stores.checkpoints.updateState((checkpoints) =>
    updateRecord(checkpoints, checkpointId, { label }),
  );
}

export function deleteCheckpoint(stores: Stores, checkpointId: string): Promise<void> {
  return stores.checkpoints.updateState((checkpoints) => removeRecord(checkpoints, checkpointId));
}
