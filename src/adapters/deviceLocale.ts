import {
  getLocales,
  getTemperatureUnit,
  getTimeZone,
  usesMetricSystem,
} from 'react-native-localize';

import type { DeviceLocale } from '../core/device';

export const deviceLocale: DeviceLocale = {
  getPreferences: () => ({
    languageCodes: getLocales().map((locale) => locale.languageCode),
    usesMetricSystem: usesMetricSystem(),
    usesCelsius: getTemperatureUnit() === 'celsius',
  }),

  // Read from the operating system on every call: the zone can change while the process lives.
  getTimeZone: () => ({
    name: getTimeZone(),
    fallbackOffsetMinutes: -new Date().getTimezoneOffset(),
  }),
};
