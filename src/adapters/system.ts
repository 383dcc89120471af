import Constants from 'expo-constants';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { uuid } from 'expo-modules-core';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import type { SystemService } from '../core/device';

/** For cosmetic calls, which reject on Android while the app has no activity. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export const system: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: () => uuid.v4(),
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),

  playHapticTick() {
    // On Android, selectionAsync runs the vibrator and ignores the user's touch feedback setting.
    ignoreRejection(
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync(),
    );
  },

  applyAppearance({ theme, backgroundColor }) {
    Appearance.setColorScheme(theme === 'auto' ? 'unspecified' : theme);
    ignoreRejection(setBackgroundColorAsync(backgroundColor));
  },
};
