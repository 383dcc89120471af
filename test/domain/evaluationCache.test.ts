import { getEvaluatedForecast } from '../../src/domain/evaluationCache';
import type { KpBin } from '../../src/domain/kp';
import { buildForecast, buildRules, START_TIME } from '../support/forecastBuilders';

const FORECAST = buildForecast();
const NO_BINS: KpBin[] = [];

describe('getEvaluatedForecast', () => {
  it('returns the same evaluation for equal rules', () => {
    const evaluation = getEvaluatedForecast(FORECAST, NO_BINS, buildRules());
    expect(getEvaluatedForecast(FORECAST, NO_BINS, buildRules())).toBe(evaluation);
  });

  it('shares the blend between rule sets', () => {
    const { hours } = getEvaluatedForecast(FORECAST, NO_BINS, buildRules('boom'));
    expect(getEvaluatedForecast(FORECAST, NO_BINS, buildRules('backpack')).hours).toBe(hours);
  });

  it('evaluates again when the Kp bins change', () => {
    const colors = [NO_BINS, [{ time: START_TIME, kp: 7 }]].map(
      (bins) => getEvaluatedForecast(FORECAST, bins, buildRules('drone_spray')).verdicts[0]!.color,
    );
    expect(colors).toEqual(['green', 'red']);
  });
});
