import { blendModelHours } from '../../src/domain/blend';
import { MODEL_IDS, type WeatherVariable } from '../../src/domain/forecast';
import { buildForecast, getHourTime, NULL_VALUES } from '../support/forecastBuilders';

const NIGHT_INDEX = 3;
const NOON_INDEX = 12;

/** Each variable has one value for all models, or the values of ECMWF, GFS and ICON. */
function blendHour(
  values: Partial<Record<WeatherVariable, number | (number | null)[]>>,
  hourIndex = NOON_INDEX,
) {
  const forecast = buildForecast({
    getValues: (_, modelId) =>
      Object.fromEntries(
        Object.entries(values).map(([variable, value]) => [
          variable,
          Array.isArray(value) ? value[MODEL_IDS.indexOf(modelId)] : value,
        ]),
      ),
  });
  return blendModelHours(forecast, [])[hourIndex]!;
}

describe.each([
  'wind10',
  'wind120',
  't2',
  'rh',
  'rainMm',
  'rainProb',
  'cloudPct',
  'radiationWm2',
] as const)('%s', (variable) => {
  it('is the mean of the models', () => {
    expect(blendHour({ [variable]: [6, 12, 24] })[variable]).toBe(14);
  });

  it('counts 0 as a value and skips null', () => {
    expect(blendHour({ [variable]: [0, null, 10] })[variable]).toBe(5);
  });
});

describe('missing models', () => {
  it('lists in modelsUsed only the models with a wind10', () => {
    expect(blendHour({ wind10: [0, null, 5] }).modelsUsed).toEqual(['ECMWF', 'ICON']);
  });

  it('still blends the other variables of a model without wind10', () => {
    expect(blendHour({ wind10: [5, null, 5], rainMm: [0, 3, 0] }).rainMm).toBe(1);
  });

  it('returns null values when no model has any', () => {
    const [hour] = blendModelHours(buildForecast({ getValues: () => NULL_VALUES }), []);
    expect(hour).toMatchObject({ ...NULL_VALUES, deltaT: null, heatIndex: null, modelsUsed: [] });
  });
});

describe('gust', () => {
  const inversion = { t2: 8, t80: 10, wind10: 10, gust: [20, 30, 25] };

  it('is the maximum of the models', () => {
    expect(blendHour({ gust: [12, 30, null] }).gust).toBe(30);
  });

  it('is at least the mean wind', () => {
    expect(blendHour({ wind10: [10, 12, 14], gust: 9 }).gust).toBe(12);
  });

  it('is not replaced by the wind when no model has one', () => {
    expect(blendHour({ gust: [null, null, null] }).gust).toBeNull();
  });

  it.each([5, 18])('has half its excess over the wind in inversion night hour %d', (hourIndex) => {
    expect(blendHour(inversion, hourIndex).gust).toBe(20);
  });

  it.each([6, 17])('is not tempered in inversion daylight hour %d', (hourIndex) => {
    expect(blendHour(inversion, hourIndex).gust).toBe(30);
  });

  it('is not tempered on a night without an inversion', () => {
    expect(blendHour({ ...inversion, t80: 8.5 }, NIGHT_INDEX).gust).toBe(30);
  });
});

describe('dirDeg', () => {
  it.each([
    [350, 10, 0],
    [359, 1, 0],
    [360, 360, 0],
    [340, 350, 345],
    [90, 180, 135],
  ])('of %d° and %d° is %d°', (first, second, expected) => {
    expect(blendHour({ dirDeg: [first, second, null] }).dirDeg).toBe(expected);
  });

  it("is weighted by each model's speed", () => {
    expect(blendHour({ dirDeg: [0, 90, null], wind10: [4, 3, 9] }).dirDeg).toBe(36.9);
  });

  it('is null when the vectors cancel', () => {
    expect(blendHour({ dirDeg: [90, 270, null] }).dirDeg).toBeNull();
  });
});

describe('inversion', () => {
  it("averages each model's own t80 - t2", () => {
    expect(blendHour({ t2: [12, 8, 10], t80: [null, 9, 13] })).toMatchObject({
      t2: 10,
      t80: 12,
      inversionStrength: 2,
    });
  });

  it('is not flagged because of a cold model that has no t80', () => {
    expect(blendHour({ t2: [4, 10, 10], t80: [null, 10, 10] }).hasInversion).toBe(false);
  });

  it.each([
    [7.8, 8.3, false],
    [8, 8.504, false],
    [8, 8.51, true],
  ])('of t2 %d and t80 %d is %p', (t2, t80, expected) => {
    expect(blendHour({ t2, t80 }).hasInversion).toBe(expected);
  });
});

describe('rounding', () => {
  it.each([
    ['wind10', [14.9, 15, 15], 15],
    ['wind10', [14.9, 15, null], 15],
    ['wind10', [14.9, 14.9, 15], 14.9],
    ['rainMm', [0.3, 0.3, 0], 0.2],
    ['rainMm', [0.2, 0.2, 0.1], 0.17],
    ['rainMm', [0.1, 0, 0], 0.03],
  ] as const)('blends %s of %j to %d', (variable, values, expected) => {
    expect(blendHour({ [variable]: values })[variable]).toBe(expected);
  });
});

describe('derived values', () => {
  it('computes deltaT from the mean t2 and rh', () => {
    expect(blendHour({ t2: [10, 20, 30], rh: [20, 50, 80] }).deltaT).toBe(6.3);
  });

  it('computes heatIndex in °C', () => {
    expect(blendHour({ t2: 40, rh: 10 }).heatIndex).toBe(36.7);
  });

  it('takes the sun elevation at the middle of the hour', () => {
    // NREL's spa.c gives a zenith angle of 69.985° at 00:30.
    const startTime = Date.parse('2010-06-15T00:00:00Z');
    const [hour] = blendModelHours(buildForecast({ lat: 1.2833, lon: 103.8333, startTime }), []);
    expect(hour!.sunElevationDeg).toBe(20);
  });

  it('takes kp from the bin that contains the start of the hour', () => {
    const forecast = buildForecast({ startTime: getHourTime(2.5), hourCount: 5 });
    const hours = blendModelHours(forecast, [{ time: getHourTime(3), kp: 6 }]);
    expect(hours.map(({ kp }) => kp)).toEqual([null, 6, 6, 6, null]);
  });
});
