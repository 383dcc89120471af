import type { Stores } from './createStores';
import { getPointKey } from '../domain/coordinates';
import type { EvaluatedForecast } from '../domain/evaluatedForecast';
import { getEvaluatedForecast } from '../domain/evaluationCache';
import type { Field } from '../domain/field';
import { resolveRules } from '../domain/rules';
import type { ForecastCache } from '../weather/forecastCache';

/** A location with the rules that judge it: a field, a checkpoint or a tapped point. */
export type ForecastTarget = Pick<Field, 'lat' | 'lon' | 'methodId' | 'profileId' | 'conditions'>;

/** Evaluates the cached forecast of `target`; sends no request. */
export async function loadEvaluatedForecast(
  stores: Stores,
  forecastCache: ForecastCache,
  target: ForecastTarget,
): Promise<EvaluatedForecast | null> {
  const forecast = await forecastCache.loadForecast(getPointKey(target));
  const rules = resolveRules(target, stores.profiles.getState());
  return forecast && getEvaluatedForecast(forecast, stores.kpBins.getState(), rules);
}
