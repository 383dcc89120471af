import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import type { LogEntry } from '../domain/report';

/** Loads the list of entries on first use. It reads no snapshot. */
export function useLogEntries() {
  const { log } = useRuntime().stores;
  const { status, refetch } = useQuery({
    queryKey: ['log'],
    queryFn: () => log.loadState().then(() => null),
  });
  return { entries: useStore(log), status, retryLoad: () => void refetch() };
}

export function useLogEntry(entryId: string): LogEntry | undefined {
  return useLogEntries().entries.find(({ id }) => id === entryId);
}

/** Undefined while it loads, and null when its file is unreadable. */
export function useLogSnapshot(entryId: string) {
  const { snapshotFiles } = useRuntime().stores;
  const { data } = useQuery({
    queryKey: ['snapshot', entryId],
    queryFn: () => snapshotFiles.loadItem(entryId).catch(() => null),
    gcTime: 0,
  });
  return data;
}
