// Lets Expo's config loader import the TypeScript modules below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';
import type { BuildConfig } from './src/adapters/buildConfig';
import { type Language, LANGUAGES } from './src/domain/settings';
import { PALETTES } from './src/theme/palettes';

// `||` also replaces the empty values of a copied .env.example.
const applicationId = process.env.APPLICATION_ID || 'com.example.amaina';
const buildNumber = process.env.BUILD_NUMBER || '1';
const googleMapsApiKeys = {
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
};

const buildConfig: BuildConfig = {
  applicationId,
  subscriptionProductId: process.env.SUBSCRIPTION_PRODUCT_ID || 'amaina_pro_annual',
  openMeteoApiKey: process.env.OPEN_METEO_API_KEY || undefined,
  googleMapsPlatforms: Object.entries(googleMapsApiKeys)
    .filter(([, apiKey]) => apiKey)
    .map(([platform]) => platform),
};

// The app never requests motion data, but expo-location links the API, and App Store Connect rejects
// such a binary without a description.
const USAGE_DESCRIPTIONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Amaina uses your location to place your field on the map and get its forecast.',
    NSMotionUsageDescription: 'Amaina does not use your motion activity.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Amaina usa tu ubicación para situar tu lote en el mapa y obtener su pronóstico.',
    NSMotionUsageDescription: 'Amaina no usa tus datos de movimiento.',
  },
  pt: {
    NSLocationWhenInUseUsageDescription:
      'O Amaina usa sua localização para marcar seu talhão no mapa e buscar a previsão.',
    NSMotionUsageDescription: 'O Amaina não usa seus dados de movimento.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Amaina utilise votre position pour placer votre parcelle sur la carte et obtenir ses prévisions.',
    NSMotionUsageDescription: 'Amaina n’utilise pas vos données de mouvement.',
  },
} satisfies Record<Language, object>;

/** expo-notifications always adds the push entitlement; the app's notifications are all local. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Amaina',
  slug: 'amaina',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((lang) => [lang, { ios: USAGE_DESCRIPTIONS[lang] }])),
  extra: buildConfig,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // Auto Backup would copy the user's fields to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: PALETTES.light.accent,
    },
    // Declared by Expo's template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.en.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: USAGE_DESCRIPTIONS.en.NSMotionUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PALETTES.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    ['react-native-localize', { locales: LANGUAGES }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: googleMapsApiKeys.android,
        iosGoogleMapsApiKey: googleMapsApiKeys.ios,
      },
    ],
  ],
};

export default withoutPushEntitlement(config);
