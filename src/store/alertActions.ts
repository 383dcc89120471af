import type { Stores } from './createStores';
import { reportStorageFailure } from './settingsActions';

export async function markAlertsRead(stores: Stores): Promise<void> {
  await stores.alerts
    .updateState((state) => ({
      ...state,
      history: state.history.map((event) => (event.isRead ? event : { ...event, isRead: true })),
    }))
    .catch(() => reportStorageFailure(stores));
}
