import { blendModelHours } from './blend';
import { evaluateForecast, type EvaluatedForecast } from './evaluatedForecast';
import type { CachedForecast, ForecastHour } from './forecast';
import type { KpBin } from './kp';
import type { Rules } from './rules';

/** Editing a profile evaluates one rule set per keystroke, so the results are bounded. */
const MAX_EVALUATIONS_PER_FORECAST = 32;

interface Blend {
  kpBins: readonly KpBin[];
  hours: ForecastHour[];
  evaluations: Map<string, EvaluatedForecast>;
}

const blendsByForecast = new WeakMap<CachedForecast, Blend>();

/** Blends once per forecast and Kp file, and evaluates once per set of rules. */
export function getEvaluatedForecast(
  forecast: CachedForecast,
  kpBins: readonly KpBin[],
  rules: Rules,
): EvaluatedForecast {
  let blend = blendsByForecast.get(forecast);
  if (blend?.kpBins !== kpBins) {
    blend = { kpBins, hours: blendModelHours(forecast, kpBins), evaluations: new Map() };
    blendsByForecast.set(forecast, blend);
  }

  const rulesKey = JSON.stringify(rules);
  let evaluation = blend.evaluations.get(rulesKey);
  if (!evaluation) {
    if (blend.evaluations.size >= MAX_EVALUATIONS_PER_FORECAST) blend.evaluations.clear();
    evaluation = evaluateForecast(forecast, blend.hours, rules);
    blend.evaluations.set(rulesKey, evaluation);
  }
  return evaluation;
}
