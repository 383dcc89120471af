import { getTimeZone } from 'react-native-localize';

import { deviceLocale } from '../../src/adapters/deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'gn' }, { languageCode: 'es' }],
  getTemperatureUnit: () => 'fahrenheit',
  getTimeZone: jest.fn(),
  usesMetricSystem: () => true,
}));

it("returns the device's languages in order and its unit preferences", () => {
  expect(deviceLocale.getPreferences()).toEqual({
    languageCodes: ['gn', 'es'],
    usesMetricSystem: true,
    usesCelsius: false,
  });
});

it('follows a time zone change', () => {
  jest.mocked(getTimeZone).mockReturnValue('America/Sao_Paulo');
  deviceLocale.getTimeZone();
  jest.mocked(getTimeZone).mockReturnValue('America/Cuiaba');
  expect(deviceLocale.getTimeZone().name).toBe('America/Cuiaba');
});

it('returns a negative fallbackOffsetMinutes west of Greenwich', () => {
  // jest.config.js sets TZ to America/New_York.
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) });
  expect(deviceLocale.getTimeZone().fallbackOffsetMinutes).toBe(-300);
});
