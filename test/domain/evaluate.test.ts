import type { ModelHour } from '../../src/domain/forecast';
import { METHOD_IDS, type MethodId } from '../../src/domain/methods';
import type { Limits } from '../../src/domain/profiles';
import {
  buildEvaluatedForecast,
  buildRules,
  evaluateHour,
  summarizeVerdict,
} from '../support/forecastBuilders';

function buildCustomRules(limits: Partial<Limits>) {
  const rules = buildRules();
  return { ...rules, limits: { ...rules.limits, ...limits } };
}

describe('breaches', () => {
  it('takes the worst color and lists red reasons first', () => {
    const verdict = evaluateHour({ wind10: 19, deltaT: 11 }, buildRules());
    expect(summarizeVerdict(verdict)).toBe('red deltaT_high wind_high');
  });

  it('reports only the red limit of a value that is past both limits', () => {
    expect(evaluateHour({ wind10: 23 }, buildRules()).breaches).toEqual([
      { reason: 'wind_high', color: 'red', metric: 'wind10', value: 23, limit: 22 },
    ]);
  });

  it('rounds a limit converted from mph to 0.1 before comparing', () => {
    const rules = buildCustomRules({ windAmberKmh: 19.312128 });
    expect(evaluateHour({ wind10: 19.3 }, rules).color).toBe('amber');
  });

  it.each([
    [14.9, 'green'],
    [15, 'amber'],
    [15.1, 'red'],
  ])('makes wind10 %d %s when both wind limits are 15', (wind10, expected) => {
    const rules = buildCustomRules({ windAmberKmh: 15, windRedKmh: 15 });
    expect(evaluateHour({ wind10 }, rules).color).toBe(expected);
  });
});

describe('missing data', () => {
  function evaluateBlendedHour(methodId: MethodId, values: Partial<ModelHour>, hourIndex = 12) {
    const { verdicts } = buildEvaluatedForecast({ getValues: () => values }, buildRules(methodId));
    return verdicts[hourIndex]!;
  }

  function buildMissingVerdict(metric: string) {
    return { color: 'amber', breaches: [{ reason: 'data_missing', color: 'amber', metric }] };
  }

  describe.each(['drone_spray', 'boom', 'backpack', 'mistblower'] as const)('%s', (methodId) => {
    it('is grey with no reasons without wind10, even in rain', () => {
      expect(summarizeVerdict(evaluateBlendedHour(methodId, { wind10: null, rainMm: 5 }))).toBe(
        'grey',
      );
    });

    it.each(['gust', 'rainMm', 't2', 'rh'])('is amber and names a missing %s once', (metric) => {
      expect(evaluateBlendedHour(methodId, { [metric]: null })).toMatchObject(
        buildMissingVerdict(metric),
      );
    });

    it('is amber without t80 at night', () => {
      expect(evaluateBlendedHour(methodId, { t80: null }, 3)).toMatchObject(
        buildMissingVerdict('inversionStrength'),
      );
    });

    it('is green without the inputs that none of its checks reads', () => {
      const values = { wind120: null, dirDeg: null, cloudPct: null, radiationWm2: null };
      expect(evaluateBlendedHour(methodId, values).color).toBe('green');
    });
  });

  describe('drone_mapping', () => {
    it('is grey without wind120', () => {
      expect(evaluateBlendedHour('drone_mapping', { wind120: null }).color).toBe('grey');
    });

    it.each(['gust', 'rainMm', 'cloudPct'])('is amber and names a missing %s', (metric) => {
      expect(evaluateBlendedHour('drone_mapping', { [metric]: null })).toMatchObject(
        buildMissingVerdict(metric),
      );
    });

    it('is green without the inputs that none of its checks reads', () => {
      const values = { wind10: null, dirDeg: null, t2: null, t80: null, rh: null };
      expect(evaluateBlendedHour('drone_mapping', values).color).toBe('green');
    });
  });

  it.each(METHOD_IDS)('leaves %s green without kp and rainProb', (methodId) => {
    expect(evaluateHour({ kp: null, rainProb: null }, buildRules(methodId)).color).toBe('green');
  });

  it.each([
    ['amber', 19.9],
    ['green', 20],
  ])('is %s without t80 when the sun is at %d°', (expected, sunElevationDeg) => {
    expect(evaluateHour({ inversionStrength: null, sunElevationDeg }, buildRules()).color).toBe(
      expected,
    );
  });

  it('keeps a red hour red', () => {
    const verdict = evaluateHour({ rainMm: null, rainProb: 80 }, buildRules());
    expect(summarizeVerdict(verdict)).toBe('red rain data_missing');
  });
});
