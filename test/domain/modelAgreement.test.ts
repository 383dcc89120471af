import type { ModelHour } from '../../src/domain/forecast';
import { getModelAgreement, listModelVerdicts } from '../../src/domain/modelAgreement';
import type { Rules } from '../../src/domain/rules';
import {
  buildEvaluatedForecast,
  buildRules,
  getHourRange,
  getHourTime,
  NULL_VALUES,
} from '../support/forecastBuilders';

/** A suitable day in which only ICON has other values, at the given hour indexes. */
function evaluateIconValues(valuesByHour: Record<number, Partial<ModelHour>>, rules?: Rules) {
  return buildEvaluatedForecast(
    { getValues: (hourIndex, modelId) => (modelId === 'ICON' ? valuesByHour[hourIndex] : {}) },
    rules,
  );
}

describe('listModelVerdicts', () => {
  const NOON = getHourTime(12);

  it('judges each model by its own wind while their mean is green', () => {
    const winds = { ECMWF: 6, GFS: 12, ICON: 24 };
    const forecast = buildEvaluatedForecast({
      getValues: (_, modelId) => ({ wind10: winds[modelId] }),
    });
    expect(listModelVerdicts(forecast, NOON)).toEqual([
      { modelId: 'ECMWF', color: 'green', windKmh: 6 },
      { modelId: 'GFS', color: 'green', windKmh: 12 },
      { modelId: 'ICON', color: 'red', windKmh: 24 },
    ]);
    expect(forecast.verdicts[12]!.color).toBe('green');
  });

  it.each([
    [{ gust: 36 }, 'red'],
    [{ rainMm: 0.3 }, 'amber'],
    [{ rainProb: 70 }, 'red'],
    [{ gust: null }, 'amber'],
    [{ wind10: null }, 'grey'],
    [{ rh: 99, t80: 19 }, 'green'],
  ])('makes a model with its own %j %s', (values, expected) => {
    const verdicts = listModelVerdicts(evaluateIconValues({ 12: values }), NOON);
    expect(verdicts.map(({ color }) => color)).toEqual(['green', 'green', expected]);
  });

  it("tempers each model's gust on an inversion night", () => {
    const forecast = buildEvaluatedForecast(
      { getValues: () => ({ t80: 20, gust: 30 }) },
      buildRules('backpack'),
    );
    expect(listModelVerdicts(forecast, getHourTime(3))[0]!.color).toBe('amber');
  });

  it('reports wind120 for drone_mapping', () => {
    const forecast = evaluateIconValues({ 12: { wind120: 40 } }, buildRules('drone_mapping'));
    expect(listModelVerdicts(forecast, NOON)[2]).toMatchObject({ color: 'red', windKmh: 40 });
  });

  it("checks sensitiveDirections against each model's own direction only", () => {
    const rules = buildRules('boom', 'standard', { sensitiveDirections: ['N'] });
    const verdicts = listModelVerdicts(evaluateIconValues({ 12: { dirDeg: 200 } }, rules), NOON);
    expect(verdicts.map(({ color }) => color)).toEqual(['green', 'green', 'red']);
  });

  it("checks rainfastHours against each model's own later rain", () => {
    const rules = buildRules('boom', 'standard', { rainfastHours: 4 });
    const verdicts = listModelVerdicts(evaluateIconValues({ 16: { rainMm: 3 } }, rules), NOON);
    expect(verdicts.map(({ color }) => color)).toEqual(['green', 'green', 'red']);
  });

  it('returns no verdicts outside the forecast', () => {
    expect(listModelVerdicts(buildEvaluatedForecast(), getHourTime(24))).toEqual([]);
  });
});

describe('getModelAgreement', () => {
  const window = getHourRange(10, 12);

  it('ignores the hours outside the window', () => {
    const forecast = evaluateIconValues({ 9: { wind10: 24 }, 12: { wind10: 24 } });
    expect(getModelAgreement(forecast, window)).toEqual({ agreeingCount: 3, modelCount: 3 });
  });

  it('counts a model with one amber hour as disagreeing', () => {
    const forecast = evaluateIconValues({ 11: { wind10: 18 } });
    expect(getModelAgreement(forecast, window)).toEqual({ agreeingCount: 2, modelCount: 3 });
  });

  it('counts a model whose rain within rainfastHours the mean hides as disagreeing', () => {
    const rules = buildRules('boom', 'standard', { rainfastHours: 2 });
    const forecast = evaluateIconValues({ 13: { rainMm: 0.5 } }, rules);
    expect(getModelAgreement(forecast, window)).toEqual({ agreeingCount: 2, modelCount: 3 });
  });

  it('counts a model that covers only part of the window as disagreeing', () => {
    const forecast = evaluateIconValues({ 11: NULL_VALUES });
    expect(getModelAgreement(forecast, window)).toEqual({ agreeingCount: 2, modelCount: 3 });
  });

  it('leaves out a model that covers none of the window', () => {
    const forecast = evaluateIconValues({ 10: NULL_VALUES, 11: NULL_VALUES });
    expect(getModelAgreement(forecast, window)).toEqual({ agreeingCount: 2, modelCount: 2 });
  });
});
