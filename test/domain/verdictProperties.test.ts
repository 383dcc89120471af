import fc from 'fast-check';

import { COMPASS_POINTS } from '../../src/domain/compass';
import type { FieldConditions } from '../../src/domain/field';
import type { ModelHour } from '../../src/domain/forecast';
import { METHOD_IDS } from '../../src/domain/methods';
import type { PresetId } from '../../src/domain/profiles';
import { HOUR_MS } from '../../src/domain/time';
import type { HourVerdict } from '../../src/domain/verdict';
import { buildEvaluatedForecast, buildRules } from '../support/forecastBuilders';

const SEVERITY = { green: 0, amber: 1, red: 2, grey: 3 };

function createValueArbitrary(min: number, max: number) {
  const values = fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  return fc.option(values, { freq: 6 });
}

// The ranges straddle the limits, so that all four colors are common.
const modelHourArbitrary = fc.record<Partial<ModelHour>>(
  {
    wind10: createValueArbitrary(0, 26),
    wind120: createValueArbitrary(0, 50),
    gust: createValueArbitrary(0, 36),
    dirDeg: createValueArbitrary(0, 360),
    t80: createValueArbitrary(14, 21),
    rh: createValueArbitrary(20, 100),
    rainMm: createValueArbitrary(0, 0.3),
    rainProb: createValueArbitrary(0, 90),
  },
  { requiredKeys: ['wind10', 'wind120'] },
);

const scenarioArbitrary = fc.record({
  methodId: fc.constantFrom(...METHOD_IDS),
  conditions: fc.oneof<fc.Arbitrary<FieldConditions>[]>(
    fc.constant({}),
    fc.record({ sensitiveDirections: fc.subarray([...COMPASS_POINTS], { maxLength: 2 }) }),
    fc.record({ rainfastHours: fc.integer({ min: 1, max: 12 }) }),
    fc.record({ labelLimits: fc.record({ maxWindKmh: fc.integer({ min: 5, max: 25 }) }) }),
  ),
  hours: fc.array(
    fc.record({ ECMWF: modelHourArbitrary, GFS: modelHourArbitrary, ICON: modelHourArbitrary }),
    { minLength: 24, maxLength: 24 },
  ),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(checkScenario: (scenario: Scenario) => void): void {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), { seed: 1, numRuns: 150 });
}

function evaluateScenario({ methodId, conditions, hours }: Scenario, presetId: PresetId) {
  return buildEvaluatedForecast(
    { getValues: (hourIndex, modelId) => hours[hourIndex]![modelId] },
    buildRules(methodId, presetId, conditions),
  );
}

function listGreenerHours(verdicts: readonly HourVerdict[], baseline: readonly HourVerdict[]) {
  return verdicts.filter(({ color }, index) => SEVERITY[color] < SEVERITY[baseline[index]!.color]);
}

it.each([
  ['strict', 'standard'],
  ['standard', 'tolerant'],
] as const)('%s is never greener than %s', (stricterId, looserId) => {
  assertProperty((scenario) => {
    const stricter = evaluateScenario(scenario, stricterId);
    const looser = evaluateScenario(scenario, looserId);
    expect(listGreenerHours(stricter.verdicts, looser.verdicts)).toEqual([]);
  });
});

it('field conditions never make an hour greener', () => {
  assertProperty((scenario) => {
    const { verdicts } = evaluateScenario(scenario, 'standard');
    const baseline = evaluateScenario({ ...scenario, conditions: {} }, 'standard');
    expect(listGreenerHours(verdicts, baseline.verdicts)).toEqual([]);
  });
});

it('windows cover exactly the green hours', () => {
  assertProperty((scenario) => {
    const { verdicts, windows } = evaluateScenario(scenario, 'tolerant');
    const coveredTimes = windows.flatMap(({ start, end }) =>
      Array.from({ length: (end - start) / HOUR_MS }, (_, index) => start + index * HOUR_MS),
    );
    const greenTimes = verdicts.filter(({ color }) => color === 'green').map(({ time }) => time);
    expect(coveredTimes).toEqual(greenTimes);
  });
});

it('no two windows are adjacent', () => {
  assertProperty((scenario) => {
    const { windows } = evaluateScenario(scenario, 'tolerant');
    expect(windows.filter(({ end }, index) => end === windows[index + 1]?.start)).toEqual([]);
  });
});
