export const LANGUAGES = ['en', 'es', 'pt', 'fr'] as const;
export const WIND_UNITS = ['kmh', 'mph', 'ms'] as const;
export const TEMP_UNITS = ['c', 'f'] as const;
export const RAIN_UNITS = ['mm', 'in'] as const;
export const THEME_PREFERENCES = ['auto', 'light', 'dark'] as const;
export const MAP_TYPES = ['standard', 'satellite'] as const;
export const MIN_WINDOW_HOURS = [2, 3, 4] as const;

export type Language = (typeof LANGUAGES)[number];
type WindUnit = (typeof WIND_UNITS)[number];
type TempUnit = (typeof TEMP_UNITS)[number];
type RainUnit = (typeof RAIN_UNITS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type MapType = (typeof MAP_TYPES)[number];

export interface Units {
  windUnit: WindUnit;
  tempUnit: TempUnit;
  rainUnit: RainUnit;
}

export interface Settings extends Units {
  lang: Language;
  theme: ThemePreference;
  sunMode: boolean;
  mapType: MapType;
  isMorningNoticeEnabled: boolean;
  /** "HH:mm" on the device's clock. */
  morningTime: string;
  areWindowAlertsEnabled: boolean;
  minWindowH: (typeof MIN_WINDOW_HOURS)[number];
  activeFieldId: string | null;
  hasCompletedOnboarding: boolean;
  /** The store's last definite answer, given at `proCheckedAt`. */
  isPro: boolean;
  proCheckedAt: number | null;
}

export interface LocalePreferences {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  usesMetricSystem: boolean;
  usesCelsius: boolean;
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function createDefaultSettings(locale: LocalePreferences): Settings {
  return {
    lang: locale.languageCodes.find(isLanguage) ?? 'en',
    windUnit: locale.usesMetricSystem ? 'kmh' : 'mph',
    tempUnit: locale.usesCelsius ? 'c' : 'f',
    rainUnit: locale.usesMetricSystem ? 'mm' : 'in',
    theme: 'auto',
    sunMode: false,
    mapType: 'standard',
    isMorningNoticeEnabled: true,
    morningTime: '06:00',
    areWindowAlertsEnabled: true,
    minWindowH: 3,
    activeFieldId: null,
    hasCompletedOnboarding: false,
    isPro: false,
    proCheckedAt: null,
  };
}
