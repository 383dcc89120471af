import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from './useRuntime';
import { useStatus, useTierLimits } from './useStores';
import { getPointKey, type Coordinates } from '../domain/coordinates';
import { MINUTE_MS } from '../domain/time';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps the forecasts of `points` fresh only while the screen is shown: each point costs quota. */
export function usePointRefresh(points: readonly Coordinates[]) {
  const { refreshPoints } = useRuntime();
  const { requestDays } = useTierLimits();
  const isFocused = useIsFocused();
  const isOnline = useStatus('isOnline');
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['pointRefresh', requestDays, points.map(getPointKey)],
    queryFn: () => refreshPoints(points).then(() => null),
    enabled: isFocused && isOnline && points.length > 0,
    refetchInterval: CHECK_INTERVAL_MS,
    // The request inside has its own retries.
    retry: false,
    gcTime: 0,
  });
  return useMemo(
    () => ({
      isRefreshing: isFetching,
      hasFailed: isError && !isFetching,
      retryRefresh: () => void refetch(),
    }),
    [isError, isFetching, refetch],
  );
}

export type PointRefresh = ReturnType<typeof usePointRefresh>;
