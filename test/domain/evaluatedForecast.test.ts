import {
  findBestWindowOfDay,
  findHourAt,
  findRainAfterWindow,
  getColorAt,
  getHorizon,
  getHourStart,
  listColors,
  listHoursInRange,
} from '../../src/domain/evaluatedForecast';
import type { ModelHour } from '../../src/domain/forecast';
import { DAY_MS } from '../../src/domain/time';
import {
  buildEvaluatedForecast,
  buildForecast,
  getHourRange,
  getHourTime,
  START_TIME,
} from '../support/forecastBuilders';

/** Green in hours [0, 12) and [20, 24), red between them. */
const forecast = buildEvaluatedForecast({
  getValues: (hourIndex) => (hourIndex >= 12 && hourIndex < 20 ? { wind10: 30 } : {}),
});

describe('hour lookup', () => {
  it('changes color exactly on the hour', () => {
    expect(getColorAt(forecast, getHourTime(12) - 1)).toBe('green');
    expect(getColorAt(forecast, getHourTime(12))).toBe('red');
  });

  it.each([-0.1, 24])('is grey with no hour at offset %d h, outside the forecast', (hour) => {
    expect(getColorAt(forecast, getHourTime(hour))).toBe('grey');
    expect(findHourAt(forecast, getHourTime(hour))).toBeNull();
  });

  it('is grey without a forecast', () => {
    expect(getColorAt(null, START_TIME)).toBe('grey');
  });

  it('starts hours at :30 UTC in a half-hour zone', () => {
    expect(getHourStart({ startTime: getHourTime(-5.5) }, getHourTime(2.25))).toBe(
      getHourTime(1.5),
    );
  });

  it('lists grey for the part of a range past the forecast', () => {
    expect(listColors(forecast, getHourRange(23, 25))).toEqual(['green', 'grey']);
  });

  it('lists the hours that a range partly overlaps', () => {
    const hours = listHoursInRange(forecast, getHourRange(1.5, 3.25));
    expect(hours.map(({ hour }) => hour.time)).toEqual([1, 2, 3].map(getHourTime));
  });
});

it('ends a 3-day horizon at the third local midnight, across a DST change', () => {
  const zone = { name: 'Europe/Madrid', fallbackOffsetMinutes: 60 };
  const now = Date.parse('2027-03-27T00:30+01:00');
  expect(getHorizon(buildForecast({ zone }), now, 3)).toEqual({
    start: now,
    end: Date.parse('2027-03-30T00:00+02:00'),
  });
});

describe('findBestWindowOfDay', () => {
  const localDay = START_TIME / DAY_MS;

  it.each([
    [8, 0],
    [9, 20],
  ])('at hour %d compares the hours left and returns the window from hour %d', (hour, expected) => {
    expect(findBestWindowOfDay(forecast, localDay, getHourTime(hour))?.start).toBe(
      getHourTime(expected),
    );
  });

  it('returns null for a day that has ended', () => {
    expect(findBestWindowOfDay(forecast, localDay, getHourTime(25))).toBeNull();
  });
});

describe('findRainAfterWindow', () => {
  /** The window ends at hour 10, and `values` apply from `rainIndex` on. */
  function findRain(rainIndex: number, values: Partial<ModelHour>) {
    const rainyForecast = buildEvaluatedForecast({
      getValues: (hourIndex) => (hourIndex >= rainIndex ? values : {}),
    });
    return findRainAfterWindow(rainyForecast, getHourRange(6, 10));
  }

  it.each([0, 6])('returns the start of rain %d h after the window ends', (hoursAfter) => {
    expect(findRain(10 + hoursAfter, { rainMm: 0.2 })).toBe(getHourTime(10 + hoursAfter));
  });

  it('ignores rain that starts 7 h after the window ends', () => {
    expect(findRain(17, { rainMm: 5 })).toBeNull();
  });

  it('ignores rain below the amber limit', () => {
    expect(findRain(12, { rainMm: 0.19 })).toBeNull();
  });

  it('counts a red rain probability', () => {
    expect(findRain(12, { rainProb: 70 })).toBe(getHourTime(12));
  });

  it('counts rain in an hour that is grey for lack of wind', () => {
    expect(findRain(12, { rainMm: 5, wind10: null })).toBe(getHourTime(12));
  });
});
