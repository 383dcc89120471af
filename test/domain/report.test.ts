import { PRESET_PROFILES } from '../../src/domain/profiles';
import {
  computeMeasuredDeltaT,
  createDayReport,
  createLogEntry,
  listApplicationRows,
  listModelsUsed,
} from '../../src/domain/report';
import { DAY_MS } from '../../src/domain/time';
import {
  buildEvaluatedForecast,
  buildField,
  getHourRange,
  NULL_VALUES,
  START_TIME,
} from '../support/forecastBuilders';
import { buildDayReport, FIXTURE_BACKUP } from '../support/storeFixtures';

describe('createDayReport', () => {
  it.each([
    ['2027-03-28', 'Europe/Paris', 23],
    ['2027-06-15', 'Europe/Paris', 24],
    ['2027-10-31', 'Europe/Paris', 25],
  ])('has the rows of %s in %s, which has %d hours', (date, name, rowCount) => {
    const localDay = Date.parse(date) / DAY_MS;
    const forecast = buildEvaluatedForecast({
      zone: { name, fallbackOffsetMinutes: 0 },
      startTime: (localDay - 1) * DAY_MS,
      hourCount: 72,
    });
    const { rows } = createDayReport(buildField(), PRESET_PROFILES.standard, forecast, localDay);
    expect(rows.map(({ hour }) => hour.localDay)).toEqual(Array(rowCount).fill(localDay));
  });

  it('lists a window that crosses midnight whole, with its model agreement', () => {
    const { windows } = buildDayReport({
      hourCount: 48,
      getValues: (hourIndex, modelId) => ({
        rainMm: hourIndex < 22 || hourIndex === 27 ? 2 : 0,
        wind10: modelId === 'GFS' ? 24 : 6,
      }),
    });
    expect(windows).toEqual([{ ...getHourRange(22, 27), agreeingCount: 2, modelCount: 3 }]);
  });

  it('copies the name of a custom profile', () => {
    const profile = FIXTURE_BACKUP.profiles[0]!;
    const report = createDayReport(
      buildField(),
      profile,
      buildEvaluatedForecast(),
      START_TIME / DAY_MS,
    );
    expect(report.profile).toEqual({ preset: 'custom', name: profile.name });
  });
});

it('createLogEntry copies what the list shows, and no table', () => {
  const report = buildDayReport();
  const details = { id: 'entry', fieldId: 'north', sharedAt: 1, note: null };
  expect(createLogEntry(report, details)).toEqual({
    ...details,
    fieldName: 'North',
    methodId: 'boom',
    zone: report.zone,
    localDay: report.localDay,
    windows: [getHourRange(0, 24)],
    application: {},
  });
});

it('listModelsUsed omits only a model with no data in any row', () => {
  const { rows } = buildDayReport({
    getValues: (hourIndex, modelId) =>
      modelId === 'GFS' || (modelId === 'ICON' && hourIndex > 0) ? NULL_VALUES : {},
  });
  expect(listModelsUsed(rows)).toEqual(['ECMWF', 'ICON']);
});

describe('computeMeasuredDeltaT', () => {
  it('is 6.3 °C at 20 °C and 50%', () => {
    expect(computeMeasuredDeltaT({ tempC: 20, rhPct: 50 })).toBeCloseTo(6.3, 1);
  });

  it('treats 0 °C as a measurement', () => {
    expect(computeMeasuredDeltaT({ tempC: 0, rhPct: 50 })).toBeGreaterThan(0);
  });

  it.each([{ tempC: 20 }, { rhPct: 50 }])('is null for %j alone', (application) => {
    expect(computeMeasuredDeltaT(application)).toBeNull();
  });
});

describe('listApplicationRows', () => {
  const { rows } = buildDayReport();

  it.each([
    ['07:00', '09:00', [7, 8]],
    ['07:59', '09:01', [7, 8, 9]],
    ['22:30', '00:00', [22, 23]],
    ['22:00', '03:00', [22, 23]],
  ])('gives the rows of the day that overlap %s to %s', (startTime, endTime, hourIndexes) => {
    expect(listApplicationRows(rows, { startTime, endTime })).toEqual(
      hourIndexes.map((hourIndex) => rows[hourIndex]),
    );
  });

  it('gives every row when no time is recorded', () => {
    expect(listApplicationRows(rows, {})).toEqual(rows);
  });
});
