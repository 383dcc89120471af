import { getNextModelUpdate, type ModelRun } from '../../src/domain/modelSchedule';
import { HOUR_MS } from '../../src/domain/time';

function parseUtcTime(clockTime: string): number {
  return Date.parse(`2027-06-15T${clockTime}:00Z`);
}

const RUNS: ModelRun[] = [
  { modelId: 'ECMWF', availableAt: parseUtcTime('02:00'), intervalMs: 6 * HOUR_MS },
  { modelId: 'GFS', availableAt: parseUtcTime('01:00'), intervalMs: 6 * HOUR_MS },
  { modelId: 'ICON', availableAt: parseUtcTime('04:00'), intervalMs: 6 * HOUR_MS },
];

it('returns the earliest availability time plus its interval plus 10 minutes', () => {
  expect(getNextModelUpdate(RUNS, parseUtcTime('07:09'))).toBe(parseUtcTime('07:10'));
});

it('moves to the next model once an update is due', () => {
  expect(getNextModelUpdate(RUNS, parseUtcTime('07:10'))).toBe(parseUtcTime('08:10'));
});

it('stays in the future when every run is several intervals old', () => {
  expect(getNextModelUpdate(RUNS, parseUtcTime('21:00'))).toBe(parseUtcTime('22:10'));
});

it.each([
  ['00:00', '00:10'],
  ['01:00', '03:40'],
  ['04:00', '06:10'],
])('with no runs at %s returns the typical %s', (now, expected) => {
  expect(getNextModelUpdate([], parseUtcTime(now))).toBe(parseUtcTime(expected));
});

it('uses the typical schedule for the one model that has no run', () => {
  expect(getNextModelUpdate(RUNS.slice(0, 2), parseUtcTime('09:00'))).toBe(parseUtcTime('09:40'));
});
