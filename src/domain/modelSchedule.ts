import { MODEL_IDS, type ModelId } from './forecast';
import { HOUR_MS, MINUTE_MS } from './time';

/** When a model's latest run became available, and the interval between its runs. */
export interface ModelRun {
  modelId: ModelId;
  availableAt: number;
  intervalMs: number;
}

/** Open-Meteo needs this long to copy a new run to all of its servers. */
const REPLICATION_DELAY_MS = 10 * MINUTE_MS;
const TYPICAL_INTERVAL_MS = 6 * HOUR_MS;
/** The usual delay after the 00, 06, 12 and 18 UTC runs. */
const TYPICAL_DELAY_MS: Record<ModelId, number> = {
  ECMWF: 6 * HOUR_MS,
  GFS: 6 * HOUR_MS,
  ICON: 3.5 * HOUR_MS,
};

/** The first model update after `now`. A model absent from `runs` follows its typical schedule. */
export function getNextModelUpdate(runs: readonly ModelRun[], now: number): number {
  const updateTimes = MODEL_IDS.map((modelId) => {
    const run = runs.find((candidate) => candidate.modelId === modelId);
    const lastUpdate = (run?.availableAt ?? TYPICAL_DELAY_MS[modelId]) + REPLICATION_DELAY_MS;
    const intervalMs = run?.intervalMs ?? TYPICAL_INTERVAL_MS;
    const elapsedIntervalCount = Math.max(0, Math.floor((now - lastUpdate) / intervalMs));
    return lastUpdate + (elapsedIntervalCount + 1) * intervalMs;
  });
  return Math.min(...updateTimes);
}
