import { mapInTimeSlices } from '../core/tasks';
import { getPointKey, type Coordinates } from '../domain/coordinates';
import type { CachedForecast } from '../domain/forecast';
import type { ForecastCache } from '../weather/forecastCache';

const MAX_POINTS_PER_REQUEST = 25;

interface BatchOptions {
  points: readonly Coordinates[];
  /** Goes first when it is due; the other points follow from the oldest cache to the newest. */
  priorityPoint: Coordinates | null;
  isDue(forecast: CachedForecast | null, pointKey: string): boolean;
}

/** The distinct points of the next request; empty when none is due. */
export async function selectNextBatch(
  forecastCache: ForecastCache,
  { points, priorityPoint, isDue }: BatchOptions,
): Promise<Coordinates[]> {
  const priorityKey = priorityPoint && getPointKey(priorityPoint);
  const pointsByKey = new Map(points.map((point) => [getPointKey(point), point]));
  const candidates = await mapInTimeSlices([...pointsByKey], async ([pointKey, point]) => {
    const forecast = await forecastCache.loadForecast(pointKey);
    const rank = pointKey === priorityKey ? -1 : (forecast?.fetchedAt ?? 0);
    return isDue(forecast, pointKey) ? [{ point, rank }] : [];
  });
  return candidates
    .flat()
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_POINTS_PER_REQUEST)
    .map(({ point }) => point);
}
