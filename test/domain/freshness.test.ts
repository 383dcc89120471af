import { hasUsableHour, isRefreshDue, isStale } from '../../src/domain/freshness';
import { buildForecast, getHourTime, NULL_VALUES, START_TIME } from '../support/forecastBuilders';

const forecast = buildForecast({ fetchedAt: START_TIME, requestDays: 5 });

describe('isRefreshDue', () => {
  it('is true without a forecast', () => {
    expect(isRefreshDue(null, 5, START_TIME)).toBe(true);
  });

  it('becomes true after 1 h', () => {
    expect(isRefreshDue(forecast, 5, getHourTime(1))).toBe(false);
    expect(isRefreshDue(forecast, 5, getHourTime(1) + 1)).toBe(true);
  });

  it('is true when the tier needs more days than were requested', () => {
    expect(isRefreshDue(forecast, 15, START_TIME)).toBe(true);
  });

  it('is false when the tier needs fewer days than were requested', () => {
    expect(isRefreshDue({ ...forecast, requestDays: 15 }, 5, START_TIME)).toBe(false);
  });
});

describe('isStale', () => {
  it('becomes true after 3 h', () => {
    expect(isStale(forecast, getHourTime(3))).toBe(false);
    expect(isStale(forecast, getHourTime(3) + 1)).toBe(true);
  });

  it('is true when the clock was set back by an hour', () => {
    expect(isStale(forecast, getHourTime(-1))).toBe(true);
  });

  it('is false when now is one minute behind fetchedAt', () => {
    expect(isStale(forecast, START_TIME - 60_000)).toBe(false);
  });
});

describe('hasUsableHour', () => {
  it('is false when no model has a wind', () => {
    expect(hasUsableHour(buildForecast({ getValues: () => NULL_VALUES }), START_TIME)).toBe(false);
  });

  it('is true until the last hour with a wind in any model has ended', () => {
    const sparseForecast = buildForecast({
      getValues: (hourIndex, modelId) => (hourIndex === 5 && modelId === 'GFS' ? {} : NULL_VALUES),
    });
    const results = [0, 5.9, 6].map((hour) => hasUsableHour(sparseForecast, getHourTime(hour)));
    expect(results).toEqual([true, true, false]);
  });
});
