import { listFeaturedWindows } from '../../src/domain/featuredWindows';
import { HOUR_MS } from '../../src/domain/time';
import { buildEvaluatedForecast, getHourRange, START_TIME } from '../support/forecastBuilders';

/** The start hour and the roles of each featured window, with a horizon that ends at hour 72. */
function summarizeFeatured(nowHour: number, ...ranges: [start: number, end: number][]): string[] {
  const forecast = buildEvaluatedForecast({
    hourCount: 96,
    getValues: (hourIndex) =>
      ranges.some(([start, end]) => hourIndex >= start && hourIndex < end) ? {} : { wind10: 40 },
  });
  return listFeaturedWindows(forecast, getHourRange(nowHour, 72)).map(({ window, roles }) =>
    [(window.start - START_TIME) / HOUR_MS, ...roles].join(' '),
  );
}

it('features the open window, the next one and the best of each day, in time order', () => {
  expect(summarizeFeatured(8.5, [8, 10], [11, 12], [13, 14], [16, 21], [25, 26], [30, 34])).toEqual(
    ['8 open', '11 next', '16 todayBest', '30 tomorrowBest'],
  );
});

it('lists a window once with all of its roles', () => {
  expect(summarizeFeatured(8, [22, 27])).toEqual(['22 next todayBest tomorrowBest']);
});

it('treats a window as open from its first instant', () => {
  expect(summarizeFeatured(8, [8, 10])).toEqual(['8 open todayBest']);
});

it('ranks the windows of today by their remaining hours', () => {
  expect(summarizeFeatured(8, [0, 9], [14, 16])).toEqual(['0 open', '14 next todayBest']);
});

it('omits windows that have ended or start past the horizon', () => {
  expect(summarizeFeatured(8, [5, 8], [72, 80])).toEqual([]);
});
