import { createStore } from 'zustand/vanilla';

import { createPersistentStore } from './persistentStore';
import type { Services } from '../core/services';
import type { TimeZone } from '../domain/localTime';
import { createRepositories } from '../storage/repositories';

/** State that is not saved. */
export interface Status {
  /** Advances once a minute while the app is active. */
  now: number;
  deviceZone: TimeZone;
  isOnline: boolean;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  /** A save that no user action waits for, such as that of a forecast, has failed. */
  hasStorageFailed: boolean;
  /** Stored records that were quarantined during this run. */
  rejectedRecordCount: number;
}

export function createStores(services: Services) {
  const repositories = createRepositories(services);
  const status = createStore<Status>(() => ({
    now: services.clock.getTime(),
    deviceZone: services.deviceLocale.getTimeZone(),
    isOnline: true,
    isRefreshing: false,
    hasRefreshFailed: false,
    hasStorageFailed: false,
    rejectedRecordCount: 0,
  }));

  function onRecordsRejected(rejectedCount: number) {
    status.setState(({ rejectedRecordCount }) => ({
      rejectedRecordCount: rejectedRecordCount + rejectedCount,
    }));
  }

  // Optimistic stores keep working on a full disk: the user can still switch field, and a
  // cancellation is still sent. The others never show a record that is not saved.
  const isOptimistic = true;
  return {
    status,
    settings: createPersistentStore(repositories.settings, { isOptimistic, onRecordsRejected }),
    alerts: createPersistentStore(repositories.alerts, { isOptimistic, onRecordsRejected }),
    kpBins: createPersistentStore(repositories.kpBins, { isOptimistic }),
    modelRuns: createPersistentStore(repositories.modelRuns, { isOptimistic }),
    fields: createPersistentStore(repositories.fields, { onRecordsRejected }),
    profiles: createPersistentStore(repositories.profiles, { onRecordsRejected }),
    checkpoints: createPersistentStore(repositories.checkpoints, { onRecordsRejected }),
    log: createPersistentStore(repositories.log, { onRecordsRejected }),
    snapshotFiles: repositories.snapshots,
    forecastFiles: repositories.forecasts,
  };
}

export type Stores = ReturnType<typeof createStores>;
