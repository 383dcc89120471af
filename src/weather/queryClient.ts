import { QueryClient } from '@tanstack/react-query';

import { ProviderError } from '../core/weatherSources';
import { SECOND_MS } from '../domain/time';

const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = SECOND_MS / 2;
/** A longer Retry-After ends the refresh instead of holding it open. */
const MAX_RETRY_AFTER_MS = 15 * SECOND_MS;

export function getRetryAfterMs(error: unknown): number {
  return (error instanceof ProviderError ? error.retryAfterMs : undefined) ?? 0;
}

function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    error instanceof ProviderError &&
    error.isRetryable &&
    getRetryAfterMs(error) <= MAX_RETRY_AFTER_MS
  );
}

function getRetryDelayMs(failureCount: number, error: Error): number {
  return Math.max(getRetryAfterMs(error), FIRST_RETRY_DELAY_MS * 2 ** failureCount);
}

/**
 * react-query pauses a retry while it believes the app is offline or unfocused, which would hang the
 * background task. Hence `networkMode: 'always'`, and `focusManager` must stay unwired.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: shouldRetry,
        retryDelay: getRetryDelayMs,
        structuralSharing: false,
        gcTime: Infinity,
      },
    },
  });
}

/** Runs `sendRequest` with retries. Concurrent calls with one `name` share a request. */
export async function fetchWithRetries<Result>(
  queryClient: QueryClient,
  name: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const queryKey = ['request', name];
  try {
    return await queryClient.query({ queryKey, queryFn: sendRequest });
  } finally {
    // A kept result would count as fresh, and answer later calls, after the clock is set back.
    queryClient.removeQueries({ queryKey });
  }
}
