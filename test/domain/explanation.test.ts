import { findHourAt } from '../../src/domain/evaluatedForecast';
import { createGauge, findThreshold, listPassedReasons } from '../../src/domain/explanation';
import type { ForecastHour } from '../../src/domain/forecast';
import type { Rules } from '../../src/domain/rules';
import {
  buildEvaluatedForecast,
  buildForecastHour,
  buildRules,
  evaluateHour,
  START_TIME,
} from '../support/forecastBuilders';

const BOOM = buildRules();
const RAINFAST = buildRules('boom', 'standard', { rainfastHours: 2 });
const SENSITIVE = buildRules('boom', 'standard', { sensitiveDirections: ['N'] });
const LABELLED = buildRules('boom', 'standard', { labelLimits: { minTempC: 5, maxTempC: 25 } });

/** The first hour under RAINFAST, with `rainMm` two hours later. */
function evaluateBeforeRain(rainMm: number | null) {
  const getValues = (hourIndex: number) => (hourIndex === 2 ? { rainMm } : {});
  return findHourAt(buildEvaluatedForecast({ getValues }, RAINFAST), START_TIME)!;
}

describe('findThreshold', () => {
  it.each([
    [22, { color: 'amber', comparison: '>=', limit: 18 }],
    [22.1, { color: 'red', comparison: '>', limit: 22 }],
  ])('finds the threshold behind a wind of %d km/h', (wind10, expected) => {
    expect(findThreshold(evaluateHour({ wind10 }, BOOM).breaches[0]!, BOOM)).toMatchObject(
      expected,
    );
  });

  it('finds the rain threshold behind rain_after', () => {
    const { verdict } = evaluateBeforeRain(0.5);
    expect(findThreshold(verdict.breaches[0]!, RAINFAST)).toMatchObject({
      reason: 'rain',
      limit: 0.2,
    });
  });

  it.each([{ dirDeg: 180 }, { gust: null }])('finds none for the breach of %j', (values) => {
    expect(findThreshold(evaluateHour(values, SENSITIVE).breaches[0]!, SENSITIVE)).toBeUndefined();
  });
});

describe.each<[Partial<ForecastHour>, Rules, string]>([
  [{ wind10: 20 }, BOOM, 'amber green amber red'],
  [{ wind10: 90 }, BOOM, 'amber green amber red'],
  [{ t2: -4 }, BOOM, 'amber green'],
  [{ t2: 0 }, BOOM, 'amber green'],
  [{ t2: 28 }, LABELLED, 'red red green red'],
  [{ cloudPct: 50 }, buildRules('drone_mapping'), 'green amber green'],
])('createGauge for %j', (values, rules, expectedColors) => {
  const breach = evaluateHour(values, rules).breaches[0]!;
  const { bands, position } = createGauge(findThreshold(breach, rules)!, breach.value!, rules);

  it(`fills the scale with ${expectedColors}`, () => {
    expect(bands.map(({ color }) => color).join(' ')).toBe(expectedColors);
    expect(bands.reduce((sum, { size }) => sum + size, 0)).toBeCloseTo(1);
  });

  it('positions the value in a band of the color of its breach', () => {
    let upperEdge = 0;
    expect(bands.find(({ size }) => (upperEdge += size) >= position)?.color).toBe(breach.color);
  });
});

describe('listPassedReasons', () => {
  function listPassed(values: Partial<ForecastHour>, rules = BOOM) {
    return listPassedReasons(
      { hour: buildForecastHour(values), verdict: evaluateHour(values, rules) },
      rules,
    );
  }

  it('lists each check of the method that is not breached, once', () => {
    expect(listPassed({ gust: 40 })).toEqual([
      'wind_high',
      'wind_low',
      'rain',
      'inversion',
      'deltaT_low',
      'deltaT_high',
      'frost',
    ]);
  });

  it('lists nothing for a grey hour', () => {
    expect(listPassed({ wind10: null })).toEqual([]);
  });

  it.each<[string, Partial<ForecastHour>, Rules]>([
    ['gust', { gust: null }, BOOM],
    ['inversion', { inversionStrength: null }, BOOM],
    ['kp', { kp: null }, buildRules('drone_spray')],
    ['heat', { rh: null, heatIndex: null }, buildRules('backpack')],
    ['wind_direction', { dirDeg: null }, SENSITIVE],
  ])('omits %s for %j', (reason, values, rules) => {
    expect(listPassed({}, rules)).toContain(reason);
    expect(listPassed(values, rules)).not.toContain(reason);
  });

  it('lists rain when only its probability is unknown', () => {
    expect(listPassed({ rainProb: null })).toContain('rain');
  });

  it.each([
    [0, true],
    [0.5, false],
    [null, false],
  ])('with later rain of %p mm, includes rain_after: %p', (rainMm, isListed) => {
    expect(listPassedReasons(evaluateBeforeRain(rainMm), RAINFAST).includes('rain_after')).toBe(
      isListed,
    );
  });
});
