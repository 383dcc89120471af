import type { CompassPoint } from '../../src/domain/compass';
import { findHourAt, getHorizon } from '../../src/domain/evaluatedForecast';
import type { ForecastHour, ModelHour } from '../../src/domain/forecast';
import { PRESET_IDS } from '../../src/domain/profiles';
import {
  buildEvaluatedForecast,
  buildRules,
  evaluateHour,
  START_TIME,
  summarizeVerdict,
} from '../support/forecastBuilders';

describe('sensitiveDirections', () => {
  function summarizeHour(values: Partial<ForecastHour>, ...sensitiveDirections: CompassPoint[]) {
    return summarizeVerdict(
      evaluateHour(values, buildRules('boom', 'standard', { sensitiveDirections })),
    );
  }

  it.each<[CompassPoint, number]>([
    ['N', 180],
    ['NE', 225],
    ['E', 270],
    ['SE', 315],
    ['S', 0],
    ['SW', 45],
    ['W', 90],
    ['NW', 135],
  ])('is red for %s when the wind is from %d° ± 45° inclusive', (point, upwindDeg) => {
    const summaries = [-45.1, -45, 0, 45, 45.1].map((offsetDeg) =>
      summarizeHour({ dirDeg: (upwindDeg + offsetDeg + 360) % 360 }, point),
    );
    expect(summaries).toEqual(['green', ...Array(3).fill('red wind_direction'), 'green']);
  });

  it.each([359, 360, 1])('is red for S when the wind is from %d°', (dirDeg) => {
    expect(summarizeHour({ dirDeg }, 'S')).toBe('red wind_direction');
  });

  it.each([359, 1])('is green for N when the wind is from %d°', (dirDeg) => {
    expect(summarizeHour({ dirDeg }, 'N')).toBe('green');
  });

  it('checks every marked point', () => {
    expect(summarizeHour({ dirDeg: 315 }, 'N', 'SE')).toBe('red wind_direction');
  });

  it.each([
    ['red wind_direction wind_low', 2.9],
    ['green', 3],
  ])('is %s when a wind of %d km/h blows away from the point', (expected, wind10) => {
    expect(summarizeHour({ wind10, dirDeg: 0 }, 'N')).toBe(expected);
  });

  it("is amber when only one model's wind blows toward the point", () => {
    const { verdicts } = buildEvaluatedForecast(
      { getValues: (_, modelId) => ({ dirDeg: modelId === 'GFS' ? 225 : 280 }) },
      buildRules('boom', 'standard', { sensitiveDirections: ['N'] }),
    );
    expect(summarizeVerdict(verdicts[12]!)).toBe('amber wind_direction');
  });

  it('is data_missing without a direction', () => {
    expect(summarizeHour({ dirDeg: null }, 'N')).toBe('amber data_missing');
  });

  it('needs no direction when the list is empty', () => {
    expect(summarizeHour({ dirDeg: null })).toBe('green');
  });

  it('does not apply to drone_mapping', () => {
    const rules = buildRules('drone_mapping', 'standard', { sensitiveDirections: ['E'] });
    expect(evaluateHour({ dirDeg: 270 }, rules).color).toBe('green');
  });
});

describe('rainfastHours of 4', () => {
  const conditions = { rainfastHours: 4 };

  function evaluateRain(
    valuesByHour: Record<number, Partial<ModelHour>>,
    rules = buildRules('boom', 'standard', conditions),
  ) {
    return buildEvaluatedForecast(
      { hourCount: 96, getValues: (hourIndex) => valuesByHour[hourIndex] },
      rules,
    );
  }

  it('colors exactly the 4 hours before rain', () => {
    const { verdicts } = evaluateRain({ 10: { rainMm: 1 } });
    expect(verdicts.slice(5, 12).map(summarizeVerdict)).toEqual([
      'green',
      ...Array(4).fill('red rain_after'),
      'red rain',
      'green',
    ]);
  });

  it.each([
    ['green', { rainMm: 0.19 }],
    ['amber rain_after', { rainMm: 0.2 }],
    ['red rain_after', { rainProb: 70 }],
    ['red rain_after', { rainMm: 0.2, rainProb: 70 }],
    ['red rain_after', { rainMm: 1, wind10: null }],
    ['amber data_missing', { rainMm: null }],
    ['green', { rainProb: null }],
  ])('is %s when the fourth following hour has %j', (expected, values) => {
    expect(summarizeVerdict(evaluateRain({ 4: values }).verdicts[0]!)).toBe(expected);
  });

  it('reports the worst following hour, not the first', () => {
    const { verdicts } = evaluateRain({ 1: { rainMm: 0.3 }, 3: { rainMm: 2 }, 4: { rainMm: 0.3 } });
    expect(verdicts[0]!.breaches).toMatchObject([{ color: 'red', value: 2, hoursAhead: 3 }]);
  });

  it("uses the profile's rain limits", () => {
    const rules = buildRules('boom', 'strict', conditions);
    expect(evaluateRain({ 1: { rainMm: 0.8 } }, rules).verdicts[0]!.color).toBe('red');
  });

  it('reads rain just past the visible horizon', () => {
    const forecast = evaluateRain({ 75: { rainMm: 1 } });
    const lastVisibleHour = findHourAt(forecast, getHorizon(forecast, START_TIME, 3).end - 1);
    expect(summarizeVerdict(lastVisibleHour!.verdict)).toBe('red rain_after');
  });

  it('is data_missing in the last 4 hours of the forecast', () => {
    expect(evaluateRain({}).verdicts.slice(-5).map(summarizeVerdict)).toEqual([
      'green',
      ...Array(4).fill('amber data_missing'),
    ]);
  });

  it('does not apply to drone_mapping', () => {
    const rules = buildRules('drone_mapping', 'standard', conditions);
    expect(evaluateRain({ 13: { rainMm: 5 } }, rules).verdicts[12]!.color).toBe('green');
  });
});

describe('labelLimits', () => {
  describe.each(PRESET_IDS)('under %s', (presetId) => {
    const labelLimits = { maxWindKmh: 12, minTempC: 5, maxTempC: 25, minRhPct: 40 };

    it.each([
      [{ wind10: 12 }, 'green'],
      [{ wind10: 12.1 }, 'red label_wind'],
      [{ t2: 5 }, 'green'],
      [{ t2: 4.9 }, 'red label_temperature'],
      [{ t2: 25 }, 'green'],
      [{ t2: 25.1 }, 'red label_temperature'],
      [{ rh: 40 }, 'green'],
      [{ rh: 39.9 }, 'red label_humidity'],
    ])('%j is %s', (values, expected) => {
      const rules = buildRules('boom', presetId, { labelLimits });
      expect(summarizeVerdict(evaluateHour(values, rules))).toBe(expected);
    });
  });

  it('enforces a minTempC of 0', () => {
    const rules = buildRules('boom', 'standard', { labelLimits: { minTempC: 0 } });
    expect(summarizeVerdict(evaluateHour({ t2: -0.1 }, rules))).toBe('red label_temperature frost');
  });

  it('compares maxWindKmh with wind120 for drone_mapping', () => {
    const rules = buildRules('drone_mapping', 'standard', { labelLimits: { maxWindKmh: 15 } });
    expect(summarizeVerdict(evaluateHour({ wind120: 16 }, rules))).toBe('red label_wind');
  });

  it("does not loosen the profile's own limit", () => {
    const rules = buildRules('boom', 'standard', { labelLimits: { maxWindKmh: 40 } });
    expect(summarizeVerdict(evaluateHour({ wind10: 23 }, rules))).toBe('red wind_high');
  });
});
