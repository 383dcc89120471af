import { WEATHER_VARIABLES } from '../../src/domain/forecast';
import { parseForecastResponse } from '../../src/weather/openMeteoResponse';
import { START_TIME, SUITABLE_VALUES } from '../support/forecastBuilders';
import { buildForecastBody } from '../support/providerResponses';

const START_SECONDS = START_TIME / 1000;

/** Parses a body of three entries in which `hourly` and `units` replace the given keys. */
function parseModifiedBody(hourly: Record<string, unknown>, units: Record<string, unknown> = {}) {
  const body = buildForecastBody({ hourCount: 2 });
  Object.assign(body.hourly, hourly);
  Object.assign(body.hourly_units, units);
  return parseForecastResponse(JSON.stringify(body))[0]!;
}

describe('a valid body', () => {
  it("returns the response's coordinates, zone and first timestamp", () => {
    const location = {
      lat: 28.625,
      lon: 77.25,
      zone: { name: 'Asia/Kolkata', fallbackOffsetMinutes: 330 },
      startTime: Date.parse('2027-06-14T18:30:00Z'),
    };
    expect(parseForecastResponse(JSON.stringify(buildForecastBody(location)))).toMatchObject([
      location,
    ]);
  });

  it('returns one forecast per array element, in order', () => {
    const text = JSON.stringify([buildForecastBody({ lat: 2 }), buildForecastBody({ lat: 1 })]);
    expect(parseForecastResponse(text).map(({ lat }) => lat)).toEqual([2, 1]);
  });

  it('starts no hour at the last entry', () => {
    expect(parseModifiedBody({}).hourCount).toBe(2);
  });

  it.each(WEATHER_VARIABLES)('reads %s for every model', (variable) => {
    const column = [SUITABLE_VALUES[variable], SUITABLE_VALUES[variable]];
    expect(parseModifiedBody({}).models.map((model) => model[variable])).toEqual([
      column,
      column,
      column,
    ]);
  });

  it('assigns each key suffix to its model', () => {
    const { models } = parseModifiedBody({
      wind_speed_10m_icon_global: [3, 3, 3],
      wind_speed_10m_gfs_global: [2, 2, 2],
      wind_speed_10m_ecmwf_ifs: [1, 1, 1],
    });
    expect(models).toMatchObject([
      { modelId: 'ECMWF', wind10: [1, 1] },
      { modelId: 'GFS', wind10: [2, 2] },
      { modelId: 'ICON', wind10: [3, 3] },
    ]);
  });

  it.each([
    ['rainMm', 'precipitation'],
    ['rainProb', 'precipitation_probability'],
    ['gust', 'wind_gusts_10m'],
    ['radiationWm2', 'shortwave_radiation'],
  ] as const)('reads %s from the entry that ends the hour', (variable, name) => {
    const { models } = parseModifiedBody({ [`${name}_ecmwf_ifs`]: [1, 2, 3] });
    expect(models[0]![variable]).toEqual([2, 3]);
  });

  it.each([
    ['wind10', 'wind_speed_10m'],
    ['wind120', 'wind_speed_120m'],
    ['dirDeg', 'wind_direction_10m'],
    ['t2', 'temperature_2m'],
    ['t80', 'temperature_80m'],
    ['rh', 'relative_humidity_2m'],
    ['cloudPct', 'cloud_cover'],
  ] as const)('reads %s from the entry that starts the hour', (variable, name) => {
    const { models } = parseModifiedBody({ [`${name}_ecmwf_ifs`]: [1, 2, 3] });
    expect(models[0]![variable]).toEqual([1, 2]);
  });

  it('keeps a negative temperature and a null value', () => {
    const { models } = parseModifiedBody({ temperature_2m_ecmwf_ifs: [-5, null, 0] });
    expect(models[0]!.t2).toEqual([-5, null]);
  });

  it('accepts an all-null column whose unit is "undefined"', () => {
    const key = 'temperature_80m_ecmwf_ifs';
    const { models } = parseModifiedBody({ [key]: [null, null, null] }, { [key]: 'undefined' });
    expect(models[0]!.t80).toEqual([null, null]);
  });

  it('returns a null column for a missing key', () => {
    const { models } = parseModifiedBody({ wind_gusts_10m_ecmwf_ifs: undefined });
    expect(models[0]!.gust).toEqual([null, null]);
  });
});

describe('an invalid body', () => {
  it.each([
    ['wind_speed_10m_gfs_global', 'm/s', 'km/h'],
    ['wind_speed_120m_icon_global', 'kn', 'km/h'],
    ['wind_gusts_10m_ecmwf_ifs', 'mp/h', 'km/h'],
    ['temperature_2m_gfs_global', '°F', '°C'],
    ['precipitation_gfs_global', 'inch', 'mm'],
    ['wind_speed_10m_ecmwf_ifs', 'undefined', 'km/h'],
    ['wind_speed_10m_icon_global', undefined, 'km/h'],
  ])('rejects values of %s with the unit %p', (key, unit, expectedUnit) => {
    expect(() => parseModifiedBody({}, { [key]: unit })).toThrow(
      `hourly_units.${key} is ${unit}, expected ${expectedUnit}`,
    );
  });

  it.each([
    ['3-hourly', [0, 10_800, 21_600]],
    ['repeated', [0, 3600, 3600]],
    ['descending', [7200, 3600, 0]],
  ])('rejects %s timestamps', (_, offsets) => {
    const time = offsets.map((offset) => START_SECONDS + offset);
    expect(() => parseModifiedBody({ time })).toThrow('hourly.time is not hourly');
  });

  it('rejects ISO timestamps', () => {
    const time = ['2027-06-15T00:00', '2027-06-15T01:00', '2027-06-15T02:00'];
    expect(() => parseModifiedBody({ time })).toThrow('expected Unix seconds');
  });

  it.each([[undefined], [[]], [[START_SECONDS]]])('rejects the time column %p', (time) => {
    expect(() => parseModifiedBody({ time })).toThrow('expected at least 2');
  });

  it.each([2, 4])('rejects a column of %i values beside 3 timestamps', (length) => {
    expect(() => parseModifiedBody({ cloud_cover_gfs_global: Array(length).fill(0) })).toThrow(
      `hourly.cloud_cover_gfs_global has ${length} values, expected 3`,
    );
  });

  it.each([
    ['wind_speed_10m_gfs_global', '12'],
    ['wind_speed_10m_gfs_global', -1],
    ['relative_humidity_2m_gfs_global', -1],
    ['precipitation_gfs_global', false],
  ])('rejects %s with the value %p', (key, value) => {
    expect(() => parseModifiedBody({ [key]: [1, value, 1] })).toThrow(
      `hourly.${key}[1] has the invalid value`,
    );
  });

  it('rejects a column that is not an array', () => {
    expect(() => parseModifiedBody({ cloud_cover_gfs_global: 5 })).toThrow('expected an array');
  });

  it.each(['latitude', 'longitude', 'timezone', 'utc_offset_seconds', 'hourly_units', 'hourly'])(
    'rejects a body without %s',
    (key) => {
      const text = JSON.stringify({ ...buildForecastBody(), [key]: undefined });
      expect(() => parseForecastResponse(text)).toThrow(key);
    },
  );

  it("reports an error body's reason", () => {
    const text = '{"reason":"Invalid timezone","error":true}';
    expect(() => parseForecastResponse(text)).toThrow('Invalid timezone');
  });
});
