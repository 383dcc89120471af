import type { WorkingHours } from '../../src/domain/field';
import {
  findBestWindow,
  isWindowOpen,
  listWindowsInRange,
  type SuitableWindow,
} from '../../src/domain/windows';
import {
  buildEvaluatedForecast,
  buildRules,
  getHourRange,
  getHourTime,
  type ForecastOptions,
} from '../support/forecastBuilders';

function buildWindow(startIndex: number, endIndex: number): SuitableWindow {
  return { ...getHourRange(startIndex, endIndex), hourCount: endIndex - startIndex };
}

describe('findWindows', () => {
  it('joins green hours across midnight, with an exclusive end', () => {
    const { windows } = buildEvaluatedForecast({
      hourCount: 48,
      getValues: (hourIndex) => (hourIndex >= 22 && hourIndex <= 26 ? {} : { wind10: 30 }),
    });
    expect(windows).toEqual([buildWindow(22, 27)]);
  });

  it.each([
    ['amber', 19],
    ['red', 30],
    ['grey', null],
  ])('splits a window at one %s hour', (_, wind10) => {
    const { windows } = buildEvaluatedForecast({
      getValues: (hourIndex) => (hourIndex === 1 ? { wind10 } : {}),
    });
    expect(windows).toEqual([buildWindow(0, 1), buildWindow(2, 24)]);
  });
});

describe('workingHours', () => {
  function evaluateGreenHours(workingHours: WorkingHours, options?: ForecastOptions) {
    return buildEvaluatedForecast(options, buildRules('boom', 'standard', { workingHours }));
  }

  it.each<[WorkingHours, number, number]>([
    [{ from: '07:00', to: '15:00' }, 7, 15],
    [{ from: '07:30', to: '15:30' }, 8, 15],
    [{ from: '18:00', to: '00:00' }, 18, 24],
    ['daylight', 6, 18],
  ])('of %j clip a green day to hours [%d, %d)', (workingHours, startIndex, endIndex) => {
    expect(evaluateGreenHours(workingHours).windows).toEqual([buildWindow(startIndex, endIndex)]);
  });

  it('keep a window whole across midnight', () => {
    const { windows } = evaluateGreenHours({ from: '22:00', to: '03:00' }, { hourCount: 36 });
    expect(windows).toEqual([buildWindow(0, 3), buildWindow(22, 27)]);
  });

  it('change no color', () => {
    const { verdicts } = evaluateGreenHours({ from: '07:00', to: '08:00' });
    expect(verdicts).toEqual(buildEvaluatedForecast().verdicts);
  });

  it.each([
    ['Asia/Kolkata', '2027-06-15T22:00+05:30', 8],
    ['Europe/Madrid', '2027-03-27T22:00+01:00', 7],
    ['Europe/Madrid', '2027-10-30T22:00+02:00', 9],
  ])('of 22:00 to 06:00 in %s start at %s and last %d h', (name, startText, hourCount) => {
    const start = Date.parse(startText);
    const options = { zone: { name, fallbackOffsetMinutes: 0 }, startTime: start - 4 * 3_600_000 };
    const { windows } = evaluateGreenHours({ from: '22:00', to: '06:00' }, options);
    expect(windows).toMatchObject([{ start, hourCount }]);
  });
});

it('counts a window as open from its start until just before its end', () => {
  const results = [5.9, 6, 8.9, 9].map((hour) =>
    isWindowOpen(buildWindow(6, 9), getHourTime(hour)),
  );
  expect(results).toEqual([false, true, true, false]);
});

describe('listWindowsInRange', () => {
  const windows = [buildWindow(2, 4), buildWindow(6, 9), buildWindow(22, 27)];

  it('returns whole the windows that partly overlap the range', () => {
    expect(listWindowsInRange(windows, getHourRange(8.5, 24))).toEqual(windows.slice(1));
  });

  it('leaves out the windows that only touch the range', () => {
    expect(listWindowsInRange(windows, getHourRange(4, 22))).toEqual([buildWindow(6, 9)]);
  });
});

describe('findBestWindow', () => {
  const day = getHourRange(0, 24);

  it('returns the longest window whole', () => {
    expect(findBestWindow([buildWindow(2, 4), buildWindow(20, 30)], day)).toEqual(
      buildWindow(20, 30),
    );
  });

  it('counts only the hours inside the range', () => {
    expect(findBestWindow([buildWindow(6, 9), buildWindow(22, 30)], day)).toEqual(
      buildWindow(6, 9),
    );
  });

  it('gives a tie to the earlier window', () => {
    expect(findBestWindow([buildWindow(6, 9), buildWindow(15, 18)], day)).toEqual(
      buildWindow(6, 9),
    );
  });

  it('counts the hour in progress', () => {
    const windows = [buildWindow(6, 9), buildWindow(15, 17)];
    expect(findBestWindow(windows, getHourRange(7.75, 24))).toEqual(buildWindow(6, 9));
  });

  it('returns null when no window overlaps the range', () => {
    expect(findBestWindow([buildWindow(24, 30)], day)).toBeNull();
  });
});
