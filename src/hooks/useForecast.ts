import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import { useCustomProfiles } from './useStores';
import { mapInTimeSlices } from '../core/tasks';
import { getPointKey, type Coordinates } from '../domain/coordinates';
import type { EvaluatedForecast } from '../domain/evaluatedForecast';
import { getEvaluatedForecast } from '../domain/evaluationCache';
import { resolveRules, type Rules } from '../domain/rules';
import { loadEvaluatedForecast, type ForecastTarget } from '../store/fieldForecasts';

/** Undefined while the cache file is being read, and null when there is no cached forecast. */
export type ForecastResult = EvaluatedForecast | null | undefined;

export function usePointForecast(point: Coordinates, rules: Rules): ForecastResult {
  const { stores, forecastCache } = useRuntime();
  const kpBins = useStore(stores.kpBins);
  const { data: forecast } = useQuery(forecastCache.getForecastQuery(getPointKey(point)));
  return forecast && getEvaluatedForecast(forecast, kpBins, rules);
}

export function useFieldForecast(target: ForecastTarget): ForecastResult {
  return usePointForecast(target, resolveRules(target, useCustomProfiles()));
}

/**
 * The forecasts of many `targets`, which must be memoized. They are evaluated in time slices, so
 * that 200 fields block no frame. A target that was just edited is absent until it is evaluated.
 */
export function useFieldForecasts<Target extends ForecastTarget>(
  targets: readonly Target[],
): ReadonlyMap<Target, EvaluatedForecast | null> {
  const { stores, forecastCache } = useRuntime();
  const [forecasts, setForecasts] = useState(() => new Map<Target, EvaluatedForecast | null>());

  useEffect(() => {
    let latestRunId = 0;
    async function evaluateTargets() {
      const runId = ++latestRunId;
      const entries = await mapInTimeSlices(
        targets,
        async (target) =>
          [target, await loadEvaluatedForecast(stores, forecastCache, target)] as const,
      );
      if (runId === latestRunId) setForecasts(new Map(entries));
    }

    void evaluateTargets();
    const unsubscribers = [
      forecastCache.subscribeToFetches(evaluateTargets),
      stores.kpBins.subscribe(evaluateTargets),
      stores.profiles.subscribe(evaluateTargets),
    ];
    return () => {
      latestRunId += 1;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [targets, stores, forecastCache]);

  return forecasts;
}
