import { DAY_MS, HOUR_MS } from './time';

/** The planetary K index for the 3 hours from `time`, which is a multiple of 3 h UTC. */
export interface KpBin {
  time: number;
  kp: number;
}

export const KP_BIN_MS = 3 * HOUR_MS;
const KP_RETENTION_MS = 2 * DAY_MS;

/** Returns a function from a time to its bin's Kp, rounded as NOAA does (4.67 is 5), or null. */
export function createKpLookup(bins: readonly KpBin[]): (time: number) => number | null {
  const kpByBinTime = new Map(bins.map((bin) => [bin.time, Math.round(bin.kp)]));
  return (time) => kpByBinTime.get(Math.floor(time / KP_BIN_MS) * KP_BIN_MS) ?? null;
}

/** Overlays `fetchedBins` on `cachedBins`, because a NOAA file can lack bins that it had before. */
export function mergeKpBins(
  cachedBins: readonly KpBin[],
  fetchedBins: readonly KpBin[],
  now: number,
): KpBin[] {
  const binsByTime = new Map([...cachedBins, ...fetchedBins].map((bin) => [bin.time, bin]));
  return [...binsByTime.values()]
    .filter((bin) => bin.time > now - KP_RETENTION_MS)
    .sort((first, second) => first.time - second.time);
}
