import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../core/tasks';
import type { Repository } from '../storage/repository';

export interface PersistentStore<Data> extends Omit<StoreApi<Data>, 'setState'> {
  /** Reads the repository on the first successful call; resolves to the current state. */
  loadState(): Promise<Data>;
  /**
   * Applies `getNextState` to the latest state and saves the result. Updates run one at a time, so
   * none can overwrite another. Rejects when the save fails.
   */
  updateState(getNextState: (state: Data) => Data | Promise<Data>): Promise<void>;
  /** Saves `state`, by default the empty one, and drops the quarantined records. */
  eraseState(state?: Data): Promise<void>;
}

interface PersistentStoreOptions {
  /** Publishes a state before it is saved and keeps it if the save fails. */
  isOptimistic?: boolean;
  onRecordsRejected?(rejectedCount: number): void;
}

export function createPersistentStore<Data>(
  repository: Repository<Data>,
  { isOptimistic = false, onRecordsRejected }: PersistentStoreOptions,
): PersistentStore<Data> {
  const { setState, ...store } = createStore<Data>(() => repository.emptyData);
  const enqueueTask = createTaskQueue();
  let isLoaded = false;

  async function loadOnce(): Promise<Data> {
    if (!isLoaded) {
      const { data, rejectedCount } = await repository.loadData();
      isLoaded = true;
      setState(data, true);
      if (rejectedCount > 0) onRecordsRejected?.(rejectedCount);
    }
    return store.getState();
  }

  async function saveState(state: Data): Promise<void> {
    if (isOptimistic) setState(state, true);
    await repository.saveData(state);
    setState(state, true);
  }

  return {
    ...store,
    loadState: () => enqueueTask(loadOnce),
    updateState: (getNextState) =>
      enqueueTask(async () => {
        const state = await loadOnce();
        const nextState = await getNextState(state);
        if (nextState !== state) await saveState(nextState);
      }),
    eraseState: (state = repository.emptyData) =>
      enqueueTask(() => {
        repository.clearQuarantine();
        return saveState(state);
      }),
  };
}
