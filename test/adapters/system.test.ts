import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { setPlatform } from './setPlatform';
import { system } from '../../src/adapters/system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it('reads appVersion from the app config', () => {
  expect(system.appVersion).toBe('1.2.3');
});

it('hides the splash screen', () => {
  system.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});

it('plays the selection haptic on iOS', () => {
  system.playHapticTick();
  expect(selectionAsync).toHaveBeenCalled();
});

it('plays the clock tick haptic on Android', () => {
  setPlatform('android');
  system.playHapticTick();
  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});

it.each([
  ['unspecified', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('sets the color scheme to %s for theme %s', (expectedScheme, theme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.applyAppearance({ theme, backgroundColor: '#FFFFFF' });
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it("sets the root view's background color", () => {
  system.applyAppearance({ theme: 'dark', backgroundColor: '#0F1814' });
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0F1814');
});
