import type { ForecastHour } from '../../src/domain/forecast';
import { findBreachColor, findMostFrequentReason } from '../../src/domain/verdict';
import { buildRules, evaluateHour } from '../support/forecastBuilders';

function evaluateBoomHour(values: Partial<ForecastHour>) {
  return evaluateHour(values, buildRules('boom'));
}

describe('findBreachColor', () => {
  const verdict = evaluateBoomHour({ rainMm: 0.3, rainProb: 80 });

  it('returns the worst color among the given metrics', () => {
    expect(findBreachColor(verdict, ['rainMm', 'rainProb'])).toBe('red');
  });

  it('returns null when only other metrics are breached', () => {
    expect(findBreachColor(verdict, ['gust'])).toBeNull();
  });
});

describe('findMostFrequentReason', () => {
  it('counts hours, not breaches', () => {
    const hours = [{ rainMm: 2, rainProb: 90 }, { gust: 40 }, { gust: 30 }];
    expect(findMostFrequentReason(hours.map(evaluateBoomHour))).toBe('gust');
  });

  it('gives a tie to the reason that occurs first', () => {
    expect(findMostFrequentReason([{ rainMm: 2 }, { gust: 40 }].map(evaluateBoomHour))).toBe(
      'rain',
    );
  });

  it('returns null when every hour is grey', () => {
    expect(findMostFrequentReason([evaluateBoomHour({ wind10: null })])).toBeNull();
  });
});
