import type { ForecastHour } from '../../src/domain/forecast';
import { METHODS } from '../../src/domain/methods';
import { buildForecastHour, buildRules, evaluateHour } from '../support/forecastBuilders';
import { buildI18n, normalizeSpaces, US_UNITS } from '../support/i18nBuilders';

const { formatAgreement, formatBreachValue, formatWind } = buildI18n(US_UNITS);

it.each<[Partial<ForecastHour>, string]>([
  [{ wind10: 32.2 }, '20 mph'],
  [{ deltaT: 8 }, 'ΔT 14.4 °F'],
  [{ inversionStrength: 0.51 }, '0.92 °F warmer at 80 m'],
  [{ dirDeg: 170 }, 'toward N'],
  [{ gust: null }, 'gusts'],
])('describes the breach of %j as %s', (values, expected) => {
  const { breaches } = evaluateHour(
    values,
    buildRules('boom', 'standard', { sensitiveDirections: ['N'] }),
  );
  expect(normalizeSpaces(formatBreachValue(breaches[0]!))).toBe(expected);
});

it('says where the wind comes from', () => {
  const hour = buildForecastHour({ wind10: 16, gust: 24, dirDeg: 45 });
  expect(normalizeSpaces(formatWind(hour, METHODS.boom))).toBe(
    'Wind 10 mph from NE · gusts 15 mph',
  );
});

it.each([
  [2, 3, '2 of 3 models agree'],
  [1, 3, '1 of 3 models agrees'],
  [1, 1, 'Only 1 model'],
])('describes %d agreeing of %d models as %s', (agreeingCount, modelCount, expected) => {
  expect(formatAgreement({ agreeingCount, modelCount })).toBe(expected);
});
