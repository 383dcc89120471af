import type { ForecastHour } from '../../src/domain/forecast';
import { METHOD_IDS, type MethodId } from '../../src/domain/methods';
import { PRESET_IDS, type PresetId } from '../../src/domain/profiles';
import { buildRules, evaluateHour, summarizeVerdict } from '../support/forecastBuilders';

type Case = [values: Partial<ForecastHour>, expected: string];

const SPRAY_METHODS: MethodId[] = ['drone_spray', 'boom', 'backpack', 'mistblower'];

/** Wind amber from, wind red above, gust amber from and gust red above, in km/h. */
const WIND_LIMITS: [MethodId, PresetId, number, number, number, number][] = [
  ['drone_spray', 'strict', 12, 16, 20, 24],
  ['drone_spray', 'standard', 15, 20, 25, 30],
  ['drone_spray', 'tolerant', 18, 24, 30, 36],
  ['boom', 'strict', 14.4, 17.6, 22.4, 28],
  ['boom', 'standard', 18, 22, 28, 35],
  ['boom', 'tolerant', 21.6, 26.4, 33.6, 42],
  ['backpack', 'strict', 8, 12, 17.6, 22.4],
  ['backpack', 'standard', 10, 15, 22, 28],
  ['backpack', 'tolerant', 12, 18, 26.4, 33.6],
  ['mistblower', 'strict', 8, 9.6, 16, 20],
  ['mistblower', 'standard', 10, 12, 20, 25],
  ['mistblower', 'tolerant', 12, 14.4, 24, 30],
  ['drone_mapping', 'strict', 20, 28, 28, 36],
  ['drone_mapping', 'standard', 25, 35, 35, 45],
  ['drone_mapping', 'tolerant', 30, 42, 42, 54],
];

/** Rain amber from and red from, in mm. */
const RAIN_LIMITS = { strict: [0.16, 0.8], standard: [0.2, 1], tolerant: [0.24, 1.2] } as const;

function addDecimal(value: number, step: number): number {
  return Number((value + step).toFixed(2));
}

function evaluateCases(cases: Case[], methodId: MethodId, presetId: PresetId): Case[] {
  const rules = buildRules(methodId, presetId);
  return cases.map(([values]) => [values, summarizeVerdict(evaluateHour(values, rules))]);
}

describe.each(WIND_LIMITS)(
  '%s, %s',
  (methodId, presetId, windAmber, windRed, gustAmber, gustRed) => {
    const windMetric = methodId === 'drone_mapping' ? 'wind120' : 'wind10';
    const [rainAmber, rainRed] = RAIN_LIMITS[presetId];

    it.each([
      [windMetric, windAmber, windRed, 'wind_high'],
      ['gust', gustAmber, gustRed, 'gust'],
    ])('%s is amber from %d and red above %d', (metric, amberLimit, redLimit, reason) => {
      const cases: Case[] = [
        [{ [metric]: addDecimal(amberLimit, -0.1) }, 'green'],
        [{ [metric]: amberLimit }, `amber ${reason}`],
        [{ [metric]: redLimit }, `amber ${reason}`],
        [{ [metric]: addDecimal(redLimit, 0.1) }, `red ${reason}`],
      ];
      expect(evaluateCases(cases, methodId, presetId)).toEqual(cases);
    });

    it(`rainMm is amber from ${rainAmber} and red from ${rainRed}`, () => {
      const cases: Case[] = [
        [{ rainMm: addDecimal(rainAmber, -0.01) }, 'green'],
        [{ rainMm: rainAmber }, 'amber rain'],
        [{ rainMm: addDecimal(rainRed, -0.01) }, 'amber rain'],
        [{ rainMm: rainRed }, 'red rain'],
      ];
      expect(evaluateCases(cases, methodId, presetId)).toEqual(cases);
    });
  },
);

// prettier-ignore
const UNSCALED_THRESHOLDS: [title: string, methodIds: readonly MethodId[], cases: Case[]][] = [
  ['wind10 is amber below 3', ['drone_spray', 'boom', 'mistblower'], [
    [{ wind10: 0 }, 'amber wind_low'], [{ wind10: 2.9 }, 'amber wind_low'], [{ wind10: 3 }, 'green'],
  ]],
  ['wind10 is amber below 2', ['backpack'], [
    [{ wind10: 1.9 }, 'amber wind_low'], [{ wind10: 2 }, 'green'],
  ]],
  ['rainProb is red from 70', METHOD_IDS, [
    [{ rainProb: 69.9 }, 'green'], [{ rainProb: 70 }, 'red rain'],
    [{ rainProb: 70, rainMm: 0.3 }, 'red rain'],
  ]],
  ['deltaT is amber below 2', SPRAY_METHODS, [
    [{ deltaT: 1.9 }, 'amber deltaT_low'], [{ deltaT: 2 }, 'green'],
  ]],
  ['deltaT is amber from 8 and red above 10', SPRAY_METHODS, [
    [{ deltaT: 7.9 }, 'green'], [{ deltaT: 8 }, 'amber deltaT_high'],
    [{ deltaT: 10 }, 'amber deltaT_high'], [{ deltaT: 10.1 }, 'red deltaT_high'],
  ]],
  ['inversionStrength is red above 0.5', ['drone_spray', 'boom', 'mistblower'], [
    [{ inversionStrength: 0.5 }, 'green'], [{ inversionStrength: 0.51 }, 'red inversion'],
  ]],
  ['inversionStrength is amber above 0.5', ['backpack'], [
    [{ inversionStrength: 0.5 }, 'green'], [{ inversionStrength: 0.51 }, 'amber inversion'],
  ]],
  ['t2 is amber up to 0', SPRAY_METHODS, [
    [{ t2: 0 }, 'amber frost'], [{ t2: 0.1 }, 'green'],
  ]],
  ['kp is amber at 5 and red from 6', ['drone_spray', 'drone_mapping'], [
    [{ kp: 4 }, 'green'], [{ kp: 5 }, 'amber kp'], [{ kp: 6 }, 'red kp'],
  ]],
  ['t2 is amber from 32 and red from 38', ['backpack'], [
    [{ t2: 31.9 }, 'green'], [{ t2: 32 }, 'amber heat'],
    [{ t2: 37.9 }, 'amber heat'], [{ t2: 38 }, 'red heat'],
  ]],
  ['heatIndex is amber from 35 and red from 38', ['backpack'], [
    [{ heatIndex: 34.9 }, 'green'], [{ heatIndex: 35 }, 'amber heat'],
    [{ heatIndex: 37.9 }, 'amber heat'], [{ heatIndex: 38 }, 'red heat'],
    [{ heatIndex: 38, t2: 33 }, 'red heat'],
  ]],
  ['sunElevationDeg is amber below 20', ['drone_mapping'], [
    [{ sunElevationDeg: 19.9 }, 'amber low_sun'], [{ sunElevationDeg: 20 }, 'green'],
  ]],
  ['cloudPct is amber from 20 to 80', ['drone_mapping'], [
    [{ cloudPct: 19.9 }, 'green'], [{ cloudPct: 20 }, 'amber cloud'],
    [{ cloudPct: 80 }, 'amber cloud'], [{ cloudPct: 80.1 }, 'green'],
  ]],
  ['kp is not checked', ['boom', 'backpack', 'mistblower'], [[{ kp: 9 }, 'green']]],
  ['heat is not checked', ['drone_spray', 'boom', 'mistblower', 'drone_mapping'], [
    [{ t2: 40, heatIndex: 45 }, 'green'],
  ]],
  ['the mapping checks do not apply', SPRAY_METHODS, [
    [{ wind120: 60, sunElevationDeg: -10, cloudPct: 50 }, 'green'],
  ]],
  ['the spray checks do not apply', ['drone_mapping'], [
    [{ wind120: 0, wind10: 0, deltaT: 0, t2: -5, inversionStrength: 3 }, 'green'],
    [{ wind10: 26, deltaT: 15 }, 'green'],
  ]],
];

describe.each(UNSCALED_THRESHOLDS)('%s', (_, methodIds, cases) => {
  const combinations = methodIds.flatMap((methodId) =>
    PRESET_IDS.map((presetId) => [methodId, presetId] as const),
  );

  it.each(combinations)('for %s, %s', (methodId, presetId) => {
    expect(evaluateCases(cases, methodId, presetId)).toEqual(cases);
  });
});
