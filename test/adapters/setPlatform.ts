import { Platform } from 'react-native';

let replacedProperty: jest.ReplaceProperty<typeof Platform.OS> | undefined;

afterEach(() => replacedProperty?.restore());

/** Sets `Platform.OS` until the current test ends. The default is iOS. */
export function setPlatform(platform: 'android' | 'ios'): void {
  replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
}
