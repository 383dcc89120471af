import { LANGUAGES } from '../../src/domain/settings';
import {
  formatCoordinates,
  formatMapUrl,
  NO_VALUE,
  parseDecimal,
} from '../../src/i18n/valueFormat';
import { buildI18n, normalizeSpaces, US_UNITS } from '../support/i18nBuilders';

const METRIC = buildI18n();
const US = buildI18n(US_UNITS);

describe('unit conversion', () => {
  it.each([
    ['speed', 16.09344, '10 mph'],
    ['temperature', 8, '46.4 °F'],
    ['temperature', -40, '-40 °F'],
    ['temperatureDifference', 8, '14.4 °F'],
    ['rain', 25.4, '1 in'],
    ['area', 100, '247.11 ac'],
  ] as const)('shows a %s of %d as %s', (quantity, storedValue, expected) => {
    expect(normalizeSpaces(US.formatQuantity(quantity, storedValue))).toBe(expected);
  });

  it.each(['speed', 'temperature', 'temperatureDifference', 'rain', 'area'] as const)(
    'shows a typed %s unchanged after storing it',
    (quantity) => {
      expect(US.formatNumber(quantity, US.convertToStored(quantity, 12.3))).toBe('12.3');
    },
  );

  it('shows m/s with one decimal', () => {
    expect(buildI18n({ windUnit: 'ms' }).formatCell('wind10', 18)).toBe('5.0');
  });

  it.each(['deltaT', 'inversionStrength'] as const)('converts %s with no offset', (metric) => {
    expect(US.formatCell(metric, 8)).toBe('14.4');
  });

  it('selects acres by the rain unit alone', () => {
    expect(buildI18n({ rainUnit: 'in' }).getUnit('area')).toBe('ac');
    expect(buildI18n({ ...US_UNITS, rainUnit: 'mm' }).getUnit('area')).toBe('ha');
  });

  it.each([
    [0.256, '0.26 ha'],
    [4.56, '4.6 ha'],
    [42.4, '42 ha'],
  ])('shows an area of %d ha as %s', (hectares, expected) => {
    expect(normalizeSpaces(METRIC.formatArea(hectares))).toBe(expected);
  });
});

describe('formatCell', () => {
  it.each([
    [0, '0', '0'],
    [0.01, '<0.1', '<0.01'],
    [0.2, '0.2', '0.01'],
  ])('shows %d mm of rain as %s mm or %s in', (rainMm, expectedMm, expectedInches) => {
    expect(METRIC.formatCell('rainMm', rainMm)).toBe(expectedMm);
    expect(US.formatCell('rainMm', rainMm)).toBe(expectedInches);
  });

  it('shows no negative zero', () => {
    expect(METRIC.formatCell('t2', -0.3)).toBe('0');
  });

  it('shows a missing value as a dash with no unit', () => {
    expect(METRIC.formatCellWithUnit('gust', null)).toBe(NO_VALUE);
  });
});

it('never shows the lowest rain limit as zero inches', () => {
  expect(normalizeSpaces(US.formatMetric('rainMm', 0.1))).toBe('0.004 in');
});

it.each(LANGUAGES)('uses the decimal mark of %s', (lang) => {
  const { formatCell, formatNumber } = buildI18n({ lang });
  const expected = lang === 'en' ? '4.7' : '4,7';
  expect([formatCell('deltaT', 4.7), formatNumber('speed', 4.7)]).toEqual([expected, expected]);
});

it('writes coordinates and map links with a decimal point', () => {
  const point = { lat: -33.8012, lon: -60.7 };
  expect(formatCoordinates(point)).toBe('-33.80120, -60.70000');
  expect(formatMapUrl(point)).toBe('https://maps.google.com/?q=-33.80120,-60.70000');
});

describe('parseDecimal', () => {
  it.each([
    ['12', 12],
    ['1.5', 1.5],
    [' 1,5 ', 1.5],
    [',5', 0.5],
    ['5.', 5],
    ['-2,5', -2.5],
    ['−3', -3],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '-', ',', '1,2,3', '1.000,5', '1 000', '1e3', '0x10', '12 km/h', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});
