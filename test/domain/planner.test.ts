import { compareDayPlans, planDay } from '../../src/domain/planner';
import type { SuitableWindow } from '../../src/domain/windows';
import { getHourRange } from '../support/forecastBuilders';

function buildWindow(startIndex: number, endIndex: number): SuitableWindow {
  return { ...getHourRange(startIndex, endIndex), hourCount: endIndex - startIndex };
}

const DAY = getHourRange(0, 24);
const [SHORT, MEDIUM, LONG] = [buildWindow(2, 4), buildWindow(6, 9), buildWindow(14, 19)];

describe('planDay', () => {
  it.each([
    ['the first window that is long enough', 3, MEDIUM, true],
    ['a later window when the earlier ones are too short', 4, LONG, true],
    ['the longest window when none is long enough', 6, LONG, false],
    ['the longest window when there is no job length', undefined, LONG, null],
  ])('selects %s', (_, jobHours, window, fitsJob) => {
    expect(planDay([SHORT, MEDIUM, LONG], DAY, jobHours)).toEqual({ window, fitsJob });
  });

  it('counts only the remaining time of an open window', () => {
    expect(planDay([MEDIUM], getHourRange(6.5, 24), 3)).toEqual({ window: MEDIUM, fitsJob: false });
  });

  it('lets a job run past midnight', () => {
    expect(planDay([buildWindow(22, 27)], DAY, 5)?.fitsJob).toBe(true);
  });

  it('does not count the hours before the day', () => {
    expect(planDay([buildWindow(-4, 2)], DAY, 3)?.fitsJob).toBe(false);
  });

  it('returns null when the windows only touch the day', () => {
    expect(planDay([buildWindow(-4, 0), buildWindow(24, 30)], DAY, 1)).toBeNull();
  });
});

it('compareDayPlans orders by the window that closes first, with no plan last', () => {
  const early = { window: buildWindow(6, 9), fitsJob: null };
  const late = { window: buildWindow(2, 12), fitsJob: null };
  expect([null, late, null, early].sort(compareDayPlans)).toEqual([early, late, null, null]);
});
