import type { Coordinates } from '../domain/coordinates';
import type { PointForecast } from '../domain/forecast';
import type { KpBin } from '../domain/kp';
import type { ModelRun } from '../domain/modelSchedule';

/** Each call is one attempt and rejects with a ProviderError; the caller retries. */
export interface ForecastSource {
  /** One forecast per point, in order, from the point's local midnight today for `dayCount` days. */
  fetchForecasts(points: readonly Coordinates[], dayCount: number): Promise<PointForecast[]>;
  fetchModelRuns(): Promise<ModelRun[]>;
}

export interface KpSource {
  fetchKpBins(): Promise<KpBin[]>;
}

interface ProviderErrorOptions extends ErrorOptions {
  isRetryable: boolean;
  retryAfterMs?: number;
}

export class ProviderError extends Error {
  readonly isRetryable: boolean;
  /** The response's Retry-After header, when it has one. */
  readonly retryAfterMs: number | undefined;

  constructor(message: string, { isRetryable, retryAfterMs, cause }: ProviderErrorOptions) {
    super(message, { cause });
    this.name = 'ProviderError';
    this.isRetryable = isRetryable;
    this.retryAfterMs = retryAfterMs;
  }
}
